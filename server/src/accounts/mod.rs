//! Accounts: a username and a password, and no other personal data.

pub mod credentials;
pub mod deletion;
pub mod handlers;
pub mod lookup;
pub mod store;

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Serialize, ToSchema)]
pub struct Account {
    pub id: Uuid,
    pub username: String,
    pub created_at: DateTime<Utc>,
}
