//! An election as one user sees it in a list.

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel::sql_types::{self, Array, Bool, Integer, Nullable, Text, Timestamptz};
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

/// Returns the rows in the order of `election_ids`.
pub fn load_summary_rows(
    connection: &mut PgConnection,
    user_id: Uuid,
    election_ids: &[Uuid],
) -> QueryResult<Vec<SummaryRow>> {
    Statement::new(format!(
        "SELECT e.id, e.title, e.election_type, e.status, e.starts_at, e.ends_at,
                e.results_visibility, e.question_count, p.receipt_code, t.*,
                CASE WHEN e.opened_at IS NOT NULL THEN r.is_eligible IS TRUE ELSE EXISTS (
                    SELECT FROM users u WHERE u.id = $1 AND {IS_STUDENT_SQL} AND {MATCHES_FILTERS_SQL}
                ) END AS is_eligible
         FROM unnest($2) WITH ORDINALITY AS page (id, position)
         JOIN elections e USING (id)
         {VOTER_JOINS_SQL}
         CROSS JOIN LATERAL ({TURNOUT_COUNTS_SQL}) t
         ORDER BY page.position"
    ))
    .bind::<sql_types::Uuid, _>(user_id)
    .bind::<Array<sql_types::Uuid>, _>(election_ids)
    .load(connection)
}
