import { fireEventAsync, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import {
  pressControl,
  renderApp,
  returnToForeground,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { fetchUpcomingBookings, openNewOffice } from "../../support/app/checkoutSteps";
import { blockPeriods } from "../../support/factories/availability";
import { createPublishedOffice } from "../../support/factories/offices";
import { createDentist } from "../../support/factories/users";

const server = setUpAppTests();

describe("the repeat sheet", () => {
  it("books twelve Tuesday afternoons under one Pix payment", async () => {
    const { dentist } = await openNewOffice(server);

    await pressControl("Repeat");
    await pressControl("Tuesday", "checkbox");
    await pressControl("Afternoon", "radio");
    await pressControl("12 times");
    await pressControl("Continue");
    await pressControl("Continue to payment");
    await pressControl("Pay R$2,640.00");

    await screen.findByText("One payment for all 12 dates");
    const bookings = await fetchUpcomingBookings(dentist);
    expect(bookings).toHaveLength(12);
    expect(bookings[11].slots).toMatchObject([{ date: "2027-05-25", period: "afternoon" }]);
  });

  it("announces 5 times after an increment from 4", async () => {
    await openNewOffice(server);
    await pressControl("Repeat");

    await pressControl("More times");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("5 times");
  });

  it.each([
    ["a weekday in the sheet", [["Repeat"], ["Thursday", "checkbox"]]],
    ["a date in the calendar", [["Thursday, March 4, 2027"], ["Repeat"]]],
  ])("books six fortnightly mornings in 8 taps from Search, given %s", async (_case, dateTaps) => {
    const { office } = await createPublishedOffice(server);
    const dentist = await createDentist(server);
    await renderApp(server, { signedInAs: dentist });
    const taps = [
      [new RegExp(`^${office.title}`)],
      ...dateTaps,
      ["2 weeks", "tab"],
      ["Morning", "radio"],
      ["Continue"],
      ["Continue to payment"],
      ["Pay R$1,320.00"],
    ];

    for (const [name, role] of taps) await pressControl(name, role);

    await screen.findByLabelText("Pix QR code");
    const bookings = await fetchUpcomingBookings(dentist);
    expect(bookings.map(({ slots }) => slots[0].date.slice(5))).toEqual([
      "03-04",
      "03-18",
      "04-01",
      "04-15",
      "04-29",
      "05-13",
    ]);
  });

  it("repeats the weekday of a new start date every 4 weeks", async () => {
    await openNewOffice(server);
    await pressControl("Evening", "checkbox");
    await pressControl("Repeat");
    await pressControl("4 weeks", "tab");

    await pressControl("Start date");
    await fireEventAsync.press(screen.getAllByLabelText("Friday, March 19, 2027").at(-1));

    expect(screen.getAllByText(/^(Mar|Apr|May) \d+$/).map((text) => text.props.children)).toEqual([
      "Mar 19",
      "Apr 16",
      "May 14",
    ]);
  });

  it("starts from the marked date, not from a slot selected three weeks earlier", async () => {
    await openNewOffice(server);
    await pressControl("Afternoon", "checkbox");
    await pressControl("Tuesday, March 30, 2027");

    await pressControl("Repeat");

    expect(screen.getByRole("button", { name: "Start date" })).toHaveAccessibilityValue({
      text: "Tue, Mar 30",
    });
  });

  it("follows a new selection when it is reopened", async () => {
    await openNewOffice(server);
    await pressControl("Repeat");
    await pressControl("Friday", "checkbox");
    await pressControl("Morning", "radio");
    await pressControl("Close");
    await pressControl("Evening", "checkbox");

    await pressControl("Repeat");

    expect(screen.getByRole("checkbox", { name: "Friday" })).not.toBeChecked();
    expect(screen.getByRole("radio", { name: "Evening" })).toBeChecked();
  });

  it("asks for the period when the selection has two", async () => {
    await openNewOffice(server);
    await pressControl("Morning", "checkbox");
    await pressControl("Evening", "checkbox");

    await pressControl("Repeat");

    expect(screen.getByText(/^You selected different periods/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });

  it("starts from a selected Tuesday and Thursday: 8 afternoons in 4 weeks", async () => {
    await openNewOffice(server);
    await pressControl("Afternoon", "checkbox");
    await pressControl("Thursday, March 11, 2027");
    await pressControl("Afternoon", "checkbox");

    await pressControl("Repeat");

    expect(screen.getByText("8 dates")).toBeOnTheScreen();
    expect(screen.getByText("Mar 9")).toBeOnTheScreen();
  });

  it("lists an unavailable date and leaves it out of the total", async () => {
    const ownedOffice = await openNewOffice(server);
    await blockPeriods(ownedOffice, "2027-03-16", ["afternoon"]);
    await waitUntilIdle();
    await returnToForeground();

    await pressControl("Repeat");
    await pressControl("Tuesday", "checkbox");
    await pressControl("Afternoon", "radio");

    expect(await screen.findByText("1 unavailable date is skipped")).toBeOnTheScreen();
    expect(screen.getByText("Mar 16")).toBeOnTheScreen();
    expect(screen.getByText("R$660.00")).toBeOnTheScreen();
  });
});
