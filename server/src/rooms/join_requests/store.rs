use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{JoinRequest, JoinRequestStatus};

pub async fn find_request(
    connection: &mut PgConnection,
    room_id: Uuid,
    account_id: Uuid,
) -> sqlx::Result<Option<JoinRequest>> {
    sqlx::query_as!(
        JoinRequest,
        r#"SELECT id, room_id, account_id, status AS "status: _", created_at, decided_at
           FROM join_requests WHERE room_id = $1 AND account_id = $2"#,
        room_id,
        account_id,
    )
    .fetch_optional(connection)
    .await
}

/// Inserts a pending request in place of the account's previous request for the room.
pub async fn replace_request(
    connection: &mut PgConnection,
    room_id: Uuid,
    account_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<JoinRequest> {
    delete_request(connection, room_id, account_id).await?;
    sqlx::query_as!(
        JoinRequest,
        r#"INSERT INTO join_requests (id, room_id, account_id, status, created_at)
           VALUES ($1, $2, $3, 'pending', $4)
           RETURNING id, room_id, account_id, status AS "status: _", created_at, decided_at"#,
        Uuid::new_v4(),
        room_id,
        account_id,
        now,
    )
    .fetch_one(connection)
    .await
}

/// Returns false if there was no request.
pub async fn delete_request(
    connection: &mut PgConnection,
    room_id: Uuid,
    account_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM join_requests WHERE room_id = $1 AND account_id = $2",
        room_id,
        account_id
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Returns the oldest 1,000 pending requests.
pub async fn list_pending_requests(
    connection: &mut PgConnection,
    room_id: Uuid,
) -> sqlx::Result<Vec<JoinRequest>> {
    sqlx::query_as!(
        JoinRequest,
        r#"SELECT id, room_id, account_id, status AS "status: _", created_at, decided_at
           FROM join_requests WHERE room_id = $1 AND status = 'pending'
           ORDER BY created_at, id LIMIT 1000"#,
        room_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_own_requests(pool: &PgPool, account_id: Uuid) -> sqlx::Result<Vec<JoinRequest>> {
    sqlx::query_as!(
        JoinRequest,
        r#"SELECT id, room_id, account_id, status AS "status: _", created_at, decided_at
           FROM join_requests WHERE account_id = $1 AND NOT is_dismissed ORDER BY created_at, id"#,
        account_id,
    )
    .fetch_all(pool)
    .await
}

/// Decides those of `request_ids` that are pending in this room, and returns them.
pub async fn decide_requests(
    connection: &mut PgConnection,
    room_id: Uuid,
    request_ids: &[Uuid],
    status: JoinRequestStatus,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<JoinRequest>> {
    sqlx::query_as!(
        JoinRequest,
        r#"UPDATE join_requests SET status = $3, decided_at = $4
           WHERE room_id = $1 AND id = ANY($2) AND status = 'pending'
           RETURNING id, room_id, account_id, status AS "status: _", created_at, decided_at"#,
        room_id,
        request_ids,
        status as JoinRequestStatus,
        now,
    )
    .fetch_all(connection)
    .await
}

/// Hides the request from its requester, cancelling it if it is pending. A rejected request keeps
/// its status, so that dismissing it does not end the cooldown.
pub async fn dismiss_request(
    connection: &mut PgConnection,
    request_id: Uuid,
    account_id: Uuid,
) -> sqlx::Result<Option<JoinRequest>> {
    sqlx::query_as!(
        JoinRequest,
        r#"UPDATE join_requests
           SET is_dismissed = true,
               status = CASE status WHEN 'pending' THEN 'cancelled' ELSE status END
           WHERE id = $1 AND account_id = $2
           RETURNING id, room_id, account_id, status AS "status: _", created_at, decided_at"#,
        request_id,
        account_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn delete_finished_requests(
    pool: &PgPool,
    dismissed_cutoff: DateTime<Utc>,
    outcome_cutoff: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM join_requests
         WHERE status = 'cancelled' OR (is_dismissed AND decided_at <= $1) OR decided_at <= $2",
        dismissed_cutoff,
        outcome_cutoff,
    )
    .execute(pool)
    .await?;
    Ok(())
}
