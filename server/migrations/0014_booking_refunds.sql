-- Makes the rows of refunds the only record of what each booking is owed and was refunded.

-- Incremented whenever the booking's row, refunds or review change.
alter table bookings add column version integer not null default 1;

-- The e-mail address of a deleted dentist, kept while a refund of this payment is unsettled.
alter table payments add column refund_contact_email text;

update payments set refund_contact_email = refunds.contact_email
from refunds
where refunds.payment_id = payments.id and refunds.contact_email is not null;

-- A row is one refund, or the part of an external refund that belongs to one booking. A row without
-- a booking is unassigned. The id of an owed row is its idempotency key at the provider.
--
--   owed                    To be sent by reconciliation
--   manual_action_required  Owed after a failed attempt, and not sent again
--   pending, succeeded      Sent. Its booking_id and amounts no longer change, once assigned
--   failed                  Refused by the provider, so no money moved
--   reversed                Succeeded at settled_at and undone at reversed_at
alter table refunds
  drop constraint refunds_booking_id_key,
  drop constraint refunds_payment_id_provider_refund_id_key,
  drop constraint refunds_status_check,
  drop constraint refunds_platform_cents_check,
  drop constraint refunds_check1,
  alter column promised_cents drop not null,
  -- Orders a payment's refunds, because one transaction can write several at the same instant.
  add column sequence_number bigint not null generated always as identity,
  add column owner_id uuid references users,
  add column cause text,
  add column reversed_at timestamptz;

drop index refunds_created_at_idx;

-- 0.1.0 did not tell a chargeback from a dashboard refund.
update refunds set
  owner_id = (select owner_id from bookings where payment_id = refunds.payment_id limit 1),
  cause = case when booking_id is null then 'dashboard' else 'booking_rules' end,
  status = case when status = 'pending' and provider_refund_id is null then 'owed' else status end;

-- 0.1.0 stored each booking's share of the external refunds in bookings.refund_cents and
-- owner_refund_cents. Per payment and measure, refunds and shares are consecutive ranges of cents,
-- and a refund's part in a booking is the intersection of their ranges.
create temporary table external_parts on commit drop as
with refund_ranges as (
  select id, payment_id, measure, cents,
    sum(cents) over (partition by payment_id, measure order by created_at, id) as range_end
  from refunds,
    lateral (values ('total', owner_cents + platform_cents), ('owner', owner_cents)) as amounts (measure, cents)
  where booking_id is null
),
shares as (
  select bookings.id as booking_id, bookings.payment_id, position, measure, greatest(cents, 0) as cents
  from bookings
  left join refunds as own on own.booking_id = bookings.id,
    lateral (
      values
        ('total', refund_cents - coalesce(own.owner_cents + own.platform_cents, 0)),
        ('owner', owner_refund_cents - coalesce(own.owner_cents, 0))
    ) as amounts (measure, cents)
  where bookings.payment_id in (select payment_id from refund_ranges)
  union all
  -- What exceeds the bookings' totals stays unassigned.
  select null, payment_id, null, measure, sum(cents) from refund_ranges group by payment_id, measure
),
share_ranges as (
  select *, sum(cents) over (partition by payment_id, measure order by position nulls last) as range_end
  from shares
),
intersections as (
  select refund.id as refund_id, share.booking_id, share.position, measure,
    least(refund.range_end, share.range_end)
      - greatest(refund.range_end - refund.cents, share.range_end - share.cents) as cents
  from refund_ranges as refund
  join share_ranges as share using (payment_id, measure)
)
select
  refund_id,
  booking_id,
  row_number() over (partition by refund_id order by position nulls last) as part_number,
  coalesce(sum(cents) filter (where measure = 'total'), 0) as total_cents,
  coalesce(sum(cents) filter (where measure = 'owner'), 0) as owner_cents
from intersections
where cents > 0
group by refund_id, booking_id, position;

with external_refunds as (delete from refunds where booking_id is null returning *)
insert into refunds (
  id, payment_id, booking_id, owner_id, cause, status, owner_cents, platform_cents,
  provider_refund_id, failure_code, created_at, settled_at
)
select
  case when part_number = 1 then id else gen_random_uuid() end,
  payment_id, parts.booking_id, owner_id, cause,
  case when failure_code is null then 'succeeded' else 'failed' end,
  parts.owner_cents, parts.total_cents - parts.owner_cents,
  provider_refund_id, failure_code, created_at, case when failure_code is null then settled_at end
from external_refunds
join external_parts as parts on parts.refund_id = external_refunds.id
order by created_at, part_number;

-- A failed attempt and the debt that it leaves become two rows.
insert into refunds (
  payment_id, booking_id, owner_id, cause, status, owner_cents, platform_cents,
  provider_refund_id, failure_code, created_at
)
select
  refunds.payment_id, booking_id, refunds.owner_id, cause, 'failed',
  least(promised_cents, subtotal_cents), greatest(promised_cents - subtotal_cents, 0),
  provider_refund_id, failure_code, refunds.created_at
from refunds
join bookings on bookings.id = booking_id
where cause = 'booking_rules' and failure_code is not null;

update refunds set provider_refund_id = null where failure_code is not null and status <> 'failed';

-- External refunds covered these debts completely.
delete from refunds where owner_cents = 0 and platform_cents = 0;

-- A refund of the subtotal did not deduct the platform's part of an earlier external refund.
update bookings set granted_refund_cents = totals.refund_cents
from (
  select booking_id, sum(owner_cents + platform_cents) as refund_cents
  from refunds
  where status <> 'failed'
  group by booking_id
  having bool_or(status <> 'succeeded')
) as totals
where bookings.id = totals.booking_id and granted_refund_cents < totals.refund_cents;

