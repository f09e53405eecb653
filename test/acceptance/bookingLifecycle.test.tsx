import { screen } from "@testing-library/react-native";

import { pressControl, renderApp, restartApp, runPolls, setUpAppTests } from "../support/app";
import {
  createCompletedBooking,
  createConfirmedBooking,
  createRequestedBooking,
  fetchLedger,
} from "../support/factories/bookings";
import { advanceClock, advanceClockTo, runDueJobs } from "../support/factories/clock";

const HOUR_MS = 3_600_000;

const server = setUpAppTests();

it("check 7: a request left unanswered for 24 h is declined and its total is refunded", async () => {
  const { dentist, booking } = await createRequestedBooking(server);
  await advanceClock(server, { hours: 24 });
  await renderApp(server, { signedInAs: dentist });

  await pressControl("Bookings", "tab");
  await pressControl("Past", "tab");
  await pressControl(/Consultório na Paulista/);

  expect(await screen.findByText("The advertiser did not answer in time")).toBeOnTheScreen();
  expect(screen.getByText("Declined")).toBeOnTheScreen();
  expect(screen.getByText("R$220.00 refunded")).toBeOnTheScreen();
  expect(await fetchLedger(server, booking)).toMatchObject({ refundedCents: 22_000 });
});

it("check 8: cancelling a confirmed booking 72 h before it starts refunds the subtotal", async () => {
  const { dentist, booking } = await createConfirmedBooking(server);
  await advanceClockTo(server, Date.parse(booking.startsAt) - 72 * HOUR_MS);
  await renderApp(server, { signedInAs: dentist });

  await pressControl("Bookings", "tab");
  await pressControl(/Consultório na Paulista/);
  await pressControl("Cancel booking");
  expect(screen.getByLabelText("Refund: R$200.00")).toBeOnTheScreen();
  await pressControl("Yes, cancel");
  await screen.findByText("You cancelled this booking");
  await runDueJobs(server);
  await runPolls(4_000);

  expect(await screen.findByText("R$200.00 refunded")).toBeOnTheScreen();
  expect(screen.getByText("Cancelled")).toBeOnTheScreen();
  expect(await fetchLedger(server, booking)).toMatchObject({ refundedCents: 20_000 });
});

it("check 10: a 4-star review raises the rating count by 1, and a second is refused", async () => {
  const { dentist, office, booking } = await createCompletedBooking(server);
  await renderApp(server, { signedInAs: dentist, route: `/bookings/${booking.id}` });

  await pressControl("4 out of 5 stars", "radio");
  await pressControl("Send review");

  expect(await screen.findByRole("img", { name: "4 out of 5 stars" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Send review" })).toBeNull();
  const secondReview = await dentist.post(`/bookings/${booking.id}/review`, { stars: 1 });
  expect(secondReview.body).toMatchObject({ status: 409, code: "already_reviewed" });
  const reviewedOffice = await dentist.get(`/offices/${office.id}`);
  expect(reviewedOffice.body).toMatchObject({ ratingCount: 1, ratingAvg: 4 });
});

it("check 11: in airplane mode Bookings is cached and Book is disabled under the banner", async () => {
  const { dentist, office } = await createConfirmedBooking(server);
  const device = await renderApp(server, { signedInAs: dentist, route: `/offices/${office.id}` });
  await restartApp(device, { isOffline: true });

  await pressControl("Bookings", "tab");
  await pressControl(/Consultório na Paulista/);
  expect(await screen.findByText("Avenida Paulista, 1578, Sala 42")).toBeOnTheScreen();
  await pressControl(/Consultório na Paulista/);

  expect(await screen.findByRole("button", { name: "Book" })).toBeDisabled();
  expect(screen.getByText("You are offline")).toBeOnTheScreen();
});
