-- A job title's rate from a date on, or with `member_id` one worker's own rate for that title.
create table rates (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency(),
  job_title_id uuid not null,
  member_id uuid,
  from_date date not null,
  -- Null ends a worker's own rate, so that the title's applies again.
  hourly_rate numeric check (hourly_rate >= 0),
  primary key (id, agency_id),
  foreign key (job_title_id, agency_id) references job_titles,
  foreign key (member_id, agency_id) references members,
  check (hourly_rate is not null or member_id is not null)
);
create index on rates (agency_id, job_title_id);
create unique index rates_of_title on rates (job_title_id, from_date) where member_id is null;
create unique index rates_of_worker on rates (member_id, job_title_id, from_date);
call isolate('rates');

-- An agency with no row here pays no premiums.
create table premiums (
  agency_id uuid primary key default current_agency() references agencies,
  night_percent numeric not null,
  night_from text not null,
  night_to text not null,
  sunday_percent numeric not null,
  holiday_percent numeric not null
);
call isolate('premiums');

-- Where an agency departs from its country's public holidays.
create table holiday_changes (
  agency_id uuid not null default current_agency() references agencies,
  date date not null,
  name text not null,
  observed boolean not null,
  primary key (agency_id, date)
);
call isolate('holiday_changes');

create type adjustment_kind as enum ('bonus', 'voucher');

create table adjustment_types (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency() references agencies,
  type adjustment_kind not null,
  label text not null,
  amount numeric,
  primary key (id, agency_id)
);
create unique index adjustment_types_label on adjustment_types (agency_id, type, lower(label));
call isolate('adjustment_types');

create type period_status as enum ('open', 'finalized', 'paid');

create table pay_periods (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency() references agencies,
  from_date date not null,
  to_date date not null check (to_date >= from_date),
  status period_status not null default 'open',
  -- Outlasts a reopening, since the payslips that were issued do.
  finalized_at timestamptz,
  -- The overtime and premium settings that it was finalized with, which it keeps if reopened.
  terms jsonb,
  paid_on date,
  primary key (id, agency_id),
  constraint pay_periods_no_overlap
    exclude using gist (agency_id with =, daterange(from_date, to_date, '[]') with &&)
);
call isolate('pay_periods');

create table adjustments (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency(),
  period_id uuid not null,
  member_id uuid not null,
  -- Shared by what one request gave to a crew, so that sending it again gives nothing twice.
  batch_id uuid not null default gen_random_uuid(),
  type adjustment_kind not null,
  label text not null default '',
  amount numeric not null check (amount >= 0),
  created_at timestamptz not null,
  primary key (id, agency_id),
  constraint adjustments_once unique (member_id, batch_id),
  foreign key (period_id, agency_id) references pay_periods,
  foreign key (member_id, agency_id) references members
);
create index on adjustments (period_id);
call isolate('adjustments');

-- A draft until it is issued, and never changed afterwards: a correction is the next revision.
create table payslips (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency(),
  period_id uuid not null,
  member_id uuid not null,
  revision integer not null,
  hours double precision not null,
  overtime_hours double precision not null,
  gross numeric not null,
  bonuses numeric not null,
  vouchers numeric not null,
  total numeric not null check (total = gross + bonuses + vouchers),
  -- What was paid on earlier revisions.
  already_paid numeric not null,
  -- [{ id, type, label, amount }]
  adjustments jsonb not null,
  -- Of the lines and adjustments, which tells whether the payslip is still right.
  digest text not null,
  issued_at timestamptz,
  replaced_at timestamptz,
  paid_on date,
  primary key (id, agency_id),
  unique (period_id, member_id, revision),
  foreign key (period_id, agency_id) references pay_periods on delete cascade,
  foreign key (member_id, agency_id) references members
);
create unique index payslips_one_in_force on payslips (period_id, member_id)
  where issued_at is not null and replaced_at is null;
create index on payslips (member_id);
call isolate('payslips', 'select, insert, delete, update (issued_at, replaced_at, paid_on, adjustments)');