-- Payments and refunds that this server made and has no row for, as after a restore.
create table unknown_provider_records (
  payment_intent_id text not null,
  problem text not null check (problem in ('unknown_payment', 'unknown_refund')),
  found_at timestamptz not null,
  dismissed_at timestamptz,
  operator_note text,
  primary key (payment_intent_id, problem)
);

create or replace view operator.refunds_needing_action as
select
  refunds.booking_id,
  refunds.created_at,
  refunds.failure_code,
  refunds.owner_cents + refunds.platform_cents as amount_cents,
  refunds.owner_cents,
  refunds.platform_cents,
  payments.method,
  payments.payment_intent_id,
  payments.payout_account_id,
  coalesce(payments.refund_contact_email, dentists.email) as dentist_email
from refunds
join payments on payments.id = refunds.payment_id
join users as dentists on dentists.id = payments.dentist_id
where refunds.status = 'manual_action_required'
order by refunds.created_at;

-- A refund that fits in no booking is in unreconciled_payments instead, as refunds_exceed_payment.
create view operator.unassigned_refunds as
select
  refunds.payment_id,
  payments.payment_intent_id,
  refunds.provider_refund_id,
  refunds.created_at,
  refunds.cause,
  refunds.status,
  refunds.owner_cents + refunds.platform_cents as amount_cents,
  candidates.booking_id_by_date,
  coalesce(payments.refund_contact_email, dentists.email) as dentist_email
from refunds
join payments on payments.id = refunds.payment_id
join users as dentists on dentists.id = payments.dentist_id
join lateral (
  select jsonb_object_agg((starts_at at time zone time_zone)::date, id) as booking_id_by_date
  from bookings
  where payment_id = payments.id and total_cents > (
    select coalesce(sum(owner_cents + platform_cents), 0)
    from refunds as sent
    where sent.payment_id = payments.id and booking_id = bookings.id and sent.status in ('pending', 'succeeded')
  )
) as candidates on booking_id_by_date is not null
where refunds.booking_id is null and refunds.status in ('pending', 'succeeded')
order by refunds.created_at;

create or replace view operator.unreconciled_payments as
select
  payments.id as payment_id,
  payments.payment_intent_id,
  payments.status,
  payments.created_at,
  checks.problem
from payments
cross join lateral (
  select
    sum(subtotal_cents) as subtotal_cents,
    sum(fee_cents) as fee_cents,
    bool_or(status in ('requested', 'confirmed', 'completed')) as has_paid_status,
    bool_or(status = 'pending_payment') as has_unpaid_status,
    bool_or(
      refunded.cents < case
        when status not in ('declined', 'expired', 'cancelled')
          or status_reason = 'external_refund'
          or (status_reason = 'dentist_cancelled' and confirmed_at is not null)
        then granted_refund_cents
        else total_cents
      end
    ) as lacks_refund
  from bookings
  cross join lateral (
    select coalesce(sum(owner_cents + platform_cents), 0) as cents
    from refunds
    where payment_id = payments.id and booking_id = bookings.id and status not in ('failed', 'reversed')
  ) as refunded
  where payment_id = payments.id
) as booked
cross join lateral (
  select sum(owner_cents) as owner_cents, sum(platform_cents) as platform_cents
  from refunds
  where payment_id = payments.id and status in ('pending', 'succeeded')
) as sent
cross join lateral (
  values
    (
      'amount_differs_from_bookings',
      (payments.owner_cents, payments.platform_cents)
        is distinct from (booked.subtotal_cents, booked.fee_cents)
    ),
    (
      'status_differs_from_bookings',
      case when payments.status = 'succeeded' then booked.has_unpaid_status else booked.has_paid_status end
    ),
    ('refund_missing', payments.status = 'succeeded' and booked.lacks_refund),
    (
      'refunds_exceed_payment',
      sent.owner_cents > payments.owner_cents or sent.platform_cents > payments.platform_cents
    ),
    ('provider_calls_failing', payments.poll_failure_count >= 5)
) as checks (problem, is_present)
where checks.is_present
union all
select payments.id, payment_intent_id, payments.status, coalesce(payments.created_at, found_at), problem
from unknown_provider_records
left join payments using (payment_intent_id)
-- A payment is unknown only briefly if its webhook arrived before the response to createPayment.
where dismissed_at is null and (problem = 'unknown_refund' or payments.id is null);

alter table bookings drop column refund_cents, drop column owner_refund_cents;
alter table payments drop column owner_refund_cents, drop column platform_refund_cents;

alter table refunds
  drop column promised_cents,
  drop column contact_email,
  alter column owner_id set not null,
  alter column cause set not null,
  add check (status in ('owed', 'manual_action_required', 'pending', 'succeeded', 'failed', 'reversed')),
  -- platform_cents is negative where 0.1.0 showed more of the owner's part than of the total.
  add constraint refunds_amount_check check (owner_cents + platform_cents >= 0),
  add constraint refunds_settled_at_check check ((status in ('succeeded', 'reversed')) = (settled_at is not null)),
  add constraint refunds_reversed_at_check check ((status = 'reversed') = (reversed_at is not null));

create index on refunds (payment_id);
create index on refunds (owner_id, settled_at);
create index on refunds (owner_id, reversed_at) where reversed_at is not null;
create index on refunds (status, created_at) where status in ('owed', 'manual_action_required', 'pending');
create index on refunds (created_at) where booking_id is null;
