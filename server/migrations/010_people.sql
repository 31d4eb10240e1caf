-- The name without case or accents, as `fold` in core/search.ts has it, to search and sort by.
alter table members add column folded_name text not null generated always as (
  lower(regexp_replace(normalize(name, nfd), '[\u0300-\u036f]', '', 'g'))
) stored;
create index on members (agency_id, folded_name, id);
create unique index members_payroll_number on members (agency_id, lower(payroll_number))
  where payroll_number <> '';

-- The name, e-mail, phone and payroll number in the row that was imported for this person, by
-- which that row is still recognised after they have changed their details.
alter table members add column imported_as jsonb;

create type consent_kind as enum ('location', 'notifications');

-- Each time that consent was given or withdrawn. What holds now is on the member.
create table consents (
  id bigint generated always as identity,
  agency_id uuid not null default current_agency(),
  member_id uuid not null,
  kind consent_kind not null,
  given boolean not null,
  at timestamptz not null,
  primary key (member_id, id),
  foreign key (member_id, agency_id) references members
);
call isolate('consents', 'select, insert, delete');

create table deletion_requests (
  member_id uuid not null,
  agency_id uuid not null default current_agency(),
  requested_at timestamptz not null,
  -- False where a manager recorded it, as for somebody who never signed in.
  own_request boolean not null,
  -- Cancelling reactivates only a member whom the request itself deactivated.
  was_active boolean not null,
  closes_agency boolean not null,
  confirmed_at timestamptz,
  next_try_at timestamptz not null,
  primary key (member_id, agency_id),
  foreign key (member_id, agency_id) references members
);
call isolate('deletion_requests');

-- salver_app cannot update audit_log. For erasure only, this function clears the reasons about
-- erased members of the current agency, and replaces matches of `pattern` in its other reasons.
create function redact_audit_reasons(pattern text, replacement text) returns void
language sql security definer
begin atomic
  update audit_log set reason = ''
    where agency_id = current_agency() and reason <> ''
      and member_id in (
        select id from members where agency_id = current_agency() and erased_at is not null
      );
  update audit_log set reason = regexp_replace(reason, pattern, replacement, 'gi')
    where agency_id = current_agency() and reason <> '' and reason ~* pattern;
end;
revoke execute on function redact_audit_reasons from public;
grant execute on function redact_audit_reasons to salver_app;
