-- One row per record that exists or has existed. A pull reads this table in version order.
create table sync_states (
  user_id uuid not null references users on delete cascade,
  entity text not null,
  record_id uuid not null,
  version bigint not null,
  is_deleted boolean not null default false,
  -- Per field, the time of the device edit that last set it, in milliseconds since the epoch.
  field_updated_at jsonb not null default '{}',
  -- Identifies replayed edits whose time cannot: those with a clamped or a tied updatedAt.
  recent_edit_hashes text[] not null default '{}',
  primary key (user_id, entity, record_id)
);
create unique index sync_states_version_index on sync_states (user_id, version);

create table closets (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  name text not null,
  sort_order integer not null,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index closets_user_id_index on closets (user_id);

create table labels (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  name text not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  unique (user_id, name)
);

create table label_aliases (
  user_id uuid not null references users on delete cascade,
  alias_id uuid not null,
  label_id uuid not null references labels on delete cascade,
  primary key (user_id, alias_id)
);
create index label_aliases_label_id_index on label_aliases (label_id);

create table items (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  closet_id uuid not null references closets deferrable initially deferred,
  status text not null,
  name text not null,
  category text not null,
  garment_type text,
  colors text[] not null,
  seasons text[] not null,
  occasions text[] not null,
  label_ids uuid[] not null,
  brand text,
  price integer,
  currency text not null,
  purchased_on date,
  notes text not null,
  original_image_key text not null,
  original_aspect_ratio double precision not null,
  cutout_image_key text,
  cutout_aspect_ratio double precision,
  processing_mode text not null,
  processing_request_id uuid,
  is_processing boolean not null,
  failure_reason text,
  duplicate_of_item_id uuid,
  full_body_image_key text,
  bounding_box jsonb,
  confidence double precision,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index items_user_id_index on items (user_id);
create index items_closet_id_index on items (closet_id);
create index items_original_image_key_index on items (original_image_key);
create index items_processing_index on items (user_id) where is_processing;
create index items_duplicate_index on items (duplicate_of_item_id) where duplicate_of_item_id is not null;
create index items_full_body_index on items (full_body_image_key) where full_body_image_key is not null;

-- Every request that an item has received, so that a repeated requestId does nothing.
create table processing_requests (
  item_id uuid not null references items on delete cascade,
  request_id uuid not null,
  primary key (item_id, request_id)
);

create table outfits (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  name text not null,
  item_ids uuid[] not null,
  seasons text[] not null,
  occasions text[] not null,
  collage_image_key text,
  collage_layout jsonb,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index outfits_user_id_index on outfits (user_id);

-- Calendar entries outlive their items and their outfit, so those ids are not foreign keys.
create table wear_logs (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  date date not null,
  outfit_id uuid,
  outfit_name text,
  item_ids uuid[] not null,
  note text not null,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index wear_logs_user_id_index on wear_logs (user_id, date);

create table outfit_plans (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  date date not null,
  outfit_id uuid,
  outfit_name text,
  item_ids uuid[] not null,
  note text not null,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index outfit_plans_user_id_index on outfit_plans (user_id, date);

create table person_photos (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  image_key text not null,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index person_photos_user_id_index on person_photos (user_id);

create table notification_prefs (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  type text not null,
  push boolean not null,
  email boolean not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  unique (user_id, type)
);

create table share_links (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  token text not null unique,
  url text not null,
  outfit_id uuid not null references outfits deferrable initially deferred,
  revoked_at timestamptz,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index share_links_user_id_index on share_links (user_id);
create index share_links_outfit_id_index on share_links (outfit_id);

create table chat_messages (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  role text not null,
  text text not null,
  outfit_suggestion uuid[],
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index chat_messages_user_id_index on chat_messages (user_id, created_at);

create table try_on_jobs (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  person_image_key text not null,
  item_ids uuid[] not null,
  status text not null,
  result_image_key text,
  error text,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index try_on_jobs_user_id_index on try_on_jobs (user_id);
