-- The owner has blocked a held or booked period. Releasing it leaves the row as a block.
alter table slot_occupancies add is_blocked_on_release boolean not null default false;
