//! Validates a submission and puts it in a form that shows nothing of how it was filled in.

use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::elections::content::{ElectionContent, Method, Question};
use crate::error::{ApiError, ApiResult};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Answer {
    question_id: Uuid,
    /// Candidate ids, in order of preference for ranked choice.
    #[serde(default)]
    #[schema(required)]
    choices: Vec<Uuid>,
    #[serde(default)]
    #[schema(required)]
    abstain: bool,
}

/// The indexes of the chosen candidates, for each question in order. An empty list is an abstention.
pub struct ValidAnswers(pub Vec<Vec<usize>>);

pub fn validate_answers(content: &ElectionContent, answers: &[Answer]) -> ApiResult<ValidAnswers> {
    let create_count_error = || create_error("Answer each question once.");
    if answers.len() != content.questions.len() {
        return Err(create_count_error());
    }
    let mut choices = Vec::new();
    for (question_index, question) in content.questions.iter().enumerate() {
        let answer = answers
            .iter()
            .find(|answer| answer.question_id == question.id)
            .ok_or_else(create_count_error)?;
        check_choice_count(question, answer)?;
        choices.push(find_choice_indexes(
            content,
            question_index,
            &answer.choices,
        )?);
    }
    Ok(ValidAnswers(choices))
}

fn check_choice_count(question: &Question, answer: &Answer) -> ApiResult<()> {
    let max_selections = question.max_selections;
    match (answer.abstain, answer.choices.len()) {
        (true, 0) => Ok(()),
        (true, _) => Err(create_error("You can't both choose and abstain.")),
        (false, 0) => Err(create_error("Make a choice or abstain on each question.")),
        (false, count) if count > max_selections as usize => Err(create_error(format!(
            "Choose no more than {max_selections}."
        ))),
        (false, _) => Ok(()),
    }
}

fn find_choice_indexes(
    content: &ElectionContent,
    question_index: usize,
    choices: &[Uuid],
) -> ApiResult<Vec<usize>> {
    let mut indexes = Vec::new();
    for &candidate_id in choices {
        let (_, index) = content
            .find_candidate(candidate_id)
            .filter(|(candidate_question_index, _)| *candidate_question_index == question_index)
            .ok_or_else(|| create_error("Choose only from each question's own candidates."))?;
        if indexes.contains(&index) {
            return Err(create_error("Choose each candidate only once."));
        }
        indexes.push(index);
    }
    let question = &content.questions[question_index];
    if question.method == Method::Multiple {
        // The order of ticks follows the voter's own candidate order, and so would identify them.
        indexes.sort_by_key(|&index| question.candidates[index].id);
    }
    Ok(indexes)
}

fn create_error(message: impl Into<String>) -> ApiError {
    ApiError::invalid("invalid_ballot", message)
}
