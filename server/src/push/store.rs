use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{Platform, PushToken};
use crate::delivery::PRESENCE_DURATION;

/// As long as the envelopes that the pushes announce.
const RETENTION: TimeDelta = TimeDelta::days(30);

/// Lets one node at a time claim pushes, so that two cannot split the tokens of one message.
const DISPATCH_LOCK_ID: i64 = 0x7ace8;

/// One message or hint, with the accounts to notify of it.
pub struct DuePush {
    pub account_ids: Vec<Uuid>,
    pub conversation_id: Uuid,
}

/// Replaces the session's token. Another session's token is a unique violation.
pub async fn save_token(
    connection: &mut PgConnection,
    token: &PushToken,
    platform: Platform,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO push_tokens (session_id, account_id, token_hash, platform)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (session_id) DO UPDATE SET token_hash = $3, platform = $4",
        token.session_id,
        token.account_id,
        token.token_hash,
        platform as Platform,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_token(pool: &PgPool, session_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM push_tokens WHERE session_id = $1", session_id)
        .execute(pool)
        .await?;
    Ok(())
}

pub async fn find_token(pool: &PgPool, token_hash: &[u8]) -> sqlx::Result<Option<PushToken>> {
    sqlx::query_as!(
        PushToken,
        "SELECT session_id, account_id, token_hash FROM push_tokens WHERE token_hash = $1",
        token_hash,
    )
    .fetch_optional(pool)
    .await
}

pub async fn list_token_session_ids(
    connection: &mut PgConnection,
    account_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT session_id FROM push_tokens WHERE account_id = ANY ($1)",
        account_ids
    )
    .fetch_all(connection)
    .await
}

/// Queues a push about a join request or decision in the room, for each token of the accounts
/// that do not block `actor_id`.
pub async fn queue_room_pushes(
    connection: &mut PgConnection,
    account_ids: &[Uuid],
    actor_id: Uuid,
    room_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO pending_pushes
             (created_at, account_id, subject_id, session_id, conversation_id, is_hint)
         SELECT $1, account_id, $2, session_id, $3, true FROM push_tokens
         WHERE account_id = ANY ($4)
             AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = account_id AND blocked_id = $5)",
        now,
        Uuid::new_v4(),
        room_id,
        account_ids,
        actor_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Queues a test push, which has the nil conversation ID, for a device whose socket is not open.
pub async fn queue_test_push(
    connection: &mut PgConnection,
    session_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO pending_pushes
             (created_at, account_id, subject_id, session_id, conversation_id, is_hint, is_dispatched)
         SELECT $1, account_id, $2, session_id, $2, true, true FROM push_tokens WHERE session_id = $3
         ON CONFLICT DO NOTHING",
        now,
        Uuid::nil(),
        session_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Marks up to `max_count` of the oldest pushes of inactive accounts as dispatched, for all their
/// tokens. Returns nothing while another node is dispatching.
pub async fn claim_due_pushes(
    connection: &mut PgConnection,
    now: DateTime<Utc>,
    max_count: usize,
) -> sqlx::Result<Vec<DuePush>> {
    // SKIP LOCKED leaves out the rows that an ack is deleting, and so cannot deadlock with it.
    sqlx::query_as!(
        DuePush,
        r#"WITH due_subjects AS (
               SELECT account_id, subject_id FROM pending_pushes AS push
               WHERE NOT is_dispatched
                   AND (SELECT pg_try_advisory_xact_lock($1))
                   AND NOT EXISTS (
                       SELECT FROM presence WHERE account_id = push.account_id AND last_seen > $2 OFFSET 0
                   )
               ORDER BY created_at
               LIMIT $3
           ),
           claimed_pushes AS (
               UPDATE pending_pushes SET is_dispatched = true
               WHERE ctid = ANY (ARRAY(
                   SELECT push.ctid FROM due_subjects AS due
                   CROSS JOIN LATERAL (
                       SELECT ctid FROM pending_pushes
                       WHERE account_id = due.account_id AND subject_id = due.subject_id
                           AND NOT is_dispatched
                       FOR UPDATE SKIP LOCKED
                   ) AS push
               ))
               RETURNING account_id, subject_id, conversation_id
           )
           SELECT array_agg(DISTINCT account_id) AS "account_ids!", conversation_id AS "conversation_id!"
           FROM claimed_pushes
           GROUP BY subject_id, conversation_id"#,
        DISPATCH_LOCK_ID,
        now - PRESENCE_DURATION,
        max_count as i64,
    )
    .fetch_all(connection)
    .await
}

/// Returns the conversations whose pushes the token has not acknowledged. While the account is
/// active, that is only a test.
pub async fn list_missed_conversation_ids(
    pool: &PgPool,
    token: &PushToken,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT conversation_id FROM pending_pushes
         WHERE account_id = $1 AND session_id = $2 AND is_dispatched
             AND (conversation_id = $3
                 OR NOT EXISTS (SELECT FROM presence WHERE account_id = $1 AND last_seen > $4))
         GROUP BY conversation_id
         ORDER BY max(created_at)",
        token.account_id,
        token.session_id,
        Uuid::nil(),
        now - PRESENCE_DURATION,
    )
    .fetch_all(pool)
    .await
}

pub async fn acknowledge_pushes(
    pool: &PgPool,
    token: &PushToken,
    conversation_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM pending_pushes WHERE ctid = ANY (ARRAY(
             SELECT ctid FROM pending_pushes
             WHERE account_id = $1 AND session_id = $2 AND conversation_id = $3 AND is_dispatched
             FOR UPDATE SKIP LOCKED
         ))",
        token.account_id,
        token.session_id,
        conversation_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Deletes the pushes that are past the retention period or whose token is gone.
pub async fn delete_expired(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM pending_pushes AS push
         WHERE created_at < $1
             OR NOT EXISTS (SELECT FROM push_tokens WHERE session_id = push.session_id)",
        now - RETENTION,
    )
    .execute(pool)
    .await?;
    Ok(())
}
