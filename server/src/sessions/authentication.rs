use actix_web::dev::Payload;
use actix_web::http::header;
use actix_web::web::Data;
use actix_web::{FromRequest, HttpRequest};
use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use futures_util::future::LocalBoxFuture;
use sha2::{Digest, Sha256};
use sqlx::PgPool;
use uuid::Uuid;

use super::store;
use crate::error::{ApiError, ApiResult, ErrorCode};

/// The caller. As a handler argument, it rejects a request that has no valid bearer token.
#[derive(Clone, Copy)]
pub struct AuthenticatedSession {
    pub id: Uuid,
    pub account_id: Uuid,
    pub device_key_id: Uuid,
}

pub fn generate_token() -> String {
    BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>())
}

/// Hashes a token or device secret for storage. Both have 256 random bits, so SHA-256 suffices.
pub fn hash_token(token: impl AsRef<[u8]>) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}

impl FromRequest for AuthenticatedSession {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let pool: &Data<PgPool> = request.app_data().expect("PgPool is registered");
            let token = get_bearer_token(&request).ok_or(ErrorCode::Unauthorized)?;
            let session = store::find_session(pool, &hash_token(token)).await?;
            Ok(session.ok_or(ErrorCode::Unauthorized)?)
        })
    }
}

fn get_bearer_token(request: &HttpRequest) -> Option<&str> {
    let value = request.headers().get(header::AUTHORIZATION)?;
    let (scheme, token) = value.to_str().ok()?.split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then_some(token)
}
