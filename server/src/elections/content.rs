//! An election's texts, questions and candidates, which change only with its version.

use std::collections::HashMap;

use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use diesel::prelude::*;
use diesel::sql_types::Text;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::db::impl_text_enum;
use crate::photos::format_photo_url;
use crate::schema::{candidates, elections, questions};
use crate::tally;

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow,
)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text)]
pub enum Method {
    Single,
    Multiple,
    Ranked,
}
impl_text_enum!(Method);

impl From<Method> for tally::Method {
    fn from(method: Method) -> Self {
        match method {
            Method::Single => Self::Single,
            Method::Multiple => Self::Multiple,
            Method::Ranked => Self::Ranked,
        }
    }
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow,
)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text)]
pub enum CandidateKind {
    Person,
    Yes,
    No,
    ReopenNominations,
}
impl_text_enum!(CandidateKind);

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Candidate {
    pub id: Uuid,
    /// The index in the officer's order.
    pub order: i32,
    pub name: String,
    pub statement: String,
    pub kind: CandidateKind,
    #[schema(required)]
    pub photo_id: Option<Uuid>,
    /// A path on this server.
    #[schema(required)]
    pub photo_url: Option<String>,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Question {
    pub id: Uuid,
    pub order: i32,
    pub prompt: String,
    pub method: Method,
    /// 1 for single choice, and the number of candidates for ranked choice.
    pub max_selections: i32,
    pub seats: i32,
    pub candidates: Vec<Candidate>,
}

impl Question {
    pub fn has_kind(&self, kind: CandidateKind) -> bool {
        self.candidates
            .iter()
            .any(|candidate| candidate.kind == kind)
    }

    pub fn is_yes_no(&self) -> bool {
        self.has_kind(CandidateKind::Yes) && self.has_kind(CandidateKind::No)
    }
}

#[derive(Queryable, Selectable, Insertable)]
#[diesel(table_name = questions)]
pub(super) struct QuestionRow {
    pub id: Uuid,
    pub election_id: Uuid,
    pub position: i32,
    pub prompt: String,
    pub method: Method,
    pub max_selections: i32,
    pub seats: i32,
}

#[derive(Queryable, Selectable, Insertable)]
#[diesel(table_name = candidates, treat_none_as_default_value = false)]
pub(super) struct CandidateRow {
    pub id: Uuid,
    pub question_id: Uuid,
    pub position: i32,
    pub name: String,
    pub statement: String,
    pub kind: CandidateKind,
    pub photo_id: Option<Uuid>,
}

pub struct ElectionContent {
    pub description: String,
    pub rules: String,
    /// In the officer's order, as are their candidates.
    pub questions: Vec<Question>,
    candidate_indexes: HashMap<Uuid, (usize, usize)>,
}

impl ElectionContent {
    pub fn new(description: String, rules: String, questions: Vec<Question>) -> Self {
        let mut candidate_indexes = HashMap::new();
        for (question_index, question) in questions.iter().enumerate() {
            for (candidate_index, candidate) in question.candidates.iter().enumerate() {
                candidate_indexes.insert(candidate.id, (question_index, candidate_index));
            }
        }
        Self {
            description,
            rules,
            questions,
            candidate_indexes,
        }
    }

    /// Returns the index of the candidate's question and the candidate's index in it.
    pub fn find_candidate(&self, candidate_id: Uuid) -> Option<(usize, usize)> {
        self.candidate_indexes.get(&candidate_id).copied()
    }

    /// The approximate size in memory.
    pub(super) fn estimate_bytes(&self) -> usize {
        let mut bytes = size_of::<Self>() + self.description.len() + self.rules.len();
        for question in &self.questions {
            bytes += size_of::<Question>() + question.prompt.len();
            for candidate in &question.candidates {
                bytes += size_of::<Candidate>() + candidate.name.len() + candidate.statement.len();
            }
        }
        bytes
    }
}

pub(super) fn load_content(
    connection: &mut PgConnection,
    election_id: Uuid,
) -> QueryResult<ElectionContent> {
    let (description, rules) = elections::table
        .find(election_id)
        .select((elections::description, elections::rules))
        .get_result(connection)?;
    let rows: Vec<(QuestionRow, Option<CandidateRow>)> = questions::table
        .left_join(candidates::table)
        .filter(questions::election_id.eq(election_id))
        .order((questions::position, candidates::position))
        .select((
            QuestionRow::as_select(),
            Option::<CandidateRow>::as_select(),
        ))
        .load(connection)?;

    let mut questions: Vec<Question> = Vec::new();
    for (question, candidate) in rows {
        let candidate = candidate.map(Candidate::from);
        match questions.last_mut() {
            Some(last) if last.id == question.id => last.candidates.extend(candidate),
            _ => questions.push(Question {
                id: question.id,
                order: question.position,
                prompt: question.prompt,
                method: question.method,
                max_selections: question.max_selections,
                seats: question.seats,
                candidates: Vec::from_iter(candidate),
            }),
        }
    }
    Ok(ElectionContent::new(description, rules, questions))
}

impl From<CandidateRow> for Candidate {
    fn from(row: CandidateRow) -> Self {
        Self {
            id: row.id,
            order: row.position,
            name: row.name,
            statement: row.statement,
            kind: row.kind,
            photo_id: row.photo_id,
            photo_url: row.photo_id.map(format_photo_url),
        }
    }
}
