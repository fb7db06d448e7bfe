//! The handshake, first frame, writes and close that `/socket` and `/push` have in common.

use std::ops::ControlFlow::{self, Break, Continue};
use std::time::Duration;

use actix_web::web::Payload;
use actix_web::{HttpRequest, HttpResponse, rt};
use actix_ws::{Closed, Message, MessageStream, Session};
use serde::de::DeserializeOwned;
use tokio::time::timeout;
use tokio_util::sync::CancellationToken;

use super::Delivery;
use super::frames::CloseReason;
use crate::error::{ApiError, ApiResult};

const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const WRITE_TIMEOUT: Duration = Duration::from_secs(30);
const CLOSE_TIMEOUT: Duration = Duration::from_secs(2);
const MAX_AUTHENTICATION_FRAME_BYTES: usize = 4 * 1024;

impl Delivery {
    /// Completes the handshake and runs `serve_socket` in a task that shutdown waits for. Its stream
    /// accepts only small frames until the limit is raised. It returns the close code to send, or
    /// `None` if the client closed the socket or stopped responding.
    pub fn spawn_socket(
        &self,
        request: &HttpRequest,
        body: Payload,
        serve_socket: impl AsyncFnOnce(Session, MessageStream) -> Option<CloseReason> + 'static,
    ) -> ApiResult<HttpResponse> {
        let (response, session, stream) =
            actix_ws::handle(request, body).map_err(ApiError::invalid_request)?;
        let task_token = self.socket_tasks.token();
        rt::spawn(async move {
            let stream = stream.max_frame_size(MAX_AUTHENTICATION_FRAME_BYTES);
            let close_reason = serve_socket(session.clone(), stream).await;
            // A client that has stopped reading never takes the close frame.
            let _ = timeout(CLOSE_TIMEOUT, session.close(close_reason.map(Into::into))).await;
            drop(task_token);
        });
        Ok(response)
    }

    pub fn get_shutdown_token(&self) -> CancellationToken {
        self.shutdown.clone()
    }
}

pub async fn read_first_frame<Frame: DeserializeOwned>(
    stream: &mut MessageStream,
) -> Result<Frame, CloseReason> {
    let Ok(Some(Ok(Message::Text(text)))) = timeout(AUTHENTICATION_TIMEOUT, stream.recv()).await
    else {
        return Err(CloseReason::ProtocolViolation);
    };
    serde_json::from_str(&text).map_err(|_| CloseReason::ProtocolViolation)
}

/// Ends the connection if the client is gone or has stopped reading.
pub async fn finish_write(
    write: impl Future<Output = Result<(), Closed>>,
) -> ControlFlow<Option<CloseReason>> {
    match timeout(WRITE_TIMEOUT, write).await {
        Ok(Ok(())) => Continue(()),
        Ok(Err(Closed)) | Err(_) => Break(None),
    }
}

#[cfg(test)]
mod tests {
    use std::future::pending;

    use super::*;

    #[tokio::test(start_paused = true)]
    async fn a_write_that_never_finishes_ends_the_connection() {
        assert!(matches!(finish_write(pending()).await, Break(None)));
    }
}
