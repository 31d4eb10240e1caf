create extension if not exists btree_gist;

-- The agency that the current transaction works for. The setting is '' on a reused connection.
create function current_agency() returns uuid language sql stable parallel safe
  return nullif(current_setting('salver.agency', true), '')::uuid;

-- Opens a table to agency transactions, each of which sees and writes its own rows only.
create procedure isolate(name text, privileges text default 'select, insert, update, delete')
language plpgsql as $$
begin
  execute format('alter table %I enable row level security', name);
  execute format('create policy own_agency on %I using (agency_id = (select current_agency()))', name);
  execute format('grant %s on %I to salver_app', privileges, name);
end $$;

-- A person's sign-in, which may be a member of several agencies.
create table accounts (
  id uuid primary key default gen_random_uuid(),
  name text not null default '',
  created_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  device text not null,
  refresh_hash text not null,
  -- Stays good until its successor is used, so that a lost reply signs nobody out.
  previous_refresh_hash text,
  created_at timestamptz not null,
  refreshed_at timestamptz not null
);
create index on sessions (account_id);
grant select (id, account_id) on sessions to salver_app;

create type tracking_mode as enum ('continuous', 'punches');

create table agencies (
  id uuid primary key default current_agency(),
  name text not null,
  country text not null,
  currency text not null,
  time_zone text not null,
  check_in_radius_m integer not null default 200,
  late_grace_min integer not null default 10,
  tracking tracking_mode not null default 'continuous',
  legal_name text not null default '',
  address text not null default '',
  tax_number text not null default '',
  min_rest_hours double precision,
  weekly_hours_cap double precision,
  created_at timestamptz not null
);
alter table agencies enable row level security;
create policy own_agency on agencies using (id = (select current_agency()));
grant select, insert, update on agencies to salver_app;

create type member_role as enum ('manager', 'coordinator', 'worker');
create type app_language as enum ('en', 'es', 'it');

create table members (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency() references agencies,
  -- Null for a person whom a manager added, until they sign in.
  account_id uuid references accounts on delete set null,
  role member_role not null,
  name text not null,
  phone text not null default '',
  email text,
  email_verified_at timestamptz,
  -- Of e-mails and documents. `languages` are the ones that the person speaks.
  language app_language not null default 'en',
  skills text[] not null default '{}',
  languages text[] not null default '{}',
  home_area text not null default '',
  home_lat double precision,
  home_lng double precision,
  max_travel_km integer not null default 25 check (max_travel_km > 0),
  availability jsonb not null default '{}',
  unavailable_dates date[] not null default '{}',
  weekly_hours_cap double precision,
  payroll_number text not null default '',
  public_key text,
  location_consent_at timestamptz,
  notification_consent_at timestamptz,
  onboarded_at timestamptz,
  deactivated_at timestamptz,
  active boolean not null generated always as (deactivated_at is null) stored,
  erased_at timestamptz,
  created_at timestamptz not null,
  primary key (id, agency_id),
  constraint members_one_per_account unique (account_id, agency_id),
  check ((home_lat is null) = (home_lng is null))
);
create index on members (agency_id, role);
call isolate('members');

-- The agency's list of skills. Members and shifts hold the names, spelled as they are here.
create table skills (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency() references agencies,
  name text not null,
  primary key (id, agency_id)
);
create unique index skills_name on skills (agency_id, lower(name));
call isolate('skills');

create table job_titles (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency() references agencies,
  name text not null,
  overtime_multiplier numeric not null default 1.5,
  daily_hours_before_overtime double precision not null default 8,
  archived_at timestamptz,
  primary key (id, agency_id)
);
create unique index job_titles_name on job_titles (agency_id, lower(name)) where archived_at is null;
call isolate('job_titles');

create table audit_log (
  id bigint generated always as identity,
  agency_id uuid not null default current_agency() references agencies,
  at timestamptz not null,
  -- Null when Salver acted by itself.
  actor_id uuid,
  action text not null,
  -- The person and the record that the action concerns.
  member_id uuid,
  subject_id uuid,
  facts jsonb not null default '{}',
  reason text not null default '',
  primary key (agency_id, id),
  foreign key (actor_id, agency_id) references members,
  foreign key (member_id, agency_id) references members
);
create index on audit_log (subject_id);
create index on audit_log (member_id);
call isolate('audit_log', 'select, insert');
