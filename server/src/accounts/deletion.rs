use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, delete};
use chrono::TimeDelta;
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::credentials::{self, Password};
use super::store;
use crate::error::{ApiError, ApiResult};
use crate::sessions::AuthenticatedSession;
use crate::state::AppState;
use crate::{attachments, delivery, device_keys, rooms};

const USERNAME_RESERVATION: TimeDelta = TimeDelta::days(30);

#[derive(Deserialize, ToSchema)]
pub struct AccountDeletionRequest {
    password: Password,
}

/// Delete the account and everything stored for it, and reserve its username for 30 days.
#[utoipa::path(tag = "accounts", responses(
    (status = NO_CONTENT),
    (status = FORBIDDEN, body = ApiError, description = "password_incorrect"),
    (status = TOO_MANY_REQUESTS, body = ApiError, description = "rate_limited"),
))]
#[delete("/accounts/me")]
pub async fn delete_account(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
    state: Data<AppState>,
    body: Json<AccountDeletionRequest>,
) -> ApiResult<HttpResponse> {
    let account_id = session.account_id;
    state.rate_limits.password_confirmation.check(&account_id)?;
    let mut transaction =
        credentials::begin_with_confirmation(&pool, &state, &session, &body.password).await?;

    let keys = device_keys::store::list_all_keys(&mut transaction, account_id).await?;
    let key_ids: Vec<Uuid> = keys.iter().map(|key| key.id).collect();
    let object_keys = attachments::store::delete_uploads(&mut transaction, account_id).await?;
    rooms::membership::leave_all_rooms(&mut transaction, account_id).await?;
    let reserved_until = state.clock.now() + USERNAME_RESERVATION;
    store::delete_account(&mut transaction, account_id, reserved_until).await?;
    delivery::publish_sessions_changed(&mut transaction, account_id).await?;
    transaction.commit().await?;

    // The deletion cannot be repeated, and an error response would stop the app from erasing its
    // local data. After a failure or a crash from here on, the sweeps delete what is left.
    state.blobs.remove_blobs(&object_keys).await;
    if purge_queues(&pool, &state, account_id, &key_ids)
        .await
        .is_err()
    {
        tracing::warn!("the purge of a deleted account failed and is left to the sweeps");
    }
    Ok(HttpResponse::NoContent().finish())
}

async fn purge_queues(
    pool: &PgPool,
    state: &AppState,
    account_id: Uuid,
    key_ids: &[Uuid],
) -> ApiResult<()> {
    delivery::purge_account(pool, account_id, key_ids).await?;
    attachments::cleanup::delete_delivered(pool, state).await
}
