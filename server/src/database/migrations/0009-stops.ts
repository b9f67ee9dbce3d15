export const stops = `
-- Each import gets a new id, by which a process knows that its copy of the stops is old.
create table stop_sources (
  id text primary key,
  name text not null unique,
  credit text,
  imported_at timestamptz not null
);

-- Each source's rows are kept unmerged, so that removing one source leaves the others whole.
create table stops (
  source_id text not null references stop_sources on delete cascade,
  position integer not null,
  kind text not null check (kind in ('fuel', 'services', 'rest_area', 'parking', 'exit')),
  name text not null,
  brand text,
  ref text,
  road text,
  town text,
  region text,
  nearest_town text,
  lat double precision not null,
  lng double precision not null,
  primary key (source_id, position)
);
`;
