export const notices = `
alter table messages add system boolean not null default false;
-- It rings only for the caller, from whom the callee has inherited a block.
alter table call_sessions add unheard boolean not null default false;

alter table conversation_members
  -- The minute of the last message that reached this member. A finer time would cost a write for every message.
  add active_at timestamptz not null default 'epoch',
  -- Since when unread messages have waited for a digest. Null while none wait.
  add mail_at timestamptz;
update conversation_members member set active_at = date_trunc('minute', c.last_message_at)
  from conversations c where c.id = member.conversation_id and c.last_message_at is not null;
drop index conversation_members_user_id_idx;
create index on conversation_members (user_id, active_at, conversation_id);
create index on conversation_members (mail_at) where mail_at is not null;

-- A row is one subject, such as one driver who joined, so that a block or a deletion takes only that one away.
alter table notices
  add merged_into text,
  add revision integer not null default 0,
  -- Orders a driver's notices of one instant.
  add turn integer not null default 0,
  add details jsonb not null default '{}',
  -- The reader did not know the host, so a block with the host must not make it vanish.
  add as_stranger boolean not null default false,
  -- The mail queue: since when its mail has waited. A further change moves that on, up to mail_by.
  add mail_at timestamptz,
  add mail_by timestamptz,
  add mailed boolean not null default false;
update notices set details = jsonb_build_object('activity',
    jsonb_build_object('title', a.title, 'category', a.category, 'startAt', a.start_at, 'timeZone', a.time_zone))
  from activities a where a.id = activity_id;
create index on notices (user_id, kind) where not read;
create index on notices (mail_at) where mail_at is not null;

-- No mail on the topic may go to the driver before free_at: one is being sent, has failed, or has gone lately.
create table mailings (
  user_id text collate "C" not null references users on delete cascade,
  topic text not null,
  free_at timestamptz not null,
  primary key (user_id, topic)
);
create index on mailings (free_at);

create table report_mails (
  user_id text collate "C" primary key references users on delete cascade,
  mail_at timestamptz not null
);

-- These two would redraw a plan, so they have tables of their own, which backups leave out.
create table plan_notices (
  like notices including all,
  plan_id text collate "C" not null references plans on delete cascade,
  foreign key (user_id) references users on delete cascade,
  foreign key (activity_id) references activities on delete cascade,
  unique (user_id, activity_id)
);
create index on plan_notices (plan_id);
create table plan_mailings (like mailings including all, foreign key (user_id) references users on delete cascade);

-- Each process vouches here for the connected drivers for whom a mail waits.
create table presences (
  user_id text collate "C" primary key references users on delete cascade,
  seen_at timestamptz not null
);
`;
