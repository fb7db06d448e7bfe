use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, delete, post, put};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Platform, Push, PushToken, store};
use crate::error::{ApiError, ApiResult};
use crate::sessions::{AuthenticatedSession, hash_token};
use crate::state::AppState;

/// The length of 32 bytes in base64.
const MIN_TOKEN_LENGTH: usize = 43;
const MAX_TOKEN_LENGTH: usize = 256;

#[derive(Deserialize, ToSchema)]
pub struct PushTokenRequest {
    /// A random secret that the device chooses. It authenticates the push socket.
    #[schema(min_length = 43, max_length = 256)]
    token: String,
    platform: Platform,
}

/// Set this session's push token.
#[utoipa::path(tag = "push", responses((status = NO_CONTENT)))]
#[put("/push-token")]
pub async fn set_push_token(
    session: AuthenticatedSession,
    body: Json<PushTokenRequest>,
    pool: Data<PgPool>,
    state: Data<AppState>,
) -> ApiResult<HttpResponse> {
    let PushTokenRequest { token, platform } = body.into_inner();
    if !(MIN_TOKEN_LENGTH..=MAX_TOKEN_LENGTH).contains(&token.len()) {
        return Err(ApiError::invalid_request(format!(
            "token must have {MIN_TOKEN_LENGTH} to {MAX_TOKEN_LENGTH} bytes"
        )));
    }
    let token = PushToken {
        session_id: session.id,
        account_id: session.account_id,
        token_hash: hash_token(token),
    };
    let mut connection = pool.acquire().await?;
    match state
        .push_gateway
        .register(&mut connection, &token, platform)
        .await
    {
        Ok(()) => Ok(HttpResponse::NoContent().finish()),
        Err(sqlx::Error::Database(error)) if error.is_unique_violation() => Err(
            ApiError::invalid_request("token belongs to another session"),
        ),
        Err(error) => Err(error.into()),
    }
}

/// Delete this session's push token, if it has one.
#[utoipa::path(tag = "push", responses((status = NO_CONTENT)))]
#[delete("/push-token")]
pub async fn delete_push_token(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
) -> ApiResult<HttpResponse> {
    store::delete_token(&pool, session.id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Send a push with the nil conversation ID to the caller's devices, whatever their presence.
#[utoipa::path(
    tag = "push",
    responses(
        (status = NO_CONTENT),
        (status = TOO_MANY_REQUESTS, description = "rate_limited", body = ApiError),
    )
)]
#[post("/push-token/test")]
pub async fn send_test_push(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
    state: Data<AppState>,
) -> ApiResult<HttpResponse> {
    state.rate_limits.lookup.check(&session.account_id)?;
    let mut transaction = pool.begin().await?;
    store::queue_test_push(&mut transaction, session.id, state.clock.now()).await?;
    let push = Push::new(Uuid::nil());
    state
        .push_gateway
        .send(&mut transaction, session.account_id, push)
        .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
