-- Set while an instance polls the payment, so that the other instances skip it.
alter table payments add column leased_until timestamptz;

-- For the limit on abandoned checkouts.
create index on payments (dentist_id, created_at) where paid_at is null;

-- A hash of the request that came with idempotency_key. Null in existing rows, whose key then
-- matches any request.
alter table offices add column request_hash text;
alter table media add column request_hash text;
