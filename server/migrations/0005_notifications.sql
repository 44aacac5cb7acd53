-- One token per session, so that signing out removes the device's token.
create table push_tokens (
  session_id uuid primary key references sessions on delete cascade,
  user_id uuid not null references users on delete cascade,
  token text not null unique,
  platform text not null,
  updated_at timestamptz not null
);
create index push_tokens_user_id_index on push_tokens (user_id);

-- The local date of each user's latest weekly reminder.
create table weekly_reminders (
  user_id uuid primary key references users on delete cascade,
  date date not null
);

alter table notification_prefs add column unsubscribe_token uuid not null unique default gen_random_uuid();

create index users_time_zone_index on users (time_zone);
