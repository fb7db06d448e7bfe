-- Reads the oldest envelopes of each key that are not in flight. There is no cursor, so an envelope
-- that commits late with a low sequence is still found.
-- $1: the recipient keys. $2: the envelope IDs in flight. $3, $4: the row and byte limits per key.
SELECT
    request.index AS "request_index!",
    envelope.sequence, envelope.id, envelope.message_id, envelope.conversation_id,
    envelope.sender_id, envelope.sender_key_id, envelope.attachment_id,
    envelope.kind AS "kind: EnvelopeKind",
    envelope.is_silent, envelope.sent_at, envelope.nonce, envelope.ciphertext
FROM unnest($1::uuid[]) WITH ORDINALITY AS request (key_id, index)
CROSS JOIN LATERAL (
    SELECT
        *,
        sum(octet_length(ciphertext)) OVER (ORDER BY sequence ROWS UNBOUNDED PRECEDING)
            - octet_length(ciphertext) AS preceding_bytes
    FROM envelopes
    WHERE recipient_key_id = request.key_id AND id NOT IN (SELECT unnest($2::uuid[]))
    ORDER BY sequence
    LIMIT $3
) AS envelope
WHERE envelope.preceding_bytes < $4
