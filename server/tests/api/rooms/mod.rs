mod code_phrases;
mod creation;
mod join_requests;
mod membership;
mod room_limit;

use crate::helpers::{TestApp, TestRoom, TestUser};

const CODE_PHRASE: &str = "blue kettle";

/// Returns a room with a code phrase, its admin, and a user who is not a member.
async fn start_with_room() -> (TestApp, TestRoom, TestUser, TestUser) {
    let app = TestApp::start().await;
    let (admin, user) = (app.sign_up("alice").await, app.sign_up("bob").await);
    let room = TestRoom::create(&admin, Some(CODE_PHRASE)).await;
    (app, room, admin, user)
}
