//! The `/socket` route, from the handshake through authentication to the close frame.

use std::sync::Arc;

use actix_web::web::{Data, Payload};
use actix_web::{HttpRequest, HttpResponse, get};
use actix_ws::{MessageStream, Session};
use tokio::sync::mpsc;
use uuid::Uuid;

use super::Delivery;
use super::authenticator::AuthenticationJob;
use super::connection::Connection;
use super::frames::{ClientFrame, CloseReason};
use super::mailbox::{Mailbox, SocketIdentity};
use super::websocket::read_first_frame;
use crate::error::{ApiError, ApiResult};
use crate::sessions::hash_token;

const MAX_FRAME_BYTES: usize = 16 * 1024 * 1024;

/// Open the WebSocket.
///
/// It carries `ClientFrame` and `ServerFrame` as JSON text. The first frame authenticates.
#[utoipa::path(
    tag = "delivery",
    security(()),
    responses(
        (status = SWITCHING_PROTOCOLS),
        (status = BAD_REQUEST, description = "invalid_request", body = ApiError),
    )
)]
#[get("/socket")]
pub async fn open_socket(
    request: HttpRequest,
    body: Payload,
    delivery: Data<Delivery>,
) -> ApiResult<HttpResponse> {
    delivery
        .clone()
        .spawn_socket(&request, body, async move |session, stream| {
            serve_socket(&delivery, session, stream).await
        })
}

async fn serve_socket(
    delivery: &Delivery,
    session: Session,
    mut stream: MessageStream,
) -> Option<CloseReason> {
    let authentication = delivery
        .shutdown
        .run_until_cancelled(authenticate_socket(delivery, &mut stream));
    let identity = match authentication.await {
        Some(Ok(identity)) => identity,
        Some(Err(close_reason)) => return Some(close_reason),
        None => return Some(CloseReason::Restarting),
    };
    let stream = stream
        .max_frame_size(MAX_FRAME_BYTES)
        .aggregate_continuations()
        .max_continuation_size(MAX_FRAME_BYTES);

    let mailbox = Arc::new(Mailbox::new(identity));
    delivery.registry.add_mailbox(&mailbox);
    // A shutdown that began before the registration did not see this mailbox.
    if delivery.shutdown.is_cancelled() {
        mailbox.close_socket(CloseReason::Restarting);
    }
    delivery
        .session_checks
        .submit_job(mailbox.identity.account_id, mailbox.clone());
    delivery.state.metrics.open_sockets.inc();

    let close_reason = Connection::new(delivery, mailbox.clone(), session)
        .run(stream)
        .await;

    delivery.state.metrics.open_sockets.dec();
    delivery.registry.remove_mailbox(&mailbox);
    close_reason
}

async fn authenticate_socket(
    delivery: &Delivery,
    stream: &mut MessageStream,
) -> Result<SocketIdentity, CloseReason> {
    let ClientFrame::Authenticate { token } = read_first_frame(stream).await? else {
        return Err(CloseReason::ProtocolViolation);
    };
    let (reply, mut replies) = mpsc::channel(1);
    let job = AuthenticationJob {
        token_hash: hash_token(token),
        reply,
    };
    delivery.authentications.submit_job(Uuid::nil(), job);
    replies.recv().await.unwrap_or(Err(CloseReason::Restarting))
}
