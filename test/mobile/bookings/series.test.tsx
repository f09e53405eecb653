import { screen } from "@testing-library/react-native";

import { pressControl, renderApp, setUpAppTests, waitUntilIdle } from "../../support/app";
import { fetchUpcomingBookings } from "../../support/app/checkoutSteps";
import { blockPeriods } from "../../support/factories/availability";
import {
  createCompletedBooking,
  createConfirmedSeries,
  createPendingSeries,
  fetchSeries,
} from "../../support/factories/bookings";
import { advanceClockTo, runDueJobs } from "../../support/factories/clock";
import { rescheduleBooking } from "../../support/factories/reschedules";
import { openBooking } from "./openBooking";

const server = setUpAppTests();

// The factories book R$200 afternoons on 8, 15 and 22 March.
function openSeries(signedInAs, series) {
  return renderApp(server, { signedInAs, route: `/series/${series.id}` });
}

describe("the title of a series with a date moved to a Thursday morning", () => {
  async function createMovedSeries() {
    const { dentist, owner, series } = await createConfirmedSeries(server);
    const newSlots = [{ date: "2027-03-18", period: "morning" }];
    await rescheduleBooking({ dentist, owner, booking: series.bookings[1] }, newSlots);
    return { dentist, series };
  }

  it("is unchanged in the list", async () => {
    const { dentist } = await createMovedSeries();

    await renderApp(server, { signedInAs: dentist, route: "/dentist/bookings" });

    expect(await screen.findByText("Mondays · Afternoon")).toBeOnTheScreen();
  });

  it("is unchanged on the series' screen", async () => {
    const { dentist, series } = await createMovedSeries();

    await openSeries(dentist, series);

    expect(await screen.findByText("Mondays · Afternoon")).toBeOnTheScreen();
  });
});

describe("Renew", () => {
  it("reaches Pix for the next three Mondays in 4 taps from Search", async () => {
    const { dentist } = await createConfirmedSeries(server);
    await renderApp(server, { signedInAs: dentist });

    await pressControl("Bookings", "tab");
    await pressControl("Renew");
    await pressControl("Continue to payment");
    await pressControl("Pay R$660.00");

    await screen.findByLabelText("Pix QR code");
    const dates = (await fetchUpcomingBookings(dentist)).map(({ slots }) => slots[0].date);
    expect(dates.slice(3)).toEqual(["2027-03-29", "2027-04-05", "2027-04-12"]);
  });

  it("is in the list when only the last date remains", async () => {
    const { dentist } = await createConfirmedSeries(server);
    await advanceClockTo(server, "2027-03-16T10:00:00-03:00");

    await renderApp(server, { signedInAs: dentist, route: "/dentist/bookings" });

    expect(await screen.findByRole("button", { name: "Renew" })).toBeOnTheScreen();
  });

  it("leads to the office's calendar if every date is taken", async () => {
    const { dentist, series, ...ownedOffice } = await createConfirmedSeries(server, {
      weekCount: 2,
    });
    await blockPeriods(ownedOffice, "2027-03-22", ["afternoon"]);
    await blockPeriods(ownedOffice, "2027-03-29", ["afternoon"]);
    await openSeries(dentist, series);
    await pressControl("Renew");

    await pressControl("Choose another period");

    expect(await screen.findByRole("heading", { name: "Availability" })).toBeOnTheScreen();
  });

  it("opens Checkout from the booking of the reminder, without a taken date", async () => {
    const { dentist, series, ...ownedOffice } = await createConfirmedSeries(server);
    await blockPeriods(ownedOffice, "2027-04-05", ["afternoon"]);
    await openBooking(server, dentist, series.bookings[2]);

    await pressControl("Renew");

    expect(await screen.findByLabelText("Total: R$440.00")).toBeOnTheScreen();
    expect(screen.getByText("Unavailable, so left out")).toBeOnTheScreen();
  });

  it("shows the total after one round trip", async () => {
    const { dentist } = await createConfirmedSeries(server);
    const device = await renderApp(server, { signedInAs: dentist, route: "/dentist/bookings" });
    device.network.pauseRequests(/^(POST \/booking-quotes|GET \/offices)/);

    await pressControl("Renew");

    expect(await screen.findByLabelText("Total: R$660.00")).toBeOnTheScreen();
  });

  it("names the booking window if the series already reaches its end", async () => {
    const { dentist, series } = await createConfirmedSeries(server, { weekCount: 25 });
    await openBooking(server, dentist, series.bookings[0]);

    await pressControl("Renew");

    expect(await screen.findByText(/^Bookings open 180 days ahead/)).toBeOnTheScreen();
  });
});

