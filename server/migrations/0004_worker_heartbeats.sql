create table worker_heartbeats (
  pool_id text primary key,
  last_seen_at timestamptz not null
);
