use std::sync::Arc;

use crate::attachments::{BlobStore, UploadLimiter};
use crate::clock::Clock;
use crate::config::Config;
use crate::metrics::Metrics;
use crate::push::{PushGateway, PushSocketRegistry};
use crate::rate_limits::RateLimits;
use crate::secret_hasher::SecretHasher;

/// What all workers of one node share. Handlers receive it as `Data<AppState>`, and their worker's
/// own pool as `Data<PgPool>`.
pub struct AppState {
    pub config: Config,
    pub clock: Arc<dyn Clock>,
    pub push_gateway: Arc<dyn PushGateway>,
    pub push_sockets: PushSocketRegistry,
    pub rate_limits: RateLimits,
    pub secret_hasher: SecretHasher,
    pub blobs: BlobStore,
    pub upload_limiter: UploadLimiter,
    pub metrics: Metrics,
}

impl AppState {
    pub fn new(config: Config, clock: Arc<dyn Clock>, push_gateway: Arc<dyn PushGateway>) -> Self {
        Self {
            clock,
            push_gateway,
            push_sockets: PushSocketRegistry::default(),
            rate_limits: RateLimits::new(&config.rates),
            secret_hasher: SecretHasher::new(config.hash_concurrency),
            blobs: BlobStore::new(config.attachment_directory.clone()),
            upload_limiter: UploadLimiter::default(),
            metrics: Metrics::default(),
            config,
        }
    }
}
