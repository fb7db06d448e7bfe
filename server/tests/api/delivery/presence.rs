use chrono::{DateTime, TimeDelta, Utc};
use serde_json::json;
use tacet_server::clock::Clock;

use super::wait_for_row_count;
use crate::helpers::TestApp;

#[tokio::test]
async fn each_heartbeat_moves_last_seen() {
    let app = TestApp::start().await;
    let mut socket = app.sign_up("alice").await.connect().await;
    socket.exchange_heartbeat().await;
    app.clock.advance(TimeDelta::seconds(15));

    socket.exchange_heartbeat().await;

    let last_seen: DateTime<Utc> = sqlx::query_scalar("SELECT last_seen FROM presence")
        .fetch_one(&app.pool)
        .await
        .unwrap();
    assert_eq!(last_seen, app.clock.now());
}

#[tokio::test]
async fn an_inactive_heartbeat_is_answered_and_records_nothing() {
    let app = TestApp::start().await;
    let mut socket = app.sign_up("alice").await.connect().await;

    socket
        .send_frame(&json!({ "type": "presence", "is_active": false }))
        .await;

    socket.expect_frame("presence_ack").await;
    assert_eq!(app.count_rows("presence").await, 0);
}

#[tokio::test]
async fn presence_is_deleted_after_30_seconds() {
    let app = TestApp::start().await;
    app.sign_up("alice")
        .await
        .connect()
        .await
        .exchange_heartbeat()
        .await;

    app.clock.advance(TimeDelta::seconds(31));

    wait_for_row_count(&app, "presence", 0).await;
}

#[tokio::test]
async fn presence_is_not_written_to_the_write_ahead_log() {
    let app = TestApp::start().await;
    let unlogged_tables = "pg_class WHERE relname = 'presence' AND relpersistence = 'u'";
    assert_eq!(app.count_rows(unlogged_tables).await, 1);
}
