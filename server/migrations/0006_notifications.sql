-- A row holds no text: it is rendered when read or delivered, in the user's current language.
create table notifications (
  id uuid primary key default gen_random_uuid(),
  -- Orders the inbox, because one transaction can write several rows at the same instant.
  sequence_number bigint not null generated always as identity,
  user_id uuid not null references users,
  booking_id uuid not null references bookings,
  type text not null,
  -- Above 1 when the row stands for several dates of a series.
  booking_count integer not null check (booking_count > 0),
  -- The start of the booked day that a booking_reminder is about.
  slot_starts_at timestamptz,
  created_at timestamptz not null,
  read_at timestamptz
);

create index on notifications (user_id, sequence_number);
create index on notifications (user_id) where read_at is null;

-- A device belongs to its session, so sign-out and revocation unregister it.
create table devices (
  session_id uuid primary key references sessions on delete cascade,
  user_id uuid not null references users,
  push_id text not null unique,
  platform text not null,
  registered_at timestamptz not null
);

create index on devices (user_id);

-- A row is deleted by the transaction that turns it into a notification.
create table reminders (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null references bookings,
  type text not null,
  due_at timestamptz not null,
  slot_starts_at timestamptz,
  check ((type = 'booking_reminder') = (slot_starts_at is not null)),
  unique (booking_id, type, due_at)
);

create index on reminders (due_at);
