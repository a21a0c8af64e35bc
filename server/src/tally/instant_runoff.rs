//! Instant runoff: a ranked question with one seat.

use super::piles::{Extreme, Piles, find_extreme};
use super::{BallotGroup, Contest, Round, Tally};

pub(super) fn count_instant_runoff(contest: Contest, ballots: &[BallotGroup]) -> Tally {
    let mut piles = Piles::new(contest.candidate_count, ballots);
    let mut rounds = Vec::new();
    loop {
        let mut round = piles.start_round();

        if let Some(winner) = find_majority(&round) {
            round.elected = vec![winner];
            rounds.push(round);
            return Tally {
                winners: vec![winner],
                tied: Vec::new(),
                quota: None,
                rounds,
            };
        }

        let continuing = piles.list_continuing();
        let lowest = find_extreme(&continuing, piles.get_totals(), Extreme::Lowest);
        if lowest == continuing {
            rounds.push(round);
            return Tally {
                winners: Vec::new(),
                tied: continuing,
                quota: None,
                rounds,
            };
        }

        piles.eliminate_candidates(&lowest);
        round.eliminated = lowest;
        rounds.push(round);
    }
}

/// The candidate with more than half of the ballots that are not exhausted.
fn find_majority(round: &Round) -> Option<usize> {
    let active_units: u64 = round.votes.iter().map(|(_, votes)| votes.0).sum();
    round
        .votes
        .iter()
        .find(|(_, votes)| votes.0 * 2 > active_units)
        .map(|&(candidate, _)| candidate)
}

#[cfg(test)]
mod tests {
    use crate::tally::test_support::*;
    use crate::tally::{Method, Tally, Votes, count_ballots};

    fn count_runoff(candidate_count: usize, ballots: &[(&str, u64)]) -> Tally {
        let contest = build_contest(Method::Ranked, candidate_count, 1);
        count_ballots(contest, &build_ballots(ballots), "")
    }

    #[test]
    fn transfers_the_ballots_of_the_lowest_candidate() {
        let tally = count_runoff(3, &[("AB", 2), ("BA", 1), ("CB", 2)]);

        assert_eq!(format_rounds(&tally), ["A 2, B 1, C 2", "A 3, C 2"]);
        assert_eq!(tally.rounds[0].eliminated, [B]);
        assert_eq!(tally.winners, [A]);
    }

    #[test]
    fn majority_excludes_exhausted_ballots() {
        let tally = count_runoff(3, &[("A", 4), ("B", 3), ("C", 2)]);

        assert_eq!(format_rounds(&tally), ["A 4, B 3, C 2", "A 4, B 3"]);
        assert_eq!(tally.rounds[1].exhausted, Votes::from_whole(2));
        assert_eq!(tally.winners, [A]);
    }

    #[test]
    fn exactly_half_is_not_a_majority() {
        let tally = count_runoff(3, &[("A", 3), ("B", 2), ("CB", 1)]);

        assert_eq!(format_rounds(&tally), ["A 3, B 2, C 1", "A 3, B 3"]);
    }

    #[test]
    fn reports_a_tie_when_all_continuing_candidates_are_equal() {
        let tally = count_runoff(3, &[("A", 3), ("B", 2), ("CB", 1)]);

        assert!(tally.rounds[1].eliminated.is_empty());
        assert_eq!((tally.winners, tally.tied), (vec![], vec![A, B]));
    }

    #[test]
    fn eliminates_all_candidates_tied_for_lowest_together() {
        let tally = count_runoff(3, &[("A", 3), ("BC", 2), ("CB", 2)]);

        assert_eq!(tally.rounds[0].eliminated, [B, C]);
        assert_eq!(format_rounds(&tally), ["A 3, B 2, C 2", "A 3"]);
    }

    #[test]
    fn eliminates_candidates_without_votes_in_a_round_of_their_own() {
        let tally = count_runoff(4, &[("A", 4), ("B", 3), ("C", 2)]);

        assert_eq!(tally.rounds[0].eliminated, [D]);
        assert_eq!(format_totals(&tally.rounds[1]), "A 4, B 3, C 2");
    }
}