describe("Cancel the remaining dates", () => {
  it.each([
    ["dentist", "R$400.00"],
    ["owner", "R$440.00"],
  ])("shows the %s a refund of %s, and keeps a started date", async (party, expectedAmount) => {
    const { series, ...parties } = await createConfirmedSeries(server);
    await advanceClockTo(server, "2027-03-08T14:00:00-03:00");
    await openSeries(parties[party], series);
    await waitUntilIdle();

    await pressControl("Cancel the remaining dates");
    expect(screen.getByLabelText(`Refund: ${expectedAmount}`)).toBeOnTheScreen();
    await pressControl("Yes, cancel");

    await screen.findByText("2 dates cancelled");
    const { bookings } = await fetchSeries(parties.dentist, series);
    expect(bookings.map(({ status }) => status)).toEqual(["confirmed", "cancelled", "cancelled"]);
  });

  it("asks again with the new total if a refund deadline passes while the dialog is open", async () => {
    const { dentist, series } = await createConfirmedSeries(server);
    await advanceClockTo(server, "2027-03-06T12:59:00-03:00");
    await openSeries(dentist, series);
    await pressControl("Cancel the remaining dates");
    await advanceClockTo(server, "2027-03-06T13:00:00-03:00");

    await pressControl("Yes, cancel");

    expect(await screen.findByLabelText("Refund: R$400.00")).toBeOnTheScreen();
    expect(await fetchUpcomingBookings(dentist)).toHaveLength(3);
  });
});

it("shows a series' paid, refunded and pending amounts", async () => {
  const { dentist, owner, series } = await createConfirmedSeries(server);
  await dentist.post(`/bookings/${series.bookings[0].id}/cancel`);
  await runDueJobs(server);
  await dentist.put("/dev/payment-gateway", { refundOutcome: "pending" });
  await owner.post(`/bookings/${series.bookings[1].id}/cancel`);

  await openSeries(dentist, series);

  expect(await screen.findByLabelText("You paid: R$660.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Refunded: R$200.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Refund pending: R$220.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Net cost: R$240.00")).toBeOnTheScreen();
});

it("labels a date that was cancelled without a refund", async () => {
  const { dentist, series } = await createConfirmedSeries(server);
  await advanceClockTo(server, series.bookings[0].refundDeadlineAt);
  await dentist.post(`/bookings/${series.bookings[0].id}/cancel`);

  await openSeries(dentist, series);

  expect(await screen.findByRole("button", { name: /Mon, Mar 8/ })).toHaveTextContent(/No refund/);
});

it("selects the next free Monday afternoon after Book again", async () => {
  const { booking, dentist, ...ownedOffice } = await createCompletedBooking(server);
  await blockPeriods(ownedOffice, "2027-03-15", ["afternoon"]);
  await openBooking(server, dentist, booking);

  await pressControl("Book again");

  expect(await screen.findByText("Mon, Mar 22 · Afternoon Fee included")).toBeOnTheScreen();
});

it.each([
  ["Booking detail", (series) => `/bookings/${series.bookings[0].id}`],
  ["Series", (series) => `/series/${series.id}`],
])("quotes all 3 dates of an expired series after Book again on %s", async (_screen, getRoute) => {
  const { dentist, series } = await createPendingSeries(server);
  await advanceClockTo(server, series.bookings[0].holdExpiresAt);
  await renderApp(server, { signedInAs: dentist, route: getRoute(series) });
  await screen.findByRole("button", { name: "Book again", disabled: false });

  await pressControl("Book again");

  expect(await screen.findByLabelText("Total: R$660.00")).toBeOnTheScreen();
});

it("prompts for a review of only the latest booking of each office", async () => {
  const parties = await createCompletedBooking(server);
  await createCompletedBooking(server, parties);
  await createCompletedBooking(server, { dentist: parties.dentist });
  await renderApp(server, { signedInAs: parties.dentist, route: "/dentist/bookings" });

  await pressControl("Past", "tab");

  const cards = await screen.findAllByRole("button", { name: /Review this office/ });
  expect(cards).toHaveLength(2);
  expect(cards[1]).toHaveTextContent(/Mon, Mar 15/);
});
