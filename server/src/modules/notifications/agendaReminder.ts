import type { ReminderVisit } from "@meumocho/contracts";
import { sql } from "kysely";

import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { createNotification } from "./createNotification";

/** Keeps a push message within its 4 kB. */
const MAX_NAMED_VISITS = 12;

/** One row per dentist and office, in the order of arrival. */
function listVisits(
  transaction: Transaction,
  ownerId: string,
  date: string,
): Promise<ReminderVisit[]> {
  return transaction
    .selectFrom("bookings")
    .innerJoin("bookingSlots as slots", "slots.bookingId", "bookings.id")
    .innerJoin("offices", "offices.id", "bookings.officeId")
    .innerJoin("users", "users.id", "bookings.dentistId")
    .select(({ fn }) => [
      "users.id as dentistId",
      "users.fullName as dentistName",
      fn.coalesce("nickname", "title").as("officeName"),
      sql<ReminderVisit["periods"]>`array_agg(period order by slots.starts_at)`.as("periods"),
    ])
    .where("bookings.ownerId", "=", ownerId)
    .where("bookings.status", "=", "confirmed")
    .where("date", "=", date)
    .groupBy(["users.id", "offices.id"])
    .orderBy(({ fn }) => fn.min("slots.startsAt"))
    .orderBy("officeName")
    .execute();
}

/** Notifies the owner of the dentists who come on `date`, at most once, and only if there are any. */
export async function sendAgendaReminder(
  dependencies: Dependencies,
  transaction: Transaction,
  ownerId: string,
  date: string,
): Promise<void> {
  // Serialises the reminders of different offices. `lockUser` must not follow an office lock.
  await sql`select pg_advisory_xact_lock(hashtext(${`agenda reminder ${ownerId}`}))`.execute(
    transaction,
  );
  const previousReminder = await transaction
    .selectFrom("notifications")
    .select("id")
    .where("userId", "=", ownerId)
    .where("agenda", "is not", null)
    .where(sql`agenda ->> 'date'`, "=", date)
    .executeTakeFirst();
  if (previousReminder) return;

  const allVisits = await listVisits(transaction, ownerId, date);
  if (allVisits.length === 0) return;

  const visits = allVisits.slice(0, MAX_NAMED_VISITS);
  await createNotification(dependencies, transaction, {
    type: "agenda_reminder",
    userId: ownerId,
    agenda: { date, visits, omittedVisitCount: allVisits.length - visits.length },
  });
}

/** Sets `dentistName` to null in every stored visit of `dentistId`. */
export async function anonymizeAgendaReminders(
  transaction: Transaction,
  dentistId: string,
): Promise<void> {
  await sql`
    update notifications
    set agenda = jsonb_set(agenda, '{visits}', (
      select jsonb_agg(
        case when visit ->> 'dentistId' = ${dentistId} then visit || '{"dentistName": null}' else visit end
        order by position
      )
      from jsonb_array_elements(agenda -> 'visits') with ordinality as visits (visit, position)
    ))
    where user_id in (select owner_id from bookings where dentist_id = ${dentistId})
      and agenda @> ${JSON.stringify({ visits: [{ dentistId }] })}::jsonb`.execute(transaction);
}
