//! The state that both ranked methods share: which candidate holds each ballot, at what value.

use super::{BallotGroup, Round, Votes, sum_ballots};

#[derive(Clone, Copy, PartialEq, Eq)]
enum Status {
    Continuing,
    Elected,
    Eliminated,
}

/// Identical ballots that have moved together.
struct Parcel<'a> {
    later_choices: &'a [usize],
    count: u64,
    /// The value of each ballot.
    value: Votes,
}

pub(super) struct Piles<'a> {
    statuses: Vec<Status>,
    totals: Vec<Votes>,
    parcels: Vec<Vec<Parcel<'a>>>,
    cast: Votes,
}

impl<'a> Piles<'a> {
    /// Gives each ballot to its first preference.
    pub fn new(candidate_count: usize, ballots: &'a [BallotGroup]) -> Self {
        let mut piles = Self {
            statuses: vec![Status::Continuing; candidate_count],
            totals: vec![Votes::default(); candidate_count],
            parcels: (0..candidate_count).map(|_| Vec::new()).collect(),
            cast: Votes::from_whole(sum_ballots(ballots)),
        };
        for ballot in ballots {
            piles.move_parcel(Parcel {
                later_choices: &ballot.choices,
                count: ballot.count,
                value: Votes::from_whole(1),
            });
        }
        piles
    }

    pub fn get_totals(&self) -> &[Votes] {
        &self.totals
    }

    pub fn list_continuing(&self) -> Vec<usize> {
        self.list_candidates(|status| status == Status::Continuing)
    }

    pub fn list_elected(&self) -> Vec<usize> {
        self.list_candidates(|status| status == Status::Elected)
    }

    /// A round with the current totals and no decisions.
    pub fn start_round(&self) -> Round {
        let held_units: u64 = self.totals.iter().map(|total| total.0).sum();
        Round {
            votes: self
                .list_candidates(|status| status != Status::Eliminated)
                .into_iter()
                .map(|candidate| (candidate, self.totals[candidate]))
                .collect(),
            exhausted: Votes(self.cast.0 - held_units),
            ..Round::default()
        }
    }

    pub fn elect_candidates(&mut self, candidates: &[usize]) {
        for &candidate in candidates {
            self.statuses[candidate] = Status::Elected;
        }
    }

    /// Eliminates `candidates` together and moves their ballots at their current values.
    pub fn eliminate_candidates(&mut self, candidates: &[usize]) {
        for &candidate in candidates {
            self.statuses[candidate] = Status::Eliminated;
            self.totals[candidate] = Votes::default();
        }
        for &candidate in candidates {
            for parcel in std::mem::take(&mut self.parcels[candidate]) {
                self.move_parcel(parcel);
            }
        }
    }

    /// Moves every ballot of an elected `candidate` at a reduced value, leaving them `quota`.
    pub fn transfer_surplus(&mut self, candidate: usize, quota: Votes) {
        let total = std::mem::replace(&mut self.totals[candidate], quota);
        let surplus_units = total.0 - quota.0;
        for parcel in std::mem::take(&mut self.parcels[candidate]) {
            // The rules truncate once per ballot, after multiplying.
            let value = Votes(parcel.value.0 * surplus_units / total.0);
            self.move_parcel(Parcel { value, ..parcel });
        }
    }

    /// Gives `parcel` to its next continuing choice. Without one it is exhausted.
    fn move_parcel(&mut self, parcel: Parcel<'a>) {
        let is_continuing = |&choice: &usize| self.statuses[choice] == Status::Continuing;
        if let Some(position) = parcel.later_choices.iter().position(is_continuing) {
            let candidate = parcel.later_choices[position];
            self.totals[candidate].0 += parcel.value.0 * parcel.count;
            self.parcels[candidate].push(Parcel {
                later_choices: &parcel.later_choices[position + 1..],
                ..parcel
            });
        }
    }

    fn list_candidates(&self, has_status: impl Fn(Status) -> bool) -> Vec<usize> {
        (0..self.statuses.len())
            .filter(|&candidate| has_status(self.statuses[candidate]))
            .collect()
    }
}

#[derive(Clone, Copy)]
pub(super) enum Extreme {
    Lowest,
    Highest,
}

/// Those of `candidates` who share the lowest or the highest of their `totals`.
pub(super) fn find_extreme(candidates: &[usize], totals: &[Votes], extreme: Extreme) -> Vec<usize> {
    let candidate_totals = candidates.iter().map(|&candidate| totals[candidate]);
    let extreme_total = match extreme {
        Extreme::Lowest => candidate_totals.min(),
        Extreme::Highest => candidate_totals.max(),
    };
    candidates
        .iter()
        .copied()
        .filter(|&candidate| Some(totals[candidate]) == extreme_total)
        .collect()
}
