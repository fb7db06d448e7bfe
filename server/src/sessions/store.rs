use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::AuthenticatedSession;

pub async fn find_session(
    pool: &PgPool,
    token_hash: &[u8],
) -> sqlx::Result<Option<AuthenticatedSession>> {
    sqlx::query_as!(
        AuthenticatedSession,
        "SELECT sessions.id, account_id, device_key_id
         FROM sessions JOIN device_keys ON device_keys.id = device_key_id
         WHERE token_hash = $1 AND NOT revoked",
        token_hash,
    )
    .fetch_optional(pool)
    .await
}

pub async fn insert_session(
    connection: &mut PgConnection,
    token_hash: &[u8],
    device_key_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO sessions (token_hash, device_key_id) VALUES ($1, $2)",
        token_hash,
        device_key_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_session(connection: &mut PgConnection, session_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Returns the number of deleted sessions.
pub async fn delete_key_sessions(
    connection: &mut PgConnection,
    device_key_ids: &[Uuid],
) -> sqlx::Result<u64> {
    let result = sqlx::query!(
        "DELETE FROM sessions WHERE device_key_id = ANY($1)",
        device_key_ids
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}

pub async fn delete_other_sessions(
    connection: &mut PgConnection,
    session: &AuthenticatedSession,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions USING device_keys
         WHERE device_keys.id = device_key_id AND account_id = $1 AND sessions.id <> $2",
        session.account_id,
        session.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
