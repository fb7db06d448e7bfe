use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard};
use std::time::Duration;

use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_CONCURRENT_UPLOAD_COUNT: usize = 10;
const RETRY_DELAY: Duration = Duration::from_secs(5);

/// Limits each account's concurrent uploads on this node. The quota counts only finished uploads,
/// so unfinished ones could otherwise fill the volume.
#[derive(Default)]
pub struct UploadLimiter {
    upload_counts: Mutex<HashMap<Uuid, usize>>,
}

/// Counts as one upload until it is dropped.
pub struct UploadPermit<'a> {
    limiter: &'a UploadLimiter,
    account_id: Uuid,
}

impl UploadLimiter {
    pub fn acquire_permit(&self, account_id: Uuid) -> ApiResult<UploadPermit<'_>> {
        let mut upload_counts = self.lock_counts();
        let upload_count = upload_counts.entry(account_id).or_default();
        if *upload_count >= MAX_CONCURRENT_UPLOAD_COUNT {
            return Err(ApiError::with_retry_after(
                ErrorCode::RateLimited,
                RETRY_DELAY,
            ));
        }
        *upload_count += 1;
        Ok(UploadPermit {
            limiter: self,
            account_id,
        })
    }

    fn lock_counts(&self) -> MutexGuard<'_, HashMap<Uuid, usize>> {
        self.upload_counts
            .lock()
            .expect("no holder of this lock panics")
    }
}

impl Drop for UploadPermit<'_> {
    fn drop(&mut self) {
        let mut upload_counts = self.limiter.lock_counts();
        if let Some(upload_count @ 2..) = upload_counts.remove(&self.account_id) {
            upload_counts.insert(self.account_id, upload_count - 1);
        }
    }
}
