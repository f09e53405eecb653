import { screen } from "@testing-library/react-native";

import { goOffline, pressControl, renderApp, setUpAppTests } from "../../support/app";
import {
  createCompletedBooking,
  createConfirmedBooking,
  createRequestedBooking,
} from "../../support/factories/bookings";
import {
  createBlockedDentist,
  createTrustedDentist,
} from "../../support/factories/regularDentists";
import { openBooking } from "../bookings/openBooking";

const server = setUpAppTests();

describe("a request", () => {
  it("shows the dentist's completed bookings with this owner", async () => {
    const { owner } = await createRequestedBooking(server, await createCompletedBooking(server));

    await renderApp(server, { signedInAs: owner, route: "/advertiser/bookings" });

    expect(await screen.findByText("1 completed booking with you")).toBeOnTheScreen();
  });

  it("of a new dentist offers a block, but not Always accept", async () => {
    const { owner, booking } = await createRequestedBooking(server);

    await openBooking(server, owner, booking);

    expect(await screen.findByRole("button", { name: "Block the dentist" })).toBeOnTheScreen();
    expect(screen.queryByRole("switch", { name: "Always accept" })).not.toBeOnTheScreen();
  });
});

describe("Always accept", () => {
  it("is off by default", async () => {
    const { owner, booking } = await createConfirmedBooking(server);

    await openBooking(server, owner, booking);

    expect(await screen.findByRole("switch", { name: "Always accept" })).not.toBeChecked();
  });

  it("tells the dentist that a reschedule is immediate", async () => {
    const { dentist, booking } = await createTrustedDentist(server);

    await renderApp(server, { signedInAs: dentist, route: `/reschedule/${booking.id}` });

    expect(await screen.findByRole("button", { name: "Reschedule now" })).toBeOnTheScreen();
  });

  it("is shown as on after a lost response", async () => {
    const { owner, booking } = await createConfirmedBooking(server);
    const { network } = await openBooking(server, owner, booking);
    network.failRequests(/^PUT /, "lost_response");

    await pressControl("Always accept", "switch");

    expect(
      await screen.findByRole("switch", { name: "Always accept", checked: true }),
    ).toBeOnTheScreen();
  });

  it("is disabled offline", async () => {
    const { owner, booking } = await createConfirmedBooking(server);
    await openBooking(server, owner, booking);
    const trustSwitch = await screen.findByRole("switch", { name: "Always accept" });

    await goOffline();

    expect(trustSwitch).toBeDisabled();
  });
});

describe("a block", () => {
  it("is undone from My dentists", async () => {
    const { owner } = await createBlockedDentist(server);
    await renderApp(server, { signedInAs: owner, route: "/advertiser/profile" });
    await pressControl("My dentists");
    await pressControl("Blocked", "tab");

    await pressControl("Unblock Ana Souza");

    expect(await screen.findByText("Nobody is blocked")).toBeOnTheScreen();
  });

  it("of the owner removes Book again from the dentist's past booking", async () => {
    const { dentist, office, booking } = await createCompletedBooking(server);
    await dentist.post(`/offices/${office.id}/block-owner`);

    await openBooking(server, dentist, booking);

    expect(await screen.findByText(/^You blocked this advertiser/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Book again" })).not.toBeOnTheScreen();
  });
});
