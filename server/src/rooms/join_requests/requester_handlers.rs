use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post};
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{JoinRequest, JoinRequestStatus, REJECTION_COOLDOWN, attempts, store};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::push::store::queue_room_pushes;
use crate::rooms::code_phrase::CodePhrase;
use crate::rooms::membership;
use crate::rooms::store::{LockedRoom, get_role, lock_room};
use crate::sessions::AuthenticatedSession;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
pub struct JoinRequestBody {
    code_phrase: Option<CodePhrase>,
}

/// Request to join a room.
///
/// If the caller's request is already pending, it is returned. Five incorrect code phrases in an
/// hour block the caller from this room for an hour, and a rejection does so for 24 hours.
#[utoipa::path(tag = "join requests", responses(
    (status = CREATED, body = JoinRequest),
    (status = FORBIDDEN, body = ApiError, description = "code_phrase_incorrect"),
    (status = NOT_FOUND, body = ApiError, description = "room_not_found"),
    (status = CONFLICT, body = ApiError, description = "already_member, room_full or room_limit_reached"),
    (status = TOO_MANY_REQUESTS, body = ApiError, description = "join_blocked, recently_rejected or rate_limited"),
))]
#[post("/rooms/{id}/join-requests")]
pub async fn create_join_request(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
    state: Data<AppState>,
    id: Path<Uuid>,
    body: Json<JoinRequestBody>,
) -> ApiResult<HttpResponse> {
    let (room_id, account_id) = (*id, session.account_id);
    state.rate_limits.join.check(&account_id)?;
    let verified_hash = verify_code_phrase(
        &pool,
        &state,
        room_id,
        account_id,
        body.code_phrase.as_ref(),
    )
    .await?;

    // The room was unlocked during the slow hash, so everything is checked again.
    let now = state.clock.now();
    let mut transaction = pool.begin().await?;
    let room = lock_joinable_room(&mut transaction, room_id, account_id, now).await?;
    if room.code_phrase_hash.is_some() && room.code_phrase_hash != verified_hash {
        return Err(ErrorCode::CodePhraseIncorrect.into());
    }
    let request = match store::find_request(&mut transaction, room_id, account_id).await? {
        Some(request) if request.status == JoinRequestStatus::Pending => request,
        _ => {
            membership::notify_admins(&mut transaction, room_id).await?;
            let admin_ids = membership::list_admin_ids(&mut transaction, room_id).await?;
            queue_room_pushes(&mut transaction, &admin_ids, account_id, room_id, now).await?;
            store::replace_request(&mut transaction, room_id, account_id, now).await?
        }
    };
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(request))
}

/// List the caller's pending requests, and the outcomes that it has not dismissed.
#[utoipa::path(tag = "join requests", responses((status = OK, body = Vec<JoinRequest>)))]
#[get("/join-requests")]
pub async fn list_own_join_requests(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
) -> ApiResult<Json<Vec<JoinRequest>>> {
    Ok(Json(
        store::list_own_requests(&pool, session.account_id).await?,
    ))
}

/// Cancel the caller's pending request, or dismiss its outcome.
#[utoipa::path(tag = "join requests", responses(
    (status = NO_CONTENT),
    (status = NOT_FOUND, body = ApiError, description = "not_found"),
))]
#[delete("/join-requests/{id}")]
pub async fn dismiss_join_request(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = pool.begin().await?;
    let request = store::dismiss_request(&mut transaction, *id, session.account_id)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    if request.status == JoinRequestStatus::Cancelled {
        membership::notify_admins(&mut transaction, request.room_id).await?;
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Returns the hash that `code_phrase` matched, or `None` if the room has no code phrase.
async fn verify_code_phrase(
    pool: &PgPool,
    state: &AppState,
    room_id: Uuid,
    account_id: Uuid,
    code_phrase: Option<&CodePhrase>,
) -> ApiResult<Option<String>> {
    let now = state.clock.now();
    let mut transaction = pool.begin().await?;
    let room = lock_joinable_room(&mut transaction, room_id, account_id, now).await?;
    let block_end = attempts::get_block_end(&mut transaction, room_id, account_id).await?;
    reject_before(block_end, now, ErrorCode::JoinBlocked)?;
    let Some(hash) = room.code_phrase_hash else {
        return Ok(None);
    };
    let code_phrase = code_phrase.ok_or(ErrorCode::CodePhraseIncorrect)?;
    let attempt_id = attempts::insert_attempt(&mut transaction, room_id, account_id, now).await?;
    transaction.commit().await?;

    let match_result = code_phrase.matches_hash(state, &hash).await;
    if let Ok(false) = match_result {
        return Err(ErrorCode::CodePhraseIncorrect.into());
    }
    // Neither a correct phrase nor a check that could not run counts against the limit.
    attempts::delete_attempt(pool, attempt_id).await?;
    match_result?;
    Ok(Some(hash))
}

async fn lock_joinable_room(
    connection: &mut PgConnection,
    room_id: Uuid,
    account_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<LockedRoom> {
    let room = lock_room(connection, room_id)
        .await?
        .ok_or(ErrorCode::RoomNotFound)?;
    if get_role(connection, room_id, account_id).await?.is_some() {
        return Err(ErrorCode::AlreadyMember.into());
    }
    let cooldown_end = store::find_request(connection, room_id, account_id)
        .await?
        .filter(|request| request.status == JoinRequestStatus::Rejected)
        .and_then(|request| request.decided_at)
        .map(|decided_at| decided_at + REJECTION_COOLDOWN);
    reject_before(cooldown_end, now, ErrorCode::RecentlyRejected)?;
    membership::check_capacity(connection, room_id, 1).await?;
    membership::check_room_limit(connection, room_id, account_id).await?;
    Ok(room)
}

/// Fails with `error_code` and the remaining time while `end_time` is in the future.
fn reject_before(
    end_time: Option<DateTime<Utc>>,
    now: DateTime<Utc>,
    error_code: ErrorCode,
) -> ApiResult<()> {
    match end_time.and_then(|end_time| (end_time - now).to_std().ok()) {
        Some(delay) if !delay.is_zero() => Err(ApiError::with_retry_after(error_code, delay)),
        _ => Ok(()),
    }
}
