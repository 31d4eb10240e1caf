-- What a client is charged per hour of a job title, from a date on.
create table charge_rates (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency(),
  client_id uuid not null,
  job_title_id uuid not null,
  from_date date not null,
  hourly_rate numeric not null check (hourly_rate >= 0),
  primary key (id, agency_id),
  constraint charge_rates_one_per_date unique (agency_id, client_id, job_title_id, from_date),
  foreign key (client_id, agency_id) references clients on delete cascade,
  foreign key (job_title_id, agency_id) references job_titles
);
call isolate('charge_rates');

-- The dashboard excludes the shifts of these events.
create index events_drafts on events (agency_id) where status = 'draft';

create type file_status as enum ('pending', 'ready', 'failed');

-- An export or an upload. The row of an export is inserted as `pending` and tracks its progress.
create table files (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency(),
  owner_id uuid not null,
  -- Set if the file contains this payslip, or its receipt, and nothing else.
  payslip_id uuid,
  name text not null,
  content_type text not null,
  status file_status not null,
  progress double precision not null default 0 check (progress between 0 and 1),
  content bytea check ((content is not null) = (status = 'ready')),
  created_at timestamptz not null,
  updated_at timestamptz not null,
  -- Orders files that have the same `created_at`.
  sequence_number bigint generated always as identity,
  primary key (id, agency_id),
  foreign key (owner_id, agency_id) references members,
  foreign key (payslip_id, agency_id) references payslips on delete cascade
);
-- PDF and XLSX are already compressed.
alter table files alter content set storage external;
create index on files (owner_id, sequence_number);
create index on files (payslip_id);
create index on files (created_at);
call isolate('files');
