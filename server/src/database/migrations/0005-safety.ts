export const safety = `
create table notices (
  id text primary key,
  user_id text collate "C" not null references users on delete cascade,
  kind text not null,
  activity_id text collate "C" references activities on delete cascade,
  person_id text collate "C" references users on delete cascade,
  read boolean not null default false,
  created_at timestamptz not null
);
create index on notices (user_id, created_at);
create index on notices (created_at);
create index on notices (activity_id);
create index on notices (person_id);

create table reports (
  id text primary key,
  reporter_id text collate "C" not null references users on delete cascade,
  author_id text collate "C" not null references users on delete cascade,
  target_type text not null check (target_type in ('user', 'activity', 'message')),
  target_id text not null,
  reason text not null,
  evidence text not null,
  state text not null check (state in ('open', 'actioned', 'dismissed')),
  created_at timestamptz not null
);
create index on reports (reporter_id, target_id);
create index on reports (author_id);
create index on reports (created_at) where state = 'open';

-- The record outlives the people in it, but not their ids.
create table moderation_actions (
  id text primary key,
  moderator_id text collate "C" references users on delete set null,
  action text not null check (action in ('dismiss', 'remove', 'suspend', 'lift')),
  subject_id text collate "C" references users on delete set null,
  report_id text references reports on delete set null,
  created_at timestamptz not null
);
create index on moderation_actions (moderator_id);
create index on moderation_actions (subject_id);
create index on moderation_actions (report_id);

-- The identities of one driver share a case, and are lifted together.
create table suspensions (
  identity_hash text primary key,
  case_id text not null
);
create index on suspensions (case_id);

create table deletion_requests (
  user_id text collate "C" primary key,
  requested_at timestamptz not null,
  completed_at timestamptz
);
create index on deletion_requests (requested_at) where completed_at is null;
`;
