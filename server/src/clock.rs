use chrono::{DateTime, Utc};

/// The source of every stored or compared timestamp. SQL receives it as a parameter and never
/// calls `now()`, so tests can advance time.
pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> DateTime<Utc> {
        Utc::now()
    }
}
