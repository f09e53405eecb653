import { act, screen, waitFor } from "@testing-library/react-native";
import { openSettings } from "expo-linking";

import { PushPermissionError } from "@/services/PushPermissionError";
import { setPreferences } from "@/stores/preferencesStore";

import {
  firePushMessage,
  pressControl,
  renderIdleApp,
  restartApp,
  returnToForeground,
  runPolls,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import {
  createConfirmedBooking,
  createPendingBooking,
  createRequestedBooking,
  payBooking,
} from "../../support/factories/bookings";
import { listNotifications } from "../../support/factories/notifications";
import { createDentist, createOwner } from "../../support/factories/users";

const server = setUpAppTests();

function launchAs(signedInAs, options = {}) {
  return renderIdleApp(server, { signedInAs, ...options });
}

async function openNotificationSettings() {
  const dentist = await createDentist(server, { language: "en" });
  return { dentist, device: await launchAs(dentist, { route: "/account/notifications" }) };
}

async function toggleSwitch(name) {
  await pressControl(name, "switch");
  await waitUntilIdle();
}

function countRegistrations(device) {
  return device.network.requests.filter((request) => request === "POST /devices").length;
}

function waitForBadge(name, text) {
  return waitFor(() =>
    expect(screen.getByRole("tab", { name })).toHaveAccessibilityValue({ text }),
  );
}

describe("inbox", () => {
  it("opens the booking of a notification and marks it read", async () => {
    const { dentist } = await createConfirmedBooking(server);
    await launchAs(dentist, { route: "/dentist/notifications" });

    await pressControl(/^Unread: /);
    await waitUntilIdle();

    expect(screen.getByText("A senha da porta é 4821.")).toBeOnTheScreen();
    expect((await dentist.get("/me/badges")).body.unreadNotificationCount).toBe(0);
  });

  it("marks both of an owner's notifications read, from the header button", async () => {
    const { owner } = await createRequestedBooking(server);
    await createRequestedBooking(server, { owner });
    await launchAs(owner);
    await pressControl("Notifications, 2 unread");

    await pressControl("Mark all as read");
    await waitUntilIdle();
    await pressControl("Back");

    expect(await screen.findByRole("button", { name: "Notifications" })).toBeOnTheScreen();
  });

  it("translates the loaded notifications after a change of language", async () => {
    const { dentist } = await createConfirmedBooking(server);
    await launchAs(dentist, { route: "/dentist/notifications" });

    await act(async () => setPreferences({ language: "pt-BR" }));

    expect(await screen.findByText("Reserva confirmada")).toBeOnTheScreen();
  });

  it("counts a new request on the Bookings tab on return to the foreground", async () => {
    const owner = await createOwner(server);
    await launchAs(owner);
    await createRequestedBooking(server, { owner });

    await returnToForeground();

    await waitForBadge("Bookings", "1");
  });

  it("shows a new notification after the 60 s poll", async () => {
    const { dentist, owner, booking } = await createRequestedBooking(server);
    await launchAs(dentist, { route: "/dentist/notifications" });
    await owner.post(`/bookings/${booking.id}/accept`);

    await runPolls(60_000);

    expect(await screen.findByLabelText(/^Unread: /)).toBeOnTheScreen();
  });
});

describe("push", () => {
  it("asks for permission only once a booking is paid", async () => {
    const { dentist, booking } = await createPendingBooking(server);
    const device = await launchAs(dentist);
    expect(countRegistrations(device)).toBe(0);

    await payBooking(server, booking);
    await returnToForeground();

    await waitFor(() => expect(countRegistrations(device)).toBe(1));
  });

  it("shows the inbox without an error when the registration fails", async () => {
    const { dentist } = await createConfirmedBooking(server);
    const device = await launchAs(dentist);
    jest.spyOn(device.pushGateway, "register").mockResolvedValue("rotated-push-id");
    device.network.failRequests("POST /devices");

    await restartApp(device, { route: "/dentist/notifications" });
    await waitUntilIdle();

    expect(screen.getByText("1 unread")).toBeOnTheScreen();
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  it("updates the unread badge when a message arrives", async () => {
    const { dentist, owner, booking } = await createRequestedBooking(server);
    const device = await launchAs(dentist);
    await owner.post(`/bookings/${booking.id}/accept`);

    await firePushMessage(device, { wasTapped: false, bookingId: booking.id });

    await waitForBadge("Notifications", "1");
  });

  it("opens the booking of the message that launched the app, and marks it read", async () => {
    const { dentist, booking } = await createConfirmedBooking(server);

    await launchAs(dentist, { tappedMessage: { bookingId: booking.id } });

    expect(await screen.findByText("A senha da porta é 4821.")).toBeOnTheScreen();
    expect(await listNotifications(dentist, "booking_confirmed")).toMatchObject([
      { readAt: expect.any(String) },
    ]);
  });
});

describe("settings", () => {
  it.each([
    ["E-mail", "isEmailEnabled"],
    ["Reminders", "areRemindersEnabled"],
  ])("saves the %s switch as %s", async (name, field) => {
    const { dentist } = await openNotificationSettings();

    await toggleSwitch(name);

    expect((await dentist.get("/me")).body[field]).toBe(false);
  });

  it("restores the switch and shows the error after a 500", async () => {
    const { device } = await openNotificationSettings();
    device.network.failRequests("PATCH /me");

    await toggleSwitch("Reminders");

    expect(screen.getByRole("alert")).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Reminders" })).toBeChecked();
  });

  it("says that the e-mail address is unconfirmed", async () => {
    await openNotificationSettings();

    expect(screen.getByText(/until you confirm your e-mail address/)).toBeOnTheScreen();
  });

  async function denyPushPermission() {
    const { device } = await openNotificationSettings();
    jest.spyOn(device.pushGateway, "register").mockRejectedValueOnce(new PushPermissionError());
    await toggleSwitch("Push notifications");
    return device;
  }

  it("leads to the phone's Settings after a denial", async () => {
    await denyPushPermission();

    await pressControl("Open Settings");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it("registers in the foreground once a denied permission has been granted", async () => {
    const device = await denyPushPermission();

    await returnToForeground();

    await waitFor(() => expect(countRegistrations(device)).toBe(1));
  });
});
