-- Equal for the spellings of one neighbourhood: 'Jd. América' and 'JARDIM AMERICA'.
create function to_neighbourhood_key(name text) returns text
  immutable strict parallel safe
  return (
    select coalesce(string_agg(
      case word
        when 'jd' then 'jardim' when 'pq' then 'parque' when 'vl' then 'vila'
        when 'sta' then 'santa' when 'sto' then 'santo'
        else word
      end, ' ' order by position), '')
    from regexp_split_to_table(
      lower(regexp_replace(normalize(name, nfkd), '[\u0300-\u036f]', '', 'g') collate "C"),
      '[^a-z0-9]+'
    ) with ordinality as words (word, position)
    where word <> ''
  );

-- In the collation "C", a B-tree serves a prefix match.
alter table offices add neighbourhood_key text collate "C"
  generated always as (to_neighbourhood_key(neighbourhood)) stored;

create index on offices (neighbourhood_key, city_code, uf) where status = 'published';

-- The words after the first: 'tijuca' finds 'barra da tijuca'.
create function to_later_words(neighbourhood_key text) returns tsvector
  immutable strict parallel safe
  return to_tsvector('simple', substring(neighbourhood_key from ' .*'));

create index on offices using gin (to_later_words(neighbourhood_key)) where status = 'published';

-- Copies of the office's columns, so that an index holds one location's prices in order.
alter table period_prices add uf char(2), add city_code integer;

update period_prices set uf = offices.uf, city_code = offices.city_code
from offices where offices.id = office_id;

create index on period_prices (price_cents, office_id, period);
create index on period_prices (uf, price_cents, office_id, period);
create index on period_prices (city_code, price_cents, office_id, period);

-- Full days cost more, so the planner must not treat the two columns as independent.
create statistics period_prices_by_period (mcv) on period, price_cents from period_prices;
alter statistics period_prices_by_period set statistics 1000;

analyze offices, period_prices;
