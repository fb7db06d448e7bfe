use crate::helpers::{TestApp, TestRoom};

#[tokio::test]
async fn a_request_that_waits_for_a_stuck_lock_gets_server_busy() {
    let app = TestApp::start().await;
    let alice = app.sign_up("alice").await;
    let room = TestRoom::create(&alice, None).await;
    let mut transaction = app.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM rooms FOR UPDATE")
        .execute(&mut *transaction)
        .await
        .unwrap();

    let response = room.set_code_phrase(&alice, None).await;

    response.expect_error(503, "server_busy");
}

#[tokio::test]
async fn connections_ask_postgresql_to_detect_an_unreachable_node() {
    let app = TestApp::start().await;

    let settings = "pg_settings WHERE name LIKE 'tcp_keepalives_%' AND source = 'client'";

    assert_eq!(app.count_rows(settings).await, 3);
}
