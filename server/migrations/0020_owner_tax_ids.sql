-- Null for earlier payments: their owners had not been told that a dentist would see it.
alter table receipt_parties add owner_tax_id text;
