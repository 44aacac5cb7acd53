create table media (
  key text primary key,
  user_id uuid not null references users on delete cascade,
  media_type text not null,
  content_type text not null,
  width integer not null,
  height integer not null,
  content_hash text not null,
  -- The row is written before its files, so that cleanup also finds the files of an interrupted write.
  is_stored boolean not null default false,
  -- Null while a record refers to the key. The daily cleanup notices when the last reference is gone.
  unreferenced_since timestamptz,
  created_at timestamptz not null
);
create index media_content_hash_index on media (user_id, content_hash);
