-- Timestamps have no default in any table: the server writes them from its injected clock.

-- A deleted user keeps the row, with empty personal data, so that past bookings still resolve.
create table users (
  id uuid primary key default gen_random_uuid(),
  auth_subject uuid not null unique default gen_random_uuid(),
  full_name text not null check (char_length(full_name) <= 120),
  email text not null check (email = lower(email)),
  email_confirmed_at timestamptz,
  phone text not null,
  cro text,
  cro_uf char(2),
  tax_id text,
  roles text[] not null default '{}' check (roles <@ '{dentist,advertiser}'),
  language text not null check (language in ('pt-BR', 'en')),
  is_push_enabled boolean not null default true,
  is_email_enabled boolean not null default true,
  are_reminders_enabled boolean not null default true,
  -- Null for an account that has only passkeys.
  password_hash text,
  payout_account_id text,
  payout_account_status text check (payout_account_status in ('pending', 'verified', 'restricted')),
  created_at timestamptz not null,
  deleted_at timestamptz,
  constraint users_cro_has_uf check ((cro is null) = (cro_uf is null)),
  constraint users_dentist_has_cro check (cro is not null or not 'dentist' = any (roles)),
  check ((payout_account_id is null) = (payout_account_status is null))
);

-- Partial indexes: an update of a fully unique column would block foreign key checks on the row.
create unique index users_email_key on users (email) where deleted_at is null;
create unique index users_payout_account_key on users (payout_account_id)
  where payout_account_id is not null;

create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  -- All refresh tokens of a session start with the same random family key.
  family_key_hash text not null unique,
  refresh_token_hash text not null,
  authenticated_at timestamptz not null,
  expires_at timestamptz not null
);

create index on sessions (user_id);
create index on sessions (expires_at);
