use std::sync::Mutex;

use diesel::prelude::*;
use hustings_server::notifications::alert::Alert;
use hustings_server::notifications::gateway::{DeviceToken, PushGateway};
use uuid::Uuid;

/// Records its calls and delivers nothing.
#[derive(Default)]
pub struct RecordingGateway {
    pub devices: Mutex<Vec<DeviceToken>>,
    pub sends: Mutex<Vec<(Uuid, Alert)>>,
}

impl PushGateway for RecordingGateway {
    fn register(&self, _: &mut PgConnection, device: &DeviceToken) -> QueryResult<()> {
        self.devices.lock().unwrap().push(device.clone());
        Ok(())
    }

    fn send(&self, _: &mut PgConnection, user_ids: &[Uuid], alert: &Alert) -> QueryResult<()> {
        let sends = user_ids.iter().map(|&user_id| (user_id, alert.clone()));
        self.sends.lock().unwrap().extend(sends);
        Ok(())
    }
}
