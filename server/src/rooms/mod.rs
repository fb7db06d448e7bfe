//! Private rooms. The server stores a room's members and its encrypted name.
//!
//! Every membership or role change first locks the room row, through [`membership`].

mod code_phrase;
pub mod handlers;
pub mod join_requests;
pub mod member_handlers;
pub mod membership;
mod store;

use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::device_keys::Profile;
use crate::encoding::Base64Bytes;

const MAX_MEMBER_COUNT: usize = 1000;
/// Per account, counting memberships and pending join requests.
const MAX_ROOM_COUNT: i64 = 1000;
const REMOVAL_RETENTION: TimeDelta = TimeDelta::days(30);

#[derive(Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "room_role", rename_all = "snake_case")]
pub enum RoomRole {
    Admin,
    Member,
}

#[derive(Serialize, ToSchema)]
pub struct RoomSummary {
    id: Uuid,
    /// The name, sealed with a room key that the server never receives.
    #[schema(value_type = String, format = Byte)]
    name_ciphertext: Base64Bytes,
    /// The caller's role.
    role: RoomRole,
    has_code_phrase: bool,
    member_count: i64,
    /// 0 unless the caller is an admin.
    pending_request_count: i64,
    /// Increases with each membership or role change.
    version: i64,
}

#[derive(Serialize, ToSchema)]
pub struct Room {
    #[serde(flatten)]
    summary: RoomSummary,
    members: Vec<RoomMember>,
    /// Accounts that an admin removed in the last 30 days.
    removed_account_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
pub struct RoomMember {
    #[serde(flatten)]
    profile: Profile,
    role: RoomRole,
    joined_at: DateTime<Utc>,
}

/// What a non-member can learn about a room.
#[derive(Serialize, ToSchema)]
pub struct RoomPreview {
    has_code_phrase: bool,
    /// Whether an admin removed the caller in the last 30 days.
    was_removed: bool,
}

pub async fn delete_expired(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    store::delete_removals_before(pool, now - REMOVAL_RETENTION).await?;
    join_requests::delete_expired(pool, now).await
}
