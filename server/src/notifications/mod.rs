//! Alerts, and the notifications that record them for each recipient.

pub mod alert;
pub mod gateway;
mod inbox;
pub mod jobs;
pub mod model;
mod schedule;
mod send;
mod settings;

pub use send::{send_opening_alert, send_results_alert, send_update_alert};

use diesel::prelude::*;
use uuid::Uuid;

use crate::http::Routes;
use crate::schema::{alerts, device_tokens, notifications};

pub fn configure_routes(routes: &mut Routes) {
    routes
        .service(inbox::list_notifications)
        .service(inbox::mark_all_notifications_read)
        .service(inbox::mark_notification_read)
        .service(schedule::get_alert_schedule)
        .service(settings::save_notification_settings)
        .service(settings::register_device);
}

/// Deletes the users' notifications and device tokens.
pub fn erase_notifications(connection: &mut PgConnection, user_ids: &[Uuid]) -> QueryResult<()> {
    diesel::delete(notifications::table.filter(notifications::user_id.eq_any(user_ids)))
        .execute(connection)?;
    diesel::delete(device_tokens::table.filter(device_tokens::user_id.eq_any(user_ids)))
        .execute(connection)?;
    Ok(())
}

/// Deletes an election's alerts with their notifications, which have no foreign key to cascade.
pub fn delete_election_alerts(connection: &mut PgConnection, election_id: Uuid) -> QueryResult<()> {
    let alert_ids: Vec<Uuid> =
        diesel::delete(alerts::table.filter(alerts::election_id.eq(election_id)))
            .returning(alerts::id)
            .get_results(connection)?;
    // No index starts with `alert_id`, so the usual draft without alerts skips a table scan.
    if !alert_ids.is_empty() {
        diesel::delete(notifications::table.filter(notifications::alert_id.eq_any(alert_ids)))
            .execute(connection)?;
    }
    Ok(())
}
