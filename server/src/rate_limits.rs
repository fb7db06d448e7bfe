//! Rate limits, counted in this node's memory so that no address is ever stored.

use std::hash::Hash;
use std::num::NonZeroU32;

use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};
use uuid::Uuid;

use crate::config::RateConfig;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::ClientAddress;

pub struct RateLimit<Key: Hash + Eq + Clone> {
    limiter: DefaultKeyedRateLimiter<Key>,
    burst_size: NonZeroU32,
}

impl<Key: Hash + Eq + Clone> RateLimit<Key> {
    fn per_minute(request_count: NonZeroU32) -> Self {
        Self {
            limiter: RateLimiter::keyed(Quota::per_minute(request_count)),
            burst_size: request_count,
        }
    }

    /// Counts one request for `key`, or fails with `rate_limited` and `retry_after_seconds`.
    pub fn check(&self, key: &Key) -> ApiResult<()> {
        self.check_many(key, NonZeroU32::MIN)
    }

    /// Counts `request_count` requests at once, but at most one minute's allowance.
    pub fn check_many(&self, key: &Key, request_count: NonZeroU32) -> ApiResult<()> {
        let decision = self
            .limiter
            .check_key_n(key, request_count.min(self.burst_size));
        decision
            .expect("the count fits burst_size")
            .map_err(|denial| {
                let delay = denial.wait_time_from(self.limiter.clock().now());
                ApiError::with_retry_after(ErrorCode::RateLimited, delay)
            })
    }

    fn remove_idle_keys(&self) {
        self.limiter.retain_recent();
        self.limiter.shrink_to_fit();
    }
}

/// A `Uuid` key is an account ID.
pub struct RateLimits {
    pub sign_up: RateLimit<ClientAddress>,
    pub sign_in: RateLimit<ClientAddress>,
    pub password_confirmation: RateLimit<Uuid>,
    pub username_check: RateLimit<ClientAddress>,
    pub lookup: RateLimit<Uuid>,
    /// Every room operation that can hash a code phrase.
    pub join: RateLimit<Uuid>,
    pub send: RateLimit<Uuid>,
}

impl RateLimits {
    pub fn new(rates: &RateConfig) -> Self {
        Self {
            sign_up: RateLimit::per_minute(rates.sign_up),
            sign_in: RateLimit::per_minute(rates.sign_in),
            password_confirmation: RateLimit::per_minute(rates.sign_in),
            username_check: RateLimit::per_minute(rates.lookup),
            lookup: RateLimit::per_minute(rates.lookup),
            join: RateLimit::per_minute(rates.join),
            send: RateLimit::per_minute(rates.send),
        }
    }

    pub fn remove_idle_keys(&self) {
        self.sign_up.remove_idle_keys();
        self.sign_in.remove_idle_keys();
        self.password_confirmation.remove_idle_keys();
        self.username_check.remove_idle_keys();
        self.lookup.remove_idle_keys();
        self.join.remove_idle_keys();
        self.send.remove_idle_keys();
    }
}
