-- The delivery queues have no foreign keys: two of them cost PostgreSQL up to 43% on batched
-- inserts. src/delivery/cleanup.rs deletes the rows of revoked keys and deleted accounts.

CREATE TYPE envelope_kind AS ENUM ('text', 'image', 'video', 'file');

-- Orders the envelopes of one recipient key. Values become visible out of order under concurrent
-- commits, so they must never serve as a cursor.
CREATE SEQUENCE envelope_sequence;

CREATE TABLE envelopes (
    sequence bigint NOT NULL DEFAULT nextval('envelope_sequence'),
    sent_at timestamptz NOT NULL DEFAULT now(),
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    message_id uuid NOT NULL,
    conversation_id uuid NOT NULL,
    sender_id uuid NOT NULL,
    sender_key_id uuid NOT NULL,
    recipient_account_id uuid NOT NULL,
    recipient_key_id uuid NOT NULL,
    attachment_id uuid,
    kind envelope_kind NOT NULL,
    is_silent boolean NOT NULL,
    nonce bytea NOT NULL,
    ciphertext bytea NOT NULL,
    PRIMARY KEY (recipient_key_id, sequence)
) WITH (vacuum_truncate = false);

-- Ciphertext does not compress.
ALTER TABLE envelopes ALTER COLUMN ciphertext SET STORAGE EXTERNAL;

-- The predicate is always true, but only a query that filters by sender can prove it. Without it,
-- the planner picks this index for a lookup by recipient key whenever the table is empty.
CREATE INDEX envelopes_by_sender ON envelopes (sender_id, recipient_key_id)
    WHERE sender_id IS NOT NULL;

CREATE TABLE receipts (
    created_at timestamptz NOT NULL DEFAULT now(),
    sender_key_id uuid NOT NULL,
    message_id uuid NOT NULL,
    PRIMARY KEY (sender_key_id, message_id)
) WITH (vacuum_truncate = false);

-- One row for each sender that has reached its limit of pending envelopes for a recipient key.
CREATE TABLE full_queues (
    sender_id uuid NOT NULL,
    recipient_key_id uuid NOT NULL,
    -- The envelope whose deletion brings the queue below the limit again.
    boundary_sequence bigint NOT NULL,
    PRIMARY KEY (sender_id, recipient_key_id)
);

-- An account is active while last_seen is less than 30 seconds old.
CREATE UNLOGGED TABLE presence (
    account_id uuid PRIMARY KEY REFERENCES accounts (id) ON DELETE CASCADE,
    last_seen timestamptz NOT NULL
);

-- The parameter of src/delivery/sql/store_sends.sql. The four arrays have one element per envelope
-- and are sorted by recipient key ID.
CREATE TYPE send_input AS (
    message_id uuid,
    conversation_id uuid,
    sender_id uuid,
    sender_key_id uuid,
    peer_account_id uuid,
    attachment_id uuid,
    kind envelope_kind,
    is_silent boolean,
    envelope_ids uuid[],
    recipient_key_ids uuid[],
    nonces bytea[],
    ciphertexts bytea[]
);
