//! Stores an alert for its recipients. Call each function in the transaction of the event.

use diesel::prelude::*;
use diesel::sql_types::{self, Text};
use uuid::Uuid;

use super::alert::{Alert, create_results_alert, create_update_alert, plan_opening_alert};
use crate::elections::eligibility::{IS_STUDENT_SQL, MATCHES_FILTERS_SQL};
use crate::elections::model::{ElectionRecord, ElectionStatus, ElectionUpdate};
use crate::schema::{alerts, notifications};
use crate::state::AppState;

const ROLL_SQL: &str = "voter_roll r JOIN users u ON u.id = r.user_id
    WHERE r.election_id = $1 AND r.is_eligible";

pub(super) enum Audience {
    /// For an election that has no roll yet.
    MatchingStudents,
    Roll,
    NonVoters,
}

impl Audience {
    /// A FROM list and a WHERE clause that select the users `u` for the election `$1`.
    fn get_sql(&self) -> String {
        match self {
            Self::MatchingStudents => format!(
                "elections e, users u WHERE e.id = $1 AND {IS_STUDENT_SQL} AND {MATCHES_FILTERS_SQL}"
            ),
            Self::Roll => ROLL_SQL.to_owned(),
            // NOT IN is hashed. An anti-join is quadratic when the statistics predate the election.
            Self::NonVoters => format!(
                "{ROLL_SQL} AND r.voter_id NOT IN (SELECT user_id FROM participations WHERE election_id = $1)"
            ),
        }
    }
}

#[derive(QueryableByName)]
#[diesel(table_name = notifications)]
struct Recipient {
    user_id: Uuid,
}

/// Sends nothing for an election whose whole window passed while no instance was running.
pub fn send_opening_alert(
    connection: &mut PgConnection,
    state: &AppState,
    election: &ElectionRecord,
) -> QueryResult<()> {
    if election.ends_at <= election.loaded_at {
        return Ok(());
    }
    let opening = plan_opening_alert(election, state.config.campus_time_zone);
    send_alert(connection, state, &opening.alert, &Audience::Roll)
}

pub fn send_update_alert(
    connection: &mut PgConnection,
    state: &AppState,
    election: &ElectionRecord,
    update: &ElectionUpdate,
) -> QueryResult<()> {
    let audience = if election.status < ElectionStatus::Open {
        Audience::MatchingStudents
    } else {
        Audience::Roll
    };
    let alert = create_update_alert(election, update);
    send_alert(connection, state, &alert, &audience)
}

pub fn send_results_alert(
    connection: &mut PgConnection,
    state: &AppState,
    election: &ElectionRecord,
) -> QueryResult<()> {
    let alert = create_results_alert(election);
    send_alert(connection, state, &alert, &Audience::Roll)
}

/// Does nothing if an alert with the same key exists. A concurrent insert of that key is awaited.
pub(super) fn send_alert(
    connection: &mut PgConnection,
    state: &AppState,
    alert: &Alert,
    audience: &Audience,
) -> QueryResult<()> {
    let alert_id = Uuid::now_v7();
    let inserted_count = diesel::insert_into(alerts::table)
        .values((alerts::id.eq(alert_id), alert))
        .on_conflict(alerts::alert_key)
        .do_nothing()
        .execute(connection)?;
    if inserted_count == 0 {
        return Ok(());
    }

    // Inserting in key order visits each index page once.
    let user_ids: Vec<Uuid> = diesel::sql_query(format!(
        "INSERT INTO notifications (user_id, alert_id)
        SELECT u.id, $2 FROM {}
            AND u.email_verified_at IS NOT NULL AND u.deleted_at IS NULL
            AND $3 <> ALL (u.muted_kinds)
        ORDER BY u.id
        RETURNING user_id",
        audience.get_sql()
    ))
    .bind::<sql_types::Uuid, _>(alert.election_id)
    .bind::<sql_types::Uuid, _>(alert_id)
    .bind::<Text, _>(alert.kind)
    .load::<Recipient>(connection)?
    .into_iter()
    .map(|recipient| recipient.user_id)
    .collect();
    state.push_gateway.send(connection, &user_ids, alert)
}
