import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { openAuthSessionAsync } from "expo-web-browser";

import { synchronizeServerClock } from "@/services/serverClock";

import {
  goOffline,
  pressControl,
  receiveLink,
  renderApp,
  renderIdleApp,
  setUpAppTests,
} from "../../support/app";
import {
  bookPeriods,
  fetchUpcomingBookings,
  openNewOffice,
  submitPayment,
} from "../../support/app/checkoutSteps";
import { createPendingBooking, payBooking } from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";

const server = setUpAppTests();

it("goes back from Booking detail to the office, with nothing selected", async () => {
  await openNewOffice(server);
  await bookPeriods("Afternoon");
  await submitPayment();
  await screen.findByLabelText("Pix QR code");

  await pressControl("Back");

  expect(await screen.findByText("Choose a date and a period")).toBeOnTheScreen();
  expect(screen.queryByText("This period was just taken")).toBeNull();
});

it("counts a Pix hold down by the server's clock", async () => {
  const { booking, dentist } = await createPendingBooking(server);
  await advanceClock(server, { minutes: 20, seconds: 1 });

  await renderApp(server, { signedInAs: dentist, route: `/bookings/${booking.id}` });

  expect(await screen.findByRole("timer")).toHaveTextContent(/^Expires in 09:\d\d$/);
});

it("removes the Pix code when the hold ends while the phone is offline", async () => {
  const { booking, dentist } = await createPendingBooking(server);
  await renderIdleApp(server, { signedInAs: dentist, route: `/bookings/${booking.id}` });
  await goOffline();

  synchronizeServerClock(booking.holdExpiresAt);

  expect(await screen.findByText(/^The time to pay has ended/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Pix QR code")).toBeNull();
});

it("copies the Pix code", async () => {
  const { booking, dentist } = await createPendingBooking(server);
  await renderApp(server, { signedInAs: dentist, route: `/bookings/${booking.id}` });

  await pressControl("Copy code");

  expect(setStringAsync).toHaveBeenCalledWith(booking.pixCode);
});

it("opens the card page right after checkout", async () => {
  const { dentist } = await openNewOffice(server);
  await bookPeriods("Afternoon");

  await submitPayment("Credit card");

  await screen.findByRole("button", { name: "Open the payment page" });
  const [booking] = await fetchUpcomingBookings(dentist);
  expect(jest.mocked(openAuthSessionAsync).mock.calls).toEqual([
    [booking.checkoutUrl, "meumocho://bookings/", expect.anything()],
  ]);
});

it("says that no payment has arrived after the card page that checkout opened", async () => {
  await openNewOffice(server);
  await bookPeriods("Afternoon");

  await submitPayment("Credit card");

  expect(await screen.findByText(/^We have not received this payment yet/)).toBeOnTheScreen();
});

it("stays pending after a return from the card page without a payment", async () => {
  const { booking, dentist } = await createPendingBooking(server, { method: "card" });
  await renderApp(server, { signedInAs: dentist, route: `/bookings/${booking.id}` });
  jest
    .mocked(openAuthSessionAsync)
    .mockResolvedValueOnce({ type: "success", url: `meumocho://bookings/${booking.id}` });

  await pressControl("Open the payment page");

  expect(await screen.findByText(/^We have not received this payment yet/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open the payment page" })).toBeEnabled();
});

it("keeps one Booking detail on the stack when the router receives the return link", async () => {
  const { dentist } = await openNewOffice(server);
  await bookPeriods("Afternoon");
  await submitPayment("Credit card");
  await screen.findByRole("button", { name: "Open the payment page" });
  const [booking] = await fetchUpcomingBookings(dentist);
  await payBooking(server, booking);

  await receiveLink(`meumocho://bookings/${booking.id}`);
  await pressControl("Back");

  expect(await screen.findByRole("button", { name: "Book" })).toBeOnTheScreen();
});
