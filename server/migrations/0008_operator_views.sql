-- What the operator reads. docs/operations.md describes each view.
create schema operator;

create view operator.booking_history as
select
  events.booking_id,
  events.created_at,
  events.type as event,
  events.amount_cents,
  events.operator_note,
  bookings.status as current_status,
  bookings.office_title,
  (bookings.starts_at at time zone bookings.time_zone)::date as booked_date,
  bookings.total_cents,
  payments.payment_intent_id,
  dentists.email as dentist_email,
  owners.email as owner_email
from booking_events as events
join bookings on bookings.id = events.booking_id
join payments on payments.id = bookings.payment_id
join users as dentists on dentists.id = bookings.dentist_id
join users as owners on owners.id = bookings.owner_id
order by events.id;

create view operator.refunds_needing_action as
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
  coalesce(refunds.contact_email, dentists.email) as dentist_email
from refunds
join payments on payments.id = refunds.payment_id
join users as dentists on dentists.id = payments.dentist_id
where refunds.status = 'manual_action_required'
order by refunds.created_at;

create view operator.unreconciled_payments as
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
    -- Only a dentist who cancels a confirmed booking gets less than the total.
    bool_or(
      status in ('declined', 'expired', 'cancelled')
      and not (status_reason = 'dentist_cancelled' and confirmed_at is not null)
      and refund_cents < total_cents
    ) as lacks_refund
  from bookings
  where payment_id = payments.id
) as booked
cross join lateral (
  select sum(owner_cents) as owner_cents, sum(platform_cents) as platform_cents
  from refunds
  where payment_id = payments.id
) as refunded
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
      refunded.owner_cents > payments.owner_cents or refunded.platform_cents > payments.platform_cents
    ),
    ('provider_calls_failing', payments.poll_failure_count >= 5)
) as checks (problem, is_present)
where checks.is_present;
