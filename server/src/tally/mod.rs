//! Counting rules as pure functions. Candidates are indexes from 0, and abstentions are not passed
//! in. docs/counting.md describes each procedure.

mod initiative;
mod instant_runoff;
mod lot;
mod piles;
mod plurality;
#[cfg(test)]
mod property_tests;
mod stv;
#[cfg(test)]
mod test_support;
mod votes;

pub use initiative::{Fraction, InitiativeOutcome, InitiativeRules, InitiativeTotals};
pub use votes::Votes;

#[derive(Debug, Clone, Copy, PartialEq, Eq, clap::ValueEnum, strum::Display)]
#[strum(serialize_all = "lowercase")]
pub enum Method {
    /// One choice a ballot; the most votes win
    Single,
    /// Several choices a ballot; the most votes win
    Multiple,
    /// Instant runoff for one seat, Scottish STV for more
    Ranked,
}

/// What is being counted. `seats` is at least 1.
#[derive(Debug, Clone, Copy)]
pub struct Contest {
    pub method: Method,
    pub candidate_count: usize,
    pub seats: usize,
}

/// `count` identical ballots. `choices` is not empty and holds distinct indexes below
/// `Contest::candidate_count`, most preferred first where the method is ranked.
#[derive(Debug, Clone, PartialEq, Eq, PartialOrd, Ord)]
pub struct BallotGroup {
    pub choices: Vec<usize>,
    pub count: u64,
}

/// The result of a count. Every list of candidates is ascending.
#[derive(Debug, Clone, PartialEq, Eq)]
pub struct Tally {
    pub winners: Vec<usize>,
    /// Candidates who are tied for the seats that `winners` leaves unfilled.
    pub tied: Vec<usize>,
    /// The votes that elect a candidate. Only STV has one.
    pub quota: Option<u64>,
    pub rounds: Vec<Round>,
}

/// Vote totals and the decisions made on them. Ballots move in the next round.
#[derive(Debug, Clone, Default, PartialEq, Eq)]
pub struct Round {
    /// The total of each candidate who was not eliminated in an earlier round.
    pub votes: Vec<(usize, Votes)>,
    /// Cumulative, and including what STV loses to truncation.
    pub exhausted: Votes,
    pub elected: Vec<usize>,
    pub eliminated: Vec<usize>,
    /// The elected candidate whose surplus is transferred to produce the next round.
    pub surplus_from: Option<usize>,
    /// Set when the candidate in `eliminated` or `surplus_from` was one of several with equal totals.
    pub tie_break: Option<TieBreak>,
}

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct TieBreak {
    pub candidates: Vec<usize>,
    pub method: TieBreakMethod,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum TieBreakMethod {
    EarlierRound,
    Lot,
}

impl Contest {
    pub fn is_stv(&self) -> bool {
        self.method == Method::Ranked && self.seats > 1
    }
}

impl Tally {
    /// Whether the result depends on the seed.
    pub fn has_lot(&self) -> bool {
        self.rounds
            .iter()
            .filter_map(|round| round.tie_break.as_ref())
            .any(|tie_break| tie_break.method == TieBreakMethod::Lot)
    }
}

/// Counts a closed question. `lot_seed` decides the STV ties that earlier rounds cannot.
pub fn count_ballots(contest: Contest, ballots: &[BallotGroup], lot_seed: &str) -> Tally {
    match contest.method {
        Method::Single | Method::Multiple => plurality::count_plurality(contest, ballots),
        Method::Ranked if ballots.is_empty() => count_first_preferences(contest, ballots),
        Method::Ranked if contest.is_stv() => stv::count_stv(contest, ballots, lot_seed),
        Method::Ranked => instant_runoff::count_instant_runoff(contest, ballots),
    }
}

/// Counts an open question. STV shows first preferences only, as its seed does not exist yet.
pub fn count_live_ballots(contest: Contest, ballots: &[BallotGroup]) -> Tally {
    if contest.is_stv() {
        count_first_preferences(contest, ballots)
    } else {
        count_ballots(contest, ballots, "")
    }
}

/// The number of ballots in all groups.
pub fn sum_ballots(ballots: &[BallotGroup]) -> u64 {
    ballots.iter().map(|ballot| ballot.count).sum()
}

fn count_first_preferences(contest: Contest, ballots: &[BallotGroup]) -> Tally {
    Tally {
        winners: Vec::new(),
        tied: Vec::new(),
        quota: None,
        rounds: vec![piles::Piles::new(contest.candidate_count, ballots).start_round()],
    }
}

#[cfg(test)]
mod tests {
    use super::test_support::*;
    use super::*;

    #[test]
    fn unanswered_question_has_no_winner_and_no_tie() {
        for (method, seats) in [
            (Method::Single, 1),
            (Method::Multiple, 2),
            (Method::Ranked, 1),
            (Method::Ranked, 3),
        ] {
            let tally = count_ballots(build_contest(method, 3, seats), &[], "seed");

            assert_eq!((tally.winners, tally.tied), (vec![], vec![]), "{method}");
            assert_eq!(tally.rounds.len(), 1);
            assert_eq!(format_totals(&tally.rounds[0]), "A 0, B 0, C 0");
        }
    }

    #[test]
    fn live_stv_shows_first_preferences_only() {
        let ballots = build_ballots(&[("AB", 8), ("BC", 2), ("C", 1)]);

        let tally = count_live_ballots(build_contest(Method::Ranked, 3, 2), &ballots);

        assert_eq!(tally.rounds.len(), 1);
        assert_eq!(format_totals(&tally.rounds[0]), "A 8, B 2, C 1");
        assert!(tally.winners.is_empty() && tally.rounds[0].elected.is_empty());
    }

    #[test]
    fn live_instant_runoff_shows_every_round() {
        let contest = build_contest(Method::Ranked, 3, 1);
        let ballots = build_ballots(&[("AB", 2), ("BA", 1), ("CB", 2)]);

        assert_eq!(count_live_ballots(contest, &ballots).rounds.len(), 2);
    }
}
