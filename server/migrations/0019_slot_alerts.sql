-- A dentist's request for one notification when a slot is bookable. Sending it deletes the row.
create table slot_alerts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  office_id uuid not null references offices on delete cascade,
  date date not null,
  period text not null check (period in ('morning', 'afternoon', 'evening', 'full_day')),
  created_at timestamptz not null,
  -- The start of the date in the office's time zone, when it leaves the booking window.
  expires_at timestamptz not null,
  unique (user_id, office_id, date, period)
);

create index on slot_alerts (expires_at, id);
create index on slot_alerts (office_id);
