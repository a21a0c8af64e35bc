//! Imports a whole roster, or adds one student to it.

use std::fmt::Display;
use std::str::FromStr;

use diesel::dsl::now;
use diesel::prelude::*;
use uuid::Uuid;

use super::entry::{RosterStudent, get_roster_fields};
use super::file::{MAX_PROBLEM_COUNT, RosterFile, RosterFileError, RowProblem};
use super::plan::{RosterPlan, StoredUser, create_plan};
use super::preview::{RosterImport, create_preview};
use super::store::apply_plan;
use crate::admin::domains::load_domains;
use crate::audit::{AuditAction, NewAuditEvent};
use crate::db::locks::{Lock, lock_exclusive};
use crate::db::upper;
use crate::error::{ApiError, ApiResult, Problem};
use crate::keys::BallotKeys;
use crate::profile_options::model::OptionKind;
use crate::profile_options::resolver::OptionResolver;
use crate::schema::{profile_options, roster, users};
use crate::users::model::ProfileField;

/// More than any university has. A file past it has a wrong header over a column of other data.
const MAX_OPTION_COUNT: usize = 5_000;

/// A plan, and the profile options that its students need.
struct PreparedImport {
    plan: RosterPlan,
    new_options: Vec<(OptionKind, String)>,
}

pub fn preview_roster(connection: &mut PgConnection, file: RosterFile) -> ApiResult<RosterImport> {
    let fields = get_roster_fields(file.columns);
    Ok(create_preview(
        &prepare_file(connection, file, &fields)?.plan,
        &fields,
    ))
}

/// Call it first in a transaction. `actor_id` is `None` for the command line.
pub fn import_roster(
    connection: &mut PgConnection,
    keys: &BallotKeys,
    file: RosterFile,
    actor_id: Option<Uuid>,
) -> ApiResult<RosterImport> {
    lock_exclusive(connection, Lock::VoterRolls)?;
    let fields = get_roster_fields(file.columns);
    let prepared = prepare_file(connection, file, &fields)?;
    let mut summary = create_preview(&prepared.plan, &fields);
    save_import(connection, keys, prepared)?;
    let columns = (roster::fields.eq(&fields), roster::imported_at.eq(now));
    diesel::insert_into(roster::table)
        .values(columns)
        .on_conflict(roster::id)
        .do_update()
        .set(columns)
        .execute(connection)?;
    NewAuditEvent::new(AuditAction::RosterImported, actor_id)
        .with_detail(summary.describe_counts())
        .insert(connection)?;
    summary.is_saved = true;
    Ok(summary)
}

/// Call it first in a transaction.
pub fn add_student(
    connection: &mut PgConnection,
    keys: &BallotKeys,
    student: RosterStudent,
    actor_id: Uuid,
) -> ApiResult<()> {
    lock_exclusive(connection, Lock::VoterRolls)?;
    let fields = load_roster_fields(connection)?.ok_or_else(|| {
        ApiError::conflict("no_roster", "Import a roster before you add a student.")
    })?;
    let matching_users = users::table
        .filter(users::email.eq(&student.email))
        .or_filter(upper(users::student_id).eq(student.get_student_id_key()))
        .select(StoredUser::as_select())
        .load(connection)?;
    if let Some(user) = matching_users.iter().find(|user| user.is_listed) {
        let (field, message) = if user.values.email == student.email {
            ("email", "That address is already on the roster.")
        } else {
            ("studentId", "That student ID is already on the roster.")
        };
        return Err(ApiError::conflict("already_listed", message).with_field(field));
    }

    let email = student.email.clone();
    let prepared = prepare_import(connection, vec![student], &fields, matching_users)?;
    save_import(connection, keys, prepared)?;
    let user_id = users::table
        .filter(users::email.eq(email))
        .select(users::id)
        .get_result(connection)?;
    NewAuditEvent::new(AuditAction::RosterStudentAdded, actor_id)
        .with_subject(user_id)
        .insert(connection)?;
    Ok(())
}

/// Returns `None` until a roster has been imported.
pub fn load_roster_fields(connection: &mut PgConnection) -> QueryResult<Option<Vec<ProfileField>>> {
    roster::table
        .select(roster::fields)
        .get_result(connection)
        .optional()
}

