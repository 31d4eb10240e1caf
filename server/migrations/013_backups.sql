-- One row for each backup attempt. It has no agency_id, since a backup covers the whole database.
create table backup_runs (
  id bigint generated always as identity primary key,
  started_at timestamptz not null,
  -- Null if the attempt failed.
  size_bytes bigint,
  failure_cause text check (failure_cause in ('directory', 'dump')),
  check ((size_bytes is null) <> (failure_cause is null))
);

-- The erasure log beside the backups is compared with these rows every few seconds.
create index members_erased on members (id, agency_id) where erased_at is not null;
