import { screen } from "@testing-library/react-native";

import {
  firePushMessage,
  goOffline,
  pressControl,
  renderApp,
  restartApp,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { createConfirmedSeries } from "../../support/factories/bookings";
import {
  acceptReschedule,
  createRescheduleRequest,
  requestReschedule,
  withdrawReschedule,
} from "../../support/factories/reschedules";
import { openBooking } from "./openBooking";

const server = setUpAppTests();

// The default request moves the afternoon of Monday 8 March to the morning of Wednesday 10 March.

describe("the owner's requests", () => {
  async function openRequests(owner) {
    await renderApp(server, { signedInAs: owner, route: "/advertiser/bookings" });
    await screen.findAllByText("Reschedule request");
  }

  it("show the difference from today's prices", async () => {
    const newSlots = [{ date: "2027-03-10", period: "evening" }];

    await openRequests((await createRescheduleRequest(server, { newSlots })).owner);

    expect(screen.getByText(/^Today it would cost R\$50\.00 more\. Your payout/)).toBeOnTheScreen();
  });

  it("have one card for each date of a series", async () => {
    const { series, dentist, owner } = await createConfirmedSeries(server, { weekCount: 2 });
    for (const booking of series.bookings) {
      await requestReschedule({ dentist, booking }, [{ ...booking.slots[0], period: "morning" }]);
    }

    await openRequests(owner);

    expect(screen.getAllByRole("button", { name: "Accept" })).toHaveLength(2);
  });

  it("show the new slots instead of accepting a request that the dentist has replaced", async () => {
    const context = await createRescheduleRequest(server);
    await openRequests(context.owner);
    await waitUntilIdle();
    await withdrawReschedule(context);
    await requestReschedule(context, [{ date: "2027-03-11", period: "full_day" }]);

    await pressControl("Accept");

    expect(await screen.findByRole("alert")).toHaveTextContent(/^The dentist changed the request/);
    expect(screen.getByText("To: Thu, Mar 11 · Full day")).toBeOnTheScreen();
  });
});

describe("after the owner accepts, the dentist's app", () => {
  async function openAndAccept({ isExported = false } = {}) {
    const context = await createRescheduleRequest(server);
    const device = await openBooking(server, context.dentist, context.booking);
    if (isExported) await pressControl("Add to calendar");
    await waitUntilIdle();
    await acceptReschedule(context);
    await firePushMessage(device, { wasTapped: false, bookingId: context.booking.id });
    await screen.findByText("Booking rescheduled");
    return device;
  }

  it("keeps the old date in the timeline", async () => {
    await openAndAccept();

    await pressControl("Timeline");

    expect(screen.getAllByText("From: Mon, Mar 8 · Afternoon")).toHaveLength(2);
  });

  it("has the new date offline after a restart", async () => {
    const device = await openAndAccept();
    await waitUntilIdle();
    await goOffline();

    await restartApp(device, { route: "/dentist/bookings" });

    expect(await screen.findByText("Wed, Mar 10 · Morning")).toBeOnTheScreen();
  });

  it("does not mention the phone's calendar unless the booking was exported", async () => {
    await openAndAccept();

    expect(screen.queryByText("Update your phone's calendar")).not.toBeOnTheScreen();
  });

  it("adds the new date to the phone's calendar from a prompt, which then closes", async () => {
    const device = await openAndAccept({ isExported: true });

    await pressControl("Add new date");
    await screen.findByText(/^New date added/);

    expect(device.calendarEvents.map(({ startsAt }) => startsAt.toISOString())).toEqual([
      "2027-03-08T16:00:00.000Z",
      "2027-03-10T10:00:00.000Z",
    ]);
    expect(screen.queryByText("Update your phone's calendar")).not.toBeOnTheScreen();
  });

  it("shows an error for a withdrawal of the accepted request", async () => {
    const context = await createRescheduleRequest(server);
    await openBooking(server, context.dentist, context.booking);
    await waitUntilIdle();
    await acceptReschedule(context);

    await pressControl("Withdraw request");

    expect(await screen.findByRole("alert")).toBeOnTheScreen();
    expect(screen.getByText("Booking rescheduled")).toBeOnTheScreen();
  });

  it("clears the error of a withdrawal once another screen has opened", async () => {
    const context = await createRescheduleRequest(server);
    await openBooking(server, context.dentist, context.booking);
    await waitUntilIdle();
    await acceptReschedule(context);
    await pressControl("Withdraw request");
    await screen.findByRole("alert");

    await pressControl("Reschedule");
    await screen.findByText(/^Current booking/);
    await pressControl("Back");

    await screen.findByText("Timeline");
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });
});

it("names the exported date to delete after a moved booking is cancelled", async () => {
  const context = await createRescheduleRequest(server);
  const device = await openBooking(server, context.dentist, context.booking);
  await pressControl("Add to calendar");
  await waitUntilIdle();
  await acceptReschedule(context);
  await context.owner.post(`/bookings/${context.booking.id}/cancel`);

  await firePushMessage(device, { wasTapped: false, bookingId: context.booking.id });

  expect(await screen.findByText(/delete it there: Mon, Mar 8 · Afternoon/)).toBeOnTheScreen();
});
