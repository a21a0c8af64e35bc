use chrono::TimeDelta;
use diesel::prelude::*;

use super::input::{CandidateInput, ElectionInput, QuestionInput};
use super::store::load_member_emails;
use crate::elections::content::Question;
use crate::elections::eligibility::EligibilityInput;
use crate::elections::model::ElectionRecord;
use crate::limits::LIMITS;
use crate::state::AppState;

/// A window that has started is moved forward by whole weeks, so that the copy starts in the future.
pub fn copy_to_input(
    connection: &mut PgConnection,
    state: &AppState,
    election: ElectionRecord,
) -> QueryResult<ElectionInput> {
    let content = state
        .content_cache
        .load(connection, election.id, election.version)?;
    let offset = if election.starts_at <= election.loaded_at {
        TimeDelta::weeks((election.loaded_at - election.starts_at).num_weeks() + 1)
    } else {
        TimeDelta::zero()
    };
    Ok(ElectionInput {
        title: format!("Copy of {}", election.title)
            .chars()
            .take(LIMITS.title)
            .collect(),
        election_type: election.election_type,
        description: content.description.clone(),
        rules: content.rules.clone(),
        starts_at: election.starts_at + offset,
        ends_at: election.ends_at + offset,
        results_visibility: election.results_visibility,
        eligibility: EligibilityInput {
            class_years: election.class_years,
            departments: election.departments,
            halls: election.halls,
            member_emails: load_member_emails(connection, election.id)?,
        },
        pass_threshold: election.pass_threshold,
        minimum_turnout_percent: election.minimum_turnout_percent,
        questions: content
            .questions
            .iter()
            .cloned()
            .map(copy_question)
            .collect(),
        version: None,
    })
}

fn copy_question(question: Question) -> QuestionInput {
    let candidates = question
        .candidates
        .into_iter()
        .map(|candidate| CandidateInput {
            name: candidate.name,
            statement: candidate.statement,
            kind: Some(candidate.kind),
            photo_id: candidate.photo_id,
        });
    QuestionInput {
        prompt: question.prompt,
        method: question.method,
        max_selections: Some(question.max_selections),
        seats: Some(question.seats),
        candidates: candidates.collect(),
    }
}
