use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio::time::{Duration, timeout};
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::Client;

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(30);

/// A client of `GET /live`.
pub struct Socket {
    pub stream: WebSocketStream<MaybeTlsStream<TcpStream>>,
    /// Every event read so far, including those that a method skipped.
    pub events: Vec<Value>,
}

impl Socket {
    /// Connects without authenticating.
    pub async fn open(client: &Client) -> Self {
        let url = client.base_url.replace("http://", "ws://") + "/live";
        Self {
            stream: connect_async(url).await.unwrap().0,
            events: Vec::new(),
        }
    }

    pub async fn authenticate(client: &Client) -> Self {
        let mut socket = Self::open(client).await;
        socket
            .send(json!({"type": "authenticate", "token": client.token}))
            .await;
        socket.receive_event("ready").await;
        socket
    }

    /// Connects, authenticates and joins the election's room.
    pub async fn subscribe(client: &Client, election_id: impl ToString) -> Self {
        let mut socket = Self::authenticate(client).await;
        socket.send_room_message("join", election_id).await;
        socket.receive_event("turnout").await;
        socket
    }

    pub async fn send(&mut self, message: Value) {
        let frame = Message::text(message.to_string());
        self.stream.send(frame).await.unwrap();
    }

    pub async fn send_room_message(&mut self, message_type: &str, election_id: impl ToString) {
        let room = format!("election:{}", election_id.to_string());
        self.send(json!({"type": message_type, "room": room})).await;
    }

    /// Skips events of other types.
    pub async fn receive_event(&mut self, event_type: &str) -> Value {
        self.receive_until(|event| event["type"] == event_type)
            .await
    }

    pub async fn wait_for_ballot_count(&mut self, ballot_count: usize) {
        self.receive_until(|event| event["turnout"]["ballotCount"] == ballot_count)
            .await;
    }

    pub async fn receive_until(&mut self, is_expected: impl Fn(&Value) -> bool) -> Value {
        let receive = async {
            loop {
                let event = self.receive_next().await.expect("the socket closed");
                if is_expected(&event) {
                    return event;
                }
            }
        };
        let event = timeout(RECEIVE_TIMEOUT, receive).await;
        event.unwrap_or_else(|_| panic!("timeout; the last event was {:?}", self.events.last()))
    }

    /// Returns the close code, or `None` if the connection ended without one.
    pub async fn wait_for_close(&mut self) -> Option<u16> {
        let receive = async {
            loop {
                if let Err(close_code) = self.receive_next().await {
                    return close_code;
                }
            }
        };
        let close_code = timeout(RECEIVE_TIMEOUT, receive).await;
        close_code.expect("the socket stayed open")
    }

    pub fn count_events(&self, event_type: &str) -> usize {
        let events = self.events.iter();
        events.filter(|event| event["type"] == event_type).count()
    }

    async fn receive_next(&mut self) -> Result<Value, Option<u16>> {
        loop {
            match self.stream.next().await {
                Some(Ok(Message::Text(text))) => {
                    let event: Value = serde_json::from_str(&text).unwrap();
                    self.events.push(event.clone());
                    return Ok(event);
                }
                Some(Ok(Message::Close(frame))) => return Err(frame.map(|frame| frame.code.into())),
                Some(Ok(_)) => {}
                Some(Err(_)) | None => return Err(None),
            }
        }
    }
}
