-- A way into an account. It is known by issuer and subject, never by the e-mail claim.
create table sign_in_methods (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  -- The provider's id in the settings, or 'email'.
  provider text not null,
  issuer text not null,
  subject text not null,
  email text,
  email_vouched boolean not null default false,
  -- Apple's refresh token, kept only to be revoked when the method goes.
  revocable_token text,
  created_at timestamptz not null,
  unique (issuer, subject)
);
create index on sign_in_methods (account_id);
create index on sign_in_methods (email);

create type relay_stage as enum ('sent', 'returning', 'returned', 'traded');

-- One journey to a sign-in provider and back. Each stage can be left once.
create table sign_in_relays (
  state text primary key,
  stage relay_stage not null,
  provider text not null,
  nonce text not null unique,
  verifier text not null,
  return_url text not null,
  app_state text not null,
  app_challenge text not null,
  code_hash text unique,
  -- What the provider answered, sealed.
  answer text,
  expires_at timestamptz not null
);

create table mailed_codes (
  -- A keyed hash of the address and of what the code is for.
  purpose text primary key,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz not null
);

-- Counts of tries that hold across server processes.
create table throttles (
  key text primary key,
  tries integer not null,
  expires_at timestamptz not null
);
grant select, insert, update on throttles to salver_app;

-- Accounts that have lost a membership, and are deleted unless they have another.
create table released_accounts (
  account_id uuid not null references accounts on delete cascade
);
grant insert on released_accounts to salver_app;

create table tokens_to_revoke (
  token text primary key,
  provider text not null,
  next_try_at timestamptz not null,
  expires_at timestamptz not null
);

create table invites (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency() references agencies,
  code text not null unique,
  role member_role not null check (role <> 'manager'),
  -- Set on a personal invite, which attaches an account to this existing record.
  member_id uuid,
  max_uses integer not null default 1,
  uses integer not null default 0 check (uses <= max_uses),
  -- The address that it was mailed to, until it is used or revoked.
  sent_to text,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  revoked_at timestamptz,
  primary key (id, agency_id),
  foreign key (member_id, agency_id) references members
);
create index on invites (expires_at);
create index on invites (agency_id, member_id);
call isolate('invites');
