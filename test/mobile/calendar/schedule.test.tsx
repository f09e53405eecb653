import { fireEventAsync, screen } from "@testing-library/react-native";

import { listUnpricedPeriods, toggleCells } from "@/helpers/calendar/weeklySchedule";

import { pressControl, renderApp, setUpAppTests, waitUntilIdle } from "../../support/app";
import {
  blockPeriods,
  getAvailablePeriods,
  setSchedule,
} from "../../support/factories/availability";
import { createConfirmedBooking, createPendingBooking } from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";

const server = setUpAppTests();

async function openCalendar({ owner }) {
  const device = await renderApp(server, { signedInAs: owner, route: "/advertiser/calendar" });
  await waitUntilIdle();
  return device;
}

async function enableSwitch(name: string) {
  await fireEventAsync(await screen.findByRole("switch", { name }), "valueChange", true);
}

describe("weekly schedule", () => {
  it("sets Fridays and weekday evenings, closed on holidays, in at most 15 taps", async () => {
    const { owner, office } = await createPublishedOffice(server);
    await openCalendar({ owner });
    const taps = [
      () => pressControl("Weekly schedule"),
      () => pressControl("Weekday evenings", "radio"),
      () => pressControl("Friday", "checkbox"),
      () => enableSwitch("Close on national holidays"),
      () => pressControl("Save"),
    ];

    for (const performTap of taps) await performTap();

    await screen.findByRole("heading", { name: "Calendar" });
    expect(taps.length).toBeLessThanOrEqual(15);
    expect((await owner.get(`/offices/${office.id}`)).body.schedule).toEqual({
      weekdays: [
        { weekday: 1, periods: ["evening"] },
        { weekday: 2, periods: ["evening"] },
        { weekday: 3, periods: ["evening"] },
        { weekday: 4, periods: ["evening"] },
        { weekday: 5, periods: ["morning", "afternoon", "evening"] },
      ],
      closedOnHolidays: true,
    });
  });

  it("shows a booking on the calendar after its weekday closes", async () => {
    const slots = [{ date: "2027-03-10", period: "afternoon" }];
    await openCalendar(await createConfirmedBooking(server, { slots }));
    await pressControl("Weekly schedule");

    await pressControl("Wednesday", "checkbox");
    await pressControl("Save");

    await waitUntilIdle();
    expect(
      screen.getByRole("button", { name: "Wednesday, March 10, 2027" }),
    ).toHaveAccessibilityValue({
      text: "Morning: Closed, Afternoon: Booked, Evening: Closed",
    });
  });

  it("keeps the changes when saving fails", async () => {
    const device = await openCalendar(await createPublishedOffice(server));
    device.network.failRequests(/^PUT/);
    await pressControl("Weekly schedule");

    await pressControl("Monday, Morning", "checkbox");
    await pressControl("Save");

    await screen.findByRole("alert");
    expect(screen.getByRole("checkbox", { name: "Monday, Morning" })).not.toBeChecked();
  });

  it("asks before leaving with unsaved changes", async () => {
    await openCalendar(await createPublishedOffice(server));
    await pressControl("Weekly schedule");
    await pressControl("Sunday", "checkbox");

    await pressControl("Back");

    expect(await screen.findByRole("button", { name: "Keep editing" })).toBeVisible();
  });

  it("opens a whole column that is partly open", () => {
    const weekdays = toggleCells([{ weekday: 2, periods: ["morning", "evening"] }], {
      weekdays: [1, 2],
      periods: ["evening"],
    });

    expect(weekdays).toEqual([
      { weekday: 1, periods: ["evening"] },
      { weekday: 2, periods: ["morning", "evening"] },
    ]);
  });

  it("counts a period as unpriced when only the full day has a price and its day is partial", () => {
    const periods = listUnpricedPeriods(
      [
        { weekday: 4, periods: ["evening"] },
        { weekday: 5, periods: ["morning", "afternoon", "evening"] },
      ],
      [{ period: "full_day", priceCents: 50_000 }],
    );

    expect(periods).toEqual(["evening"]);
  });
});

describe("date range", () => {
  /** Selects 2027-03-30 to 2027-04-01. */
  async function selectRange(listing) {
    await openCalendar(listing);
    await pressControl("Block dates");
    await pressSheetControl("Tuesday, March 30, 2027");
    await pressSheetControl("Next month");
    await pressSheetControl("Thursday, April 1, 2027");
  }

  /** The month view behind the sheet has controls with the same names. */
  async function pressSheetControl(name: string) {
    await fireEventAsync.press(screen.getAllByRole("button", { name }).at(-1)!);
  }

  async function submitRange(label: string) {
    await pressControl(label);
    await screen.findByRole("button", { name: "Done" });
  }

  function countAvailablePeriods({ owner, office }, dates: string[]) {
    return Promise.all(
      dates.map(async (date) => (await getAvailablePeriods(owner, office, date)).length),
    );
  }

  it("blocks exactly the dates of a range across two months", async () => {
    const listing = await createPublishedOffice(server);
    await selectRange(listing);

    await submitRange("Block these dates");

    const dates = ["2027-03-29", "2027-03-30", "2027-03-31", "2027-04-01", "2027-04-02"];
    expect(await countAvailablePeriods(listing, dates)).toEqual([4, 0, 0, 0, 4]);
  });

  it.each([
    ["only the shown office", [], [4, 0]],
    ["both offices", ["In all my 2 offices"], [0, 0]],
  ])("blocks %s with the options %j", async (_scope, options, expectedPeriodCounts) => {
    const olderListing = await createPublishedOffice(server);
    await advanceClock(server, { minutes: 1 });
    const shownListing = await createPublishedOffice(server, { owner: olderListing.owner });
    await selectRange(shownListing);

    for (const option of options) await pressControl(option, "checkbox");
    await submitRange("Block these dates");

    expect([
      ...(await countAvailablePeriods(olderListing, ["2027-03-31"])),
      ...(await countAvailablePeriods(shownListing, ["2027-03-31"])),
    ]).toEqual(expectedPeriodCounts);
  });

  it("reports the held and booked periods that it leaves alone", async () => {
    const listing = await createPublishedOffice(server);
    await createConfirmedBooking(server, {
      ...listing,
      slots: [{ date: "2027-03-31", period: "morning" }],
    });
    await createPendingBooking(server, {
      ...listing,
      slots: [{ date: "2027-04-01", period: "evening" }],
    });
    await selectRange(listing);

    await submitRange("Block these dates");

    expect(screen.getByText("2 held or booked periods stay as they are")).toBeVisible();
    expect(await countAvailablePeriods(listing, ["2027-03-31", "2027-04-01"])).toEqual([0, 0]);
  });

  it("keeps a range blocked when the schedule later opens its weekdays", async () => {
    const listing = await createPublishedOffice(server);
    await setSchedule(listing, { weekdays: [] });
    await selectRange(listing);
    await submitRange("Block these dates");

    await setSchedule(listing, {});

    expect(await getAvailablePeriods(listing.owner, listing.office, "2027-03-31")).toEqual([]);
  });

  it("unblocks only the chosen periods", async () => {
    const listing = await createPublishedOffice(server);
    await blockPeriods(listing, "2027-03-31", ["full_day"]);
    await selectRange(listing);

    await pressControl("Unblock", "tab");
    await pressControl("Morning", "checkbox");
    await submitRange("Unblock these dates");

    expect(await getAvailablePeriods(listing.owner, listing.office, "2027-03-31")).toEqual([
      "afternoon",
      "evening",
    ]);
  });
});
