//! One account cannot use any authenticated route on another account's data.

use serde_json::{Value, json};
use uuid::Uuid;

use crate::helpers::{
    ApiResponse, PASSWORD, TestApp, TestRoom, TestUser, collect_field, generate_registration,
};

/// `owner` has a room, a pending join request, a block and an attachment. `stranger` has none.
struct Fixture {
    app: TestApp,
    owner: TestUser,
    stranger: TestUser,
    blocked_user: TestUser,
    room: TestRoom,
    request_id: Uuid,
    attachment_path: String,
}

impl Fixture {
    async fn create() -> Self {
        let app = TestApp::start().await;
        let owner = app.sign_up("owner").await;
        let stranger = app.sign_up("stranger").await;
        let blocked_user = app.sign_up("blocked").await;
        let room = TestRoom::create(&owner, Some("blue kettle")).await;
        let request_id = room.create_request(&blocked_user).await;
        let attachment_path = owner.send_attachment(&[&blocked_user], b"ciphertext").await;
        owner.block(&blocked_user).await;
        Self {
            app,
            owner,
            stranger,
            blocked_user,
            room,
            request_id,
            attachment_path,
        }
    }

    /// Checks that `request` gets `expected_status` and changes no row. Returns the response body.
    async fn expect_no_change(
        &self,
        request: impl Future<Output = ApiResponse>,
        expected_status: u16,
    ) -> Value {
        let dump_before = self.app.dump_tables().await;
        let body = request.await.expect_status(expected_status);
        assert_eq!(self.app.dump_tables().await, dump_before);
        body
    }

    async fn expect_owner_can_sign_in(&self) {
        self.owner.get("/device-keys").await.expect_status(200);
        self.owner.add_device().await;
    }
}

#[tokio::test]
async fn lists_hold_only_the_callers_data() {
    let Fixture {
        app: _app,
        stranger,
        ..
    } = Fixture::create().await;

    for path in ["/blocks", "/rooms", "/join-requests"] {
        assert_eq!(
            stranger.get(path).await.expect_status(200),
            json!([]),
            "{path}"
        );
    }
    let keys = stranger.get("/device-keys").await.expect_status(200);
    assert_eq!(collect_field(&keys, "id"), json!([stranger.device_key_id]));
}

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

#[tokio::test]
async fn a_non_member_cannot_read_or_change_a_room() {
    let fixture = Fixture::create().await;
    let Fixture {
        room,
        owner,
        stranger,
        request_id,
        ..
    } = &fixture;

    fixture
        .expect_no_change(stranger.get(&room.path), 404)
        .await;
    fixture
        .expect_no_change(room.list_requests(stranger), 404)
        .await;
    fixture
        .expect_no_change(
            room.decide_requests(stranger, &[*request_id], "approved"),
            404,
        )
        .await;
    fixture
        .expect_no_change(room.remove_member(stranger, owner), 404)
        .await;
    fixture
        .expect_no_change(room.promote_member(stranger, stranger), 404)
        .await;
    fixture
        .expect_no_change(room.set_code_phrase(stranger, None), 404)
        .await;
    fixture
        .expect_no_change(room.request_join(stranger, None), 403)
        .await;
}

#[tokio::test]
async fn another_account_cannot_take_over_a_room_by_creating_its_id() {
    let fixture = Fixture::create().await;
    let body = json!({ "id": fixture.room.id, "name_ciphertext": "b3RoZXI=" });

    fixture
        .expect_no_change(fixture.stranger.post("/rooms", &body), 403)
        .await;
}

#[tokio::test]
async fn the_admin_of_another_room_cannot_decide_a_request() {
    let fixture = Fixture::create().await;
    let other_room = TestRoom::create(&fixture.stranger, None).await;
    let request_ids = [fixture.request_id];

    let request = other_room.decide_requests(&fixture.stranger, &request_ids, "approved");

    assert_eq!(
        fixture.expect_no_change(request, 200).await["decided_request_ids"],
        json!([])
    );
}

#[tokio::test]
async fn another_account_cannot_cancel_a_join_request() {
    let fixture = Fixture::create().await;
    let path = format!("/join-requests/{}", fixture.request_id);

    fixture
        .expect_no_change(fixture.stranger.delete(&path), 404)
        .await;
}

#[tokio::test]
async fn a_non_recipient_cannot_download_or_confirm_an_attachment() {
    let fixture = Fixture::create().await;
    let Fixture {
        stranger,
        attachment_path,
        ..
    } = &fixture;

    fixture
        .expect_no_change(stranger.get(attachment_path), 404)
        .await;
    fixture
        .expect_no_change(stranger.confirm_attachment(attachment_path), 404)
        .await;
}
