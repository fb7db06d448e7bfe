//! Upkeep that must run every few seconds, which is too often for autovacuum and the cron jobs.

use std::sync::Arc;
use std::time::Duration;

use sqlx::PgPool;
use tokio::time::sleep;

use super::presence::delete_expired_presence;
use super::queue_limit::unmark_drained_queues;
use crate::clock::Clock;
use crate::logging::describe_database_error;

const VACUUM_CHECK_INTERVAL: Duration = Duration::from_secs(1);
const SWEEP_INTERVAL: Duration = Duration::from_secs(5);

/// A vacuum reads every index in full, so its threshold grows with the number of live rows.
const MIN_DEAD_ROW_COUNT: i64 = 20_000;
const LIVE_ROWS_PER_DEAD_ROW: i64 = 5;

/// Keeps the queue tables small. Each message leaves dead rows, and autovacuum looks once a minute.
pub async fn run_vacuum(pool: PgPool) {
    loop {
        sleep(VACUUM_CHECK_INTERVAL).await;
        if let Err(error) = vacuum_queue_tables(&pool).await {
            tracing::warn!(
                error = describe_database_error(&error),
                "vacuum of the queue tables failed"
            );
        }
    }
}

pub async fn run_sweeps(pool: PgPool, clock: Arc<dyn Clock>) {
    loop {
        sleep(SWEEP_INTERVAL).await;
        if let Err(error) = unmark_drained_queues(&pool).await {
            tracing::warn!(
                error = describe_database_error(&error),
                "sweep of full_queues failed"
            );
        }
        if let Err(error) = delete_expired_presence(&pool, clock.now()).await {
            tracing::warn!(
                error = describe_database_error(&error),
                "sweep of presence failed"
            );
        }
    }
}

async fn vacuum_queue_tables(pool: &PgPool) -> sqlx::Result<()> {
    let is_vacuum_due = sqlx::query_scalar!(
        r#"SELECT sum(pg_stat_get_dead_tuples(id)) > $1::bigint + sum(pg_stat_get_live_tuples(id)) / $2::bigint
               AS "is_vacuum_due!"
           FROM unnest(ARRAY['envelopes', 'receipts', 'pending_pushes']::regclass[]) AS id"#,
        MIN_DEAD_ROW_COUNT,
        LIVE_ROWS_PER_DEAD_ROW,
    )
    .fetch_one(pool)
    .await?;
    if is_vacuum_due {
        // SKIP_LOCKED leaves a table to the node that is already vacuuming it.
        sqlx::raw_sql("VACUUM (SKIP_LOCKED) envelopes, receipts, pending_pushes")
            .execute(pool)
            .await?;
    }
    Ok(())
}
