use serde_json::json;
use uuid::Uuid;

use super::revoke_key;
use crate::helpers::{TestApp, collect_field};

#[tokio::test]
async fn a_username_is_available_until_it_is_taken() {
    let app = TestApp::start().await;
    let before = app.client.get("/usernames/alice").await.expect_status(200);
    app.sign_up("alice").await;

    let after = app.client.get("/usernames/Alice").await.expect_status(200);

    assert_eq!(before["is_available"], true);
    assert_eq!(after["is_available"], false);
}

#[tokio::test]
async fn a_lookup_returns_only_active_keys() {
    let app = TestApp::start().await;
    let (alice, bob) = (app.sign_up("alice").await, app.sign_up("bob").await);
    revoke_key(&alice, &alice.add_device().await).await;

    let profile = bob.get("/users/alice").await.expect_status(200);

    assert_eq!(profile["account_id"], json!(alice.account_id));
    assert_eq!(
        collect_field(&profile["device_keys"], "id"),
        json!([alice.device_key_id])
    );
}

#[tokio::test]
async fn a_lookup_never_matches_part_of_a_username() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;

    for query in ["ali", "alic_", "ali%25"] {
        user.get(&format!("/users/{query}"))
            .await
            .expect_error(404, "user_not_found");
    }
}

#[tokio::test]
async fn a_profile_includes_revoked_keys() {
    let app = TestApp::start().await;
    let (alice, bob) = (app.sign_up("alice").await, app.sign_up("bob").await);
    app.clock.advance(chrono::TimeDelta::seconds(1));
    revoke_key(&alice, &alice.add_device().await).await;

    let profile = bob
        .get(&format!("/profiles/{}", alice.account_id))
        .await
        .expect_status(200);

    assert_eq!(
        collect_field(&profile["device_keys"], "revoked"),
        json!([false, true])
    );
}

#[tokio::test]
async fn an_unknown_account_has_no_profile() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;

    let response = user.get(&format!("/profiles/{}", Uuid::new_v4())).await;

    response.expect_error(404, "account_not_found");
}
