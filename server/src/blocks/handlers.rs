use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, put};
use sqlx::PgPool;
use uuid::Uuid;

use super::{BlockedAccount, store};
use crate::accounts::store::get_username;
use crate::delivery::{self, Hint};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::sessions::AuthenticatedSession;

/// List the accounts that the caller blocks.
#[utoipa::path(tag = "blocks", responses((status = OK, body = Vec<BlockedAccount>)))]
#[get("/blocks")]
pub async fn list_blocks(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
) -> ApiResult<Json<Vec<BlockedAccount>>> {
    Ok(Json(store::list_blocks(&pool, session.account_id).await?))
}

/// Block an account.
#[utoipa::path(tag = "blocks", responses(
    (status = NO_CONTENT),
    (status = NOT_FOUND, body = ApiError, description = "account_not_found"),
))]
#[put("/blocks/{account_id}")]
pub async fn block_account(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
    account_id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    if *account_id == session.account_id {
        return Err(ApiError::invalid_request("account_id is the caller's own"));
    }
    let mut transaction = pool.begin().await?;
    if get_username(&mut transaction, *account_id).await?.is_none() {
        return Err(ErrorCode::AccountNotFound.into());
    }
    store::insert_block(&mut transaction, session.account_id, *account_id).await?;
    delivery::publish_hint(
        &mut transaction,
        &[session.account_id],
        Hint::AccountChanged,
    )
    .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Unblock an account.
#[utoipa::path(tag = "blocks", responses((status = NO_CONTENT)))]
#[delete("/blocks/{account_id}")]
pub async fn unblock_account(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
    account_id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = pool.begin().await?;
    store::delete_block(&mut transaction, session.account_id, *account_id).await?;
    delivery::publish_hint(
        &mut transaction,
        &[session.account_id],
        Hint::AccountChanged,
    )
    .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
