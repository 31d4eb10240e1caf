create extension if not exists pg_trgm;

-- Street addresses that the operator has loaded. They are public data, shared by all agencies.
create table streets (
  -- A hash of the street's name and whereabouts, so that loading a file again adds nothing.
  id uuid primary key,
  name text not null,
  city text not null,
  -- One of its addresses.
  lat double precision not null,
  lng double precision not null,
  words tsvector not null
);
create index on streets using gin (words) with (fastupdate = off);

create table addresses (
  street_id uuid not null,
  -- The house number in lower case, with letters and digits only.
  number_key text not null,
  number text not null,
  postcode text not null,
  lat double precision not null,
  lng double precision not null,
  primary key (street_id, number_key)
);

-- Every word of every street and city, from which a mistyped one is corrected.
create table street_words (word text collate "C" primary key);
create index on street_words using gin (word gin_trgm_ops) with (fastupdate = off);

grant select on streets, addresses, street_words to salver_app;
