use actix_web::get;
use actix_web::web::{Data, Json};
use serde::Serialize;
use sqlx::{Connection, PgPool};
use utoipa::ToSchema;

use crate::error::ApiResult;

#[derive(Serialize, ToSchema)]
pub struct Health {
    version: &'static str,
}

/// Check that this node can reach its database.
#[utoipa::path(tag = "operations", security(()), responses((status = OK, body = Health)))]
#[get("/health")]
pub async fn get_health(pool: Data<PgPool>) -> ApiResult<Json<Health>> {
    pool.acquire().await?.ping().await?;
    Ok(Json(Health {
        version: env!("CARGO_PKG_VERSION"),
    }))
}
