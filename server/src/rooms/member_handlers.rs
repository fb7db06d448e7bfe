use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, put};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{RoomRole, membership, store};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::sessions::AuthenticatedSession;
use crate::state::AppState;

/// Leave a room, or remove another member as an admin.
///
/// If no admin remains, the longest-standing member is promoted. An empty room is deleted.
#[utoipa::path(tag = "rooms", responses(
    (status = NO_CONTENT),
    (status = FORBIDDEN, body = ApiError, description = "forbidden"),
    (status = NOT_FOUND, body = ApiError, description = "room_not_found"),
))]
#[delete("/rooms/{id}/members/{account_id}")]
pub async fn remove_member(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
    state: Data<AppState>,
    path: Path<(Uuid, Uuid)>,
) -> ApiResult<HttpResponse> {
    let (room_id, account_id) = path.into_inner();
    let is_leaving = account_id == session.account_id;
    let required_role = if is_leaving {
        RoomRole::Member
    } else {
        RoomRole::Admin
    };
    let mut transaction =
        membership::begin_with_role(&pool, room_id, session.account_id, required_role).await?;
    if !is_leaving {
        store::insert_removal(&mut transaction, room_id, account_id, state.clock.now()).await?;
    }
    membership::remove_member(&mut transaction, room_id, account_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

#[derive(Deserialize, ToSchema)]
pub struct RoleRequest {
    /// Only `admin` is accepted: there is no demotion.
    role: RoomRole,
}

/// Make a member an admin. Admins only.
#[utoipa::path(tag = "rooms", responses(
    (status = NO_CONTENT),
    (status = FORBIDDEN, body = ApiError, description = "forbidden"),
    (status = NOT_FOUND, body = ApiError, description = "room_not_found, or not_found if account_id is not a member"),
))]
#[put("/rooms/{id}/members/{account_id}/role")]
pub async fn set_member_role(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
    path: Path<(Uuid, Uuid)>,
    body: Json<RoleRequest>,
) -> ApiResult<HttpResponse> {
    let (room_id, account_id) = path.into_inner();
    if body.role != RoomRole::Admin {
        return Err(ApiError::invalid_request("role must be admin"));
    }
    let mut transaction =
        membership::begin_with_role(&pool, room_id, session.account_id, RoomRole::Admin).await?;
    if !store::promote_member(&mut transaction, room_id, account_id).await? {
        return Err(ErrorCode::NotFound.into());
    }
    membership::record_membership_change(&mut transaction, room_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
