//! One client's connection.

use std::convert::Infallible;
use std::time::Duration;

use actix_web::http::StatusCode;
use actix_web::{HttpRequest, HttpResponse, get, web};
use actix_ws::{
    AggregatedMessage, AggregatedMessageStream, CloseCode, Closed, ProtocolError, Session,
};
use bytestring::ByteString;
use tokio::sync::mpsc;
use tokio::time::{Instant, interval_at, timeout};

use super::hub::SocketId;
use super::protocol::{CLOSE_TIMEOUT, CLOSE_UNAUTHORIZED, ClientMessage, ServerEvent, parse_room};
use super::room::load_snapshot;
use crate::auth::session::authenticate_token;
use crate::elections::access::require_visible;
use crate::elections::current::run_with_election;
use crate::error::{ApiError, ApiResult};
use crate::state::SharedState;

const MAX_MESSAGE_BYTES: usize = 2048;
const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
const IDLE_TIMEOUT: Duration = Duration::from_secs(60);
const SEND_TIMEOUT: Duration = Duration::from_secs(5);

/// An error ends the connection with that close code.
type SocketResult<T> = Result<T, CloseCode>;

/// Opens the WebSocket. The client sends `ClientMessage`s, starting with `authenticate`, and
/// receives `ServerEvent`s.
#[utoipa::path(security(()), responses((status = 101)))]
#[get("/live")]
pub(super) async fn open_socket(
    state: SharedState,
    request: HttpRequest,
    body: web::Payload,
) -> ApiResult<HttpResponse> {
    let (response, session, messages) = actix_ws::handle(&request, body).map_err(|_| {
        let message = "This address accepts only WebSocket connections.";
        ApiError::new(StatusCode::BAD_REQUEST, "invalid_input", message)
    })?;
    let messages = messages
        .max_frame_size(MAX_MESSAGE_BYTES)
        .aggregate_continuations()
        .max_continuation_size(MAX_MESSAGE_BYTES);
    actix_web::rt::spawn(serve_socket(state, Socket { session, messages }));
    Ok(response)
}

async fn serve_socket(state: SharedState, mut socket: Socket) {
    let close_code = tokio::select! {
        Err(code) = serve_client(&state, &mut socket) => code,
        () = state.live.wait_for_shutdown() => CloseCode::Away,
    };
    // A client that is gone or does not read gets no close frame.
    let _ = send_with_timeout(socket.session.close(Some(close_code.into()))).await;
}

async fn serve_client(state: &SharedState, socket: &mut Socket) -> SocketResult<Infallible> {
    let token = timeout(AUTHENTICATION_TIMEOUT, socket.receive_token())
        .await
        .map_err(|_| CLOSE_TIMEOUT)??;
    let user = authenticate_token(state, &token)
        .await
        .map_err(|error| get_close_code(&error).unwrap_or(CLOSE_UNAUTHORIZED))?;
    let mut subscription = state.live.add_socket(user);
    socket.send_frame(ServerEvent::Ready.to_frame()).await?;

    let client = Client {
        state,
        socket_id: subscription.socket_id,
        token,
    };
    tokio::select! {
        biased;
        Some(code) = subscription.close_requests.recv() => Err(code),
        result = client.exchange_messages(socket, &mut subscription.frames) => result,
    }
}

/// Returns `None` for an error that only refuses one message.
fn get_close_code(error: &ApiError) -> Option<CloseCode> {
    if error.status.is_server_error() {
        tracing::error!(%error, "WebSocket message failed");
        // The client then reconnects with backoff and joins its rooms again.
        return Some(CloseCode::Again);
    }
    (error.status == StatusCode::UNAUTHORIZED).then_some(CLOSE_UNAUTHORIZED)
}

/// The authenticated side of a connection.
struct Client<'state> {
    state: &'state SharedState,
    socket_id: SocketId,
    token: String,
}

