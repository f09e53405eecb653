-- A new receipt is dated in Brasília time. An existing one keeps the date that it was issued with,
-- which is in the office's time zone.
alter table receipt_parties add column payment_date date;

update receipt_parties
set payment_date = (payments.paid_at at time zone bookings.time_zone)::date
from payments
join bookings on bookings.payment_id = payments.id and bookings.position = 1
where payments.id = receipt_parties.payment_id;

alter table receipt_parties alter column payment_date set not null;

-- The limit on abandoned checkouts counts paid ones too.
drop index payments_dentist_id_created_at_idx;
create index on payments (dentist_id, created_at);
