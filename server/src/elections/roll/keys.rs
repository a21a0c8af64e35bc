//! Voter keys: HMACs of a student's ID and of their address's local part.

use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use diesel::prelude::*;
use diesel::sql_types::{self, Array, Bool, Text};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::db::impl_text_enum;
use crate::elections::eligibility::IS_STUDENT_SQL;
use crate::keys::BallotKeys;
use crate::users::email::get_local_part;

/// Ordered from the strongest evidence of who held the key to the weakest.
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
    AsExpression,
    FromSqlRow,
)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text)]
pub enum KeyKind {
    RosterId,
    LocalPart,
    SelfEnteredId,
}
impl_text_enum!(KeyKind);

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
pub struct VoterKeys {
    pub user_ids: Vec<Uuid>,
    pub keys: Vec<Vec<u8>>,
    pub kinds: Vec<KeyKind>,
    /// A roster vouches for the student ID. Without one, only the address has been verified.
    pub are_trusted: Vec<bool>,
}

impl VoterKeys {
    fn push(&mut self, user_id: Uuid, key: [u8; 32], kind: KeyKind, is_trusted: bool) {
        self.user_ids.push(user_id);
        self.keys.push(key.to_vec());
        self.kinds.push(kind);
        self.are_trusted.push(is_trusted);
    }

    pub fn find_user(&self, key: &[u8]) -> Option<Uuid> {
        let index = self.keys.iter().position(|own_key| own_key == key)?;
        Some(self.user_ids[index])
    }
}

/// Computes the current keys of those of `user_ids` who are students.
pub fn load_voter_keys(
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

    let hash = |label: &str, value: &str| {
        keys.voter_key
            .hash_parts(&[label.as_bytes(), value.as_bytes()])
    };
    let mut voter_keys = VoterKeys::default();
    for student in students {
        let student_id_key = hash("student ID", &student.student_id.to_uppercase());
        let kind = if student.is_listed {
            KeyKind::RosterId
        } else {
            KeyKind::SelfEnteredId
        };
        voter_keys.push(student.id, student_id_key, kind, student.is_listed);
        if !student.shares_local_part {
            let address_key = hash("local part", get_local_part(&student.email));
            voter_keys.push(
                student.id,
                address_key,
                KeyKind::LocalPart,
                !student.is_listed,
            );
        }
    }
    Ok(voter_keys)
}
