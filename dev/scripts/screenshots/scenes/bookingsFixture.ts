import { randomUUID } from "node:crypto";

import {
  addDays,
  endpoints,
  type Booking,
  type BookingSeries,
  type Period,
  type Role,
  type Slot,
} from "@meumocho/contracts";

import { getCyclicItem } from "../../../server/seed/cyclicItem";
import { loadSeedData } from "../../../server/seed/data/loadSeedData";
import {
  callEndpoint,
  sendRequest,
  signUp,
  type SeedClient,
} from "../../../server/seed/seedClient";
import { seedOffice } from "../../../server/seed/seedOffice";
import type { SceneContext } from "../scene";

const LONGEST_TITLE =
  "Consultório completo com microscópio, raio-X digital e recepção ao lado do metrô";

export type Logins = Record<Role, { email: string; password: string }>;

interface Parties {
  logins: Logins;
  dentist: SeedClient;
  owner: SeedClient;
  office: { id: string };
  /** The office's first bookable date. */
  firstDate: string;
}

export async function openBookingsTab(context: SceneContext, login: Logins[Role]): Promise<void> {
  const { t, fillField, pressControl } = context;
  await fillField(t("auth:fields.email"), login.email);
  await fillField(t("auth:fields.password"), login.password);
  await pressControl(t("auth:signIn.submit"));
  await pressControl(new RegExp(`^${t("tabs.bookings")}`), "tab");
}

/** Opens the first card or row that shows `text`. */
export async function openItem({ page }: SceneContext, text: string): Promise<void> {
  await page.getByRole("button", { name: text }).first().click();
}

function buildAccount(fullName: string): Logins[Role] & { fullName: string; phone: string } {
  return {
    fullName,
    phone: "+5511987654321",
    email: `${randomUUID()}@example.com`,
    password: randomUUID(),
  };
}

/** Two new accounts and an office, with the longest names and title. */
export async function createParties(apiUrl: string): Promise<Parties> {
  const logins = {
    dentist: buildAccount("Maria Eduarda Albuquerque de Vasconcelos Figueiredo"),
    advertiser: buildAccount("João Pedro Cavalcanti de Albuquerque Nascimento"),
  };
  const dentist = await signUp(
    apiUrl,
    { ...logins.dentist, cro: "123456", croUf: "SP" },
    "dentist",
  );
  const owner = await signUp(apiUrl, logins.advertiser, "advertiser");
  const template = getCyclicItem(loadSeedData().offices, 0);
  const prices = [
    { period: "morning" as const, priceCents: 500_000 },
    { period: "afternoon" as const, priceCents: 20_000 },
  ];
  const fields = { ...template.fields, title: LONGEST_TITLE, prices };
  const office = await seedOffice(owner, { ...template, fields, schedule: null });
  const { days } = await callEndpoint(dentist, endpoints.getAvailability, { params: office });
  return { logins, dentist, owner, office, firstDate: getCyclicItem(days, 0).date };
}

function listAfternoons(firstDate: string, dayOffsets: number[]): Slot[] {
  return dayOffsets.map((offset) => ({ date: addDays(firstDate, offset), period: "afternoon" }));
}

/** Books the afternoons that are `dayOffsets` after `firstDate`, pays by Pix and accepts. */
export async function createConfirmedBooking(
  { dentist, owner, office, firstDate }: Parties,
  dayOffsets: number[],
): Promise<Booking> {
  const slots = listAfternoons(firstDate, dayOffsets);
  const booking = await callEndpoint(dentist, endpoints.createBooking, {
    body: { officeId: office.id, slots, method: "pix" },
  });
  await sendRequest(dentist, "post", `/dev/payments/${booking.paymentIntentId}/succeed`);
  return callEndpoint(owner, endpoints.acceptBooking, { params: booking });
}

/** As `createConfirmedBooking`, with one booking for each date. */
export async function createConfirmedSeries(
  { dentist, owner, office, firstDate }: Parties,
  dayOffsets: number[],
): Promise<BookingSeries> {
  const slots = listAfternoons(firstDate, dayOffsets);
  const series = await callEndpoint(dentist, endpoints.createBookingSeries, {
    body: { officeId: office.id, slots, method: "pix" },
  });
  const { paymentIntentId } = getCyclicItem(series.bookings, 0);
  await sendRequest(dentist, "post", `/dev/payments/${paymentIntentId}/succeed`);
  return callEndpoint(owner, endpoints.acceptBookingSeries, { params: series });
}

/** Moves a booking of one slot to the morning that is `dayOffset` after `firstDate`. */
export async function rescheduleBooking(
  { dentist, owner, firstDate }: Parties,
  booking: Booking,
  dayOffset: number,
): Promise<void> {
  await callEndpoint(dentist, endpoints.requestReschedule, {
    params: booking,
    body: { slots: [{ date: addDays(firstDate, dayOffset), period: "morning" }] },
  });
  await callEndpoint(owner, endpoints.acceptReschedule, { params: booking, body: {} });
}

/** Keeps the office out of the scenes of Search. */
export async function pauseOffice({ owner, office }: Parties): Promise<void> {
  await callEndpoint(owner, endpoints.updateOffice, { params: office, body: { status: "paused" } });
}

/** The bookings that the seed lacks: two of 30 slots, and an unpaid one. */
export async function createLimitBookings(apiUrl: string): Promise<Logins> {
  const parties = await createParties(apiUrl);
  const { logins, dentist, owner, office, firstDate } = parties;

  function createBooking(
    period: Period,
    firstDayIndex: number,
    slotCount: number,
  ): Promise<Booking> {
    const slots = Array.from({ length: slotCount }, (_, index) => ({
      date: addDays(firstDate, firstDayIndex + index),
      period,
    }));
    return callEndpoint(dentist, endpoints.createBooking, {
      body: { officeId: office.id, slots, method: "pix" },
    });
  }

  await createBooking("afternoon", 3, 1);
  const confirmedBooking = await createBooking("morning", 5, 30);
  const requestedBooking = await createBooking("morning", 40, 30);
  for (const { paymentIntentId } of [confirmedBooking, requestedBooking]) {
    await sendRequest(dentist, "post", `/dev/payments/${paymentIntentId}/succeed`);
  }
  await callEndpoint(owner, endpoints.acceptBooking, { params: confirmedBooking });
  await pauseOffice(parties);
  return logins;
}
