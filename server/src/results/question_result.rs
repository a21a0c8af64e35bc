//! A question's tally as the API shows it and the database stores it.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::elections::content::{CandidateKind, Question};
use crate::tally::{self, Contest, InitiativeOutcome, Tally, TieBreakMethod, Votes};

#[derive(Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuestionResult {
    pub question_id: Uuid,
    /// The ballots that answered this question, so without abstentions.
    pub ballot_count: u64,
    pub abstain_count: u64,
    /// While results are live, the current leaders. May include "Re-open nominations".
    pub winners: Vec<Uuid>,
    /// The candidates tied for an unfilled seat.
    pub tied: Vec<Uuid>,
    /// The seats that "Re-open nominations" won.
    pub vacant_seat_count: usize,
    /// The votes that elect a candidate under STV.
    #[schema(required)]
    pub quota: Option<u64>,
    pub is_first_preferences_only: bool,
    /// Set on a final Yes or No question whose election has a pass threshold or a minimum turnout.
    #[schema(required)]
    pub outcome: Option<Outcome>,
    pub rounds: Vec<Round>,
    /// Repeats a final count from the question's BLT export.
    #[schema(required)]
    pub recount_command: Option<String>,
}

/// Vote totals and the decisions made on them. The ballots of `eliminated` or `surplusFrom` move to
/// produce the next round.
#[derive(Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Round {
    /// Every candidate who was not eliminated in an earlier round, in the officer's order.
    pub votes: Vec<CandidateVotes>,
    #[schema(value_type = f64)]
    pub exhausted: Votes,
    pub elected: Vec<Uuid>,
    pub eliminated: Vec<Uuid>,
    #[schema(required)]
    pub surplus_from: Option<Uuid>,
    /// How STV picked the candidate whose ballots move, among several with equal totals.
    #[schema(required)]
    pub tie_break: Option<TieBreak>,
}

#[derive(Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CandidateVotes {
    pub candidate_id: Uuid,
    /// Has up to five decimals under STV.
    #[schema(value_type = f64)]
    pub count: Votes,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum TieBreak {
    EarlierRound,
    Lot,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Outcome {
    Passed,
    Failed,
    QuorumNotMet,
}

impl From<InitiativeOutcome> for Outcome {
    fn from(outcome: InitiativeOutcome) -> Self {
        match outcome {
            InitiativeOutcome::Passed => Self::Passed,
            InitiativeOutcome::Failed => Self::Failed,
            InitiativeOutcome::QuorumNotMet => Self::QuorumNotMet,
        }
    }
}

pub(super) fn get_contest(question: &Question) -> Contest {
    Contest {
        method: question.method.into(),
        candidate_count: question.candidates.len(),
        seats: question.seats as usize,
    }
}

impl QuestionResult {
    /// `answer_count` of the election's `ballot_count` ballots went into `tally`.
    pub(super) fn new(
        question: &Question,
        tally: Tally,
        answer_count: u64,
        ballot_count: i32,
    ) -> Self {
        let vacant_seat_count = tally
            .winners
            .iter()
            .filter(|&&index| question.candidates[index].kind == CandidateKind::ReopenNominations)
            .count();
        Self {
            question_id: question.id,
            ballot_count: answer_count,
            abstain_count: (ballot_count as u64).saturating_sub(answer_count),
            winners: list_ids(question, &tally.winners),
            tied: list_ids(question, &tally.tied),
            vacant_seat_count,
            quota: tally.quota,
            is_first_preferences_only: false,
            outcome: None,
            rounds: tally
                .rounds
                .iter()
                .map(|round| Round::new(question, round))
                .collect(),
            recount_command: None,
        }
    }
}

impl Round {
    fn new(question: &Question, round: &tally::Round) -> Self {
        let get_id = |index: usize| question.candidates[index].id;
        Self {
            votes: round
                .votes
                .iter()
                .map(|&(index, count)| CandidateVotes {
                    candidate_id: get_id(index),
                    count,
                })
                .collect(),
            exhausted: round.exhausted,
            elected: list_ids(question, &round.elected),
            eliminated: list_ids(question, &round.eliminated),
            surplus_from: round.surplus_from.map(get_id),
            tie_break: round
                .tie_break
                .as_ref()
                .map(|tie_break| match tie_break.method {
                    TieBreakMethod::EarlierRound => TieBreak::EarlierRound,
                    TieBreakMethod::Lot => TieBreak::Lot,
                }),
        }
    }
}

fn list_ids(question: &Question, indexes: &[usize]) -> Vec<Uuid> {
    indexes
        .iter()
        .map(|&index| question.candidates[index].id)
        .collect()
}
