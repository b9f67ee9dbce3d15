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
  created_at timestamptz not null,
  client_id text,
  -- The calendar days that it touches at the pin, as days since 1970.
  first_day integer not null,
  last_day integer not null,
  -- Keeps the past out of the map's index. Queries still check the end against the clock.
  listed boolean not null default true,
  week smallint generated always as (first_day / 7) stored,
  band smallint generated always as (floor(lat * 2)) stored,
  unique (host_id, client_id)
);
-- A view is one range of longitude in each week and half-degree band, answered without reading the table.
create index activities_on_map on activities (week, band, lng, start_at, first_day)
  include (lat, end_at, last_day, category, host_id, id) where listed;
create index on activities (end_at) where listed;

-- The listed activities of each square degree, once under their category and once under '', for wide views.
create table activity_tiles (
  category text not null,
  south integer not null,
  west integer not null,
  count integer not null,
  lat_sum double precision not null,
  lng_sum double precision not null,
  primary key (category, south, west)
);

-- Its argument is 1 or -1. Tiles are taken in order, against deadlock.
create function tally_activities() returns trigger language plpgsql as $$
declare
  sign constant integer := tg_argv[0];
begin
  insert into activity_tiles as tile
    select heading, floor(lat), floor(lng), sign * count(*), sign * sum(lat), sign * sum(lng)
    from changed, unnest(array[category, '']) heading where listed group by 1, 2, 3 order by 1, 2, 3
  on conflict (category, south, west) do update set (count, lat_sum, lng_sum) =
    (tile.count + excluded.count, tile.lat_sum + excluded.lat_sum, tile.lng_sum + excluded.lng_sum);
  return null;
end $$;
create trigger tally_insert after insert on activities referencing new table as changed
  execute function tally_activities('1');
create trigger tally_update_from after update on activities referencing old table as changed
  execute function tally_activities('-1');
create trigger tally_update_to after update on activities referencing new table as changed
  execute function tally_activities('1');
create trigger tally_delete after delete on activities referencing old table as changed
  execute function tally_activities('-1');

create table participations (
  activity_id text collate "C" not null references activities on delete cascade,
  user_id text collate "C" not null references users on delete cascade,
  joined_at timestamptz not null,
  primary key (activity_id, user_id)
);
create index on participations (user_id, activity_id);

create table removed_guests (
  activity_id text collate "C" not null references activities on delete cascade,
  user_id text collate "C" not null references users on delete cascade,
  primary key (activity_id, user_id)
);
create index on removed_guests (user_id);

-- Outlives leaving, for a day, so that leaving does not reset the daily limit on joins.
create table recent_joins (
  user_id text collate "C" not null references users on delete cascade,
  activity_id text collate "C" not null,
  joined_at timestamptz not null,
  primary key (user_id, activity_id)
);
create index on recent_joins (joined_at);
`;
