//! A new account is not a new voter.
//!
//! When a student gives up an address or a student ID, each open election keeps their voter keys:
//! HMACs of the address's local part and of the ID. Whoever appears with either inherits their state.

use std::collections::HashSet;

use diesel::prelude::*;
use diesel::sql_types::{self, Array, Bool, Bytea, Text};
use uuid::Uuid;

use super::find_open_elections;
use super::keys::{VoterKeys, load_voter_keys};
use crate::keys::BallotKeys;

/// Per election and voter. Without it, a voter could enter one student ID after another, and the
/// owner of each would inherit "Already voted".
const MAX_SELF_ENTERED_ID_COUNT: usize = 3;

/// The voter of the key `k`. A join is quadratic when the statistics predate the election.
const VOTER_ID_SQL: &str =
    "(SELECT voter_id FROM voter_roll WHERE (election_id, user_id) = (k.election_id, k.user_id))";

/// Fixes the students' state in every open election, also where they are not on the roll, and stores
/// their voter keys. Call it before their address, student ID or roster entry changes.
pub fn record_tombstones(
    connection: &mut PgConnection,
    keys: &BallotKeys,
    user_ids: &[Uuid],
) -> QueryResult<()> {
    let election_ids = find_open_elections(connection)?;
    if election_ids.is_empty() {
        return Ok(());
    }
    let voter_keys = load_voter_keys(connection, keys, user_ids)?;
    diesel::sql_query(format!(
        "WITH tombstones AS (
             SELECT * FROM unnest($1) AS e (election_id), unnest($2, $3, $4) AS k (user_id, voter_key, kind)
         ), ineligible_entries AS (
             INSERT INTO voter_roll (election_id, user_id, voter_id, is_eligible)
             SELECT DISTINCT election_id, user_id, user_id, false FROM tombstones
             ON CONFLICT DO NOTHING
         ), voters_at_limit AS (
             SELECT k.election_id, {VOTER_ID_SQL} FROM voter_keys k
             WHERE k.election_id = ANY ($1) AND k.kind = 'selfEnteredId'
             GROUP BY 1, 2 HAVING count(DISTINCT k.voter_key) >= {MAX_SELF_ENTERED_ID_COUNT}
         )
         INSERT INTO voter_keys (election_id, user_id, voter_key, kind)
         SELECT election_id, user_id, voter_key, kind FROM tombstones k
         WHERE kind <> 'selfEnteredId'
            OR (election_id, coalesce({VOTER_ID_SQL}, user_id)) NOT IN (TABLE voters_at_limit)
         ON CONFLICT (election_id, user_id, voter_key) DO UPDATE SET kind = excluded.kind",
    ))
    .bind::<Array<sql_types::Uuid>, _>(election_ids)
    .bind::<Array<sql_types::Uuid>, _>(voter_keys.user_ids)
    .bind::<Array<Bytea>, _>(voter_keys.keys)
    .bind::<Array<Text>, _>(voter_keys.kinds)
    .execute(connection)
    .map(drop)
}

#[derive(QueryableByName)]
struct Inheritance {
    #[diesel(sql_type = sql_types::Uuid)]
    election_id: Uuid,
    #[diesel(sql_type = sql_types::Uuid)]
    successor_id: Uuid,
    #[diesel(sql_type = sql_types::Uuid)]
    voter_id: Uuid,
}

pub(super) fn inherit_states(
    connection: &mut PgConnection,
    keys: &BallotKeys,
    election_ids: &[Uuid],
    user_ids: &[Uuid],
) -> QueryResult<()> {
    let voter_keys = load_voter_keys(connection, keys, user_ids)?;
    let mut inheritances = find_inheritances(connection, election_ids, voter_keys)?;

    // The best match wins. Two successors come from one roster, which lists them as separate students.
    let mut matched = HashSet::new();
    inheritances.retain(|inheritance| {
        let successor = (inheritance.election_id, inheritance.successor_id);
        let voter = (inheritance.election_id, inheritance.voter_id);
        !matched.contains(&successor) && matched.insert(voter) && matched.insert(successor)
    });
    if inheritances.is_empty() {
        return Ok(());
    }

    let collect_ids =
        |get_id: fn(&Inheritance) -> Uuid| inheritances.iter().map(get_id).collect::<Vec<_>>();
    // A successor who has an entry already keeps it, unless only the earlier voter has voted.
    diesel::sql_query(
        "INSERT INTO voter_roll AS r (election_id, user_id, voter_id, is_eligible)
         SELECT i.election_id, i.successor_id, i.voter_id, earlier.is_eligible
         FROM unnest($1, $2, $3) AS i (election_id, successor_id, voter_id)
         JOIN voter_roll earlier ON earlier.election_id = i.election_id AND earlier.user_id = i.voter_id
         ON CONFLICT (election_id, user_id) DO UPDATE
         SET voter_id = excluded.voter_id, is_eligible = excluded.is_eligible,
             own_is_eligible = CASE WHEN r.voter_id = r.user_id THEN r.is_eligible ELSE r.own_is_eligible END
         WHERE EXISTS (SELECT FROM participations WHERE (election_id, user_id) = (r.election_id, excluded.voter_id))
           AND NOT EXISTS (SELECT FROM participations WHERE (election_id, user_id) = (r.election_id, r.voter_id))",
    )
    .bind::<Array<sql_types::Uuid>, _>(collect_ids(|inheritance| inheritance.election_id))
    .bind::<Array<sql_types::Uuid>, _>(collect_ids(|inheritance| inheritance.successor_id))
    .bind::<Array<sql_types::Uuid>, _>(collect_ids(|inheritance| inheritance.voter_id))
    .execute(connection)
    .map(drop)
}

/// Returns the best matches first: a voter who has voted, then a match by the trusted key. A voter
/// whom the roster still lists is a separate student, and no match. So is a voter with a listed
/// successor, unless the match is a roster ID that this successor never had.
fn find_inheritances(
    connection: &mut PgConnection,
    election_ids: &[Uuid],
    voter_keys: VoterKeys,
) -> QueryResult<Vec<Inheritance>> {
    diesel::sql_query(
        "SELECT k.election_id, successor.id AS successor_id, r.voter_id
         FROM unnest($2, $3, $4) AS successor (id, voter_key, is_trusted)
         JOIN voter_keys k ON k.election_id = ANY ($1) AND k.voter_key = successor.voter_key
         JOIN voter_roll r ON (r.election_id, r.user_id) = (k.election_id, k.user_id)
         JOIN users voter ON voter.id = r.voter_id
         LEFT JOIN participations p ON (p.election_id, p.user_id) = (r.election_id, r.voter_id)
         WHERE successor.id NOT IN (r.user_id, r.voter_id) AND NOT voter.is_listed AND NOT EXISTS (
             SELECT FROM voter_roll other JOIN users u ON u.id = other.user_id
             WHERE (other.election_id, other.voter_id) = (r.election_id, r.voter_id)
               AND other.voter_id <> other.user_id AND u.is_listed
               AND (k.kind <> 'rosterId' OR NOT successor.is_trusted OR EXISTS (
                   SELECT FROM voter_keys
                   WHERE (election_id, voter_key, user_id) = (k.election_id, k.voter_key, other.user_id)
               ))
         )
         ORDER BY p.user_id IS NULL, NOT successor.is_trusted",
    )
    .bind::<Array<sql_types::Uuid>, _>(election_ids)
    .bind::<Array<sql_types::Uuid>, _>(voter_keys.user_ids)
    .bind::<Array<Bytea>, _>(voter_keys.keys)
    .bind::<Array<Bool>, _>(voter_keys.are_trusted)
    .load(connection)
}
