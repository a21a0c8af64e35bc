//! Scottish STV (the Scottish Local Government Elections Order 2007): a ranked question with
//! several seats.

use super::lot::draw_lot;
use super::piles::{Extreme, Piles, find_extreme};
use super::{BallotGroup, Contest, Tally, TieBreak, TieBreakMethod, Votes, sum_ballots};

pub(super) fn count_stv(contest: Contest, ballots: &[BallotGroup], lot_seed: &str) -> Tally {
    let whole_quota = sum_ballots(ballots) / (contest.seats as u64 + 1) + 1;
    let quota = Votes::from_whole(whole_quota);
    let mut piles = Piles::new(contest.candidate_count, ballots);
    let mut totals_by_round = Vec::new();
    let mut rounds = Vec::new();

    loop {
        let mut round = piles.start_round();
        totals_by_round.push(piles.get_totals().to_vec());
        round.elected = find_newly_elected(&piles, contest.seats, quota);
        piles.elect_candidates(&round.elected);

        let elected = piles.list_elected();
        if elected.len() == contest.seats.min(contest.candidate_count) {
            rounds.push(round);
            return Tally {
                winners: elected,
                tied: Vec::new(),
                quota: Some(whole_quota),
                rounds,
            };
        }

        let mut with_surplus = elected;
        with_surplus.retain(|&candidate| piles.get_totals()[candidate] > quota);
        if let Some((candidate, tie_break)) =
            select_candidate(&with_surplus, Extreme::Highest, &totals_by_round, lot_seed)
        {
            piles.transfer_surplus(candidate, quota);
            round.surplus_from = Some(candidate);
            round.tie_break = tie_break;
        } else if let Some((candidate, tie_break)) = select_candidate(
            &piles.list_continuing(),
            Extreme::Lowest,
            &totals_by_round,
            lot_seed,
        ) {
            piles.eliminate_candidates(&[candidate]);
            round.eliminated = vec![candidate];
            round.tie_break = tie_break;
        }
        rounds.push(round);
    }
}

/// The continuing candidates who reach `quota`, or all of them when they only just fill the seats.
fn find_newly_elected(piles: &Piles, seats: usize, quota: Votes) -> Vec<usize> {
    let mut candidates = piles.list_continuing();
    if piles.list_elected().len() + candidates.len() > seats {
        candidates.retain(|&candidate| piles.get_totals()[candidate] >= quota);
    }
    candidates
}

/// The one of `candidates` with the `extreme` total in the last round, or `None` if there are no
/// candidates. Earlier rounds break a tie, most recent first, and then a lot.
fn select_candidate(
    candidates: &[usize],
    extreme: Extreme,
    totals_by_round: &[Vec<Votes>],
    lot_seed: &str,
) -> Option<(usize, Option<TieBreak>)> {
    let (current_totals, earlier_totals) = totals_by_round.split_last()?;
    let tied = find_extreme(candidates, current_totals, extreme);
    if let [candidate] = tied[..] {
        return Some((candidate, None));
    }

    let still_tied = earlier_totals
        .iter()
        .rev()
        .fold(tied.clone(), |remaining, totals| {
            find_extreme(&remaining, totals, extreme)
        });
    let (candidate, method) = match still_tied[..] {
        [candidate] => (candidate, TieBreakMethod::EarlierRound),
        _ => (
            draw_lot(lot_seed, totals_by_round.len(), &still_tied)?,
            TieBreakMethod::Lot,
        ),
    };
    Some((
        candidate,
        Some(TieBreak {
            candidates: tied,
            method,
        }),
    ))
}

#[cfg(test)]
mod tests {
    use std::collections::BTreeSet;

    use crate::tally::test_support::*;
    use crate::tally::{Method, Tally, TieBreak, TieBreakMethod, count_ballots};

    fn count_seats(candidate_count: usize, seats: usize, ballots: &[(&str, u64)]) -> Tally {
        let contest = build_contest(Method::Ranked, candidate_count, seats);
        count_ballots(contest, &build_ballots(ballots), "seed")
    }

