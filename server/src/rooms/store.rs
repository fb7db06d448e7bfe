use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{RoomPreview, RoomRole, RoomSummary};

pub struct LockedRoom {
    pub code_phrase_hash: Option<String>,
    pub created_by: Option<Uuid>,
}

pub struct Membership {
    pub account_id: Uuid,
    pub role: RoomRole,
    pub joined_at: DateTime<Utc>,
}

pub async fn lock_room(
    connection: &mut PgConnection,
    room_id: Uuid,
) -> sqlx::Result<Option<LockedRoom>> {
    sqlx::query_as!(
        LockedRoom,
        "SELECT code_phrase_hash, created_by FROM rooms WHERE id = $1 FOR NO KEY UPDATE",
        room_id,
    )
    .fetch_optional(connection)
    .await
}

/// Locks every room whose rows the deletion of `account_id` changes. The fixed order prevents a
/// deadlock between two deletions.
pub async fn lock_account_rooms(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM rooms WHERE id IN (
           SELECT room_id FROM room_members WHERE account_id = $1
           UNION SELECT room_id FROM join_requests WHERE account_id = $1
           UNION SELECT id FROM rooms WHERE created_by = $1
         ) ORDER BY id FOR NO KEY UPDATE",
        account_id,
    )
    .fetch_all(connection)
    .await
}

/// Returns false if `room_id` already exists.
pub async fn insert_room(
    connection: &mut PgConnection,
    room_id: Uuid,
    name_ciphertext: &[u8],
    code_phrase_hash: Option<&str>,
    creator_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO rooms (id, name_ciphertext, code_phrase_hash, created_by, created_at)
         VALUES ($1, $2, $3, $4, $5) ON CONFLICT (id) DO NOTHING",
        room_id,
        name_ciphertext,
        code_phrase_hash,
        creator_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

pub async fn set_code_phrase_hash(
    connection: &mut PgConnection,
    room_id: Uuid,
    code_phrase_hash: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE rooms SET code_phrase_hash = $2 WHERE id = $1",
        room_id,
        code_phrase_hash
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn increment_version(connection: &mut PgConnection, room_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE rooms SET version = version + 1 WHERE id = $1",
        room_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_room(connection: &mut PgConnection, room_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM rooms WHERE id = $1", room_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Returns the rooms of `account_id`, or only `room_id` if that is given.
pub async fn list_summaries(
    connection: &mut PgConnection,
    account_id: Uuid,
    room_id: Option<Uuid>,
) -> sqlx::Result<Vec<RoomSummary>> {
    sqlx::query_as!(
        RoomSummary,
        r#"SELECT id, name_ciphertext, version, own.role AS "role: RoomRole",
             code_phrase_hash IS NOT NULL AS "has_code_phrase!",
             (SELECT count(*) FROM room_members WHERE room_id = rooms.id) AS "member_count!",
             (SELECT count(*) FROM join_requests
              WHERE room_id = rooms.id AND status = 'pending' AND own.role = 'admin'
             ) AS "pending_request_count!"
           FROM room_members own JOIN rooms ON id = own.room_id
           WHERE own.account_id = $1 AND ($2::uuid IS NULL OR id = $2)
           ORDER BY own.joined_at, id"#,
        account_id,
        room_id,
    )
    .fetch_all(connection)
    .await
}

/// Counts the account's memberships and pending join requests, except those for `room_id`.
pub async fn count_other_rooms(
    connection: &mut PgConnection,
    room_id: Uuid,
    account_id: Uuid,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "room_count!" FROM (
             SELECT room_id FROM room_members WHERE account_id = $2
             UNION SELECT room_id FROM join_requests WHERE account_id = $2 AND status = 'pending'
           ) AS own WHERE room_id <> $1"#,
        room_id,
        account_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn get_preview(
    pool: &PgPool,
    room_id: Uuid,
    account_id: Uuid,
) -> sqlx::Result<Option<RoomPreview>> {
    sqlx::query_as!(
        RoomPreview,
        r#"SELECT code_phrase_hash IS NOT NULL AS "has_code_phrase!",
             EXISTS (SELECT FROM room_removals WHERE room_id = $1 AND account_id = $2) AS "was_removed!"
           FROM rooms WHERE id = $1"#,
        room_id,
        account_id,
    )
    .fetch_optional(pool)
    .await
}

/// Returns the members, longest-standing first.
pub async fn list_members(
    connection: &mut PgConnection,
    room_id: Uuid,
) -> sqlx::Result<Vec<Membership>> {
    sqlx::query_as!(
        Membership,
        r#"SELECT account_id, role AS "role: RoomRole", joined_at FROM room_members
           WHERE room_id = $1 ORDER BY joined_at, account_id"#,
        room_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn get_role(
    connection: &mut PgConnection,
    room_id: Uuid,
    account_id: Uuid,
) -> sqlx::Result<Option<RoomRole>> {
    sqlx::query_scalar!(
        r#"SELECT role AS "role: RoomRole" FROM room_members WHERE room_id = $1 AND account_id = $2"#,
        room_id,
        account_id,
    )
    .fetch_optional(connection)
    .await
}

/// Also deletes any record that these accounts were removed earlier.
pub async fn insert_members(
    connection: &mut PgConnection,
    room_id: Uuid,
    account_ids: &[Uuid],
    role: RoomRole,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH removals AS (DELETE FROM room_removals WHERE room_id = $1 AND account_id = ANY($2))
         INSERT INTO room_members (room_id, account_id, role, joined_at)
         SELECT $1, unnest($2::uuid[]), $3, $4 ON CONFLICT DO NOTHING",
        room_id,
        account_ids,
        role as RoomRole,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns false if `account_id` is not a member.
pub async fn promote_member(
    connection: &mut PgConnection,
    room_id: Uuid,
    account_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE room_members SET role = 'admin' WHERE room_id = $1 AND account_id = $2",
        room_id,
        account_id,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Returns false if `account_id` is not a member.
pub async fn delete_member(
    connection: &mut PgConnection,
    room_id: Uuid,
    account_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM room_members WHERE room_id = $1 AND account_id = $2",
        room_id,
        account_id
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Records the removal of `account_id`, if it is still a member.
pub async fn insert_removal(
    connection: &mut PgConnection,
    room_id: Uuid,
    account_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO room_removals (room_id, account_id, removed_at)
         SELECT room_id, account_id, $3 FROM room_members WHERE room_id = $1 AND account_id = $2
         ON CONFLICT DO NOTHING",
        room_id,
        account_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_removed_account_ids(
    connection: &mut PgConnection,
    room_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT account_id FROM room_removals WHERE room_id = $1 ORDER BY removed_at",
        room_id
    )
    .fetch_all(connection)
    .await
}

pub async fn delete_removals_before(pool: &PgPool, cutoff: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM room_removals WHERE removed_at <= $1", cutoff)
        .execute(pool)
        .await?;
    Ok(())
}
