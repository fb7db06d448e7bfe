mod direct;
mod receipts;

use crate::helpers::{TestApp, TestUser, wait_until};

async fn start_with_two_users() -> (TestApp, TestUser, TestUser) {
    let app = TestApp::start().await;
    let (alice, bob) = tokio::join!(app.sign_up("alice"), app.sign_up("bob"));
    (app, alice, bob)
}

async fn wait_for_row_count(app: &TestApp, table_name: &str, expected_count: i64) {
    let description = format!("{table_name} has {expected_count} rows");
    wait_until(&description, async || {
        app.count_rows(table_name).await == expected_count
    })
    .await;
}
