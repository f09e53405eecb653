import { describe, expect, it } from "vitest";

import {
  createDraftOffice,
  createPublishedOffice,
  uploadPhotos,
} from "../../support/factories/offices";
import { createUnverifiedOwner } from "../../support/factories/users";
import { runOperatorCommand } from "../../support/server/operator";
import { restrictPayoutAccount } from "../../support/server/payoutAccounts";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function createRestrictedOffice() {
  const { owner, office } = await createPublishedOffice(server);
  await restrictPayoutAccount(server, owner);
  return { owner, office };
}

async function createSuspendedOffice() {
  const { owner, office } = await createPublishedOffice(server);
  await runOperatorCommand(server, "suspend-office", office.id);
  return { owner, office };
}

describe("publishing a draft", () => {
  it("publishes with 3 photos, a price, a pin and a verified payout account", async () => {
    const { owner, office } = await createDraftOffice(server);
    await uploadPhotos(owner, office.id, 3);

    const response = await owner.patch(`/offices/${office.id}`, { status: "published" });

    expect(response.body).toMatchObject({
      status: "published",
      isBookable: true,
      unmetPublishChecks: [],
    });
  });

  it("refuses a draft with 2 photos", async () => {
    const { owner, office } = await createDraftOffice(server);
    await uploadPhotos(owner, office.id, 2);

    const response = await owner.patch(`/offices/${office.id}`, { status: "published" });

    expect(response.body).toMatchObject({
      status: 422,
      code: "publish_blocked",
      errors: [{ field: "media", code: "photos_required" }],
    });
  });

  it("reports all four unmet checks at once", async () => {
    const owner = await createUnverifiedOwner(server);
    const { body: office } = await owner.post("/offices", { title: "Sala 1" });

    const response = await owner.patch(`/offices/${office.id}`, { status: "published" });

    expect(response.body.errors.map((error) => error.code)).toEqual([
      "photos_required",
      "price_required",
      "location_required",
      "payout_required",
    ]);
  });

  it("checks the price and pin that the same request sets", async () => {
    const { owner, office } = await createDraftOffice(server, { prices: [], lat: null, lng: null });
    await uploadPhotos(owner, office.id, 3);

    const response = await owner.patch(`/offices/${office.id}`, {
      status: "published",
      prices: [{ period: "evening", priceCents: 9000 }],
      lat: -23.56,
      lng: -46.65,
    });

    expect(response.body.status).toBe("published");
  });
});

describe("editing a published office", () => {
  it.each([
    [{ prices: [] }, "price_required"],
    [{ lat: null, lng: null }, "location_required"],
    [{ street: "Rua Augusta" }, "location_required"],
    [{ neighbourhood: "" }, "location_required"],
    [{ city: null }, "location_required"],
  ])("refuses %j with %s", async (changes, code) => {
    const { owner, office } = await createPublishedOffice(server);

    const response = await owner.patch(`/offices/${office.id}`, changes);

    expect(response.body).toMatchObject({ code: "publish_blocked", errors: [{ code }] });
  });

  it("writes nothing of a refused edit", async () => {
    const { owner, office } = await createPublishedOffice(server);

    await owner.patch(`/offices/${office.id}`, { title: "Sala 2", prices: [] });

    expect((await owner.get(`/offices/${office.id}`)).body).toEqual(office);
  });

  it("accepts removing every price in the request that pauses the office", async () => {
    const { owner, office } = await createPublishedOffice(server);

    const response = await owner.patch(`/offices/${office.id}`, { status: "paused", prices: [] });

    expect(response.body).toMatchObject({
      status: "paused",
      unmetPublishChecks: ["price_required"],
    });
  });
});

describe("status changes", () => {
  it("resumes a paused office", async () => {
    const { owner, office } = await createPublishedOffice(server);
    await owner.patch(`/offices/${office.id}`, { status: "paused" });

    const response = await owner.patch(`/offices/${office.id}`, { status: "published" });

    expect(response.body).toMatchObject({ status: "published", isBookable: true });
  });

  it.each([
    ["draft", "paused", createDraftOffice],
    ["published", "draft", createPublishedOffice],
  ])("refuses the change from %s to %s", async (_currentStatus, status, createOffice) => {
    const { owner, office } = await createOffice(server);

    const response = await owner.patch(`/offices/${office.id}`, { status });

    expect(response.body).toMatchObject({ status: 409, code: "office_status_conflict" });
  });
});

describe("an owner whose payout account lost verification", () => {
  it.each([{ title: "Sala 2" }, { title: "Sala 2", status: "published" }, { status: "paused" }])(
    "can apply %j to a published office",
    async (changes) => {
      const { owner, office } = await createRestrictedOffice();

      const response = await owner.patch(`/offices/${office.id}`, changes);

      expect(response.body).toMatchObject({ ...changes, unmetPublishChecks: ["payout_required"] });
    },
  );

  it("cannot resume a paused office", async () => {
    const { owner, office } = await createRestrictedOffice();
    await owner.patch(`/offices/${office.id}`, { status: "paused" });

    const response = await owner.patch(`/offices/${office.id}`, { status: "published" });

    expect(response.body.errors).toEqual([{ field: "payoutAccount", code: "payout_required" }]);
  });
});

describe("a suspended office", () => {
  it("cannot be published", async () => {
    const { owner, office } = await createSuspendedOffice();

    const response = await owner.patch(`/offices/${office.id}`, { status: "published" });

    expect(response.body).toMatchObject({ status: 409, code: "office_suspended" });
  });

  it("cannot be duplicated", async () => {
    const { owner, office } = await createSuspendedOffice();

    const response = await owner.post(`/offices/${office.id}/duplicate`);

    expect(response.body).toMatchObject({ status: 409, code: "office_suspended" });
  });

  it("is flagged in its owner's list", async () => {
    const { owner } = await createSuspendedOffice();

    const response = await owner.get("/me/offices");

    expect(response.body.items).toMatchObject([{ isSuspended: true }]);
  });
});
