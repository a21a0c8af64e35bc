//! Turnout by hour and by group. It reads participations and the voter roll, never ballots.

use std::time::{Duration, Instant};

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel::sql_types::{BigInt, Nullable, Text, Timestamptz};
use quick_cache::sync::Cache;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::elections::model::ElectionRecord;
use crate::elections::turnout::{compute_percent, load_turnout};
use crate::state::AppState;

/// The turnout of a smaller group comes close to showing whether one student voted.
const MIN_GROUP_SIZE: i64 = 10;

const CACHED_ELECTION_COUNT: usize = 64;
const CACHE_MAX_AGE: Duration = Duration::from_secs(60);

const HOURS_SQL: &str = "
    SELECT date_trunc('hour', voted_at, $2) AS hour, count(*) AS ballot_count
    FROM participations WHERE election_id = $1
    GROUP BY 1 ORDER BY 1";

/// Every participation has a roll entry, so `FULL JOIN` gives the rows of a `LEFT JOIN`. It rules out
/// the quadratic nested loop that PostgreSQL picks for an election that its statistics do not know.
const GROUPS_SQL: &str = "
    SELECT
        CASE WHEN GROUPING(r.class_year) = 0 THEN 'classYear'
             WHEN GROUPING(r.department) = 0 THEN 'department'
             ELSE 'hall' END AS dimension,
        coalesce(r.class_year::text, r.department, r.residence_hall) AS label,
        count(r.user_id) AS eligible_count,
        count(p.user_id) AS ballot_count
    FROM (SELECT * FROM voter_roll WHERE election_id = $1 AND is_eligible AND user_id = voter_id) r
    FULL JOIN (SELECT user_id FROM participations WHERE election_id = $1) p ON p.user_id = r.voter_id
    GROUP BY GROUPING SETS (r.class_year, r.department, r.residence_hall)
    ORDER BY label";

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TurnoutBreakdown {
    /// Oldest first. Hours without a ballot are omitted.
    by_hour: Vec<HourTurnout>,
    by_class_year: Vec<GroupTurnout>,
    by_department: Vec<GroupTurnout>,
    by_hall: Vec<GroupTurnout>,
}

#[derive(Clone, Serialize, Deserialize, ToSchema, QueryableByName)]
#[serde(rename_all = "camelCase")]
struct HourTurnout {
    /// The start of an hour of campus time.
    #[diesel(sql_type = Timestamptz)]
    hour: DateTime<Utc>,
    #[diesel(sql_type = BigInt)]
    ballot_count: i64,
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct GroupTurnout {
    /// Null for the students without a value, and for the combined group.
    #[schema(required)]
    label: Option<String>,
    /// The groups of under 10 students, and the next smallest if those add up to under 10.
    is_combined: bool,
    eligible_count: i64,
    ballot_count: i64,
    percent: f64,
}

#[derive(QueryableByName)]
struct GroupRow {
    #[diesel(sql_type = Text)]
    dimension: String,
    #[diesel(sql_type = Nullable<Text>)]
    label: Option<String>,
    #[diesel(sql_type = BigInt)]
    eligible_count: i64,
    #[diesel(sql_type = BigInt)]
    ballot_count: i64,
}

pub(super) fn compute_turnout_breakdown(
    connection: &mut PgConnection,
    state: &AppState,
    election_id: Uuid,
) -> QueryResult<TurnoutBreakdown> {
    let by_hour = diesel::sql_query(HOURS_SQL)
        .bind::<diesel::sql_types::Uuid, _>(election_id)
        .bind::<Text, _>(state.config.campus_time_zone.name())
        .load(connection)?;
    let rows: Vec<GroupRow> = diesel::sql_query(GROUPS_SQL)
        .bind::<diesel::sql_types::Uuid, _>(election_id)
        .load(connection)?;
    let list_groups = |dimension: &str| {
        combine_small_groups(
            rows.iter()
                .filter(|row| row.dimension == dimension)
                .collect(),
        )
    };
    Ok(TurnoutBreakdown {
        by_hour,
        by_class_year: list_groups("classYear"),
        by_department: list_groups("department"),
        by_hall: list_groups("hall"),
    })
}

fn combine_small_groups(rows: Vec<&GroupRow>) -> Vec<GroupTurnout> {
    let (mut small_rows, mut large_rows): (Vec<_>, Vec<_>) = rows
        .into_iter()
        .partition(|row| row.eligible_count < MIN_GROUP_SIZE);
    // Omitting a combined group that is itself small would not hide it: subtraction from the total
    // gives its figures.
    let combined_size: i64 = small_rows.iter().map(|row| row.eligible_count).sum();
    if (1..MIN_GROUP_SIZE).contains(&combined_size)
        && let Some(index) =
            (0..large_rows.len()).min_by_key(|&index| large_rows[index].eligible_count)
    {
        small_rows.push(large_rows.remove(index));
    }

    let mut groups: Vec<_> = large_rows
        .into_iter()
        .map(|row| GroupTurnout {
            label: row.label.clone(),
            ..sum_groups(&[row])
        })
        .collect();
    if !small_rows.is_empty() {
        groups.push(GroupTurnout {
            is_combined: true,
            ..sum_groups(&small_rows)
        });
    }
    groups
}

fn sum_groups(rows: &[&GroupRow]) -> GroupTurnout {
    let eligible_count = rows.iter().map(|row| row.eligible_count).sum();
    let ballot_count = rows.iter().map(|row| row.ballot_count).sum();
    GroupTurnout {
        label: None,
        is_combined: false,
        eligible_count,
        ballot_count,
        percent: compute_percent(ballot_count, eligible_count),
    }
}

/// Breakdowns of open elections. Computing one scans the voter roll, so it is reused for up to a
/// minute, while ballots and late registrations have grown by under 1%.
pub struct TurnoutBreakdownCache(Cache<Uuid, CachedBreakdown>);

#[derive(Clone)]
struct CachedBreakdown {
    breakdown: TurnoutBreakdown,
    change_count: i64,
    computed_at: Instant,
}

impl Default for TurnoutBreakdownCache {
    fn default() -> Self {
        Self(Cache::new(CACHED_ELECTION_COUNT))
    }
}

pub(super) fn load_open_turnout_breakdown(
    connection: &mut PgConnection,
    state: &AppState,
    election: &ElectionRecord,
) -> QueryResult<TurnoutBreakdown> {
    let cache = &state.turnout_breakdown_cache.0;
    let turnout = load_turnout(connection, election)?;
    let change_count = turnout.ballot_count + turnout.late_registration_count;
    if let Some(cached) = cache.get(&election.id)
        && cached.computed_at.elapsed() < CACHE_MAX_AGE
        && change_count * 100 < cached.change_count * 101
    {
        return Ok(cached.breakdown);
    }
    let breakdown = compute_turnout_breakdown(connection, state, election.id)?;
    let cached = CachedBreakdown {
        breakdown: breakdown.clone(),
        change_count,
        computed_at: Instant::now(),
    };
    cache.insert(election.id, cached);
    Ok(breakdown)
}
