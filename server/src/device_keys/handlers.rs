use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post};
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{DeviceKey, DeviceSecret, PublicKey, store};
use crate::accounts::credentials::{self, Password, Username};
use crate::accounts::store::lock_account;
use crate::delivery::{self, Hint};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::ClientAddress;
use crate::sessions::{self, AuthenticatedSession, Session};
use crate::state::AppState;

const MAX_ACTIVE_KEY_COUNT: usize = 5;

#[derive(Deserialize, ToSchema)]
pub struct DeviceKeyRequest {
    pub username: Username,
    pub password: Password,
    /// 32 bytes that this account has never registered.
    #[schema(value_type = String, format = Byte)]
    pub public_key: PublicKey,
    /// 32 new random bytes that only this device knows.
    #[schema(value_type = String, format = Byte)]
    pub device_secret: DeviceSecret,
    /// Keys of this account to revoke in the same transaction.
    #[serde(default)]
    pub revoke_key_ids: Vec<Uuid>,
}

/// Sign in on a new device by publishing its key.
///
/// Repeating the same request returns a new session for the same key.
#[utoipa::path(tag = "device keys", security(()), responses(
    (status = CREATED, body = Session),
    (status = UNAUTHORIZED, body = ApiError, description = "invalid_credentials"),
    (status = CONFLICT, body = ApiError, description = "device_limit_reached"),
    (status = TOO_MANY_REQUESTS, body = ApiError, description = "rate_limited"),
))]
#[post("/device-keys")]
pub async fn create_device_key(
    address: ClientAddress,
    pool: Data<PgPool>,
    state: Data<AppState>,
    body: Json<DeviceKeyRequest>,
) -> ApiResult<HttpResponse> {
    state.rate_limits.sign_in.check(&address)?;
    let (mut transaction, account) =
        credentials::begin_with_password(&pool, &state, &body.username, &body.password)
            .await?
            .ok_or(ErrorCode::InvalidCredentials)?;

    let revoked_key_ids = revoke_keys(&mut transaction, account.id, &body.revoke_key_ids).await?;
    let device_key = register_key(&mut transaction, account.id, &body, state.clock.now()).await?;
    delivery::publish_hint(&mut transaction, &[account.id], Hint::AccountChanged).await?;
    let session = sessions::start_session(&mut transaction, account, device_key).await?;
    transaction.commit().await?;

    delivery::purge_device_keys(&pool, &revoked_key_ids).await?;
    Ok(HttpResponse::Created().json(session))
}

/// List the caller's active keys.
#[utoipa::path(tag = "device keys", responses((status = OK, body = Vec<DeviceKey>)))]
#[get("/device-keys")]
pub async fn list_device_keys(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
) -> ApiResult<Json<Vec<DeviceKey>>> {
    let mut connection = pool.acquire().await?;
    Ok(Json(
        store::list_active_keys(&mut connection, session.account_id).await?,
    ))
}

/// Revoke one of the caller's keys, end its session and delete the envelopes addressed to it.
#[utoipa::path(tag = "device keys", responses(
    (status = NO_CONTENT),
    (status = NOT_FOUND, body = ApiError, description = "not_found"),
))]
#[delete("/device-keys/{id}")]
pub async fn revoke_device_key(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = pool.begin().await?;
    lock_account(&mut transaction, session.account_id).await?;
    let revoked_key_ids = revoke_keys(&mut transaction, session.account_id, &[*id]).await?;
    if revoked_key_ids.is_empty() {
        return Err(ErrorCode::NotFound.into());
    }
    delivery::publish_hint(
        &mut transaction,
        &[session.account_id],
        Hint::AccountChanged,
    )
    .await?;
    transaction.commit().await?;

    delivery::purge_device_keys(&pool, &revoked_key_ids).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Inserts the requested key, or returns it if an identical request already did.
async fn register_key(
    connection: &mut PgConnection,
    account_id: Uuid,
    request: &DeviceKeyRequest,
    now: DateTime<Utc>,
) -> ApiResult<DeviceKey> {
    let DeviceKeyRequest {
        public_key,
        device_secret,
        ..
    } = request;
    let has_public_key = |key: &DeviceKey| key.public_key.0 == public_key.0;
    if let Some(key) = store::find_key_by_secret(connection, account_id, device_secret).await? {
        if !has_public_key(&key) {
            return Err(ApiError::invalid_request(
                "device_secret belongs to another key",
            ));
        }
        return Ok(key);
    }

    let mut keys = store::list_all_keys(connection, account_id).await?;
    if keys.iter().any(has_public_key) {
        return Err(ApiError::invalid_request(
            "public_key is already registered",
        ));
    }
    keys.retain(|key| !key.revoked);
    if keys.len() >= MAX_ACTIVE_KEY_COUNT {
        return Err(ApiError::with_device_keys(
            ErrorCode::DeviceLimitReached,
            account_id,
            keys,
        ));
    }
    Ok(store::insert_key(connection, account_id, public_key, device_secret, now).await?)
}

/// Revokes keys and ends their sessions. The caller purges the returned keys after the commit.
async fn revoke_keys(
    connection: &mut PgConnection,
    account_id: Uuid,
    key_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    let revoked_key_ids = store::revoke_keys(connection, account_id, key_ids).await?;
    if sessions::store::delete_key_sessions(connection, &revoked_key_ids).await? > 0 {
        delivery::publish_sessions_changed(connection, account_id).await?;
    }
    Ok(revoked_key_ids)
}
