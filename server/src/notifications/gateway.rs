//! The delivery of alerts to phones.

use diesel::prelude::*;
use uuid::Uuid;

use super::alert::Alert;
use crate::live::{Channel, notify_instances};
use crate::schema::device_tokens;

#[derive(Clone, Debug, Insertable, AsChangeset)]
pub struct DeviceToken {
    pub token: String,
    pub user_id: Uuid,
    pub platform: String,
}

pub trait PushGateway: Send + Sync {
    /// Associates a device with a user, in place of any earlier user of that device.
    fn register(&self, connection: &mut PgConnection, device: &DeviceToken) -> QueryResult<()>;

    /// Called once per alert, in the transaction that stores the notifications of `user_ids`.
    fn send(
        &self,
        connection: &mut PgConnection,
        user_ids: &[Uuid],
        alert: &Alert,
    ) -> QueryResult<()>;
}

/// Delivers to the recipients' open WebSockets, on every instance.
pub struct WebSocketGateway;

impl PushGateway for WebSocketGateway {
    fn register(&self, connection: &mut PgConnection, device: &DeviceToken) -> QueryResult<()> {
        diesel::insert_into(device_tokens::table)
            .values(device)
            .on_conflict(device_tokens::token)
            .do_update()
            .set((device, device_tokens::updated_at.eq(diesel::dsl::now)))
            .execute(connection)
            .map(drop)
    }

    /// One NOTIFY serves all recipients: after the commit, each instance looks up the notifications
    /// of the users who are connected to it.
    fn send(&self, connection: &mut PgConnection, _: &[Uuid], alert: &Alert) -> QueryResult<()> {
        notify_instances(connection, Channel::AlertSent, alert.election_id)
    }
}
