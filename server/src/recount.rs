//! The `recount` command: repeats a count from a BLT file, with the code that counted the election.

use std::fmt;
use std::fs::File;
use std::io::Read;
use std::path::Path;

use anyhow::{Context, ensure};

use crate::blt::{BallotFile, MAX_FILE_BYTES, parse_ballot_file};
use crate::tally::{Method, Round, Tally, TieBreakMethod, count_ballots, sum_ballots};

/// Counts the BLT file at `path` and returns the report. `seed` is needed only if a lot is drawn.
pub fn recount_file(path: &Path, method: Method, seed: Option<&str>) -> anyhow::Result<String> {
    let mut bytes = Vec::new();
    File::open(path)
        .and_then(|file| file.take(MAX_FILE_BYTES as u64 + 1).read_to_end(&mut bytes))
        .with_context(|| format!("cannot read {}", path.display()))?;
    let file = parse_ballot_file(&bytes)
        .with_context(|| format!("{} is not a valid BLT file", path.display()))?;
    recount_ballots(&file, method, seed)
}

fn recount_ballots(
    file: &BallotFile,
    method: Method,
    seed: Option<&str>,
) -> anyhow::Result<String> {
    ensure!(
        method != Method::Single || file.ballots.iter().all(|ballot| ballot.choices.len() == 1),
        "a ballot has several choices, which --method single does not allow; use multiple or ranked"
    );
    let tally = count_ballots(
        file.get_contest(method),
        &file.ballots,
        seed.unwrap_or_default(),
    );
    ensure!(
        seed.is_some() || !tally.has_lot(),
        "this count breaks a tie by lot; pass the seed that is shown with the result as --seed"
    );
    Ok(Report {
        file,
        method,
        tally,
    }
    .to_string())
}

struct Report<'a> {
    file: &'a BallotFile,
    method: Method,
    tally: Tally,
}

impl Report<'_> {
    fn get_method_name(&self) -> &'static str {
        match self.method {
            Method::Single => "single choice",
            Method::Multiple => "multiple choice",
            Method::Ranked if self.file.get_contest(self.method).is_stv() => "Scottish STV",
            Method::Ranked => "instant runoff",
        }
    }

    fn join_names(&self, candidates: &[usize]) -> String {
        let names: Vec<_> = candidates
            .iter()
            .map(|&index| self.file.candidate_names[index].as_str())
            .collect();
        names.join("; ")
    }

    fn write_round(&self, formatter: &mut fmt::Formatter<'_>, round: &Round) -> fmt::Result {
        for &(candidate, votes) in &round.votes {
            writeln!(
                formatter,
                "{votes:>14}  {}",
                self.file.candidate_names[candidate]
            )?;
        }
        if self.method == Method::Ranked {
            writeln!(formatter, "{:>14}  (exhausted)", round.exhausted)?;
        }
        if !round.elected.is_empty() {
            writeln!(formatter, "  Elected: {}", self.join_names(&round.elected))?;
        }
        if let Some(tie_break) = &round.tie_break {
            let method = match tie_break.method {
                TieBreakMethod::EarlierRound => "an earlier round",
                TieBreakMethod::Lot => "lot",
            };
            let names = self.join_names(&tie_break.candidates);
            writeln!(formatter, "  Tie broken by {method}: {names}")?;
        }
        if let Some(candidate) = round.surplus_from {
            writeln!(
                formatter,
                "  Surplus transferred: {}",
                self.join_names(&[candidate])
            )?;
        }
        if !round.eliminated.is_empty() {
            writeln!(
                formatter,
                "  Eliminated: {}",
                self.join_names(&round.eliminated)
            )?;
        }
        Ok(())
    }
}

impl fmt::Display for Report<'_> {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        writeln!(formatter, "{}", self.file.title)?;
        writeln!(formatter, "Method: {}", self.get_method_name())?;
        writeln!(formatter, "Seats: {}", self.file.seats)?;
        writeln!(formatter, "Ballots: {}", sum_ballots(&self.file.ballots))?;
        if let Some(quota) = self.tally.quota {
            writeln!(formatter, "Quota: {quota}")?;
        }
        for (round_number, round) in (1..).zip(&self.tally.rounds) {
            writeln!(formatter, "\nRound {round_number}")?;
            self.write_round(formatter, round)?;
        }
        match &self.tally.winners[..] {
            [] => writeln!(formatter, "\nNo winner")?,
            winners => writeln!(formatter, "\nWinners: {}", self.join_names(winners))?,
        }
        if !self.tally.tied.is_empty() {
            writeln!(formatter, "Tied: {}", self.join_names(&self.tally.tied))?;
        }
        Ok(())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_file(header_and_ballots: &str) -> BallotFile {
        let text = format!("{header_and_ballots}\n0\nAna\nBen\nChloe\nPresident");
        parse_ballot_file(text.as_bytes()).unwrap()
    }

    #[test]
    fn reports_each_round_and_the_winner() {
        let file = build_file("3 1\n2 1 2 0\n1 2 1 0\n2 3 2 0");

        let report = recount_ballots(&file, Method::Ranked, None).unwrap();

        let expected = "\
President
Method: instant runoff
Seats: 1
Ballots: 5

Round 1
             2  Ana
             1  Ben
             2  Chloe
             0  (exhausted)
  Eliminated: Ben

Round 2
             3  Ana
             2  Chloe
             0  (exhausted)
  Elected: Ana

Winners: Ana
";
        assert_eq!(report, expected);
    }

    #[test]
    fn reports_a_tie() {
        let file = build_file("3 2\n7 1 0\n4 2 0\n4 3 0");

        let report = recount_ballots(&file, Method::Multiple, None).unwrap();

        assert!(
            report.ends_with("Winners: Ana\nTied: Ben; Chloe\n"),
            "{report}"
        );
    }

    #[test]
    fn asks_for_the_seed_when_a_lot_decides() {
        let file = build_file("3 2\n3 1 0\n2 2 0\n2 3 0");

        let error = recount_ballots(&file, Method::Ranked, None).unwrap_err();

        assert!(error.to_string().contains("--seed"));
    }

    #[test]
    fn refuses_rankings_as_single_choices() {
        let error = recount_ballots(&build_file("3 1\n1 1 2 0"), Method::Single, None).unwrap_err();

        assert!(error.to_string().contains("--method single"));
    }
}
