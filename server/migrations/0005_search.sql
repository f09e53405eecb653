create extension if not exists btree_gist;
create extension if not exists cube;

-- The straight line between two points of the unit sphere grows with their great-circle distance,
-- so a GiST index over such points returns the nearest first.
create function to_unit_vector(lat double precision, lng double precision) returns cube
  immutable strict parallel safe
  return cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

alter table offices
  add approximate_vector cube
    generated always as (to_unit_vector(approximate_lat, approximate_lng)) stored,
  -- The average in thousandths of a star, as if the office also had three 4-star reviews.
  -- One 5-star review therefore does not outrank fifty that average 4.8.
  add rating_score integer not null
    generated always as (1000 * (rating_sum + 3 * 4) / (rating_count + 3)) stored;

-- Search reads offices in the order of one of these. Each also holds the location filters, because
-- offices are too clustered for the planner to estimate how many rows such a filter skips.
create index on offices (rating_score, id, approximate_lat, approximate_lng) where status = 'published';
create index on offices (uf, rating_score, id) where status = 'published';
create index on offices (city_code, rating_score, id) where status = 'published';
create index on offices using gist (approximate_vector, uf, city_code, approximate_lat, approximate_lng)
  where status = 'published';

create index on offices using gin (equipment) where status = 'published';

create table favourites (
  user_id uuid not null references users,
  office_id uuid not null references offices on delete cascade,
  created_at timestamptz not null,
  primary key (user_id, office_id)
);

create index on favourites (user_id, created_at, office_id);
create index on favourites (office_id);

create table user_blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users,
  -- Names the block in the API, which does not reveal blocked_id.
  id uuid not null default gen_random_uuid(),
  -- The title that the blocker saw. Null for the author of a review.
  office_title text,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
