use serde_json::json;

use super::{build_sign_in, revoke_key};
use crate::helpers::{ApiResponse, PASSWORD, TestApp, TestUser, generate_registration};

const NEW_PASSWORD: &str = "a new and longer password";

async fn change_password(user: &TestUser, current_password: &str) -> ApiResponse {
    let body = json!({ "current_password": current_password, "new_password": NEW_PASSWORD });
    user.put("/accounts/me/password", &body).await
}

#[tokio::test]
async fn the_password_and_device_secret_bind_a_session_to_the_existing_key() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;

    let session = app
        .client
        .post("/sessions", &build_sign_in(&user))
        .await
        .expect_status(201);

    assert_eq!(session["device_key"]["id"], json!(user.device_key_id));
}

#[tokio::test]
async fn a_sign_in_ends_the_previous_session_of_the_same_key() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;

    app.client
        .post("/sessions", &build_sign_in(&user))
        .await
        .expect_status(201);

    user.get("/device-keys")
        .await
        .expect_error(401, "unauthorized");
}

#[tokio::test]
async fn a_wrong_password_and_an_unknown_username_get_the_same_error() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;

    for (field_name, value) in [("password", "wrong"), ("username", "nobody")] {
        let mut body = build_sign_in(&user);
        body[field_name] = json!(value);
        app.client
            .post("/sessions", &body)
            .await
            .expect_error(401, "invalid_credentials");
    }
}

#[tokio::test]
async fn a_password_matches_in_another_unicode_normal_form() {
    let app = TestApp::start().await;
    let mut registration = generate_registration("alice");
    registration["password"] = json!("caf\u{e9} on the corner");
    app.client
        .post("/accounts", &registration)
        .await
        .expect_status(201);

    registration["password"] = json!("cafe\u{301} on the corner");

    app.client
        .post("/device-keys", &registration)
        .await
        .expect_status(201);
}

#[tokio::test]
async fn the_password_alone_cannot_take_over_an_existing_key() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;
    let other_device = user.add_device().await;

    for device_secret in [&json!(null), &other_device.registration["device_secret"]] {
        let mut body = build_sign_in(&user);
        body["device_secret"] = device_secret.clone();
        app.client
            .post("/sessions", &body)
            .await
            .expect_error(409, "device_key_required");
    }
}

#[tokio::test]
async fn a_sign_in_with_a_revoked_key_returns_the_active_keys() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;
    let lost_device = user.add_device().await;
    revoke_key(&user, &lost_device).await;

    let response = app
        .client
        .post("/sessions", &build_sign_in(&lost_device))
        .await;

    let error = response.expect_error(409, "device_key_required");
    assert_eq!(error["account_id"], json!(user.account_id));
    assert_eq!(
        error["device_keys"],
        user.get("/device-keys").await.expect_status(200)
    );
}

#[tokio::test]
async fn a_sign_out_ends_only_its_own_session() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;
    let other_device = user.add_device().await;

    user.delete("/sessions/current").await.expect_status(204);

    user.get("/device-keys")
        .await
        .expect_error(401, "unauthorized");
    other_device.get("/device-keys").await.expect_status(200);
}

#[tokio::test]
async fn a_password_change_replaces_the_password() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;

    change_password(&user, PASSWORD).await.expect_status(204);

    let mut body = build_sign_in(&user);
    app.client
        .post("/sessions", &body)
        .await
        .expect_error(401, "invalid_credentials");
    body["password"] = json!(NEW_PASSWORD);
    app.client.post("/sessions", &body).await.expect_status(201);
}

#[tokio::test]
async fn a_password_change_needs_the_current_password() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;

    change_password(&user, "wrong")
        .await
        .expect_error(403, "password_incorrect");

    app.client
        .post("/sessions", &build_sign_in(&user))
        .await
        .expect_status(201);
}

#[tokio::test]
async fn a_password_change_ends_the_other_sessions() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;
    let other_device = user.add_device().await;
    let mut other_socket = other_device.connect().await;

    change_password(&user, PASSWORD).await.expect_status(204);

    assert_eq!(other_socket.receive_close_code().await, 4001);
    other_device
        .get("/device-keys")
        .await
        .expect_error(401, "unauthorized");
    user.get("/device-keys").await.expect_status(200);
}
