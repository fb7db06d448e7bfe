use serde_json::json;
use uuid::Uuid;

use crate::helpers::TestApp;

#[tokio::test]
async fn a_blocked_user_cannot_find_the_blocker() {
    let app = TestApp::start().await;
    let (alice, bob) = (app.sign_up("alice").await, app.sign_up("bob").await);

    alice.block(&bob).await;

    let unknown_user_error = bob.get("/users/nobody").await.expect_status(404);
    assert_eq!(
        bob.get("/users/alice").await.expect_status(404),
        unknown_user_error
    );
    alice.get("/users/bob").await.expect_status(200);
}

#[tokio::test]
async fn unblocking_makes_the_user_visible_again() {
    let app = TestApp::start().await;
    let (alice, bob) = (app.sign_up("alice").await, app.sign_up("bob").await);
    alice.block(&bob).await;

    alice
        .delete(&format!("/blocks/{}", bob.account_id))
        .await
        .expect_status(204);

    bob.get("/users/alice").await.expect_status(200);
}

#[tokio::test]
async fn a_block_reaches_the_other_devices() {
    let app = TestApp::start().await;
    let (alice, bob) = (app.sign_up("alice").await, app.sign_up("bob").await);
    let mut socket = alice.connect().await;
    let other_device = alice.add_device().await;
    socket.expect_frame("account_changed").await;

    other_device.block(&bob).await;

    socket.expect_frame("account_changed").await;
    let blocks = alice.get("/blocks").await.expect_status(200);
    assert_eq!(
        blocks,
        json!([{ "account_id": bob.account_id, "username": "bob" }])
    );
}

#[tokio::test]
async fn blocking_twice_keeps_one_block() {
    let app = TestApp::start().await;
    let (alice, bob) = (app.sign_up("alice").await, app.sign_up("bob").await);

    alice.block(&bob).await;
    alice.block(&bob).await;

    assert_eq!(app.count_rows("blocks").await, 1);
}

#[tokio::test]
async fn only_another_existing_account_can_be_blocked() {
    let app = TestApp::start().await;
    let alice = app.sign_up("alice").await;

    for (account_id, expected_status) in [(alice.account_id, 400), (Uuid::new_v4(), 404)] {
        alice
            .put(&format!("/blocks/{account_id}"), &json!({}))
            .await
            .expect_status(expected_status);
    }
}