-- One worked shift on a payslip, as it was priced then.
create table pay_lines (
  agency_id uuid not null default current_agency(),
  payslip_id uuid not null,
  shift_id uuid not null,
  -- Copied from the shift. Job titles are never deleted, so it needs no foreign key.
  job_title_id uuid not null,
  date date not null,
  time_zone text not null,
  in_at timestamptz not null,
  out_at timestamptz not null,
  break_min integer not null,
  hours double precision not null,
  overtime_hours double precision not null,
  hourly_rate numeric not null,
  rate_source text not null,
  -- [{ kind, hours, rate, amount }]
  parts jsonb not null,
  gross numeric not null,
  primary key (payslip_id, shift_id),
  foreign key (payslip_id, agency_id) references payslips on delete cascade,
  foreign key (shift_id, agency_id) references shifts
);
create index on pay_lines (shift_id);
call isolate('pay_lines', 'select, insert');

alter table attendances add query_answer text;
create index attendances_unapproved on attendances (agency_id) where status <> 'approved';
create index attendances_pending on attendances (agency_id)
  where status = 'closed' or flags && '{claim,conflict,queried}';

-- The lock on finalized pay. Whatever changes pay shares this advisory lock, and finalizing takes
-- it alone, so a change lands either before the payslips are worked out or not at all.
create function pay_lock(agency uuid) returns bigint language sql immutable
  return hashtextextended('pay ' || agency::text, 0);

create function refuse_locked_pay() returns void language plpgsql as $$
begin
  raise check_violation using message = 'The pay period is finalized', constraint = 'pay_is_locked';
end $$;

create function require_unlocked(agency uuid, day date) returns void language plpgsql as $$
begin
  perform pg_advisory_xact_lock_shared(pay_lock(agency));
  perform refuse_locked_pay() from pay_periods
    where agency_id = agency and status <> 'open' and day between from_date and to_date;
end $$;

create function guard_attendance_pay() returns trigger language plpgsql as $$
begin
  perform require_unlocked(agency_id, date) from shifts where id in (old.shift_id, new.shift_id);
  return coalesce(new, old);
end $$;

-- A late punch may still add an unapproved row or a flag: neither changes what was paid.
-- A punch is an upsert, and a BEFORE INSERT trigger would also fire when it updates an approved row.
create trigger pay_lock_on_insert after insert on attendances for each row
  when (new.status = 'approved') execute function guard_attendance_pay();
create trigger pay_lock_on_delete before delete on attendances for each row
  when (old.status = 'approved') execute function guard_attendance_pay();
create trigger pay_lock_on_update before update on attendances for each row
  when (
    (old.corrected_in_at, old.corrected_out_at, old.unpaid_break_min)
      is distinct from (new.corrected_in_at, new.corrected_out_at, new.unpaid_break_min)
    or 'approved' in (old.status, new.status)
      and (old.status, old.shift_id, old.member_id, old.check_in_at, old.check_out_at)
      is distinct from (new.status, new.shift_id, new.member_id, new.check_in_at, new.check_out_at)
  ) execute function guard_attendance_pay();

create function guard_shift_pay() returns trigger language plpgsql as $$
begin
  perform pg_advisory_xact_lock_shared(pay_lock(old.agency_id));
  if exists (select from attendances where shift_id = old.id and status = 'approved') then
    perform require_unlocked(old.agency_id, old.date), require_unlocked(old.agency_id, new.date);
  end if;
  return new;
end $$;

create trigger pay_lock before update on shifts for each row
  when (
    (old.date, old.job_title_id, old.hourly_rate, old.unpaid_break_min)
      is distinct from (new.date, new.job_title_id, new.hourly_rate, new.unpaid_break_min)
  ) execute function guard_shift_pay();

create function guard_period_pay() returns trigger language plpgsql as $$
begin
  perform require_unlocked(agency_id, from_date) from pay_periods
    where id in (old.period_id, new.period_id);
  return coalesce(new, old);
end $$;

create trigger pay_lock before insert or delete or update of period_id, member_id, type, amount
  on adjustments for each row execute function guard_period_pay();
create trigger pay_lock before insert on payslips for each row execute function guard_period_pay();

create function keep_issued_pay() returns trigger language plpgsql as $$
begin
  perform refuse_locked_pay();
end $$;

create trigger keep_issued before delete or update of issued_at on payslips for each row
  when (old.issued_at is not null) execute function keep_issued_pay();
create trigger keep_issued before delete or update of from_date, to_date on pay_periods for each row
  when (old.finalized_at is not null) execute function keep_issued_pay();
