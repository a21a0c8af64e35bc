//! Voter rolls. Every function here needs `Lock::VoterRolls`.

mod keys;
mod separation;
mod tombstones;

pub use tombstones::record_tombstones;

use diesel::prelude::*;
use diesel::sql_types::{self, Array};
use uuid::Uuid;

use super::current::ElectionId;
use super::eligibility::{IS_STUDENT_SQL, MATCHES_FILTERS_SQL};
use super::model::ElectionStatus;
use super::turnout::SHARD_SQL;
use crate::keys::BallotKeys;
use crate::live::{Channel, notify_instances};
use crate::schema::{elections, voter_keys, voter_roll};

/// Adds the students `u` that match the elections `e`, among those that `condition_sql` selects.
fn build_roll_insert_sql(condition_sql: &str) -> String {
    format!(
        "INSERT INTO voter_roll
             (election_id, user_id, voter_id, is_eligible, class_year, department, residence_hall)
         SELECT e.id, u.id, u.id, true, u.class_year, u.department, u.residence_hall
         FROM elections e, users u
         WHERE {condition_sql} AND {IS_STUDENT_SQL} AND {MATCHES_FILTERS_SQL}
         ORDER BY e.id, u.id"
    )
}

/// Writes the roll of an election that is opening, and returns its size.
pub(super) fn write_voter_roll(
    connection: &mut PgConnection,
    election_id: Uuid,
) -> QueryResult<i32> {
    let row_count = diesel::sql_query(build_roll_insert_sql("e.id = $1"))
        .bind::<sql_types::Uuid, _>(election_id)
        .execute(connection)?;
    Ok(row_count as i32)
}

/// Enters new students into the open elections. A student who matches a tombstone inherits its state.
/// Any other is a late registration where the filters match.
pub fn register_students(
    connection: &mut PgConnection,
    keys: &BallotKeys,
    user_ids: &[Uuid],
) -> QueryResult<()> {
    let election_ids = find_open_elections(connection)?;
    if election_ids.is_empty() {
        return Ok(());
    }
    tombstones::inherit_states(connection, keys, &election_ids, user_ids)?;
    let late_election_ids = insert_late_entries(connection, &election_ids, user_ids)?;
    count_late_registrations(connection, &late_election_ids)
}

/// Like [`register_students`], and separates any listed students who share one vote. It needs the lock
/// exclusively.
pub fn register_roster_students(
    connection: &mut PgConnection,
    keys: &BallotKeys,
    user_ids: &[Uuid],
) -> QueryResult<()> {
    let election_ids = find_open_elections(connection)?;
    if election_ids.is_empty() {
        return Ok(());
    }
    tombstones::inherit_states(connection, keys, &election_ids, user_ids)?;
    let late_election_ids = [
        separation::separate_listed_students(connection, keys, &election_ids)?,
        insert_late_entries(connection, &election_ids, user_ids)?,
    ];
    // Counted last: separation waits for ballots in flight, which could wait for a locked shard.
    count_late_registrations(connection, &late_election_ids.concat())
}

/// Returns the election id of each new entry.
fn insert_late_entries(
    connection: &mut PgConnection,
    election_ids: &[Uuid],
    user_ids: &[Uuid],
) -> QueryResult<Vec<Uuid>> {
    let insert_sql = build_roll_insert_sql("e.id = ANY ($1) AND u.id = ANY ($2)");
    let rows: Vec<ElectionId> = diesel::sql_query(format!(
        "{insert_sql} ON CONFLICT DO NOTHING RETURNING election_id AS id"
    ))
    .bind::<Array<sql_types::Uuid>, _>(election_ids)
    .bind::<Array<sql_types::Uuid>, _>(user_ids)
    .load(connection)?;
    Ok(rows.into_iter().map(|row| row.id).collect())
}

/// `election_ids` has an element for each late registration.
fn count_late_registrations(
    connection: &mut PgConnection,
    election_ids: &[Uuid],
) -> QueryResult<()> {
    // Sorting by election makes concurrent registrations lock their shards in the same order.
    let rows: Vec<ElectionId> = diesel::sql_query(format!(
        "INSERT INTO turnout_shards AS s (election_id, shard, late_registration_count)
         SELECT election_id, {SHARD_SQL}, count(*) FROM unnest($1) AS late (election_id)
         GROUP BY election_id ORDER BY election_id
         ON CONFLICT (election_id, shard) DO UPDATE
         SET late_registration_count = s.late_registration_count + excluded.late_registration_count
         RETURNING election_id AS id"
    ))
    .bind::<Array<sql_types::Uuid>, _>(election_ids)
    .load(connection)?;
    rows.into_iter()
        .try_for_each(|row| notify_instances(connection, Channel::RoomChanged, row.id))
}

/// Erases what a closing election kept only to recognize a returning student.
pub(super) fn erase_voter_keys(
    connection: &mut PgConnection,
    election_id: Uuid,
) -> QueryResult<()> {
    diesel::delete(voter_keys::table.filter(voter_keys::election_id.eq(election_id)))
        .execute(connection)?;
    diesel::delete(voter_roll::table)
        .filter(voter_roll::election_id.eq(election_id))
        .filter(voter_roll::is_eligible.eq(false))
        .execute(connection)
        .map(drop)
}

fn find_open_elections(connection: &mut PgConnection) -> QueryResult<Vec<Uuid>> {
    elections::table
        .filter(elections::status.eq(ElectionStatus::Open))
        .select(elections::id)
        .load(connection)
}
