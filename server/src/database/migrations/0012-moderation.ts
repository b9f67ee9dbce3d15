export const moderation = `
-- A session that is already there counts as used at the upgrade.
alter table sessions add column used_at timestamptz not null default now();
create index on sessions (used_at);

-- The blocked driver's name as the blocker last saw it.
alter table blocks add column name_seen text not null default '';
update blocks set name_seen = display_name from users where users.id = blocked_id;

-- Gives the accounts that are already there the identities of their mailbox, as mailboxSpellings and identityHash do.
-- HMAC (RFC 2104) is spelled out, since pgcrypto may be missing. The secret is longer than a block, so it is hashed.
with padded as (select sha256(convert_to(secret, 'utf8')) || decode(repeat('00', 32), 'hex') as key from identity_key),
pads as materialized (
  select string_agg(set_byte('0', 0, get_byte(key, n) # 54), '' order by n) as inner_pad,
    string_agg(set_byte('0', 0, get_byte(key, n) # 92), '' order by n) as outer_pad
  from padded, generate_series(0, 63) n
),
parts as (
  select id, email, regexp_replace(split_part(email, '@', 1), '(?<=.)[+].*', '') as name, split_part(email, '@', 2) as domain
  from users
)
insert into identities (hash, user_id)
  select translate(encode(sha256(outer_pad || sha256(inner_pad || convert_to('email ' || spelling, 'utf8'))), 'base64'), '+/=', '-_'), id
  from pads, parts, unnest(array[
    name || '@' || domain,
    case when domain in ('gmail.com', 'googlemail.com') then replace(name, '.', '') || '@gmail.com' end
  ]) spelling
  where spelling <> email
on conflict do nothing;

-- The identities of a blocked driver, through which their other accounts inherit the block. They outlive the account.
create table blocked_identities (
  blocker_id text collate "C" not null references users on delete cascade,
  blocked_id text collate "C" references users on delete set null,
  hash text not null,
  unique (blocker_id, hash, blocked_id)
);
create index on blocked_identities (hash, blocker_id);
create index on blocked_identities (blocked_id);
insert into blocked_identities
  select blocker_id, blocked_id, hash from blocks join identities theirs on theirs.user_id = blocked_id
  where not exists (select from identities where user_id = blocker_id and hash = theirs.hash);

-- What a driver could read of another, up to last_seq, before losing sight of them. It can still be reported.
create table closed_chats (
  id text primary key default gen_random_uuid()::text,
  user_id text collate "C" not null references users on delete cascade,
  other_id text collate "C" not null references users on delete cascade,
  conversation_id text not null references conversations on delete cascade,
  last_seq integer not null,
  name_seen text not null,
  closed_at timestamptz not null,
  -- False for the guests of a group that closed as a whole, which is listed once, under its host.
  listed boolean not null default true,
  unique (user_id, other_id, conversation_id)
);
create index on closed_chats (other_id);
create index on closed_chats (conversation_id);
create index on closed_chats (closed_at);
-- The name that a driver last saw of one who had blocked them by now is not known.
insert into closed_chats (user_id, other_id, conversation_id, last_seq, name_seen, closed_at)
  select side.user_id, side.other_id, c.id, c.last_seq, '', min(blocks.created_at)
  from blocks join conversations c on c.user_a = least(blocker_id, blocked_id) and c.user_b = greatest(blocker_id, blocked_id),
    lateral (values (blocker_id, blocked_id), (blocked_id, blocker_id)) side (user_id, other_id)
  group by side.user_id, side.other_id, c.id;

alter table reports add column verdicts text[] not null default '{}';
update reports set verdicts = array(select action from moderation_actions where report_id = reports.id) where state <> 'open';
create index on reports (target_id);

-- A copy of a reported driver's photo, kept while the report is open.
create table report_photos (
  report_id text not null references reports on delete cascade,
  photo_id text not null,
  image bytea not null,
  primary key (report_id, photo_id)
);

-- The hash of each bio that a moderator has removed, so that a form which still holds it does not publish it again.
create table removed_bios (
  user_id text collate "C" not null references users on delete cascade,
  hash text not null,
  primary key (user_id, hash)
);
`;
