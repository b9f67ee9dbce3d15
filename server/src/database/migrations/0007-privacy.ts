export const privacy = `
-- Of private places the server knows that there are some, and never where.
alter table users
  add revision integer not null default 0,
  add hide_on_departure boolean not null default false,
  add wide_blur boolean not null default false,
  add has_private_places boolean not null default false,
  add private_places_added integer not null default 0,
  add units text not null default 'km' check (units in ('km', 'mi')),
  add mail_notices boolean not null default true,
  add notify_messages boolean not null default true,
  add notify_friends boolean not null default true,
  add notify_activities boolean not null default true;

-- Nearby fetches up to 100 profiles by id, which a hash index finds in half the time of the primary key.
create index on users using hash (id);

-- Rises with what Nearby shows of the driver. With its copy, the search alone tells whether a kept profile is current.
alter table users add card_version integer not null default 0;
alter table locations add card_version integer not null default 0;

create function raise_card_version() returns trigger language plpgsql as $$
begin
  new.card_version := old.card_version + 1;
  return new;
end $$;
create trigger raise_card_version before update of display_name, photo_id, interests, truck_type on users
  for each row execute function raise_card_version();
create trigger refresh_card_version after update of photo_id, truck_type on users
  for each row execute function refresh_location();

create function copy_card_version() returns trigger language plpgsql as $$
begin
  select card_version into new.card_version from users where id = new.user_id for share;
  return new;
end $$;
create trigger copy_card_version before insert or update on locations for each row execute function copy_card_version();

do $$
declare
  search record;
begin
  for search in select indexname, indexdef from pg_indexes
    where schemaname = current_schema() and indexname like 'locations_search%' order by indexname
  loop
    execute format('drop index %I', search.indexname);
    execute replace(search.indexdef, 'user_id)', 'card_version, user_id)');
  end loop;
end $$;

-- Where "Only at this stop" was turned on. Kept here, it is erased with the point and stays out of backups.
alter table locations add stop_lat double precision, add stop_lng double precision;

alter table friend_requests add settled_at timestamptz;
update friend_requests set settled_at = created_at where state in ('declined', 'cancelled');
create index on friend_requests (from_id, created_at) where state = 'pending';
create index on friend_requests (to_id, created_at) where state = 'pending';

-- Sorts without regard to case and accents. The embedded database has no collation that does.
create function sort_name(name text) returns text language sql immutable
  return left(lower(regexp_replace(normalize(name, nfkd), '[\\u0300-\\u036f]', '', 'g')), 60);

-- Copied from users by the triggers below, so that a page of friends reads only that page's profiles.
alter table friendships add name_a text collate "C" not null default '', add name_b text collate "C" not null default '';

create function name_friends() returns trigger language plpgsql as $$
begin
  select sort_name(display_name) into new.name_a from users where id = new.user_a;
  select sort_name(display_name) into new.name_b from users where id = new.user_b;
  return new;
end $$;
create trigger name_friends before insert or update on friendships for each row execute function name_friends();

create function refresh_friendships() returns trigger language plpgsql as $$
begin
  update friendships set since = since where user_a = new.id or user_b = new.id;
  return null;
end $$;
create trigger refresh_friendships after update of display_name on users
  for each row when (old.display_name <> new.display_name) execute function refresh_friendships();

update friendships set since = since;
create index on friendships (user_a, name_b, user_b);
create index on friendships (user_b, name_a, user_a);
`;
