use chrono::TimeDelta;
use diesel::prelude::*;
use uuid::Uuid;

use super::alert::{Alert, REMINDERS, plan_reminders};
use super::send::{Audience, send_alert};
use crate::db::get_database_time;
use crate::elections::model::{ElectionRecord, ElectionStatus, load_election};
use crate::error::ApiResult;
use crate::schema::{alerts, device_tokens, elections, notifications};
use crate::state::{AppState, SharedState};

/// A reminder that downtime delayed by more than this would state the wrong time left.
const MAX_REMINDER_DELAY: TimeDelta = TimeDelta::minutes(10);
const RETENTION: TimeDelta = TimeDelta::days(365);

/// Sends the deadline alerts whose time has come, each in a transaction of its own.
pub async fn send_due_reminders(state: &SharedState) -> ApiResult<()> {
    for reminder in state.run_query(find_due_reminders).await? {
        state
            .run_transaction(move |connection, state| {
                // The election may have closed early while the previous reminders were sent.
                let election = load_election(connection, reminder.election_id)?;
                if election.status == ElectionStatus::Open {
                    send_alert(connection, state, &reminder, &Audience::NonVoters)?;
                }
                Ok(())
            })
            .await?;
    }
    Ok(())
}

fn find_due_reminders(connection: &mut PgConnection, state: &AppState) -> ApiResult<Vec<Alert>> {
    let now = get_database_time(connection)?;
    let [(first_reminder_hours, _), ..] = REMINDERS;
    let closing_elections = elections::table
        .filter(elections::status.eq(ElectionStatus::Open))
        .filter(elections::ends_at.le(now + TimeDelta::hours(first_reminder_hours)))
        .select(ElectionRecord::as_select())
        .load(connection)?;
    let mut reminders: Vec<Alert> = closing_elections
        .iter()
        .flat_map(|election| plan_reminders(election, state.config.campus_time_zone))
        .filter(|reminder| (now - MAX_REMINDER_DELAY..=now).contains(&reminder.fire_at))
        .map(|reminder| reminder.alert)
        .collect();

    let due_keys = reminders.iter().map(|reminder| &reminder.alert_key);
    let sent_keys: Vec<String> = alerts::table
        .filter(alerts::alert_key.eq_any(due_keys))
        .select(alerts::alert_key)
        .load(connection)?;
    reminders.retain(|reminder| !sent_keys.contains(&reminder.alert_key));
    Ok(reminders)
}

/// Deletes the alerts, notifications and device tokens that are older than [`RETENTION`].
pub fn delete_old_notifications(connection: &mut PgConnection) -> QueryResult<()> {
    let cutoff = get_database_time(connection)? - RETENTION;
    let alert_ids: Vec<Uuid> = diesel::delete(alerts::table.filter(alerts::created_at.lt(cutoff)))
        .returning(alerts::id)
        .get_results(connection)?;
    // This scans the whole table, which has no index on alert_id alone.
    if !alert_ids.is_empty() {
        diesel::delete(notifications::table.filter(notifications::alert_id.eq_any(alert_ids)))
            .execute(connection)?;
    }
    diesel::delete(device_tokens::table.filter(device_tokens::updated_at.lt(cutoff)))
        .execute(connection)
        .map(drop)
}
