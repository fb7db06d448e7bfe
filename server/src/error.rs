//! The one JSON shape of every HTTP error.

use std::fmt;
use std::time::Duration;

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::device_keys::DeviceKey;
use crate::logging::describe_database_error;

pub type ApiResult<T> = Result<T, ApiError>;

/// A stable identifier that clients map to their own text.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    Unauthorized,
    Forbidden,
    NotFound,
    RequestTimeout,
    PayloadTooLarge,
    RateLimited,
    InternalError,
    ServerBusy,
    UsernameUnavailable,
    InvalidCredentials,
    PasswordIncorrect,
    DeviceKeyRequired,
    DeviceLimitReached,
    UserNotFound,
    AccountNotFound,
    RoomNotFound,
    CodePhraseIncorrect,
    JoinBlocked,
    RecentlyRejected,
    AlreadyMember,
    RoomFull,
    RoomLimitReached,
    AttachmentNotFound,
    AttachmentTooLarge,
    AttachmentQuotaExceeded,
    RangeNotSatisfiable,
    StorageFull,
}

impl ErrorCode {
    fn get_status_and_message(self) -> (u16, &'static str) {
        match self {
            Self::InvalidRequest => (400, "the request is invalid"),
            Self::Unauthorized => (401, "the bearer token is missing or its session has ended"),
            Self::Forbidden => (403, "the caller's role does not allow this operation"),
            Self::NotFound => (404, "no such route or resource"),
            Self::RequestTimeout => (408, "the request body stalled"),
            Self::PayloadTooLarge => (413, "the request body exceeds the size limit"),
            Self::RateLimited => (429, "the rate limit is exceeded"),
            Self::InternalError => (500, "internal server error"),
            Self::ServerBusy => (
                503,
                "the server is overloaded or its database is unreachable",
            ),
            Self::UsernameUnavailable => (409, "username is taken or reserved"),
            Self::InvalidCredentials => (401, "username or password is incorrect"),
            Self::PasswordIncorrect => (403, "the current password is incorrect"),
            Self::DeviceKeyRequired => (409, "device_key_id and device_secret match no active key"),
            Self::DeviceLimitReached => (409, "the account has the maximum number of device keys"),
            Self::UserNotFound => (404, "no account has this username"),
            Self::AccountNotFound => (404, "no account has this account_id"),
            Self::RoomNotFound => (404, "the room does not exist or the caller is not a member"),
            Self::CodePhraseIncorrect => (403, "code_phrase is incorrect"),
            Self::JoinBlocked => (429, "too many incorrect code phrases"),
            Self::RecentlyRejected => (429, "the previous join request was rejected recently"),
            Self::AlreadyMember => (409, "the caller is already a member of the room"),
            Self::RoomFull => (409, "the room has the maximum number of members"),
            Self::RoomLimitReached => (409, "the caller has the maximum number of rooms"),
            Self::AttachmentNotFound => (404, "no such attachment is available to the caller"),
            Self::AttachmentTooLarge => (413, "the attachment exceeds the size limit"),
            Self::AttachmentQuotaExceeded => (413, "undelivered attachments exceed the quota"),
            Self::RangeNotSatisfiable => (416, "Range is invalid or outside the blob"),
            Self::StorageFull => (507, "the attachment volume is full"),
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ApiError {
    pub error_code: ErrorCode,
    /// A diagnostic for developers; not for display.
    pub message: String,
    /// Present with status 429, and equal to the `Retry-After` header.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub retry_after_seconds: Option<u64>,
    /// Present with `device_key_required` and `device_limit_reached`.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub account_id: Option<Uuid>,
    /// The account's active keys. Present whenever `account_id` is.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub device_keys: Option<Vec<DeviceKey>>,
}

impl ApiError {
    pub fn invalid_request(message: impl ToString) -> Self {
        Self {
            message: message.to_string(),
            ..ErrorCode::InvalidRequest.into()
        }
    }

    /// Logs `cause`, which must hold no user data, and hides it from the client.
    pub fn internal(cause: impl fmt::Display) -> Self {
        tracing::error!(%cause, "request failed");
        ErrorCode::InternalError.into()
    }

    pub fn with_retry_after(error_code: ErrorCode, delay: Duration) -> Self {
        Self {
            retry_after_seconds: Some(delay.as_secs_f64().ceil() as u64),
            ..error_code.into()
        }
    }

    pub fn with_device_keys(
        error_code: ErrorCode,
        account_id: Uuid,
        device_keys: Vec<DeviceKey>,
    ) -> Self {
        Self {
            account_id: Some(account_id),
            device_keys: Some(device_keys),
            ..error_code.into()
        }
    }
}

impl From<ErrorCode> for ApiError {
    fn from(error_code: ErrorCode) -> Self {
        let (_, message) = error_code.get_status_and_message();
        Self {
            error_code,
            message: message.to_owned(),
            retry_after_seconds: None,
            account_id: None,
            device_keys: None,
        }
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let cause = describe_database_error(&error);
        if is_transient(&error) {
            tracing::warn!(%cause, "transient database error");
            return ErrorCode::ServerBusy.into();
        }
        Self::internal(cause)
    }
}

/// Whether a retry of the same request can succeed or return a specific error.
fn is_transient(error: &sqlx::Error) -> bool {
    // Connection exception, transaction rollback, insufficient resources, lock timeout, and operator
    // intervention.
    const SQLSTATE_PREFIXES: [&str; 5] = ["08", "40", "53", "55P03", "57"];
    match error {
        sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed | sqlx::Error::Io(_) => true,
        sqlx::Error::Database(database_error) => {
            let code = database_error.code().unwrap_or_default();
            // A foreign key fails only when the referenced row was deleted during the request.
            database_error.is_foreign_key_violation()
                || SQLSTATE_PREFIXES
                    .iter()
                    .any(|prefix| code.starts_with(prefix))
        }
        _ => false,
    }
}

impl fmt::Display for ApiError {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        formatter.write_str(&self.message)
    }
}

impl std::error::Error for ApiError {}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        let (status, _) = self.error_code.get_status_and_message();
        StatusCode::from_u16(status).expect("every ErrorCode has a three-digit status")
    }

    fn error_response(&self) -> HttpResponse {
        let mut response = HttpResponse::build(self.status_code());
        if let Some(seconds) = self.retry_after_seconds {
            response.insert_header((header::RETRY_AFTER, seconds));
        }
        response.json(self)
    }
}
