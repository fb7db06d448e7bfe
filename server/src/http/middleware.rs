use std::io::ErrorKind;
use std::time::{Duration, Instant};

use actix_cors::Cors;
use actix_web::body::MessageBody;
use actix_web::dev::{Payload, ServiceRequest, ServiceResponse};
use actix_web::error::PayloadError;
use actix_web::http::{Method, StatusCode, header};
use actix_web::middleware::{DefaultHeaders, Next};
use actix_web::web::Data;
use actix_web::{HttpMessage, Result};
use futures_util::{StreamExt, stream};

use crate::metrics::RequestLabels;
use crate::state::AppState;

const ROUTED_METHODS: [Method; 4] = [Method::GET, Method::POST, Method::PUT, Method::DELETE];
const CORS_MAX_AGE_SECONDS: usize = 3600;

/// Too short for a user to notice.
const REFUSAL_DELAY: Duration = Duration::from_millis(100);
const DELAYED_STATUSES: [StatusCode; 2] = [StatusCode::UNAUTHORIZED, StatusCode::TOO_MANY_REQUESTS];

/// Only browsers enforce CORS; the phone app needs no entry in `origins`.
pub fn create_cors(origins: &[String]) -> Cors {
    let cors = Cors::default()
        .allowed_methods(ROUTED_METHODS)
        .allowed_headers([header::AUTHORIZATION, header::CONTENT_TYPE, header::RANGE])
        .expose_headers([header::CONTENT_RANGE, header::RETRY_AFTER])
        .max_age(CORS_MAX_AGE_SECONDS);
    origins
        .iter()
        .fold(cors, |cors, origin| cors.allowed_origin(origin))
}

/// `no-store` keeps responses out of Android's HTTP disk cache.
pub fn create_default_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::CACHE_CONTROL, "no-store"))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
}

/// Measures and logs a request by its route pattern, since a path can hold a username or an ID.
pub async fn record_request(
    state: Data<AppState>,
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>> {
    let start_time = Instant::now();
    let response = next.call(request).await?;
    let duration = start_time.elapsed();

    let method = response.request().method();
    let route = match response.request().match_pattern() {
        Some(pattern) if ROUTED_METHODS.contains(method) => format!("{method} {pattern}"),
        _ => "unmatched".to_owned(),
    };
    let status = response.status().as_u16();
    if response.status().is_server_error() {
        tracing::warn!(route, status, ?duration, "request");
    } else {
        tracing::debug!(route, status, ?duration, "request");
    }
    state
        .metrics
        .request_duration_seconds
        .get_or_create(&RequestLabels { route, status })
        .observe(duration.as_secs_f64());
    Ok(response)
}

/// Limits a connection to ten refused credentials or rate-limited requests per second. These answers
/// are so cheap that a client which retries at once would otherwise occupy every worker thread.
pub async fn delay_refusal(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>> {
    let response = next.call(request).await?;
    if DELAYED_STATUSES.contains(&response.status()) {
        tokio::time::sleep(REFUSAL_DELAY).await;
    }
    Ok(response)
}

/// Fails a request body that delivers no chunk for `body_stall_timeout`. Actix has no such timeout.
pub async fn enforce_body_stall_timeout(
    state: Data<AppState>,
    mut request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>> {
    // The body of a GET request is a WebSocket, which has its own timeouts.
    if request.method() != Method::GET {
        let timeout = state.config.body_stall_timeout;
        let body = stream::unfold(request.take_payload(), move |mut payload| async move {
            let chunk = tokio::time::timeout(timeout, payload.next())
                .await
                .unwrap_or_else(|_| Some(Err(PayloadError::Io(ErrorKind::TimedOut.into()))))?;
            Some((chunk, payload))
        });
        request.set_payload(Payload::from(body.fuse().boxed_local()));
    }
    next.call(request).await
}

#[cfg(test)]
mod tests {
    use actix_web::middleware::from_fn;
    use actix_web::test::{TestRequest, call_service, init_service};
    use actix_web::{App, HttpResponse, web};
    use tokio::time::Instant;

    use super::*;

    /// Returns how far the paused clock advances before an answer with `status` is passed on.
    async fn measure_delay(status: StatusCode) -> Duration {
        tokio::time::pause();
        let handler = web::to(move || async move { HttpResponse::new(status) });
        let app = App::new().default_service(handler);
        let service = init_service(app.wrap(from_fn(delay_refusal))).await;
        let start_time = Instant::now();
        call_service(&service, TestRequest::default().to_request()).await;
        start_time.elapsed()
    }

    #[actix_web::test]
    async fn refused_credentials_are_answered_after_the_delay() {
        assert!(measure_delay(StatusCode::UNAUTHORIZED).await >= REFUSAL_DELAY);
    }

    #[actix_web::test]
    async fn a_rate_limited_request_is_answered_after_the_delay() {
        assert!(measure_delay(StatusCode::TOO_MANY_REQUESTS).await >= REFUSAL_DELAY);
    }

    #[actix_web::test]
    async fn a_successful_request_is_answered_without_delay() {
        assert_eq!(measure_delay(StatusCode::OK).await, Duration::ZERO);
    }
}
