alter table bookings
  -- The open reschedule request. reschedule_slots is an array of { date, period }, and
  -- reschedule_subtotal_cents is their price at reschedule_requested_at. Nobody is charged it.
  add reschedule_slots jsonb,
  add reschedule_subtotal_cents integer,
  add reschedule_requested_at timestamptz,
  add reschedule_expires_at timestamptz,
  add check (
    num_nulls(reschedule_slots, reschedule_subtotal_cents, reschedule_requested_at, reschedule_expires_at) in (0, 4)
  ),
  add check (reschedule_slots is null or status = 'confirmed'),
  -- The { date, period, priceCents } that were paid for. Null until the first reschedule.
  add original_slots jsonb,
  -- The refund deadline that had passed when an accepted reschedule was requested.
  add fixed_refund_deadline_at timestamptz;

create index on bookings (reschedule_expires_at) where reschedule_expires_at is not null;
create index on bookings (owner_id, starts_at, id)
  where status = 'requested' or reschedule_expires_at is not null;

-- The booking's reschedule request holds this period. One that the booking already has stays false.
alter table slot_occupancies add is_reschedule_hold boolean not null default false;

-- { oldSlots, newSlots }, for the events of a reschedule.
alter table booking_events add slot_change jsonb;

-- The slots that a reschedule asks for. The column slots has those that the booking had.
alter table notifications add new_slots jsonb;
