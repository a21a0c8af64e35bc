//! The election lists of students and of officers.

use actix_web::get;
use actix_web::web::{Json, Query};
use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel::sql_types::{self, BigInt, Bool, Integer, Nullable, Timestamptz};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::current::{DUE_ELECTIONS_SQL, run_due_transitions};
use super::summary::{ElectionSummary, SummaryRow, build_summary_sql};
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

#[derive(QueryableByName)]
struct PageRow {
    #[diesel(embed)]
    summary: SummaryRow,
    #[diesel(embed)]
    sort_key: SortKey,
}

#[derive(QueryableByName)]
struct CountsRow {
    #[diesel(embed)]
    counts: SegmentCounts,
    /// Read with the counts, which saves the most frequent request a round trip.
    #[diesel(sql_type = Bool)]
    is_transition_due: bool,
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
    loop {
        let page = state.run_query(move |connection, _| {
            let CountsRow {
                counts,
                is_transition_due,
            } = count_segments(connection, user.id)?;
            if is_transition_due {
                return Ok(None);
            }
            let rows = load_segment_rows(connection, user.id, segment, cursor)?;
            let (items, next_cursor) = create_page(rows);
            Ok(Some(ElectionPage {
                items,
                next_cursor,
                counts,
            }))
        });
        match page.await? {
            Some(page) => return Ok(Json(page)),
            None => run_due_transitions(&state).await?,
        }
    }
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
        let (items, next_cursor) = create_page(load_managed_rows(connection, &user, cursor)?);
        Ok(ManagedElectionPage { items, next_cursor })
    });
    page.await.map(Json)
}

fn create_page(mut rows: Vec<PageRow>) -> (Vec<ElectionSummary>, Option<String>) {
    let next_cursor = finish_page(&mut rows, |row| row.sort_key);
    (
        rows.into_iter().map(|row| row.summary.into()).collect(),
        next_cursor,
    )
}

/// `source_sql` selects the columns of `elections`, with `rank` and `time`. The page is cut before it
/// is joined to the caller's state.
fn build_page_statement(source_sql: &str, order_sql: &str, user_id: Uuid) -> Statement<'static> {
    let page_sql = format!("({source_sql} ORDER BY {order_sql} LIMIT {PAGE_QUERY_LIMIT})");
    let summary_sql = build_summary_sql(&page_sql, ", rank, time");
    Statement::new(format!("{summary_sql} ORDER BY {order_sql}"))
        .bind::<sql_types::Uuid, _>(user_id)
}

fn load_segment_rows(
    connection: &mut PgConnection,
    user_id: Uuid,
    segment: Option<Segment>,
    cursor: Option<SortKey>,
) -> QueryResult<Vec<PageRow>> {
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
    let source_sql = format!(
        "SELECT *, 0 AS rank, {time} AS time FROM elections
         WHERE {condition} AND ({time}, id) {follows} (coalesce($2, '{first_time}'), $3)"
    );
    build_page_statement(
        &source_sql,
        &format!("time {direction}, id {direction}"),
        user_id,
    )
    .bind::<Nullable<Timestamptz>, _>(cursor.map(|key| key.time))
    .bind::<sql_types::Uuid, _>(cursor.map(|key| key.id).unwrap_or_default())
    .load(connection)
}

fn load_managed_rows(
    connection: &mut PgConnection,
    user: &CurrentUser,
    cursor: Option<SortKey>,
) -> QueryResult<Vec<PageRow>> {
    let source_sql = "
        SELECT * FROM (
            SELECT *, array_position('{certified,draft,scheduled,closed,open}', status) AS rank,
                   ends_at AS time
            FROM elections
            WHERE $2 OR id IN (SELECT election_id FROM election_officers WHERE user_id = $1)
        ) managed
        WHERE $3 IS NULL OR (rank, time, id) < ($3, $4, $5)";
    build_page_statement(source_sql, "rank DESC, time DESC, id DESC", user.id)
        .bind::<Bool, _>(user.role == Role::Admin)
        .bind::<Nullable<Integer>, _>(cursor.map(|key| key.rank))
        .bind::<Nullable<Timestamptz>, _>(cursor.map(|key| key.time))
        .bind::<Nullable<sql_types::Uuid>, _>(cursor.map(|key| key.id))
        .load(connection)
}

fn count_segments(connection: &mut PgConnection, user_id: Uuid) -> QueryResult<CountsRow> {
    Statement::new(format!(
        "SELECT count(*) AS open,
                count(*) FILTER (WHERE r.is_eligible AND p.user_id IS NULL) AS awaiting_vote,
                (SELECT count(*) FROM elections WHERE status = 'scheduled') AS upcoming,
                (SELECT count(*) FROM elections WHERE status IN ('closed', 'certified')) AS closed,
                EXISTS ({DUE_ELECTIONS_SQL}) AS is_transition_due
         FROM elections e {VOTER_JOINS_SQL}
         WHERE e.status = 'open'"
    ))
    .bind::<sql_types::Uuid, _>(user_id)
    .get_result(connection)
}
