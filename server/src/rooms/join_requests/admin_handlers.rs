use actix_web::web::{Data, Json, Path};
use actix_web::{get, post};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{JoinRequest, JoinRequestStatus, store};
use crate::delivery::{self, Hint};
use crate::device_keys::Profile;
use crate::device_keys::store::get_profiles_by_id;
use crate::error::{ApiError, ApiResult};
use crate::push::store::queue_room_pushes;
use crate::rooms::{RoomRole, membership};
use crate::sessions::AuthenticatedSession;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
pub struct PendingJoinRequest {
    #[serde(flatten)]
    request: JoinRequest,
    requester: Profile,
}

/// List a room's oldest 1,000 pending requests. Admins only.
#[utoipa::path(tag = "join requests", responses(
    (status = OK, body = Vec<PendingJoinRequest>),
    (status = FORBIDDEN, body = ApiError, description = "forbidden"),
    (status = NOT_FOUND, body = ApiError, description = "room_not_found"),
))]
#[get("/rooms/{id}/join-requests")]
pub async fn list_room_join_requests(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
    id: Path<Uuid>,
) -> ApiResult<Json<Vec<PendingJoinRequest>>> {
    let mut transaction =
        membership::begin_with_role(&pool, *id, session.account_id, RoomRole::Admin).await?;
    let requests = store::list_pending_requests(&mut transaction, *id).await?;
    let account_ids: Vec<Uuid> = requests.iter().map(|request| request.account_id).collect();
    let mut profiles = get_profiles_by_id(&mut transaction, &account_ids).await?;
    transaction.commit().await?;

    let pending_requests = requests.into_iter().filter_map(|request| {
        let requester = profiles.remove(&request.account_id)?;
        Some(PendingJoinRequest { request, requester })
    });
    Ok(Json(pending_requests.collect()))
}

#[derive(Deserialize, ToSchema)]
pub struct JoinDecisionRequest {
    request_ids: Vec<Uuid>,
    /// `approved` or `rejected`.
    status: JoinRequestStatus,
}

#[derive(Serialize, ToSchema)]
pub struct JoinDecisionResult {
    /// Omits the requests that were no longer pending.
    decided_request_ids: Vec<Uuid>,
}

/// Approve or reject pending requests. Admins only.
#[utoipa::path(tag = "join requests", responses(
    (status = OK, body = JoinDecisionResult),
    (status = FORBIDDEN, body = ApiError, description = "forbidden"),
    (status = NOT_FOUND, body = ApiError, description = "room_not_found"),
    (status = CONFLICT, body = ApiError, description = "room_full; no request was decided"),
))]
#[post("/rooms/{id}/join-decisions")]
pub async fn decide_join_requests(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
    state: Data<AppState>,
    id: Path<Uuid>,
    body: Json<JoinDecisionRequest>,
) -> ApiResult<Json<JoinDecisionResult>> {
    let is_approved = match body.status {
        JoinRequestStatus::Approved => true,
        JoinRequestStatus::Rejected => false,
        _ => {
            return Err(ApiError::invalid_request(
                "status must be approved or rejected",
            ));
        }
    };
    let room_id = *id;
    let now = state.clock.now();
    let mut transaction =
        membership::begin_with_role(&pool, room_id, session.account_id, RoomRole::Admin).await?;
    let requests = store::decide_requests(
        &mut transaction,
        room_id,
        &body.request_ids,
        body.status,
        now,
    )
    .await?;

    for request in &requests {
        let hint = Hint::JoinDecision {
            room_id,
            request_id: request.id,
            is_approved,
        };
        delivery::publish_hint(&mut transaction, &[request.account_id], hint).await?;
    }
    let account_ids: Vec<Uuid> = requests.iter().map(|request| request.account_id).collect();
    queue_room_pushes(
        &mut transaction,
        &account_ids,
        session.account_id,
        room_id,
        now,
    )
    .await?;
    if is_approved && !requests.is_empty() {
        membership::add_members(&mut transaction, room_id, &account_ids, now).await?;
    }
    membership::notify_admins(&mut transaction, room_id).await?;
    transaction.commit().await?;
    Ok(Json(JoinDecisionResult {
        decided_request_ids: requests.iter().map(|request| request.id).collect(),
    }))
}
