import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import {
  blockPeriods,
  getAvailablePeriods,
  openPeriods,
  setSchedule,
} from "../../support/factories/availability";
import { createConfirmedBooking, fetchBooking } from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import { searchOffices } from "../../support/factories/search";
import { createDentist } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const SATURDAY = "2027-03-06";
const GOOD_FRIDAY = "2027-03-26";

async function createClosedOffice() {
  const ownedOffice = await createPublishedOffice(server);
  await setSchedule(ownedOffice, { weekdays: [] });
  return ownedOffice;
}

describe("PUT /offices/:id/openings", () => {
  it("opens the listed date, and not the same weekday of the next week", async () => {
    const { owner, office } = await createClosedOffice();

    await openPeriods({ owner, office }, SATURDAY, ["morning"]);

    expect(await getAvailablePeriods(owner, office, SATURDAY)).toEqual(["morning"]);
    expect(await getAvailablePeriods(owner, office, "2027-03-13")).toEqual([]);
  });

  it("opens only the listed period of a closed holiday", async () => {
    const { owner, office } = await createPublishedOffice(server);
    await setSchedule({ owner, office }, { closedOnHolidays: true });

    await openPeriods({ owner, office }, GOOD_FRIDAY, ["afternoon"]);

    expect(await getAvailablePeriods(owner, office, GOOD_FRIDAY)).toEqual(["afternoon"]);
  });

  it("returns a full day as its base periods", async () => {
    const openings = await openPeriods(await createClosedOffice(), SATURDAY, ["full_day"]);

    expect(openings.days).toEqual([
      { date: SATURDAY, periods: ["morning", "afternoon", "evening"] },
    ]);
  });

  it("replaces the date's earlier opening", async () => {
    const { owner, office } = await createClosedOffice();
    await openPeriods({ owner, office }, SATURDAY, ["morning"]);

    await openPeriods({ owner, office }, SATURDAY, ["evening"]);

    expect(await getAvailablePeriods(owner, office, SATURDAY)).toEqual(["evening"]);
  });

  it("keeps a block", async () => {
    const { owner, office } = await createClosedOffice();
    await blockPeriods({ owner, office }, SATURDAY, ["morning"]);

    await openPeriods({ owner, office }, SATURDAY, ["full_day"]);

    expect(await getAvailablePeriods(owner, office, SATURDAY)).toEqual(["afternoon", "evening"]);
  });

  it("keeps a booking when its opening is removed", async () => {
    const ownedOffice = await createClosedOffice();
    await openPeriods(ownedOffice, SATURDAY, ["morning"]);
    const slots = [{ date: SATURDAY, period: "morning" }];
    const { booking } = await createConfirmedBooking(server, { ...ownedOffice, slots });

    await openPeriods(ownedOffice, SATURDAY, []);

    expect((await fetchBooking(ownedOffice.owner, booking)).status).toBe("confirmed");
  });

  it.each(["2027-02-28", "2029-03-01"])("refuses %s with date_out_of_range", async (date) => {
    const { owner, office } = await createClosedOffice();

    const response = await owner.put(`/offices/${office.id}/openings`, {
      days: [{ date, periods: ["morning"] }],
    });

    expect(response.body.errors).toEqual([{ field: "days.0.date", code: "date_out_of_range" }]);
  });
});

describe("an office whose only open period is an opening", () => {
  async function fetchBookability({ owner, office }) {
    const dentist = await createDentist(server);
    await getSuccessBody(dentist.put(`/me/favourites/${office.id}`));
    return {
      detail: (await getSuccessBody(dentist.get(`/offices/${office.id}`))).isBookable,
      favourite: (await getSuccessBody(dentist.get("/me/favourites"))).items[0].isBookable,
      ownPriceCents: (await getSuccessBody(owner.get("/me/offices"))).items[0].lowestPriceCents,
      searchPriceCents: (await searchOffices(dentist)).map((card) => card.lowestPriceCents),
    };
  }

  it("is bookable at that period's price", async () => {
    const ownedOffice = await createClosedOffice();

    await openPeriods(ownedOffice, SATURDAY, ["evening"]);

    expect(await fetchBookability(ownedOffice)).toEqual({
      detail: true,
      favourite: true,
      ownPriceCents: 25_000,
      searchPriceCents: [25_000],
    });
  });

  it("is not bookable from the opening's date on", async () => {
    const ownedOffice = await createClosedOffice();
    await openPeriods(ownedOffice, SATURDAY, ["evening"]);

    await advanceClock(server, { days: 5 });

    expect(await fetchBookability(ownedOffice)).toEqual({
      detail: false,
      favourite: false,
      ownPriceCents: null,
      searchPriceCents: [],
    });
  });
});
