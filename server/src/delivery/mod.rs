//! The socket and everything behind it: queueing, acknowledgements, receipts and presence.
//!
//! Each socket has a task (`connection`) and a `mailbox`. The task hands its frames to batch
//! workers (`batch`), which run the frames of many sockets as one statement and put the results in
//! the mailboxes. Every commit wakes the other nodes with `notices`. PostgreSQL is the only queue:
//! delivery from memory is a shortcut, and `backlog_reader` finds whatever it skips.

mod ack_writer;
mod authenticator;
mod backlog_reader;
mod batch;
mod cleanup;
mod connection;
mod frames;
mod listener;
mod mailbox;
mod maintenance;
mod notices;
mod pools;
mod presence;
mod queue_limit;
mod refusal_reporter;
mod registry;
mod send;
mod send_store;
mod send_writer;
mod socket;
mod websocket;
mod window;

use std::io;
use std::sync::Arc;
use std::time::Duration;

use actix_web::web::Data;
use futures_util::future::join;
use sqlx::PgPool;
use tokio::time::timeout;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;
use uuid::Uuid;

pub use cleanup::{delete_expired, purge_account, purge_device_keys};
pub use frames::{ClientFrame, CloseReason, ServerFrame};
pub use notices::{Hint, publish_hint, publish_push, publish_sessions_changed};
pub use pools::BATCH_SETTINGS;
pub use presence::PRESENCE_DURATION;
pub use send::derive_direct_conversation_id;
pub use socket::open_socket;
pub use websocket::{finish_write, read_first_frame};

use crate::push;
use crate::state::AppState;
use ack_writer::{AckJob, AckWriter};
use authenticator::{AuthenticationJob, Authenticator, SessionChecker};
use backlog_reader::BacklogReader;
use batch::{BatchQueue, BatchWorkers};
use mailbox::Mailbox;
use presence::{PresenceJob, PresenceWriter};
use queue_limit::QueueCounter;
use refusal_reporter::RefusalReporter;
use registry::Registry;
use send_writer::{SendJob, SendWriter};

/// Workers for each of direct sends, large room sends, acks and backlog reads. While one commits, the
/// other prepares its batch.
const SHARD_COUNT: usize = 2;
/// Without the direct writers: three sharded handlers, and seven with one worker each.
const WORKER_COUNT: usize = 3 * SHARD_COUNT + 7;
const STOP_TIMEOUT: Duration = Duration::from_secs(4);

/// One node's delivery state. The `/socket` handler receives it as `Data<Delivery>`.
pub struct Delivery {
    state: Data<AppState>,
    registry: Arc<Registry>,
    authentications: BatchQueue<AuthenticationJob>,
    session_checks: BatchQueue<Arc<Mailbox>>,
    direct_sends: BatchQueue<SendJob>,
    small_room_sends: BatchQueue<SendJob>,
    /// These take several round trips.
    attachment_sends: BatchQueue<SendJob>,
    /// One of these takes milliseconds, so they have their own writers and delay no other send.
    large_room_sends: BatchQueue<SendJob>,
    acks: BatchQueue<AckJob>,
    backlog_reads: BatchQueue<Arc<Mailbox>>,
    presence_updates: BatchQueue<PresenceJob>,
    direct_writers: BatchWorkers,
    workers: BatchWorkers,
    socket_tasks: TaskTracker,
    shutdown: CancellationToken,
}

impl Delivery {
    /// Starts the workers on the current runtime. When it returns, this node hears every notice.
    pub async fn start(state: Data<AppState>) -> sqlx::Result<Data<Self>> {
        let background_pool = pools::create_background_pool(&state.config.database);
        let listener = listener::connect_listener(&background_pool).await?;
        let delivery = Data::new(Self::start_workers(state)?);
        delivery.spawn_until_shutdown(listener::run_listener(
            delivery.clone(),
            background_pool.clone(),
            listener,
        ));
        delivery.start_maintenance(background_pool);
        Ok(delivery)
    }

    /// Closes every socket with `Restarting`, then commits the sends and acks already received.
    pub async fn stop(&self) {
        self.shutdown.cancel();
        for mailbox in self.registry.list_mailboxes() {
            mailbox.close_socket(CloseReason::Restarting);
        }
        self.socket_tasks.close();
        // A client that has stopped reading can hold its task until the write timeout.
        let _ = timeout(STOP_TIMEOUT, self.socket_tasks.wait()).await;
        let stop_workers = join(
            self.direct_writers.stop_workers(),
            self.workers.stop_workers(),
        );
        if timeout(STOP_TIMEOUT, stop_workers).await.is_err() {
            tracing::warn!("stopped with uncommitted jobs; their clients will repeat them");
        }
    }

    fn start_workers(state: Data<AppState>) -> io::Result<Self> {
        let database = &state.config.database;
        let workers = BatchWorkers::new(pools::create_batch_pool(database, WORKER_COUNT));
        let direct_pool = pools::create_batch_pool(database, SHARD_COUNT);
        let direct_writers = BatchWorkers::with_own_thread("direct-writers", direct_pool)?;
        let registry = Arc::new(Registry::new(Uuid::new_v4()));
        let send_writer = SendWriter {
            state: state.clone(),
            registry: registry.clone(),
            refusals: Arc::new(workers.start_workers(1, RefusalReporter)),
            queue_samples: Arc::new(workers.start_workers(1, QueueCounter)),
        };
        let ack_writer = AckWriter {
            state: state.clone(),
            registry: registry.clone(),
        };
        let presence_writer = PresenceWriter {
            state: state.clone(),
        };
        Ok(Self {
            authentications: workers.start_workers(1, Authenticator),
            session_checks: workers.start_workers(1, SessionChecker),
            direct_sends: direct_writers.start_workers(SHARD_COUNT, send_writer.clone()),
            small_room_sends: workers.start_workers(1, send_writer.clone()),
            attachment_sends: workers.start_workers(1, send_writer.clone()),
            large_room_sends: workers.start_workers(SHARD_COUNT, send_writer),
            acks: workers.start_workers(SHARD_COUNT, ack_writer),
            backlog_reads: workers.start_workers(SHARD_COUNT, BacklogReader),
            presence_updates: workers.start_workers(1, presence_writer),
            state,
            registry,
            direct_writers,
            workers,
            socket_tasks: TaskTracker::new(),
            shutdown: CancellationToken::new(),
        })
    }

    fn start_maintenance(&self, pool: PgPool) {
        self.spawn_until_shutdown(maintenance::run_vacuum(pool.clone()));
        self.spawn_until_shutdown(push::run_dispatcher(pool.clone(), self.state.clone()));
        self.spawn_until_shutdown(maintenance::run_sweeps(pool, self.state.clock.clone()));
    }

    fn spawn_until_shutdown(&self, task: impl Future<Output = ()> + Send + 'static) {
        tokio::spawn(self.shutdown.clone().run_until_cancelled_owned(task));
    }
}
