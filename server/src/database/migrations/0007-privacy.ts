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

-- Where "Only at this stop" was turned on. Kept here, it is erased with the point and stays out of backups.
alter table locations add stop_lat double precision, add stop_lng double precision;
`;
