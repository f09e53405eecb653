import { screen } from "@testing-library/react-native";

import {
  pressControl,
  renderIdleApp,
  returnToForeground,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { bookPeriods, openNewOffice, submitPayment } from "../../support/app/checkoutSteps";
import { createConfirmedBooking, createRequestedBooking } from "../../support/factories/bookings";
import { openBooking } from "./openBooking";

const server = setUpAppTests();

async function openCancelDialog() {
  const context = await createConfirmedBooking(server);
  const { network } = await openBooking(server, context.dentist, context.booking);
  await pressControl("Cancel booking");
  await waitUntilIdle();
  return { ...context, network };
}

describe("a cancellation whose response is lost", () => {
  async function cancelDuringOutage() {
    const { network } = await openCancelDialog();
    const outage = network.startOutageAfter(/cancel$/);
    await pressControl("Yes, cancel");
    await screen.findByRole("alert");
    return outage;
  }

  it("shows as cancelled without a retry if the booking can be read", async () => {
    const { network } = await openCancelDialog();
    network.failRequests(/cancel$/, "lost_response");

    await pressControl("Yes, cancel");

    expect(await screen.findByText("You cancelled this booking")).toBeOnTheScreen();
  });

  it("does not offer Keep booking while its outcome is unknown", async () => {
    await cancelDuringOutage();

    expect(screen.queryByText("Keep booking")).not.toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Close" })).toBeOnTheScreen();
  });

  it("replaces the dialog and its error with the status on the next successful read", async () => {
    const outage = await cancelDuringOutage();

    outage.end();
    await returnToForeground();

    expect(await screen.findByText("You cancelled this booking")).toBeOnTheScreen();
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });
});

describe("refetches", () => {
  async function listRequestsAfter({ requests }, mutationRequest: string) {
    await waitUntilIdle();
    return requests.slice(requests.indexOf(mutationRequest) + 1).sort();
  }

  it("reads the upcoming list and the booking after a checkout", async () => {
    const { device } = await openNewOffice(server);
    await bookPeriods("Morning");
    await waitUntilIdle();

    await submitPayment();

    expect(await listRequestsAfter(device.network, "POST /bookings")).toEqual([
      "GET /bookings",
      expect.stringMatching(/^GET \/bookings\/[\w-]+$/),
    ]);
  });

  it("reads nothing after the dentist cancels", async () => {
    const { booking, network } = await openCancelDialog();

    await pressControl("Yes, cancel");

    expect(await listRequestsAfter(network, `POST /bookings/${booking.id}/cancel`)).toEqual([]);
  });

  it("reads the confirmed list, the agenda and the badges after the owner accepts", async () => {
    const { booking, owner } = await createRequestedBooking(server);
    const route = "/advertiser/bookings";
    const { network } = await renderIdleApp(server, { signedInAs: owner, route });

    await pressControl("Accept");

    expect(await listRequestsAfter(network, `POST /bookings/${booking.id}/accept`)).toEqual([
      "GET /bookings",
      "GET /me/agenda",
      "GET /me/badges",
    ]);
  });
});
