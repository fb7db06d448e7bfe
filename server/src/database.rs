use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{ConnectOptions, Connection, PgPool};

/// Advisory lock that lets one node at a time run the sweeps.
pub const SWEEP_LOCK_ID: i64 = 0x7ace7;

/// Shorter than the app's 10 s request timeout, so that it receives `server_busy`.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
const IDLE_TIMEOUT: Duration = Duration::from_secs(60);

/// Creates a pool that connects on demand. A connection is bound to the runtime that opened it, so
/// each Actix worker creates its own pool.
pub fn create_pool(options: &PgConnectOptions, max_connections: u32) -> PgPool {
    PgPoolOptions::new()
        .max_connections(max_connections)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .idle_timeout(IDLE_TIMEOUT)
        .connect_lazy_with(options.clone())
}

pub async fn run_migrations(options: &PgConnectOptions) -> anyhow::Result<()> {
    let mut connection = options.connect().await.with_context(|| {
        format!(
            "cannot connect to PostgreSQL at {}:{}; check DATABASE_URL",
            options.get_host(),
            options.get_port()
        )
    })?;
    sqlx::migrate!()
        .run_direct(None, &mut connection, false)
        .await
        .context("cannot migrate the database")?;
    Ok(connection.close().await?)
}
