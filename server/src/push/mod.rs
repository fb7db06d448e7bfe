//! Notifications, with no vendor.
//!
//! The transaction that stores a message also queues a row in `pending_pushes`, and an `ack` from any
//! device of the account deletes it. The `dispatcher` passes the rows of inactive accounts to the
//! `PushGateway`. The production gateway reaches the device through this server's own push socket.

mod dispatcher;
mod frames;
mod gateway;
pub mod handlers;
mod registry;
mod socket;
mod socket_gateway;
pub mod store;

pub use dispatcher::{dispatch_due_pushes, run_dispatcher};
pub use frames::{PushClientFrame, PushServerFrame};
pub use gateway::{Platform, Push, PushGateway, PushToken};
pub use registry::PushSocketRegistry;
pub use socket::open_push_socket;
pub use socket_gateway::SocketPushGateway;
