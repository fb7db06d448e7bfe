use crate::helpers::TestApp;

#[tokio::test]
async fn health_reports_the_version() {
    let app = TestApp::start().await;

    let body = app.client.get("/health").await.expect_status(200);

    assert_eq!(body["version"], env!("CARGO_PKG_VERSION"));
}
