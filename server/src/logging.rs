//! Logs hold no username, ID, address or token.

use std::io::{IsTerminal, stderr};

use tracing_subscriber::EnvFilter;
use tracing_subscriber::filter::{LevelFilter, Targets};
use tracing_subscriber::prelude::*;

/// Writes logs to stderr at the level in `RUST_LOG` (default `info`).
pub fn initialize() {
    let level_filter = EnvFilter::builder()
        .with_default_directive(LevelFilter::INFO.into())
        .from_env_lossy();
    // Dependencies log request paths and peer addresses at verbose levels, whatever RUST_LOG says.
    let target_filter = Targets::new()
        .with_default(LevelFilter::ERROR)
        .with_target("actix_http", LevelFilter::OFF)
        .with_target("tacet_server", LevelFilter::TRACE);
    let output = tracing_subscriber::fmt::layer()
        .with_writer(stderr)
        .with_ansi(stderr().is_terminal());
    tracing_subscriber::registry()
        .with(level_filter)
        .with(target_filter)
        .with(output)
        .init();
}

/// Describes `error` for a log. PostgreSQL's own message and the `Debug` output can quote row
/// values, so a server-side error is reduced to its SQLSTATE and the schema names involved.
pub fn describe_database_error(error: &sqlx::Error) -> String {
    match error.as_database_error() {
        Some(database_error) => format!(
            "SQLSTATE {}, table {}, constraint {}",
            database_error.code().unwrap_or_default(),
            database_error.table().unwrap_or("none"),
            database_error.constraint().unwrap_or("none"),
        ),
        None => error.to_string(),
    }
}
