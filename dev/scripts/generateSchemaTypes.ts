// Regenerates server/src/db/schema.ts from the migrations, in a temporary database.
import { migrateDatabase } from "@meumocho/server/db/migrate";
import { createLogger } from "@meumocho/server/logger";
import { Cli } from "kysely-codegen";

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from "../server/databases";

/** Text and JSON columns that hold a narrower type. Capitalised names are exports of the contracts. */
const COLUMN_TYPES = {
  "audit_log.arguments": "object",
  "booking_events.slot_change": "SlotChange | null",
  "booking_events.type": "BookingEventType",
  "booking_slots.period": "Period",
  "bookings.equipment": "Equipment[]",
  "bookings.original_slots": "PricedSlot[] | null",
  "bookings.reschedule_slots": "Slot[] | null",
  "bookings.status": "Generated<BookingStatus>",
  "bookings.status_reason": "BookingStatusReason | null",
  "bookings.uf": "Uf",
  "email_codes.purpose": "EmailCodePurpose",
  "media.kind": '"photo" | "video"',
  "notifications.agenda": "ReminderAgenda | null",
  "notifications.new_slots": "Slot[] | null",
  "notifications.slots": "Generated<Slot[]>",
  "notifications.status_reason": "BookingStatusReason | null",
  "notifications.type": "NotificationType",
  "offices.equipment": "Generated<Equipment[]>",
  "offices.status": 'Generated<"draft" | "published" | "paused">',
  "offices.uf": "Uf | null",
  "payments.method": "PaymentMethod",
  "payments.status": 'Generated<"pending" | "succeeded" | "cancelled">',
  "period_prices.period": "Period",
  "refunds.cause": "RefundCause",
  "refunds.status": 'RefundStatus | "owed" | "failed" | "reversed"',
  "reminders.type": "ReminderType",
  "reports.reason": "ReportReason | BookingReportReason",
  "reports.resolution":
    '"dismissed" | "review_hidden" | "reply_hidden" | "office_suspended" | "user_suspended" | "refunded" | null',
  "security_notices.type":
    '"email_changed" | "password_changed" | "account_recovered" | "account_suspended" | "account_reinstated"',
  "slot_alerts.period": "Period",
  "slot_occupancies.period": "BasePeriod",
  "users.cro_uf": "Uf | null",
  "users.language": "Language",
  "users.payout_account_status": "PayoutAccountStatus | null",
  "users.preferred_role": "Role | null",
  "users.roles": "Generated<Role[]>",
};

const contractTypeNames =
  Object.values(COLUMN_TYPES)
    .join()
    .match(/\b(?!Generated)[A-Z]\w+/g) ?? [];
const databaseName = `meumocho_codegen_${process.pid}`;

await createDatabaseIfMissing(databaseName);
try {
  await migrateDatabase(getDatabaseUrl(databaseName), createLogger("warn"));
  await new Cli().generate({
    url: getDatabaseUrl(databaseName),
    dialect: "postgres",
    outFile: "server/src/db/schema.ts",
    includePattern: "public.!(migrations)",
    camelCase: true,
    typeMapping: { date: "string", int8: "number", numeric: "number", timestamptz: "Date" },
    overrides: { columns: COLUMN_TYPES },
    customImports: Object.fromEntries(
      contractTypeNames.map((name) => [name, "@meumocho/contracts"]),
    ),
  });
} finally {
  await dropDatabase(databaseName);
}
