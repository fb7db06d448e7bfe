mod app;
mod attachment;
mod client;
mod clock;
mod database;
mod room;
mod socket;

use std::time::Duration;

pub use app::{TestApp, TestNode};
pub use client::{
    ApiClient, ApiResponse, PASSWORD, TestUser, collect_field, generate_registration,
};
pub use database::TestDatabase;
pub use room::TestRoom;
pub use socket::{TestSocket, build_direct_send, build_room_send};

pub const WAIT_TIMEOUT: Duration = Duration::from_secs(20);
const POLL_INTERVAL: Duration = Duration::from_millis(10);

/// Polls `condition` until it holds. Panics with `description` after `WAIT_TIMEOUT`.
pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let poll_condition = async {
        let mut interval = tokio::time::interval(POLL_INTERVAL);
        while !condition().await {
            interval.tick().await;
        }
    };
    tokio::time::timeout(WAIT_TIMEOUT, poll_condition)
        .await
        .unwrap_or_else(|_| panic!("timed out waiting until {description}"));
}
