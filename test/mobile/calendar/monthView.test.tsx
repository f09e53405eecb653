import { screen } from "@testing-library/react-native";

import {
  fillFields,
  pressControl,
  restartApp,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { blockPeriods, setSchedule } from "../../support/factories/availability";
import { createPendingBooking, createRequestedBooking } from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { createDraftOffice, createPublishedOffice } from "../../support/factories/offices";
import { createOwner } from "../../support/factories/users";
import { getDayDescription, openCalendar } from "./openCalendar";

const server = setUpAppTests();

// The server's clock starts on Monday, 2027-03-01.
const DATE = "2027-03-10";
const DATE_LABEL = "Wednesday, March 10, 2027";
const AFTERNOON_SLOTS = [{ date: DATE, period: "afternoon" }];

it("offers to add an office when the owner has none", async () => {
  await openCalendar(server, { owner: await createOwner(server) });

  expect(screen.getByText("No calendar yet")).toBeVisible();
  expect(screen.getByRole("button", { name: "List your first office" })).toBeEnabled();
});

it("names the state of each period of a date", async () => {
  const ownedOffice = await createPublishedOffice(server);
  await blockPeriods(ownedOffice, DATE, ["morning"]);
  await createRequestedBooking(server, { ...ownedOffice, slots: AFTERNOON_SLOTS });
  await createPendingBooking(server, {
    ...ownedOffice,
    slots: [{ date: DATE, period: "evening" }],
  });

  await openCalendar(server, ownedOffice);

  expect(getDayDescription(DATE_LABEL)).toBe("Morning: Blocked, Afternoon: Booked, Evening: Held");
});

it("names a holiday of the next month on which the office is closed", async () => {
  const ownedOffice = await createPublishedOffice(server);
  await setSchedule(ownedOffice, { closedOnHolidays: true });
  await openCalendar(server, ownedOffice);

  await pressControl("Next month");

  expect(await screen.findByText("Apr 21 · Tiradentes")).toBeVisible();
  expect(getDayDescription("Wednesday, April 21, 2027")).toBe(
    "Tiradentes, Morning: Closed, Afternoon: Closed, Evening: Closed",
  );
});

it("shows a hold that started while another tab was open", async () => {
  const ownedOffice = await createPublishedOffice(server);
  await openCalendar(server, ownedOffice);
  await pressControl("Profile", "tab");
  await createPendingBooking(server, { ...ownedOffice, slots: AFTERNOON_SLOTS });

  await pressControl("Calendar", "tab");

  await waitUntilIdle();
  expect(getDayDescription(DATE_LABEL)).toBe("Morning: Free, Afternoon: Held, Evening: Free");
});

it("finds the oldest of 200 offices by a word without its accent", async () => {
  const { owner, office } = await createDraftOffice(server, { title: "Sala Ipê" });
  await server.insertOfficeCopies(office.id, 199);
  await openCalendar(server, { owner });

  await pressControl("Office");
  await fillFields({ "Search by name or place": "ipe" });

  expect(screen.getByRole("radio")).toHaveAccessibleName("Sala Ipê");
});

it("opens on the original office after its duplicate is published", async () => {
  const { owner, office } = await createPublishedOffice(server, { title: "Sala 1" });
  await advanceClock(server, { minutes: 1 });
  const { body: copy } = await owner.post(`/offices/${office.id}/duplicate`, { title: "Sala 2" });
  await owner.patch(`/offices/${copy.id}`, { status: "published" });

  await openCalendar(server, { owner });

  expect(screen.getByText("Sala 1")).toBeVisible();
});

it("stays on the shown office after it is paused and another is published", async () => {
  const { owner, office } = await createPublishedOffice(server, { title: "Sala 1" });
  const device = await openCalendar(server, { owner });
  await owner.patch(`/offices/${office.id}`, { status: "paused" });
  await createPublishedOffice(server, { owner, title: "Sala 2" });

  await restartApp(device, { route: "/advertiser/calendar" });

  await waitUntilIdle();
  expect(screen.getByText("Sala 1")).toBeVisible();
});

it("shows the chosen office's calendar after an offline restart", async () => {
  const ownedOffice = await createPublishedOffice(server, { title: "Sala 1" });
  const draft = await createDraftOffice(server, { owner: ownedOffice.owner, title: "Sala 2" });
  await blockPeriods(draft, DATE, ["evening"]);
  const device = await openCalendar(server, ownedOffice);
  await pressControl("Office");
  await pressControl("Sala 2", "radio");

  await restartApp(device, { route: "/advertiser/calendar", isOffline: true });

  expect(await screen.findByText("Sala 2")).toBeVisible();
  expect(getDayDescription(DATE_LABEL)).toBe("Morning: Free, Afternoon: Free, Evening: Blocked");
});
