//! Access to PostgreSQL.

pub mod locks;
mod migrations;
mod pool;
mod statement;
mod text_enum;

pub use migrations::connect_and_migrate;
pub use pool::Database;
pub use statement::Statement;
pub(crate) use text_enum::impl_text_enum;

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel::result::{DatabaseErrorKind, Error};
use diesel::sql_types::{Nullable, Text};

diesel::define_sql_function! {
    /// Unlike `now()`, it advances during a transaction.
    fn clock_timestamp() -> diesel::sql_types::Timestamptz;
}

diesel::define_sql_function!(fn upper(text: Nullable<Text>) -> Nullable<Text>);

/// The database's clock decides every deadline, so that all instances agree.
pub fn get_database_time(connection: &mut PgConnection) -> QueryResult<DateTime<Utc>> {
    diesel::select(clock_timestamp()).get_result(connection)
}

pub fn is_unique_violation(error: &Error, constraint_name: &str) -> bool {
    matches!(
        error,
        Error::DatabaseError(DatabaseErrorKind::UniqueViolation, details)
            if details.constraint_name() == Some(constraint_name)
    )
}