fn prepare_file(
    connection: &mut PgConnection,
    file: RosterFile,
    fields: &[ProfileField],
) -> ApiResult<PreparedImport> {
    require_allowed_domains(connection, &file)?;
    let stored_users = users::table
        .filter(users::deleted_at.is_null())
        .select(StoredUser::as_select())
        .load(connection)?;
    let students = file.rows.into_iter().map(RosterStudent::from).collect();
    prepare_import(connection, students, fields, stored_users)
}

fn prepare_import(
    connection: &mut PgConnection,
    mut students: Vec<RosterStudent>,
    fields: &[ProfileField],
    stored_users: Vec<StoredUser>,
) -> ApiResult<PreparedImport> {
    let new_options = match_profile_options(connection, &mut students)?;
    if new_options.len() > MAX_OPTION_COUNT {
        let message = "This roster names more than 5,000 departments and halls. Check its headers.";
        return Err(ApiError::invalid("invalid_roster", message));
    }
    let had_roster = load_roster_fields(connection)?.is_some();
    Ok(PreparedImport {
        plan: create_plan(students, fields, stored_users, had_roster),
        new_options,
    })
}

fn save_import(
    connection: &mut PgConnection,
    keys: &BallotKeys,
    prepared: PreparedImport,
) -> ApiResult<()> {
    let option_rows: Vec<_> = prepared
        .new_options
        .into_iter()
        .map(|(kind, value)| {
            (
                profile_options::kind.eq(kind),
                profile_options::value.eq(value),
            )
        })
        .collect();
    diesel::insert_into(profile_options::table)
        .values(option_rows)
        .on_conflict_do_nothing()
        .execute(connection)?;
    apply_plan(connection, keys, &prepared.plan)?;
    Ok(())
}

fn require_allowed_domains(connection: &mut PgConnection, file: &RosterFile) -> ApiResult<()> {
    let domains = load_domains(connection)?;
    let problems: Vec<_> = file
        .rows
        .iter()
        .filter(|row| {
            !domains
                .iter()
                .any(|domain| domain == row.email.get_domain())
        })
        .take(MAX_PROBLEM_COUNT)
        .map(|row| RowProblem {
            row_numbers: vec![row.row_number],
            message: format!("{} isn't on an approved university domain.", row.email),
        })
        .collect();
    if problems.is_empty() {
        return Ok(());
    }
    Err(RosterFileError::InvalidRows(problems).into())
}

/// Replaces each value with that of its profile option, so that filters match it. Returns the values
/// that have no option yet.
fn match_profile_options(
    connection: &mut PgConnection,
    students: &mut [RosterStudent],
) -> QueryResult<Vec<(OptionKind, String)>> {
    let mut resolver = OptionResolver::load(connection)?;
    let mut new_options = Vec::new();
    for student in students {
        let unknown_values = [
            resolve_cell(&resolver, OptionKind::ClassYear, &mut student.class_year),
            resolve_cell(&resolver, OptionKind::Department, &mut student.department),
            resolve_cell(
                &resolver,
                OptionKind::ResidenceHall,
                &mut student.residence_hall,
            ),
        ];
        for (kind, value) in unknown_values.into_iter().flatten() {
            resolver.insert(kind, value.clone());
            new_options.push((kind, value));
        }
    }
    Ok(new_options)
}

/// Normalizes `cell`, and returns its value if that has no option.
fn resolve_cell<T: Display + FromStr>(
    resolver: &OptionResolver,
    kind: OptionKind,
    cell: &mut Option<T>,
) -> Option<(OptionKind, String)> {
    let value = cell.as_mut()?;
    let has_option = resolver.normalize_value(kind, value);
    (!has_option).then(|| (kind, value.to_string()))
}

impl From<RosterFileError> for ApiError {
    fn from(error: RosterFileError) -> Self {
        let message = error.to_string();
        match error {
            RosterFileError::TooLarge | RosterFileError::TooManyRows => Self::too_large(message),
            RosterFileError::InvalidRows(rows) => {
                let problems = rows.into_iter().map(|row| Problem {
                    message: row.message,
                    row_numbers: row.row_numbers,
                    ..Problem::default()
                });
                Self::invalid("invalid_roster", message).with_problems(problems.collect())
            }
            _ => Self::invalid("invalid_roster", message),
        }
    }
}
