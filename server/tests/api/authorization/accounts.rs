use serde_json::json;

use super::Fixture;
use crate::helpers::{PASSWORD, collect_field, generate_registration};

#[tokio::test]
async fn a_profile_holds_only_the_username_and_public_keys() {
    let Fixture {
        app: _app,
        owner,
        stranger,
        ..
    } = Fixture::create().await;
    let expected_profile = json!({
        "account_id": owner.account_id,
        "username": "owner",
        "device_keys": owner.get("/device-keys").await.expect_status(200),
    });

    for path in ["/users/owner", &format!("/profiles/{}", owner.account_id)] {
        assert_eq!(
            stranger.get(path).await.expect_status(200),
            expected_profile
        );
    }
}

#[tokio::test]
async fn a_sign_out_leaves_other_accounts_signed_in() {
    let fixture = Fixture::create().await;

    fixture
        .stranger
        .delete("/sessions/current")
        .await
        .expect_status(204);

    fixture.expect_owner_can_sign_in().await;
}

#[tokio::test]
async fn a_password_change_affects_no_other_account() {
    let fixture = Fixture::create().await;
    let body = json!({ "current_password": PASSWORD, "new_password": "a different password" });

    fixture
        .stranger
        .put("/accounts/me/password", &body)
        .await
        .expect_status(204);

    fixture.expect_owner_can_sign_in().await;
}

#[tokio::test]
async fn a_deletion_affects_no_other_account() {
    let fixture = Fixture::create().await;

    fixture.stranger.delete_account().await;

    fixture.expect_owner_can_sign_in().await;
    fixture
        .owner
        .get(&fixture.attachment_path)
        .await
        .expect_status(200);
    fixture.room.get_details(&fixture.owner).await;
}

#[tokio::test]
async fn another_account_cannot_revoke_a_key() {
    let fixture = Fixture::create().await;
    let path = format!("/device-keys/{}", fixture.owner.device_key_id);

    fixture
        .expect_no_change(fixture.stranger.delete(&path), 404)
        .await;
}

#[tokio::test]
async fn another_account_cannot_revoke_a_key_while_signing_in() {
    let fixture = Fixture::create().await;
    let mut registration = generate_registration("stranger");
    registration["revoke_key_ids"] = json!([fixture.owner.device_key_id]);

    fixture
        .app
        .client
        .post("/device-keys", &registration)
        .await
        .expect_status(201);

    fixture.expect_owner_can_sign_in().await;
}

#[tokio::test]
async fn another_account_cannot_bind_a_session_to_a_key() {
    let fixture = Fixture::create().await;
    let mut body = fixture.owner.registration.clone();
    body["username"] = json!("stranger");
    body["device_key_id"] = json!(fixture.owner.device_key_id);

    fixture
        .expect_no_change(fixture.app.client.post("/sessions", &body), 409)
        .await;
}

#[tokio::test]
async fn another_account_cannot_remove_a_block() {
    let fixture = Fixture::create().await;
    let Fixture {
        owner,
        stranger,
        blocked_user,
        ..
    } = &fixture;

    for (user, target) in [
        (stranger, blocked_user),
        (blocked_user, blocked_user),
        (blocked_user, owner),
    ] {
        let path = format!("/blocks/{}", target.account_id);
        fixture.expect_no_change(user.delete(&path), 204).await;
    }
}

#[tokio::test]
async fn a_block_is_added_only_to_the_callers_list() {
    let Fixture {
        app: _app,
        owner,
        stranger,
        ..
    } = Fixture::create().await;

    stranger.block(&owner).await;

    let blocks = owner.get("/blocks").await.expect_status(200);
    assert_eq!(collect_field(&blocks, "username"), json!(["blocked"]));
}
