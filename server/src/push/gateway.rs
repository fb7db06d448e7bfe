use futures_util::future::BoxFuture;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

const PUSH_TITLE: &str = "New message";

/// Carries pushes to devices. Each method takes effect only if the caller's transaction commits.
pub trait PushGateway: Send + Sync {
    fn register<'a>(
        &'a self,
        connection: &'a mut PgConnection,
        token: &'a PushToken,
        platform: Platform,
    ) -> BoxFuture<'a, sqlx::Result<()>>;

    /// Sends `push` to every token of the account.
    fn send<'a>(
        &'a self,
        connection: &'a mut PgConnection,
        account_id: Uuid,
        push: Push,
    ) -> BoxFuture<'a, sqlx::Result<()>>;

    /// Sends `push` to each account. A gateway overrides this if it can reach a room's members in
    /// fewer steps, because the pushes of all other conversations wait meanwhile.
    fn send_to_accounts<'a>(
        &'a self,
        connection: &'a mut PgConnection,
        account_ids: &'a [Uuid],
        push: Push,
    ) -> BoxFuture<'a, sqlx::Result<()>> {
        Box::pin(async move {
            for &account_id in account_ids {
                self.send(connection, account_id, push.clone()).await?;
            }
            Ok(())
        })
    }
}

/// A session's one push token. It ends with the session.
pub struct PushToken {
    pub session_id: Uuid,
    pub account_id: Uuid,
    pub token_hash: Vec<u8>,
}

#[derive(Clone, Copy, Debug, Deserialize, PartialEq, Eq, sqlx::Type, ToSchema)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "push_platform", rename_all = "lowercase")]
pub enum Platform {
    Ios,
    Android,
}

/// Everything that a push says.
#[derive(Clone, Debug, Deserialize, PartialEq, Eq, Serialize, ToSchema)]
pub struct Push {
    /// Always "New message".
    pub title: String,
    /// The nil UUID marks a test.
    pub conversation_id: Uuid,
}

impl Push {
    pub fn new(conversation_id: Uuid) -> Self {
        Self {
            title: PUSH_TITLE.to_owned(),
            conversation_id,
        }
    }
}
