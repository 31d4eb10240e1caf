create table notices (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency(),
  position bigint generated always as identity,
  member_id uuid not null,
  kind text not null,
  -- What the notice is about. Names are looked up when it is shown, so that erasure is simple.
  shift_id uuid,
  about_member_id uuid,
  facts jsonb not null default '{}',
  created_at timestamptz not null,
  read_at timestamptz,
  primary key (id, agency_id),
  foreign key (member_id, agency_id) references members,
  foreign key (about_member_id, agency_id) references members,
  foreign key (shift_id, agency_id) references shifts on delete cascade
);
create index on notices (member_id, position);
create index on notices (shift_id);
call isolate('notices');

create table calendar_feeds (
  member_id uuid not null,
  agency_id uuid not null default current_agency(),
  token text not null unique,
  created_at timestamptz not null,
  primary key (member_id, agency_id),
  foreign key (member_id, agency_id) references members
);
call isolate('calendar_feeds');
