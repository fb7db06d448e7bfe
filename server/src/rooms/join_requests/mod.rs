//! Requests to join a room. An account has at most one per room.

pub mod admin_handlers;
mod attempts;
pub mod requester_handlers;
pub(super) mod store;

use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

const REJECTION_COOLDOWN: TimeDelta = TimeDelta::hours(24);
/// How long an outcome waits for a requester who is offline.
const OUTCOME_RETENTION: TimeDelta = TimeDelta::days(30);

#[derive(Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "join_request_status", rename_all = "snake_case")]
pub enum JoinRequestStatus {
    Pending,
    Approved,
    Rejected,
    Cancelled,
}

#[derive(Serialize, ToSchema)]
pub struct JoinRequest {
    id: Uuid,
    room_id: Uuid,
    /// The requester.
    pub(super) account_id: Uuid,
    status: JoinRequestStatus,
    created_at: DateTime<Utc>,
    /// When the request was approved or rejected.
    decided_at: Option<DateTime<Utc>>,
}

pub(super) async fn delete_expired(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    store::delete_finished_requests(pool, now - REJECTION_COOLDOWN, now - OUTCOME_RETENTION)
        .await?;
    attempts::delete_expired(pool, now).await
}
