//! Advisory locks. Each is held until the end of the transaction that takes it.
//!
//! A transaction that takes several takes them in the order of the variants of [`Lock`].

use diesel::prelude::*;
use diesel::sql_types::Integer;
use sha2::{Digest, Sha256};
use uuid::Uuid;

#[derive(Clone, Copy)]
pub enum Lock {
    Migrations,
    /// Exclusive to open or close an election, import a roster, change a profile option or remove a
    /// domain; shared to sign in by code, or to save or delete a profile. A request waits for it in
    /// `AppState::run_roll_query` or at a transition mutex.
    VoterRolls,
    /// Exclusive to remove an administrator or an allowed domain, so that one always remains.
    Administration,
    /// Exclusive to create an account whose address has the local part with this hash.
    LocalPart(i32),
    /// Exclusive to change the election; shared to vote in it.
    Election(Uuid),
    /// Exclusive to shuffle and count the election's ballots.
    Shuffle(Uuid),
}

impl Lock {
    pub fn for_local_part(local_part: &str) -> Self {
        let digest = Sha256::digest(local_part);
        Self::LocalPart(i32::from_be_bytes([
            digest[0], digest[1], digest[2], digest[3],
        ]))
    }

    /// The arguments of PostgreSQL's advisory lock functions.
    pub fn get_keys(self) -> (i32, i32) {
        // Two elections whose ids share these 32 random bits only wait for each other.
        let get_id_bits = |id: Uuid| id.as_fields().0.cast_signed();
        match self {
            Self::Migrations => (1, 0),
            Self::VoterRolls => (2, 0),
            Self::Administration => (3, 0),
            Self::LocalPart(hash) => (9, hash),
            Self::Election(id) => (4, get_id_bits(id)),
            Self::Shuffle(id) => (5, get_id_bits(id)),
        }
    }
}

diesel::define_sql_function!(fn pg_advisory_xact_lock(class: Integer, object: Integer));
diesel::define_sql_function!(fn pg_advisory_xact_lock_shared(class: Integer, object: Integer));

pub fn lock_exclusive(connection: &mut PgConnection, lock: Lock) -> QueryResult<()> {
    let (class, object) = lock.get_keys();
    diesel::select(pg_advisory_xact_lock(class, object))
        .execute(connection)
        .map(drop)
}

pub fn lock_shared(connection: &mut PgConnection, lock: Lock) -> QueryResult<()> {
    let (class, object) = lock.get_keys();
    diesel::select(pg_advisory_xact_lock_shared(class, object))
        .execute(connection)
        .map(drop)
}
