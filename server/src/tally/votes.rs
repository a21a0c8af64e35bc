use std::fmt;

use serde::{Deserialize, Deserializer, Serialize, Serializer};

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

/// In JSON, a number of votes: an integer where it is whole.
impl Serialize for Votes {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        if self.0.is_multiple_of(Self::UNITS_PER_VOTE) {
            serializer.serialize_u64(self.0 / Self::UNITS_PER_VOTE)
        } else {
            serializer.serialize_f64(self.to_f64())
        }
    }
}

impl<'de> Deserialize<'de> for Votes {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let votes = f64::deserialize(deserializer)?;
        Ok(Self((votes * Self::UNITS_PER_VOTE as f64).round() as u64))
    }
}

#[cfg(test)]
mod tests {
    use super::Votes;

    #[test]
    fn json_keeps_every_decimal() {
        for (units, json) in [
            (0, "0"),
            (200_000, "2"),
            (1, "0.00001"),
            (6_500_012_345, "65000.12345"),
        ] {
            assert_eq!(serde_json::to_string(&Votes(units)).unwrap(), json);
            assert_eq!(serde_json::from_str::<Votes>(json).unwrap(), Votes(units));
        }
    }
}
