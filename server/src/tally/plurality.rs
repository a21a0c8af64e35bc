//! Single and multiple choice: each choice is one vote, and the highest totals take the seats.

use super::{BallotGroup, Contest, Round, Tally, Votes};

pub(super) fn count_plurality(contest: Contest, ballots: &[BallotGroup]) -> Tally {
    let mut totals = vec![0; contest.candidate_count];
    for ballot in ballots {
        for &choice in &ballot.choices {
            totals[choice] += ballot.count;
        }
    }

    let mut winners = Vec::new();
    let mut tied = Vec::new();
    for (candidate, &total) in totals.iter().enumerate().filter(|&(_, &total)| total > 0) {
        let ahead_count = totals.iter().filter(|&&other| other > total).count();
        let equal_count = totals.iter().filter(|&&other| other == total).count();
        if ahead_count + equal_count <= contest.seats {
            winners.push(candidate);
        } else if ahead_count < contest.seats {
            tied.push(candidate);
        }
    }

    let round = Round {
        votes: totals
            .into_iter()
            .map(Votes::from_whole)
            .enumerate()
            .collect(),
        elected: winners.clone(),
        ..Round::default()
    };
    Tally {
        winners,
        tied,
        quota: None,
        rounds: vec![round],
    }
}

#[cfg(test)]
mod tests {
    use crate::tally::test_support::*;
    use crate::tally::{Method, Tally, count_ballots};

    fn count_multiple_choice(seats: usize, ballots: &[(&str, u64)]) -> Tally {
        count_ballots(
            build_contest(Method::Multiple, 3, seats),
            &build_ballots(ballots),
            "",
        )
    }

    #[test]
    fn most_votes_win_a_single_choice() {
        let ballots = build_ballots(&[("A", 2), ("B", 3), ("C", 2)]);

        let tally = count_ballots(build_contest(Method::Single, 3, 1), &ballots, "");

        assert_eq!((tally.winners, tally.tied), (vec![B], vec![]));
    }

    #[test]
    fn counts_each_choice_of_a_ballot() {
        let tally = count_multiple_choice(2, &[("AB", 3), ("AC", 1), ("C", 1)]);

        assert_eq!(format_totals(&tally.rounds[0]), "A 4, B 3, C 2");
    }

    #[test]
    fn reports_a_tie_across_the_last_seat() {
        let tally = count_multiple_choice(2, &[("A", 7), ("B", 4), ("C", 4)]);

        assert_eq!((tally.winners, tally.tied), (vec![A], vec![B, C]));
    }

    #[test]
    fn elects_equal_candidates_when_the_seats_suffice() {
        let tally = count_multiple_choice(2, &[("A", 4), ("B", 4), ("C", 1)]);

        assert_eq!((tally.winners, tally.tied), (vec![A, B], vec![]));
    }

    #[test]
    fn candidate_without_votes_neither_wins_nor_ties() {
        let tally = count_multiple_choice(2, &[("B", 5)]);

        assert_eq!((tally.winners, tally.tied), (vec![B], vec![]));
    }
}
