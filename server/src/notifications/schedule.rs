use actix_web::{get, web::Json};
use diesel::prelude::*;
use diesel::sql_types;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::alert::{PlannedAlert, plan_opening_alert, plan_reminders};
use crate::auth::current_user::CurrentUser;
use crate::db::Statement;
use crate::elections::current::{ElectionId, run_due_transitions};
use crate::elections::eligibility::{IS_STUDENT_SQL, MATCHES_FILTERS_SQL};
use crate::elections::model::{ElectionRecord, ElectionStatus};
use crate::elections::voter::VOTER_JOINS_SQL;
use crate::error::ApiResult;
use crate::schema::elections;
use crate::state::{AppState, SharedState};
use crate::users::model::load_user;

/// Android allows an app 50 trigger notifications.
const MAX_PLANNED_ALERTS: usize = 50;

#[derive(Serialize, ToSchema)]
struct AlertSchedule {
    /// Soonest first.
    items: Vec<PlannedAlert>,
}

/// The caller's next opening and deadline alerts, which the phone shows while the app is closed.
#[utoipa::path(responses((status = 200, body = AlertSchedule)))]
#[get("/me/alert-schedule")]
pub(super) async fn get_alert_schedule(
    state: SharedState,
    user: CurrentUser,
) -> ApiResult<Json<AlertSchedule>> {
    run_due_transitions(&state).await?;
    let items = state
        .run_query(move |connection, state| Ok(plan_user_alerts(connection, state, user.id)?))
        .await?;
    Ok(Json(AlertSchedule { items }))
}

fn plan_user_alerts(
    connection: &mut PgConnection,
    state: &AppState,
    user_id: Uuid,
) -> QueryResult<Vec<PlannedAlert>> {
    let time_zone = state.config.campus_time_zone;
    let muted_kinds = load_user(connection, user_id)?.muted_kinds;
    let mut alerts = Vec::new();
    for election in load_elections_awaiting_vote(connection, user_id)? {
        if election.status == ElectionStatus::Scheduled {
            alerts.push(plan_opening_alert(&election, time_zone));
        }
        let reminders = plan_reminders(&election, time_zone).into_iter();
        alerts.extend(reminders.filter(|reminder| reminder.fire_at > election.loaded_at));
    }
    alerts.retain(|planned| !muted_kinds.contains(&planned.alert.kind));
    alerts.sort_by_key(|planned| (planned.fire_at, planned.alert.election_id));
    alerts.truncate(MAX_PLANNED_ALERTS);
    Ok(alerts)
}

/// Returns the scheduled and open elections in which the user is eligible and has not voted.
fn load_elections_awaiting_vote(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> QueryResult<Vec<ElectionRecord>> {
    let rows: Vec<ElectionId> = Statement::new(format!(
        "SELECT e.id FROM elections e, users u
        WHERE e.status = 'scheduled' AND u.id = $1 AND {IS_STUDENT_SQL} AND {MATCHES_FILTERS_SQL}
        UNION ALL
        SELECT e.id FROM elections e {VOTER_JOINS_SQL}
        WHERE e.status = 'open' AND r.is_eligible AND p.user_id IS NULL"
    ))
    .bind::<sql_types::Uuid, _>(user_id)
    .load(connection)?;
    elections::table
        .filter(elections::id.eq_any(rows.iter().map(|row| row.id)))
        .select(ElectionRecord::as_select())
        .load(connection)
}
