import { screen } from "@testing-library/react-native";

import { pressControl, returnToForeground, runPolls, setUpAppTests } from "../support/app";
import { bookPeriods, openNewOffice, submitPayment } from "../support/app/checkoutSteps";
import {
  createRequestedBooking,
  fetchBooking,
  fetchLedger,
  payBooking,
} from "../support/factories/bookings";
import { advanceClock, runDueJobs } from "../support/factories/clock";

const server = setUpAppTests();
const slots = [{ date: "2027-03-09", period: "afternoon" }];

it("check 4: one R$200 afternoon shows subtotal 200.00, fee 20.00 and total 220.00", async () => {
  await openNewOffice(server);

  await bookPeriods("Afternoon");

  expect(await screen.findByLabelText("Subtotal: R$200.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Service fee: R$20.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Total: R$220.00")).toBeOnTheScreen();
});

it("check 5: a Pix booking unpaid for 30 minutes expires, and its slot is bookable again", async () => {
  await openNewOffice(server);
  await bookPeriods("Afternoon");
  await submitPayment();
  await screen.findByLabelText("Pix QR code");

  await advanceClock(server, { minutes: 30 });
  await runPolls(4_000);

  await screen.findByText("Expired");
  await pressControl("Back");
  await bookPeriods("Afternoon");
  await submitPayment();
  expect(await screen.findByLabelText("Pix QR code")).toBeOnTheScreen();
});

it("check 6: the loser of two requests for one slot is told so and never charged", async () => {
  const { dentist, device, office, owner } = await openNewOffice(server);
  await bookPeriods("Afternoon");
  const resumeRequest = device.network.pauseRequests("POST /bookings");
  await submitPayment();

  const winner = await createRequestedBooking(server, { office, owner, slots });
  resumeRequest();

  expect(await screen.findByText("This period was just taken")).toBeOnTheScreen();
  expect((await dentist.get("/bookings")).body.items).toEqual([]);
  expect((await fetchBooking(winner.dentist, winner.booking)).status).toBe("requested");
});

it("check 6: a late payment for a slot that another dentist took is refunded", async () => {
  const { dentist, office, owner } = await openNewOffice(server);
  await bookPeriods("Afternoon");
  await submitPayment();
  await screen.findByLabelText("Pix QR code");
  const [booking] = (await dentist.get("/bookings")).body.items;
  await advanceClock(server, { minutes: 30 });
  const winner = await createRequestedBooking(server, { office, owner, slots });

  await payBooking(server, booking);
  await runDueJobs(server);
  await returnToForeground();

  expect(await screen.findByText("This period was just taken")).toBeOnTheScreen();
  expect((await fetchLedger(server, booking)).refundedCents).toBe(22_000);
  expect((await fetchBooking(winner.dentist, winner.booking)).status).toBe("requested");
});
