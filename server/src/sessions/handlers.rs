use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, delete, post};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{AuthenticatedSession, Session, start_session, store};
use crate::accounts::credentials::{self, Password, Username};
use crate::delivery;
use crate::device_keys::DeviceSecret;
use crate::device_keys::store::{find_key_by_secret, list_active_keys};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::ClientAddress;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
pub struct SignInRequest {
    pub username: Username,
    pub password: Password,
    pub device_key_id: Option<Uuid>,
    /// The secret that was registered with `device_key_id`.
    #[schema(value_type = Option<String>, format = Byte)]
    pub device_secret: Option<DeviceSecret>,
}

/// Sign in on a device that already has a key.
///
/// The password alone never binds a session to an existing key. A device without one receives
/// `device_key_required` and continues with `POST /device-keys`.
#[utoipa::path(tag = "sessions", security(()), responses(
    (status = CREATED, body = Session),
    (status = UNAUTHORIZED, body = ApiError, description = "invalid_credentials"),
    (status = CONFLICT, body = ApiError, description = "device_key_required"),
    (status = TOO_MANY_REQUESTS, body = ApiError, description = "rate_limited"),
))]
#[post("/sessions")]
pub async fn create_session(
    address: ClientAddress,
    pool: Data<PgPool>,
    state: Data<AppState>,
    body: Json<SignInRequest>,
) -> ApiResult<HttpResponse> {
    state.rate_limits.sign_in.check(&address)?;
    let (mut transaction, account) =
        credentials::begin_with_password(&pool, &state, &body.username, &body.password)
            .await?
            .ok_or(ErrorCode::InvalidCredentials)?;

    let device_key = match &body.device_secret {
        Some(secret) => find_key_by_secret(&mut transaction, account.id, secret).await?,
        None => None,
    };
    let Some(device_key) = device_key.filter(|key| Some(key.id) == body.device_key_id) else {
        let keys = list_active_keys(&mut transaction, account.id).await?;
        return Err(ApiError::with_device_keys(
            ErrorCode::DeviceKeyRequired,
            account.id,
            keys,
        ));
    };
    let session = start_session(&mut transaction, account, device_key).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(session))
}

/// Sign out. The device key stays active.
#[utoipa::path(tag = "sessions", responses((status = NO_CONTENT)))]
#[delete("/sessions/current")]
pub async fn delete_session(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
) -> ApiResult<HttpResponse> {
    let mut transaction = pool.begin().await?;
    store::delete_session(&mut transaction, session.id).await?;
    delivery::publish_sessions_changed(&mut transaction, session.account_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
