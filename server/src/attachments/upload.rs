use std::io::{self, ErrorKind};

use actix_multipart::{Field, Multipart, MultipartError};
use actix_web::web::Data;
use actix_web::{HttpResponse, post};
use chrono::{DateTime, Utc};
use futures_util::TryStreamExt;
use serde::Serialize;
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::blob_store::PendingBlob;
use super::{MAX_BLOB_BYTES, RETENTION, store};
use crate::accounts::store::lock_account;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::extractor_errors::convert_payload_error;
use crate::sessions::AuthenticatedSession;
use crate::state::AppState;

/// Per account. The byte quota alone would allow any number of empty blobs.
const MAX_BLOB_COUNT: i64 = 10_000;

#[derive(Serialize, ToSchema)]
pub struct Attachment {
    pub id: Uuid,
    pub expires_at: DateTime<Utc>,
}

/// Describes the multipart body, which the handler streams.
#[derive(ToSchema)]
pub struct AttachmentUpload {
    /// At most 104,923,136 bytes of ciphertext.
    #[schema(value_type = String, format = Binary)]
    pub file: Vec<u8>,
}

/// Upload an encrypted blob.
///
/// It is deleted after 48 hours unless a `send` references it, and after 30 days in any case.
#[utoipa::path(
    tag = "attachments",
    request_body(content = AttachmentUpload, content_type = "multipart/form-data"),
    responses(
        (status = CREATED, body = Attachment),
        (status = PAYLOAD_TOO_LARGE, body = ApiError, description = "attachment_too_large or attachment_quota_exceeded"),
        (status = TOO_MANY_REQUESTS, body = ApiError, description = "rate_limited: too many concurrent uploads"),
        (status = INSUFFICIENT_STORAGE, body = ApiError, description = "storage_full"),
    ),
)]
#[post("/attachments")]
pub async fn upload_attachment(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
    state: Data<AppState>,
    mut multipart: Multipart,
) -> ApiResult<HttpResponse> {
    let account_id = session.account_id;
    let _permit = state.upload_limiter.acquire_permit(account_id)?;
    let available_bytes = get_available_bytes(pool.get_ref(), &state, account_id).await?;

    let field = multipart
        .try_next()
        .await
        .map_err(convert_multipart_error)?
        .filter(|field| field.name() == Some("file"))
        .ok_or_else(|| ApiError::invalid_request("the first multipart field must be named file"))?;
    let mut blob = state
        .blobs
        .create_blob()
        .await
        .map_err(convert_storage_error)?;
    let size_bytes = write_field(field, &mut blob, available_bytes).await?;
    state
        .blobs
        .sync_blob(&mut blob)
        .await
        .map_err(convert_storage_error)?;

    // Other uploads may have finished meanwhile, so the quota is checked again under the lock.
    let mut transaction = pool.begin().await?;
    lock_account(&mut transaction, account_id).await?;
    let available_bytes = get_available_bytes(&mut *transaction, &state, account_id).await?;
    check_size(size_bytes, available_bytes)?;
    let expires_at = state.clock.now() + RETENTION;
    let attachment = store::insert_attachment(
        &mut transaction,
        account_id,
        &blob.object_key,
        size_bytes,
        expires_at,
    )
    .await?;
    transaction.commit().await?;
    blob.keep_file();
    Ok(HttpResponse::Created().json(attachment))
}

/// Returns the unused part of the account's quota. Fails if it has `MAX_BLOB_COUNT` blobs.
async fn get_available_bytes(
    executor: impl PgExecutor<'_>,
    state: &AppState,
    account_id: Uuid,
) -> ApiResult<i64> {
    let usage = store::get_usage(executor, account_id).await?;
    if usage.blob_count >= MAX_BLOB_COUNT {
        return Err(ErrorCode::AttachmentQuotaExceeded.into());
    }
    Ok(state.config.attachment_quota_bytes - usage.size_bytes)
}

/// Streams `field` into `blob` and returns its size.
async fn write_field(
    mut field: Field,
    blob: &mut PendingBlob,
    available_bytes: i64,
) -> ApiResult<i64> {
    let mut size_bytes = 0;
    while let Some(chunk) = field.try_next().await.map_err(convert_multipart_error)? {
        size_bytes += chunk.len() as i64;
        check_size(size_bytes, available_bytes)?;
        blob.write_chunk(&chunk)
            .await
            .map_err(convert_storage_error)?;
    }
    Ok(size_bytes)
}

fn check_size(size_bytes: i64, available_bytes: i64) -> ApiResult<()> {
    if size_bytes > MAX_BLOB_BYTES {
        return Err(ErrorCode::AttachmentTooLarge.into());
    }
    if size_bytes > available_bytes {
        return Err(ErrorCode::AttachmentQuotaExceeded.into());
    }
    Ok(())
}

fn convert_multipart_error(error: MultipartError) -> ApiError {
    match error {
        MultipartError::Payload(error) => convert_payload_error(error),
        error => ApiError::invalid_request(error),
    }
}

fn convert_storage_error(error: io::Error) -> ApiError {
    match error.kind() {
        ErrorKind::StorageFull | ErrorKind::QuotaExceeded => ErrorCode::StorageFull.into(),
        _ => ApiError::internal(error),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_full_volume_is_reported_as_storage_full() {
        let error = convert_storage_error(ErrorKind::StorageFull.into());
        assert_eq!(error.error_code, ErrorCode::StorageFull);
    }
}
