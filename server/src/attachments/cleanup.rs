//! Deletes attachments. The row goes before the file, so a crash leaves at worst an orphaned file.

use chrono::TimeDelta;
use sqlx::PgPool;

use super::{RETENTION, UNREFERENCED_RETENTION, store};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// An upload in progress has no row yet, but its file was modified recently.
const ORPHAN_MIN_AGE: TimeDelta = TimeDelta::hours(24);

pub async fn run_sweep(pool: &PgPool, state: &AppState) -> ApiResult<()> {
    delete_expired(pool, state).await?;
    store::delete_inactive_recipients(pool).await?;
    delete_delivered(pool, state).await?;
    delete_orphaned_blobs(pool, state).await
}

/// Deletes the attachments whose last recipient key was revoked or deleted.
pub async fn delete_delivered(pool: &PgPool, state: &AppState) -> ApiResult<()> {
    let object_keys = store::delete_delivered(pool).await?;
    state.blobs.remove_blobs(&object_keys).await;
    Ok(())
}

async fn delete_expired(pool: &PgPool, state: &AppState) -> ApiResult<()> {
    let now = state.clock.now();
    // `expires_at` is the upload time plus RETENTION.
    let unreferenced_cutoff = now - UNREFERENCED_RETENTION + RETENTION;
    let object_keys = store::delete_expired(pool, now, unreferenced_cutoff).await?;
    state.blobs.remove_blobs(&object_keys).await;
    Ok(())
}

async fn delete_orphaned_blobs(pool: &PgPool, state: &AppState) -> ApiResult<()> {
    let cutoff = state.clock.now() - ORPHAN_MIN_AGE;
    let candidates = state
        .blobs
        .list_blobs_modified_before(cutoff)
        .await
        .map_err(ApiError::internal)?;
    let object_keys = store::filter_orphaned(pool, &candidates).await?;
    state.blobs.remove_blobs(&object_keys).await;
    Ok(())
}
