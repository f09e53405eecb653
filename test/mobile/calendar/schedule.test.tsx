import { screen } from "@testing-library/react-native";

import { listUnpricedPeriods, toggleCells } from "@/helpers/calendar/weeklySchedule";

import { pressControl, setUpAppTests, waitUntilIdle } from "../../support/app";
import { setSchedule } from "../../support/factories/availability";
import { createConfirmedBooking } from "../../support/factories/bookings";
import { createPublishedOffice } from "../../support/factories/offices";
import { openCalendar } from "./openCalendar";

const server = setUpAppTests();

describe("weekly schedule", () => {
  it("saves Fridays and weekday evenings, closed on holidays", async () => {
    const { owner, office } = await createPublishedOffice(server);
    await openCalendar(server, { owner });

    await pressControl("Weekly schedule");
    await pressControl("Weekday evenings", "radio");
    await pressControl("Friday", "checkbox");
    await pressControl("Close on national holidays", "switch");
    await pressControl("Save");

    await screen.findByRole("heading", { name: "Calendar" });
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
    await openCalendar(server, await createConfirmedBooking(server, { slots }));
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

  it("opens from a date that it closes", async () => {
    const ownedOffice = await createPublishedOffice(server);
    await setSchedule(ownedOffice, { weekdays: [] });
    await openCalendar(server, ownedOffice);

    await pressControl("Tuesday, March 30, 2027");
    await pressControl("Change the schedule");

    expect(await screen.findByRole("heading", { name: "Weekly schedule" })).toBeOnTheScreen();
  });

  it("keeps the changes when saving fails", async () => {
    const device = await openCalendar(server, await createPublishedOffice(server));
    device.network.failRequests(/^PUT/);
    await pressControl("Weekly schedule");

    await pressControl("Monday, Morning", "checkbox");
    await pressControl("Save");

    await screen.findByRole("alert");
    expect(screen.getByRole("checkbox", { name: "Monday, Morning" })).not.toBeChecked();
  });

  it("asks before leaving with unsaved changes", async () => {
    await openCalendar(server, await createPublishedOffice(server));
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
