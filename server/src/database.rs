use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{ConnectOptions, Connection, PgConnection, PgPool};

/// Together shorter than the app's 10 s request timeout, so that it receives `server_busy`.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
const LOCK_TIMEOUT: &str = "4s";
const IDLE_TIMEOUT: Duration = Duration::from_secs(60);

/// Makes PostgreSQL drop a connection 60 s after its node becomes unreachable. With the default of
/// two hours, that node's locks would stop the push dispatch or the sweeps of every other node.
pub fn enable_keepalives(options: PgConnectOptions) -> PgConnectOptions {
    options.options([
        ("tcp_keepalives_idle", "30"),
        ("tcp_keepalives_interval", "10"),
        ("tcp_keepalives_count", "3"),
    ])
}

/// Creates a pool that connects on demand. A connection is bound to the runtime that opened it, so
/// each Actix worker creates its own pool.
pub fn create_pool(options: &PgConnectOptions, max_connections: u32) -> PgPool {
    PgPoolOptions::new()
        .max_connections(max_connections)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .idle_timeout(IDLE_TIMEOUT)
        .connect_lazy_with(options.clone().options([("lock_timeout", LOCK_TIMEOUT)]))
}

/// Takes the advisory lock `lock_id` until the transaction ends. Returns false if it is held.
pub async fn try_advisory_lock(connection: &mut PgConnection, lock_id: i64) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT pg_try_advisory_xact_lock($1) AS "is_locked!""#,
        lock_id
    )
    .fetch_one(connection)
    .await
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
