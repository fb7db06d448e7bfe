//! Attachments: ciphertext blobs, kept until every recipient has confirmed its download.

mod blob_store;
pub mod cleanup;
pub mod download;
pub mod store;
pub mod upload;
mod upload_limiter;

use chrono::TimeDelta;

pub use blob_store::BlobStore;
pub use upload_limiter::UploadLimiter;

/// 100 MB of plaintext, plus the cipher's tags and padding.
pub const MAX_BLOB_BYTES: i64 = 104_857_600 + 65_536;

const RETENTION: TimeDelta = TimeDelta::days(30);
/// The retention of an upload that no `send` references.
const UNREFERENCED_RETENTION: TimeDelta = TimeDelta::hours(48);
