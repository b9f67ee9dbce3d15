export const activities = `
create table activities (
  id text collate "C" primary key,
  host_id text collate "C" references users on delete set null,
  title text not null,
  description text not null,
  category text not null,
  lat double precision not null,
  lng double precision not null,
  place_label text not null,
  time_zone text not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  cap integer,
  -- Scheduled, live and ended follow from the clock, so only an early close is stored.
  closed_as text check (closed_as in ('cancelled', 'removed')),
  closed_at timestamptz,
  chat_group_id text not null unique references conversations,
  created_at timestamptz not null
);

create table participations (
  activity_id text collate "C" not null references activities on delete cascade,
  user_id text collate "C" not null references users on delete cascade,
  joined_at timestamptz not null,
  primary key (activity_id, user_id)
);
create index on participations (user_id, activity_id);
`;
