-- One checkout. It covers one booking, or one booking per date of a series.
-- The row is committed before the provider is called, and its id is the idempotency key there.
create table payments (
  id uuid primary key,
  office_id uuid not null references offices,
  dentist_id uuid not null references users,
  is_series boolean not null,
  booking_count integer not null default 1 check (booking_count between 1 and 30),
  method text not null check (method in ('pix', 'card')),
  status text not null default 'pending' check (status in ('pending', 'succeeded', 'cancelled')),
  payout_account_id text not null,
  owner_cents integer not null check (owner_cents > 0),
  platform_cents integer not null check (platform_cents >= 0),
  -- The sums of this payment's refunds, owed or settled.
  owner_refund_cents integer not null default 0,
  platform_refund_cents integer not null default 0,
  -- The client's Idempotency-Key, and a hash of the request that it came with.
  idempotency_key text,
  request_hash text not null,
  return_url text not null,
  -- Null until the provider has answered.
  payment_intent_id text,
  pix_code text,
  checkout_url text,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  paid_at timestamptz,
  next_poll_at timestamptz,
  poll_failure_count integer not null default 0,
  check ((status = 'succeeded') = (paid_at is not null))
);

create unique index on payments (payment_intent_id) where payment_intent_id is not null;
create unique index on payments (dentist_id, idempotency_key) where idempotency_key is not null;
create index on payments (office_id);
create index on payments (office_id) include (id) where owner_refund_cents > 0;
create index on payments (next_poll_at) where next_poll_at is not null;

create table bookings (
  id uuid primary key,
  payment_id uuid not null references payments,
  office_id uuid not null references offices,
  dentist_id uuid not null references users,
  owner_id uuid not null references users,
  status text not null default 'pending_payment' check (
    status in ('pending_payment', 'requested', 'confirmed', 'declined', 'cancelled', 'completed', 'expired')
  ),
  status_reason text,
  -- Among the bookings of its payment, by date.
  position integer not null default 1,
  subtotal_cents integer not null check (subtotal_cents > 0),
  fee_cents integer not null check (fee_cents >= 0),
  total_cents integer not null check (total_cents = subtotal_cents + fee_cents),
  -- The refund that the rules grant. External refunds may have covered some of it already.
  granted_refund_cents integer not null default 0,
  -- This booking's share of its payment's refunds, owed or settled, and the owner's part of that.
  refund_cents integer not null default 0 check (refund_cents between 0 and total_cents),
  owner_refund_cents integer not null default 0 check (owner_refund_cents between 0 and subtotal_cents),
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  created_at timestamptz not null,
  paid_at timestamptz,
  response_deadline_at timestamptz,
  confirmed_at timestamptz,
  -- The office as it was when booked.
  office_title text not null,
  street text not null,
  number text not null,
  complement text,
  neighbourhood text not null,
  city text not null,
  uf char(2) not null,
  cep char(8),
  lat double precision not null,
  lng double precision not null,
  time_zone text not null,
  equipment text[] not null,
  rules text,
  check (dentist_id <> owner_id)
);

create index on bookings (payment_id);
create index on bookings (office_id, dentist_id);
create index on bookings (dentist_id, starts_at, id);
create index on bookings (owner_id, starts_at, id);
create index on bookings (owner_id, status, starts_at, id) where status in ('requested', 'confirmed');
create index on bookings (owner_id, starts_at, id)
  where paid_at is not null and status in ('completed', 'declined', 'cancelled', 'expired');
create index on bookings (owner_id, paid_at) where paid_at is not null;
create index on bookings (dentist_id) where status = 'pending_payment';
create index on bookings (response_deadline_at) where status = 'requested';
create index on bookings (ends_at) where status = 'confirmed';

-- What was bought. It outlives the occupancy.
create table booking_slots (
  booking_id uuid not null references bookings,
  date date not null,
  period text not null check (period in ('morning', 'afternoon', 'evening', 'full_day')),
  price_cents integer not null check (price_cents > 0),
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  primary key (booking_id, date, period)
);

-- The primary key is what prevents double booking. A full day is three rows, so it conflicts
-- with each of its periods. A row without a booking is an owner's block.
create table slot_occupancies (
  office_id uuid not null references offices on delete cascade,
  date date not null,
  period text not null check (period in ('morning', 'afternoon', 'evening')),
  booking_id uuid references bookings,
  primary key (office_id, date, period)
);

create index on slot_occupancies (booking_id) where booking_id is not null;

create table booking_events (
  id bigint primary key generated always as identity,
  booking_id uuid not null references bookings,
  type text not null,
  amount_cents integer,
  -- Written by the operator, and never shown in the app.
  operator_note text,
  created_at timestamptz not null
);

create index on booking_events (booking_id, id);

-- A row with a booking is a refund that a transition made due; its id is the idempotency key at
-- the provider. A row without one was made outside the app: in the dashboard, or a chargeback.
create table refunds (
  id uuid primary key default gen_random_uuid(),
  payment_id uuid not null references payments,
  booking_id uuid unique references bookings,
  status text not null check (status in ('pending', 'succeeded', 'manual_action_required')),
  -- What the dentist was told. The two parts below shrink if an external refund covers some of it.
  promised_cents integer not null check (promised_cents >= 0),
  owner_cents integer not null check (owner_cents >= 0),
  platform_cents integer not null check (platform_cents >= 0),
  provider_refund_id text,
  failure_code text,
  -- Paid by the operator without the provider.
  is_settled_manually boolean not null default false,
  -- The one contact that a deleted dentist keeps until the refund settles.
  contact_email text check (contact_email is null or status <> 'succeeded'),
  created_at timestamptz not null,
  settled_at timestamptz,
  unique (payment_id, provider_refund_id),
  check ((status = 'succeeded') = (settled_at is not null))
);

create index on refunds (created_at) where status <> 'succeeded';
