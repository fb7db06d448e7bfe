//! Deletes queued rows that will never be acknowledged.

use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;
use tokio::time::sleep;
use uuid::Uuid;

use super::pools::BATCH_APPLICATION_NAME;

const RETENTION: TimeDelta = TimeDelta::days(30);
const BATCH_POLL_INTERVAL: Duration = Duration::from_millis(2);

/// Deletes everything queued for the keys. Call it after their revocation has committed.
pub async fn purge_device_keys(pool: &PgPool, key_ids: &[Uuid]) -> sqlx::Result<()> {
    if key_ids.is_empty() {
        return Ok(());
    }
    wait_for_running_batches(pool).await?;
    delete_rows_of_keys(pool, key_ids).await
}

/// Deletes everything queued for and by the account. Call it after the deletion has committed, with
/// all keys that the account had.
pub async fn purge_account(pool: &PgPool, account_id: Uuid, key_ids: &[Uuid]) -> sqlx::Result<()> {
    wait_for_running_batches(pool).await?;
    // Envelopes go first: once they are gone, no `ack` can queue another receipt for the account.
    sqlx::query!(
        "WITH deleted_marks AS (DELETE FROM full_queues WHERE sender_id = $1),
             deleted_envelopes AS (DELETE FROM envelopes WHERE sender_id = $1 RETURNING message_id)
         DELETE FROM pending_pushes
         WHERE account_id = $1 OR subject_id IN (SELECT message_id FROM deleted_envelopes)",
        account_id,
    )
    .execute(pool)
    .await?;
    delete_rows_of_keys(pool, key_ids).await
}

/// Deletes what is past the retention period, and what a purge missed because its node crashed.
pub async fn delete_expired(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM envelopes
         WHERE sent_at < $1
             OR NOT EXISTS (SELECT FROM device_keys WHERE id = recipient_key_id AND NOT revoked)
             OR NOT EXISTS (SELECT FROM accounts WHERE id = sender_id)",
        now - RETENTION,
    )
    .execute(pool)
    .await?;
    sqlx::query!(
        "DELETE FROM receipts
         WHERE created_at < $1
             OR NOT EXISTS (SELECT FROM device_keys WHERE id = sender_key_id AND NOT revoked)",
        now - RETENTION,
    )
    .execute(pool)
    .await?;
    Ok(())
}

async fn delete_rows_of_keys(pool: &PgPool, key_ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted_receipts AS (DELETE FROM receipts WHERE sender_key_id = ANY ($1)),
             deleted_marks AS (DELETE FROM full_queues WHERE recipient_key_id = ANY ($1)),
             deleted_downloads AS (DELETE FROM attachment_recipients WHERE recipient_key_id = ANY ($1))
         DELETE FROM envelopes WHERE recipient_key_id = ANY ($1)",
        key_ids,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Waits for the batches, on all nodes, that began before this call. They may have read a key as
/// active and can still commit rows for it; later ones cannot. This spares every `send` a row lock.
async fn wait_for_running_batches(pool: &PgPool) -> sqlx::Result<()> {
    let start_time = sqlx::query_scalar!(r#"SELECT now() AS "start_time!""#)
        .fetch_one(pool)
        .await?;
    loop {
        let is_batch_running = sqlx::query_scalar!(
            r#"SELECT EXISTS (
                   SELECT FROM pg_stat_activity
                   WHERE datname = current_database() AND application_name = $1 AND xact_start < $2
               ) AS "is_batch_running!""#,
            BATCH_APPLICATION_NAME,
            start_time,
        )
        .fetch_one(pool)
        .await?;
        if !is_batch_running {
            return Ok(());
        }
        sleep(BATCH_POLL_INTERVAL).await;
    }
}
