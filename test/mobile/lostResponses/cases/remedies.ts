import { screen } from "@testing-library/react-native";

import { fillFields, pressControl } from "../../../support/app";
import { createConfirmedBooking, fetchBooking } from "../../../support/factories/bookings";
import { openBooking } from "../../bookings/openBooking";
import type { LostResponseCases } from "../lostResponseCase";

export const remedyCases: LostResponseCases = {
  async refundBooking(server) {
    const { owner, booking } = await createConfirmedBooking(server);
    const device = await openBooking(server, owner, booking);
    await pressControl("Refund the dentist");
    await fillFields({ "Refund amount": "50" });
    return {
      device,
      submit: () => pressControl("Refund R$50.00"),
      async verify() {
        expect(screen.getByText("Refund of R$50.00 in progress")).toBeOnTheScreen();
        expect((await fetchBooking(owner, booking)).refundCents).toBe(5_000);
      },
    };
  },

  async reportBooking(server) {
    const { dentist, booking } = await createConfirmedBooking(server);
    const device = await openBooking(server, dentist, booking);
    await pressControl("Report a problem");
    await pressControl("I could not get in", "radio");
    return {
      device,
      submit: () => pressControl("Send report"),
      verify() {
        expect(screen.getByText("Your report is being reviewed")).toBeOnTheScreen();
        expect(screen.queryByText("Report a problem")).not.toBeOnTheScreen();
      },
    };
  },
};
