import { randomUUID } from "node:crypto";

import { addDays, endpoints, type Booking, type Period, type Role } from "@meumocho/contracts";

import { getCyclicItem } from "../../../server/seed/cyclicItem";
import { loadSeedData } from "../../../server/seed/data/loadSeedData";
import { callEndpoint, sendRequest, signUp } from "../../../server/seed/seedClient";
import { seedOffice } from "../../../server/seed/seedOffice";

const LONGEST_TITLE =
  "Consultório completo com microscópio, raio-X digital e recepção ao lado do metrô";

type Logins = Record<Role, { email: string; password: string }>;

function buildAccount(fullName: string): Logins[Role] & { fullName: string; phone: string } {
  return {
    fullName,
    phone: "+5511987654321",
    email: `${randomUUID()}@example.com`,
    password: randomUUID(),
  };
}

/** Two new accounts with what the seed lacks: the longest texts, 30 slots and an unpaid booking. */
export async function createLimitBookings(apiUrl: string): Promise<Logins> {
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
  const office = await seedOffice(owner, { ...template, fields, schedule: null }, 1);
  const { days } = await callEndpoint(dentist, endpoints.getAvailability, { params: office });

  function createBooking(
    period: Period,
    firstDayIndex: number,
    slotCount: number,
  ): Promise<Booking> {
    const slots = Array.from({ length: slotCount }, (_, index) => ({
      date: addDays(getCyclicItem(days, 0).date, firstDayIndex + index),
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
  // Keeps the office out of the scenes of Search.
  await callEndpoint(owner, endpoints.updateOffice, { params: office, body: { status: "paused" } });
  return logins;
}
