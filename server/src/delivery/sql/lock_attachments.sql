-- Locks each send's attachment against deletion, and returns the sends that have no usable one.
-- $1, $2: each send's attachment ID, or NULL, and its sender. $3: the current time.
SELECT ordinality AS "ordinality!"
FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS send (attachment_id, sender_id, ordinality)
WHERE attachment_id IS NOT NULL AND NOT EXISTS (
    SELECT FROM attachments
    WHERE id = send.attachment_id AND uploader_id = send.sender_id AND expires_at > $3
    FOR UPDATE
)
