-- Reads the receipts of each key that are not in flight.
-- $1: the sender keys. $2, $3: key and message ID of each receipt in flight. $4: the limit per key.
SELECT request.index AS "request_index!", receipt.message_id
FROM unnest($1::uuid[]) WITH ORDINALITY AS request (key_id, index)
CROSS JOIN LATERAL (
    SELECT message_id
    FROM receipts
    WHERE sender_key_id = request.key_id
        AND (sender_key_id, message_id) NOT IN (SELECT * FROM unnest($2::uuid[], $3::uuid[]))
    LIMIT $4
) AS receipt
