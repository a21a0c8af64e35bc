use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::alert::Alert;
use crate::schema::{alerts, notifications};

/// An alert as one recipient has it.
#[derive(Clone, Serialize, ToSchema, Queryable, Selectable)]
#[serde(rename_all = "camelCase")]
#[diesel(table_name = alerts)]
pub struct Notification {
    /// The alert's id, which its recipients share.
    pub id: Uuid,
    #[serde(flatten)]
    #[schema(inline)]
    #[diesel(embed)]
    pub alert: Alert,
    #[schema(required)]
    #[diesel(select_expression = notifications::read_at)]
    pub read_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

/// Returns what every recipient of the alert has before reading it.
pub fn load_unread_notification(
    connection: &mut PgConnection,
    alert_id: Uuid,
) -> QueryResult<Notification> {
    let (alert, created_at) = alerts::table
        .find(alert_id)
        .select((Alert::as_select(), alerts::created_at))
        .get_result(connection)?;
    Ok(Notification {
        id: alert_id,
        alert,
        read_at: None,
        created_at,
    })
}
