CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    username text NOT NULL UNIQUE CHECK (username ~ '^[a-z0-9_]{3,20}$'),
    created_at timestamptz NOT NULL
);

CREATE TABLE password_hashes (
    account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    password_hash text NOT NULL
);

-- The usernames of deleted accounts, with no reference to the account.
CREATE TABLE username_reservations (
    username text PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

-- A revoked key keeps its row, so that recipients can still open what it sent.
CREATE TABLE device_keys (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    public_key bytea NOT NULL,
    fingerprint text NOT NULL,
    created_at timestamptz NOT NULL,
    revoked boolean NOT NULL DEFAULT false,
    UNIQUE (account_id, public_key)
);
CREATE INDEX ON device_keys (account_id) INCLUDE (id) WHERE NOT revoked;

CREATE TABLE device_secrets (
    device_key_id uuid PRIMARY KEY REFERENCES device_keys ON DELETE CASCADE,
    secret_hash bytea NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    token_hash bytea NOT NULL UNIQUE,
    device_key_id uuid NOT NULL UNIQUE REFERENCES device_keys ON DELETE CASCADE
);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

CREATE TYPE room_role AS ENUM ('admin', 'member');
CREATE TYPE join_request_status AS ENUM ('pending', 'approved', 'rejected', 'cancelled');

CREATE TABLE rooms (
    id uuid PRIMARY KEY,
    name_ciphertext bytea NOT NULL,
    code_phrase_hash text,
    created_by uuid REFERENCES accounts ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    -- Incremented by every membership or role change.
    version bigint NOT NULL DEFAULT 1
);
CREATE INDEX ON rooms (created_by);

CREATE TABLE room_members (
    room_id uuid NOT NULL REFERENCES rooms ON DELETE CASCADE,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    role room_role NOT NULL,
    joined_at timestamptz NOT NULL,
    PRIMARY KEY (room_id, account_id)
);
CREATE INDEX ON room_members (account_id);

-- Lets a device that was offline distinguish a removal from a departure.
CREATE TABLE room_removals (
    room_id uuid NOT NULL REFERENCES rooms ON DELETE CASCADE,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    removed_at timestamptz NOT NULL,
    PRIMARY KEY (room_id, account_id)
);
CREATE INDEX ON room_removals (account_id);

-- Only an account's latest request for a room is kept.
CREATE TABLE join_requests (
    id uuid PRIMARY KEY,
    room_id uuid NOT NULL REFERENCES rooms ON DELETE CASCADE,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    status join_request_status NOT NULL,
    created_at timestamptz NOT NULL,
    decided_at timestamptz,
    is_dismissed boolean NOT NULL DEFAULT false,
    UNIQUE (room_id, account_id)
);
CREATE INDEX ON join_requests (account_id);

-- A row is inserted before each code phrase check, and stays only if the phrase was incorrect.
CREATE TABLE code_phrase_attempts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    room_id uuid NOT NULL REFERENCES rooms ON DELETE CASCADE,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    attempted_at timestamptz NOT NULL
);
CREATE INDEX ON code_phrase_attempts (account_id, room_id);
CREATE INDEX ON code_phrase_attempts (room_id);

CREATE TABLE attachments (
    id uuid PRIMARY KEY,
    uploader_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    object_key text NOT NULL UNIQUE,
    size_bytes bigint NOT NULL,
    expires_at timestamptz NOT NULL,
    is_referenced boolean NOT NULL DEFAULT false
);
CREATE INDEX ON attachments (uploader_id);

-- recipient_key_id has no foreign key: a concurrent account deletion would fail a whole send batch.
CREATE TABLE attachment_recipients (
    attachment_id uuid NOT NULL REFERENCES attachments ON DELETE CASCADE,
    recipient_key_id uuid NOT NULL,
    PRIMARY KEY (attachment_id, recipient_key_id)
);
CREATE INDEX ON attachment_recipients (recipient_key_id);
