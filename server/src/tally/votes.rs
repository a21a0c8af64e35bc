use std::fmt;

/// An exact number of votes, in units of 0.00001.
#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, PartialOrd, Ord)]
pub struct Votes(pub(super) u64);

impl Votes {
    pub(super) const UNITS_PER_VOTE: u64 = 100_000;

    pub fn from_whole(count: u64) -> Self {
        Self(count * Self::UNITS_PER_VOTE)
    }

    /// The nearest `f64`, which prints as the same five decimals below ten billion votes.
    pub fn to_f64(self) -> f64 {
        self.0 as f64 / Self::UNITS_PER_VOTE as f64
    }
}

/// Prints a whole number without decimals, and any other with five.
impl fmt::Display for Votes {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let whole = self.0 / Self::UNITS_PER_VOTE;
        match self.0 % Self::UNITS_PER_VOTE {
            0 => formatter.pad(&whole.to_string()),
            fraction => formatter.pad(&format!("{whole}.{fraction:05}")),
        }
    }
}
