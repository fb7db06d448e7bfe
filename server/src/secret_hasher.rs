//! Argon2id for passwords and code phrases, off the executor and with bounded concurrency.

use std::sync::{Arc, Mutex};
use std::time::Duration;

use argon2::password_hash::phc::{Output, ParamsString, Salt};
use argon2::{Algorithm, Argon2, Block, Params, PasswordHash, Version, password_hash};
use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult, ErrorCode};

const ALGORITHM: Algorithm = Algorithm::Argon2id;
const VERSION: Version = Version::V0x13;
/// Shorter than the app's 10 s request timeout, so that it receives `server_busy`.
const QUEUE_TIMEOUT: Duration = Duration::from_secs(5);

/// Callers must not hold a database connection while they wait for it: a sign-in flood would
/// exhaust the pool.
pub struct SecretHasher {
    permits: Arc<Semaphore>,
    /// At most one per permit. A new aligned 19 MiB allocation for each hash fragments glibc's heap,
    /// and a sign-in flood then holds gigabytes.
    idle_buffers: Arc<Mutex<Vec<Vec<Block>>>>,
}

impl SecretHasher {
    pub fn new(concurrency: usize) -> Self {
        Self {
            permits: Arc::new(Semaphore::new(concurrency)),
            idle_buffers: Arc::default(),
        }
    }

    /// Returns a salted hash of `secret` in PHC format.
    pub async fn hash_secret(&self, secret: &str) -> ApiResult<String> {
        let salt = Salt::generate();
        let hash = PasswordHash {
            algorithm: ALGORITHM.ident(),
            version: Some(VERSION.into()),
            params: ParamsString::try_from(Params::DEFAULT).map_err(ApiError::internal)?,
            salt: Some(salt),
            hash: Some(self.queue_hash(secret, salt, Params::DEFAULT).await?),
        };
        Ok(hash.to_string())
    }

    pub async fn verify_secret(&self, secret: &str, hash: &str) -> ApiResult<bool> {
        let hash = PasswordHash::new(hash).map_err(ApiError::internal)?;
        let params = Params::try_from(&hash).map_err(ApiError::internal)?;
        let (Some(salt), Some(expected_output)) = (hash.salt, hash.hash) else {
            return Err(ApiError::internal("a stored hash has no salt or no output"));
        };
        // `Output` compares in constant time.
        Ok(self.queue_hash(secret, salt, params).await? == expected_output)
    }

    async fn queue_hash(&self, secret: &str, salt: Salt, params: Params) -> ApiResult<Output> {
        let permit = tokio::time::timeout(QUEUE_TIMEOUT, self.permits.clone().acquire_owned())
            .await
            .map_err(|_| ErrorCode::ServerBusy)?
            .map_err(ApiError::internal)?;
        let secret = secret.to_owned();
        let idle_buffers = self.idle_buffers.clone();
        tokio::task::spawn_blocking(move || {
            let lock_buffers = || idle_buffers.lock().expect("no holder of this lock panics");
            let mut buffer = lock_buffers().pop().unwrap_or_default();
            let output = compute_output(&secret, &salt, params, &mut buffer);
            lock_buffers().push(buffer);
            // The thread owns the permit, so a cancelled request cannot release it early.
            drop(permit);
            output
        })
        .await
        .map_err(ApiError::internal)?
        .map_err(ApiError::internal)
    }
}

fn compute_output(
    secret: &str,
    salt: &Salt,
    params: Params,
    buffer: &mut Vec<Block>,
) -> password_hash::Result<Output> {
    buffer.resize(params.block_count(), Block::new());
    let mut output = [0; Params::DEFAULT_OUTPUT_LEN];
    Argon2::new(ALGORITHM, VERSION, params).hash_password_into_with_memory(
        secret.as_bytes(),
        salt,
        &mut output,
        &mut *buffer,
    )?;
    // The blocks derive from `secret`, and the buffer outlives this call.
    buffer.fill(Block::new());
    Ok(Output::new(&output)?)
}

#[cfg(test)]
mod tests {
    use argon2::{PasswordHasher, PasswordVerifier};
    use futures_util::future::try_join_all;

    use super::*;

    #[tokio::test]
    async fn the_standard_verifier_accepts_a_hash() {
        let hash = SecretHasher::new(1).hash_secret("secret").await.unwrap();

        assert!(
            Argon2::default()
                .verify_password(b"secret", hash.as_str())
                .is_ok()
        );
    }

    #[tokio::test]
    async fn a_standard_hash_with_other_costs_matches_only_its_secret() {
        let argon2 = Argon2::from(Params::new(64, 3, 1, None).unwrap());
        let hash = argon2.hash_password(b"secret").unwrap().to_string();
        let hasher = SecretHasher::new(1);

        assert!(hasher.verify_secret("secret", &hash).await.unwrap());
        assert!(!hasher.verify_secret("other", &hash).await.unwrap());
    }

    #[tokio::test]
    async fn concurrent_hashes_reuse_at_most_one_buffer_per_permit() {
        let hasher = SecretHasher::new(2);

        try_join_all((0..6).map(|_| hasher.hash_secret("secret")))
            .await
            .unwrap();

        assert!((1..=2).contains(&hasher.idle_buffers.lock().unwrap().len()));
    }
}
