import { screen } from "@testing-library/react-native";

import { renderApp } from "../../support/app";

/** Launches the app on Booking detail, and waits for the response that has the timeline. */
export async function openBooking(server, signedInAs, booking) {
  const device = await renderApp(server, { signedInAs, route: `/bookings/${booking.id}` });
  await screen.findByText("Timeline");
  return device;
}
