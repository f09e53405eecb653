import { describe, expect, it } from "vitest";

import { createPendingBooking, createPendingSeries } from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { createRescheduleRequest } from "../../support/factories/reschedules";
import { createDentist } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function fetchOwnBookings(client, office) {
  return (await client.get(`/offices/${office.id}/availability`)).body.ownBookings;
}

describe("ownBookings in an office's availability", () => {
  it("has one entry for a series, with its first booking's id and every slot", async () => {
    const { dentist, office, series } = await createPendingSeries(server, { weekCount: 2 });

    expect(await fetchOwnBookings(dentist, office)).toEqual([
      {
        id: series.bookings[0].id,
        status: "pending_payment",
        slots: [
          { date: "2027-03-08", period: "afternoon" },
          { date: "2027-03-15", period: "afternoon" },
        ],
      },
    ]);
  });

  it("includes the slot that a reschedule request holds", async () => {
    const { dentist, office } = await createRescheduleRequest(server);

    expect(await fetchOwnBookings(dentist, office)).toMatchObject([
      { slots: [{ date: "2027-03-08" }, { date: "2027-03-10", period: "morning" }] },
    ]);
  });

  it("omits another dentist's booking", async () => {
    const { office } = await createPendingBooking(server);

    expect(await fetchOwnBookings(await createDentist(server), office)).toEqual([]);
  });

  it("omits an expired booking", async () => {
    const { dentist, office } = await createPendingBooking(server);

    await advanceClock(server, { minutes: 30 });

    expect(await fetchOwnBookings(dentist, office)).toEqual([]);
  });
});
