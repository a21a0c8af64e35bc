//! The results as one spreadsheet table.

use csv::{QuoteStyle, Terminator, WriterBuilder};
use uuid::Uuid;

use super::question_result::{Outcome, QuestionResult, Round};
use crate::elections::content::{Candidate, CandidateKind, ElectionContent, Question};
use crate::elections::turnout::Turnout;
use crate::tally::Votes;

const HEADER: [&str; 6] = [
    "Election",
    "Question",
    "Round",
    "Candidate",
    "Votes",
    "Result",
];
/// Without it, Excel reads the file in a legacy encoding.
const BYTE_ORDER_MARK: &str = "\u{feff}";

#[derive(Default)]
struct Row<'a> {
    prompt: &'a str,
    round_number: Option<usize>,
    label: &'a str,
    votes: Option<Votes>,
    result: &'a str,
}

pub(super) fn format_results_csv(
    title: &str,
    content: &ElectionContent,
    turnout: &Turnout,
    results: &[QuestionResult],
) -> anyhow::Result<String> {
    let voter_count = turnout.eligible_count + turnout.late_registration_count;
    let mut rows = vec![
        create_total_row("", "(eligible voters)", voter_count as u64),
        create_total_row("", "(ballots cast)", turnout.ballot_count as u64),
    ];
    for (question, result) in content.questions.iter().zip(results) {
        rows.extend(list_question_rows(question, result));
    }

    let mut writer = WriterBuilder::new()
        .quote_style(QuoteStyle::NonNumeric)
        .terminator(Terminator::CRLF)
        .from_writer(Vec::from(BYTE_ORDER_MARK));
    writer.write_record(HEADER)?;
    for row in rows {
        writer.write_record([
            escape_text(title),
            escape_text(row.prompt),
            row.round_number
                .map(|number| number.to_string())
                .unwrap_or_default(),
            escape_text(row.label),
            row.votes.map(|votes| votes.to_string()).unwrap_or_default(),
            row.result.to_owned(),
        ])?;
    }
    Ok(String::from_utf8(writer.into_inner()?)?)
}

fn create_total_row<'a>(prompt: &'a str, label: &'a str, count: u64) -> Row<'a> {
    Row {
        prompt,
        label,
        votes: Some(Votes::from_whole(count)),
        ..Row::default()
    }
}

fn list_question_rows<'a>(question: &'a Question, result: &QuestionResult) -> Vec<Row<'a>> {
    let prompt = question.prompt.as_str();
    let find_candidate = |id: Uuid| {
        question
            .candidates
            .iter()
            .find(|candidate| candidate.id == id)
    };
    let mut rows = Vec::new();
    for (number, round) in (1..).zip(&result.rounds) {
        let round_number = Some(number);
        let tied: &[Uuid] = if number == result.rounds.len() {
            &result.tied
        } else {
            &[]
        };
        rows.extend(round.votes.iter().filter_map(|votes| {
            let candidate = find_candidate(votes.candidate_id)?;
            Some(Row {
                prompt,
                round_number,
                label: &candidate.name,
                votes: Some(votes.count),
                result: describe_decision(candidate, round, tied),
            })
        }));
        if round.exhausted > Votes::default() {
            let votes = Some(round.exhausted);
            rows.push(Row {
                prompt,
                round_number,
                label: "(exhausted)",
                votes,
                result: "",
            });
        }
    }
    rows.push(create_total_row(
        prompt,
        "(abstentions)",
        result.abstain_count,
    ));
    rows.extend(result.outcome.map(|outcome| Row {
        prompt,
        label: "(outcome)",
        result: describe_outcome(outcome),
        ..Row::default()
    }));
    rows
}

fn describe_decision(candidate: &Candidate, round: &Round, tied: &[Uuid]) -> &'static str {
    if round.elected.contains(&candidate.id) {
        match candidate.kind {
            CandidateKind::Person => "Elected",
            CandidateKind::Yes | CandidateKind::No => "Most votes",
            CandidateKind::ReopenNominations => "Seat vacant",
        }
    } else if round.eliminated.contains(&candidate.id) {
        "Eliminated"
    } else if tied.contains(&candidate.id) {
        "Tied"
    } else {
        ""
    }
}

fn describe_outcome(outcome: Outcome) -> &'static str {
    match outcome {
        Outcome::Passed => "Passed",
        Outcome::Failed => "Failed",
        Outcome::QuorumNotMet => "Quorum not met",
    }
}

/// Prefixes an apostrophe to text that a spreadsheet would read as a formula, a number or a date.
fn escape_text(text: &str) -> String {
    let is_formula = text
        .trim_start()
        .starts_with(['=', '+', '-', '@', '＝', '＋', '－', '＠']);
    let is_numeric = text.contains(char::is_numeric) && !text.contains(char::is_alphabetic);
    if is_formula || is_numeric {
        format!("'{text}")
    } else {
        text.to_owned()
    }
}

#[cfg(test)]
mod tests {
    use super::escape_text;

    #[test]
    fn escapes_formulas_numbers_and_dates() {
        for text in ["=SUM(A1)", "+A1", "-A1", "@A1", "\t=A1", "007", "1/2"] {
            assert_eq!(escape_text(text), format!("'{text}"));
        }
    }

    #[test]
    fn leaves_other_text_unchanged() {
        for text in ["", "O'Neil", "李", "24-Hour Library", "A = B"] {
            assert_eq!(escape_text(text), text);
        }
    }
}
