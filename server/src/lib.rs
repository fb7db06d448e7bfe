//! The Tacet relay server. It stores routing data and ciphertext only.

pub mod accounts;
pub mod attachments;
pub mod blocks;
pub mod clock;
pub mod config;
pub mod database;
pub mod delivery;
pub mod device_keys;
pub mod encoding;
pub mod error;
pub mod health;
pub mod http;
pub mod jobs;
pub mod logging;
pub mod metrics;
pub mod openapi;
pub mod push;
pub mod rate_limits;
pub mod rooms;
pub mod routes;
pub mod secret_hasher;
pub mod sessions;
pub mod startup;
pub mod state;
pub mod tls;
