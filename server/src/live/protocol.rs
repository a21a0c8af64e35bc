//! The JSON text frames of the WebSocket.

use actix_ws::CloseCode;
use bytestring::ByteString;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::elections::model::{ElectionStatus, ElectionUpdate};
use crate::elections::turnout::Turnout;
use crate::error::{ApiError, ApiResult};
use crate::notifications::model::Notification;
use crate::results::Results;

pub const CLOSE_UNAUTHORIZED: CloseCode = CloseCode::Other(4401);
/// The client did not authenticate, answer pings or read its events in time.
pub const CLOSE_TIMEOUT: CloseCode = CloseCode::Other(4408);

const ROOM_PREFIX: &str = "election:";

#[derive(Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum ClientMessage {
    /// Must be the first message.
    Authenticate {
        token: String,
    },
    /// `room` is `election:<id>`. Answered with the room's `turnout`, or with `error`.
    Join {
        room: String,
    },
    Leave {
        room: String,
    },
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum ServerEvent {
    /// The answer to `authenticate`.
    Ready,
    /// Lets a client that cannot see ping frames detect a lost connection.
    Heartbeat,
    /// The status of some election changed, so lists and the alert schedule may be stale.
    ElectionsChanged,
    Error {
        code: &'static str,
        message: String,
    },
    Turnout {
        room: String,
        turnout: Turnout,
    },
    Results {
        room: String,
        results: Results,
    },
    Update {
        room: String,
        update: ElectionUpdate,
    },
    Status {
        room: String,
        status: ElectionStatus,
    },
    Notification {
        notification: Notification,
    },
}

impl ServerEvent {
    /// Clones of the result share one buffer, so a broadcast serializes once.
    pub fn to_frame(&self) -> ByteString {
        serde_json::json!(self).to_string().into()
    }
}

impl From<ApiError> for ServerEvent {
    fn from(error: ApiError) -> Self {
        Self::Error {
            code: error.body.code,
            message: error.body.message,
        }
    }
}

pub fn format_room(election_id: Uuid) -> String {
    format!("{ROOM_PREFIX}{election_id}")
}

pub fn parse_room(room: &str) -> ApiResult<Uuid> {
    room.strip_prefix(ROOM_PREFIX)
        .and_then(|id| id.parse().ok())
        .ok_or_else(ApiError::not_found)
}
