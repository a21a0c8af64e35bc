//! Profiles, eligibility filters and voter rolls store an option's value, not its id.

use diesel::prelude::*;
use diesel::sql_types::{Bool, Text};

use super::model::{OptionKind, ProfileOption};

/// The SQL names for one kind of option.
struct Columns {
    /// In `users` and `voter_roll`.
    profile: &'static str,
    /// In `elections`.
    filter: &'static str,
    sql_type: &'static str,
}

fn get_columns(kind: OptionKind) -> Columns {
    let (profile, filter, sql_type) = match kind {
        OptionKind::ClassYear => ("class_year", "class_years", "integer"),
        OptionKind::Department => ("department", "departments", "text"),
        OptionKind::ResidenceHall => ("residence_hall", "halls", "text"),
    };
    Columns {
        profile,
        filter,
        sql_type,
    }
}

pub fn is_option_in_use(
    connection: &mut PgConnection,
    option: &ProfileOption,
) -> QueryResult<bool> {
    #[derive(QueryableByName)]
    struct Usage {
        #[diesel(sql_type = Bool)]
        is_in_use: bool,
    }
    let Columns {
        profile,
        filter,
        sql_type,
    } = get_columns(option.kind);
    diesel::sql_query(format!(
        "SELECT EXISTS (SELECT FROM users WHERE {profile} = $1::{sql_type})
             OR EXISTS (SELECT FROM elections WHERE $1::{sql_type} = ANY ({filter})) AS is_in_use"
    ))
    .bind::<Text, _>(&option.value)
    .get_result(connection)
    .map(|usage: Usage| usage.is_in_use)
}

/// The rolls of closed elections keep the value that applied at the time. The caller holds
/// `Lock::VoterRolls` exclusively.
pub fn replace_option_value(
    connection: &mut PgConnection,
    option: &ProfileOption,
    new_value: &str,
) -> QueryResult<()> {
    let Columns {
        profile,
        filter,
        sql_type,
    } = get_columns(option.kind);
    let (old, new) = (format!("$1::{sql_type}"), format!("$2::{sql_type}"));
    let statements = [
        format!("UPDATE users SET {profile} = {new} WHERE {profile} = {old}"),
        // The new version makes an editor that still holds the old value reload the draft.
        format!(
            "UPDATE elections
             SET {filter} = array_replace({filter}, {old}, {new}),
                 version = version + (status = 'draft')::integer
             WHERE {old} = ANY ({filter})"
        ),
        format!(
            "UPDATE voter_roll SET {profile} = {new}
             WHERE {profile} = {old}
               AND election_id = ANY (ARRAY(SELECT id FROM elections WHERE status = 'open'))"
        ),
    ];
    for statement in statements {
        diesel::sql_query(statement)
            .bind::<Text, _>(&option.value)
            .bind::<Text, _>(new_value)
            .execute(connection)?;
    }
    Ok(())
}
