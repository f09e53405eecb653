import { describe, expect, it } from "vitest";

import { runDueJobs } from "../../support/factories/clock";
import {
  buildOfficeBody,
  createDraftOffice,
  createPublishedOffice,
  uploadPhotos,
} from "../../support/factories/offices";
import { createUnverifiedOwner, createDentist } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

describe("POST /offices", () => {
  function postWithKey(owner) {
    return owner.post("/offices", { title: "Sala 2" }, { "idempotency-key": "key-1" });
  }

  it("creates a draft from a title alone", async () => {
    const owner = await createUnverifiedOwner(server);

    const response = await owner.post("/offices", { title: "<b>Sala 2</b>" });

    expect(response).toMatchObject({
      status: 201,
      body: { title: "<b>Sala 2</b>", status: "draft", city: null, prices: [], media: [] },
    });
  });

  it("creates one draft for two concurrent requests with one Idempotency-Key", async () => {
    const owner = await createUnverifiedOwner(server);

    const [first, second] = await Promise.all([postWithKey(owner), postWithKey(owner)]);

    expect(second).toMatchObject({ status: 201, body: { id: first.body.id } });
  });

  it("answers 422 to a used Idempotency-Key with another title", async () => {
    const owner = await createUnverifiedOwner(server);
    await postWithKey(owner);

    const response = await owner.post(
      "/offices",
      { title: "Sala 3" },
      { "idempotency-key": "key-1" },
    );

    expect(response.body).toMatchObject({ status: 422, code: "idempotency_key_reused" });
  });

  it("returns a draft without a requestHash, as 0.1.0 stored it, for its Idempotency-Key", async () => {
    const owner = await createUnverifiedOwner(server);
    const { id } = (await postWithKey(owner)).body;
    await server.dependencies.db.updateTable("offices").set({ requestHash: null }).execute();

    expect((await postWithKey(owner)).body.id).toBe(id);
  });

  it("creates a draft with an Idempotency-Key that another owner has used", async () => {
    await postWithKey(await createUnverifiedOwner(server));
    const otherOwner = await createUnverifiedOwner(server);

    expect((await postWithKey(otherOwner)).body.ownerId).toBe(otherOwner.id);
  });

  it("stores every editable field", async () => {
    const owner = await createUnverifiedOwner(server);

    const response = await owner.post("/offices", buildOfficeBody());

    expect(response.body).toMatchObject(buildOfficeBody());
  });

  it("accepts a title of 80 emoji", async () => {
    const owner = await createUnverifiedOwner(server);

    const response = await owner.post("/offices", { title: "🦷".repeat(80) });

    expect(response.status).toBe(201);
  });

  it("ignores a status and a rating in the body", async () => {
    const { office } = await createDraftOffice(server, { status: "published", ratingCount: 9 });

    expect(office).toMatchObject({ status: "draft", ratingCount: 0, ratingAvg: null });
  });

  it("requires the advertiser role", async () => {
    const dentist = await createDentist(server);

    const response = await dentist.post("/offices", { title: "Sala 1" });

    expect(response.body).toMatchObject({ status: 403, code: "role_required" });
  });
});

describe("PATCH /offices/:id", () => {
  it.each([
    {},
    { title: "Sala 2" },
    { description: null },
    { equipment: [] },
    { complement: "Sala 43" },
    { prices: [{ period: "full_day", priceCents: 500_000 }] },
  ])("applies %j and keeps every other field", async (changes) => {
    const { owner, office } = await createDraftOffice(server);

    const response = await owner.patch(`/offices/${office.id}`, changes);

    expect(response.body).toEqual({ ...office, ...changes });
  });
});

describe("DELETE /offices/:id", () => {
  it("deletes a draft", async () => {
    const { owner, office } = await createDraftOffice(server);

    await owner.delete(`/offices/${office.id}`);

    expect((await owner.get(`/offices/${office.id}`)).status).toBe(404);
  });

  it("deletes the draft's files", async () => {
    const { owner, office } = await createDraftOffice(server);
    const [photo] = await uploadPhotos(owner, office.id, 1);

    await owner.delete(`/offices/${office.id}`);
    await runDueJobs(server);

    expect((await fetch(photo.url)).status).toBe(404);
  });

  it("refuses a published office", async () => {
    const { owner, office } = await createPublishedOffice(server);

    const response = await owner.delete(`/offices/${office.id}`);

    expect(response.body).toMatchObject({ status: 409, code: "office_status_conflict" });
  });
});

describe("another owner's draft", () => {
  it.each([
    ["get", ""],
    ["patch", ""],
    ["delete", ""],
    ["post", "/duplicate"],
  ])("returns 404 for %s /offices/:id%s", async (method, suffix) => {
    const { office } = await createDraftOffice(server);
    const otherOwner = await createUnverifiedOwner(server);

    const response = await otherOwner[method](`/offices/${office.id}${suffix}`);

    expect(response.status).toBe(404);
  });
});

describe("the limit of 200 offices per owner", () => {
  async function createOffices(officeCount) {
    const { owner, office } = await createDraftOffice(server);
    const row = { ownerId: owner.id, title: "Sala", createdAt: server.clock.now() };
    await server.dependencies.db
      .insertInto("offices")
      .values(Array(officeCount - 1).fill(row))
      .execute();
    return { owner, office };
  }

  it("lets 2 of 6 concurrent requests add to 198 offices", async () => {
    const { owner } = await createOffices(198);

    const responses = await Promise.all(
      Array.from({ length: 6 }, () => owner.post("/offices", { title: "Sala" })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 422, 422, 422, 422]);
  });

  it("applies to duplication", async () => {
    const { owner, office } = await createOffices(200);

    const response = await owner.post(`/offices/${office.id}/duplicate`);

    expect(response.body.code).toBe("office_limit_reached");
  });
});
