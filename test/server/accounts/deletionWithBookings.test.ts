import { describe, expect, it } from "vitest";

import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import {
  createCompletedBooking,
  createConfirmedBooking,
  createPendingBooking,
  createRequestedBooking,
  fetchLedger,
  payBooking,
} from "../../support/factories/bookings";
import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import { createDentist, reauthenticate } from "../../support/factories/users";
import { countRows, findTablesContaining } from "../../support/server/databaseScan";
import { raceForRowLock } from "../../support/server/lockQueue";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

function checkOut({ dentist, office }) {
  const slots = [{ date: "2027-03-08", period: "afternoon" }];
  return dentist.post("/bookings", { officeId: office.id, slots, method: "pix" });
}

function acceptBooking({ owner, booking }) {
  return owner.post(`/bookings/${booking.id}/accept`);
}

describe.each(["dentist", "owner"])("deleting the %s's account", (party) => {
  const deleteAccount = (parties) => parties[party].delete("/me");

  async function raceForOffice(parties, requestSenders) {
    const boundSenders = requestSenders.map((sendRequest) => () => sendRequest(parties));
    const responses = await raceForRowLock(server, "offices", parties.office.id, boundSenders);
    return responses.map(({ status }) => status);
  }

  it("is refused with the confirmed future booking listed", async () => {
    const parties = await createConfirmedBooking(server);

    expect((await deleteAccount(parties)).body).toMatchObject({
      status: 409,
      code: "has_confirmed_bookings",
      bookings: [
        { id: parties.booking.id, officeTitle: "Consultório na Paulista", date: "2027-03-08" },
      ],
    });
    expect((await parties[party].get("/me")).body).toEqual(parties[party].user);
  });

  it("refunds the 22000 cents of an open request", async () => {
    const parties = await createRequestedBooking(server);

    await deleteAccount(parties);
    await runDueJobs(server);

    expect(await fetchLedger(server, parties.booking)).toMatchObject({
      refundedCents: 22_000,
      ownerCents: 0,
      platformCents: 0,
    });
  });

  it("releases a hold", async () => {
    const parties = await createPendingBooking(server);

    await deleteAccount(parties);

    expect(await countRows(server, "slot_occupancies")).toBe(0);
  });

  it("refunds a payment that arrives afterwards", async () => {
    const parties = await createPendingBooking(server);
    await deleteAccount(parties);

    await payBooking(server, parties.booking);
    await runDueJobs(server);

    expect((await fetchLedger(server, parties.booking)).refundedCents).toBe(22_000);
  });

  it("is refused when a concurrent accept commits first", async () => {
    const parties = await createRequestedBooking(server);

    expect(await raceForOffice(parties, [acceptBooking, deleteAccount])).toEqual([200, 409]);
  });

  it("makes a concurrent accept fail when it commits first", async () => {
    const parties = await createRequestedBooking(server);

    expect(await raceForOffice(parties, [deleteAccount, acceptBooking])).toEqual([204, 409]);
  });
});

describe.each([
  { party: "dentist", lockedTable: "users", lockedRow: "dentist", refusalStatus: 401 },
  { party: "owner", lockedTable: "offices", lockedRow: "office", refusalStatus: 409 },
])(
  "a checkout during the deletion of the $party",
  ({ party, lockedTable, lockedRow, refusalStatus }) => {
    const deleteAccount = (parties) => parties[party].delete("/me");

    async function raceRequests(requestSenders) {
      const parties = {
        ...(await createPublishedOffice(server)),
        dentist: await createDentist(server),
      };
      const boundSenders = requestSenders.map((sendRequest) => () => sendRequest(parties));
      const responses = await raceForRowLock(
        server,
        lockedTable,
        parties[lockedRow].id,
        boundSenders,
      );
      return responses.map(({ status }) => status);
    }

    it(`gets ${refusalStatus} if it comes second`, async () => {
      expect(await raceRequests([deleteAccount, checkOut])).toEqual([204, refusalStatus]);
    });

    it("loses its hold if it comes first", async () => {
      expect(await raceRequests([checkOut, deleteAccount])).toEqual([201, 204]);
      expect(await countRows(server, "slot_occupancies")).toBe(0);
    });
  },
);

describe("a text in flight during its author's deletion", () => {
  it.each([
    ["review", ({ booking }) => `/bookings/${booking.id}/review`, { stars: 4 }],
    ["report", ({ office }) => `/offices/${office.id}/report`, { reason: "other" }],
  ])("is not stored as a %s", async (_kind, buildPath, body) => {
    const { dentist, ...records } = await createCompletedBooking(server);
    await reauthenticate(dentist);

    await raceForRowLock(server, "offices", records.office.id, [
      () => dentist.delete("/me"),
      () => dentist.post(buildPath(records), { ...body, text: "Ana Souza" }),
    ]);

    expect(await findTablesContaining(server, ["Ana Souza"])).toEqual([]);
  });
});

describe("a refund that is owed to a deleted dentist", () => {
  async function deleteDuringOutage() {
    const { dentist } = await createRequestedBooking(server);
    await setProviderBehaviour(server.provider, { isAvailable: false });
    await dentist.delete("/me");
    return dentist.user.email;
  }

  it("keeps the e-mail on the payment alone", async () => {
    const email = await deleteDuringOutage();

    expect(await findTablesContaining(server, [email])).toEqual(["public.payments"]);
  });

  it("loses the e-mail once it settles", async () => {
    const email = await deleteDuringOutage();

    await setProviderBehaviour(server.provider, { isAvailable: true });
    await advanceClock(server, { hours: 1 });

    expect(await findTablesContaining(server, [email])).toEqual([]);
  });
});
