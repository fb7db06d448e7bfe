//! One account cannot use any authenticated route on another account's data.

mod accounts;
mod rooms;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::helpers::{ApiResponse, TestApp, TestRoom, TestUser, collect_field};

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
