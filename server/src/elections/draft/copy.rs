use chrono::{DateTime, TimeDelta, Utc};
use chrono_tz::Tz;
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
    let week_count = if election.starts_at <= election.loaded_at {
        (election.loaded_at - election.starts_at).num_weeks() + 1
    } else {
        0
    };
    let move_time = |time| add_weeks(time, week_count, state.config.campus_time_zone);
    Ok(ElectionInput {
        title: format!("Copy of {}", election.title)
            .chars()
            .take(LIMITS.title)
            .collect(),
        election_type: election.election_type,
        description: content.description.clone(),
        rules: content.rules.clone(),
        starts_at: move_time(election.starts_at),
        ends_at: move_time(election.ends_at),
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

/// Keeps the campus time of day across a daylight-saving change, unless the change skips that time.
fn add_weeks(time: DateTime<Utc>, week_count: i64, time_zone: Tz) -> DateTime<Utc> {
    let offset = TimeDelta::weeks(week_count);
    let local_time = time.with_timezone(&time_zone).naive_local() + offset;
    let moved_time = local_time.and_local_timezone(time_zone).earliest();
    moved_time.map_or(time + offset, |time| time.to_utc())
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

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn keeps_the_campus_time_of_day_across_a_daylight_saving_change() {
        let time = "2027-03-08T09:00:00-06:00".parse().unwrap();

        let moved_time = add_weeks(time, 1, Tz::America__Chicago);

        assert_eq!(moved_time.to_rfc3339(), "2027-03-15T14:00:00+00:00");
    }
}
