-- The keys of booking_id_by_date include the time, because a reschedule can put two bookings on one date.
create or replace view operator.unassigned_refunds as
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
  select jsonb_object_agg(to_char(starts_at at time zone time_zone, 'YYYY-MM-DD HH24:MI'), id) as booking_id_by_date
  from bookings
  where payment_id = payments.id and total_cents > (
    select coalesce(sum(owner_cents + platform_cents), 0)
    from refunds as sent
    where sent.payment_id = payments.id and booking_id = bookings.id and sent.status in ('pending', 'succeeded')
  )
) as candidates on booking_id_by_date is not null
where refunds.booking_id is null and refunds.status in ('pending', 'succeeded')
order by refunds.created_at;
