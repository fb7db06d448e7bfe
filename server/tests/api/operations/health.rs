use crate::helpers::TestApp;

#[tokio::test]
async fn health_reports_the_version() {
    let app = TestApp::start().await;

    let body = app.client.get("/health").await.expect_status(200);

    assert_eq!(body["version"], env!("CARGO_PKG_VERSION"));
}

#[tokio::test]
async fn health_fails_while_the_database_is_unreachable() {
    let app = TestApp::start().await;
    let TestApp {
        client,
        node: _node,
        database,
        ..
    } = app;

    drop(database);

    let status = client.get("/health").await.status;
    assert!(status >= 500, "status {status}");
}
