use reqwest::{Method, header};

use crate::helpers::{ApiResponse, TestApp};

const ALLOWED_ORIGIN: &str = "http://localhost:8081";

async fn send_preflight(app: &TestApp, origin: &str) -> ApiResponse {
    let request = app
        .client
        .build_request(Method::OPTIONS, "/rooms")
        .header(header::ORIGIN, origin)
        .header(header::ACCESS_CONTROL_REQUEST_METHOD, "GET")
        .header(
            header::ACCESS_CONTROL_REQUEST_HEADERS,
            "authorization,range",
        );
    ApiResponse::receive(request).await
}

#[tokio::test]
async fn an_unknown_path_or_method_gets_a_json_error() {
    let app = TestApp::start().await;

    app.client
        .get("/unknown")
        .await
        .expect_error(404, "not_found");
    app.client
        .delete("/health")
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn no_response_may_be_cached() {
    let app = TestApp::start().await;

    for path in ["/health", "/rooms", "/unknown"] {
        assert_eq!(
            app.client.get(path).await.headers[header::CACHE_CONTROL],
            "no-store"
        );
    }
}

#[tokio::test]
async fn only_a_configured_origin_passes_the_cors_preflight() {
    let app = TestApp::start_with(&[("TACET_CORS_ORIGINS", ALLOWED_ORIGIN)]).await;

    let allowed = send_preflight(&app, ALLOWED_ORIGIN).await;
    let refused = send_preflight(&app, "http://localhost:9999").await;

    assert_eq!(
        allowed.headers[header::ACCESS_CONTROL_ALLOW_ORIGIN],
        ALLOWED_ORIGIN
    );
    assert!(
        !refused
            .headers
            .contains_key(header::ACCESS_CONTROL_ALLOW_ORIGIN)
    );
}
