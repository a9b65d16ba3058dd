-- One row that names this database's subdirectory of STORAGE_DIR. A process that is pointed at the wrong database
-- therefore cannot mistake the files of the right one for orphans.
CREATE TABLE installation (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid()
);
INSERT INTO installation DEFAULT VALUES;

CREATE TABLE users (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email        text NOT NULL UNIQUE,
    display_name text NOT NULL,
    credits      integer NOT NULL DEFAULT 0 CHECK (credits >= 0),
    created_at   timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);

-- failure and package are json rather than jsonb: they quote uploaded files, and jsonb rejects \u0000.
CREATE TABLE models (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence_number    bigint GENERATED ALWAYS AS IDENTITY,
    owner_id           uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    idempotency_key    text,
    name               text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 120),
    file_name          text NOT NULL,
    source_format      text NOT NULL,
    source_size_bytes  bigint NOT NULL CHECK (source_size_bytes > 0),
    source_stored      boolean NOT NULL DEFAULT false,
    dimension          text NOT NULL CHECK (dimension IN ('2d', '3d')),
    status             text NOT NULL DEFAULT 'uploading'
                       CHECK (status IN ('uploading', 'queued', 'processing', 'ready', 'failed')),
    status_history     jsonb NOT NULL DEFAULT jsonb_build_array(jsonb_build_object('status', 'uploading', 'at', now())),
    credit_cost        integer NOT NULL CHECK (credit_cost > 0),
    failure            json,
    package            json,
    package_size_bytes bigint,
    created_at         timestamptz NOT NULL DEFAULT now(),
    updated_at         timestamptz NOT NULL DEFAULT now(),
    UNIQUE (idempotency_key, owner_id)
);
CREATE INDEX models_by_owner ON models (owner_id, sequence_number DESC);
CREATE INDEX models_unfinished ON models (status, updated_at) WHERE status IN ('uploading', 'queued', 'processing');

-- A job's status is the status of its model. run_id is the fencing token of the worker that holds the job.
CREATE TABLE jobs (
    id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    model_id       uuid NOT NULL UNIQUE REFERENCES models ON DELETE CASCADE,
    attempt        integer NOT NULL DEFAULT 1,
    progress       integer NOT NULL DEFAULT 0 CHECK (progress BETWEEN 0 AND 100),
    root_path      text NOT NULL DEFAULT '',
    retry_keys     text[] NOT NULL DEFAULT '{}',
    enqueue_count  integer NOT NULL DEFAULT 0,
    lost_run_count integer NOT NULL DEFAULT 0,
    run_id         uuid,
    heartbeat_at   timestamptz,
    started_at     timestamptz,
    finished_at    timestamptz
);

CREATE TABLE credit_transactions (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    amount          integer NOT NULL CHECK (amount <> 0),
    reason          text NOT NULL CHECK (reason IN ('signup', 'purchase', 'processing', 'refund')),
    model_id        uuid REFERENCES models ON DELETE SET NULL,
    reserved        boolean NOT NULL,
    created_at      timestamptz NOT NULL DEFAULT now(),
    CHECK ((amount < 0) = (reason = 'processing'))
);
CREATE INDEX credit_transactions_by_user ON credit_transactions (user_id, sequence_number DESC);
CREATE INDEX credit_transactions_model_id ON credit_transactions (model_id);
CREATE UNIQUE INDEX credit_transactions_one_reservation ON credit_transactions (model_id) WHERE reserved;

CREATE TABLE orders (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    paid_at    timestamptz
);
CREATE INDEX orders_user_id ON orders (user_id);

CREATE TABLE mail_outbox (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    model_id      uuid REFERENCES models ON DELETE CASCADE,
    message       json NOT NULL,
    enqueue_count integer NOT NULL DEFAULT 0,
    due_at        timestamptz NOT NULL DEFAULT now(),
    locked_until  timestamptz NOT NULL DEFAULT now(),
    created_at    timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX mail_outbox_model_id ON mail_outbox (model_id);
