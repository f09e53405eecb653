import { describe, expect, it } from "vitest";

import { setSchedule } from "../../support/factories/availability";
import { createPendingBooking } from "../../support/factories/bookings";
import { createPublishedOffice } from "../../support/factories/offices";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function fetchPartlyBookedDates(client, office) {
  return (await client.get(`/offices/${office.id}/availability`)).body.partlyBookedDates;
}

describe("partlyBookedDates in an office's availability", () => {
  it("has a date with a held period, and omits one with a held full day", async () => {
    const slots = [
      { date: "2027-03-09", period: "morning" },
      { date: "2027-03-09", period: "evening" },
      { date: "2027-03-10", period: "full_day" },
    ];
    const { dentist, office } = await createPendingBooking(server, { slots });

    expect(await fetchPartlyBookedDates(dentist, office)).toEqual(["2027-03-09"]);
  });

  it("omits a date on which the schedule opens only one period", async () => {
    const { owner, office } = await createPublishedOffice(server);

    await setSchedule({ owner, office }, { weekdays: [{ weekday: 6, periods: ["morning"] }] });

    expect(await fetchPartlyBookedDates(owner, office)).toEqual([]);
  });
});
