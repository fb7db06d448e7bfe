//! Each `delete_` function that returns object keys leaves their files to the caller.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::upload::Attachment;
use crate::sessions::AuthenticatedSession;

/// What one account's attachments occupy.
pub struct Usage {
    pub blob_count: i64,
    pub size_bytes: i64,
}

pub async fn get_usage(executor: impl PgExecutor<'_>, uploader_id: Uuid) -> sqlx::Result<Usage> {
    sqlx::query_as!(
        Usage,
        r#"SELECT count(*) AS "blob_count!", coalesce(sum(size_bytes), 0)::bigint AS "size_bytes!"
           FROM attachments WHERE uploader_id = $1"#,
        uploader_id,
    )
    .fetch_one(executor)
    .await
}

pub async fn insert_attachment(
    connection: &mut PgConnection,
    uploader_id: Uuid,
    object_key: &str,
    size_bytes: i64,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<Attachment> {
    sqlx::query_as!(
        Attachment,
        "INSERT INTO attachments (id, uploader_id, object_key, size_bytes, expires_at)
         VALUES ($1, $2, $3, $4, $5) RETURNING id, expires_at",
        Uuid::new_v4(),
        uploader_id,
        object_key,
        size_bytes,
        expires_at,
    )
    .fetch_one(connection)
    .await
}

/// Returns the object key if the attachment is unexpired and `session` is its uploader or a
/// recipient that has not confirmed.
pub async fn find_accessible_object_key(
    pool: &PgPool,
    attachment_id: Uuid,
    session: &AuthenticatedSession,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "SELECT object_key FROM attachments
         WHERE id = $1 AND expires_at > $4 AND (uploader_id = $2 OR EXISTS (
           SELECT FROM attachment_recipients WHERE attachment_id = $1 AND recipient_key_id = $3
         ))",
        attachment_id,
        session.account_id,
        session.device_key_id,
        now,
    )
    .fetch_optional(pool)
    .await
}

/// Returns false if `device_key_id` is not a recipient.
pub async fn delete_recipient(
    pool: &PgPool,
    attachment_id: Uuid,
    device_key_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM attachment_recipients WHERE attachment_id = $1 AND recipient_key_id = $2",
        attachment_id,
        device_key_id,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Deletes the rows of revoked and deleted keys, which a purge leaves if its node crashes.
pub async fn delete_inactive_recipients(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM attachment_recipients
         WHERE NOT EXISTS (SELECT FROM device_keys WHERE id = recipient_key_id AND NOT revoked)"
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn delete_if_delivered(pool: &PgPool, attachment_id: Uuid) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        "DELETE FROM attachments
         WHERE id = $1 AND NOT EXISTS (SELECT FROM attachment_recipients WHERE attachment_id = $1)
         RETURNING object_key",
        attachment_id,
    )
    .fetch_all(pool)
    .await
}

/// Deletes the attachments that were sent and have no recipient left.
pub async fn delete_delivered(pool: &PgPool) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        "DELETE FROM attachments
         WHERE is_referenced AND NOT EXISTS (SELECT FROM attachment_recipients WHERE attachment_id = id)
         RETURNING object_key",
    )
    .fetch_all(pool)
    .await
}

pub async fn delete_expired(
    pool: &PgPool,
    cutoff: DateTime<Utc>,
    unreferenced_cutoff: DateTime<Utc>,
) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        "DELETE FROM attachments WHERE expires_at <= $1 OR (NOT is_referenced AND expires_at <= $2)
         RETURNING object_key",
        cutoff,
        unreferenced_cutoff,
    )
    .fetch_all(pool)
    .await
}

pub async fn delete_uploads(
    connection: &mut PgConnection,
    uploader_id: Uuid,
) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        "DELETE FROM attachments WHERE uploader_id = $1 RETURNING object_key",
        uploader_id
    )
    .fetch_all(connection)
    .await
}

/// Returns those of `object_keys` that have no attachment row.
pub async fn filter_orphaned(pool: &PgPool, object_keys: &[String]) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        r#"SELECT name AS "name!" FROM unnest($1::text[]) AS name
           WHERE NOT EXISTS (SELECT FROM attachments WHERE object_key = name)"#,
        object_keys,
    )
    .fetch_all(pool)
    .await
}
