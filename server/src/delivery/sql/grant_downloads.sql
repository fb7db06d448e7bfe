-- $1: the attachments that were sent. $2, $3: attachment ID and recipient key of each download.
WITH referenced_attachments AS (
    UPDATE attachments SET is_referenced = true WHERE id = ANY ($1::uuid[])
)
INSERT INTO attachment_recipients (attachment_id, recipient_key_id)
SELECT * FROM unnest($2::uuid[], $3::uuid[])
ON CONFLICT DO NOTHING
