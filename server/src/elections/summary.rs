//! An election as one user sees it in a list.

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel::sql_types::{self, Bool, Integer, Nullable, Text, Timestamptz};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::eligibility::{IS_STUDENT_SQL, MATCHES_FILTERS_SQL};
use super::model::{ElectionStatus, ElectionType, ResultsVisibility};
use super::turnout::{TURNOUT_COUNTS_SQL, Turnout, TurnoutCounts};
use super::voter::{VOTER_JOINS_SQL, VotingState, get_voting_state};
use crate::db::Statement;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ElectionSummary {
    id: Uuid,
    title: String,
    #[serde(rename = "type")]
    election_type: ElectionType,
    status: ElectionStatus,
    starts_at: DateTime<Utc>,
    ends_at: DateTime<Utc>,
    results_visibility: ResultsVisibility,
    question_count: i32,
    /// From the voter roll once the election has opened, and from the profile before.
    is_eligible: bool,
    has_voted: bool,
    voting_state: VotingState,
    /// Null until the election opens.
    #[schema(required)]
    turnout: Option<Turnout>,
}

#[derive(QueryableByName)]
pub struct SummaryRow {
    #[diesel(sql_type = sql_types::Uuid)]
    id: Uuid,
    #[diesel(sql_type = Text)]
    title: String,
    #[diesel(sql_type = Text)]
    election_type: ElectionType,
    #[diesel(sql_type = Text)]
    status: ElectionStatus,
    #[diesel(sql_type = Timestamptz)]
    starts_at: DateTime<Utc>,
    #[diesel(sql_type = Timestamptz)]
    ends_at: DateTime<Utc>,
    #[diesel(sql_type = Text)]
    results_visibility: ResultsVisibility,
    #[diesel(sql_type = Integer)]
    question_count: i32,
    #[diesel(sql_type = Bool)]
    is_eligible: bool,
    #[diesel(sql_type = Nullable<Text>)]
    pub receipt_code: Option<String>,
    #[diesel(embed)]
    turnout_counts: TurnoutCounts,
}

impl From<SummaryRow> for ElectionSummary {
    fn from(row: SummaryRow) -> Self {
        let has_voted = row.receipt_code.is_some();
        Self {
            id: row.id,
            title: row.title,
            election_type: row.election_type,
            status: row.status,
            starts_at: row.starts_at,
            ends_at: row.ends_at,
            results_visibility: row.results_visibility,
            question_count: row.question_count,
            is_eligible: row.is_eligible,
            has_voted,
            voting_state: get_voting_state(row.status, row.is_eligible, has_voted),
            turnout: (row.status >= ElectionStatus::Open).then(|| row.turnout_counts.into()),
        }
    }
}

/// Selects the columns of [`SummaryRow`] for the user `$1`, and `extra_columns_sql`, for each election
/// of `source_sql`, which is a table or a subquery with the columns of `elections`.
pub fn build_summary_sql(source_sql: &str, extra_columns_sql: &str) -> String {
    format!(
        "SELECT e.id, e.title, e.election_type, e.status, e.starts_at, e.ends_at,
                e.results_visibility, e.question_count, p.receipt_code, t.*,
                CASE WHEN e.opened_at IS NOT NULL THEN r.is_eligible IS TRUE ELSE EXISTS (
                    SELECT FROM users u WHERE u.id = $1 AND {IS_STUDENT_SQL} AND {MATCHES_FILTERS_SQL}
                ) END AS is_eligible {extra_columns_sql}
         FROM {source_sql} e {VOTER_JOINS_SQL} CROSS JOIN LATERAL ({TURNOUT_COUNTS_SQL}) t"
    )
}

pub fn load_summary_row(
    connection: &mut PgConnection,
    user_id: Uuid,
    election_id: Uuid,
) -> QueryResult<SummaryRow> {
    Statement::new(build_summary_sql("elections", "") + " WHERE e.id = $2")
        .bind::<sql_types::Uuid, _>(user_id)
        .bind::<sql_types::Uuid, _>(election_id)
        .get_result(connection)
}
