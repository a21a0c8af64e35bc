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
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::schema::{device_tokens, notifications};

pub fn configure_routes(routes: &mut ServiceConfig) {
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