impl Client<'_> {
    async fn exchange_messages(
        &self,
        socket: &mut Socket,
        frames: &mut mpsc::Receiver<ByteString>,
    ) -> SocketResult<Infallible> {
        let mut heartbeats = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
        let mut last_received_at = Instant::now();
        loop {
            tokio::select! {
                // Queued events go first, so that answers keep the order of the client's messages.
                biased;
                Some(frame) = frames.recv() => socket.send_frame(frame).await?,
                _ = heartbeats.tick() => {
                    if last_received_at.elapsed() > IDLE_TIMEOUT {
                        return Err(CLOSE_TIMEOUT);
                    }
                    socket.send_heartbeat().await?;
                }
                message = socket.messages.recv() => {
                    last_received_at = Instant::now();
                    if let Some(text) = socket.extract_text(message).await?
                        && let Err(error) = self.handle_message(&text).await
                    {
                        socket.report_error(error).await?;
                    }
                }
            }
        }
    }

    async fn handle_message(&self, text: &str) -> ApiResult<()> {
        match serde_json::from_str(text) {
            Ok(ClientMessage::Join { room }) => self.join_room(&room).await,
            Ok(ClientMessage::Leave { room }) => {
                self.state
                    .live
                    .leave_room(self.socket_id, parse_room(&room)?);
                Ok(())
            }
            Ok(ClientMessage::Authenticate { .. }) | Err(_) => Err(ApiError::invalid(
                "invalid_input",
                "The message must be a join or a leave with a room.",
            )),
        }
    }

    async fn join_room(&self, room: &str) -> ApiResult<()> {
        let election_id = parse_room(room)?;
        // The role may have changed since the socket opened.
        let user = authenticate_token(self.state, &self.token).await?;
        let (snapshot, _) =
            run_with_election(self.state, election_id, move |connection, _, election| {
                require_visible(connection, &user, &election)?;
                load_snapshot(connection, &election)
            })
            .await?;
        self.state
            .live
            .join_room(self.socket_id, election_id, snapshot)
    }
}

struct Socket {
    session: Session,
    messages: AggregatedMessageStream,
}

impl Socket {
    async fn receive_token(&mut self) -> SocketResult<String> {
        loop {
            let message = self.messages.recv().await;
            if let Some(text) = self.extract_text(message).await? {
                return match serde_json::from_str(&text) {
                    Ok(ClientMessage::Authenticate { token }) => Ok(token),
                    _ => Err(CLOSE_UNAUTHORIZED),
                };
            }
        }
    }

    /// Answers a ping. Returns `None` for a ping or a pong.
    async fn extract_text(
        &mut self,
        message: Option<Result<AggregatedMessage, ProtocolError>>,
    ) -> SocketResult<Option<ByteString>> {
        match message {
            Some(Ok(AggregatedMessage::Text(text))) => Ok(Some(text)),
            Some(Ok(AggregatedMessage::Ping(payload))) => {
                send_with_timeout(self.session.pong(&payload)).await?;
                Ok(None)
            }
            Some(Ok(AggregatedMessage::Pong(_))) => Ok(None),
            Some(Ok(AggregatedMessage::Binary(_))) => Err(CloseCode::Unsupported),
            Some(Ok(AggregatedMessage::Close(_))) | None => Err(CloseCode::Normal),
            Some(Err(ProtocolError::Overflow)) => Err(CloseCode::Size),
            Some(Err(_)) => Err(CloseCode::Protocol),
        }
    }

    async fn report_error(&mut self, error: ApiError) -> SocketResult<()> {
        match get_close_code(&error) {
            Some(code) => Err(code),
            None => self.send_frame(ServerEvent::from(error).to_frame()).await,
        }
    }

    async fn send_heartbeat(&mut self) -> SocketResult<()> {
        send_with_timeout(self.session.ping(b"")).await?;
        self.send_frame(ServerEvent::Heartbeat.to_frame()).await
    }

    async fn send_frame(&mut self, frame: ByteString) -> SocketResult<()> {
        send_with_timeout(self.session.text(frame)).await
    }
}

/// `Session` waits while its buffer is full, which is forever if the client does not read.
async fn send_with_timeout(send: impl Future<Output = Result<(), Closed>>) -> SocketResult<()> {
    match timeout(SEND_TIMEOUT, send).await {
        Ok(result) => result.map_err(|_| CloseCode::Normal),
        Err(_) => Err(CLOSE_TIMEOUT),
    }
}
