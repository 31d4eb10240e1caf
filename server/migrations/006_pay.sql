-- A job title's rate from a date on, or with `member_id` one worker's own rate for that title.
create table rates (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency(),
  job_title_id uuid not null,
  member_id uuid,
  from_date date not null,
  hourly_rate numeric not null check (hourly_rate >= 0),
  primary key (id, agency_id),
  foreign key (job_title_id, agency_id) references job_titles,
  foreign key (member_id, agency_id) references members
);
create index on rates (agency_id, job_title_id);
call isolate('rates');
