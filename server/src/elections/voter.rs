//! Whether a user can vote in an election, and if not, why.

use serde::Serialize;
use utoipa::ToSchema;

use super::model::ElectionStatus;

/// Joins the elections `e` to the roll entry `r` and the participation `p` of the user `$1`.
///
/// `LIMIT` keeps each join a primary-key lookup. Without it, statistics from before an election can
/// make the planner scan that election's roll.
pub const VOTER_JOINS_SQL: &str = "
    LEFT JOIN LATERAL (
        SELECT * FROM voter_roll WHERE election_id = e.id AND user_id = $1 LIMIT 1
    ) r ON true
    LEFT JOIN LATERAL (
        SELECT * FROM participations WHERE election_id = e.id AND user_id = r.voter_id LIMIT 1
    ) p ON true";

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
