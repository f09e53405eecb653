-- A paid booking of dentist_id at any office of owner_id is confirmed without the owner's answer.
create table trusted_dentists (
  owner_id uuid not null references users,
  dentist_id uuid not null references users,
  created_at timestamptz not null,
  primary key (owner_id, dentist_id)
);

create index on trusted_dentists (dentist_id);

-- Set when an owner blocked the dentist of this booking, whose name the owner therefore knows.
alter table user_blocks add booking_id uuid references bookings;

create index on user_blocks (blocked_id, blocker_id);

create index on bookings (owner_id, dentist_id, status) where confirmed_at is not null;
