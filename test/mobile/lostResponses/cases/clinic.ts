import { screen } from "@testing-library/react-native";

import { fillFields, pressControl, renderApp } from "../../../support/app";
import { createConfirmedBooking } from "../../../support/factories/bookings";
import { createTrustedDentist } from "../../../support/factories/regularDentists";
import { createRepliedReview, createReviewedBooking } from "../../../support/factories/reviews";
import { createDentist } from "../../../support/factories/users";
import type { LostResponseCases } from "../lostResponseCase";

async function openConfirmedBooking(server) {
  const { owner, booking } = await createConfirmedBooking(server);
  return renderApp(server, { signedInAs: owner, route: `/bookings/${booking.id}` });
}

export const clinicCases: LostResponseCases = {
  trustDentist: async (server) => ({
    device: await openConfirmedBooking(server),
    submit: () => pressControl("Always accept", "switch"),
    verify: () => expect(screen.getByRole("switch", { name: "Always accept" })).toBeChecked(),
  }),

  async untrustDentist(server) {
    const { owner } = await createTrustedDentist(server);
    return {
      device: await renderApp(server, { signedInAs: owner, route: "/account/dentists" }),
      submit: () => pressControl("Remove Ana Souza"),
      verify: () => expect(screen.getByText("No dentists yet")).toBeOnTheScreen(),
    };
  },

  async blockDentist(server) {
    const device = await openConfirmedBooking(server);
    await pressControl("Block the dentist");
    return {
      device,
      submit: () => pressControl("Block"),
      verify: () => expect(screen.getByText(/^You blocked Ana Souza/)).toBeOnTheScreen(),
    };
  },

  async replyToReview(server) {
    const { owner, office } = await createReviewedBooking(server);
    const route = `/office-reviews/${office.id}`;
    const device = await renderApp(server, { signedInAs: owner, route });
    await pressControl("Reply to Ana S.");
    await fillFields({ "Your reply": "Volte sempre!" });
    return {
      device,
      submit: () => pressControl("Publish reply"),
      verify: () => expect(screen.getByText("Volte sempre!")).toBeOnTheScreen(),
    };
  },

  async reportReviewReply(server) {
    const { dentist, office } = await createRepliedReview(server);
    const device = await renderApp(server, { signedInAs: dentist, route: `/offices/${office.id}` });
    await pressControl("Report this reply");
    await pressControl("False or misleading", "radio");
    return {
      device,
      submit: () => pressControl("Send report"),
      verify: () => expect(screen.getByText("Report sent")).toBeOnTheScreen(),
    };
  },

  async createCalendarFeed(server) {
    const signedInAs = await createDentist(server);
    return {
      device: await renderApp(server, { signedInAs, route: "/account/calendar-feed" }),
      submit: () => pressControl("Create link"),
      verify: () => expect(screen.getByRole("button", { name: "Copy link" })).toBeOnTheScreen(),
    };
  },

  async deleteCalendarFeed(server) {
    const signedInAs = await createDentist(server);
    await signedInAs.post("/me/calendar-feed");
    const device = await renderApp(server, { signedInAs, route: "/account/calendar-feed" });
    await pressControl("Revoke link");
    return {
      device,
      submit: () => pressControl("Revoke"),
      verify: () => expect(screen.getByRole("button", { name: "Create link" })).toBeOnTheScreen(),
    };
  },
};
