export const accounts = `
-- Ids compare by their bytes, whatever the database's locale.
create table users (
  id text collate "C" primary key,
  email text unique,
  display_name text not null default '',
  photo_id text,
  bio text not null default '',
  interests text[] not null default '{}',
  truck_type text,
  visibility text not null default 'hidden' check (visibility in ('hidden', 'radius', 'all')),
  radius_km integer not null default 25 check (radius_km between 3 and 50),
  visible_until timestamptz,
  status text not null default 'active' check (status in ('active', 'suspended', 'deleting')),
  created_at timestamptz not null
);
create index on users (id) where status = 'suspended';

create table photos (
  id text primary key,
  user_id text collate "C" not null unique references users on delete cascade,
  small bytea not null,
  large bytea not null
);

-- A session's id is the hash of its token.
create table sessions (
  id text primary key,
  user_id text collate "C" not null references users on delete cascade,
  created_at timestamptz not null
);
create index on sessions (user_id);

create table sign_in_mails (
  token_hash text primary key,
  email text not null,
  code_hash text not null,
  tries integer not null default 0,
  expires_at timestamptz not null
);
create index on sign_in_mails (email);
create index on sign_in_mails (expires_at);

-- Keyed hashes of what an account has signed in with. A deleted account keeps its own until it is erased, so that a
-- report can still lead to a suspension, and a fresh account may hold the same ones meanwhile.
create table identities (
  hash text not null,
  user_id text collate "C" not null references users on delete cascade,
  primary key (hash, user_id)
);
create index on identities (user_id);

create table identity_key (secret text not null);
insert into identity_key values (gen_random_uuid()::text || gen_random_uuid()::text);

create table spent_nonces (
  hash text primary key,
  useless_at timestamptz not null
);
create index on spent_nonces (useless_at);

-- A token is due to be revoked from revoke_at, which is null while its account lives.
create table apple_tokens (
  identity_hash text primary key,
  user_id text collate "C" not null references users on delete cascade,
  refresh_token text not null,
  revoke_at timestamptz
);
create index on apple_tokens (user_id);
create index on apple_tokens (revoke_at) where revoke_at is not null;
`;
