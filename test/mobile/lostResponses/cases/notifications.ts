import { screen } from "@testing-library/react-native";

import { pressControl, renderApp, returnToForeground } from "../../../support/app";
import { openAsDentist } from "../../../support/app/accountFlows";
import { createConfirmedBooking } from "../../../support/factories/bookings";
import { createDentist } from "../../../support/factories/users";
import type { LostResponseCases } from "../lostResponseCase";

async function setUpMarkRead(server, name: string | RegExp) {
  const dentist = await createDentist(server, { language: "en" });
  await createConfirmedBooking(server, { dentist });
  return {
    device: await renderApp(server, { signedInAs: dentist, route: "/dentist/notifications" }),
    submit: () => pressControl(name),
    verify: () =>
      expect(screen.getByRole("button", { name: /^Booking confirmed\. / })).toBeOnTheScreen(),
  };
}

export const notificationCases: LostResponseCases = {
  markAllNotificationsRead: (server) => setUpMarkRead(server, "Mark all as read"),

  markNotificationRead: async (server) => ({
    ...(await setUpMarkRead(server, /^Unread: /)),
    retry: () => pressControl("Back"),
  }),

  async updateCurrentUser(server) {
    const { device } = await openAsDentist(server, "/account/notifications");
    return {
      device,
      submit: () => pressControl("Reminders", "switch"),
      verify: () => expect(screen.getByRole("switch", { name: "Reminders" })).not.toBeChecked(),
    };
  },

  async registerDevice(server) {
    const { device } = await openAsDentist(server, "/account/notifications");
    const name = "Push notifications";
    return {
      device,
      submit: () => pressControl(name, "switch"),
      retry: returnToForeground,
      verify: () => expect(screen.getByRole("switch", { name })).toBeChecked(),
    };
  },
};
