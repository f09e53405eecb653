-- The part of granted_refund_cents that repeats earlier external refunds, and that no rule or decision grants.
alter table bookings add granted_external_cents integer not null default 0;

-- A booking that the operator terminated is owed its grant, not its total.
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
          or status_reason in ('external_refund', 'operator_terminated')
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
