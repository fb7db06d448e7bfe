-- Deletes acknowledged envelopes and receipts, and returns the receipts that this queues.
-- $1, $2, $3: each envelope's recipient key, sequence, and whether it causes a receipt.
-- $4, $5: each receipt's sender key and message ID. $6: the NOTIFY channel. $7: the NOTIFY payloads.
-- $8: the current time.
-- Rows are found by one index probe each and then deleted by ctid, which leaves the planner no join
-- to get wrong while a table is nearly empty.
WITH acknowledged_envelopes AS MATERIALIZED (
    SELECT envelope.ctid, ack.causes_receipt
    FROM unnest($1::uuid[], $2::bigint[], $3::boolean[]) AS ack (key_id, sequence, causes_receipt)
    CROSS JOIN LATERAL (
        SELECT ctid FROM envelopes
        WHERE recipient_key_id = ack.key_id AND sequence = ack.sequence
        OFFSET 0
    ) AS envelope
),
deleted_envelopes AS (
    DELETE FROM envelopes
    WHERE ctid = ANY (ARRAY(SELECT ctid FROM acknowledged_envelopes WHERE causes_receipt))
    RETURNING sender_key_id, message_id, recipient_account_id
),
deleted_envelopes_without_receipt AS (
    DELETE FROM envelopes
    WHERE ctid = ANY (ARRAY(SELECT ctid FROM acknowledged_envelopes WHERE NOT causes_receipt))
    RETURNING sender_key_id, message_id, recipient_account_id
),
acknowledged_pushes AS MATERIALIZED (
    SELECT push.*
    FROM (TABLE deleted_envelopes UNION ALL TABLE deleted_envelopes_without_receipt) AS envelope
    CROSS JOIN LATERAL (
        SELECT ctid, account_id, subject_id FROM pending_pushes
        WHERE account_id = recipient_account_id AND subject_id = message_id
        OFFSET 0
    ) AS push
),
deleted_pushes AS (
    DELETE FROM pending_pushes
    WHERE ctid = ANY (ARRAY(SELECT ctid FROM acknowledged_pushes))
    RETURNING ctid
),
-- A row that the dispatcher updated meanwhile has a new ctid, so only its key can still find it.
missed_pushes AS MATERIALIZED (
    SELECT account_id, subject_id FROM acknowledged_pushes
    WHERE ctid NOT IN (SELECT ctid FROM deleted_pushes)
),
deleted_missed_pushes AS (
    DELETE FROM pending_pushes
    WHERE account_id = ANY (ARRAY(SELECT account_id FROM missed_pushes))
        -- IS TRUE keeps this a filter and not a join.
        AND ((account_id, subject_id) IN (TABLE missed_pushes)) IS TRUE
),
deleted_receipts AS (
    DELETE FROM receipts
    WHERE ctid = ANY (ARRAY(
        SELECT receipt.ctid
        FROM unnest($4::uuid[], $5::uuid[]) AS ack (key_id, message_id)
        CROSS JOIN LATERAL (
            SELECT ctid FROM receipts
            WHERE sender_key_id = ack.key_id AND message_id = ack.message_id
            OFFSET 0
        ) AS receipt
    ))
)
-- Sorted, so that two batches with the same receipts cannot deadlock.
INSERT INTO receipts (sender_key_id, message_id, created_at)
SELECT DISTINCT sender_key_id, message_id, $8::timestamptz
FROM deleted_envelopes
WHERE (SELECT count(pg_notify($6, payload)) FROM unnest($7::text[]) AS payload) >= 0
ORDER BY sender_key_id, message_id
ON CONFLICT DO NOTHING
RETURNING sender_key_id, message_id
