import { addDays, endpoints, getIsoWeekday, type Period } from "@meumocho/contracts";

import { getCyclicItem } from "./cyclicItem";
import { listFreeSlots, payBooking, type SeedContext } from "./seedBookings";
import { callEndpoint } from "./seedClient";

const BOOKED_DAYS_AGO = 6;

type WeekBooking = [dayOffset: number, Period, officeIndex: number, dentistIndex: number];

/** Office 2 is closed at weekends, so offices 0 and 1 have a booking today and tomorrow. */
const WEEK_BOOKINGS: WeekBooking[] = [
  [-4, "morning", 0, 0],
  [-2, "full_day", 1, 3],
  [-2, "afternoon", 2, 4],
  [-1, "afternoon", 0, 1],
  [0, "morning", 0, 0],
  [0, "afternoon", 1, 3],
  [0, "evening", 2, 5],
  [1, "morning", 1, 2],
  [1, "afternoon", 0, 1],
  [3, "full_day", 2, 4],
];

/** Closes the office at weekends, except for the morning of the next Saturday. */
async function seedOpening({ offices, today }: SeedContext): Promise<void> {
  const office = getCyclicItem(offices, 2);
  const weekdays = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, periods: ["full_day" as const] }));
  await callEndpoint(office.owner, endpoints.replaceSchedule, {
    params: office,
    body: { weekdays, closedOnHolidays: true },
  });
  const nextSaturday = addDays(today, (13 - getIsoWeekday(today)) % 7 || 7);
  await callEndpoint(office.owner, endpoints.replaceOpenings, {
    params: office,
    body: { days: [{ date: nextSaturday, periods: ["morning"] }] },
  });
}

async function confirmBookingIfFree(
  { dentists, offices, today }: SeedContext,
  [dayOffset, period, officeIndex, dentistIndex]: WeekBooking,
): Promise<void> {
  const office = getCyclicItem(offices, officeIndex);
  const dentist = getCyclicItem(dentists, dentistIndex);
  const date = addDays(today, dayOffset);
  const freeSlots = await listFreeSlots(dentist, office, { date, endDate: date });
  if (!freeSlots.some((slot) => slot.period === period)) return;

  const booking = await callEndpoint(dentist, endpoints.createBooking, {
    body: { officeId: office.id, slots: [{ date, period }], method: "pix" },
  });
  await payBooking(dentist, booking);
  await callEndpoint(office.owner, endpoints.acceptBooking, { params: booking });
}

/** The test owner's days around `today`: confirmed bookings, a block and an opening. */
export async function seedOwnerWeek(context: SeedContext): Promise<void> {
  context.rewindClock(BOOKED_DAYS_AGO);
  await seedOpening(context);

  const blockedOffice = getCyclicItem(context.offices, 1);
  await callEndpoint(blockedOffice.owner, endpoints.replaceBlocks, {
    params: blockedOffice,
    body: { days: [{ date: addDays(context.today, 1), periods: ["evening"] }] },
  });

  await Promise.all(WEEK_BOOKINGS.map((booking) => confirmBookingIfFree(context, booking)));
}
