//! Whether a Yes or No question passed. Shares are compared by cross-multiplication, so rounding
//! never decides.

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Fraction {
    pub numerator: u64,
    pub denominator: u64,
}

#[derive(Debug, Clone, Copy, Default)]
pub struct InitiativeRules {
    /// The share of Yes and No votes that Yes must reach. Yes always needs more votes than No.
    pub pass_share: Option<Fraction>,
    /// The share of the voter roll that must cast a ballot.
    pub minimum_turnout: Option<Fraction>,
}

#[derive(Debug, Clone, Copy)]
pub struct InitiativeTotals {
    pub yes_count: u64,
    pub no_count: u64,
    /// Every ballot of the election, abstentions included.
    pub ballot_count: u64,
    pub voter_count: u64,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum InitiativeOutcome {
    Passed,
    Failed,
    QuorumNotMet,
}

impl Fraction {
    /// Whether `part` of `whole` is at least this fraction. Nothing is reached out of zero.
    fn is_reached(self, part: u64, whole: u64) -> bool {
        whole > 0 && part * self.denominator >= whole * self.numerator
    }
}

impl InitiativeRules {
    pub fn decide_outcome(self, totals: InitiativeTotals) -> InitiativeOutcome {
        let InitiativeTotals {
            yes_count,
            no_count,
            ballot_count,
            voter_count,
        } = totals;
        let has_quorum = self
            .minimum_turnout
            .is_none_or(|share| share.is_reached(ballot_count, voter_count));
        let has_pass_share = self
            .pass_share
            .is_none_or(|share| share.is_reached(yes_count, yes_count + no_count));

        if !has_quorum {
            InitiativeOutcome::QuorumNotMet
        } else if yes_count > no_count && has_pass_share {
            InitiativeOutcome::Passed
        } else {
            InitiativeOutcome::Failed
        }
    }
}

#[cfg(test)]
mod tests {
    use super::InitiativeOutcome::*;
    use super::*;

    const MAJORITY: InitiativeRules = InitiativeRules {
        pass_share: None,
        minimum_turnout: None,
    };
    const TWO_THIRDS: InitiativeRules = InitiativeRules {
        pass_share: Some(Fraction {
            numerator: 2,
            denominator: 3,
        }),
        ..MAJORITY
    };
    const TEN_PERCENT_TURNOUT: InitiativeRules = InitiativeRules {
        minimum_turnout: Some(Fraction {
            numerator: 10,
            denominator: 100,
        }),
        ..MAJORITY
    };

    fn build_totals(yes_count: u64, no_count: u64, abstain_count: u64) -> InitiativeTotals {
        let ballot_count = yes_count + no_count + abstain_count;
        InitiativeTotals {
            yes_count,
            no_count,
            ballot_count,
            voter_count: 60_000,
        }
    }

    #[test]
    fn majority_needs_more_yes_than_no() {
        assert_eq!(MAJORITY.decide_outcome(build_totals(51, 50, 0)), Passed);
        assert_eq!(MAJORITY.decide_outcome(build_totals(50, 50, 0)), Failed);
    }

    #[test]
    fn passes_at_exactly_the_share() {
        assert_eq!(TWO_THIRDS.decide_outcome(build_totals(200, 100, 0)), Passed);
    }

    #[test]
    fn fails_at_a_share_that_only_rounds_to_the_threshold() {
        assert_eq!(
            TWO_THIRDS.decide_outcome(build_totals(19_999, 10_000, 0)),
            Failed
        );
    }

    #[test]
    fn abstentions_are_outside_the_share() {
        assert_eq!(TWO_THIRDS.decide_outcome(build_totals(2, 1, 100)), Passed);
    }

    #[test]
    fn fails_when_everyone_abstains() {
        assert_eq!(TWO_THIRDS.decide_outcome(build_totals(0, 0, 100)), Failed);
    }

    #[test]
    fn abstentions_count_toward_the_quorum() {
        assert_eq!(
            TEN_PERCENT_TURNOUT.decide_outcome(build_totals(2, 1, 5_997)),
            Passed
        );
    }

    #[test]
    fn turnout_that_only_rounds_to_the_minimum_is_no_quorum() {
        assert_eq!(
            TEN_PERCENT_TURNOUT.decide_outcome(build_totals(5_999, 0, 0)),
            QuorumNotMet
        );
    }

    #[test]
    fn empty_voter_roll_is_no_quorum() {
        let totals = InitiativeTotals {
            voter_count: 0,
            ..build_totals(0, 0, 0)
        };

        assert_eq!(TEN_PERCENT_TURNOUT.decide_outcome(totals), QuorumNotMet);
    }
}
