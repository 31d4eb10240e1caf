create type assignment_state as enum ('offered', 'accepted', 'declined', 'expired', 'removed');
create type release_cause as enum (
  'withdrew', 'taken_off', 'no_show', 'deactivated', 'booked_elsewhere', 'not_needed', 'cancelled'
);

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
  -- Offered or booked with the rest of its series, and answered with it.
  with_series boolean not null default false,
  -- Why it was removed. Somebody who worked part of a cancelled shift has a cause too, but stays
  -- accepted: their time is kept, and they are free for other work.
  cause release_cause,
  -- The worker's own words on withdrawing.
  withdrawal_reason text not null default '',
  reminded_at timestamptz,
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
    where (state = 'accepted' and cause is null) deferrable
);
create index on assignments (shift_id, state) include (agency_id, expires_at);
create index on assignments (member_id, ends_at);
create index on assignments (agency_id, starts_at);
create index on assignments (expires_at) where state = 'offered';
create index on assignments (starts_at) where state = 'accepted' and reminded_at is null;
call isolate('assignments');
