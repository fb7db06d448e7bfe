use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::BlockedAccount;

pub async fn list_blocks(pool: &PgPool, blocker_id: Uuid) -> sqlx::Result<Vec<BlockedAccount>> {
    sqlx::query_as!(
        BlockedAccount,
        "SELECT id AS account_id, username FROM blocks JOIN accounts ON id = blocked_id
         WHERE blocker_id = $1 ORDER BY username",
        blocker_id,
    )
    .fetch_all(pool)
    .await
}

pub async fn insert_block(
    connection: &mut PgConnection,
    blocker_id: Uuid,
    blocked_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        blocker_id,
        blocked_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_block(
    connection: &mut PgConnection,
    blocker_id: Uuid,
    blocked_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2",
        blocker_id,
        blocked_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
