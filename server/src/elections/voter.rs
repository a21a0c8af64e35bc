//! Whether a user can vote in an election, and if not, why.

use serde::Serialize;
use utoipa::ToSchema;

use super::model::ElectionStatus;

/// Joins the elections `e` to the roll entry `r` and the participation `p` of the user `$1`.
pub const VOTER_JOINS_SQL: &str = "
    LEFT JOIN voter_roll r ON r.election_id = e.id AND r.user_id = $1
    LEFT JOIN participations p ON p.election_id = e.id AND p.user_id = r.voter_id";

#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum VotingState {
    CanVote,
    AlreadyVoted,
    NotEligible,
    NotOpenYet,
    Closed,
}

pub fn get_voting_state(status: ElectionStatus, is_eligible: bool, has_voted: bool) -> VotingState {
    match status {
        _ if has_voted => VotingState::AlreadyVoted,
        ElectionStatus::Closed | ElectionStatus::Certified => VotingState::Closed,
        _ if !is_eligible => VotingState::NotEligible,
        ElectionStatus::Draft | ElectionStatus::Scheduled => VotingState::NotOpenYet,
        ElectionStatus::Open => VotingState::CanVote,
    }
}
