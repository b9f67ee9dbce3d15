export const audiences = `
alter table activities
  add revision integer not null default 0,
  add audience text not null default 'anyone',
  -- When it last stopped naming its host to everybody.
  add public_until timestamptz,
  add meeting_note text not null default '',
  add cancel_reason text not null default '',
  add cancelled_by_host boolean not null default false,
  -- Whether the host wrote the label. Null in rows from before this column.
  add own_label boolean;

-- What has passed between an activity and a driver who is not its host.
create table activity_standings (
  activity_id text collate "C" not null references activities on delete cascade,
  user_id text collate "C" not null references users on delete cascade,
  -- They could once see who hosts it.
  knows_host boolean not null default false,
  has_joined boolean not null default false,
  hosted_instead boolean not null default false,
  -- An ask across a block is unheard.
  ask text check (ask in ('waiting', 'unheard', 'declined')),
  asked_at timestamptz,
  times_asked integer not null default 0,
  -- One of their asks has reached the host.
  was_heard boolean not null default false,
  invited_by text check (invited_by in ('host', 'guest')),
  primary key (activity_id, user_id)
);
create index on activity_standings (user_id, activity_id);

insert into activity_standings (activity_id, user_id, knows_host, has_joined)
  select activity_id, user_id, true, bool_or(has_joined) from (
    select activity_id, user_id, true as has_joined from participations
    union all select activity_id, user_id, true from recent_joins
    union all select id, blocked_id, false from activities a join blocks b on blocker_id = host_id
      where listed and b.created_at >= a.created_at
    union all select id, blocker_id, false from activities a join blocks b on blocked_id = host_id
      where listed and b.created_at >= a.created_at
  ) met join activities on id = activity_id where user_id <> host_id group by 1, 2;

-- The key is kept as it is, since sharing again must give the same link.
create table links (
  key text collate "C" primary key,
  activity_id text collate "C" unique references activities on delete cascade,
  owner_id text collate "C" unique references users on delete cascade,
  check ((activity_id is null) <> (owner_id is null))
);

-- The drivers who have opened a link.
create table link_holders (
  key text collate "C" not null references links on delete cascade,
  user_id text collate "C" not null references users on delete cascade,
  primary key (key, user_id)
);
create index on link_holders (user_id, key);

create table withdrawn_publications (
  host_id text collate "C" not null references users on delete cascade,
  client_id text not null,
  primary key (host_id, client_id)
);

drop index activities_on_map;
create index activities_on_map on activities (week, band, lng, start_at, first_day)
  include (lat, end_at, last_day, category, host_id, id, audience) where listed;
-- A wide view counts its last, partial day from this.
create index activities_by_day on activities (((start_at at time zone 'UTC')::date - '1970-01-01'), start_at)
  include (lat, lng, end_at, first_day, last_day, category, host_id, id, audience) where listed;
create index on activities (host_id) where listed;
-- Finds those that were taken off the map by a clock that ran ahead.
create index activities_past on activities (end_at) where not listed and closed_as is null;

-- The listed activities of each tile, once under their category and once under '', for wide views. Tiles with a side
-- of 1 degree hold all days together, as day 0. Those of 4 degrees are split by day.
drop table activity_tiles;
create table activity_tiles (
  side integer not null,
  category text collate "C" not null,
  -- In UTC, as days since 1970.
  start_day integer not null,
  south integer not null,
  west integer not null,
  first_day integer not null,
  last_day integer not null,
  audience text collate "C" not null,
  count integer not null,
  lat_sum double precision not null,
  lng_sum double precision not null,
  primary key (side, category, start_day, south, west, first_day, last_day, audience)
);

-- Its argument is 1 or -1. Tiles are taken in order, against deadlock.
create or replace function tally_activities() returns trigger language plpgsql as $$
declare
  sign constant integer := tg_argv[0];
begin
  ${tally('changed', 'sign')};
  return null;
end $$;
${tally('activities', '1')};

update activities set cancelled_by_host = true
  where closed_as = 'cancelled' and host_id in (select id from users where status = 'active');
`;

function tally(table: string, sign: string): string {
  return `insert into activity_tiles as tile
    select side, heading, days.start_day, floor(lat / side) * side, floor(lng / side) * side, days.first_day,
      days.last_day, audience, ${sign} * count(*), ${sign} * sum(lat), ${sign} * sum(lng)
    from ${table} activity, unnest(array[category, '']) heading,
      lateral (values (1, 0, 0, 0), (4, floor(date_part('epoch', start_at) / 86400), activity.first_day, activity.last_day))
        days (side, start_day, first_day, last_day)
    where listed group by 1, 2, 3, 4, 5, 6, 7, 8 order by 1, 2, 3, 4, 5, 6, 7, 8
  on conflict on constraint activity_tiles_pkey do update set (count, lat_sum, lng_sum) =
    (tile.count + excluded.count, tile.lat_sum + excluded.lat_sum, tile.lng_sum + excluded.lng_sum)`;
}
