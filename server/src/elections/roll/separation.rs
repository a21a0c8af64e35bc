//! Undoes an inheritance once the roster lists the accounts as separate students.

use std::collections::HashMap;

use diesel::prelude::*;
use diesel::sql_types::{self, Array, Bool, Nullable};
use uuid::Uuid;

use super::keys::{KeyKind, load_voter_keys};
use crate::db::locks::{Lock, lock_exclusive};
use crate::elections::eligibility::MATCHES_FILTERS_SQL;
use crate::keys::BallotKeys;
use crate::schema::{participations, voter_keys};

/// The accounts that have one `voter_id` in an election, of which the roster lists at least two.
#[derive(QueryableByName)]
struct SharedVoter {
    #[diesel(sql_type = sql_types::Uuid)]
    election_id: Uuid,
    #[diesel(sql_type = sql_types::Uuid)]
    voter_id: Uuid,
    #[diesel(sql_type = Array<sql_types::Uuid>)]
    listed_ids: Vec<Uuid>,
    #[diesel(sql_type = Array<sql_types::Uuid>)]
    account_ids: Vec<Uuid>,
}

/// Makes each listed student a voter of their own. Returns an election id for each late registration
/// that results.
pub fn separate_listed_students(
    connection: &mut PgConnection,
    keys: &BallotKeys,
    election_ids: &[Uuid],
) -> QueryResult<Vec<Uuid>> {
    let mut late_election_ids = Vec::new();
    for voter in find_shared_voters(connection, election_ids)? {
        // A ballot in flight would be stored under the shared `voter_id`.
        lock_exclusive(connection, Lock::Election(voter.election_id))?;
        let owners = find_account_owners(connection, keys, &voter)?;
        let keeper_id = owners.get(&voter.voter_id).or(voter.listed_ids.first());
        for &owner_id in voter.listed_ids.iter().filter(|&id| Some(id) != keeper_id) {
            let mut account_ids = voter.account_ids.clone();
            account_ids.retain(|id| owners.get(id) == Some(&owner_id));
            if separate_student(connection, &voter, owner_id, &account_ids)? {
                late_election_ids.push(voter.election_id);
            }
        }
    }
    Ok(late_election_ids)
}

fn find_shared_voters(
    connection: &mut PgConnection,
    election_ids: &[Uuid],
) -> QueryResult<Vec<SharedVoter>> {
    diesel::sql_query(
        "WITH successors AS (
             SELECT election_id, voter_id, user_id FROM voter_roll
             WHERE election_id = ANY ($1) AND voter_id <> user_id
         ), accounts AS (
             TABLE successors UNION SELECT election_id, voter_id, voter_id FROM successors
         )
         SELECT election_id, voter_id, array_agg(u.id) AS account_ids,
                array_agg(u.id ORDER BY u.created_at) FILTER (WHERE u.is_listed) AS listed_ids
         FROM accounts JOIN users u ON u.id = user_id
         GROUP BY election_id, voter_id HAVING count(*) FILTER (WHERE u.is_listed) > 1",
    )
    .bind::<Array<sql_types::Uuid>, _>(election_ids)
    .load(connection)
}

/// Maps a listed account to itself, and any other to the listed one that has its strongest key.
fn find_account_owners(
    connection: &mut PgConnection,
    keys: &BallotKeys,
    voter: &SharedVoter,
) -> QueryResult<HashMap<Uuid, Uuid>> {
    let listed_keys = load_voter_keys(connection, keys, &voter.listed_ids)?;
    let mut tombstones: Vec<(KeyKind, Uuid, Vec<u8>)> = voter_keys::table
        .filter(voter_keys::election_id.eq(voter.election_id))
        .filter(voter_keys::voter_key.eq_any(&listed_keys.keys))
        .filter(voter_keys::user_id.eq_any(&voter.account_ids))
        .select((voter_keys::kind, voter_keys::user_id, voter_keys::voter_key))
        .load(connection)?;
    tombstones.sort();

    let mut owners: HashMap<_, _> = voter.listed_ids.iter().map(|&id| (id, id)).collect();
    for (_, account_id, key) in tombstones {
        if let Some(owner_id) = listed_keys.find_user(&key) {
            owners.entry(account_id).or_insert(owner_id);
        }
    }
    Ok(owners)
}

#[derive(QueryableByName)]
struct OwnState {
    /// Null unless the student had a roll entry before the inheritance.
    #[diesel(sql_type = Nullable<Bool>)]
    own_is_eligible: Option<bool>,
    #[diesel(sql_type = Bool)]
    matches_filters: bool,
}

/// Moves `account_ids`, and a ballot that one of them cast, to the listed student `owner_id`. Returns whether
/// the student is a late registration.
fn separate_student(
    connection: &mut PgConnection,
    voter: &SharedVoter,
    owner_id: Uuid,
    account_ids: &[Uuid],
) -> QueryResult<bool> {
    let moved_count =
        diesel::update(participations::table.find((voter.election_id, voter.voter_id)))
            .filter(participations::successor_id.eq_any(account_ids))
            .set(participations::user_id.eq(owner_id))
            .execute(connection)?;
    let state: OwnState = diesel::sql_query(format!(
        "SELECT r.own_is_eligible, {MATCHES_FILTERS_SQL} IS TRUE AS matches_filters
         FROM elections e, users u, voter_roll r
         WHERE e.id = $1 AND u.id = $2 AND (r.election_id, r.user_id) = ($1, $2)"
    ))
    .bind::<sql_types::Uuid, _>(voter.election_id)
    .bind::<sql_types::Uuid, _>(owner_id)
    .get_result(connection)?;

    // Turnout must divide by everyone who has voted, also outside the filters.
    let is_eligible = moved_count > 0 || state.own_is_eligible.unwrap_or(state.matches_filters);
    diesel::sql_query(
        "UPDATE voter_roll r
         SET voter_id = u.id, is_eligible = $4, own_is_eligible = NULL,
             class_year = u.class_year, department = u.department, residence_hall = u.residence_hall
         FROM users u WHERE r.election_id = $1 AND u.id = $2 AND r.user_id = ANY ($3)",
    )
    .bind::<sql_types::Uuid, _>(voter.election_id)
    .bind::<sql_types::Uuid, _>(owner_id)
    .bind::<Array<sql_types::Uuid>, _>(account_ids)
    .bind::<Bool, _>(is_eligible)
    .execute(connection)?;
    Ok(is_eligible && state.own_is_eligible != Some(true))
}
