import { addDays, endpoints, getIsoWeekday, type Booking, type Slot } from "@meumocho/contracts";

import { getCyclicItem } from "./cyclicItem";
import type { SeedData } from "./data/loadSeedData";
import { callEndpoint, sendRequest, type SeedClient } from "./seedClient";
import type { SeededOffice } from "./seedOffice";

/** Past bookings are made in concurrent batches, one batch every 14 days. */
const BATCH_SIZE = 4;

export interface SeedContext {
  testDentist: SeedClient;
  dentists: SeedClient[];
  /** The first three belong to the owner's test login. */
  offices: SeededOffice[];
  /** The date in São Paulo. `rewindClock` does not change it. */
  today: string;
  /** Sets the seed server's clock to `dayCount` days ago. */
  rewindClock(dayCount: number): void;
}

export async function listFreeSlots(
  dentist: SeedClient,
  office: SeededOffice,
  range: { date: string; endDate: string },
): Promise<Slot[]> {
  const { days } = await callEndpoint(
    dentist,
    endpoints.getAvailability,
    { params: office },
    range,
  );
  return days.flatMap(({ date, availablePeriods }) =>
    availablePeriods.map((period) => ({ date, period })),
  );
}

export async function payBooking(dentist: SeedClient, booking: Booking): Promise<void> {
  await sendRequest(dentist, "post", `/dev/payments/${booking.paymentIntentId}/succeed`);
}

/** Books and pays the first free slot from `minDate` on, weekly if `weekCount` is above 1. */
async function requestBooking(
  dentist: SeedClient,
  office: SeededOffice,
  minDate: string,
  weekCount = 1,
): Promise<Booking> {
  const range = { date: minDate, endDate: addDays(minDate, weekCount * 14) };
  const freeSlots = await listFreeSlots(dentist, office, range);
  const firstSlot = getCyclicItem(freeSlots, 0);
  const slots = freeSlots
    .filter(
      ({ date, period }) =>
        period === firstSlot.period && getIsoWeekday(date) === getIsoWeekday(firstSlot.date),
    )
    .slice(0, weekCount);

  const body = { officeId: office.id, slots, method: "pix" as const };
  const booking =
    weekCount === 1
      ? await callEndpoint(dentist, endpoints.createBooking, { body })
      : getCyclicItem(
          (await callEndpoint(dentist, endpoints.createBookingSeries, { body })).bookings,
          0,
        );
  await payBooking(dentist, booking);
  return booking;
}

async function confirmBooking(
  dentist: SeedClient,
  office: SeededOffice,
  minDate: string,
  weekCount = 1,
): Promise<Booking> {
  const booking = await requestBooking(dentist, office, minDate, weekCount);
  if (booking.series) {
    await callEndpoint(office.owner, endpoints.acceptBookingSeries, { params: booking.series });
  } else await callEndpoint(office.owner, endpoints.acceptBooking, { params: booking });
  return booking;
}

/** Asks for the first free slot on a later date. */
async function requestReschedule(dentist: SeedClient, booking: Booking): Promise<void> {
  const { days } = await callEndpoint(dentist, endpoints.getRescheduleOptions, { params: booking });
  const slots = days
    .filter(({ date }) => booking.slots.every((slot) => slot.date < date))
    .flatMap(({ date, availablePeriods }) => availablePeriods.map((period) => ({ date, period })))
    .slice(0, 1);
  await callEndpoint(dentist, endpoints.requestReschedule, { params: booking, body: { slots } });
}

/** Five months of completed and reviewed bookings. Every other one is at the test owner's offices. */
export async function seedPastBookings(
  context: SeedContext,
  reviews: SeedData["reviews"],
): Promise<void> {
  const { dentists, offices, testDentist, today } = context;
  const rentals = reviews.map((review, index) => ({
    review,
    office: getCyclicItem(offices, index % 2 === 0 ? index % 3 : 3 + Math.floor((index * 2) / 3)),
    dentist:
      index % 16 === 0 ? testDentist : getCyclicItem(dentists, Math.floor(index / 2) + (index % 5)),
  }));

  for (let start = 0; start < rentals.length; start += BATCH_SIZE) {
    const daysAgo = 10 + ((rentals.length - start) / BATCH_SIZE) * 14;
    context.rewindClock(daysAgo);
    const confirmedRentals = await Promise.all(
      rentals.slice(start, start + BATCH_SIZE).map(async (rental, index) => {
        const minDate = addDays(today, 2 + index * 3 - daysAgo);
        return { ...rental, booking: await confirmBooking(rental.dentist, rental.office, minDate) };
      }),
    );
    context.rewindClock(daysAgo - 21);
    await Promise.all(
      confirmedRentals.map(({ booking, dentist, review }) =>
        callEndpoint(dentist, endpoints.createReview, { params: booking, body: review }),
      ),
    );
  }
}

/** Creates the test logins' current bookings, in several statuses. */
export async function seedCurrentBookings(context: SeedContext): Promise<void> {
  const { testDentist } = context;
  const getOffice = (index: number): SeededOffice => getCyclicItem(context.offices, index);
  const getDentist = (index: number): SeedClient => getCyclicItem(context.dentists, index);
  const getDate = (dayOffset: number): string => addDays(context.today, dayOffset);

  context.rewindClock(5);
  await confirmBooking(testDentist, getOffice(0), getDate(-3));
  const cancelledBooking = await confirmBooking(getDentist(0), getOffice(1), getDate(5));
  await callEndpoint(getDentist(0), endpoints.cancelBooking, {
    params: cancelledBooking,
    body: {},
  });

  context.rewindClock(2);
  await confirmBooking(testDentist, getOffice(1), getDate(5));
  await confirmBooking(testDentist, getOffice(5), getDate(7), 4);
  await confirmBooking(getDentist(1), getOffice(0), getDate(3));
  const declinedBooking = await requestBooking(testDentist, getOffice(6), getDate(4));
  await callEndpoint(getOffice(6).owner, endpoints.declineBooking, {
    params: declinedBooking,
    body: {},
  });

  context.rewindClock(0);
  await requestBooking(testDentist, getOffice(2), getDate(12));
  await requestBooking(getDentist(2), getOffice(1), getDate(8), 6);
  const rescheduledBooking = await confirmBooking(getDentist(3), getOffice(0), getDate(14));
  await requestReschedule(getDentist(3), rescheduledBooking);
}
