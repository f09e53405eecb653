alter table users
  -- Not unique: an unconfirmed request must not keep the address's holder from signing up.
  add column pending_email text check (pending_email = lower(pending_email)),
  add column preferred_role text check (preferred_role in ('dentist', 'advertiser'));

update users set preferred_role = 'advertiser'
where roles @> '{dentist,advertiser}'
  and exists (select from offices where owner_id = users.id and status = 'published');

-- An unsent e-mail about a changed credential. A row is deleted when it is sent.
create table security_notices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  type text not null check (type in ('email_changed', 'password_changed')),
  -- The recipient, which can be an address that the account no longer has.
  email text not null,
  expires_at timestamptz not null
);

-- Lets a refused refresh report that the account was deleted. A row refers to no user.
create table deleted_account_sessions (
  family_key_hash text primary key,
  expires_at timestamptz not null
);

create index on deleted_account_sessions (expires_at);
