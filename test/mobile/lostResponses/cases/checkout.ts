import { screen } from "@testing-library/react-native";

import { pressControl } from "../../../support/app";
import { fetchUpcomingBookings, openNewOffice } from "../../../support/app/checkoutSteps";
import type { LostResponseCases } from "../lostResponseCase";

async function setUpCheckout(server, buttonNames: string[], expectedBookingCount: number) {
  const { dentist, device } = await openNewOffice(server);
  await pressControl("Afternoon", "checkbox");
  for (const name of [...buttonNames, "Continue to payment"]) await pressControl(name);
  return {
    device,
    submit: () => pressControl(/^Pay R\$/),
    async verify() {
      expect(screen.getByLabelText("Pix QR code")).toBeOnTheScreen();
      expect(await fetchUpcomingBookings(dentist)).toHaveLength(expectedBookingCount);
    },
  };
}

export const checkoutCases: LostResponseCases = {
  createBooking: (server) => setUpCheckout(server, ["Book"], 1),
  createBookingSeries: (server) => setUpCheckout(server, ["Repeat", "Continue"], 4),
};
