-- One row for each backup attempt. It has no agency_id, since a backup covers the whole database.
create table backup_runs (
  id bigint generated always as identity primary key,
  started_at timestamptz not null,
  -- Null if the attempt failed.
  size_bytes bigint,
  failure_cause text check (failure_cause in ('directory', 'dump')),
  check ((size_bytes is null) <> (failure_cause is null))
);
