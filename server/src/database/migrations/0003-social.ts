export const social = `
create table blocks (
  blocker_id text collate "C" not null references users on delete cascade,
  blocked_id text collate "C" not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id)
);
create index on blocks (blocked_id, blocker_id);

create table friend_requests (
  id text primary key,
  from_id text collate "C" not null references users on delete cascade,
  to_id text collate "C" not null references users on delete cascade,
  state text not null,
  created_at timestamptz not null
);
create index on friend_requests (from_id, to_id);
create index on friend_requests (to_id, from_id);
create unique index on friend_requests (least(from_id, to_id), greatest(from_id, to_id)) where state = 'pending';

create table friendships (
  user_a text collate "C" not null references users on delete cascade,
  user_b text collate "C" not null references users on delete cascade,
  since timestamptz not null,
  primary key (user_a, user_b),
  check (user_a < user_b)
);
create index on friendships (user_b, user_a);

create table conversations (
  id text primary key,
  kind text not null,
  -- The pair of a direct conversation, which outlives their friendship.
  user_a text collate "C" references users on delete cascade,
  user_b text collate "C" references users on delete cascade,
  last_seq integer not null default 0,
  last_message_at timestamptz,
  -- Rises when a member leaves, so that a message on its way can tell that its audience is out of date.
  departures integer not null default 0,
  unique (user_a, user_b)
);
create index on conversations (user_b);

create table conversation_members (
  conversation_id text not null references conversations on delete cascade,
  user_id text collate "C" not null references users on delete cascade,
  read_seq integer not null default 0,
  primary key (conversation_id, user_id)
);
create index on conversation_members (user_id);

create table messages (
  id text primary key,
  conversation_id text not null references conversations on delete cascade,
  seq integer not null,
  sender_id text collate "C" not null references users on delete cascade,
  client_id text not null,
  body text not null,
  sent_at timestamptz not null,
  unique (conversation_id, seq),
  unique (sender_id, client_id)
);

create table call_sessions (
  id text primary key,
  caller_id text collate "C" not null references users on delete cascade,
  callee_id text collate "C" not null references users on delete cascade,
  media text not null,
  state text not null,
  started_at timestamptz not null,
  ended_at timestamptz
);
create index on call_sessions (caller_id);
create index on call_sessions (callee_id);
create index on call_sessions (ended_at);

-- One row for each party of an active call. The key is what keeps a driver to one call.
create table call_seats (
  user_id text collate "C" primary key references users on delete cascade,
  call_id text not null references call_sessions on delete cascade,
  -- The device that called or answered. Null while the callee's devices ring.
  session_id text,
  seen_at timestamptz not null
);
create index on call_seats (call_id);
`;
