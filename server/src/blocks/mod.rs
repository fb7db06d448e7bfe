//! Blocks. Delivery drops a blocked sender's envelopes, and user lookup hides the blocker.

pub mod handlers;
mod store;

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
pub struct BlockedAccount {
    account_id: Uuid,
    username: String,
}
