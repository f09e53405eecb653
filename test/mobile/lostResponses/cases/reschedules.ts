import { screen } from "@testing-library/react-native";

import { pressControl, renderApp } from "../../../support/app";
import { createConfirmedBooking } from "../../../support/factories/bookings";
import { createRescheduleRequest } from "../../../support/factories/reschedules";
import { openBooking } from "../../bookings/openBooking";
import type { LostResponseCases } from "../lostResponseCase";

async function setUpAnswer(server, submitLabel, expectedText) {
  const { owner } = await createRescheduleRequest(server);
  return {
    device: await renderApp(server, { signedInAs: owner, route: "/advertiser/bookings" }),
    submit: () => pressControl(submitLabel),
    verify() {
      expect(screen.getByText("No requests to answer")).toBeOnTheScreen();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  };
}

export const rescheduleCases: LostResponseCases = {
  acceptReschedule: (server) => setUpAnswer(server, "Accept", "Booking moved to the new date"),
  declineReschedule: (server) => setUpAnswer(server, "Decline", /^Reschedule declined/),

  async requestReschedule(server) {
    const { dentist, booking } = await createConfirmedBooking(server);
    const device = await openBooking(server, dentist, booking);
    await pressControl("Reschedule");
    await pressControl(/March 10/);
    return {
      device,
      submit: () => pressControl("Request reschedule"),
      verify: () => expect(screen.getByText("To: Wed, Mar 10 · Afternoon")).toBeOnTheScreen(),
    };
  },

  async withdrawReschedule(server) {
    const { dentist, booking } = await createRescheduleRequest(server);
    return {
      device: await openBooking(server, dentist, booking),
      submit: () => pressControl("Withdraw request"),
      verify: () => expect(screen.getByRole("button", { name: "Reschedule" })).toBeOnTheScreen(),
    };
  },
};
