//! Exact-match lookups. No route lists accounts or matches part of a username.

use actix_web::get;
use actix_web::web::{Data, Json, Path};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::credentials::Username;
use super::store;
use crate::device_keys::{self, Profile};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::ClientAddress;
use crate::sessions::AuthenticatedSession;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
pub struct UsernameAvailability {
    pub is_available: bool,
}

/// Check whether a username is neither taken nor reserved.
#[utoipa::path(tag = "accounts", security(()), responses(
    (status = OK, body = UsernameAvailability),
    (status = TOO_MANY_REQUESTS, body = ApiError, description = "rate_limited"),
))]
#[get("/usernames/{name}")]
pub async fn check_username(
    address: ClientAddress,
    pool: Data<PgPool>,
    state: Data<AppState>,
    name: Path<String>,
) -> ApiResult<Json<UsernameAvailability>> {
    state.rate_limits.username_check.check(&address)?;
    let username = Username::try_from(name.into_inner()).map_err(ApiError::invalid_request)?;
    let is_available = store::is_username_available(&pool, &username, state.clock.now()).await?;
    Ok(Json(UsernameAvailability { is_available }))
}

/// Find a user, with their active keys, by exact username.
#[utoipa::path(tag = "accounts", responses(
    (status = OK, body = Profile),
    (status = NOT_FOUND, body = ApiError, description = "user_not_found, also if the user blocks the caller"),
    (status = TOO_MANY_REQUESTS, body = ApiError, description = "rate_limited"),
))]
#[get("/users/{username}")]
pub async fn find_user(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
    state: Data<AppState>,
    username: Path<String>,
) -> ApiResult<Json<Profile>> {
    state.rate_limits.lookup.check(&session.account_id)?;
    let username = Username::try_from(username.into_inner()).or(Err(ErrorCode::UserNotFound))?;
    let mut connection = pool.acquire().await?;
    let account_id = store::find_visible_account_id(&mut connection, &username, session.account_id)
        .await?
        .ok_or(ErrorCode::UserNotFound)?;
    let mut profiles = device_keys::store::list_profiles(&mut connection, &[account_id]).await?;
    Ok(Json(profiles.pop().ok_or(ErrorCode::UserNotFound)?))
}

/// Get an account with all its keys, including revoked ones.
///
/// A block does not hide the account here, so that the blocked user cannot detect it.
#[utoipa::path(tag = "accounts", responses(
    (status = OK, body = Profile),
    (status = NOT_FOUND, body = ApiError, description = "account_not_found"),
))]
#[get("/profiles/{account_id}")]
pub async fn get_profile(
    _session: AuthenticatedSession,
    pool: Data<PgPool>,
    account_id: Path<Uuid>,
) -> ApiResult<Json<Profile>> {
    let mut connection = pool.acquire().await?;
    let device_keys = device_keys::store::list_all_keys(&mut connection, *account_id).await?;
    let username = store::get_username(&mut connection, *account_id)
        .await?
        .ok_or(ErrorCode::AccountNotFound)?;
    Ok(Json(Profile {
        account_id: *account_id,
        username,
        device_keys,
    }))
}
