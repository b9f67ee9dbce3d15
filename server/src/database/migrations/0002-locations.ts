export const locations = `
create table locations (
  user_id text collate "C" primary key references users on delete cascade,
  lat double precision not null,
  lng double precision not null,
  updated_at timestamptz not null,

  -- The point as a unit vector, and its tenth of a degree of latitude.
  x double precision not null generated always as (cosd(lat) * cosd(lng)) stored,
  y double precision not null generated always as (cosd(lat) * sind(lng)) stored,
  z double precision not null generated always as (sind(lat)) stored,
  band integer not null generated always as (floor(lat * 10)) stored,

  -- Copied from users by the triggers below, so that a search reads one index and nothing else.
  -- The reach is 0 for a driver whom nobody may find, and null for no limit of the driver's own.
  reach_km integer,
  visible_until timestamptz,
  interest_mask integer not null
);

-- One search index for everybody, and one for each interest, so that a rare one is found without reading past the rest.
do $$
declare
  definition text := 'on locations (band, lng)
    include (x, y, z, updated_at, reach_km, interest_mask, visible_until, user_id) where reach_km is distinct from 0';
begin
  execute 'create index locations_search ' || definition;
  for place in 0..23 loop
    execute format('create index locations_search_%s %s and interest_mask & %s <> 0', place, definition, 1 << place);
  end loop;
end $$;
create index on locations (updated_at);

-- In the order of INTERESTS. A new interest needs a migration that replaces this function and adds its index.
-- In PL/pgSQL, since a function in SQL would be planned again for each location that is written.
create function interest_mask(picked text[]) returns integer language plpgsql immutable as $$
declare
  known constant text[] := array[
    'coffee', 'cooking', 'barbecue', 'fitness', 'walking', 'running', 'cycling', 'fishing', 'hunting', 'sports',
    'motorsport', 'music', 'movies', 'gaming', 'cards', 'reading', 'podcasts', 'photography', 'pets', 'family', 'faith',
    'mechanics', 'business', 'languages'
  ];
  interest text;
  mask integer := 0;
begin
  foreach interest in array picked loop
    mask := mask | coalesce(1 << (array_position(known, interest) - 1), 0);
  end loop;
  return mask;
end $$;

-- The lock keeps a first location from being stored with a mode that is being changed at that moment.
create function copy_visibility() returns trigger language plpgsql as $$
begin
  select
    case
      when status <> 'active' or display_name = '' or interests = '{}' or visibility = 'hidden' then 0
      when visibility = 'radius' then radius_km
    end,
    visible_until,
    interest_mask(interests)
  into new.reach_km, new.visible_until, new.interest_mask
  from users where id = new.user_id for share;
  return new;
end $$;
create trigger copy_visibility before insert or update on locations
  for each row execute function copy_visibility();

create function refresh_location() returns trigger language plpgsql as $$
begin
  update locations set updated_at = updated_at where user_id = new.id;
  return null;
end $$;
create trigger refresh_location
  after update of status, display_name, interests, visibility, radius_km, visible_until on users
  for each row execute function refresh_location();
`;
