use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, post, put};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;

use super::credentials::{self, Password, Username};
use super::store;
use crate::delivery;
use crate::device_keys::{self, DeviceSecret, PublicKey};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::ClientAddress;
use crate::sessions::{self, AuthenticatedSession, Session};
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
pub struct SignUpRequest {
    pub username: Username,
    pub password: Password,
    /// 32 bytes.
    #[schema(value_type = String, format = Byte)]
    pub public_key: PublicKey,
    /// 32 random bytes that only this device knows.
    #[schema(value_type = String, format = Byte)]
    pub device_secret: DeviceSecret,
}

/// Create an account with its first device key and session.
///
/// Repeating the same request returns a new session for the same account and key.
#[utoipa::path(tag = "accounts", security(()), responses(
    (status = CREATED, body = Session),
    (status = CONFLICT, body = ApiError, description = "username_unavailable"),
    (status = TOO_MANY_REQUESTS, body = ApiError, description = "rate_limited"),
))]
#[post("/accounts")]
pub async fn create_account(
    address: ClientAddress,
    pool: Data<PgPool>,
    state: Data<AppState>,
    body: Json<SignUpRequest>,
) -> ApiResult<HttpResponse> {
    state.rate_limits.sign_up.check(&address)?;
    let session = match register_account(&pool, &state, &body).await? {
        Some(session) => session,
        None => resume_sign_up(&pool, &state, &body).await?,
    };
    Ok(HttpResponse::Created().json(session))
}

/// Returns `None` if the username is unavailable.
async fn register_account(
    pool: &PgPool,
    state: &AppState,
    request: &SignUpRequest,
) -> ApiResult<Option<Session>> {
    let password_hash = request.password.compute_hash(state).await?;
    let now = state.clock.now();
    let mut transaction = pool.begin().await?;
    let account =
        store::insert_account(&mut transaction, &request.username, &password_hash, now).await?;
    let Some(account) = account else {
        return Ok(None);
    };
    let device_key = device_keys::store::insert_key(
        &mut transaction,
        account.id,
        &request.public_key,
        &request.device_secret,
        now,
    )
    .await?;
    let session = sessions::start_session(&mut transaction, account, device_key).await?;
    transaction.commit().await?;
    Ok(Some(session))
}

/// Answers the retry of a sign-up whose response was lost.
async fn resume_sign_up(
    pool: &PgPool,
    state: &AppState,
    request: &SignUpRequest,
) -> ApiResult<Session> {
    let (mut transaction, account) =
        credentials::begin_with_password(pool, state, &request.username, &request.password)
            .await?
            .ok_or(ErrorCode::UsernameUnavailable)?;
    let device_key = device_keys::store::find_key_by_secret(
        &mut transaction,
        account.id,
        &request.device_secret,
    )
    .await?
    .filter(|key| key.public_key.0 == request.public_key.0)
    .ok_or(ErrorCode::UsernameUnavailable)?;
    let session = sessions::start_session(&mut transaction, account, device_key).await?;
    transaction.commit().await?;
    Ok(session)
}

#[derive(Deserialize, ToSchema)]
pub struct PasswordChangeRequest {
    current_password: Password,
    new_password: Password,
}

/// Change the password and end the account's other sessions.
#[utoipa::path(tag = "accounts", responses(
    (status = NO_CONTENT),
    (status = FORBIDDEN, body = ApiError, description = "password_incorrect"),
    (status = TOO_MANY_REQUESTS, body = ApiError, description = "rate_limited"),
))]
#[put("/accounts/me/password")]
pub async fn change_password(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
    state: Data<AppState>,
    body: Json<PasswordChangeRequest>,
) -> ApiResult<HttpResponse> {
    state
        .rate_limits
        .password_confirmation
        .check(&session.account_id)?;
    let password_hash = body.new_password.compute_hash(&state).await?;
    let mut transaction =
        credentials::begin_with_confirmation(&pool, &state, &session, &body.current_password)
            .await?;
    store::set_password_hash(&mut transaction, session.account_id, &password_hash).await?;
    sessions::store::delete_other_sessions(&mut transaction, &session).await?;
    delivery::publish_sessions_changed(&mut transaction, session.account_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
