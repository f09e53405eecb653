import { screen } from "@testing-library/react-native";

import { pressControl, renderApp, setUpAppTests } from "../../support/app";
import {
  bookPeriods,
  fetchUpcomingBookings,
  openNewOffice,
  submitPayment,
} from "../../support/app/checkoutSteps";
import { blockPeriods } from "../../support/factories/availability";
import { createRequestedBooking } from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import { createDentist } from "../../support/factories/users";

const server = setUpAppTests();

it("reaches Pix for a first booking in 6 taps from a search result", async () => {
  const { office } = await createPublishedOffice(server);
  await renderApp(server, { signedInAs: await createDentist(server) });

  await pressControl(new RegExp(`^${office.title}`));
  await pressControl("Tuesday, March 9, 2027");
  await pressControl("Afternoon", "checkbox");
  await pressControl("Book");
  await pressControl("Continue to payment");
  await pressControl("Pay R$220.00");

  expect(await screen.findByLabelText("Pix QR code")).toBeOnTheScreen();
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

  it("warns of the dentist's overlapping booking at another office", async () => {
    const { dentist } = await openNewOffice(server, "2027-03-08");
    await createRequestedBooking(server, { dentist });

    await bookPeriods("Full day");

    expect(await screen.findByText("You have another booking at this time")).toBeOnTheScreen();
    expect(
      screen.getByText("Mon, Mar 8 · Afternoon, at Consultório na Paulista"),
    ).toBeOnTheScreen();
  });
});

describe("selected slots of two dates", () => {
  async function openCheckoutWithTwoDates() {
    const { dentist } = await openNewOffice(server);
    await pressControl("Morning", "checkbox");
    await pressControl("Wednesday, March 10, 2027");
    await bookPeriods("Morning");
    return dentist;
  }

  it("default to a single booking that is cancelled as a whole", async () => {
    await openCheckoutWithTwoDates();

    const option = await screen.findByRole("radio", { name: "A single booking", checked: true });
    expect(option).toHaveTextContent(/Cancelled as a whole/);
  });

  it("become two bookings with one booking per date", async () => {
    const dentist = await openCheckoutWithTwoDates();

    await pressControl("One booking per date", "radio");
    await submitPayment();

    await screen.findByText("One payment for all 2 dates");
    expect(await fetchUpcomingBookings(dentist)).toHaveLength(2);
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
