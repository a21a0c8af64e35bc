use chrono::{DateTime, Utc};
use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use diesel::prelude::*;
use diesel::sql_types::Text;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::db::{clock_timestamp, impl_text_enum};
use crate::schema::{election_updates, elections};

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow,
)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text)]
pub enum ElectionType {
    StudentGovernment,
    ClassRep,
    ClubLeadership,
    Department,
    ResidenceHall,
    Initiative,
}
impl_text_enum!(ElectionType);

/// Ordered by lifecycle.
#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Serialize,
    Deserialize,
    ToSchema,
    AsExpression,
    FromSqlRow,
)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text)]
pub enum ElectionStatus {
    Draft,
    Scheduled,
    Open,
    Closed,
    Certified,
}
impl_text_enum!(ElectionStatus);

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow,
)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text)]
pub enum ResultsVisibility {
    Live,
    AfterClose,
}
impl_text_enum!(ResultsVisibility);

/// The share of Yes and No votes that Yes needs. 1/2 means more than half; any other share means at
/// least that share.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, Queryable)]
pub struct PassThreshold {
    pub numerator: i32,
    pub denominator: i32,
}

/// An election's row without its long texts, which are in [`super::content::ElectionContent`].
#[derive(Clone, Queryable, Selectable)]
#[diesel(table_name = elections)]
pub struct ElectionRecord {
    pub id: Uuid,
    pub title: String,
    pub election_type: ElectionType,
    pub status: ElectionStatus,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
    pub results_visibility: ResultsVisibility,
    pub class_years: Vec<i32>,
    pub departments: Vec<String>,
    pub halls: Vec<String>,
    pub has_member_list: bool,
    #[diesel(select_expression = (
        elections::pass_numerator.assume_not_null(),
        elections::pass_denominator.assume_not_null(),
    ).nullable())]
    pub pass_threshold: Option<PassThreshold>,
    pub minimum_turnout_percent: Option<i32>,
    pub eligible_count: i32,
    pub order_salt: Option<Uuid>,
    pub opened_at: Option<DateTime<Utc>>,
    pub counted_at: Option<DateTime<Utc>>,
    pub version: i32,
    pub created_by: Uuid,
    pub updated_at: DateTime<Utc>,
    /// The database's clock when the row was read.
    #[diesel(select_expression = clock_timestamp())]
    pub loaded_at: DateTime<Utc>,
}

/// The status may be stale. Request handlers use [`super::current::run_with_election`].
pub fn load_election(connection: &mut PgConnection, id: Uuid) -> QueryResult<ElectionRecord> {
    elections::table
        .find(id)
        .select(ElectionRecord::as_select())
        .get_result(connection)
}

#[derive(Clone, Serialize, ToSchema, Queryable, Selectable)]
#[serde(rename_all = "camelCase")]
#[diesel(table_name = election_updates)]
pub struct ElectionUpdate {
    pub id: Uuid,
    pub election_id: Uuid,
    pub body: String,
    pub posted_at: DateTime<Utc>,
}
