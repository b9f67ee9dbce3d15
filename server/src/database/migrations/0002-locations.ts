export const locations = `
create table locations (
  user_id text collate "C" primary key references users on delete cascade,
  lat double precision not null,
  lng double precision not null,
  updated_at timestamptz not null
);
`;
