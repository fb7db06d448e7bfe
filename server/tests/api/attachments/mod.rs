mod download;
mod retention;
mod upload;

use crate::helpers::{TestApp, TestUser};

const BLOB: &[u8] = b"0123456789";

/// Returns the sender, the recipient and the URL path of `BLOB`.
async fn start_with_sent_attachment() -> (TestApp, TestUser, TestUser, String) {
    let app = TestApp::start().await;
    let (sender, recipient) = (app.sign_up("alice").await, app.sign_up("bob").await);
    let path = sender.send_attachment(&[&recipient], BLOB).await;
    (app, sender, recipient, path)
}
