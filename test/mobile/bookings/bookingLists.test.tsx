import { screen } from "@testing-library/react-native";

import { pressControl, renderApp, setUpAppTests, waitUntilIdle } from "../../support/app";
import {
  createConfirmedSeries,
  createPendingSeries,
  createRequestedBooking,
  createRequestedSeries,
  fetchSeries,
} from "../../support/factories/bookings";
import { runDueJobs } from "../../support/factories/clock";

const server = setUpAppTests();

async function fetchStatuses(client, series) {
  return (await fetchSeries(client, series)).bookings.map((booking) => booking.status);
}

/** Matches the row of a booking by its date, such as `Mar 2 ·`. */
function getDatePattern(booking) {
  const options = { month: "short", day: "numeric", timeZone: "UTC" } as const;
  return new RegExp(`${new Date(booking.slots[0].date).toLocaleDateString("en-US", options)} ·`);
}

describe("the dentist's Bookings", () => {
  it("resumes the one payment of R$660.00 for an unpaid series", async () => {
    const { dentist } = await createPendingSeries(server, { weekCount: 3 });
    await renderApp(server, { signedInAs: dentist, route: "/dentist/bookings" });

    await pressControl("Resume payment");

    expect(await screen.findByLabelText("Pix QR code")).toBeOnTheScreen();
    expect(screen.getByText("R$660.00")).toBeOnTheScreen();
  });

  it("leaves eleven dates confirmed after the fifth of twelve is cancelled", async () => {
    const { dentist, series } = await createConfirmedSeries(server, { weekCount: 12 });
    await renderApp(server, { signedInAs: dentist, route: "/dentist/bookings" });

    await pressControl("See all 12 dates");
    await pressControl(getDatePattern(series.bookings[4]));
    await pressControl("Cancel this date");
    await pressControl("Yes, cancel");
    await screen.findByText("You cancelled this booking");
    await pressControl("Back");

    expect(screen.getAllByText("Confirmed")).toHaveLength(11);
  });

  it("shows the refund of R$200.00 on a cancelled date of a series", async () => {
    const { dentist, series } = await createConfirmedSeries(server);
    await dentist.post(`/bookings/${series.bookings[1].id}/cancel`, {});
    await runDueJobs(server);

    await renderApp(server, { signedInAs: dentist, route: `/series/${series.id}` });

    expect(await screen.findByText("R$200.00 refunded")).toBeOnTheScreen();
  });

  it("counts all 22 dates of a series that spans two pages of 20", async () => {
    const { dentist, owner, series } = await createRequestedSeries(server, { weekCount: 22 });
    await owner.post(`/booking-series/${series.id}/decline`);
    await renderApp(server, { signedInAs: dentist, route: "/dentist/bookings" });

    await pressControl("Past", "tab");
    await pressControl("See all 22 dates");
    await waitUntilIdle();

    expect(screen.getAllByText("Declined")).toHaveLength(22);
  });
});

describe("the owner's Bookings", () => {
  function openRequests(owner) {
    return renderApp(server, { signedInAs: owner, route: "/advertiser/bookings" });
  }

  it("shows a series of 22 dates as one request with a payout of R$4,400.00", async () => {
    const { owner } = await createRequestedSeries(server, { weekCount: 22 });

    await openRequests(owner);

    expect(await screen.findByText("R$4,400.00")).toBeOnTheScreen();
  });

  it.each([
    ["dentist's CRO", "CRO-SP 123456"],
    ["conditional payout", "The payout depends on your answer"],
    ["time left", /^(24 h|23 h 59 min) left$/],
  ])("shows the %s on a request", async (_field, expectedText) => {
    const { owner } = await createRequestedBooking(server);

    await openRequests(owner);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("moves an accepted request to Confirmed", async () => {
    const { owner } = await createRequestedBooking(server);
    await openRequests(owner);

    await pressControl("Accept");
    await screen.findByText("No requests to answer");
    await pressControl("Confirmed", "tab");

    expect(await screen.findByText("Mon, Mar 8 · Afternoon")).toBeOnTheScreen();
  });

  it("names the dentist and the date of an accepted request", async () => {
    const { owner } = await createRequestedBooking(server);
    await openRequests(owner);

    await pressControl("Accept");

    expect(
      await screen.findByText("You accepted the request from Ana Souza (Mon, Mar 8 · Afternoon)."),
    ).toBeOnTheScreen();
  });

  it("shows a refund of R$660.00 before a series of three dates is declined", async () => {
    const { owner } = await createRequestedSeries(server, { weekCount: 3 });
    await openRequests(owner);

    await pressControl("Decline all");

    expect(screen.getByLabelText("Refund: R$660.00")).toBeOnTheScreen();
  });

  it("declines every date of a series", async () => {
    const { owner, series } = await createRequestedSeries(server, { weekCount: 3 });
    await openRequests(owner);

    await pressControl("Decline all");
    await pressControl("Yes, decline");
    await screen.findByText("No requests to answer");

    expect(await fetchStatuses(owner, series)).toEqual(["declined", "declined", "declined"]);
  });

  it("shows that declining a R$220.00 request takes R$200.00 from the owner", async () => {
    const { owner } = await createRequestedBooking(server);
    await openRequests(owner);

    await pressControl("Decline");

    expect(screen.getByLabelText("You return: R$200.00")).toBeOnTheScreen();
  });

  it("groups a confirmed series of three dates in one card", async () => {
    const { owner } = await createConfirmedSeries(server, { weekCount: 3 });
    await openRequests(owner);

    await pressControl("Confirmed", "tab");

    expect(await screen.findByText("See all 3 dates")).toBeOnTheScreen();
  });

  it("declines one date of a series and accepts the others at once", async () => {
    const { owner, series } = await createRequestedSeries(server, { weekCount: 3 });
    await openRequests(owner);

    await pressControl("Answer date by date");
    await pressControl(getDatePattern(series.bookings[1]));
    await pressControl("Decline date");
    await pressControl("Yes, decline");
    await screen.findByText("You declined this request");
    await pressControl("Back");
    await pressControl("Accept all");
    await screen.findAllByText("Confirmed");

    expect(await fetchStatuses(owner, series)).toEqual(["confirmed", "declined", "confirmed"]);
  });

  it("says that a request has changed when the dentist cancelled before Accept", async () => {
    const { dentist, owner, booking } = await createRequestedBooking(server);
    await openRequests(owner);
    await waitUntilIdle();
    await dentist.post(`/bookings/${booking.id}/cancel`, {});

    await pressControl("Accept");

    expect(await screen.findByText("No requests to answer")).toBeOnTheScreen();
    expect(screen.getByText(/^This booking has changed/)).toBeOnTheScreen();
  });
});
