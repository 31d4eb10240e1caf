create extension if not exists pg_trgm;
create extension if not exists unaccent;

create table clients (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency() references agencies,
  name text not null,
  contact text not null default '',
  notes text not null default '',
  primary key (id, agency_id)
);
create unique index clients_name on clients (agency_id, lower(name));
call isolate('clients');

create table venues (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency() references agencies,
  client_id uuid,
  name text not null,
  address text not null default '',
  lat double precision not null,
  lng double precision not null,
  time_zone text not null,
  -- Null where the agency's radius applies.
  radius_m integer,
  -- The pin is a town's centre, which cannot anchor a check-in radius.
  approximate boolean not null default false,
  primary key (id, agency_id),
  foreign key (client_id, agency_id) references clients
);
create index on venues (agency_id, client_id);
call isolate('venues');

create type event_status as enum ('draft', 'published', 'closed');

create table events (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency() references agencies,
  name text not null,
  client_id uuid,
  venue_id uuid not null,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  status event_status not null,
  dress_code text not null default '',
  meeting_point text not null default '',
  contact text not null default '',
  notes text not null default '',
  created_by uuid,
  created_at timestamptz not null,
  primary key (id, agency_id),
  foreign key (client_id, agency_id) references clients,
  foreign key (venue_id, agency_id) references venues,
  foreign key (created_by, agency_id) references members
);
create index on events (agency_id, end_date);
create index on events (venue_id);
create index on events (client_id);
call isolate('events');

-- A recurring shift, from which its shifts are made as their dates come near.
create table series (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency(),
  event_id uuid not null,
  job_title_id uuid not null,
  weekdays integer[] not null,
  -- On the venue's clock, as HH:mm.
  start_time text not null,
  end_time text not null,
  from_date date not null,
  until_date date not null,
  -- The last date for which shifts have been made.
  generated_until date not null,
  headcount integer not null check (headcount > 0),
  required_skills text[] not null default '{}',
  optional_skills text[] not null default '{}',
  required_languages text[] not null default '{}',
  unpaid_break_min integer not null default 0,
  hourly_rate numeric,
  primary key (id, agency_id),
  foreign key (event_id, agency_id) references events,
  foreign key (job_title_id, agency_id) references job_titles
);
create index on series (event_id);
create index on series (generated_until) where generated_until < until_date;
call isolate('series');

create type shift_pattern as enum ('fixed', 'recurring', 'custom');

create table shifts (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency(),
  event_id uuid not null,
  job_title_id uuid not null,
  -- The local start date at the venue, to which the shift wholly belongs.
  date date not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  headcount integer not null check (headcount > 0),
  required_skills text[] not null default '{}',
  optional_skills text[] not null default '{}',
  required_languages text[] not null default '{}',
  pattern shift_pattern not null default 'fixed',
  series_id uuid,
  unpaid_break_min integer not null default 0,
  -- Outranks the worker's own rate and the job title's.
  hourly_rate numeric,
  -- A slot that falls free is offered to the next candidate.
  auto_assigned boolean not null default false,
  -- Every eligible worker may take a slot.
  open_to_all boolean not null default false,
  cancelled_at timestamptz,
  primary key (id, agency_id),
  unique (id, agency_id, starts_at, ends_at),
  foreign key (event_id, agency_id) references events,
  foreign key (series_id, agency_id) references series,
  foreign key (job_title_id, agency_id) references job_titles
);
create index on shifts (agency_id, date);
create index on shifts (ends_at);
create index on shifts (event_id, starts_at);
create index on shifts (series_id) where series_id is not null;
call isolate('shifts');
