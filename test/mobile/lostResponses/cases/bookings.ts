import { screen } from "@testing-library/react-native";

import { fillFields, pressControl, renderApp } from "../../../support/app";
import {
  createCompletedBooking,
  createConfirmedBooking,
  createConfirmedSeries,
  createRequestedBooking,
  createRequestedSeries,
} from "../../../support/factories/bookings";
import { openBooking } from "../../bookings/openBooking";
import type { LostResponseCases } from "../lostResponseCase";

async function setUpAnswer(server, { owner }, { dialogLabel = "", submitLabel, expectedText }) {
  const device = await renderApp(server, { signedInAs: owner, route: "/advertiser/bookings" });
  if (dialogLabel) await pressControl(dialogLabel);
  return {
    device,
    submit: () => pressControl(submitLabel),
    verify() {
      expect(screen.getByText("No requests to answer")).toBeOnTheScreen();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  };
}

const ACCEPT_OPTIONS = { expectedText: /^You accepted the request/ };
const DECLINE_OPTIONS = { submitLabel: "Yes, decline", expectedText: /^You declined the request/ };

export const bookingCases: LostResponseCases = {
  acceptBooking: async (server) =>
    setUpAnswer(server, await createRequestedBooking(server), {
      ...ACCEPT_OPTIONS,
      submitLabel: "Accept",
    }),
  acceptBookingSeries: async (server) =>
    setUpAnswer(server, await createRequestedSeries(server), {
      ...ACCEPT_OPTIONS,
      submitLabel: "Accept all",
    }),
  declineBooking: async (server) =>
    setUpAnswer(server, await createRequestedBooking(server), {
      ...DECLINE_OPTIONS,
      dialogLabel: "Decline",
    }),
  declineBookingSeries: async (server) =>
    setUpAnswer(server, await createRequestedSeries(server), {
      ...DECLINE_OPTIONS,
      dialogLabel: "Decline all",
    }),

  async cancelBooking(server) {
    const { dentist, booking } = await createConfirmedBooking(server);
    const device = await openBooking(server, dentist, booking);
    await pressControl("Cancel booking");
    return {
      device,
      submit: () => pressControl("Yes, cancel"),
      verify() {
        expect(screen.getByText("You cancelled this booking")).toBeOnTheScreen();
        expect(screen.queryByText("Yes, cancel")).not.toBeOnTheScreen();
      },
    };
  },

  async cancelBookingSeries(server) {
    const { dentist, series } = await createConfirmedSeries(server);
    const device = await renderApp(server, { signedInAs: dentist, route: `/series/${series.id}` });
    await pressControl("Cancel the remaining dates");
    return {
      device,
      submit: () => pressControl("Yes, cancel"),
      verify() {
        expect(screen.getAllByText("Cancelled")).toHaveLength(3);
        expect(screen.queryByText("Yes, cancel")).not.toBeOnTheScreen();
      },
    };
  },

  async createReview(server) {
    const { dentist, booking } = await createCompletedBooking(server);
    const device = await openBooking(server, dentist, booking);
    await pressControl("4 out of 5 stars", "radio");
    await fillFields({ "Comment (optional)": "Sala impecável." });
    return {
      device,
      submit: () => pressControl("Send review"),
      verify() {
        expect(screen.getByText("Sala impecável.")).toBeOnTheScreen();
        expect(screen.queryByText("Send review")).not.toBeOnTheScreen();
      },
    };
  },
};
