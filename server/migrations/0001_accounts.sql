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
  -- Whether the user has a row in passkeys. Every request reads the user, and this saves it a join.
  has_passkey boolean not null default false,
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

-- One version covers the terms and the privacy notice.
create table terms_acceptances (
  user_id uuid not null references users,
  version date not null,
  accepted_at timestamptz not null,
  primary key (user_id, version)
);

create table passkeys (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  credential_id text not null unique,
  public_key bytea not null,
  signature_count bigint not null,
  device_name text check (char_length(device_name) <= 80),
  created_at timestamptz not null,
  last_used_at timestamptz
);

create index on passkeys (user_id);

-- A row is deleted when it is used.
create table passkey_challenges (
  challenge text primary key,
  purpose text not null check (purpose in ('sign_up', 'login', 'registration', 'reauthentication')),
  -- The signed-in user's. An anonymous caller gets a new one, which a sign-up gives to its user.
  auth_subject uuid not null default gen_random_uuid(),
  expires_at timestamptz not null
);

create index on passkey_challenges (expires_at);

-- A new code replaces the user's previous one of the same purpose. A row is deleted when it is used.
create table email_codes (
  id uuid primary key,
  user_id uuid not null references users,
  purpose text not null check (purpose in ('email_confirmation', 'password_reset', 'account_deletion')),
  -- Null until the job that sends the e-mail has generated the code.
  code_hash text,
  expires_at timestamptz not null,
  unique (user_id, purpose)
);

create index on email_codes (expires_at);

-- Unlogged, so that counting a request waits for no disk write. A database crash resets the counts.
create unlogged table rate_limit_counters (
  key_hash text primary key,
  hit_count integer not null,
  expires_at timestamptz not null
);

create index on rate_limit_counters (expires_at);
