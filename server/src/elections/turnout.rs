use diesel::prelude::*;
use diesel::sql_types::{self, BigInt, Integer};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::ElectionRecord;
use crate::db::Statement;

/// The shard of `turnout_shards` that the current connection writes.
pub const SHARD_SQL: &str = "pg_backend_pid() % 64";

/// One row with the columns of [`TurnoutCounts`], for the election `e`.
pub const TURNOUT_COUNTS_SQL: &str = "
    SELECT e.eligible_count,
           coalesce(sum(ballot_count), 0) AS ballot_count,
           coalesce(sum(late_registration_count), 0) AS late_registration_count
    FROM turnout_shards WHERE election_id = e.id";

#[derive(Clone, Copy, QueryableByName)]
pub struct TurnoutCounts {
    #[diesel(sql_type = Integer)]
    eligible_count: i32,
    #[diesel(sql_type = BigInt)]
    ballot_count: i64,
    #[diesel(sql_type = BigInt)]
    late_registration_count: i64,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Turnout {
    pub ballot_count: i64,
    /// The size of the voter roll at opening.
    pub eligible_count: i64,
    pub late_registration_count: i64,
    /// Of `eligibleCount` plus `lateRegistrationCount`, to one decimal.
    pub percent: f64,
}

impl From<TurnoutCounts> for Turnout {
    fn from(counts: TurnoutCounts) -> Self {
        let eligible_count = i64::from(counts.eligible_count);
        let voter_count = eligible_count + counts.late_registration_count;
        Self {
            ballot_count: counts.ballot_count,
            eligible_count,
            late_registration_count: counts.late_registration_count,
            percent: compute_percent(counts.ballot_count, voter_count),
        }
    }
}

/// Rounds half up to one decimal. Returns 0 when `whole` is 0.
pub fn compute_percent(part: i64, whole: i64) -> f64 {
    let tenths = (part * 2000 + whole).checked_div(whole * 2).unwrap_or(0);
    tenths as f64 / 10.0
}

pub fn load_turnout(
    connection: &mut PgConnection,
    election: &ElectionRecord,
) -> QueryResult<Turnout> {
    Statement::new(format!(
        "SELECT t.* FROM elections e, LATERAL ({TURNOUT_COUNTS_SQL}) t WHERE e.id = $1"
    ))
    .bind::<sql_types::Uuid, _>(election.id)
    .get_result::<TurnoutCounts>(connection)
    .map(Turnout::from)
}

/// Leaves a closed election with one shard, so that reading its turnout reads one row.
pub(super) fn merge_turnout_shards(
    connection: &mut PgConnection,
    election_id: Uuid,
) -> QueryResult<()> {
    Statement::new(
        "WITH shards AS (DELETE FROM turnout_shards WHERE election_id = $1 RETURNING *)
         INSERT INTO turnout_shards (election_id, shard, ballot_count, late_registration_count)
         SELECT election_id, -1, sum(ballot_count), sum(late_registration_count)
         FROM shards GROUP BY election_id",
    )
    .bind::<sql_types::Uuid, _>(election_id)
    .execute(connection)
    .map(drop)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn rounds_half_up_to_one_decimal() {
        assert_eq!(compute_percent(1, 16), 6.3);
        assert_eq!(compute_percent(1, 3), 33.3);
        assert_eq!(compute_percent(2, 3), 66.7);
    }

    #[test]
    fn gives_zero_for_an_empty_roll() {
        assert_eq!(compute_percent(0, 0), 0.0);
    }
}
