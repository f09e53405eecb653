import { fireEventAsync, screen } from "@testing-library/react-native";

import { pressControl, setUpAppTests, waitUntilIdle } from "../../support/app";
import { getSuccessBody } from "../../support/factories/apiClient";
import {
  blockPeriods,
  getAvailablePeriods,
  setSchedule,
} from "../../support/factories/availability";
import { createConfirmedBooking, createPendingBooking } from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { createDraftOffice, createPublishedOffice } from "../../support/factories/offices";
import { getDayDescription, openCalendar } from "./openCalendar";

const server = setUpAppTests();

describe("date range", () => {
  /** Selects 2027-03-30 to 2027-04-01. */
  async function selectRange(ownedOffice) {
    const device = await openCalendar(server, ownedOffice);
    await pressControl("Block dates");
    await pressSheetControl("Tuesday, March 30, 2027");
    await pressSheetControl("Next month");
    await pressSheetControl("Thursday, April 1, 2027");
    return device;
  }

  /** The month view behind the sheet has controls with the same names. */
  async function pressSheetControl(name: string) {
    await fireEventAsync.press(screen.getAllByRole("button", { name }).at(-1)!);
  }

  async function submitRange(label: string) {
    await pressControl(label);
    await screen.findAllByText(/^Dates (un)?blocked/);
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
    expect(getDayDescription("Thursday, April 1, 2027")).toBe(
      "Morning: Blocked, Afternoon: Blocked, Evening: Blocked",
    );
  });

  it.each([
    ["only the shown office", [], [4, 0]],
    ["both offices", ["In all my 2 offices"], [0, 0]],
  ])("blocks %s with the options %j", async (_scope, options, expectedPeriodCounts) => {
    const shownOffice = await createPublishedOffice(server);
    await advanceClock(server, { minutes: 1 });
    const otherOffice = await createPublishedOffice(server, { owner: shownOffice.owner });
    await selectRange(shownOffice);

    for (const option of options) await pressControl(option, "checkbox");
    await submitRange("Block these dates");

    expect([
      ...(await countAvailablePeriods(otherOffice, ["2027-03-31"])),
      ...(await countAvailablePeriods(shownOffice, ["2027-03-31"])),
    ]).toEqual(expectedPeriodCounts);
  });

  it("reports the held and booked periods that keep their bookings", async () => {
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

    expect(screen.getByText(/^2 periods are held or booked/)).toBeVisible();
  });

  it("keeps a range blocked when a booking in it is cancelled", async () => {
    const slots = [{ date: "2027-03-31", period: "morning" }];
    const { booking, dentist, ...ownedOffice } = await createConfirmedBooking(server, { slots });
    await selectRange(ownedOffice);
    await submitRange("Block these dates");

    await getSuccessBody(dentist.post(`/bookings/${booking.id}/cancel`));

    expect(await countAvailablePeriods(ownedOffice, ["2027-03-31"])).toEqual([0]);
  });

  describe("in three offices, with a failure in the second", () => {
    async function submitFailingRange() {
      const { owner } = await createDraftOffice(server, { title: "Sala 1" });
      await advanceClock(server, { minutes: 1 });
      const { office } = await createDraftOffice(server, { owner, title: "Sala 2" });
      await advanceClock(server, { minutes: 1 });
      await createDraftOffice(server, { owner, title: "Sala 3" });
      const { network } = await selectRange({ owner });
      const restoreRequests = network.failRequests(`PATCH /offices/${office.id}/blocks`, "network");
      await pressControl("In all my 3 offices", "checkbox");
      await pressControl("Evening", "checkbox");
      await pressControl("Block these dates");
      await screen.findByText("Dates blocked in 1 of 3 offices");
      return restoreRequests;
    }

    it("names the changed and the remaining offices", async () => {
      await submitFailingRange();

      expect(screen.getByRole("alert")).toHaveTextContent(
        /^Done: “Sala 3”\. Not confirmed: “Sala 2”, “Sala 1”\./,
      );
    });

    it("names the periods and every office after Retry", async () => {
      const restoreRequests = await submitFailingRange();

      restoreRequests();
      await pressControl("Retry");

      expect(
        await screen.findByText(
          "Dates blocked: Mar 30 to Apr 1 · 3 days · Morning, Afternoon · “Sala 3”, “Sala 2”, “Sala 1”",
        ),
      ).toBeOnTheScreen();
    });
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
