use super::{BallotGroup, Contest, Method, Round, Tally};

pub const A: usize = 0;
pub const B: usize = 1;
pub const C: usize = 2;
pub const D: usize = 3;

pub fn build_contest(method: Method, candidate_count: usize, seats: usize) -> Contest {
    Contest {
        method,
        candidate_count,
        seats,
    }
}

/// `("BA", 2)` is two ballots that choose B, then A.
pub fn build_ballots(groups: &[(&str, u64)]) -> Vec<BallotGroup> {
    groups
        .iter()
        .map(|&(letters, count)| BallotGroup {
            choices: letters
                .bytes()
                .map(|letter| usize::from(letter - b'A'))
                .collect(),
            count,
        })
        .collect()
}

/// A round's totals as `A 2, B 1`.
pub fn format_totals(round: &Round) -> String {
    let totals: Vec<_> = round
        .votes
        .iter()
        .map(|&(candidate, votes)| format!("{} {votes}", char::from(b'A' + candidate as u8)))
        .collect();
    totals.join(", ")
}

pub fn format_rounds(tally: &Tally) -> Vec<String> {
    tally.rounds.iter().map(format_totals).collect()
}
