import { setImmediate } from "node:timers/promises";

import type { Language, Uf } from "@meumocho/contracts";
import ical, { ICalEvent, ICalEventStatus, type ICalEventData } from "ical-generator";
import { sql } from "kysely";

import type { Database } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { addMilliseconds, DAY_MS } from "../../time/durations";
import type { FeedUser } from "./feedLinks";

const HISTORY_DAYS = 30;
/** The next slots have priority over past ones. */
const MAX_EVENT_COUNT = 5000;
/** The events rendered in one turn of the event loop, during which other requests wait. */
const EVENTS_PER_CHUNK = 100;
/** RFC 5545 allows 75, and a continuation line starts with a space. */
const MAX_LINE_BYTES = 74;
const REFRESH_INTERVAL_SECONDS = 3600;

const TEXTS: Record<Language, { description: string; deletedAccount: string }> = {
  en: {
    description: "Confirmed booking. The address and the contact are in Meu Mocho.",
    deletedAccount: "Deleted account",
  },
  "pt-BR": {
    description: "Reserva confirmada. O endereço e o contato estão no Meu Mocho.",
    deletedAccount: "Conta excluída",
  },
};

/** An allow-list. Anyone with the link reads it, so it has no street, door code or contact. */
interface FeedSlot {
  bookingId: string;
  /** Counts from 1, in the booking's chronological order. */
  position: number;
  version: number;
  startsAt: Date;
  endsAt: Date;
  dentistId: string;
  dentistName: string | null;
  /** As it was when booked. */
  officeTitle: string;
  /** As the owner's screens show it. */
  ownOfficeName: string;
  neighbourhood: string;
  city: string;
  uf: Uf;
}

function listFeedSlots(db: Database, userId: string, now: Date): Promise<FeedSlot[]> {
  const position = sql<number>`row_number() over (partition by bookings.id order by slots.starts_at)`;
  return db
    .selectFrom("bookings")
    .innerJoin("bookingSlots as slots", "slots.bookingId", "bookings.id")
    .innerJoin("offices", "offices.id", "bookings.officeId")
    .leftJoin("users", (join) =>
      join.onRef("users.id", "=", "bookings.dentistId").on("users.deletedAt", "is", null),
    )
    .select(["bookingId", position.as("position"), "version", "slots.startsAt", "slots.endsAt"])
    .select(["dentistId", "users.fullName as dentistName"])
    .select(({ fn }) => ["officeTitle", fn.coalesce("nickname", "title").as("ownOfficeName")])
    .select(["bookings.neighbourhood", "bookings.city", "bookings.uf"])
    .where(({ and, eb }) =>
      eb("bookings.ownerId", "=", userId).or(and({ dentistId: userId, isOfficeSuspended: false })),
    )
    .where("bookings.status", "in", ["confirmed", "completed"])
    .where("bookings.endsAt", ">", addMilliseconds(now, -HISTORY_DAYS * DAY_MS))
    .orderBy(({ eb }) => eb("slots.endsAt", "<=", now))
    .orderBy("slots.startsAt")
    .orderBy("bookingId")
    .limit(MAX_EVENT_COUNT)
    .execute();
}

function toEvent(slot: FeedSlot, user: FeedUser, now: Date): ICalEventData {
  const { description, deletedAccount } = TEXTS[user.language];
  return {
    // A reschedule keeps the number of slots, so it changes no id.
    id: `${slot.bookingId}-${slot.position}@meumocho`,
    sequence: slot.version,
    stamp: now,
    start: slot.startsAt,
    end: slot.endsAt,
    status: ICalEventStatus.CONFIRMED,
    summary:
      slot.dentistId === user.id
        ? slot.officeTitle
        : `${slot.dentistName ?? deletedAccount} · ${slot.ownOfficeName}`,
    location: `${slot.neighbourhood}, ${slot.city} - ${slot.uf}`,
    description,
  };
}

const textEncoder = new TextEncoder();
const lineBuffer = new Uint8Array(MAX_LINE_BYTES);

/** Replaces ical-generator's folding, which takes over a second for `MAX_EVENT_COUNT` events. */
function foldLine(line: string): string {
  const { read: fittingLength } = textEncoder.encodeInto(line, lineBuffer);
  if (fittingLength === line.length) return line;
  return `${line.slice(0, fittingLength)}\r\n ${foldLine(line.slice(fittingLength))}`;
}

/** One event per slot of the user's confirmed bookings, in both roles. Times are in UTC. */
export async function renderFeed({ clock, db }: Dependencies, user: FeedUser): Promise<string> {
  const now = clock.now();
  const slots = await listFeedSlots(db, user.id, now);
  const calendar = ical({
    name: "Meu Mocho",
    prodId: { company: "Meu Mocho", product: "Bookings" },
    ttl: REFRESH_INTERVAL_SECONDS,
  });

  let eventsText = "";
  for (const [index, slot] of slots.entries()) {
    if (index % EVENTS_PER_CHUNK === 0) await setImmediate();
    const event = new ICalEvent(toEvent(slot, user, now), calendar);
    eventsText += event.toString().split("\r\n").map(foldLine).join("\r\n");
  }
  return calendar.toString().replace("END:VCALENDAR", (lastLine) => eventsText + lastLine);
}
