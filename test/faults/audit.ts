import { readdir } from "node:fs/promises";
import { isDeepStrictEqual } from "node:util";

import { createApiClient } from "../support/factories/apiClient";
import { findAuditViolations } from "../support/server/audit";
import { findOwnerViolations } from "./ownerAudit";
import { CLOSED_WEEKDAY } from "./population";

const RESCHEDULE_ACCEPTANCES = ["reschedule_accepted", "reschedule_auto_accepted"];

/** Rules that hold once the provider has recovered. Each returns the offending rows. */
const RULE_QUERIES = {
  "refund needs the operator although none failed": `
    select id from refunds as debt
    where status = 'manual_action_required' and not exists (
      select from refunds
      where payment_id = debt.payment_id and booking_id = debt.booking_id and status in ('failed', 'reversed')
    )`,
  "payment is still open at the provider": `
    select id from fake_provider.payments where status = 'pending'
    intersect select payment_intent_id from payments`,
  "hold expired although it was paid in time": `
    select bookings.id from bookings
    join payments on payments.id = payment_id
    join booking_events on booking_id = bookings.id and type = 'hold_expired'
    where payments.paid_at < expires_at`,
  "event is recorded twice": `
    select booking_id || ' ' || type as id from booking_events
    where amount_cents is null group by booking_id, type having count(*) > 1`,
  "refund event is recorded twice": `
    select booking_id as id from (
      select booking_id, amount_cents from booking_events
      where type in ('refund_succeeded', 'chargeback_received')
      except all
      select booking_id, owner_cents + platform_cents from refunds where settled_at is not null
    ) as extra`,
  "closed period is booked without an opening": `
    select booking_id as id from slot_occupancies left join openings using (office_id, date)
    where booking_id is not null and extract(isodow from date) = ${CLOSED_WEEKDAY}
      and (period = any(periods)) is not true`,
  "untrusted dentist was accepted automatically": `
    select booking_id as id from booking_events join bookings on bookings.id = booking_id
    where type in ('auto_accepted', 'reschedule_auto_accepted')
      and (owner_id, dentist_id) not in (select owner_id, dentist_id from trusted_dentists)`,
  "queue job is unfinished": `select name || ' ' || state as id from pgboss.job`,
};

async function findRuleViolations(pool) {
  const violations = [];
  for (const [rule, query] of Object.entries(RULE_QUERIES)) {
    const { rows } = await pool.query(query);
    violations.push(...rows.map(({ id }) => `${rule}: ${id}`));
  }
  return violations;
}

async function findBookingViolations(pool, acknowledged) {
  const { rows } = await pool.query(`
    select
      bookings.id, total_cents, granted_refund_cents, payment_intent_id,
      array(select date || ' ' || period from booking_slots where booking_id = bookings.id) as slots,
      array(select type from booking_events where booking_id = bookings.id) as events
    from bookings join payments on payments.id = payment_id`);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const violations = [];

  for (const { id, paymentIntentId, requestedSlots, slots, totalCents } of acknowledged.bookings) {
    const row = rowsById.get(id);
    const isMoved = row?.events.some((event) => RESCHEDULE_ACCEPTANCES.includes(event));
    const expectedSlots = isMoved ? requestedSlots : slots;
    const expected = [
      paymentIntentId,
      totalCents,
      expectedSlots.map(({ date, period }) => `${date} ${period}`),
    ];
    if (!isDeepStrictEqual([row?.payment_intent_id, row?.total_cents, row?.slots], expected)) {
      violations.push(`acknowledged booking is lost or changed: ${id}`);
    }
  }
  for (const { bookingIds, event, refundCents } of acknowledged.events) {
    // An action on a series applies only to the bookings whose status allows it.
    const isRecorded = bookingIds
      .map((id) => rowsById.get(id))
      .some((row) => row?.events.includes(event) && row.granted_refund_cents >= (refundCents ?? 0));
    if (!isRecorded) violations.push(`acknowledged ${event} is lost: ${bookingIds}`);
  }
  // Every checkout was retried until it had an answer, so any other booking is a duplicate.
  const acknowledgedIds = new Set(acknowledged.bookings.map(({ id }) => id));
  for (const { id, events } of rows) {
    if (!acknowledgedIds.has(id) && !events.includes("payment_unavailable")) {
      violations.push(`booking was never acknowledged: ${id}`);
    }
    const acknowledgedRefunds = acknowledged.events.filter(
      ({ bookingIds, event }) => event === "owner_refunded" && bookingIds.includes(id),
    );
    if (
      events.filter((event) => event === "owner_refunded").length !== acknowledgedRefunds.length
    ) {
      violations.push(`owner's refunds differ from the acknowledged ones: ${id}`);
    }
  }
  return violations;
}

