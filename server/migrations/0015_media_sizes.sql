-- The bytes that an upload stored, for the owner's quota. Null for an upload that predates this
-- column, which the quota does not count.
alter table media add column size_bytes integer check (size_bytes > 0);
