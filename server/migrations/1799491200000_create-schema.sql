-- Up Migration

CREATE TABLE installs (
  id uuid PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- One row per free split in use. A refund deletes the row, so it cannot happen twice.
-- job_id has no foreign key, because the row outlives a deleted job.
CREATE TABLE free_splits (
  job_id uuid PRIMARY KEY,
  install_id uuid NOT NULL REFERENCES installs ON DELETE CASCADE
);
CREATE INDEX ON free_splits (install_id);

CREATE TABLE free_recordings (
  install_id uuid REFERENCES installs ON DELETE CASCADE,
  track_id uuid,
  PRIMARY KEY (install_id, track_id)
);

-- What the store last said about a subscription. Each install that restores it gets its own row.
CREATE TABLE subscriptions (
  install_id uuid REFERENCES installs ON DELETE CASCADE,
  platform text CHECK (platform IN ('ios', 'android')),
  store_id text,
  purchase_token text NOT NULL,
  plan text NOT NULL CHECK (plan IN ('weekly', 'monthly')),
  expires_at timestamptz NOT NULL,
  verified_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (install_id, platform, store_id)
);

CREATE TABLE uploads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  install_id uuid NOT NULL REFERENCES installs ON DELETE CASCADE,
  client_address text NOT NULL,
  size_bytes bigint NOT NULL,
  part_size_bytes integer NOT NULL,
  -- Null until the upload is completed.
  duration_ms bigint,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON uploads (install_id);
CREATE INDEX ON uploads (client_address);

CREATE TABLE upload_parts (
  upload_id uuid REFERENCES uploads ON DELETE CASCADE,
  part_number integer,
  PRIMARY KEY (upload_id, part_number)
);

CREATE TABLE jobs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  install_id uuid NOT NULL REFERENCES installs ON DELETE CASCADE,
  upload_id uuid REFERENCES uploads ON DELETE SET NULL,
  mode text NOT NULL CHECK (mode IN ('full', 'vocals')),
  sample_rate integer NOT NULL,
  audio_type text NOT NULL CHECK (audio_type IN ('music', 'speech')),
  duration_ms bigint NOT NULL,
  state text NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'processing', 'done', 'failed')),
  progress integer NOT NULL DEFAULT 0 CHECK (progress BETWEEN 0 AND 100),
  error text CHECK ((error IS NOT NULL) = (state = 'failed')),
  analysis jsonb,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON jobs (upload_id);
CREATE INDEX ON jobs (created_at) WHERE state <> 'failed';

CREATE TABLE stems (
  job_id uuid REFERENCES jobs ON DELETE CASCADE,
  type text,
  sort_index integer NOT NULL,
  -- Both paths are relative to the job's stems directory.
  audio_path text NOT NULL,
  peaks_path text NOT NULL,
  size_bytes bigint NOT NULL,
  sha256 text NOT NULL,
  is_downloaded boolean NOT NULL DEFAULT false,
  PRIMARY KEY (job_id, type)
);

-- The work of an unfinished job: one task per time range, and one that assembles the stems.
CREATE TABLE tasks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('range', 'assembly')),
  range jsonb CHECK ((range IS NOT NULL) = (kind = 'range')),
  audio_ms bigint NOT NULL,
  priority integer NOT NULL,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'running', 'done')),
  progress real NOT NULL DEFAULT 0,
  -- Rises with each claim. Every write names its attempt, so a worker that lost its lease changes nothing.
  attempt integer NOT NULL DEFAULT 0,
  -- The pg-boss job that delivered the current attempt.
  message_id uuid,
  lease_expires_at timestamptz
);
CREATE INDEX ON tasks (job_id);

CREATE TABLE task_timings (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL,
  audio_type text NOT NULL,
  audio_ms bigint NOT NULL,
  work_ms integer NOT NULL
);

CREATE TABLE workers (
  id uuid PRIMARY KEY,
  concurrency integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE workers, task_timings, tasks, stems, jobs, upload_parts, uploads, subscriptions, free_recordings,
  free_splits, installs;
