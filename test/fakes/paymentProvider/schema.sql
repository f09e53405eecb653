-- The fake provider's state. It lives in PostgreSQL so that it survives a restart and is shared
-- between server instances. It holds no personal data.
select pg_advisory_xact_lock(hashtext('fake_provider'));

create schema if not exists fake_provider;

create table if not exists fake_provider.behaviour (
  is_available boolean not null default true,
  loses_responses boolean not null default false,
  refund_outcome text not null default 'succeeded'
);

insert into fake_provider.behaviour select where not exists (select from fake_provider.behaviour);

create table if not exists fake_provider.payout_accounts (
  id text primary key default 'acct_' || gen_random_uuid(),
  status text not null default 'pending'
);

create table if not exists fake_provider.onboarding_links (
  id text primary key default 'link_' || gen_random_uuid(),
  payout_account_id text not null references fake_provider.payout_accounts,
  return_url text not null
);

create table if not exists fake_provider.payments (
  id text primary key default 'pay_' || gen_random_uuid(),
  -- Cleared after 24 hours.
  deduplication_key text unique,
  method text not null,
  payout_account_id text not null,
  owner_cents integer not null,
  platform_cents integer not null,
  return_url text not null,
  status text not null default 'pending',
  created_at timestamptz not null,
  paid_at timestamptz
);

create table if not exists fake_provider.refunds (
  id text primary key default 'ref_' || gen_random_uuid(),
  position bigint generated always as identity,
  payment_id text not null references fake_provider.payments,
  idempotency_key text,
  owner_cents integer not null,
  platform_cents integer not null,
  status text not null,
  failure_code text,
  created_at timestamptz not null,
  settled_at timestamptz
);

create index if not exists refunds_payment_id on fake_provider.refunds (payment_id);

-- Columns that a dev database of version 0.1.0 lacks.
alter table fake_provider.behaviour
  add column if not exists rejection_reason text,
  add column if not exists requires_tax_id boolean not null default false,
  add column if not exists onboarding text not null default 'hosted';

alter table fake_provider.payout_accounts add column if not exists authorization_code text;

alter table fake_provider.onboarding_links add column if not exists state text;

alter table fake_provider.payments
  add column if not exists charge_id text not null default 'ch_' || gen_random_uuid(),
  add column if not exists expires_at timestamptz;

alter table fake_provider.refunds add column if not exists is_chargeback boolean not null default false;
