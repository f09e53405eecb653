create table calendar_feeds (
  user_id uuid primary key references users,
  -- SHA-256 of the token in the feed's URL.
  token_hash text not null unique,
  created_at timestamptz not null
);
