//! Sessions: a random bearer token bound to one device key.

mod authentication;
pub mod handlers;
pub mod store;

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use crate::accounts::Account;
use crate::delivery;
use crate::device_keys::DeviceKey;

pub use authentication::{AuthenticatedSession, generate_token, hash_token};

#[derive(Serialize, ToSchema)]
pub struct Session {
    /// The bearer token for HTTP requests and for the socket.
    pub token: String,
    pub account: Account,
    pub device_key: DeviceKey,
}

/// Starts a session for `device_key`, ending the key's previous session if it has one.
pub async fn start_session(
    connection: &mut PgConnection,
    account: Account,
    device_key: DeviceKey,
) -> sqlx::Result<Session> {
    if store::delete_key_sessions(connection, &[device_key.id]).await? > 0 {
        delivery::publish_sessions_changed(&mut *connection, account.id).await?;
    }
    let token = generate_token();
    store::insert_session(connection, &hash_token(&token), device_key.id).await?;
    Ok(Session {
        token,
        account,
        device_key,
    })
}
