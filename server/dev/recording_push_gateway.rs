//! A `PushGateway` for tests: it reaches no device, and records each send in memory.

use std::sync::Mutex;

use futures_util::future::BoxFuture;
use sqlx::PgConnection;
use tacet_server::push::{Platform, Push, PushGateway, PushToken, store};
use uuid::Uuid;

#[derive(Default)]
pub struct RecordingPushGateway {
    sends: Mutex<Vec<(Uuid, Push)>>,
}

impl RecordingPushGateway {
    pub fn list_pushes(&self, account_id: Uuid) -> Vec<Push> {
        let sends = self.sends.lock().unwrap();
        let account_sends = sends.iter().filter(|(id, _)| *id == account_id);
        account_sends.map(|(_, push)| push.clone()).collect()
    }
}

impl PushGateway for RecordingPushGateway {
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
        _connection: &'a mut PgConnection,
        account_id: Uuid,
        push: Push,
    ) -> BoxFuture<'a, sqlx::Result<()>> {
        self.sends.lock().unwrap().push((account_id, push));
        Box::pin(async { Ok(()) })
    }
}
