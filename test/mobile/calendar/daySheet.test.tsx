import { screen, waitFor } from "@testing-library/react-native";

import { goOffline, pressControl, setUpAppTests, waitUntilIdle } from "../../support/app";
import { getSuccessBody } from "../../support/factories/apiClient";
import { blockPeriods, getAvailablePeriods } from "../../support/factories/availability";
import { createPendingBooking, createRequestedBooking } from "../../support/factories/bookings";
import { createPublishedOffice } from "../../support/factories/offices";
import { getDayDescription, openCalendar } from "./openCalendar";

const server = setUpAppTests();

// The server's clock starts on Monday, 2027-03-01.
const DATE = "2027-03-10";
const DATE_LABEL = "Wednesday, March 10, 2027";
const AFTERNOON_SLOTS = [{ date: DATE, period: "afternoon" }];

async function openDay(ownedOffice) {
  const device = await openCalendar(server, ownedOffice);
  await pressControl(DATE_LABEL);
  return device;
}

async function fetchAvailablePeriods({ owner, office }) {
  await waitUntilIdle();
  return getAvailablePeriods(owner, office, DATE);
}

it("blocks one period", async () => {
  const ownedOffice = await createPublishedOffice(server);
  await openDay(ownedOffice);

  await pressControl("Block Morning");

  expect(await screen.findByText("Blocked by you")).toBeVisible();
  expect(await fetchAvailablePeriods(ownedOffice)).toEqual(["afternoon", "evening"]);
});

it("unblocks the full day", async () => {
  const ownedOffice = await createPublishedOffice(server);
  await blockPeriods(ownedOffice, DATE, ["full_day"]);
  await openDay(ownedOffice);

  await pressControl("Unblock full day");

  expect(await fetchAvailablePeriods(ownedOffice)).toEqual([
    "morning",
    "afternoon",
    "evening",
    "full_day",
  ]);
});

it("keeps a block that another phone added while the date was open", async () => {
  const ownedOffice = await createPublishedOffice(server);
  await openDay(ownedOffice);
  await blockPeriods(ownedOffice, DATE, ["evening"]);

  await pressControl("Block Morning");

  expect(await fetchAvailablePeriods(ownedOffice)).toEqual(["afternoon"]);
});

it("keeps the block of a booked period when another period is unblocked", async () => {
  const { booking, ...ownedOffice } = await createRequestedBooking(server, {
    slots: AFTERNOON_SLOTS,
  });
  await openDay(ownedOffice);
  await pressControl("Block full day");
  await pressControl("Unblock Morning");
  await waitUntilIdle();

  await getSuccessBody(ownedOffice.dentist.post(`/bookings/${booking.id}/cancel`));

  expect(await fetchAvailablePeriods(ownedOffice)).toEqual(["morning"]);
});

it("opens the booking of a booked period", async () => {
  const { booking, ...ownedOffice } = await createRequestedBooking(server, {
    slots: AFTERNOON_SLOTS,
  });
  const device = await openDay(ownedOffice);

  await pressControl(/Requested by Ana Souza/);

  await waitUntilIdle();
  expect(device.network.requests).toContain(`GET /bookings/${booking.id}`);
});

it("explains that a period was booked while the date was open", async () => {
  const ownedOffice = await createPublishedOffice(server);
  await openDay(ownedOffice);
  await createRequestedBooking(server, { ...ownedOffice, slots: AFTERNOON_SLOTS });

  await pressControl("Block Afternoon");

  expect(await screen.findByText(/^A block cancels no booking or hold/)).toBeVisible();
  expect(screen.queryByRole("button", { name: "Block Afternoon" })).toBeNull();
});

it("blocks the rest of the day when a hold arrives just before the write", async () => {
  const ownedOffice = await createPublishedOffice(server);
  const device = await openDay(ownedOffice);
  const writeRequest = `PATCH /offices/${ownedOffice.office.id}/blocks`;
  const resumeRequests = device.network.pauseRequests(writeRequest);
  await pressControl("Block full day");
  await waitFor(() => expect(device.network.requests).toContain(writeRequest));

  await createPendingBooking(server, { ...ownedOffice, slots: AFTERNOON_SLOTS });
  resumeRequests();

  await waitUntilIdle();
  await pressControl("Close");
  expect(getDayDescription(DATE_LABEL)).toBe("Morning: Blocked, Afternoon: Held, Evening: Blocked");
});

it("still reports a failed block after its sheet closes", async () => {
  const device = await openDay(await createPublishedOffice(server));
  device.network.failRequests(/^PATCH/, "timeout");

  await pressControl("Block Morning");
  await pressControl("Close");

  expect(await screen.findByRole("alert")).toHaveTextContent("This is taking too long. Try again.");
});

it("disables blocking while offline", async () => {
  await openDay(await createPublishedOffice(server));

  await goOffline();

  expect(screen.getByRole("button", { name: "Block full day" })).toBeDisabled();
});
