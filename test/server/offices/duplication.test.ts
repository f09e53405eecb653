import { describe, expect, it } from "vitest";

import { runDueJobs } from "../../support/factories/clock";
import {
  buildOfficeBody,
  createDraftOffice,
  createPublishedOffice,
  uploadPhotos,
} from "../../support/factories/offices";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

describe("POST /offices/:id/duplicate", () => {
  it("copies the fields and prices under a new title and complement", async () => {
    const { owner, office } = await createDraftOffice(server);
    const changes = { title: "Sala 2", complement: "Sala 43" };

    const response = await owner.post(`/offices/${office.id}/duplicate`, changes);

    expect(response.body).toMatchObject(buildOfficeBody(changes));
  });

  it("returns the first copy for a repeated Idempotency-Key", async () => {
    const { owner, office } = await createPublishedOffice(server);
    const path = `/offices/${office.id}/duplicate`;
    const headers = { "idempotency-key": "key-1" };
    const firstResponse = await owner.post(path, {}, headers);

    const response = await owner.post(path, {}, headers);

    expect(response).toMatchObject({ status: 201, body: firstResponse.body });
  });

  it("answers 422 to an Idempotency-Key that duplicated another office", async () => {
    const { owner, office } = await createDraftOffice(server);
    const headers = { "idempotency-key": "key-1" };
    const { body: copy } = await owner.post(`/offices/${office.id}/duplicate`, {}, headers);

    const response = await owner.post(`/offices/${copy.id}/duplicate`, {}, headers);

    expect(response.body).toMatchObject({ status: 422, code: "idempotency_key_reused" });
  });

  it("makes an unrated draft of a published and rated office", async () => {
    const { owner, office } = await createPublishedOffice(server);
    await server.dependencies.db
      .updateTable("offices")
      .set({ ratingSum: 9, ratingCount: 2 })
      .execute();

    const response = await owner.post(`/offices/${office.id}/duplicate`);

    expect(response.body).toMatchObject({ status: "draft", ratingAvg: null, ratingCount: 0 });
  });

  it("copies the schedule", async () => {
    const { owner, office } = await createDraftOffice(server);
    const schedule = { weekdays: [{ weekday: 5, periods: ["evening"] }], closedOnHolidays: true };
    await owner.put(`/offices/${office.id}/schedule`, schedule);

    const response = await owner.post(`/offices/${office.id}/duplicate`);

    expect(response.body.schedule).toEqual(schedule);
  });
});

describe("a duplicated photo", () => {
  it.each([
    [200, ["original"]],
    [200, ["copy"]],
    [404, ["original", "copy"]],
  ])("returns %i after the deletion of %j", async (expectedStatus, deletedOffices) => {
    const { owner, office: original } = await createDraftOffice(server);
    await uploadPhotos(owner, original.id, 1);
    const { body: copy } = await owner.post(`/offices/${original.id}/duplicate`);
    const offices = { original, copy };

    for (const name of deletedOffices) await owner.delete(`/offices/${offices[name].id}`);
    await runDueJobs(server);

    expect((await fetch(copy.media[0].url)).status).toBe(expectedStatus);
  });
});
