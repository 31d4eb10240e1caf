create type attendance_status as enum ('open', 'closed', 'approved');
create type claim_state as enum ('pending', 'accepted', 'rejected');

create table attendances (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency(),
  assignment_id uuid not null,
  -- The assignment's own, repeated so that timesheets and pay need one join fewer.
  shift_id uuid not null,
  member_id uuid not null,
  status attendance_status not null,

  -- What was recorded, which no correction overwrites. `…_by` is an organiser who made the entry.
  check_in_at timestamptz not null,
  check_in_lat double precision,
  check_in_lng double precision,
  check_in_by uuid,
  check_out_at timestamptz,
  check_out_lat double precision,
  check_out_lng double precision,
  check_out_by uuid,
  -- Salver wrote the check-out, so a person's own may still replace it.
  out_automatic boolean not null default false,
  reminded_at timestamptz,
  late boolean not null default false,
  offline_recorded boolean not null default false,
  -- What needs a person's look: see REVIEW_FLAGS in core/rules/attendanceFlags.ts.
  flags text[] not null default '{}',
  -- A check-in that the rules refused. It is neither paid nor Present unless accepted.
  claim claim_state,
  claim_cause text,
  -- Punches that arrived when they could no longer change the row: [{ kind, at }].
  extra_punches jsonb not null default '[]',

  corrected_in_at timestamptz,
  corrected_out_at timestamptz,
  corrected_by uuid,
  corrected_at timestamptz,
  correction_reason text,
  -- Null where the shift's break applies.
  unpaid_break_min integer,
  query_text text,
  approved_by uuid,
  approved_at timestamptz,

  -- The times that count.
  in_at timestamptz not null generated always as (coalesce(corrected_in_at, check_in_at)) stored,
  out_at timestamptz generated always as (coalesce(corrected_out_at, check_out_at)) stored,

  primary key (id, agency_id),
  constraint attendances_one_per_assignment unique (assignment_id),
  foreign key (assignment_id, agency_id) references assignments,
  foreign key (member_id, agency_id) references members,
  foreign key (check_in_by, agency_id) references members,
  foreign key (check_out_by, agency_id) references members,
  foreign key (corrected_by, agency_id) references members,
  foreign key (approved_by, agency_id) references members,
  constraint attendances_approvable check (
    status <> 'approved'
    or (out_at is not null and out_at >= in_at and coalesce(claim, 'accepted') = 'accepted')
  ),
  constraint attendances_no_paid_overlap
    exclude using gist (member_id with =, tstzrange(in_at, out_at) with &&)
    where (status = 'approved')
);
create unique index attendances_one_open on attendances (member_id) where status = 'open';
create index on attendances (shift_id);
create index on attendances (member_id, in_at);
call isolate('attendances');

-- Every punch as it arrived. Its id commits with its effect, so a resend changes nothing.
create table punches (
  id uuid not null,
  agency_id uuid not null default current_agency(),
  assignment_id uuid not null,
  direction text not null check (direction in ('in', 'out')),
  at timestamptz not null,
  lat double precision,
  lng double precision,
  recorded_by uuid not null,
  received_at timestamptz not null,
  primary key (assignment_id, id),
  foreign key (assignment_id, agency_id) references assignments on delete cascade,
  foreign key (recorded_by, agency_id) references members
);
call isolate('punches');

create table location_pings (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency(),
  attendance_id uuid not null,
  -- Numbers the ping intervals. Each holds one ping, however many devices send how often.
  slot integer not null,
  at timestamptz not null,
  lat double precision not null,
  lng double precision not null,
  accuracy_m double precision not null,
  page_only boolean not null default false,
  primary key (attendance_id, slot),
  foreign key (attendance_id, agency_id) references attendances on delete cascade
);
create index on location_pings (at);
call isolate('location_pings');

-- The start for which missing people have been counted. A shift that moves is counted again.
alter table shifts add column missing_counted_for timestamptz;
