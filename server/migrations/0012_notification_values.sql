-- A notification stores the values that its text names, so later changes to a booking or a refund
-- do not rewrite it. Each value is null, or empty, for a type that does not use it.
alter table notifications
  alter booking_id drop not null,
  add office_id uuid,
  -- The only text that a user typed. It is erased when the office's owner deletes their account.
  add office_title text,
  add office_time_zone text,
  -- An array of { date, period }.
  add slots jsonb not null default '[]',
  add amount_cents integer check (amount_cents >= 0),
  add deadline_at timestamptz,
  add status_reason text;

-- An existing row names only the first of its bookings. The timeline has the others: one transition
-- wrote events of the same type and instant for all of them, just before the notification.
with event_types (notification_type, event_type) as (
  values
    ('booking_requested', 'payment_succeeded'),
    ('request_missed', 'response_timeout'),
    ('cancelled_by_dentist', 'dentist_cancelled'),
    ('booking_confirmed', 'owner_accepted'),
    ('booking_declined', 'owner_declined'),
    ('request_timed_out', 'response_timeout'),
    ('cancelled_by_owner', 'owner_cancelled'),
    ('booking_expired', 'hold_expired'),
    ('late_payment_received', 'late_payment_received'),
    ('late_payment_received', 'late_payment_for_taken_slot'),
    ('refund_succeeded', 'refund_succeeded'),
    ('refund_succeeded', 'refund_settled_manually'),
    ('refund_needs_attention', 'refund_failed'),
    ('cancelled_by_refund', 'external_refund')
),
notified_events as (
  select distinct on (notifications.id)
    notifications.id as notification_id, bookings.payment_id, events.type, events.created_at
  from notifications
  join bookings on bookings.id = notifications.booking_id
  join event_types on notification_type = notifications.type
  join booking_events as events on (events.booking_id, events.type) = (bookings.id, event_type)
  where events.created_at <= notifications.created_at
    and (booking_count > 1 or events.amount_cents is not null)
  order by notifications.id, events.id desc
),
notified_bookings (notification_id, booking_id, event_cents) as (
  select notification_id, bookings.id, events.amount_cents
  from notified_events
  join bookings using (payment_id)
  join booking_events as events on (events.booking_id, events.type, events.created_at)
    = (bookings.id, notified_events.type, notified_events.created_at)
  union all
  -- A response reminder has no event. It covers the dates that were still unanswered.
  select notifications.id, bookings.id, null
  from notifications
  join bookings as first_bookings on first_bookings.id = notifications.booking_id
  join bookings on bookings.payment_id = first_bookings.payment_id and bookings.id <> first_bookings.id
  where notifications.type = 'response_reminder' and booking_count > 1 and not exists (
    select from booking_events as events
    where events.booking_id = bookings.id and events.created_at <= notifications.created_at
      and events.type not in ('created', 'payment_succeeded', 'refund_succeeded')
  )
  union all
  select id, booking_id, null
  from notifications
  where not exists (select from notified_events where notification_id = notifications.id)
),
notified_totals as (
  select
    notification_id,
    array_agg(bookings.id) as booking_ids,
    sum(event_cents) as event_cents,
    sum(refunds.promised_cents) as promised_cents,
    sum(bookings.refund_cents) as refund_cents,
    sum(bookings.subtotal_cents - bookings.owner_refund_cents) as payout_cents
  from notified_bookings
  join bookings on bookings.id = notified_bookings.booking_id
  left join refunds on refunds.booking_id = bookings.id
  group by notification_id
)
update notifications
set
  office_id = bookings.office_id,
  office_title = bookings.office_title,
  office_time_zone = bookings.time_zone,
  deadline_at = bookings.response_deadline_at,
  status_reason = bookings.status_reason,
  slots = (
    select jsonb_agg(jsonb_build_object('date', date, 'period', period) order by booking_slots.starts_at)
    from booking_slots
    where booking_slots.booking_id = any (totals.booking_ids)
      and (slot_starts_at is null or date = (slot_starts_at at time zone bookings.time_zone)::date)
  ),
  amount_cents = case
    when type in ('refund_succeeded', 'refund_needs_attention') then totals.event_cents
    when type in ('booking_declined', 'request_timed_out', 'cancelled_by_owner', 'late_payment_received')
      then totals.promised_cents
    when type = 'cancelled_by_refund' then totals.refund_cents
    when type = 'cancelled_by_dentist' then totals.payout_cents
  end
from bookings, notified_totals as totals
where bookings.id = notifications.booking_id and totals.notification_id = notifications.id;

alter table notifications
  drop booking_count,
  drop slot_starts_at,
  add foreign key (office_id) references offices on delete cascade;

create index on notifications (office_id);

-- The IANA time zone of the user's phone, in which notifications give deadlines.
alter table users add device_time_zone text;
