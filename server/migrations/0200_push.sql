CREATE TYPE push_platform AS ENUM ('ios', 'android');

CREATE TABLE push_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    token_hash bytea NOT NULL UNIQUE,
    platform push_platform NOT NULL
);
CREATE INDEX ON push_tokens (account_id);

-- One row for each push token that has not been told of something that its account has not seen.
-- The send statement inserts here, so this table has no foreign keys, like the delivery queues.
CREATE TABLE pending_pushes (
    created_at timestamptz NOT NULL,
    account_id uuid NOT NULL,
    -- The message ID, or a random ID for a hint.
    subject_id uuid NOT NULL,
    session_id uuid NOT NULL,
    conversation_id uuid NOT NULL,
    -- An ack deletes the row of a message. A hint (a join request, a decision or a test) has no
    -- ack, so the account's next heartbeat deletes it: a connected app has fetched its subject.
    is_hint boolean NOT NULL DEFAULT false,
    -- Whether the push gateway has been called.
    is_dispatched boolean NOT NULL DEFAULT false,
    PRIMARY KEY (account_id, subject_id, session_id)
) WITH (vacuum_truncate = false);
CREATE INDEX ON pending_pushes (created_at) WHERE NOT is_dispatched;
