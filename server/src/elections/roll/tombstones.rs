//! A new account is not a new voter.
//!
//! When a student gives up an address or a student ID, each open election keeps their voter keys:
//! HMACs of the address's local part and of the ID. Whoever appears with either inherits their state.

use std::collections::HashSet;

use diesel::prelude::*;
use diesel::sql_types::{self, Array, Bool, Bytea, Text};
use uuid::Uuid;

use super::find_open_elections;
use crate::elections::eligibility::IS_STUDENT_SQL;
use crate::keys::BallotKeys;
use crate::users::email::get_local_part;

#[derive(QueryableByName)]
struct Student {
    #[diesel(sql_type = sql_types::Uuid)]
    id: Uuid,
    #[diesel(sql_type = Text)]
    email: String,
    #[diesel(sql_type = Text)]
    student_id: String,
    #[diesel(sql_type = Bool)]
    is_listed: bool,
    /// The roster lists another student with the same local part, so it identifies neither.
    #[diesel(sql_type = Bool)]
    shares_local_part: bool,
}

/// Parallel arrays, for `unnest`.
#[derive(Default)]
struct VoterKeys {
    user_ids: Vec<Uuid>,
    keys: Vec<Vec<u8>>,
    /// A roster vouches for the student ID. Without one, only the address has been verified.
    are_trusted: Vec<bool>,
}

impl VoterKeys {
    fn push(&mut self, user_id: Uuid, key: [u8; 32], is_trusted: bool) {
        self.user_ids.push(user_id);
        self.keys.push(key.to_vec());
        self.are_trusted.push(is_trusted);
    }
}

fn load_voter_keys(
    connection: &mut PgConnection,
    keys: &BallotKeys,
    user_ids: &[Uuid],
) -> QueryResult<VoterKeys> {
    let students: Vec<Student> = diesel::sql_query(format!(
        "SELECT u.id, u.email, u.student_id, u.is_listed, u.is_listed AND EXISTS (
             SELECT FROM allowed_domains d
             JOIN users other ON other.email = split_part(u.email, '@', 1) || '@' || d.domain
             WHERE other.id <> u.id AND other.is_listed
         ) AS shares_local_part
         FROM users u WHERE u.id = ANY ($1) AND {IS_STUDENT_SQL}"
    ))
    .bind::<Array<sql_types::Uuid>, _>(user_ids)
    .load(connection)?;

    let hash = |kind: &str, value: &str| {
        keys.voter_key
            .hash_parts(&[kind.as_bytes(), value.as_bytes()])
    };
    let mut voter_keys = VoterKeys::default();
    for student in students {
        let student_id_key = hash("student ID", &student.student_id.to_uppercase());
        voter_keys.push(student.id, student_id_key, student.is_listed);
        if !student.shares_local_part {
            let address_key = hash("local part", get_local_part(&student.email));
            voter_keys.push(student.id, address_key, !student.is_listed);
        }
    }
    Ok(voter_keys)
}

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
    diesel::sql_query(
        "WITH tombstones AS (
             SELECT * FROM unnest($1) AS e (election_id), unnest($2, $3) AS k (user_id, voter_key)
         ), ineligible_entries AS (
             INSERT INTO voter_roll (election_id, user_id, voter_id, is_eligible)
             SELECT DISTINCT election_id, user_id, user_id, false FROM tombstones
             ON CONFLICT DO NOTHING
         )
         INSERT INTO voter_keys (election_id, user_id, voter_key)
         SELECT election_id, user_id, voter_key FROM tombstones
         ON CONFLICT DO NOTHING",
    )
    .bind::<Array<sql_types::Uuid>, _>(election_ids)
    .bind::<Array<sql_types::Uuid>, _>(voter_keys.user_ids)
    .bind::<Array<Bytea>, _>(voter_keys.keys)
    .execute(connection)
    .map(drop)
}

#[derive(QueryableByName)]
struct Inheritance {
    #[diesel(sql_type = sql_types::Uuid)]
    election_id: Uuid,
    #[diesel(sql_type = sql_types::Uuid)]
    heir_id: Uuid,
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

    // The best match wins. Two heirs come from one roster, which lists them as separate students.
    let mut matched = HashSet::new();
    inheritances.retain(|inheritance| {
        let heir = (inheritance.election_id, inheritance.heir_id);
        let voter = (inheritance.election_id, inheritance.voter_id);
        !matched.contains(&heir) && matched.insert(voter) && matched.insert(heir)
    });
    if inheritances.is_empty() {
        return Ok(());
    }

    let collect_ids =
        |get_id: fn(&Inheritance) -> Uuid| inheritances.iter().map(get_id).collect::<Vec<_>>();
    // An heir who has an entry already keeps it, unless only the earlier voter has voted.
    diesel::sql_query(
        "INSERT INTO voter_roll AS r (election_id, user_id, voter_id, is_eligible)
         SELECT i.election_id, i.heir_id, i.voter_id, earlier.is_eligible
         FROM unnest($1, $2, $3) AS i (election_id, heir_id, voter_id)
         JOIN voter_roll earlier ON earlier.election_id = i.election_id AND earlier.user_id = i.voter_id
         ON CONFLICT (election_id, user_id) DO UPDATE
         SET voter_id = excluded.voter_id, is_eligible = excluded.is_eligible
         WHERE EXISTS (SELECT FROM participations WHERE (election_id, user_id) = (r.election_id, excluded.voter_id))
           AND NOT EXISTS (SELECT FROM participations WHERE (election_id, user_id) = (r.election_id, r.voter_id))",
    )
    .bind::<Array<sql_types::Uuid>, _>(collect_ids(|inheritance| inheritance.election_id))
    .bind::<Array<sql_types::Uuid>, _>(collect_ids(|inheritance| inheritance.heir_id))
    .bind::<Array<sql_types::Uuid>, _>(collect_ids(|inheritance| inheritance.voter_id))
    .execute(connection)
    .map(drop)
}

/// Returns the best matches first: a voter who has voted, then a match by the trusted key. A voter
/// whom the roster still lists is a separate student, and no match.
fn find_inheritances(
    connection: &mut PgConnection,
    election_ids: &[Uuid],
    voter_keys: VoterKeys,
) -> QueryResult<Vec<Inheritance>> {
    diesel::sql_query(
        "SELECT k.election_id, heir.id AS heir_id, r.voter_id
         FROM unnest($2, $3, $4) AS heir (id, voter_key, is_trusted)
         JOIN voter_keys k ON k.election_id = ANY ($1) AND k.voter_key = heir.voter_key
         JOIN voter_roll r ON (r.election_id, r.user_id) = (k.election_id, k.user_id)
         JOIN users voter ON voter.id = r.voter_id
         LEFT JOIN participations p ON (p.election_id, p.user_id) = (r.election_id, r.voter_id)
         WHERE heir.id NOT IN (r.user_id, r.voter_id) AND NOT voter.is_listed AND NOT EXISTS (
             SELECT FROM voter_roll other JOIN users u ON u.id = other.user_id
             WHERE (other.election_id, other.voter_id) = (r.election_id, r.voter_id)
               AND other.voter_id <> other.user_id AND u.is_listed
         )
         ORDER BY p.user_id IS NULL, NOT heir.is_trusted",
    )
    .bind::<Array<sql_types::Uuid>, _>(election_ids)
    .bind::<Array<sql_types::Uuid>, _>(voter_keys.user_ids)
    .bind::<Array<Bytea>, _>(voter_keys.keys)
    .bind::<Array<Bool>, _>(voter_keys.are_trusted)
    .load(connection)
}
