use chrono::TimeDelta;

use super::{put_push_token, register_push_token, send_message};
use crate::helpers::{TestApp, TestUser};

async fn start_with_token() -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let user = app.sign_up("user").await;
    register_push_token(&user).await;
    (app, user)
}

#[tokio::test]
async fn a_new_token_replaces_the_sessions_previous_one() {
    let (app, user) = start_with_token().await;

    register_push_token(&user).await;

    assert_eq!(app.count_rows("push_tokens").await, 1);
}

#[tokio::test]
async fn a_short_token_is_refused() {
    let (_app, user) = start_with_token().await;

    put_push_token(&user, "guessable")
        .await
        .expect_error(400, "invalid_request");
}

#[tokio::test]
async fn another_account_cannot_take_a_token() {
    let (app, user) = start_with_token().await;
    let token = register_push_token(&user).await;

    put_push_token(&app.sign_up("other").await, &token)
        .await
        .expect_error(400, "invalid_request");
}

#[tokio::test]
async fn deleting_a_token_leaves_those_of_other_accounts() {
    let (app, _user) = start_with_token().await;
    let other = app.sign_up("other").await;
    register_push_token(&other).await;

    other.delete("/push-token").await.expect_status(204);

    assert_eq!(app.count_rows("push_tokens").await, 1);
}

#[tokio::test]
async fn signing_out_deletes_the_token() {
    let (app, user) = start_with_token().await;

    user.delete("/sessions/current").await.expect_status(204);

    assert_eq!(app.count_rows("push_tokens").await, 0);
}

#[tokio::test]
async fn removing_the_device_key_deletes_the_token() {
    let (app, user) = start_with_token().await;
    let other_device = user.add_device().await;

    other_device
        .delete(&format!("/device-keys/{}", user.device_key_id))
        .await
        .expect_status(204);

    assert_eq!(app.count_rows("push_tokens").await, 0);
}

#[tokio::test]
async fn deleting_the_account_deletes_its_token_and_pending_pushes() {
    let (app, user) = start_with_token().await;
    send_message(&app.sign_up("sender").await, &[&user]).await;

    user.delete_account().await;

    assert_eq!(app.count_rows("push_tokens").await, 0);
    assert_eq!(app.count_rows("pending_pushes").await, 0);
}

#[tokio::test]
async fn a_pending_push_expires_after_30_days() {
    let (app, user) = start_with_token().await;
    send_message(&app.sign_up("sender").await, &[&user]).await;
    assert_eq!(app.count_rows("pending_pushes").await, 1);

    app.clock.advance(TimeDelta::days(31));
    app.run_sweeps().await;

    assert_eq!(app.count_rows("pending_pushes").await, 0);
}
