import { fireEventAsync, screen } from "@testing-library/react-native";

import { pressControl, setUpAppTests, waitUntilIdle } from "../../support/app";
import {
  blockPeriods,
  getAvailablePeriods,
  setSchedule,
} from "../../support/factories/availability";
import { createConfirmedBooking, createPendingBooking } from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import { openCalendar } from "./openCalendar";

const server = setUpAppTests();

describe("date range", () => {
  /** Selects 2027-03-30 to 2027-04-01. */
  async function selectRange(ownedOffice) {
    await openCalendar(server, ownedOffice);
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
    await screen.findAllByText(/^Dates (un)?blocked$/);
  }

  function countAvailablePeriods({ owner, office }, dates: string[]) {
    return Promise.all(
      dates.map(async (date) => (await getAvailablePeriods(owner, office, date)).length),
    );
  }

  it("blocks exactly the dates of a range across two months", async () => {
    const ownedOffice = await createPublishedOffice(server);
    await selectRange(ownedOffice);

    await submitRange("Block these dates");

    const dates = ["2027-03-29", "2027-03-30", "2027-03-31", "2027-04-01", "2027-04-02"];
    expect(await countAvailablePeriods(ownedOffice, dates)).toEqual([4, 0, 0, 0, 4]);
  });

  it("closes its sheet on the month of the blocked date", async () => {
    await openCalendar(server, await createPublishedOffice(server));
    await pressControl("Block dates");
    await pressSheetControl("Next month");
    await pressSheetControl("Thursday, April 1, 2027");

    await submitRange("Block these dates");

    await waitUntilIdle();
    expect(
      screen.getByRole("button", { name: "Thursday, April 1, 2027" }),
    ).toHaveAccessibilityValue({
      text: "Morning: Blocked, Afternoon: Blocked, Evening: Blocked",
    });
  });

  it.each([
    ["only the shown office", [], [4, 0]],
    ["both offices", ["In all my 2 offices"], [0, 0]],
  ])("blocks %s with the options %j", async (_scope, options, expectedPeriodCounts) => {
    const olderOffice = await createPublishedOffice(server);
    await advanceClock(server, { minutes: 1 });
    const shownOffice = await createPublishedOffice(server, { owner: olderOffice.owner });
    await selectRange(shownOffice);

    for (const option of options) await pressControl(option, "checkbox");
    await submitRange("Block these dates");

    expect([
      ...(await countAvailablePeriods(olderOffice, ["2027-03-31"])),
      ...(await countAvailablePeriods(shownOffice, ["2027-03-31"])),
    ]).toEqual(expectedPeriodCounts);
  });

  it("reports the held and booked periods that it leaves alone", async () => {
    const ownedOffice = await createPublishedOffice(server);
    await createConfirmedBooking(server, {
      ...ownedOffice,
      slots: [{ date: "2027-03-31", period: "morning" }],
    });
    await createPendingBooking(server, {
      ...ownedOffice,
      slots: [{ date: "2027-04-01", period: "evening" }],
    });
    await selectRange(ownedOffice);

    await submitRange("Block these dates");

    expect(screen.getByText("2 held or booked periods stay as they are")).toBeVisible();
    expect(await countAvailablePeriods(ownedOffice, ["2027-03-31", "2027-04-01"])).toEqual([0, 0]);
  });

  it("keeps a range blocked when the schedule later opens its weekdays", async () => {
    const ownedOffice = await createPublishedOffice(server);
    await setSchedule(ownedOffice, { weekdays: [] });
    await selectRange(ownedOffice);
    await submitRange("Block these dates");

    await setSchedule(ownedOffice, {});

    expect(await getAvailablePeriods(ownedOffice.owner, ownedOffice.office, "2027-03-31")).toEqual(
      [],
    );
  });

  it("unblocks only the chosen periods", async () => {
    const ownedOffice = await createPublishedOffice(server);
    await blockPeriods(ownedOffice, "2027-03-31", ["full_day"]);
    await selectRange(ownedOffice);

    await pressControl("Unblock", "tab");
    await pressControl("Morning", "checkbox");
    await submitRange("Unblock these dates");

    expect(await getAvailablePeriods(ownedOffice.owner, ownedOffice.office, "2027-03-31")).toEqual([
      "afternoon",
      "evening",
    ]);
  });
});
