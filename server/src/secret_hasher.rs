//! Argon2id for passwords and code phrases, off the executor and with bounded concurrency.

use std::sync::Arc;
use std::time::Duration;

use argon2::{Argon2, PasswordHash, PasswordHasher, PasswordVerifier, password_hash};
use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult, ErrorCode};

/// Shorter than the app's 10 s request timeout, so that it receives `server_busy`.
const QUEUE_TIMEOUT: Duration = Duration::from_secs(5);

/// Callers must not hold a database connection while they wait for it: a sign-in flood would
/// exhaust the pool.
pub struct SecretHasher {
    permits: Arc<Semaphore>,
}

impl SecretHasher {
    pub fn new(concurrency: usize) -> Self {
        Self {
            permits: Arc::new(Semaphore::new(concurrency)),
        }
    }

    /// Returns a salted hash of `secret` in PHC format.
    pub async fn hash_secret(&self, secret: &str) -> ApiResult<String> {
        let secret = secret.to_owned();
        self.run_blocking(move || {
            let hash = Argon2::default().hash_password(secret.as_bytes())?;
            Ok(hash.to_string())
        })
        .await
    }

    pub async fn verify_secret(&self, secret: &str, hash: &str) -> ApiResult<bool> {
        let secret = secret.to_owned();
        let hash = PasswordHash::new(hash).map_err(ApiError::internal)?;
        self.run_blocking(move || {
            match Argon2::default().verify_password(secret.as_bytes(), &hash) {
                Ok(()) => Ok(true),
                Err(password_hash::Error::PasswordInvalid) => Ok(false),
                Err(error) => Err(error),
            }
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        operation: impl FnOnce() -> password_hash::Result<T> + Send + 'static,
    ) -> ApiResult<T> {
        let permit = tokio::time::timeout(QUEUE_TIMEOUT, self.permits.clone().acquire_owned())
            .await
            .map_err(|_| ErrorCode::ServerBusy)?
            .map_err(ApiError::internal)?;
        // The thread owns the permit, so a cancelled request cannot release it early.
        tokio::task::spawn_blocking(move || {
            let _permit = permit;
            operation()
        })
        .await
        .map_err(ApiError::internal)?
        .map_err(ApiError::internal)
    }
}
