//! An authenticated socket: passes its frames to the batch workers, and writes out its mailbox.

use std::io::ErrorKind;
use std::num::NonZeroU32;
use std::ops::ControlFlow::{self, Break, Continue};
use std::sync::Arc;

use actix_ws::{AggregatedMessage, AggregatedMessageStream, ProtocolError, Session};
use tokio::sync::{OwnedSemaphorePermit, Semaphore};
use tokio::time::{Instant, MissedTickBehavior, interval_at};

use super::Delivery;
use super::ack_writer::AckJob;
use super::frames::{
    ClientFrame, CloseReason, SendErrorCode, SendFrame, ServerFrame, describe_invalid_frame,
    describe_rate_limited_frame,
};
use super::mailbox::{Mailbox, MailboxOutput};
use super::presence::PresenceJob;
use super::send::{PendingSend, validate_send};
use super::send_writer::SendJob;
use super::websocket::finish_write;

/// The socket is not read while its unanswered frames add up to the budget. Each counts as at least
/// the minimum, which also bounds their number.
const INBOUND_BUDGET_BYTES: usize = 256 * 1024;
const MIN_FRAME_COST_BYTES: usize = 8 * 1024;

/// A frame counts against the send rate once for each this many bytes.
const BYTES_PER_COUNTED_SEND: usize = 64 * 1024;

const MAX_SMALL_ROOM_ENVELOPE_COUNT: usize = 32;

/// `Break` ends the connection, with the close code to send, if any.
type Step = ControlFlow<Option<CloseReason>>;

pub struct Connection<'a> {
    delivery: &'a Delivery,
    mailbox: Arc<Mailbox>,
    session: Session,
    inbound_budget: Arc<Semaphore>,
    idle_check_count: u8,
}

impl<'a> Connection<'a> {
    pub fn new(delivery: &'a Delivery, mailbox: Arc<Mailbox>, session: Session) -> Self {
        Self {
            delivery,
            mailbox,
            session,
            inbound_budget: Arc::new(Semaphore::new(INBOUND_BUDGET_BYTES)),
            idle_check_count: 0,
        }
    }

    pub async fn run(&mut self, mut stream: AggregatedMessageStream) -> Option<CloseReason> {
        let ping_interval = self.delivery.state.config.ping_interval;
        let mut idle_checks = interval_at(Instant::now() + ping_interval, ping_interval);
        idle_checks.set_missed_tick_behavior(MissedTickBehavior::Delay);
        loop {
            // Output goes first: a client that reads nothing cannot make its replies pile up.
            let step = tokio::select! {
                biased;
                output = self.mailbox.wait_for_output() => self.write_output(output).await,
                message = stream.recv() => self.handle_message(message).await,
                _ = idle_checks.tick() => self.check_idle_time().await,
            };
            if let Break(close_reason) = step {
                return close_reason;
            }
        }
    }

    async fn write_output(&mut self, output: MailboxOutput) -> Step {
        if output.should_read_backlog {
            let key_id = self.mailbox.identity.key_id;
            self.delivery
                .backlog_reads
                .submit_job(key_id, self.mailbox.clone());
        }
        for frame in output.frames {
            finish_write(self.session.text(frame)).await?;
        }
        match output.close_reason {
            Some(close_reason) => Break(Some(close_reason)),
            None => Continue(()),
        }
    }

    /// A socket that is silent for one whole interval is pinged, and closed after a second one.
    async fn check_idle_time(&mut self) -> Step {
        self.idle_check_count += 1;
        match self.idle_check_count {
            1 => Continue(()),
            2 => finish_write(self.session.ping(b"")).await,
            _ => Break(None),
        }
    }

    async fn handle_message(
        &mut self,
        message: Option<Result<AggregatedMessage, ProtocolError>>,
    ) -> Step {
        self.idle_check_count = 0;
        match message {
            Some(Ok(AggregatedMessage::Text(text))) => self.handle_frame(&text).await,
            Some(Ok(AggregatedMessage::Ping(bytes))) => {
                finish_write(self.session.pong(&bytes)).await
            }
            Some(Ok(AggregatedMessage::Pong(_))) => Continue(()),
            Some(Ok(AggregatedMessage::Close(_))) | None => Break(None),
            // actix-ws reports a dropped connection ahead of the frames that it has already read.
            // Those frames follow, and then `None`.
            Some(Err(ProtocolError::Io(error))) if error.kind() == ErrorKind::Other => Continue(()),
            Some(Ok(AggregatedMessage::Binary(_)) | Err(_)) => {
                Break(Some(CloseReason::ProtocolViolation))
            }
        }
    }

