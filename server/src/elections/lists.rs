//! The election lists of students and of officers.

use actix_web::get;
use actix_web::web::{Json, Query};
use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel::sql_types::{self, BigInt, Bool, Integer, Nullable, Timestamptz};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::current::run_due_transitions;
use super::summary::{ElectionSummary, load_summary_rows};
use super::voter::VOTER_JOINS_SQL;
use crate::auth::current_user::{CurrentUser, Officer};
use crate::db::Statement;
use crate::error::ApiResult;
use crate::pagination::{PAGE_QUERY_LIMIT, PageQuery, deserialize_cursor_time, finish_page};
use crate::state::SharedState;
use crate::users::model::Role;

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum Segment {
    Open,
    Upcoming,
    Closed,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SegmentQuery {
    /// Without it, the list holds every published election.
    #[param(inline, nullable = false)]
    segment: Option<Segment>,
}

#[derive(Serialize, ToSchema, QueryableByName)]
#[serde(rename_all = "camelCase")]
struct SegmentCounts {
    #[diesel(sql_type = BigInt)]
    open: i64,
    #[diesel(sql_type = BigInt)]
    upcoming: i64,
    #[diesel(sql_type = BigInt)]
    closed: i64,
    /// Open elections in which the caller can still vote.
    #[diesel(sql_type = BigInt)]
    awaiting_vote: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ElectionPage {
    items: Vec<ElectionSummary>,
    #[schema(required)]
    next_cursor: Option<String>,
    counts: SegmentCounts,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ManagedElectionPage {
    items: Vec<ElectionSummary>,
    #[schema(required)]
    next_cursor: Option<String>,
}

#[derive(Clone, Copy, Serialize, Deserialize, QueryableByName)]
struct SortKey {
    #[diesel(sql_type = Integer)]
    rank: i32,
    #[diesel(sql_type = Timestamptz)]
    #[serde(deserialize_with = "deserialize_cursor_time")]
    time: DateTime<Utc>,
    #[diesel(sql_type = sql_types::Uuid)]
    id: Uuid,
}

/// Open elections by nearest end, upcoming ones by nearest start, closed ones by latest end.
#[utoipa::path(params(SegmentQuery, PageQuery), responses((status = 200, body = ElectionPage)))]
#[get("/elections")]
pub(super) async fn list_elections(
    state: SharedState,
    user: CurrentUser,
    filter: Query<SegmentQuery>,
    page: Query<PageQuery>,
) -> ApiResult<Json<ElectionPage>> {
    let cursor = page.decode_cursor()?;
    let segment = filter.segment;
    run_due_transitions(&state).await?;
    let page = state.run_query(move |connection, _| {
        let keys = load_segment_keys(connection, segment, cursor)?;
        let (items, next_cursor) = load_page(connection, user.id, keys)?;
        Ok(ElectionPage {
            items,
            next_cursor,
            counts: count_segments(connection, user.id)?,
        })
    });
    page.await.map(Json)
}

/// The caller's elections, or all for an administrator, with those that need attention first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = ManagedElectionPage)))]
#[get("/manage/elections")]
pub(super) async fn list_managed_elections(
    state: SharedState,
    Officer(user): Officer,
    page: Query<PageQuery>,
) -> ApiResult<Json<ManagedElectionPage>> {
    let cursor = page.decode_cursor()?;
    run_due_transitions(&state).await?;
    let page = state.run_query(move |connection, _| {
        let keys = load_managed_keys(connection, &user, cursor)?;
        let (items, next_cursor) = load_page(connection, user.id, keys)?;
        Ok(ManagedElectionPage { items, next_cursor })
    });
    page.await.map(Json)
}

fn load_page(
    connection: &mut PgConnection,
    user_id: Uuid,
    mut keys: Vec<SortKey>,
) -> QueryResult<(Vec<ElectionSummary>, Option<String>)> {
    let next_cursor = finish_page(&mut keys, |key| *key);
    let ids: Vec<Uuid> = keys.iter().map(|key| key.id).collect();
    let rows = load_summary_rows(connection, user_id, &ids)?;
    Ok((rows.into_iter().map(Into::into).collect(), next_cursor))
}

fn load_segment_keys(
    connection: &mut PgConnection,
    segment: Option<Segment>,
    cursor: Option<SortKey>,
) -> QueryResult<Vec<SortKey>> {
    // Each condition is written as in the partial index that serves it.
    let (condition, time, is_ascending) = match segment {
        Some(Segment::Open) => ("status = 'open'", "ends_at", true),
        Some(Segment::Upcoming) => ("status = 'scheduled'", "starts_at", true),
        Some(Segment::Closed) => ("status IN ('closed', 'certified')", "ends_at", false),
        None => ("status <> 'draft'", "ends_at", false),
    };
    let (direction, follows, first_time) = if is_ascending {
        ("ASC", ">", "-infinity")
    } else {
        ("DESC", "<", "infinity")
    };
    Statement::new(format!(
        "SELECT 0 AS rank, {time} AS time, id FROM elections
         WHERE {condition} AND ({time}, id) {follows} (coalesce($1, '{first_time}'), $2)
         ORDER BY {time} {direction}, id {direction} LIMIT {PAGE_QUERY_LIMIT}"
    ))
    .bind::<Nullable<Timestamptz>, _>(cursor.map(|key| key.time))
    .bind::<sql_types::Uuid, _>(cursor.map(|key| key.id).unwrap_or_default())
    .load(connection)
}

fn load_managed_keys(
    connection: &mut PgConnection,
    user: &CurrentUser,
    cursor: Option<SortKey>,
) -> QueryResult<Vec<SortKey>> {
    Statement::new(format!(
        "SELECT * FROM (
             SELECT array_position('{{certified,draft,scheduled,closed,open}}', status) AS rank,
                    ends_at AS time, id
             FROM elections
             WHERE $1 OR id IN (SELECT election_id FROM election_officers WHERE user_id = $2)
         ) keys
         WHERE $3 IS NULL OR (rank, time, id) < ($3, $4, $5)
         ORDER BY rank DESC, time DESC, id DESC LIMIT {PAGE_QUERY_LIMIT}"
    ))
    .bind::<Bool, _>(user.role == Role::Admin)
    .bind::<sql_types::Uuid, _>(user.id)
    .bind::<Nullable<Integer>, _>(cursor.map(|key| key.rank))
    .bind::<Nullable<Timestamptz>, _>(cursor.map(|key| key.time))
    .bind::<Nullable<sql_types::Uuid>, _>(cursor.map(|key| key.id))
    .load(connection)
}

fn count_segments(connection: &mut PgConnection, user_id: Uuid) -> QueryResult<SegmentCounts> {
    Statement::new(format!(
        "SELECT count(*) AS open,
                count(*) FILTER (WHERE r.is_eligible AND p.user_id IS NULL) AS awaiting_vote,
                (SELECT count(*) FROM elections WHERE status = 'scheduled') AS upcoming,
                (SELECT count(*) FROM elections WHERE status IN ('closed', 'certified')) AS closed
         FROM elections e {VOTER_JOINS_SQL}
         WHERE e.status = 'open'"
    ))
    .bind::<sql_types::Uuid, _>(user_id)
    .get_result(connection)
}
