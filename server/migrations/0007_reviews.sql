create table reviews (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null unique references bookings,
  office_id uuid not null references offices,
  author_id uuid not null references users,
  stars integer not null check (stars between 1 and 5),
  text text check (char_length(text) <= 1000),
  created_at timestamptz not null,
  -- Set by the operator. A hidden review is not part of the office's rating.
  hidden_at timestamptz
);

create index on reviews (office_id, created_at, id);
create index on reviews (author_id);

-- A report of a review when it has a review_id, and of the office otherwise.
create table reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid not null references users,
  office_id uuid not null references offices on delete cascade,
  review_id uuid references reviews on delete cascade,
  reason text not null,
  text text check (char_length(text) <= 1000),
  created_at timestamptz not null,
  resolution text check (resolution in ('dismissed', 'review_hidden', 'office_suspended')),
  resolved_at timestamptz,
  check ((resolution is null) = (resolved_at is null))
);

-- One open report per reporter and target.
create unique index on reports (reporter_id, office_id, review_id) nulls not distinct
  where resolved_at is null;
create index on reports (office_id);
create index on reports (reporter_id);
