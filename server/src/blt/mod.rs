//! BLT, the ballot file format that OpenSTV and OpaVote read.
//!
//! ```text
//! 3 1          candidates and seats
//! 2 1 3 0      two ballots that choose candidate 1, then candidate 3
//! 1 2 0
//! 0            end of the ballots
//! "Ana"
//! "Ben"
//! "Chloe"
//! "President"  title
//! ```

mod parse;

use std::collections::BTreeMap;
use std::fmt;

pub use parse::{MAX_FILE_BYTES, ParseError, parse_ballot_file};

use crate::tally::{BallotGroup, Contest, Method};

/// One question's anonymous ballots. `Display` writes it as BLT.
#[derive(Debug, Clone, PartialEq, Eq)]
pub struct BallotFile {
    pub title: String,
    pub candidate_names: Vec<String>,
    pub seats: usize,
    pub ballots: Vec<BallotGroup>,
}

impl BallotFile {
    pub fn get_contest(&self, method: Method) -> Contest {
        Contest {
            method,
            candidate_count: self.candidate_names.len(),
            seats: self.seats,
        }
    }
}

impl fmt::Display for BallotFile {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        // Sorted and merged, so that the file shows nothing of the order in storage and the same
        // ballots always give the same bytes.
        let mut counts: BTreeMap<&[usize], u64> = BTreeMap::new();
        for ballot in &self.ballots {
            *counts.entry(&ballot.choices).or_default() += ballot.count;
        }

        writeln!(formatter, "{} {}", self.candidate_names.len(), self.seats)?;
        for (choices, count) in counts {
            write!(formatter, "{count}")?;
            for choice in choices {
                write!(formatter, " {}", choice + 1)?;
            }
            writeln!(formatter, " 0")?;
        }
        writeln!(formatter, "0")?;
        for text in self.candidate_names.iter().chain([&self.title]) {
            writeln!(formatter, "\"{}\"", replace_unquotable(text))?;
        }
        Ok(())
    }
}

/// BLT has no escapes, so a string can hold neither a double quote nor a line break.
fn replace_unquotable(text: &str) -> String {
    text.replace('"', "'").replace(
        |character: char| character.is_control() || character.is_whitespace(),
        " ",
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_file(names: &[&str], ballots: &[&[usize]]) -> BallotFile {
        BallotFile {
            title: "President".into(),
            candidate_names: names.iter().map(|&name| name.into()).collect(),
            seats: 1,
            ballots: ballots
                .iter()
                .map(|choices| BallotGroup {
                    choices: choices.to_vec(),
                    count: 1,
                })
                .collect(),
        }
    }

    #[test]
    fn writes_ballots_sorted_and_merged() {
        let file = build_file(&["Ana", "Ben"], &[&[1], &[0, 1], &[0], &[0, 1]]);

        assert_eq!(
            file.to_string(),
            "2 1\n1 1 0\n2 1 2 0\n1 2 0\n0\n\"Ana\"\n\"Ben\"\n\"President\"\n"
        );
    }

    #[test]
    fn keeps_a_name_inside_its_quotes_and_on_its_line() {
        let file = build_file(&["Ana \"Ace\"\nRuiz", "Ben"], &[]);

        assert!(file.to_string().contains("\n\"Ana 'Ace' Ruiz\"\n"));
    }

    #[test]
    fn parses_what_it_writes() {
        let file = build_file(&["李 #1 🎓", "=O'Neil (B), Jr."], &[&[0, 1], &[1]]);

        assert_eq!(parse_ballot_file(file.to_string().as_bytes()), Ok(file));
    }
}
