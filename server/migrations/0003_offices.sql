create table offices (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users,
  status text not null default 'draft' check (status in ('draft', 'published', 'paused')),
  title text not null check (char_length(title) between 1 and 80),
  description text check (char_length(description) <= 4000),
  rules text check (char_length(rules) <= 2000),
  arrival_instructions text check (char_length(arrival_instructions) <= 1000),
  equipment text[] not null default '{}',
  street text,
  number text,
  complement text,
  neighbourhood text,
  city_code integer,
  city text,
  uf char(2),
  time_zone text,
  cep char(8),
  lat double precision,
  lng double precision,
  -- The point that everyone sees who may not know the address.
  approximate_lat double precision,
  approximate_lng double precision,
  -- The weekly schedule, as its closed periods: '1:morning' is Monday morning.
  closed_weekly_periods text[] not null default '{}',
  closed_on_holidays boolean not null default false,
  rating_sum integer not null default 0,
  rating_count integer not null default 0,
  -- Set by the operator. The owner cannot publish a suspended office.
  suspended_at timestamptz,
  -- The Idempotency-Key of the request that created the draft.
  idempotency_key text,
  created_at timestamptz not null,
  check ((lat is null) = (lng is null)),
  check (rating_sum between rating_count and 5 * rating_count),
  constraint offices_published_has_address check (
    status <> 'published' or num_nulls(street, number, neighbourhood, city, uf, time_zone, lat) = 0
  ),
  check (status <> 'published' or suspended_at is null)
);

create index on offices (owner_id, created_at, id);

create table period_prices (
  office_id uuid not null references offices on delete cascade,
  period text not null check (period in ('morning', 'afternoon', 'evening', 'full_day')),
  price_cents integer not null check (price_cents between 2000 and 500000),
  primary key (office_id, period) include (price_cents)
);

create table media (
  id uuid primary key default gen_random_uuid(),
  office_id uuid not null references offices,
  kind text not null check (kind in ('photo', 'video')),
  -- Not unique: a duplicated office shares its files with the original.
  file_id uuid not null,
  position integer not null check (position between 0 and 19),
  width integer not null,
  height integer not null,
  thumbhash text,
  duration_sec integer check (duration_sec <= 60),
  -- The client's Idempotency-Key.
  idempotency_key text,
  unique (office_id, position) deferrable initially deferred
);

create index on media (file_id);

-- Uploads in flight, and those whose process was killed. Their files have no media record.
create table pending_uploads (
  file_id uuid primary key default gen_random_uuid(),
  created_at timestamptz not null
);
