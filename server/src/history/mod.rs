//! A student's voting record, for the Dashboard.

use actix_web::{get, web::Json};
use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel::sql_types::{self, Bool, Nullable, Text, Timestamptz};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::current_user::CurrentUser;
use crate::db::Statement;
use crate::elections::current::run_due_transitions;
use crate::elections::model::ElectionType;
use crate::elections::turnout::{TURNOUT_COUNTS_SQL, Turnout, TurnoutCounts, compute_percent};
use crate::error::ApiResult;
use crate::http::Routes;
use crate::state::SharedState;

pub fn configure_routes(routes: &mut Routes) {
    routes.service(get_history);
}

#[derive(QueryableByName)]
struct RecordRow {
    #[diesel(sql_type = sql_types::Uuid)]
    election_id: Uuid,
    #[diesel(sql_type = Text)]
    title: String,
    #[diesel(sql_type = Text)]
    election_type: ElectionType,
    #[diesel(sql_type = Bool)]
    is_closed: bool,
    #[diesel(sql_type = Nullable<Timestamptz>)]
    voted_at: Option<DateTime<Utc>>,
    #[diesel(sql_type = Nullable<Text>)]
    receipt_code: Option<String>,
    #[diesel(embed)]
    turnout_counts: TurnoutCounts,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct HistoryItem {
    election_id: Uuid,
    title: String,
    #[serde(rename = "type")]
    election_type: ElectionType,
    voted_at: DateTime<Utc>,
    receipt_code: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct History {
    voted_count: usize,
    /// Closed elections whose roll held the student, who did not vote.
    missed_count: usize,
    /// 0 to 100, with one decimal.
    participation_rate: f64,
    /// Elections voted in since the last missed one, by closing time.
    current_streak: usize,
    longest_streak: usize,
    /// The mean turnout of the closed elections whose roll held the student.
    #[schema(required)]
    average_turnout_percent: Option<f64>,
    /// Newest first.
    items: Vec<HistoryItem>,
}

/// The caller's participation record and receipt codes.
#[utoipa::path(responses((status = 200, body = History)))]
#[get("/me/history")]
async fn get_history(state: SharedState, user: CurrentUser) -> ApiResult<Json<History>> {
    run_due_transitions(&state).await?;
    let rows = state
        .run_query(move |connection, _| Ok(load_record(connection, user.id)?))
        .await?;
    Ok(Json(summarize_record(rows)))
}

/// Returns the elections that the user voted in or missed, by closing time.
fn load_record(connection: &mut PgConnection, user_id: Uuid) -> QueryResult<Vec<RecordRow>> {
    // OFFSET 0 forces one index lookup per election. Given a join, the planner scans every roll.
    Statement::new(format!(
        "SELECT e.id AS election_id, e.title, e.election_type, e.status <> 'open' AS is_closed,
                entry.*, t.*
         FROM elections e, LATERAL (
             SELECT p.voted_at, p.receipt_code
             FROM voter_roll r
             LEFT JOIN participations p ON (p.election_id, p.user_id) = (r.election_id, r.voter_id)
             WHERE (r.election_id, r.user_id) = (e.id, $1) AND r.is_eligible
             OFFSET 0
         ) entry, LATERAL ({TURNOUT_COUNTS_SQL}) t
         WHERE e.status <> 'open' OR entry.voted_at IS NOT NULL
         ORDER BY e.ends_at, e.id"
    ))
    .bind::<sql_types::Uuid, _>(user_id)
    .load(connection)
}

fn summarize_record(rows: Vec<RecordRow>) -> History {
    let election_count = rows.len();
    let average_turnout_percent = compute_average_turnout(&rows);
    let streaks: Vec<usize> = rows
        .split(|row| row.voted_at.is_none())
        .map(<[RecordRow]>::len)
        .collect();
    let mut items: Vec<HistoryItem> = rows.into_iter().filter_map(create_item).collect();
    items.sort_by_key(|item| std::cmp::Reverse(item.voted_at));
    History {
        voted_count: items.len(),
        missed_count: election_count - items.len(),
        participation_rate: compute_percent(items.len() as i64, election_count as i64),
        current_streak: streaks.last().copied().unwrap_or_default(),
        longest_streak: streaks.iter().max().copied().unwrap_or_default(),
        average_turnout_percent,
        items,
    }
}

fn create_item(row: RecordRow) -> Option<HistoryItem> {
    Some(HistoryItem {
        election_id: row.election_id,
        title: row.title,
        election_type: row.election_type,
        voted_at: row.voted_at?,
        receipt_code: row.receipt_code?,
    })
}

fn compute_average_turnout(rows: &[RecordRow]) -> Option<f64> {
    let percents: Vec<f64> = rows
        .iter()
        .filter(|row| row.is_closed)
        .map(|row| Turnout::from(row.turnout_counts).percent)
        .collect();
    if percents.is_empty() {
        return None;
    }
    let mean = percents.iter().sum::<f64>() / percents.len() as f64;
    Some((mean * 10.0).round() / 10.0)
}
