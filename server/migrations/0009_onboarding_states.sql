-- The OAuth `state` of a session's latest payout onboarding link. It identifies the owner on the
-- provider's redirect, which carries no access token.
create table onboarding_states (
  session_id uuid primary key references sessions on delete cascade,
  state_hash text not null unique,
  expires_at timestamptz not null
);
