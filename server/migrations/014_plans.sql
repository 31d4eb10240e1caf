create type plan_status as enum ('running', 'ready', 'sent', 'failed');

-- A proposal of the planner. It has no effect on shifts until its offers are sent.
create table plans (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency(),
  event_id uuid,
  from_date date not null,
  to_date date not null,
  status plan_status not null,
  progress double precision not null default 0,
  slot_count integer not null,
  -- The slots that the solver has filled, or the offers that were sent once the status is `sent`.
  filled_count integer not null default 0,
  -- A proven upper bound on the slots that any plan can fill.
  bound integer not null default 0,
  -- The slots that ranking one shift at a time would fill.
  baseline_count integer not null default 0,
  -- An array of `PlanEntry`, from server/features/planner/plans.ts.
  entries jsonb not null default '[]',
  -- The solving process updates this periodically, so an old value means that it has stopped.
  updated_at timestamptz not null,
  primary key (id, agency_id),
  foreign key (agency_id) references agencies,
  foreign key (event_id, agency_id) references events on delete cascade
);
create index on plans (updated_at);
call isolate('plans');
