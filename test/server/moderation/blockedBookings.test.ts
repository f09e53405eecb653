import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { getAvailablePeriods } from "../../support/factories/availability";
import {
  createConfirmedBooking,
  createPendingBooking,
  fetchBooking,
} from "../../support/factories/bookings";
import { runDueJobs } from "../../support/factories/clock";
import { blockDentist, createBlockedDentist } from "../../support/factories/regularDentists";
import { createReviewedBooking } from "../../support/factories/reviews";
import { searchOffices } from "../../support/factories/search";
import { restrictPayoutAccount } from "../../support/server/payoutAccounts";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const slots = [{ date: "2027-03-10", period: "morning" }];

function blockOwner({ dentist, office }) {
  return getSuccessBody(dentist.post(`/offices/${office.id}/block-owner`));
}

describe.each([
  ["owner", blockDentist],
  ["dentist", blockOwner],
])("a block by the %s", (blockerName, createBlock) => {
  async function createBlockedParties() {
    const context = await createConfirmedBooking(server);
    await createBlock(context);
    return context;
  }

  it("answers the dentist's checkout with 409 office_unavailable", async () => {
    const { dentist, office } = await createBlockedParties();

    const response = await dentist.post("/bookings", { officeId: office.id, slots, method: "pix" });

    expect(response.body).toMatchObject({ status: 409, code: "office_unavailable" });
  });

  it("answers the dentist's reschedule with 409 office_unavailable", async () => {
    const { dentist, booking } = await createBlockedParties();

    const response = await dentist.post(`/bookings/${booking.id}/reschedule`, { slots });

    expect(response.body).toMatchObject({ status: 409, code: "office_unavailable" });
  });

  it("makes the office unbookable in the dentist's search, detail and availability", async () => {
    const { dentist, office } = await createBlockedParties();

    expect(await searchOffices(dentist, { uf: "SP" })).toEqual([]);
    expect((await dentist.get(`/offices/${office.id}`)).body.isBookable).toBe(false);
    expect(await getAvailablePeriods(dentist, office, "2027-03-10")).toEqual([]);
  });

  it("keeps the confirmed booking, with isOtherPartyBlocked for the blocker", async () => {
    const context = await createBlockedParties();

    expect(await fetchBooking(context[blockerName], context.booking)).toMatchObject({
      status: "confirmed",
      isOtherPartyBlocked: true,
    });
  });

  it("changes nothing in the blocked party's data export", async () => {
    const context = await createConfirmedBooking(server);
    const blockedParty = blockerName === "owner" ? context.dentist : context.owner;
    const expectedExport = await getSuccessBody(blockedParty.get("/me/export"));

    await createBlock(context);

    expect(await getSuccessBody(blockedParty.get("/me/export"))).toEqual(expectedExport);
  });
});

describe("a blocked dentist", () => {
  async function readOfficeResponses({ dentist, office, booking }) {
    const checkout = { officeId: office.id, slots, method: "pix" };
    const responses = await Promise.all([
      dentist.get("/offices?uf=SP"),
      dentist.get("/me/favourites"),
      dentist.get(`/offices/${office.id}`),
      dentist.get(`/offices/${office.id}/availability`),
      dentist.get(`/bookings/${booking.id}/reschedule-options`),
      dentist.post(`/offices/${office.id}/slot-alerts`, slots[0]),
      dentist.post("/booking-quotes", checkout),
      dentist.post("/bookings", checkout),
    ]);
    return responses.map((response) => response.body);
  }

  it("gets the same responses as when the owner's payout account is restricted", async () => {
    const context = await createBlockedDentist(server);
    const { dentist, owner, office } = context;
    await getSuccessBody(dentist.put(`/me/favourites/${office.id}`));
    const blockedResponses = await readOfficeResponses(context);

    const [block] = (await owner.get("/me/user-blocks")).body.items;
    await getSuccessBody(owner.delete(`/me/user-blocks/${block.id}`));
    await restrictPayoutAccount(server, owner);
    await runDueJobs(server);

    expect(blockedResponses).toEqual(await readOfficeResponses(context));
  });

  it("is listed for the owner by full name", async () => {
    const { owner } = await createBlockedDentist(server);

    expect((await owner.get("/me/user-blocks")).body.items).toMatchObject([
      { dentistName: "Ana Souza", authorName: null, officeTitle: null },
    ]);
  });

  it("can book again once unblocked", async () => {
    const context = await createBlockedDentist(server);
    const [block] = (await context.owner.get("/me/user-blocks")).body.items;

    await context.owner.delete(`/me/user-blocks/${block.id}`);

    const { booking } = await createPendingBooking(server, { ...context, slots });
    expect(booking.status).toBe("pending_payment");
  });

  it("does not stop another dentist's checkout", async () => {
    const { owner, office } = await createBlockedDentist(server);

    const { booking } = await createPendingBooking(server, { owner, office, slots });

    expect(booking.status).toBe("pending_payment");
  });

  it("still has their review listed for the owner", async () => {
    const context = await createReviewedBooking(server);

    await blockDentist(context);

    const response = await context.owner.get(`/offices/${context.office.id}/reviews`);
    expect(response.body.items).toHaveLength(1);
  });
});
