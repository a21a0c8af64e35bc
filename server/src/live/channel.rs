//! The LISTEN/NOTIFY channels between instances.

use diesel::connection::SimpleConnection;
use diesel::prelude::*;
use diesel::sql_types::Text;
use strum::{Display, EnumIter, EnumString, IntoEnumIterator};
use uuid::Uuid;

/// A payload is only an id. The receiver reads the current state from the database.
#[derive(Clone, Copy, Display, EnumIter, EnumString)]
#[strum(serialize_all = "snake_case")]
pub enum Channel {
    /// An election's turnout, results or updates. A trigger on `election_updates` also notifies it.
    RoomChanged,
    /// An election's status. Notified by a trigger on `elections`.
    StatusChanged,
    /// An alert about an election.
    AlertSent,
    /// Notified by a trigger on `sessions`.
    SessionRevoked,
}

diesel::define_sql_function!(fn pg_notify(channel: Text, payload: Text));

/// In a transaction, PostgreSQL delivers the notification at the commit.
pub fn notify_instances(
    connection: &mut PgConnection,
    channel: Channel,
    id: Uuid,
) -> QueryResult<()> {
    diesel::select(pg_notify(channel.to_string(), id.to_string()))
        .execute(connection)
        .map(drop)
}

pub fn listen_to_channels(connection: &mut PgConnection) -> QueryResult<()> {
    Channel::iter().try_for_each(|channel| connection.batch_execute(&format!("LISTEN {channel}")))
}

/// Returns the notifications that have arrived, without blocking. Fails if the connection is lost.
pub fn receive_changes(connection: &mut PgConnection) -> QueryResult<Vec<(Channel, Uuid)>> {
    let mut changes = Vec::new();
    for notification in connection.notifications_iter() {
        let notification = notification?;
        if let (Ok(channel), Ok(id)) = (notification.channel.parse(), notification.payload.parse())
        {
            changes.push((channel, id));
        }
    }
    Ok(changes)
}
