//! The limit on incorrect code phrases, per account and room.
//!
//! An attempt is committed under the room lock before its phrase is checked, so parallel requests
//! on any number of nodes cannot exceed the limit.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

const MAX_ATTEMPT_COUNT: usize = 5;
const ATTEMPT_WINDOW: TimeDelta = TimeDelta::hours(1);
const BLOCK_DURATION: TimeDelta = TimeDelta::hours(1);

/// Returns when the most recent block ends, which can be in the past.
pub async fn get_block_end(
    connection: &mut PgConnection,
    room_id: Uuid,
    account_id: Uuid,
) -> sqlx::Result<Option<DateTime<Utc>>> {
    let attempt_times = sqlx::query_scalar!(
        "SELECT attempted_at FROM code_phrase_attempts WHERE room_id = $1 AND account_id = $2
         ORDER BY attempted_at DESC",
        room_id,
        account_id,
    )
    .fetch_all(connection)
    .await?;
    let Some([newest, .., oldest]) = attempt_times.first_chunk::<MAX_ATTEMPT_COUNT>() else {
        return Ok(None);
    };
    Ok((*newest - *oldest < ATTEMPT_WINDOW).then(|| *newest + BLOCK_DURATION))
}

pub async fn insert_attempt(
    connection: &mut PgConnection,
    room_id: Uuid,
    account_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO code_phrase_attempts (room_id, account_id, attempted_at) VALUES ($1, $2, $3)
         RETURNING id",
        room_id,
        account_id,
        now,
    )
    .fetch_one(connection)
    .await
}

pub async fn delete_attempt(pool: &PgPool, attempt_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM code_phrase_attempts WHERE id = $1", attempt_id)
        .execute(pool)
        .await?;
    Ok(())
}

pub async fn delete_expired(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM code_phrase_attempts WHERE attempted_at <= $1",
        now - ATTEMPT_WINDOW - BLOCK_DURATION,
    )
    .execute(pool)
    .await?;
    Ok(())
}
