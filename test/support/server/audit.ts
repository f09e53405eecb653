import { isDeepStrictEqual } from "node:util";

/** Each query returns the ids of the rows that break its rule. `$1` is the current time. */
const INVARIANT_QUERIES = {
  "slot has two holders": `
    select office_id as id from held_periods group by office_id, date, period having count(*) > 1`,
  "booking does not occupy its slots": `
    select booking_id as id from (select * from held_periods except select * from occupied_periods) as missing`,
  "ended booking holds a slot": `
    select booking_id as id from (select * from occupied_periods except select * from held_periods) as extra`,
  "booking is past its deadline": `
    select bookings.id from bookings join payments on payments.id = payment_id, audit
    where case bookings.status
      when 'pending_payment' then expires_at
      when 'requested' then response_deadline_at
      when 'confirmed' then ends_at
    end <= audit.now`,
  "refund is unsettled": `select id from refunds where status = 'pending'`,
  "early cancellation lacks its refund": `
    select bookings.id from bookings
    join booking_events on booking_id = bookings.id and type = 'dentist_cancelled'
    where confirmed_at is not null
      and booking_events.created_at < starts_at - interval '48 hours'
      and refund_cents < subtotal_cents`,
  "payment does not reconcile": `select payment_id || ' ' || problem as id from operator.unreconciled_payments`,
};

const COMMON_TABLES = `
  with audit as (select $1::timestamptz as now),
  held_periods as (
    select office_id, date, base.period, booking_id
    from bookings
    join booking_slots on booking_id = bookings.id
    join unnest('{morning,afternoon,evening}'::text[]) as base (period)
      on booking_slots.period in (base.period, 'full_day')
    where status in ('pending_payment', 'requested', 'confirmed', 'completed')
  ),
  occupied_periods as (
    select office_id, date, period, booking_id from slot_occupancies where booking_id is not null
  )`;

/** The net owner and platform cents of each paid payment. Both sides' tables have these columns. */
async function selectBalances(pool, schema, idColumn) {
  const { rows } = await pool.query(`
    select
      payments.${idColumn} as id,
      (payments.owner_cents - coalesce(sum(refunds.owner_cents), 0))::integer as owner,
      (payments.platform_cents - coalesce(sum(refunds.platform_cents), 0))::integer as platform
    from ${schema}.payments
    left join ${schema}.refunds on payment_id = payments.id and refunds.status = 'succeeded'
    where payments.status = 'succeeded'
    group by payments.id`);
  return new Map(rows.map(({ id, ...balance }) => [id, balance]));
}

/** Checks slots, deadlines and money once all due work has run. Returns one line per violation. */
export async function findAuditViolations({ pool, providerPool = pool, now }) {
  const violations = [];
  for (const [rule, query] of Object.entries(INVARIANT_QUERIES)) {
    const { rows } = await pool.query(`${COMMON_TABLES} ${query}`, [now]);
    violations.push(...rows.map(({ id }) => `${rule}: ${id}`));
  }

  const recordedBalances = await selectBalances(pool, "public", "payment_intent_id");
  const providerBalances = await selectBalances(providerPool, "fake_provider", "id");
  for (const id of new Set([...recordedBalances.keys(), ...providerBalances.keys()])) {
    const balances = { recorded: recordedBalances.get(id), provider: providerBalances.get(id) };
    if (!isDeepStrictEqual(balances.recorded, balances.provider)) {
      violations.push(`balance differs from the provider's: ${id} ${JSON.stringify(balances)}`);
    }
  }
  return violations;
}
