-- The owner's private name for the office.
alter table offices add nickname text check (char_length(nickname) between 1 and 30);

-- Base periods that are open on one date, whatever the weekly schedule and the holidays say.
create table openings (
  office_id uuid not null references offices on delete cascade,
  date date not null,
  periods text[] not null check (periods <> '{}' and periods <@ '{morning, afternoon, evening}'),
  primary key (office_id, date)
);
