import type { Booking, BookingReportReason, BookingSlot } from "@meumocho/contracts";
import { expressionBuilder, sql, type SelectQueryBuilder } from "kysely";
import { jsonArrayFrom, jsonObjectFrom } from "kysely/helpers/postgres";

import type { Database } from "../../db/database";
import type { OfficeRow } from "../../db/locks";
import type { DB } from "../../db/schema";
import { selectCover, type Cover } from "../media/cover";
import type { PaymentRow } from "../payments/paymentRows";
import type { RefundAmount } from "../refunds/balances";
import type { BookingRow } from "./bookingRows";

const PAYMENT_COLUMNS = [
  "isSeries",
  "bookingCount",
  "method",
  "paymentIntentId",
  "pixCode",
  "checkoutUrl",
  "ownerCents",
  "platformCents",
] as const;

/** A booking with its related rows, including the private fields that `toBooking` filters. */
export interface BookingRecord extends BookingRow {
  slots: BookingSlot[];
  payment: Pick<PaymentRow, (typeof PAYMENT_COLUMNS)[number]> & { expiresAt: string };
  /** The booking's refunds, and the unassigned ones of its payment. */
  refunds: RefundAmount[];
  /** Null once the account is deleted. */
  owner: Booking["owner"] | null;
  dentist: Booking["dentist"] | null;
  dentistHistory: Booking["dentistHistory"];
  /** Those of `ownerId` and `dentistId` who have blocked the other. */
  blockerIds: string[];
  review: Booking["review"];
  /** Of both parties, in the order of their resolution, with the open ones last. */
  reports: { reporterId: string; reason: BookingReportReason; resolution: string | null }[];
  currentOffice: Pick<OfficeRow, "arrivalInstructions" | "nickname"> & {
    suspendedAt: string | null;
  };
  cover: Cover | null;
}

const DENTIST_HISTORY = sql<Booking["dentistHistory"]>`(
  select json_build_object(
    'completedBookingCount', count(*) filter (where history.status = 'completed'),
    'hasConfirmedBooking', count(*) > 0,
    'isTrusted', exists (
      select from trusted_dentists as trust
      where (trust.owner_id, trust.dentist_id) = (bookings.owner_id, bookings.dentist_id)
    )
  )
  from bookings as history
  where (history.owner_id, history.dentist_id) = (bookings.owner_id, bookings.dentist_id)
    and history.confirmed_at is not null
)`;

const BLOCKER_IDS = sql<string[]>`array(
  select blocker_id from user_blocks
  where blocker_id in (bookings.owner_id, bookings.dentist_id)
    and blocked_id in (bookings.owner_id, bookings.dentist_id)
)`;

const builder = expressionBuilder<DB, "bookings">();

const RELATED_COLUMNS = [
  jsonArrayFrom(
    builder
      .selectFrom("bookingSlots")
      .select(["date", "period", "priceCents", "bookingSlots.startsAt", "bookingSlots.endsAt"])
      .whereRef("bookingId", "=", "bookings.id")
      .orderBy("bookingSlots.startsAt"),
  ).as("slots"),
  jsonObjectFrom(
    builder
      .selectFrom("payments")
      .select([...PAYMENT_COLUMNS, "expiresAt"])
      .whereRef("payments.id", "=", "bookings.paymentId"),
  )
    .$notNull()
    .as("payment"),
  jsonArrayFrom(
    builder
      .selectFrom("refunds")
      .select(["bookingId", "cause", "refunds.status", "ownerCents", "platformCents"])
      .whereRef("refunds.paymentId", "=", "bookings.paymentId")
      .where(({ eb, ref }) => eb("bookingId", "=", ref("bookings.id")).or("bookingId", "is", null))
      .orderBy("refunds.createdAt")
      .orderBy("sequenceNumber"),
  ).as("refunds"),
  jsonObjectFrom(
    builder
      .selectFrom("users")
      .select(["fullName", "phone", "email"])
      .whereRef("users.id", "=", "bookings.ownerId")
      .where("deletedAt", "is", null),
  ).as("owner"),
  jsonObjectFrom(
    builder
      .selectFrom("users")
      .select(["fullName", "phone", "email", "cro", "croUf"])
      .whereRef("users.id", "=", "bookings.dentistId")
      .where("deletedAt", "is", null),
  ).as("dentist"),
  DENTIST_HISTORY.as("dentistHistory"),
  BLOCKER_IDS.as("blockerIds"),
  jsonObjectFrom(
    builder
      .selectFrom("reviews")
      .select(["stars", "text"])
      .whereRef("bookingId", "=", "bookings.id"),
  ).as("review"),
  jsonArrayFrom(
    builder
      .selectFrom("reports")
      .select(["reporterId", "reason", "resolution"])
      .whereRef("bookingId", "=", "bookings.id")
      .orderBy("resolvedAt")
      .$narrowType<{ reason: BookingReportReason }>(),
  ).as("reports"),
  // Read from the office, because a door code or a nickname can change after the booking.
  jsonObjectFrom(
    builder
      .selectFrom("offices")
      .select(["arrivalInstructions", "nickname", "suspendedAt"])
      .whereRef("offices.id", "=", "bookings.officeId"),
  )
    .$notNull()
    .as("currentOffice"),
  selectCover(builder.ref("bookings.officeId")).as("cover"),
];

export function selectBookingRecords(
  db: Database,
): SelectQueryBuilder<DB, "bookings", BookingRecord> {
  return db.selectFrom("bookings").selectAll().select(RELATED_COLUMNS);
}
