create type assignment_state as enum ('offered', 'accepted', 'declined', 'expired', 'removed');

create table assignments (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency(),
  shift_id uuid not null,
  member_id uuid not null,
  -- The shift's times, which its foreign key keeps in step for the constraint against overlap.
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  state assignment_state not null,
  score double precision,
  offered_at timestamptz not null,
  expires_at timestamptz,
  responded_at timestamptz,
  -- The worker's answer to the day-before reminder.
  confirmed_at timestamptz,
  -- Removed by "Replace": the slot is free again and the absence stays on record.
  no_show boolean not null default false,
  -- Why an organiser lets this worker check in from outside the radius.
  radius_override text,
  primary key (id, agency_id),
  constraint assignments_one_per_shift unique (shift_id, member_id),
  foreign key (shift_id, agency_id, starts_at, ends_at)
    references shifts (id, agency_id, starts_at, ends_at) on update cascade,
  foreign key (member_id, agency_id) references members,
  constraint assignments_no_double_booking
    exclude using gist (member_id with =, tstzrange(starts_at, ends_at) with &&)
    where (state = 'accepted')
);
create index on assignments (shift_id, state) include (agency_id, expires_at);
create index on assignments (member_id, ends_at);
create index on assignments (agency_id, starts_at);
create index on assignments (expires_at) where state = 'offered';
call isolate('assignments');
