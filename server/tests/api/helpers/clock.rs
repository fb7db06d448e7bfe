use std::sync::Mutex;

use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use tacet_server::clock::Clock;

/// A clock that moves only when a test advances it.
pub struct ManualClock(Mutex<DateTime<Utc>>);

impl ManualClock {
    pub fn new() -> Self {
        Self(Mutex::new(Utc::now().trunc_subsecs(0)))
    }

    pub fn advance(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }
}

impl Clock for ManualClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}
