import { endpoints, getIsoWeekday, type Booking } from "@meumocho/contracts";

import { getCyclicItem } from "./cyclicItem";
import type { SeedData } from "./data/loadSeedData";
import { callEndpoint, sendRequest, type SeedClient } from "./seedClient";
import type { SeededOffice } from "./seedOffice";

export interface SeedContext {
  testDentist: SeedClient;
  dentists: SeedClient[];
  /** The first three belong to the owner's test login. */
  offices: SeededOffice[];
  /** Sets the seed server's clock to `dayCount` days ago. */
  rewindClock(dayCount: number): void;
}

/** Books and pays the first free slot at least `minDaysAhead` away, weekly if `weekCount` is above 1. */
async function requestBooking(
  dentist: SeedClient,
  office: SeededOffice,
  minDaysAhead: number,
  weekCount = 1,
): Promise<Booking> {
  const { days } = await callEndpoint(dentist, endpoints.getAvailability, { params: office });
  const freeSlots = days
    .slice(minDaysAhead - 1)
    .flatMap(({ date, availablePeriods }) => availablePeriods.map((period) => ({ date, period })));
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
  await sendRequest(dentist, "post", `/dev/payments/${booking.paymentIntentId}/succeed`);
  return booking;
}

async function confirmBooking(
  dentist: SeedClient,
  office: SeededOffice,
  minDaysAhead: number,
  weekCount = 1,
): Promise<Booking> {
  const booking = await requestBooking(dentist, office, minDaysAhead, weekCount);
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
  const { dentists, offices, testDentist } = context;
  for (const [index, review] of reviews.entries()) {
    const office = getCyclicItem(
      offices,
      index % 2 === 0 ? index % 3 : 3 + Math.floor((index * 2) / 3),
    );
    const dentist =
      index % 16 === 0 ? testDentist : getCyclicItem(dentists, Math.floor(index / 2) + (index % 5));
    const daysAgo = 15 + (reviews.length - index) * 3.5;
    context.rewindClock(daysAgo);
    const booking = await confirmBooking(dentist, office, 2);
    context.rewindClock(daysAgo - 14);
    await callEndpoint(dentist, endpoints.createReview, { params: booking, body: review });
  }
}

/** Creates the test logins' current bookings, in several statuses. */
export async function seedCurrentBookings(context: SeedContext): Promise<void> {
  const { testDentist } = context;
  const getOffice = (index: number): SeededOffice => getCyclicItem(context.offices, index);
  const getDentist = (index: number): SeedClient => getCyclicItem(context.dentists, index);

  context.rewindClock(5);
  await confirmBooking(testDentist, getOffice(0), 2);
  const cancelledBooking = await confirmBooking(getDentist(0), getOffice(1), 10);
  await callEndpoint(getDentist(0), endpoints.cancelBooking, {
    params: cancelledBooking,
    body: {},
  });

  context.rewindClock(2);
  await confirmBooking(testDentist, getOffice(1), 7);
  await confirmBooking(testDentist, getOffice(5), 9, 4);
  await confirmBooking(getDentist(1), getOffice(0), 5);
  const declinedBooking = await requestBooking(testDentist, getOffice(6), 6);
  await callEndpoint(getOffice(6).owner, endpoints.declineBooking, {
    params: declinedBooking,
    body: {},
  });

  context.rewindClock(0);
  await requestBooking(testDentist, getOffice(2), 12);
  await requestBooking(getDentist(2), getOffice(1), 8, 6);
  await requestReschedule(getDentist(3), await confirmBooking(getDentist(3), getOffice(0), 14));
}
