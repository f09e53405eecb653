-- One row per operator command that changed data.
create table audit_log (
  id bigint primary key generated always as identity,
  command text not null,
  arguments jsonb not null,
  reason text,
  created_at timestamptz not null,
  -- The row that the command names. Account deletion finds a user's audit rows by it.
  subject_id uuid generated always as (
    coalesce(
      arguments ->> 'userId', arguments ->> 'bookingId', arguments ->> 'officeId',
      arguments ->> 'reviewId', arguments ->> 'reportId'
    )::uuid
  ) stored
);

create index on audit_log (subject_id);

alter table users add suspended_at timestamptz;

alter table security_notices
  drop constraint security_notices_type_check,
  add check (
    type in ('email_changed', 'password_changed', 'account_recovered', 'account_suspended', 'account_reinstated')
  );

alter table bookings
  add cancelled_at timestamptz,
  -- Follows the office while the booking is active, and keeps its last value afterwards.
  add is_office_suspended boolean not null default false;

update bookings set cancelled_at = events.created_at
from booking_events as events
where bookings.status = 'cancelled' and events.booking_id = bookings.id and events.type = bookings.status_reason;

update bookings set is_office_suspended = true, version = version + 1
where status in ('pending_payment', 'requested', 'confirmed')
  and office_id in (select id from offices where suspended_at is not null);

-- The request that an owner_refunded event came from.
alter table booking_events add idempotency_key text, add request_hash text;

create index on booking_events (idempotency_key) where idempotency_key is not null;

alter table reports
  -- Set when a party reports a problem with its booking.
  add booking_id uuid references bookings,
  add check (booking_id is null or review_id is null),
  drop constraint reports_resolution_check,
  add check (
    resolution in ('dismissed', 'review_hidden', 'reply_hidden', 'office_suspended', 'user_suspended', 'refunded')
  );

drop index reports_one_open_per_target;
create unique index reports_one_open_per_target
  on reports (reporter_id, office_id, review_id, is_about_reply, booking_id) nulls not distinct
  where resolved_at is null;
create index on reports (booking_id) where booking_id is not null;

create view operator.audit_log as
select created_at, command, arguments, reason, subject_id from audit_log order by id;

create view operator.accounts as
select id as user_id, full_name, email, phone, tax_id, cro_uf, cro, roles, created_at, suspended_at
from users
where deleted_at is null;

create view operator.shared_cros as
select cro_uf, cro, user_id, full_name, email, phone, created_at, suspended_at
from operator.accounts
where (cro_uf, cro) in (select cro_uf, cro from operator.accounts group by cro_uf, cro having count(*) > 1)
order by cro_uf, cro, created_at;

create or replace view operator.booking_history as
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
  owners.email as owner_email,
  -- The current dates, and those that the receipt names if the booking was rescheduled.
  array(
    select date from booking_slots where booking_id = bookings.id
    union select date from jsonb_to_recordset(bookings.original_slots) as original (date date)
    order by date
  ) as booked_dates,
  bookings.dentist_id,
  bookings.owner_id,
  bookings.office_id
from booking_events as events
join bookings on bookings.id = events.booking_id
join payments on payments.id = bookings.payment_id
join users as dentists on dentists.id = bookings.dentist_id
join users as owners on owners.id = bookings.owner_id
order by events.id;
