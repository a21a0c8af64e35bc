use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::*;

const SEED: &str = "seed";

#[derive(Debug, Clone)]
struct Case {
    contest: Contest,
    ballots: Vec<BallotGroup>,
    shuffled_ballots: Vec<BallotGroup>,
    /// A permutation: the new index of each candidate.
    new_indexes: Vec<usize>,
}

fn generate_permutation(length: usize) -> impl Strategy<Value = Vec<usize>> {
    Just((0..length).collect::<Vec<_>>()).prop_shuffle()
}

fn generate_ballot(contest: Contest) -> impl Strategy<Value = BallotGroup> {
    let max_choices = if contest.method == Method::Single {
        1
    } else {
        contest.candidate_count
    };
    (
        generate_permutation(contest.candidate_count),
        1..=max_choices,
        1..12_u64,
    )
        .prop_map(|(ranking, length, count)| BallotGroup {
            choices: ranking[..length].to_vec(),
            count,
        })
}

fn generate_case(methods: &'static [Method]) -> impl Strategy<Value = Case> {
    (prop::sample::select(methods), 2..8_usize, 1..5_usize)
        .prop_flat_map(|(method, candidate_count, seats)| {
            let contest = Contest {
                method,
                candidate_count,
                seats: seats.min(candidate_count),
            };
            (
                Just(contest),
                prop::collection::vec(generate_ballot(contest), 1..25),
            )
        })
        .prop_flat_map(|(contest, ballots)| {
            let shuffled_ballots = Just(ballots.clone()).prop_shuffle();
            (
                shuffled_ballots,
                generate_permutation(contest.candidate_count),
            )
                .prop_map(move |(shuffled_ballots, new_indexes)| Case {
                    contest,
                    ballots: ballots.clone(),
                    shuffled_ballots,
                    new_indexes,
                })
        })
}

fn renumber_candidates(candidates: &[usize], new_indexes: &[usize]) -> Vec<usize> {
    candidates
        .iter()
        .map(|&candidate| new_indexes[candidate])
        .collect()
}

fn sort_values<T: Ord>(mut values: Vec<T>) -> Vec<T> {
    values.sort();
    values
}

const ALL_METHODS: &[Method] = &[Method::Single, Method::Multiple, Method::Ranked];

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 400,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn ballot_order_never_changes_the_tally(case in generate_case(ALL_METHODS)) {
        prop_assert_eq!(
            count_ballots(case.contest, &case.shuffled_ballots, SEED),
            count_ballots(case.contest, &case.ballots, SEED)
        );
    }

    #[test]
    fn merging_identical_ballots_never_changes_the_tally(case in generate_case(ALL_METHODS)) {
        let single_ballots: Vec<_> = case.ballots.iter()
            .flat_map(|group| vec![BallotGroup { count: 1, ..group.clone() }; group.count as usize])
            .collect();

        prop_assert_eq!(
            count_ballots(case.contest, &single_ballots, SEED),
            count_ballots(case.contest, &case.ballots, SEED)
        );
    }

    #[test]
    fn candidate_order_never_changes_the_tally(case in generate_case(ALL_METHODS)) {
        let renumber = |candidates: &[usize]| renumber_candidates(candidates, &case.new_indexes);
        let tally = count_ballots(case.contest, &case.ballots, SEED);
        // A lot gives every position the same chance, which `lot::tests` checks.
        prop_assume!(!tally.has_lot());
        let renumbered_ballots: Vec<_> = case.ballots.iter()
            .map(|group| BallotGroup { choices: renumber(&group.choices), count: group.count })
            .collect();

        let renumbered = count_ballots(case.contest, &renumbered_ballots, SEED);

        prop_assert_eq!(renumbered.winners, sort_values(renumber(&tally.winners)));
        prop_assert_eq!(renumbered.tied, sort_values(renumber(&tally.tied)));
        prop_assert_eq!(renumbered.rounds.len(), tally.rounds.len());
        for (actual, original) in renumbered.rounds.into_iter().zip(tally.rounds) {
            let expected = original.votes.iter()
                .map(|&(candidate, votes)| (case.new_indexes[candidate], votes))
                .collect();
            prop_assert_eq!(actual.votes, sort_values(expected));
        }
    }

    #[test]
    fn every_round_accounts_for_every_ballot(
        case in generate_case(&[Method::Single, Method::Ranked])
    ) {
        let tally = count_ballots(case.contest, &case.ballots, SEED);

        for round in tally.rounds {
            let held_units: u64 = round.votes.iter().map(|(_, votes)| votes.0).sum();
            prop_assert_eq!(
                Votes(held_units + round.exhausted.0),
                Votes::from_whole(sum_ballots(&case.ballots))
            );
        }
    }

    #[test]
    fn full_rankings_lose_only_what_is_truncated(case in generate_case(&[Method::Ranked])) {
        let mut ballots = case.ballots;
        for group in &mut ballots {
            let unranked: Vec<_> =
                case.new_indexes.iter().filter(|index| !group.choices.contains(index)).collect();
            group.choices.extend(unranked);
        }

        let tally = count_ballots(case.contest, &ballots, SEED);

        // A transfer truncates less than one unit from each ballot.
        for (transfer_count, round) in tally.rounds.iter().enumerate() {
            prop_assert!(round.exhausted.0 <= sum_ballots(&ballots) * transfer_count as u64);
        }
    }

    #[test]
    fn stv_fills_every_seat(case in generate_case(&[Method::Ranked])) {
        prop_assume!(case.contest.is_stv());

        let tally = count_ballots(case.contest, &case.ballots, SEED);

        prop_assert_eq!(tally.winners.len(), case.contest.seats);
    }
}
