use crate::helpers::{ApiClient, TestApp};

#[tokio::test]
async fn requests_are_counted_by_route_pattern() {
    let app = TestApp::start_with(&[("TACET_METRICS_ADDRESS", "127.0.0.1:0")]).await;
    app.client
        .get("/usernames/river_owl")
        .await
        .expect_status(200);
    app.client
        .get("/unknown/river_owl")
        .await
        .expect_status(404);

    let client = ApiClient::new(&format!("http://{}", app.node.metrics_address.unwrap()));
    let text = String::from_utf8(client.get("/metrics").await.bytes).unwrap();

    assert!(
        text.contains(r#"_count{route="GET /usernames/{name}",status="200"} 1"#),
        "{text}"
    );
    assert!(!text.contains("river_owl"));
}

#[tokio::test]
async fn the_public_port_serves_no_metrics() {
    let app = TestApp::start_with(&[("TACET_METRICS_ADDRESS", "127.0.0.1:0")]).await;

    app.client
        .get("/metrics")
        .await
        .expect_error(404, "not_found");
}
