import { screen } from "@testing-library/react-native";

import { pressControl, returnToForeground, setUpAppTests, waitUntilIdle } from "../../support/app";
import {
  bookPeriods,
  fetchUpcomingBookings,
  openNewOffice,
  submitPayment,
} from "../../support/app/checkoutSteps";
import { blockPeriods } from "../../support/factories/availability";
import { advanceClock } from "../../support/factories/clock";

const server = setUpAppTests();

describe("Repeat weekly", () => {
  it("books twelve Tuesday afternoons under one Pix payment", async () => {
    const { dentist } = await openNewOffice(server);

    await pressControl("Repeat weekly");
    await pressControl("Tuesday", "checkbox");
    await pressControl("Afternoon", "radio");
    await pressControl("12 weeks");
    await pressControl("Continue");
    await pressControl("Continue to payment");
    await pressControl("Pay R$2,640.00");

    await screen.findByText("One payment for all 12 dates");
    const bookings = await fetchUpcomingBookings(dentist);
    expect(bookings).toHaveLength(12);
    expect(bookings[11].slots).toMatchObject([{ date: "2027-05-25", period: "afternoon" }]);
  });

  it("starts from the marked date, not from a slot selected three weeks earlier", async () => {
    await openNewOffice(server);
    await pressControl("Afternoon", "checkbox");
    await pressControl("Tuesday, March 30, 2027");

    await pressControl("Repeat weekly");

    expect(screen.getByText(/^Counting from Mar 30\./)).toBeOnTheScreen();
  });

  it("follows a new selection when it is reopened", async () => {
    await openNewOffice(server);
    await pressControl("Repeat weekly");
    await pressControl("Friday", "checkbox");
    await pressControl("Morning", "radio");
    await pressControl("Close");
    await pressControl("Evening", "checkbox");

    await pressControl("Repeat weekly");

    expect(screen.getByRole("checkbox", { name: "Friday" })).not.toBeChecked();
    expect(screen.getByRole("radio", { name: "Evening" })).toBeChecked();
  });

  it("asks for the period when the selection has two", async () => {
    await openNewOffice(server);
    await pressControl("Morning", "checkbox");
    await pressControl("Evening", "checkbox");

    await pressControl("Repeat weekly");

    expect(screen.getByText(/^You selected different periods/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });

  it("starts from a selected Tuesday and Thursday: 8 afternoons in 4 weeks", async () => {
    await openNewOffice(server);
    await pressControl("Afternoon", "checkbox");
    await pressControl("Thursday, March 11, 2027");
    await pressControl("Afternoon", "checkbox");

    await pressControl("Repeat weekly");

    expect(screen.getByText("8 dates")).toBeOnTheScreen();
    expect(screen.getByText("Mar 9")).toBeOnTheScreen();
  });

  it("lists an unavailable date and leaves it out of the total", async () => {
    const ownedOffice = await openNewOffice(server);
    await blockPeriods(ownedOffice, "2027-03-16", ["afternoon"]);
    await waitUntilIdle();
    await returnToForeground();

    await pressControl("Repeat weekly");
    await pressControl("Tuesday", "checkbox");
    await pressControl("Afternoon", "radio");

    expect(await screen.findByText("1 unavailable date is skipped")).toBeOnTheScreen();
    expect(screen.getByText("Mar 16")).toBeOnTheScreen();
    expect(screen.getByText("R$660.00")).toBeOnTheScreen();
  });
});

describe("terms", () => {
  it("shows the refund deadline of a date eight days ahead", async () => {
    await openNewOffice(server);

    await bookPeriods("Afternoon");

    expect(await screen.findByText(/^Refund until Mar [78], /)).toBeOnTheScreen();
  });

  it("warns that tomorrow's booking has no refund", async () => {
    await openNewOffice(server, "2027-03-02");

    await bookPeriods("Afternoon");

    expect(await screen.findByText("No refund once confirmed")).toBeOnTheScreen();
    expect(screen.queryByText(/^Refund until/)).toBeNull();
  });

  it.each([
    ["Pix", "2027-05-30", 1],
    ["Pix", "2027-05-29", 0],
    ["Credit card", "2027-05-30", 0],
  ])(
    "shows for %s on %s %i warnings of a refund through support",
    async (method, date, expectedCount) => {
      await openNewOffice(server, date);
      await bookPeriods("Afternoon");

      await pressControl("Continue to payment");
      await pressControl(method, "radio");

      expect(screen.queryAllByText(/a refund goes through support/)).toHaveLength(expectedCount);
    },
  );

  it("says that a plain checkout of two dates is cancelled as a whole", async () => {
    await openNewOffice(server);
    await pressControl("Morning", "checkbox");
    await pressControl("Wednesday, March 10, 2027");

    await bookPeriods("Morning");

    expect(await screen.findByText("Cancelled as a whole")).toBeOnTheScreen();
  });
});

describe("failures", () => {
  async function payForTakenMorningAndFreeEvening() {
    const ownedOffice = await openNewOffice(server);
    await bookPeriods("Morning", "Evening");
    await screen.findByLabelText("Total: R$495.00");
    await blockPeriods(ownedOffice, "2027-03-09", ["morning"]);
    await submitPayment();
  }

  it("names the slot that was taken during checkout", async () => {
    await payForTakenMorningAndFreeEvening();

    expect(await screen.findByText("This period was just taken")).toBeOnTheScreen();
    expect(screen.getByText(/^Tue, Mar 9 · Morning/)).toBeOnTheScreen();
  });

  it("quotes R$275.00 for the slot that remains free", async () => {
    await payForTakenMorningAndFreeEvening();

    expect(await screen.findByLabelText("Total: R$275.00")).toBeOnTheScreen();
  });

  it("leads back to Search when the office is paused during checkout", async () => {
    const { office, owner } = await openNewOffice(server);
    await bookPeriods("Afternoon");
    await screen.findByLabelText("Total: R$220.00");
    await owner.patch(`/offices/${office.id}`, { status: "paused" });

    await submitPayment();
    await pressControl("Find another office");

    expect(await screen.findByRole("button", { name: "Search filters" })).toBeOnTheScreen();
  });

  it("says that bookings closed when tomorrow's checkout is paid after midnight", async () => {
    await openNewOffice(server, "2027-03-02");
    await bookPeriods("Afternoon");
    await screen.findByLabelText("Total: R$220.00");
    await advanceClock(server, { hours: 12 });

    await submitPayment();

    expect(await screen.findByText("Bookings for this date closed at midnight")).toBeOnTheScreen();
    expect(screen.queryByText("This period was just taken")).toBeNull();
  });
});

describe("a price raised during checkout", () => {
  async function payAfterPriceRise() {
    const { dentist, office, owner } = await openNewOffice(server);
    await bookPeriods("Afternoon");
    await screen.findByLabelText("Total: R$220.00");
    const prices = [{ period: "afternoon", priceCents: 30_000 }];
    await owner.patch(`/offices/${office.id}`, { prices });
    await submitPayment();
    return dentist;
  }

  it("shows both totals", async () => {
    await payAfterPriceRise();

    expect(
      await screen.findByText(/^The total went from R\$220.00 to R\$330.00/),
    ).toBeOnTheScreen();
  });

  it("books once, at the new total, when the dentist accepts it", async () => {
    const dentist = await payAfterPriceRise();

    await pressControl("Accept and pay R$330.00");

    await screen.findByLabelText("Pix QR code");
    expect(await fetchUpcomingBookings(dentist)).toMatchObject([{ totalCents: 33_000 }]);
  });
});
