//! Converts Actix's own extractor and routing failures to [`ApiError`].

use std::io::ErrorKind;

use actix_web::error::{JsonPayloadError, PayloadError};
use actix_web::web::{self, JsonConfig, PathConfig, ServiceConfig};

use crate::error::{ApiError, ApiResult, ErrorCode};

/// Fits a decision on 1,000 join requests, the largest JSON body.
const MAX_JSON_BODY_BYTES: usize = 64 * 1024;

pub fn configure(config: &mut ServiceConfig) {
    let json_config = JsonConfig::default()
        .limit(MAX_JSON_BODY_BYTES)
        .error_handler(|error, _| convert_json_error(error).into());
    let path_config =
        PathConfig::default().error_handler(|error, _| ApiError::invalid_request(error).into());
    config
        .app_data(json_config)
        .app_data(path_config)
        .default_service(web::to(reject_unknown_route));
}

async fn reject_unknown_route() -> ApiResult<()> {
    Err(ErrorCode::NotFound.into())
}

fn convert_json_error(error: JsonPayloadError) -> ApiError {
    match error {
        JsonPayloadError::Overflow { .. } | JsonPayloadError::OverflowKnownLength { .. } => {
            ErrorCode::PayloadTooLarge.into()
        }
        JsonPayloadError::Payload(error) => convert_payload_error(error),
        error => ApiError::invalid_request(error),
    }
}

pub fn convert_payload_error(error: PayloadError) -> ApiError {
    match error {
        PayloadError::Io(error) if error.kind() == ErrorKind::TimedOut => {
            ErrorCode::RequestTimeout.into()
        }
        PayloadError::Overflow => ErrorCode::PayloadTooLarge.into(),
        error => ApiError::invalid_request(error),
    }
}
