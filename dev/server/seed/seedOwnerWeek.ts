import { addDays, endpoints, getIsoWeekday, type Period } from "@meumocho/contracts";

import { getCyclicItem } from "./cyclicItem";
import type { SeedContext } from "./seedBookings";
import { callEndpoint, sendRequest } from "./seedClient";

const BOOKED_DAYS_AGO = 6;

/** Office 2 is closed at weekends, so offices 0 and 1 have a booking today and tomorrow. */
const WEEK_BOOKINGS: [dayOffset: number, Period, officeIndex: number, dentistIndex: number][] = [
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
async function seedOpening({ offices }: SeedContext, today: string): Promise<void> {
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

/** The test owner's days around `today`: confirmed bookings, a block and an opening. */
export async function seedOwnerWeek(context: SeedContext, today: string): Promise<void> {
  context.rewindClock(BOOKED_DAYS_AGO);
  await seedOpening(context, today);

  const blockedOffice = getCyclicItem(context.offices, 1);
  await callEndpoint(blockedOffice.owner, endpoints.replaceBlocks, {
    params: blockedOffice,
    body: { days: [{ date: addDays(today, 1), periods: ["evening"] }] },
  });

  for (const [dayOffset, period, officeIndex, dentistIndex] of WEEK_BOOKINGS) {
    const office = getCyclicItem(context.offices, officeIndex);
    const dentist = getCyclicItem(context.dentists, dentistIndex);
    const date = addDays(today, dayOffset);
    const { days } = await callEndpoint(dentist, endpoints.getAvailability, { params: office });
    if (!days.some((day) => day.date === date && day.availablePeriods.includes(period))) continue;

    const booking = await callEndpoint(dentist, endpoints.createBooking, {
      body: { officeId: office.id, slots: [{ date, period }], method: "pix" },
    });
    await sendRequest(dentist, "post", `/dev/payments/${booking.paymentIntentId}/succeed`);
    await callEndpoint(office.owner, endpoints.acceptBooking, { params: booking });
  }
}
