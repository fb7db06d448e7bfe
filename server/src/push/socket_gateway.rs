use futures_util::future::BoxFuture;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Platform, Push, PushGateway, PushToken, store};
use crate::delivery::publish_push;

/// The production gateway: tells every node to write the push to the account's push sockets.
pub struct SocketPushGateway;

impl PushGateway for SocketPushGateway {
    fn register<'a>(
        &'a self,
        connection: &'a mut PgConnection,
        token: &'a PushToken,
        platform: Platform,
    ) -> BoxFuture<'a, sqlx::Result<()>> {
        Box::pin(store::save_token(connection, token, platform))
    }

    fn send<'a>(
        &'a self,
        connection: &'a mut PgConnection,
        account_id: Uuid,
        push: Push,
    ) -> BoxFuture<'a, sqlx::Result<()>> {
        Box::pin(async move { self.send_to_accounts(connection, &[account_id], push).await })
    }

    fn send_to_accounts<'a>(
        &'a self,
        connection: &'a mut PgConnection,
        account_ids: &'a [Uuid],
        push: Push,
    ) -> BoxFuture<'a, sqlx::Result<()>> {
        Box::pin(async move {
            let session_ids = store::list_token_session_ids(connection, account_ids).await?;
            publish_push(connection, &session_ids, push).await
        })
    }
}
