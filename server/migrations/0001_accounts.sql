create table users (
  id uuid primary key,
  email text not null,
  units text not null,
  location_mode text not null,
  city text,
  lat double precision,
  lon double precision,
  time_zone text not null,
  currency text not null,
  -- The last version number given to any of this user's records.
  sync_version bigint not null default 0,
  deletion_requested_at timestamptz,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
-- An address can sign up again while its deleted account waits to be purged.
create unique index users_email_index on users (email) where deletion_requested_at is null;

create table sign_in_tokens (
  token_hash text primary key,
  email text not null,
  ip_address text not null,
  expires_at timestamptz not null,
  used_at timestamptz
);
create index sign_in_tokens_email_index on sign_in_tokens (email, expires_at);
create index sign_in_tokens_ip_address_index on sign_in_tokens (ip_address, expires_at);

create table sessions (
  id uuid primary key,
  token_hash text not null unique,
  -- Null after the account is purged, so that a device that was offline still learns of the deletion.
  user_id uuid references users on delete set null,
  expires_at timestamptz not null
);
create index sessions_user_id_index on sessions (user_id);

create table daily_quotas (
  user_id uuid not null references users on delete cascade,
  name text not null,
  used_count integer not null,
  started_at timestamptz not null,
  resets_at timestamptz not null,
  primary key (user_id, name)
);
