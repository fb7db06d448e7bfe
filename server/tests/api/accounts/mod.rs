mod blocks;
mod deletion;
mod device_keys;
mod lookup;
mod sessions;
mod sign_up;

use serde_json::{Value, json};

use crate::helpers::{PASSWORD, TestUser};

/// Returns a body for `POST /sessions` that binds to the existing key of `user`.
fn build_sign_in(user: &TestUser) -> Value {
    json!({
        "username": user.username,
        "password": PASSWORD,
        "device_key_id": user.device_key_id,
        "device_secret": user.registration["device_secret"],
    })
}

async fn revoke_key(user: &TestUser, device: &TestUser) {
    user.delete(&format!("/device-keys/{}", device.device_key_id))
        .await
        .expect_status(204);
}
