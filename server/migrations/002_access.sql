create table invites (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency() references agencies,
  code text not null unique,
  role member_role not null check (role <> 'manager'),
  -- Set on a personal invite, which attaches an account to this existing record.
  member_id uuid,
  max_uses integer not null default 1,
  uses integer not null default 0 check (uses <= max_uses),
  created_at timestamptz not null,
  expires_at timestamptz not null,
  revoked_at timestamptz,
  primary key (id, agency_id),
  foreign key (member_id, agency_id) references members
);
call isolate('invites');
