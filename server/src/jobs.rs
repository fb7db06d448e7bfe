//! Periodic deletion of expired data. Every sweep is idempotent.

use std::str::FromStr;

use actix_web::web;
use apalis::prelude::{Data, WorkerBuilder, WorkerError};
use apalis_cron::{CronScheduler, Tick};
use cron::Schedule;
use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::error::ApiResult;
use crate::state::AppState;
use crate::{accounts, attachments, database, delivery, push, rooms};

const EVERY_TEN_MINUTES: &str = "0 */10 * * * *";
/// The advisory lock that lets one node at a time run the sweeps.
const SWEEP_LOCK_ID: i64 = 0x7ace7;
/// One connection holds the advisory lock while the other runs the sweeps.
const CONNECTION_COUNT: u32 = 2;

pub async fn run_until(
    state: web::Data<AppState>,
    shutdown: CancellationToken,
) -> anyhow::Result<()> {
    let pool = database::create_pool(&state.config.database, CONNECTION_COUNT);
    WorkerBuilder::new("sweeps")
        .backend(CronScheduler::new(Schedule::from_str(EVERY_TEN_MINUTES)?))
        .data(pool)
        .data(state)
        .build(handle_tick)
        .run_until(async move {
            shutdown.cancelled().await;
            Ok::<(), WorkerError>(())
        })
        .await?;
    Ok(())
}

async fn handle_tick(_: Tick, pool: Data<PgPool>, state: Data<web::Data<AppState>>) {
    state.rate_limits.remove_idle_keys();
    // The cause was logged when it was converted to an ApiError.
    if run_sweeps(&pool, &state).await.is_err() {
        tracing::warn!("a sweep failed and will run again at the next tick");
        state.metrics.sweep_failures.inc();
    }
}

/// Runs every sweep once, unless another node is running them. A sweep that fails does not stop the
/// others, and the first error is returned.
pub async fn run_sweeps(pool: &PgPool, state: &AppState) -> ApiResult<()> {
    let mut lock_transaction = pool.begin().await?;
    if !database::try_advisory_lock(&mut lock_transaction, SWEEP_LOCK_ID).await? {
        return Ok(());
    }

    let now = state.clock.now();
    let row_results = [
        delivery::delete_expired(pool, now).await,
        accounts::store::delete_expired_reservations(pool, now).await,
        push::store::delete_expired(pool, now).await,
        rooms::delete_expired(pool, now).await,
    ];
    let blob_result = attachments::cleanup::run_sweep(pool, state).await;
    lock_transaction.commit().await?;

    row_results.into_iter().collect::<sqlx::Result<()>>()?;
    blob_result
}
