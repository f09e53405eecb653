import { screen } from "@testing-library/react-native";

import {
  firePushMessage,
  goOffline,
  pressControl,
  renderIdleApp,
  returnToForeground,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { setDeviceTimeZone } from "../../support/app/mocks/localization";
import { createConfirmedBooking, createRequestedBooking } from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { changePayoutAccount, createOwner } from "../../support/factories/users";

const server = setUpAppTests();

function openInbox(signedInAs, route = "/dentist/notifications") {
  return renderIdleApp(server, { signedInAs, route });
}

afterEach(() => {
  setDeviceTimeZone(null);
  jest.spyOn(Date, "now").mockRestore();
});

it("refetches the notifications and the unread count when the tab is opened again", async () => {
  const { dentist, owner, booking } = await createRequestedBooking(server);
  await openInbox(dentist);
  await pressControl("Profile", "tab");
  await waitUntilIdle();
  await owner.post(`/bookings/${booking.id}/accept`);

  await pressControl("Notifications", "tab");

  expect(await screen.findByText("Reserva confirmada")).toBeOnTheScreen();
  expect(await screen.findByText("1 unread")).toBeOnTheScreen();
});

it("opens the payout account from a payout_account_restricted notification", async () => {
  const owner = await createOwner(server);
  await changePayoutAccount(owner, "restrict");
  await openInbox(owner, "/notifications");

  await pressControl(/^Unread: /);

  expect(await screen.findByText("Restricted")).toBeOnTheScreen();
});

it("shows the restriction in Profile when its push message arrives", async () => {
  const owner = await createOwner(server);
  const device = await renderIdleApp(server, { signedInAs: owner, route: "/advertiser/profile" });
  await changePayoutAccount(owner, "restrict");

  await firePushMessage(device, { bookingId: null, wasTapped: false });

  expect(await screen.findByText("Restricted")).toBeOnTheScreen();
});

it("saves the phone's time zone, in which notifications give deadlines", async () => {
  const owner = await createOwner(server);
  setDeviceTimeZone("America/Manaus");

  await openInbox(owner, "/notifications");

  expect((await owner.get("/me")).body.deviceTimeZone).toBe("America/Manaus");
});

describe("a relative date", () => {
  it("changes from today to yesterday after 24 hours in the background, offline", async () => {
    await openInbox((await createConfirmedBooking(server)).dentist);
    await goOffline();
    const tomorrow = Date.now() + 24 * 3_600_000;
    jest.spyOn(Date, "now").mockReturnValue(tomorrow);

    await returnToForeground();

    expect(screen.getByText(/^yesterday, /)).toBeOnTheScreen();
  });

  it("changes from today to yesterday when a response has the next date", async () => {
    await openInbox((await createConfirmedBooking(server)).dentist);
    await advanceClock(server, { hours: 24 });

    await returnToForeground();

    expect(await screen.findByText(/^yesterday, /)).toBeOnTheScreen();
  });
});
