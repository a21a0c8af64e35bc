//! Each voter sees candidates in an order of their own, so that nobody gains from being listed first.
//!
//! The order could identify the voter of a ballot. It is derived on each request, never stored or
//! logged, and cannot be derived again once the election's salt is erased at close.

use uuid::Uuid;

use super::content::{CandidateKind, Question};
use crate::keys::BallotKeys;

pub fn sort_candidates_for_voter(
    question: &mut Question,
    keys: &BallotKeys,
    salt: Uuid,
    user_id: Uuid,
) {
    if question.is_yes_no() {
        return;
    }
    question.candidates.sort_by_cached_key(|candidate| {
        let parts: [&[u8]; 3] = [salt.as_bytes(), user_id.as_bytes(), candidate.id.as_bytes()];
        let is_last = candidate.kind == CandidateKind::ReopenNominations;
        (is_last, keys.candidate_order.hash_parts(&parts))
    });
}