    #[test]
    fn quota_is_one_more_than_the_truncated_share() {
        let tally = count_seats(3, 2, &[("A", 6), ("B", 3), ("C", 2)]);

        assert_eq!(tally.quota, Some(4));
    }

    #[test]
    fn transfers_a_surplus_at_a_value_truncated_per_ballot() {
        // Quota 5. Each of A's 7 ballots moves at 2/7 = 0.28571.
        let tally = count_seats(3, 2, &[("AB", 4), ("AC", 2), ("A", 1), ("B", 2), ("C", 3)]);

        assert_eq!(tally.rounds[0].surplus_from, Some(A));
        assert_eq!(format_totals(&tally.rounds[1]), "A 5, B 3.14284, C 3.57142");
        assert_eq!(tally.rounds[1].exhausted.to_string(), "0.28574");
    }

    #[test]
    fn transfers_the_largest_surplus_first() {
        let tally = count_seats(4, 3, &[("AC", 7), ("BD", 9), ("C", 1), ("D", 1)]);

        assert_eq!(tally.rounds[0].elected, [A, B]);
        assert_eq!(tally.rounds[0].surplus_from, Some(B));
    }

    #[test]
    fn zero_surplus_produces_no_round() {
        let tally = count_seats(3, 2, &[("AB", 4), ("B", 3), ("C", 2)]);

        assert_eq!(tally.rounds[0].surplus_from, None);
        assert_eq!(tally.rounds[0].eliminated, [C]);
    }

    #[test]
    fn elected_candidate_receives_no_further_ballots() {
        let tally = count_seats(3, 2, &[("A", 4), ("B", 3), ("CAB", 2)]);

        assert_eq!(format_totals(&tally.rounds[1]), "A 4, B 5");
    }

    #[test]
    fn elects_the_last_candidates_without_a_quota() {
        let tally = count_seats(3, 2, &[("A", 4), ("B", 3), ("C", 2)]);

        assert_eq!(format_totals(&tally.rounds[1]), "A 4, B 3");
        assert_eq!(tally.winners, [A, B]);
    }

    #[test]
    fn earlier_round_breaks_a_tie_for_lowest() {
        let tally = count_seats(4, 2, &[("A", 5), ("B", 4), ("C", 3), ("DC", 1)]);

        assert_eq!(format_totals(&tally.rounds[1]), "A 5, B 4, C 4");
        assert_eq!(tally.rounds[1].eliminated, [C]);
        assert_eq!(
            tally.rounds[1].tie_break,
            Some(TieBreak {
                candidates: vec![B, C],
                method: TieBreakMethod::EarlierRound
            })
        );
    }

    #[test]
    fn earlier_round_breaks_a_tie_for_largest_surplus() {
        // Quota 9. E's ballots lift A from 7 and B from 8 to 10 each.
        let ballots = [("A", 7), ("B", 8), ("C", 7), ("D", 6), ("EA", 3), ("EB", 2)];

        let tally = count_seats(5, 3, &ballots);

        assert_eq!(format_totals(&tally.rounds[1]), "A 10, B 10, C 7, D 6");
        assert_eq!(tally.rounds[1].surplus_from, Some(B));
    }

    #[test]
    fn seed_decides_a_tie_that_earlier_rounds_do_not() {
        let contest = build_contest(Method::Ranked, 3, 2);
        let ballots = build_ballots(&[("A", 3), ("B", 2), ("C", 2)]);

        let tallies: Vec<_> = (0..20)
            .map(|seed| count_ballots(contest, &ballots, &seed.to_string()))
            .collect();

        assert!(tallies.iter().all(Tally::has_lot));
        let outcomes: BTreeSet<_> = tallies.into_iter().map(|tally| tally.winners).collect();
        assert_eq!(outcomes, BTreeSet::from([vec![A, B], vec![A, C]]));
    }
}