    async fn handle_frame(&self, text: &str) -> Step {
        let key_id = self.mailbox.identity.key_id;
        // Parsing is the expensive part of a large frame, so that one is counted first, valid or not.
        let is_large = text.len() > BYTES_PER_COUNTED_SEND;
        if is_large && !self.admit_frame(text) {
            return Continue(());
        }
        match serde_json::from_str(text) {
            Ok(ClientFrame::Send(_)) if !is_large && !self.admit_frame(text) => {}
            Ok(ClientFrame::Send(frame)) => {
                let inbound_permit = self.acquire_inbound_permit(text.len()).await;
                self.submit_send(frame, inbound_permit);
            }
            Ok(ClientFrame::Ack(frame)) => {
                if let Some(acknowledgement) = self.mailbox.begin_acknowledgement(frame) {
                    let job = AckJob {
                        mailbox: self.mailbox.clone(),
                        acknowledgement,
                    };
                    self.delivery.acks.submit_job(key_id, job);
                }
            }
            Ok(ClientFrame::Presence { is_active: true }) => {
                let job = PresenceJob {
                    mailbox: self.mailbox.clone(),
                    _inbound_permit: self.acquire_inbound_permit(text.len()).await,
                };
                self.delivery.presence_updates.submit_job(key_id, job);
            }
            Ok(ClientFrame::Presence { is_active: false }) => {
                self.mailbox.push_frame(&ServerFrame::PresenceAck)
            }
            Ok(ClientFrame::Authenticate { .. }) => {
                return Break(Some(CloseReason::ProtocolViolation));
            }
            Err(_) => self.mailbox.push_frame(&describe_invalid_frame(text)),
        }
        Continue(())
    }

    /// Counts the frame against the account's send rate. Over the limit, answers it and returns false.
    fn admit_frame(&self, text: &str) -> bool {
        let send_count = text.len().div_ceil(BYTES_PER_COUNTED_SEND) as u32;
        let send_count = NonZeroU32::new(send_count).unwrap_or(NonZeroU32::MIN);
        let rate_limit = &self.delivery.state.rate_limits.send;
        let result = rate_limit.check_many(&self.mailbox.identity.account_id, send_count);
        if let Err(error) = &result {
            self.mailbox.push_frame(&describe_rate_limited_frame(
                text,
                error.retry_after_seconds,
            ));
        }
        result.is_ok()
    }

    fn submit_send(&self, frame: SendFrame, inbound_permit: OwnedSemaphorePermit) {
        let identity = &self.mailbox.identity;
        let pending_send = Arc::new(PendingSend {
            sender: self.mailbox.clone(),
            message_id: frame.message_id,
            _inbound_permit: inbound_permit,
        });
        let Some(input) = validate_send(identity, frame) else {
            return pending_send.refuse_send(SendErrorCode::InvalidRequest);
        };
        let writers = if input.envelope_ids.len() > MAX_SMALL_ROOM_ENVELOPE_COUNT {
            &self.delivery.large_room_sends
        } else if input.attachment_id.is_some() {
            &self.delivery.attachment_sends
        } else if input.peer_account_id.is_some() {
            &self.delivery.direct_sends
        } else {
            &self.delivery.small_room_sends
        };
        writers.submit_job(
            identity.key_id,
            SendJob {
                pending_send,
                input,
            },
        );
    }

    async fn acquire_inbound_permit(&self, frame_bytes: usize) -> OwnedSemaphorePermit {
        let cost = frame_bytes.clamp(MIN_FRAME_COST_BYTES, INBOUND_BUDGET_BYTES);
        let permit = self.inbound_budget.clone().acquire_many_owned(cost as u32);
        permit.await.expect("inbound_budget is never closed")
    }
}