async function findMediaViolations({ devServer, mediaDirectory }, acknowledged) {
  const { rows } = await devServer.dependencies.pool.query("select id, file_id from media");
  const violations = [];
  for (const { id, url } of acknowledged.media) {
    const { ok } = await createApiClient(devServer).get(new URL(url).pathname);
    if (!ok || !rows.some((row) => row.id === id)) {
      violations.push(`acknowledged photo is lost: ${id}`);
    }
  }
  for (const entry of await readdir(mediaDirectory, { recursive: true, withFileTypes: true })) {
    if (entry.isFile() && !rows.some((row) => entry.name.startsWith(row.file_id))) {
      violations.push(`file has no media record: ${entry.name}`);
    }
  }
  return violations;
}

/** Delivery is at least once: a kill between sending and recording repeats the message. */
async function findEmailViolations({ dependencies, smtpServer }) {
  const { rows } = await dependencies.pool.query(`
    select email, count(*) from notifications join users on users.id = user_id
    where email_confirmed_at is not null group by email`);
  return rows
    .filter(({ email, count }) => smtpServer.emails.filter(({ to }) => to === email).length < count)
    .map(({ email, count }) => `${email} received fewer e-mails than its ${count} notifications`);
}

/** Call it once all due work has run. Returns one line per violation. */
export async function auditRun({ acknowledged, deployment }) {
  const { clock, dependencies } = deployment.devServer;
  const { pool } = dependencies;
  return [
    ...(await findAuditViolations({ pool, now: clock.now() })),
    ...(await findRuleViolations(pool)),
    ...(await findBookingViolations(pool, acknowledged)),
    ...(await findOwnerViolations(pool, acknowledged)),
    ...(await findMediaViolations(deployment, acknowledged)),
    ...(await findEmailViolations(deployment.devServer)),
  ];
}

export async function countTotals({ acknowledged, deployment: { devServer }, report }) {
  report.count("Audited", "acknowledged bookings", acknowledged.bookings.length);
  report.count("Audited", "acknowledged answers and cancellations", acknowledged.events.length);
  report.count("Audited", "acknowledged photos", acknowledged.media.length);
  report.count("Audited", "acknowledged blocks", acknowledged.blocks.length);
  report.count("Audited", "acknowledged openings", acknowledged.openings.length);
  const trustedBookings = acknowledged.bookings.filter(({ isTrusted }) => isTrusted);
  report.count("Audited", "bookings of trusted dentists", trustedBookings.length);
  report.count("Audited", "e-mails", devServer.smtpServer.emails.length);
  for (const [schema, side] of [
    ["public", "our records"],
    ["fake_provider", "the provider's"],
  ]) {
    for (const table of ["payments", "refunds"]) {
      // An external refund has one row per booking.
      const idColumn = schema === "public" && table === "refunds" ? "provider_refund_id" : "id";
      const { rows } = await devServer.dependencies.pool.query(`
        select count(distinct ${idColumn}), coalesce(sum(owner_cents + platform_cents), 0) as cents
        from ${schema}.${table} where status = 'succeeded'`);
      report.count("Money", `${table} in ${side}`, rows[0].count);
      report.count("Money", `${table}, cents in ${side}`, rows[0].cents);
    }
  }
}
