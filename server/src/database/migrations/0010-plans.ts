export const plans = `
-- Backups leave out the rows of every table whose name starts with "plan".
create table plans (
  id text collate "C" primary key,
  user_id text collate "C" not null references users on delete cascade,
  places json not null,
  path json not null,
  km integer not null,
  -- Days since 1970, on the calendar at each pin.
  first_day integer not null,
  last_day integer not null,
  -- The square degrees that its corridor touches.
  squares integer[] not null,
  erase_at timestamptz not null
);
create index on plans (user_id);
create index on plans using gin (squares);
create index on plans (last_day, first_day);
create index on plans (erase_at);

-- Every activity that has been on a run, so that none is announced twice. "listed" says whether it still is.
create table plan_matches (
  activity_id text collate "C" not null,
  plan_id text collate "C" not null references plans on delete cascade,
  listed boolean not null,
  primary key (activity_id, plan_id)
);
create index on plan_matches (plan_id);

-- Activities that have changed since they were last held against the plans. It has no key that a host's request
-- could wait on while the matching is under way, since that wait would tell how many plans there are.
create table plan_queue (
  id text collate "C" primary key,
  activity_id text collate "C" not null,
  changed_at timestamptz not null
);
create index on plan_queue (changed_at);
`;
