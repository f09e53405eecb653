import { screen } from "@testing-library/react-native";

import { fillFields, pressControl, setUpAppTests, waitUntilIdle } from "../../support/app";
import { setSchedule } from "../../support/factories/availability";
import { createConfirmedBooking } from "../../support/factories/bookings";
import { createPublishedOffice } from "../../support/factories/offices";
import { getDayDescription, openCalendar } from "./openCalendar";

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
    expect(getDayDescription("Wednesday, March 10, 2027")).toBe(
      "Morning: Closed, Afternoon: Booked, Evening: Closed",
    );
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
    device.network.failRequests(/^PATCH/);
    await pressControl("Weekly schedule");

    await pressControl("Monday, Morning", "checkbox");
    await pressControl("Save");

    await screen.findByRole("alert");
    expect(screen.getByRole("checkbox", { name: "Monday, Morning" })).not.toBeChecked();
  });

  it("keeps the periods and the holiday setting that another phone has changed", async () => {
    const { owner, office } = await createPublishedOffice(server);
    await openCalendar(server, { owner });
    await pressControl("Weekly schedule");
    await waitUntilIdle();
    const weekdays = [{ weekday: 1, periods: ["morning", "evening"] }];
    await setSchedule({ owner, office }, { weekdays, closedOnHolidays: true });

    await pressControl("Monday, Morning", "checkbox");
    await pressControl("Save");

    await waitUntilIdle();
    expect((await owner.get(`/offices/${office.id}`)).body.schedule).toEqual({
      weekdays: [{ weekday: 1, periods: ["evening"] }],
      closedOnHolidays: true,
    });
  });

  it("closes when the refetch after a lost response has the changes", async () => {
    const device = await openCalendar(server, await createPublishedOffice(server));
    device.network.failRequests(/^PATCH/, "lost_response");
    await pressControl("Weekly schedule");

    await pressControl("Sunday", "checkbox");
    await pressControl("Save");

    expect(await screen.findByRole("heading", { name: "Calendar" })).toBeOnTheScreen();
  });

  it("keeps the selected preset after a price is saved from Edit prices", async () => {
    const prices = [{ period: "morning", priceCents: 20_000 }];
    await openCalendar(server, await createPublishedOffice(server, { prices }));
    await pressControl("Weekly schedule");
    await pressControl("Weekday evenings", "radio");

    await pressControl("Edit prices");
    await fillFields({ "Evening · 18:00–22:00": "250" });
    await pressControl("Save");

    expect(await screen.findByRole("radio", { name: "Weekday evenings" })).toBeChecked();
    expect(screen.queryByRole("button", { name: "Keep editing" })).toBeNull();
  });

  it("asks before leaving with unsaved changes", async () => {
    await openCalendar(server, await createPublishedOffice(server));
    await pressControl("Weekly schedule");
    await pressControl("Sunday", "checkbox");

    await pressControl("Back");

    expect(await screen.findByRole("button", { name: "Keep editing" })).toBeVisible();
  });
});
