import { screen } from "@testing-library/react-native";

import {
  firePushMessage,
  receiveLink,
  renderIdleApp,
  restartApp,
  setUpAppTests,
} from "../../support/app";
import {
  createPendingBooking,
  createRequestedBooking,
  payBooking,
} from "../../support/factories/bookings";
import { changePayoutAccount, createUnverifiedOwner } from "../../support/factories/users";

const server = setUpAppTests();

// Each test caches the screen's earlier state first, as a phone has it when the user leaves the app.
describe.each([
  {
    start: "cold",
    openLink: (device, route) => restartApp(device, { route }),
    tapMessage: (device, tappedMessage) => restartApp(device, { tappedMessage }),
  },
  {
    start: "warm",
    openLink: (_device, route) => receiveLink(`meumocho:/${route}`),
    tapMessage: (device, message) => firePushMessage(device, { ...message, wasTapped: true }),
  },
])("on a $start start", ({ openLink, tapMessage }) => {
  it("shows the paid booking for the card page's return link", async () => {
    const { dentist, booking } = await createPendingBooking(server, { method: "card" });
    const device = await renderIdleApp(server, { signedInAs: dentist });
    await payBooking(server, booking);

    await openLink(device, `/bookings/${booking.id}`);

    expect(await screen.findByText("Requested")).toBeOnTheScreen();
  });

  it("shows the verified account for the payout page's return link", async () => {
    const owner = await createUnverifiedOwner(server);
    await owner.post("/me/payout-link");
    const device = await renderIdleApp(server, { signedInAs: owner });
    await changePayoutAccount(owner, "verify");

    await openLink(device, "/payout");

    expect(await screen.findByText("Verified")).toBeOnTheScreen();
  });

  it("shows the confirmed booking for a tapped push message", async () => {
    const { dentist, owner, booking } = await createRequestedBooking(server);
    const device = await renderIdleApp(server, { signedInAs: dentist });
    await owner.post(`/bookings/${booking.id}/accept`);

    await tapMessage(device, { bookingId: booking.id });

    expect(await screen.findByText("A senha da porta é 4821.")).toBeOnTheScreen();
  });
});
