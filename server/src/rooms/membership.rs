//! The rules of membership: who may act, and that a room always has an admin.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool, PgTransaction};
use uuid::Uuid;

use super::{MAX_MEMBER_COUNT, MAX_ROOM_COUNT, RoomRole, join_requests, store};
use crate::delivery::{self, Hint};
use crate::error::{ApiResult, ErrorCode};

/// Begins a transaction that locks the room, if `account_id` has at least `required_role` in it.
pub(super) async fn begin_with_role(
    pool: &PgPool,
    room_id: Uuid,
    account_id: Uuid,
    required_role: RoomRole,
) -> ApiResult<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    store::lock_room(&mut transaction, room_id).await?;
    let role = store::get_role(&mut transaction, room_id, account_id)
        .await?
        .ok_or(ErrorCode::RoomNotFound)?;
    if required_role == RoomRole::Admin && role != RoomRole::Admin {
        return Err(ErrorCode::Forbidden.into());
    }
    Ok(transaction)
}

/// Fails with `room_full` unless `additional_count` more members fit.
pub(super) async fn check_capacity(
    connection: &mut PgConnection,
    room_id: Uuid,
    additional_count: usize,
) -> ApiResult<()> {
    let members = store::list_members(connection, room_id).await?;
    if members.len() + additional_count > MAX_MEMBER_COUNT {
        return Err(ErrorCode::RoomFull.into());
    }
    Ok(())
}

/// Fails with `room_limit_reached` unless `room_id` fits among the account's rooms. It takes no
/// lock, so concurrent requests can exceed the limit by what the join rate allows.
pub(super) async fn check_room_limit(
    connection: &mut PgConnection,
    room_id: Uuid,
    account_id: Uuid,
) -> ApiResult<()> {
    if store::count_other_rooms(connection, room_id, account_id).await? >= MAX_ROOM_COUNT {
        return Err(ErrorCode::RoomLimitReached.into());
    }
    Ok(())
}

pub(super) async fn add_members(
    connection: &mut PgConnection,
    room_id: Uuid,
    account_ids: &[Uuid],
    now: DateTime<Utc>,
) -> ApiResult<()> {
    check_capacity(connection, room_id, account_ids.len()).await?;
    store::insert_members(connection, room_id, account_ids, RoomRole::Member, now).await?;
    Ok(record_membership_change(connection, room_id).await?)
}

/// Deletes the room if it is now empty, and promotes the longest-standing member if no admin is
/// left. Does nothing if `account_id` is not a member.
pub(super) async fn remove_member(
    connection: &mut PgConnection,
    room_id: Uuid,
    account_id: Uuid,
) -> sqlx::Result<()> {
    if !store::delete_member(connection, room_id, account_id).await? {
        return Ok(());
    }
    join_requests::store::delete_request(connection, room_id, account_id).await?;
    delivery::publish_hint(
        &mut *connection,
        &[account_id],
        Hint::RoomChanged { room_id },
    )
    .await?;

    let members = store::list_members(connection, room_id).await?;
    let Some(longest_standing) = members.first() else {
        // The pending requests are deleted with the room.
        let requests = join_requests::store::list_pending_requests(connection, room_id).await?;
        let requester_ids: Vec<Uuid> = requests.iter().map(|request| request.account_id).collect();
        delivery::publish_hint(
            &mut *connection,
            &requester_ids,
            Hint::JoinRequest { room_id },
        )
        .await?;
        return store::delete_room(connection, room_id).await;
    };
    if !members.iter().any(|member| member.role == RoomRole::Admin) {
        store::promote_member(connection, room_id, longest_standing.account_id).await?;
    }
    record_membership_change(connection, room_id).await
}

/// Removes an account that is being deleted from its rooms, and withdraws its join requests.
pub async fn leave_all_rooms(connection: &mut PgConnection, account_id: Uuid) -> sqlx::Result<()> {
    for room_id in store::lock_account_rooms(connection, account_id).await? {
        remove_member(connection, room_id, account_id).await?;
        if join_requests::store::delete_request(connection, room_id, account_id).await? {
            notify_admins(connection, room_id).await?;
        }
    }
    Ok(())
}

pub(super) async fn record_membership_change(
    connection: &mut PgConnection,
    room_id: Uuid,
) -> sqlx::Result<()> {
    store::increment_version(connection, room_id).await?;
    notify_members(connection, room_id).await
}

/// Publishes `room_changed` to every member.
pub(super) async fn notify_members(
    connection: &mut PgConnection,
    room_id: Uuid,
) -> sqlx::Result<()> {
    let members = store::list_members(connection, room_id).await?;
    let member_ids: Vec<Uuid> = members.iter().map(|member| member.account_id).collect();
    delivery::publish_hint(connection, &member_ids, Hint::RoomChanged { room_id }).await
}

/// Publishes `join_request` to every admin.
pub(super) async fn notify_admins(
    connection: &mut PgConnection,
    room_id: Uuid,
) -> sqlx::Result<()> {
    let admin_ids = list_admin_ids(connection, room_id).await?;
    delivery::publish_hint(connection, &admin_ids, Hint::JoinRequest { room_id }).await
}

pub(super) async fn list_admin_ids(
    connection: &mut PgConnection,
    room_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    let members = store::list_members(connection, room_id).await?;
    let admins = members
        .iter()
        .filter(|member| member.role == RoomRole::Admin);
    Ok(admins.map(|admin| admin.account_id).collect())
}
