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
      when 'confirmed' then least(ends_at, reschedule_expires_at)
    end <= audit.now`,
  "booking differs from its slots": `
    select id from bookings join booking_slots as slots on booking_id = id group by id
    having (subtotal_cents, bookings.starts_at, bookings.ends_at)
      <> (sum(price_cents), min(slots.starts_at), max(slots.ends_at))`,
  "series is out of order": `
    select id from (
      select id, position, row_number() over (partition by payment_id order by starts_at, position) from bookings
    ) as ranked where position <> row_number`,
  "refund is unsettled": `select id from refunds where status in ('owed', 'pending')`,
  "refund is unassigned": `select provider_refund_id as id from operator.unassigned_refunds`,
  "booking's refunds exceed its total": `select id from balances where sent_cents + owed_cents > total_cents`,
  "booking lacks the refund that the rules grant": `
    select id from balances where sent_cents + owed_cents < greatest(rule_cents, discretionary_cents)`,
  "server refunded more than was granted": `
    select id from balances where own_cents > rule_cents + discretionary_cents`,
  "owner refunded more than their share": `select id from balances where owner_granted_cents > subtotal_cents`,
  "booking is owed what it was already refunded": `
    select id from balances where owed_cents > greatest(granted_refund_cents - sent_cents, 0)`,
  "fully refunded booking is not cancelled": `
    select id from balances where status in ('requested', 'confirmed') and succeeded_cents >= total_cents`,
  "booking was cancelled by less than a full refund": `
    select id from balances where status_reason = 'external_refund' and settled_cents < total_cents`,
  "refund differs from the provider's": `
    select id from (
      select provider_refund_id as id, status,
        sum(owner_cents) as owner_cents, sum(platform_cents) as platform_cents
      from refunds where provider_refund_id is not null and status in ('pending', 'succeeded')
      group by provider_refund_id, status
    ) as recorded
    full join (select * from fake_provider.refunds where status <> 'failed') as actual using (id)
    where (recorded.status, recorded.owner_cents, recorded.platform_cents)
      is distinct from (actual.status, actual.owner_cents, actual.platform_cents)`,
  "payment does not reconcile": `select payment_id || ' ' || problem as id from operator.unreconciled_payments`,
};

const COMMON_TABLES = `
  with audit as (select $1::timestamptz as now),
  held_periods as (
    select distinct office_id, date, base.period, id as booking_id
    from bookings
    cross join lateral (
      select date, period from booking_slots where booking_id = bookings.id
      union select * from jsonb_to_recordset(reschedule_slots) as requested (date date, period text)
    ) as slots
    join unnest('{morning,afternoon,evening}'::text[]) as base (period)
      on slots.period in (base.period, 'full_day')
    where status in ('pending_payment', 'requested', 'confirmed', 'completed')
  ),
  occupied_periods as (
    select office_id, date, period, booking_id from slot_occupancies where booking_id is not null
  ),
  -- The accepted reschedules that were requested at most 48 hours before the old first slot.
  late_reschedules as (
    select booking_id from (
      select booking_id, type, slot_change -> 'oldSlots' -> 0 as old_slot,
        lag(created_at) over (partition by booking_id order by id) as requested_at
      from booking_events where slot_change is not null
    ) as events
    join bookings on bookings.id = booking_id
    where type in ('reschedule_accepted', 'reschedule_auto_accepted') and requested_at + interval '48 hours' >= (
      (old_slot ->> 'date')::date
        + case old_slot ->> 'period' when 'afternoon' then time '13:00' when 'evening' then '18:00' else '07:00' end
    ) at time zone time_zone
  ),
  -- rule_cents restates the refund rules from the timeline, independently of the server's code.
  balances as (
    select bookings.*, sums.*, grants.*, case
      when paid_at is null or status not in ('declined', 'expired', 'cancelled') then 0
      when status_reason = 'external_refund' then 0
      when status_reason not in ('dentist_cancelled', 'operator_terminated') then total_cents
      when confirmed_at is null or is_office_suspended then total_cents
      when id in (select booking_id from late_reschedules) then 0
      when exists (
        select from booking_events where booking_id = bookings.id and type = 'dentist_cancelled'
          and booking_events.created_at < starts_at - interval '48 hours'
      ) then subtotal_cents
      else 0
    end as rule_cents
    from bookings, lateral (
      select
        coalesce(sum(cents) filter (where status in ('pending', 'succeeded')), 0) as sent_cents,
        coalesce(sum(cents) filter (where status in ('owed', 'manual_action_required')), 0) as owed_cents,
        coalesce(sum(cents) filter (where status = 'succeeded'), 0) as succeeded_cents,
        coalesce(sum(cents) filter (where settled_at is not null), 0) as settled_cents,
        coalesce(sum(cents) filter (
          where cause in ('booking_rules', 'owner', 'operator') and status not in ('failed', 'reversed')
        ), 0) as own_cents
      from refunds, lateral (values (owner_cents + platform_cents)) as amount (cents)
      where refunds.payment_id = bookings.payment_id and booking_id = bookings.id
    ) as sums, lateral (
      select
        coalesce(sum(amount_cents), 0) as discretionary_cents,
        coalesce(sum(amount_cents) filter (where type = 'owner_refunded'), 0) as owner_granted_cents
      from booking_events
      where booking_id = bookings.id and type in ('owner_refunded', 'operator_refunded')
    ) as grants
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
export async function findAuditViolations({ pool, now }) {
  const violations = [];
  for (const [rule, query] of Object.entries(INVARIANT_QUERIES)) {
    const { rows } = await pool.query(`${COMMON_TABLES} ${query}`, [now]);
    violations.push(...rows.map(({ id }) => `${rule}: ${id}`));
  }

  const recordedBalances = await selectBalances(pool, "public", "payment_intent_id");
  const providerBalances = await selectBalances(pool, "fake_provider", "id");
  for (const id of new Set([...recordedBalances.keys(), ...providerBalances.keys()])) {
    const balances = { recorded: recordedBalances.get(id), provider: providerBalances.get(id) };
    if (!isDeepStrictEqual(balances.recorded, balances.provider)) {
      violations.push(`balance differs from the provider's: ${id} ${JSON.stringify(balances)}`);
    }
  }
  return violations;
}
