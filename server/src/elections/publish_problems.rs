//! Everything that stops a draft from being published.

use super::content::{CandidateKind, ElectionContent, Method, Question};
use super::model::ElectionRecord;
use crate::error::Problem;

pub fn find_publish_problems(election: &ElectionRecord, content: &ElectionContent) -> Vec<Problem> {
    let mut problems = Vec::new();
    let mut add_problem = |question_index, field, message: &str| {
        problems.push(Problem {
            message: message.to_owned(),
            question_index,
            field: Some(field),
            ..Problem::default()
        });
    };

    if content.questions.is_empty() {
        add_problem(None, "questions", "Add at least one question.");
    }
    for (index, question) in content.questions.iter().enumerate() {
        for (field, message) in find_question_problems(question) {
            add_problem(Some(index), field, message);
        }
    }

    if election.ends_at <= election.loaded_at {
        add_problem(None, "endsAt", "The end time has already passed.");
    }
    if election.ends_at <= election.starts_at {
        add_problem(None, "endsAt", "The end time must be after the start time.");
    }

    let has_pass_rule =
        election.pass_threshold.is_some() || election.minimum_turnout_percent.is_some();
    if has_pass_rule && !content.questions.iter().any(Question::is_yes_no) {
        let message = "A pass threshold or minimum turnout needs a question with Yes and No.";
        add_problem(None, "passThreshold", message);
    }
    problems
}

/// Returns pairs of a field and a message.
fn find_question_problems(question: &Question) -> Vec<(&'static str, &'static str)> {
    let candidate_count = question.candidates.len() as i32;
    let has_unnamed_candidate = question
        .candidates
        .iter()
        .any(|candidate| candidate.name.is_empty());
    // Below two candidates, the first problem already says what to do.
    let exceeds_candidates = |count| candidate_count >= 2 && count > candidate_count;
    let is_single_winner = question.method == Method::Single && question.seats == 1;
    [
        (
            candidate_count < 2,
            "candidates",
            "Each question needs 2 candidates.",
        ),
        (
            question.prompt.is_empty(),
            "prompt",
            "Write what this question asks.",
        ),
        (
            has_unnamed_candidate,
            "candidates",
            "Each candidate needs a name.",
        ),
        (
            exceeds_candidates(question.seats),
            "seats",
            "There are more seats than candidates.",
        ),
        (
            question.has_kind(CandidateKind::ReopenNominations)
                && candidate_count >= 2
                && question.seats == candidate_count,
            "seats",
            "With Re-open nominations, there can't be more seats than people standing.",
        ),
        (
            exceeds_candidates(question.max_selections),
            "maxSelections",
            "The maximum number of selections is more than the number of candidates.",
        ),
        (
            question.is_yes_no() && !is_single_winner,
            "method",
            "A question with Yes and No must be single choice, with one seat.",
        ),
    ]
    .into_iter()
    .filter_map(|(is_found, field, message)| is_found.then_some((field, message)))
    .collect()
}
