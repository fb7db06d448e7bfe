-- Checks and stores a batch of sends in one round trip, and returns one row per send.
-- $1: the sends. $2: the current time. $3: the NOTIFY channel. $4: the NOTIFY payloads.
-- $5: the ordinalities of the sends whose attachment was not found.
-- OFFSET 0 keeps a subquery as an index probe per row, whatever the table statistics say.
WITH checked_sends AS MATERIALIZED (
    SELECT
        send.*,
        nextval('envelope_sequence') AS sequence,
        key_set.recipient_account_ids,
        CASE
            WHEN (send.sender_key_id = ANY (key_set.key_ids)) IS NOT TRUE
                OR array_remove(key_set.key_ids, send.sender_key_id) <> send.recipient_key_ids
                THEN 'key_set_mismatch'
            -- A peer with no active key can accept nothing. A room of one needs no recipient.
            WHEN coalesce(key_set.is_every_queue_full, send.peer_account_id IS NOT NULL)
                THEN 'queue_full'
            WHEN send.ordinality = ANY ($5::bigint[]) THEN 'attachment_not_found'
        END AS refusal
    FROM unnest($1::send_input[]) WITH ORDINALITY AS send
    CROSS JOIN LATERAL (
        SELECT
            array_agg(id) AS key_ids,
            -- Parallel to the send's envelopes, with NULL for each one that is dropped.
            array_agg(CASE WHEN NOT (is_blocked OR is_full) THEN account_id END)
                FILTER (WHERE id <> send.sender_key_id) AS recipient_account_ids,
            -- NULL when no other account has a key. A blocked sender must not learn of the block.
            bool_and(is_full AND NOT is_blocked)
                FILTER (WHERE account_id <> send.sender_id) AS is_every_queue_full
        FROM (
            SELECT
                key.id,
                key.account_id,
                key.account_id <> send.sender_id AND EXISTS (
                    SELECT FROM blocks
                    WHERE blocker_id = key.account_id AND blocked_id = send.sender_id
                    OFFSET 0
                ) AS is_blocked,
                key.id <> send.sender_key_id AND EXISTS (
                    SELECT FROM full_queues
                    WHERE sender_id = send.sender_id AND recipient_key_id = key.id
                    OFFSET 0
                ) AS is_full
            FROM (
                SELECT id, account_id
                FROM device_keys
                WHERE NOT revoked AND account_id = ANY (CASE
                    WHEN send.peer_account_id IS NOT NULL
                        THEN ARRAY[send.sender_id, send.peer_account_id]
                    ELSE ARRAY(SELECT account_id FROM room_members WHERE room_id = send.conversation_id)
                END)
                OFFSET 0
            ) AS key
            ORDER BY key.id
        ) AS member_keys
    ) AS key_set
),
stored_envelopes AS (
    INSERT INTO envelopes (
        sent_at, sequence, message_id, conversation_id, sender_id, sender_key_id, attachment_id, kind,
        is_silent, id, recipient_account_id, recipient_key_id, nonce, ciphertext
    )
    SELECT $2::timestamptz, *
    FROM (
        SELECT
            sequence, message_id, conversation_id, sender_id, sender_key_id, attachment_id, kind,
            is_silent, unnest(envelope_ids), unnest(recipient_account_ids) AS recipient_account_id,
            unnest(recipient_key_ids), unnest(nonces), unnest(ciphertexts)
        FROM checked_sends
        WHERE refusal IS NULL
    ) AS envelope
    WHERE recipient_account_id IS NOT NULL
),
queued_pushes AS (
    INSERT INTO pending_pushes (created_at, account_id, subject_id, session_id, conversation_id)
    SELECT $2, token.account_id, message_id, token.session_id, conversation_id
    FROM checked_sends
    CROSS JOIN LATERAL (
        SELECT account_id, session_id FROM push_tokens
        WHERE account_id = ANY (array_remove(recipient_account_ids, sender_id))
        OFFSET 0
    ) AS token
    WHERE refusal IS NULL AND NOT is_silent
    ON CONFLICT DO NOTHING
)
SELECT
    ordinality AS "ordinality!",
    sequence AS "sequence!",
    refusal AS "refusal: Refusal",
    coalesce(recipient_account_ids, '{}') AS "recipient_account_ids!: Vec<Option<Uuid>>"
FROM checked_sends
-- Always true. It sends the notices, once.
WHERE ARRAY(SELECT pg_notify($3, unnest($4::text[])) IS NULL) IS NOT NULL
