//! Limits how many envelopes one sender can leave pending for one key.
//!
//! A `send` only looks for a row in `full_queues`. Counting happens here, off the send path, for a
//! random sample of the stored envelopes.

use sqlx::{PgConnection, PgPool};
use std::time::Duration;
use uuid::Uuid;

use super::batch::BatchHandler;

const MAX_PENDING_ENVELOPE_COUNT: i64 = 10_000;

/// Also the mean number of envelopes by which a queue exceeds the limit before it is marked.
const SAMPLING_INTERVAL: u32 = 500;

pub struct QueueSample {
    pub sender_id: Uuid,
    pub recipient_key_id: Uuid,
}

pub fn should_sample_envelope() -> bool {
    rand::random_ratio(1, SAMPLING_INTERVAL)
}

#[derive(Clone)]
pub struct QueueCounter;

impl BatchHandler for QueueCounter {
    type Job = QueueSample;

    const NAME: &'static str = "queue_counter";
    const MAX_WEIGHT: usize = 256;
    const DELAY: Option<Duration> = Some(Duration::from_millis(250));

    async fn process_batch(
        &self,
        connection: &mut PgConnection,
        samples: &[QueueSample],
    ) -> sqlx::Result<()> {
        let (sender_ids, recipient_key_ids): (Vec<Uuid>, Vec<Uuid>) = samples
            .iter()
            .map(|sample| (sample.sender_id, sample.recipient_key_id))
            .unzip();
        sqlx::query!(
            "INSERT INTO full_queues (sender_id, recipient_key_id, boundary_sequence)
             SELECT sender_id, key_id, (
                 SELECT sequence FROM envelopes
                 WHERE sender_id = queue.sender_id AND recipient_key_id = queue.key_id
                 ORDER BY sequence DESC OFFSET $3::bigint - 1 LIMIT 1
             )
             FROM (
                 SELECT DISTINCT * FROM unnest($1::uuid[], $2::uuid[]) AS sample (sender_id, key_id)
                 ORDER BY sender_id, key_id OFFSET 0
             ) AS queue
             WHERE EXISTS (
                 SELECT FROM envelopes
                 WHERE sender_id = queue.sender_id AND recipient_key_id = queue.key_id
                 OFFSET $3::bigint - 1
             )
             ON CONFLICT DO NOTHING",
            &sender_ids,
            &recipient_key_ids,
            MAX_PENDING_ENVELOPE_COUNT,
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    /// A queue that keeps growing is sampled again.
    fn fail_job(&self, _sample: &QueueSample) {}
}

/// Removes the marks of the queues that are below the limit again, at one index probe per mark.
pub async fn unmark_drained_queues(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM full_queues AS queue
         WHERE NOT EXISTS (
             SELECT FROM envelopes
             WHERE recipient_key_id = queue.recipient_key_id AND sequence = queue.boundary_sequence
             OFFSET 0
         )",
    )
    .execute(pool)
    .await?;
    Ok(())
}
