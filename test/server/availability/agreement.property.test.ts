import fc from "fast-check";
import { expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { blockPeriods, openPeriods, setSchedule } from "../../support/factories/availability";
import { createPendingBooking, payBooking } from "../../support/factories/bookings";
import { createPublishedOffice } from "../../support/factories/offices";
import { searchOffices } from "../../support/factories/search";
import { createDentist, createOwner } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

// The model imports no product code, so that a product bug cannot also be in the expected values.
const BASE_PERIODS = ["morning", "afternoon", "evening"];
const PERIODS = [...BASE_PERIODS, "full_day"];
const DAYS = [
  { date: "2027-03-26", weekday: 5, isHoliday: true },
  { date: "2027-03-28", weekday: 7, isHoliday: false },
  { date: "2027-03-29", weekday: 1, isHoliday: false },
];
const SLOTS = DAYS.flatMap(({ date }) => PERIODS.map((period) => ({ date, period })));

function splitPeriod(period) {
  return period === "full_day" ? BASE_PERIODS : [period];
}

function createDayArbitrary(day) {
  const booking = fc.record({
    period: fc.constantFrom(...PERIODS),
    state: fc.constantFrom("held", "booked", "cancelled"),
  });
  return fc
    .record({
      scheduledPeriods: fc.oneof(fc.constant(BASE_PERIODS), fc.subarray(BASE_PERIODS)),
      openedPeriods: fc.subarray(BASE_PERIODS),
      blockedPeriods: fc.oneof(fc.constant([]), fc.subarray(BASE_PERIODS)),
      booking: fc.option(booking, { freq: 2 }),
    })
    .map((generated) => ({ ...day, ...generated }));
}

const modelArbitrary = fc.record({
  pricedPeriods: fc.oneof(fc.constant(PERIODS), fc.subarray(PERIODS, { minLength: 1 })),
  closedOnHolidays: fc.boolean(),
  days: fc.tuple(...DAYS.map(createDayArbitrary)),
});

function getOccupancy({ booking, blockedPeriods }, basePeriod) {
  const isActive = booking !== null && booking.state !== "cancelled";
  if (isActive && splitPeriod(booking.period).includes(basePeriod)) return booking.state;
  return blockedPeriods.includes(basePeriod) ? "blocked" : null;
}

function isOpen(model, day, basePeriod) {
  if (day.openedPeriods.includes(basePeriod)) return true;
  return day.scheduledPeriods.includes(basePeriod) && !(day.isHoliday && model.closedOnHolidays);
}

function listExpectedPeriods(model, day) {
  return model.pricedPeriods.filter((period) =>
    splitPeriod(period).every((part) => isOpen(model, day, part) && !getOccupancy(day, part)),
  );
}

function listExpectedStates(model, day) {
  const freePeriods = listExpectedPeriods(model, day).flatMap(splitPeriod);
  return BASE_PERIODS.map(
    (period) => getOccupancy(day, period) ?? (freePeriods.includes(period) ? "free" : "closed"),
  );
}

/** Blocks before cancelling, so that the property covers `isBlockedOnRelease`. */
async function occupyDay({ dentist, owner, office }, day) {
  const { booking } = day.booking
    ? await createPendingBooking(server, {
        dentist,
        owner,
        office,
        slots: [{ date: day.date, period: day.booking.period }],
      })
    : {};
  await blockPeriods({ owner, office }, day.date, day.blockedPeriods, { keepBookings: true });
  if (day.booking?.state === "booked") await payBooking(server, booking);
  if (day.booking?.state === "cancelled") await dentist.post(`/bookings/${booking.id}/cancel`);
}

/** Books first, while every period is still open and priced. */
async function createOfficeFromModel(owner, { days, pricedPeriods, closedOnHolidays }) {
  const ownedOffice = await createPublishedOffice(server, { owner });
  const dentist = await createDentist(server);
  for (const day of days) await occupyDay({ ...ownedOffice, dentist }, day);
  const weekdays = days.map((day) => ({ weekday: day.weekday, periods: day.scheduledPeriods }));
  await setSchedule(ownedOffice, { weekdays, closedOnHolidays });
  for (const day of days) await openPeriods(ownedOffice, day.date, day.openedPeriods);
  const prices = pricedPeriods.map((period) => ({ period, priceCents: 20_000 }));
  return getSuccessBody(owner.patch(`/offices/${ownedOffice.office.id}`, { prices }));
}

function listStates({ days }) {
  return DAYS.map(({ date }) =>
    days.find((day) => day.date === date).periods.map(({ state }) => state),
  );
}

async function listOwnerCalendarStates(owner, office) {
  return listStates(
    await getSuccessBody(owner.get(`/offices/${office.id}/calendar?month=2027-03`)),
  );
}

async function listAgendaStates(owner, office) {
  const { items } = await getSuccessBody(
    owner.get("/me/agenda?date=2027-03-26&endDate=2027-03-29"),
  );
  return listStates(items.find((item) => item.officeId === office.id));
}

async function listDentistCalendarSlots(dentist, office) {
  const { days } = await getSuccessBody(dentist.get(`/offices/${office.id}/availability`));
  return SLOTS.filter(({ date, period }) =>
    days.find((day) => day.date === date).availablePeriods.includes(period),
  );
}

async function listSearchableSlots(dentist, office) {
  const pages = await Promise.all(
    SLOTS.map((slot) => searchOffices(dentist, { ...slot, limit: 100 })),
  );
  return SLOTS.filter((_slot, index) => pages[index].some((card) => card.id === office.id));
}

async function listBookableSlots(dentist, office) {
  const bookableSlots = [];
  for (const slot of SLOTS) {
    const response = await dentist.post("/bookings", {
      officeId: office.id,
      slots: [slot],
      method: "pix",
    });
    if (response.body.code === "slot_unavailable") continue;
    const booking = await getSuccessBody(response);
    await getSuccessBody(dentist.post(`/bookings/${booking.id}/cancel`));
    // An older checkout does not count towards the daily limit of abandoned checkouts.
    await server.dependencies.db
      .updateTable("payments")
      .set({ createdAt: new Date("2027-01-01") })
      .where("dentistId", "=", dentist.id)
      .execute();
    bookableSlots.push(slot);
  }
  return bookableSlots;
}

it("gives the model's availability in both calendars, the agenda, search and POST /bookings", async () => {
  const owner = await createOwner(server);
  const dentist = await createDentist(server);

  const property = fc.asyncProperty(modelArbitrary, async (model) => {
    const office = await createOfficeFromModel(owner, model);
    const expectedSlots = model.days.flatMap((day) =>
      listExpectedPeriods(model, day).map((period) => ({ date: day.date, period })),
    );
    const expectedStates = model.days.map((day) => listExpectedStates(model, day));

    expect({
      ownerCalendar: await listOwnerCalendarStates(owner, office),
      agenda: await listAgendaStates(owner, office),
      dentistCalendar: await listDentistCalendarSlots(dentist, office),
      search: await listSearchableSlots(dentist, office),
      booking: await listBookableSlots(dentist, office),
    }).toEqual({
      ownerCalendar: expectedStates,
      agenda: expectedStates,
      dentistCalendar: expectedSlots,
      search: expectedSlots,
      booking: expectedSlots,
    });
  });

  await fc.assert(property, { seed: 2027, numRuns: 20, endOnFailure: true });
});
