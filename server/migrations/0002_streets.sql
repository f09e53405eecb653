-- Reference data for address type-ahead. A row is the stretch of a street that has one CEP.
create table streets (
  id bigint primary key generated always as identity,
  city_code integer not null,
  name text not null,
  neighbourhood text not null,
  -- Null where the source recorded a placeholder.
  cep text check (cep ~ '^[0-9]{8}$'),
  lat double precision not null,
  lng double precision not null,
  address_count integer not null,
  -- Among the rows of its city with the most addresses.
  is_prominent boolean not null,
  -- The search forms of the name: 'Av. Dr. Arnaldo' has the type 'avenida' and the key 'doutor arnaldo'.
  street_type text not null,
  name_key text not null,
  -- Each lexeme starts with the city code, so a prefix scan reads one city's entries only.
  lexemes tsvector not null,
  unique (city_code, name_key, street_type, neighbourhood, cep)
);

create index on streets (cep, address_count desc, id);

-- A common prefix fills its page from the first, small index. Only a rare one reaches the second.
-- Without fastupdate, no pending list is left for every search to scan after an import.
create index on streets using gin (lexemes) with (fastupdate = off) where is_prominent;
create index on streets using gin (lexemes) with (fastupdate = off) where not is_prominent;
