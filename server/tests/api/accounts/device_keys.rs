use futures_util::future::join_all;
use serde_json::json;

use super::revoke_key;
use crate::helpers::{TestApp, TestUser, generate_registration};

async fn sign_up_with_five_devices(app: &TestApp) -> TestUser {
    let user = app.sign_up("alice").await;
    for _ in 0..4 {
        user.add_device().await;
    }
    user
}

#[tokio::test]
async fn a_new_key_needs_the_password() {
    let app = TestApp::start().await;
    app.sign_up("alice").await;
    let mut registration = generate_registration("alice");
    registration["password"] = json!("wrong");

    let response = app.client.post("/device-keys", &registration).await;

    response.expect_error(401, "invalid_credentials");
}

#[tokio::test]
async fn a_new_key_is_announced_to_the_other_devices() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;
    let mut socket = user.connect().await;

    user.add_device().await;

    socket.expect_frame("account_changed").await;
}

#[tokio::test]
async fn a_repeated_request_returns_the_same_key() {
    let app = TestApp::start().await;
    let device = app.sign_up("alice").await.add_device().await;

    let session = app
        .client
        .post("/device-keys", &device.registration)
        .await
        .expect_status(201);

    assert_eq!(session["device_key"]["id"], json!(device.device_key_id));
}

#[tokio::test]
async fn an_existing_public_key_cannot_be_registered_with_another_secret() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;
    let mut registration = generate_registration("alice");
    registration["public_key"] = user.registration["public_key"].clone();

    let response = app.client.post("/device-keys", &registration).await;

    response.expect_error(400, "invalid_request");
}

#[tokio::test]
async fn a_sixth_key_is_refused_with_the_five_active_keys() {
    let app = TestApp::start().await;
    sign_up_with_five_devices(&app).await;

    let response = app
        .client
        .post("/device-keys", &generate_registration("alice"))
        .await;

    let error = response.expect_error(409, "device_limit_reached");
    assert_eq!(error["device_keys"].as_array().unwrap().len(), 5);
}

#[tokio::test]
async fn parallel_sign_ins_cannot_exceed_the_key_limit() {
    let app = TestApp::start().await;
    app.sign_up("alice").await;
    let registrations = [(); 8].map(|()| generate_registration("alice"));

    join_all(
        registrations
            .iter()
            .map(|body| app.client.post("/device-keys", body)),
    )
    .await;

    assert_eq!(app.count_rows("device_keys").await, 5);
}

#[tokio::test]
async fn a_sign_in_at_the_limit_can_replace_a_key() {
    let app = TestApp::start().await;
    let lost_device = sign_up_with_five_devices(&app).await;
    let mut registration = generate_registration("alice");
    registration["revoke_key_ids"] = json!([lost_device.device_key_id]);

    app.client
        .post("/device-keys", &registration)
        .await
        .expect_status(201);

    lost_device
        .get("/device-keys")
        .await
        .expect_error(401, "unauthorized");
}

#[tokio::test]
async fn a_revocation_closes_the_socket_on_another_node() {
    let app = TestApp::start().await;
    let other_node = app.start_node().await;
    let user = app.sign_up("alice").await;
    let lost_device = user.add_device().await;
    let mut socket = lost_device.connect_to(&other_node).await;

    revoke_key(&user, &lost_device).await;

    assert_eq!(socket.receive_close_code().await, 4002);
}
