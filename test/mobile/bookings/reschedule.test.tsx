import { screen, waitFor } from "@testing-library/react-native";

import {
  pressControl,
  renderApp,
  returnToForeground,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { getSuccessBody } from "../../support/factories/apiClient";
import { blockPeriods } from "../../support/factories/availability";
import { createConfirmedBooking, fetchBooking } from "../../support/factories/bookings";
import { advanceClockTo } from "../../support/factories/clock";
import { requestReschedule, rescheduleBooking } from "../../support/factories/reschedules";
import { openBooking } from "./openBooking";

const server = setUpAppTests();

// It is Monday 1 March. The default booking is a R$200 afternoon on Monday 8 March.

async function openForm(options = {}) {
  const context = await createConfirmedBooking(server, options);
  await openBooking(server, context.dentist, context.booking);
  await pressControl("Reschedule");
  await screen.findByText(/^Current booking/);
  return context;
}

async function sendRequest({ dentist, booking }) {
  await pressControl("Request reschedule");
  await screen.findByText("Withdraw request");
  return (await fetchBooking(dentist, booking)).rescheduleRequest.slots;
}

it("requests the same period on another date in 5 taps from launch", async () => {
  const { dentist } = await createConfirmedBooking(server);
  await renderApp(server, { signedInAs: dentist });

  await pressControl(/^Bookings/, "tab");
  await pressControl(/Mon, Mar 8/);
  await pressControl("Reschedule");
  await pressControl(/March 10/);
  await pressControl("Request reschedule");

  expect(await screen.findByText("To: Wed, Mar 10 · Afternoon")).toBeOnTheScreen();
});

it("offers a full day that overlaps the booked afternoon, with its price difference", async () => {
  const context = await openForm();

  await pressControl("Full day", "checkbox");

  expect(
    screen.getByText(/^Today it would cost R\$300\.00 more\. You do not pay/),
  ).toBeOnTheScreen();
  expect(await sendRequest(context)).toEqual([{ date: "2027-03-08", period: "full_day" }]);
});

it("moves one date of a two-date booking and keeps the other", async () => {
  const keptSlot = { date: "2027-03-15", period: "afternoon" };
  const context = await openForm({ slots: [{ ...keptSlot, date: "2027-03-08" }, keptSlot] });

  await pressControl("Afternoon", "checkbox");
  await pressControl(/March 10/);
  await pressControl("Morning", "checkbox");

  expect(await sendRequest(context)).toEqual([{ date: "2027-03-10", period: "morning" }, keptSlot]);
});

it.each([
  ["2027-03-08", /March 2\b/, /^Less than 48 hours away/],
  ["2027-03-02", /March 10/, /^The refund deadline has passed/],
])("warns that moving %s to %s is non-refundable", async (date, newDate, expectedText) => {
  await openForm({ slots: [{ date, period: "afternoon" }] });

  await pressControl(newDate);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ["pix", 1],
  ["card", 0],
])(
  "shows for a %s booking moved to day 90 %i warnings of a refund through support",
  async (method, expectedCount) => {
    await openForm({ method, slots: [{ date: "2027-05-28", period: "afternoon" }] });

    await pressControl(/May 30/);

    expect(screen.queryAllByText(/a refund goes through support/)).toHaveLength(expectedCount);
  },
);

describe("with another booking on the afternoon of 10 March", () => {
  async function selectOverlappingSlot() {
    const slots = [{ date: "2027-03-10", period: "afternoon" }];
    const { dentist } = await createConfirmedBooking(server, { slots });
    await openForm({ dentist });
    await pressControl(/March 10/);
  }

  it("warns of that booking when its period is selected", async () => {
    await selectOverlappingSlot();

    expect(
      screen.getByText("Wed, Mar 10 · Afternoon, at Consultório na Paulista"),
    ).toBeOnTheScreen();
  });

  it("removes the warning when the morning is selected instead", async () => {
    await selectOverlappingSlot();

    await pressControl("Morning", "checkbox");

    expect(screen.queryByText("You have another booking at this time")).not.toBeOnTheScreen();
  });
});

it("deselects a slot that was taken while the form was open", async () => {
  const context = await openForm();
  await pressControl(/March 10/);
  await blockPeriods(context, "2027-03-10", ["afternoon"]);

  await pressControl("Request reschedule");

  expect(await screen.findByRole("alert")).toHaveTextContent(/This period was just taken/);
  expect(screen.getByRole("checkbox", { name: "Afternoon" })).not.toBeChecked();
});

it("names midnight as the cause if a request for tomorrow is sent after it", async () => {
  await openForm();
  await pressControl(/March 2\b/);
  await advanceClockTo(server, "2027-03-02T00:00:00-03:00");

  await pressControl("Request reschedule");

  expect(await screen.findByRole("alert")).toHaveTextContent(/closed at midnight/);
});

it("returns to Booking detail if a second phone has opened another request", async () => {
  const context = await openForm();
  await pressControl(/March 10/);
  await requestReschedule(context, [{ date: "2027-03-11", period: "morning" }]);

  await pressControl("Request reschedule");

  expect(await screen.findByText("To: Thu, Mar 11 · Morning")).toBeOnTheScreen();
});

it("shows no calendar for a paused office", async () => {
  const { dentist, owner, office, booking } = await createConfirmedBooking(server);
  await getSuccessBody(owner.patch(`/offices/${office.id}`, { status: "paused" }));

  await renderApp(server, { signedInAs: dentist, route: `/reschedule/${booking.id}` });

  expect(await screen.findByText("This office is not taking new dates")).toBeOnTheScreen();
});

it("has no Reschedule button once the booking has started", async () => {
  const { dentist, booking } = await createConfirmedBooking(server);
  await advanceClockTo(server, booking.startsAt);

  await openBooking(server, dentist, booking);

  expect(screen.queryByRole("button", { name: "Reschedule" })).not.toBeOnTheScreen();
});

it("names the refund deadline after a non-refundable booking is moved and cancelled 9 days ahead", async () => {
  const context = await createConfirmedBooking(server, {
    slots: [{ date: "2027-03-02", period: "afternoon" }],
  });
  await rescheduleBooking(context, [{ date: "2027-03-10", period: "afternoon" }]);
  await context.dentist.post(`/bookings/${context.booking.id}/cancel`);

  await openBooking(server, context.dentist, context.booking);

  expect(screen.getByText("You cancelled after this booking's refund deadline.")).toBeOnTheScreen();
});

it("closes the cancellation dialog of a booking that a second phone has moved", async () => {
  const context = await createConfirmedBooking(server);
  await openBooking(server, context.dentist, context.booking);
  await pressControl("Cancel booking");
  await waitUntilIdle();
  await rescheduleBooking(context, [{ date: "2027-03-10", period: "afternoon" }]);

  await returnToForeground();
  await waitUntilIdle();

  expect(screen.queryByText("Yes, cancel")).not.toBeOnTheScreen();
});

it.each(["dentist", "owner"])(
  "shows the %s the new date instead of cancelling a booking that moved after its last read",
  async (party) => {
    const context = await createConfirmedBooking(server);
    await openBooking(server, context[party], context.booking);
    await pressControl("Cancel booking");
    await waitUntilIdle();
    await rescheduleBooking(context, [{ date: "2027-03-10", period: "afternoon" }]);

    await pressControl("Yes, cancel");

    expect(await screen.findByRole("alert")).toHaveTextContent(/^The booking was rescheduled/);
    expect(screen.getByText("Wed, Mar 10")).toBeOnTheScreen();
    expect(screen.queryByText("Yes, cancel")).not.toBeOnTheScreen();
  },
);

it("names the receipt of a moved booking after the date that was paid for", async () => {
  const context = await createConfirmedBooking(server);
  await rescheduleBooking(context, [{ date: "2027-03-10", period: "afternoon" }]);
  const device = await openBooking(server, context.dentist, context.booking);

  await pressControl("Share receipt");

  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  expect(device.sharedFiles[0].fileName).toBe("meu-mocho-receipt-2027-03-08.pdf");
});
