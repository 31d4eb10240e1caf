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
  -- Waiting to be gathered into an e-mail.
  to_mail boolean not null default false,
  primary key (id, agency_id),
  foreign key (member_id, agency_id) references members,
  foreign key (about_member_id, agency_id) references members,
  foreign key (shift_id, agency_id) references shifts on delete cascade
);
create index on notices (member_id, position);
create index on notices (shift_id);
create index on notices (member_id) where read_at is null;
create index on notices (about_member_id) where about_member_id is not null;
create index on notices (created_at);
create index on notices (agency_id, created_at) where to_mail;
call isolate('notices');

-- The topics of core/rules/noticeTopics.ts that the member wants no e-mail about.
alter table members add column muted_topics text[] not null default '{}';

create table calendar_feeds (
  member_id uuid not null,
  agency_id uuid not null default current_agency(),
  token text not null unique,
  created_at timestamptz not null,
  primary key (member_id, agency_id),
  foreign key (member_id, agency_id) references members
);
call isolate('calendar_feeds');

-- Mail that is yet to be sent. It belongs to no agency, since a sign-in code has none.
create table outbox (
  id uuid primary key default gen_random_uuid(),
  -- The address, subject and text, sealed, since they may hold a code.
  letter text not null,
  -- The members whom it goes to or names. Erasing one of them removes it.
  concerns uuid[] not null,
  urgent boolean not null,
  tries integer not null default 0,
  created_at timestamptz not null,
  next_try_at timestamptz not null,
  expires_at timestamptz
);
create index on outbox (urgent desc, next_try_at);
grant insert, delete, select (concerns) on outbox to salver_app;
