use std::io::ErrorKind;

use actix_files::NamedFile;
use actix_web::http::StatusCode;
use actix_web::web::{Data, Path};
use actix_web::{HttpRequest, HttpResponse, get, post};
use sqlx::PgPool;
use uuid::Uuid;

use super::store;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::sessions::AuthenticatedSession;
use crate::state::AppState;

/// Download a blob, or the part of it that a `Range` header names.
///
/// Only the uploader's account and recipient keys that have not confirmed can download.
#[utoipa::path(tag = "attachments", responses(
    (status = OK, content_type = "application/octet-stream", description = "The whole blob"),
    (status = PARTIAL_CONTENT, content_type = "application/octet-stream", description = "The requested range"),
    (status = NOT_FOUND, body = ApiError, description = "attachment_not_found"),
    (status = RANGE_NOT_SATISFIABLE, body = ApiError, description = "range_not_satisfiable"),
))]
#[get("/attachments/{id}")]
pub async fn download_attachment(
    session: AuthenticatedSession,
    request: HttpRequest,
    pool: Data<PgPool>,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let object_key = store::find_accessible_object_key(&pool, *id, &session, state.clock.now())
        .await?
        .ok_or(ErrorCode::AttachmentNotFound)?;
    let file = state
        .blobs
        .open_blob(&object_key)
        .await
        .map_err(|error| match error.kind() {
            ErrorKind::NotFound => ErrorCode::AttachmentNotFound.into(),
            _ => ApiError::internal(error),
        })?;
    // The default headers would reveal the file's name, inode and modification time.
    let response = NamedFile::from_file(file, &object_key)
        .map_err(ApiError::internal)?
        .disable_content_disposition()
        .use_etag(false)
        .use_last_modified(false)
        .into_response(&request);
    match response.status() {
        StatusCode::OK | StatusCode::PARTIAL_CONTENT => Ok(response),
        StatusCode::RANGE_NOT_SATISFIABLE => Err(ErrorCode::RangeNotSatisfiable.into()),
        _ => Err(ApiError::invalid_request(
            "Range is malformed or the request is conditional",
        )),
    }
}

/// Confirm that this device has stored the blob. The last confirmation deletes it.
#[utoipa::path(tag = "attachments", responses(
    (status = NO_CONTENT),
    (status = NOT_FOUND, body = ApiError, description = "attachment_not_found, also if already confirmed"),
))]
#[post("/attachments/{id}/confirmation")]
pub async fn confirm_attachment(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    // Two commits: of two concurrent last recipients, at least one then sees that no row is left.
    if !store::delete_recipient(&pool, *id, session.device_key_id).await? {
        return Err(ErrorCode::AttachmentNotFound.into());
    }
    let object_keys = store::delete_if_delivered(&pool, *id).await?;
    state.blobs.remove_blobs(&object_keys).await;
    Ok(HttpResponse::NoContent().finish())
}
