//! The `/socket` route, from the handshake through authentication to the close frame.

use std::sync::Arc;
use std::time::Duration;

use actix_web::web::{Data, Payload};
use actix_web::{HttpRequest, HttpResponse, get, rt};
use actix_ws::{Message, MessageStream, Session};
use tokio::sync::mpsc;
use tokio::time::timeout;
use uuid::Uuid;

use super::Delivery;
use super::authenticator::AuthenticationJob;
use super::connection::Connection;
use super::frames::{ClientFrame, CloseReason};
use super::mailbox::{Mailbox, SocketIdentity};
use crate::error::{ApiError, ApiResult};
use crate::sessions::hash_token;

const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const CLOSE_TIMEOUT: Duration = Duration::from_secs(2);
const MAX_AUTHENTICATION_FRAME_BYTES: usize = 4 * 1024;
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
    let (response, session, stream) =
        actix_ws::handle(&request, body).map_err(ApiError::invalid_request)?;
    let task_token = delivery.socket_tasks.token();
    rt::spawn(async move {
        let close_reason = serve_socket(&delivery, session.clone(), stream).await;
        // A client that has stopped reading never takes the close frame.
        let _ = timeout(CLOSE_TIMEOUT, session.close(close_reason.map(Into::into))).await;
        drop(task_token);
    });
    Ok(response)
}

/// Returns the close code to send, or `None` if the client closed the socket or stopped responding.
async fn serve_socket(
    delivery: &Delivery,
    session: Session,
    stream: MessageStream,
) -> Option<CloseReason> {
    let mut stream = stream.max_frame_size(MAX_AUTHENTICATION_FRAME_BYTES);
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
    let Ok(Some(Ok(Message::Text(text)))) = timeout(AUTHENTICATION_TIMEOUT, stream.recv()).await
    else {
        return Err(CloseReason::ProtocolViolation);
    };
    let Ok(ClientFrame::Authenticate { token }) = serde_json::from_str(&text) else {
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
