//! Writes a draft and the rows that belong to it.

use chrono::{DateTime, Utc};
use diesel::dsl::now;
use diesel::prelude::*;
use diesel::result::{DatabaseErrorKind, Error};
use uuid::Uuid;

use super::input::{ElectionInput, QuestionInput, ValidElectionInput};
use crate::elections::content::{CandidateRow, QuestionRow};
use crate::elections::model::{ElectionType, ResultsVisibility};
use crate::error::{ApiError, ApiResult};
use crate::schema::{candidates, election_members, election_officers, elections, questions};

#[derive(Insertable, AsChangeset)]
#[diesel(table_name = elections, treat_none_as_null = true)]
struct DraftColumns<'a> {
    title: &'a str,
    election_type: ElectionType,
    description: &'a str,
    rules: &'a str,
    starts_at: DateTime<Utc>,
    ends_at: DateTime<Utc>,
    results_visibility: ResultsVisibility,
    class_years: &'a [i32],
    departments: &'a [String],
    halls: &'a [String],
    has_member_list: bool,
    pass_numerator: Option<i32>,
    pass_denominator: Option<i32>,
    minimum_turnout_percent: Option<i32>,
    question_count: i32,
}

impl<'a> From<&'a ElectionInput> for DraftColumns<'a> {
    fn from(input: &'a ElectionInput) -> Self {
        Self {
            title: &input.title,
            election_type: input.election_type,
            description: &input.description,
            rules: &input.rules,
            starts_at: input.starts_at,
            ends_at: input.ends_at,
            results_visibility: input.results_visibility,
            class_years: &input.eligibility.class_years,
            departments: &input.eligibility.departments,
            halls: &input.eligibility.halls,
            has_member_list: !input.eligibility.member_emails.is_empty(),
            pass_numerator: input.pass_threshold.map(|share| share.numerator),
            pass_denominator: input.pass_threshold.map(|share| share.denominator),
            minimum_turnout_percent: input.minimum_turnout_percent,
            question_count: input.questions.len() as i32,
        }
    }
}

pub fn insert_draft(
    connection: &mut PgConnection,
    owner_id: Uuid,
    ValidElectionInput(mut input): ValidElectionInput,
) -> ApiResult<Uuid> {
    input.eligibility.resolve_options(connection)?;
    let id = diesel::insert_into(elections::table)
        .values((
            DraftColumns::from(&input),
            elections::created_by.eq(owner_id),
        ))
        .returning(elections::id)
        .get_result(connection)?;
    diesel::insert_into(election_officers::table)
        .values((
            election_officers::election_id.eq(id),
            election_officers::user_id.eq(owner_id),
        ))
        .execute(connection)?;
    insert_members(connection, id, &input.eligibility.member_emails)?;
    insert_questions(connection, id, input.questions)?;
    Ok(id)
}

pub fn replace_draft(
    connection: &mut PgConnection,
    id: Uuid,
    ValidElectionInput(mut input): ValidElectionInput,
) -> ApiResult<()> {
    input.eligibility.resolve_options(connection)?;
    diesel::update(elections::table.find(id))
        .set((
            DraftColumns::from(&input),
            elections::version.eq(elections::version + 1),
            elections::updated_at.eq(now),
        ))
        .execute(connection)?;
    diesel::delete(election_members::table.filter(election_members::election_id.eq(id)))
        .execute(connection)?;
    diesel::delete(questions::table.filter(questions::election_id.eq(id))).execute(connection)?;
    insert_members(connection, id, &input.eligibility.member_emails)?;
    insert_questions(connection, id, input.questions)
}

pub fn load_member_emails(
    connection: &mut PgConnection,
    election_id: Uuid,
) -> QueryResult<Vec<String>> {
    election_members::table
        .filter(election_members::election_id.eq(election_id))
        .select(election_members::email)
        .order(election_members::email)
        .load(connection)
}

fn insert_members(
    connection: &mut PgConnection,
    election_id: Uuid,
    emails: &[String],
) -> QueryResult<()> {
    let rows: Vec<_> = emails
        .iter()
        .map(|email| {
            (
                election_members::election_id.eq(election_id),
                election_members::email.eq(email),
            )
        })
        .collect();
    diesel::insert_into(election_members::table)
        .values(rows)
        .execute(connection)
        .map(drop)
}

fn insert_questions(
    connection: &mut PgConnection,
    election_id: Uuid,
    inputs: Vec<QuestionInput>,
) -> ApiResult<()> {
    for (position, input) in (0..).zip(inputs) {
        let question_id = Uuid::new_v4();
        let question = QuestionRow {
            id: question_id,
            election_id,
            position,
            method: input.method,
            max_selections: input.get_max_selections(),
            seats: input.get_seats(),
            prompt: input.prompt,
        };
        diesel::insert_into(questions::table)
            .values(question)
            .execute(connection)?;

        let rows: Vec<_> = (0..)
            .zip(input.candidates)
            .map(|(position, candidate)| CandidateRow {
                id: Uuid::new_v4(),
                question_id,
                position,
                kind: candidate.get_kind(),
                name: candidate.name,
                statement: candidate.statement,
                photo_id: candidate.photo_id,
            })
            .collect();
        diesel::insert_into(candidates::table)
            .values(rows)
            .execute(connection)
            .map_err(|error| match error {
                Error::DatabaseError(DatabaseErrorKind::ForeignKeyViolation, _) => {
                    ApiError::invalid_field(
                        &format!("questions.{position}.candidates"),
                        "A photo is no longer available. Choose it again.",
                    )
                }
                error => error.into(),
            })?;
    }
    Ok(())
}
