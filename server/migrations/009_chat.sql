create type conversation_type as enum ('direct', 'group');

create table conversations (
  id uuid not null default gen_random_uuid(),
  agency_id uuid not null default current_agency() references agencies,
  type conversation_type not null,
  -- Set for custom groups only. Other conversations use the event's or the peer's name.
  name text not null default '',
  event_id uuid unique,
  -- The two member ids, sorted, so that two members have at most one direct conversation.
  member_pair uuid[] unique,
  key_version integer not null default 0,
  -- False if the next sender must create a new key version.
  key_active boolean not null default false,
  last_position integer not null default 0,
  -- The time of the last message, or the creation time of a custom group with no messages.
  last_activity_at timestamptz,
  -- Set while there are messages that the unread notice job has not yet checked.
  unchecked_since timestamptz,
  primary key (id, agency_id),
  foreign key (event_id, agency_id) references events on delete cascade,
  check ((type = 'direct') = (member_pair is not null))
);
create index on conversations (unchecked_since) where unchecked_since is not null;
call isolate('conversations');

create table conversation_members (
  conversation_id uuid not null,
  member_id uuid not null,
  agency_id uuid not null default current_agency(),
  read_position integer not null default 0,
  -- The latest message that the member was notified of as unread, and when.
  notified_position integer not null default 0,
  notified_at timestamptz,
  primary key (conversation_id, member_id, agency_id),
  foreign key (conversation_id, agency_id) references conversations on delete cascade,
  foreign key (member_id, agency_id) references members
);
create index on conversation_members (member_id);
call isolate('conversation_members');

-- Each version of a conversation's key, wrapped for each member. A row is pending while
-- cipher_text is null.
create table conversation_keys (
  conversation_id uuid not null,
  member_id uuid not null,
  version integer not null,
  agency_id uuid not null default current_agency(),
  -- A copy, so that the row stays usable after the wrapper's key reset or erasure.
  wrapper_public_key text,
  nonce text,
  cipher_text text,
  primary key (conversation_id, member_id, version),
  foreign key (conversation_id, member_id, agency_id)
    references conversation_members on delete cascade,
  foreign key (member_id, agency_id) references members,
  check (num_nulls(wrapper_public_key, nonce, cipher_text) in (0, 3))
);
create index conversation_keys_pending on conversation_keys (agency_id, conversation_id)
  where cipher_text is null;
call isolate('conversation_keys');

create table messages (
  id uuid not null,
  agency_id uuid not null default current_agency(),
  conversation_id uuid not null,
  position integer not null,
  sender_id uuid not null,
  key_version integer not null,
  nonce text not null,
  cipher_text text not null,
  sent_at timestamptz not null,
  primary key (id, agency_id),
  unique (conversation_id, position),
  foreign key (conversation_id, agency_id) references conversations on delete cascade,
  foreign key (sender_id, agency_id) references members
);
create index on messages (sender_id, sent_at);
call isolate('messages', 'select, insert, delete');

-- A member's private key in transit to another device, encrypted under a link code that the
-- server never receives.
create table device_links (
  member_id uuid not null,
  agency_id uuid not null default current_agency(),
  lookup_key text not null,
  nonce text not null,
  cipher_text text not null,
  expires_at timestamptz not null,
  primary key (member_id, agency_id),
  foreign key (member_id, agency_id) references members
);
call isolate('device_links');
