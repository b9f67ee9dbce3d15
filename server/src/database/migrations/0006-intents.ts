export const intents = `
-- The highest number that each session has used for each subject, and whether that change was applied.
create table intents (
  session_id text not null references sessions on delete cascade,
  subject text not null,
  number double precision not null,
  applied boolean not null,
  primary key (session_id, subject)
);
`;
