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
create index on notices (activity_id);
create index on notices (person_id);

create table reports (
  id text primary key,
  reporter_id text collate "C" not null references users on delete cascade,
  target_type text not null,
  target_id text not null,
  reason text not null,
  state text not null,
  created_at timestamptz not null
);

create table deletion_requests (
  user_id text collate "C" primary key,
  requested_at timestamptz not null,
  completed_at timestamptz
);
`;
