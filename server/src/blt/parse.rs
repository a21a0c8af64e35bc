use super::BallotFile;
use crate::tally::BallotGroup;
use crate::text_file::decode_text;

pub const MAX_FILE_BYTES: usize = 100 * 1024 * 1024;
const MAX_CANDIDATES: usize = 1_000;
/// Keeps the tally's arithmetic within `u64`.
const MAX_BALLOTS: u64 = 100_000_000;

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
pub enum ParseError {
    #[error("the file is larger than {} MB", MAX_FILE_BYTES / 1024 / 1024)]
    TooLarge,
    #[error("the file is empty")]
    Empty,
    #[error("line {line_number}: {reason}")]
    InvalidLine { line_number: usize, reason: String },
    #[error("the file ends before the line \"0\" that follows the last ballot")]
    MissingBallotTerminator,
    #[error(
        "expected {expected} candidate names and a title after the ballots, found {found} lines"
    )]
    WrongNameCount { expected: usize, found: usize },
}

/// Reads a BLT file. Comments, ballot ids and skipped ranks are accepted. Empty ballots and
/// withdrawn candidates are left out.
pub fn parse_ballot_file(bytes: &[u8]) -> Result<BallotFile, ParseError> {
    if bytes.len() > MAX_FILE_BYTES {
        return Err(ParseError::TooLarge);
    }
    let text = decode_text(bytes).replace("\r\n", "\n");
    let mut lines = (1..)
        .zip(text.split(['\n', '\r']).map(str::trim))
        .filter(|(_, line)| !line.is_empty() && !line.starts_with('#'));
    let create_line_error = |line_number| {
        move |reason| ParseError::InvalidLine {
            line_number,
            reason,
        }
    };

    let (line_number, header) = lines.next().ok_or(ParseError::Empty)?;
    let (candidate_count, seats) = parse_header(header).map_err(create_line_error(line_number))?;

    let mut withdrawn = Vec::new();
    let mut ballots = Vec::new();
    let mut ballot_count = 0_u64;
    loop {
        let (line_number, line) = lines.next().ok_or(ParseError::MissingBallotTerminator)?;
        let tokens = split_tokens(line);
        if tokens == ["0"] {
            break;
        }
        if ballots.is_empty() && tokens.iter().all(|token| token.starts_with('-')) {
            for token in tokens {
                let candidate = parse_candidate(&token[1..], candidate_count);
                withdrawn.push(candidate.map_err(create_line_error(line_number))?);
            }
            continue;
        }
        let ballot =
            parse_ballot(&tokens, candidate_count).map_err(create_line_error(line_number))?;
        ballot_count = ballot_count.saturating_add(ballot.count);
        if ballot_count > MAX_BALLOTS {
            return Err(create_line_error(line_number)(format!(
                "more than {MAX_BALLOTS} ballots"
            )));
        }
        ballots.push(ballot);
    }

    let name_lines: Vec<&str> = lines.map(|(_, line)| line).collect();
    let (candidate_names, title) = parse_names(&name_lines, candidate_count)?;
    let mut file = BallotFile {
        title,
        candidate_names,
        seats,
        ballots,
    };
    remove_candidates(&mut file, withdrawn);
    file.ballots
        .retain(|ballot| ballot.count > 0 && !ballot.choices.is_empty());
    Ok(file)
}

/// The tokens of a line of numbers, without a leading `(id)` or a trailing `# comment`.
fn split_tokens(line: &str) -> Vec<&str> {
    let line = line.split_once('#').map_or(line, |(content, _)| content);
    let after_id = line.strip_prefix('(').and_then(|rest| rest.split_once(')'));
    after_id
        .map_or(line, |(_, content)| content)
        .split_whitespace()
        .collect()
}

fn parse_header(line: &str) -> Result<(usize, usize), String> {
    let numbers: Result<Vec<usize>, _> = split_tokens(line).into_iter().map(str::parse).collect();
    let Ok(&[candidate_count, seats]) = numbers.as_deref() else {
        return Err("expected the number of candidates and of seats, such as \"4 2\"".into());
    };
    if !(1..=MAX_CANDIDATES).contains(&candidate_count) {
        return Err(format!(
            "expected 1 to {MAX_CANDIDATES} candidates, found {candidate_count}"
        ));
    }
    if !(1..=candidate_count).contains(&seats) {
        return Err(format!(
            "expected 1 to {candidate_count} seats, found {seats}"
        ));
    }
    Ok((candidate_count, seats))
}

fn parse_ballot(tokens: &[&str], candidate_count: usize) -> Result<BallotGroup, String> {
    let [count, ranks @ .., "0"] = tokens else {
        return Err("expected a ballot that ends with 0, or the line \"0\" after the last".into());
    };
    let count = count
        .parse()
        .map_err(|_| format!("the ballot count {count:?} is not a whole number"))?;

    let mut choices = Vec::new();
    for &rank in ranks.iter().filter(|&&rank| rank != "-") {
        if rank.contains('=') {
            return Err(format!("equal rankings such as {rank:?} are not supported"));
        }
        let candidate = parse_candidate(rank, candidate_count)?;
        if choices.contains(&candidate) {
            return Err(format!("candidate {rank} appears twice on one ballot"));
        }
        choices.push(candidate);
    }
    Ok(BallotGroup { choices, count })
}

fn parse_candidate(token: &str, candidate_count: usize) -> Result<usize, String> {
    match token.parse::<usize>() {
        Ok(number) if (1..=candidate_count).contains(&number) => Ok(number - 1),
        _ => Err(format!(
            "{token:?} is not a candidate number from 1 to {candidate_count}"
        )),
    }
}

/// The candidate names and the title. Each name is a line, quoted or not, unless there are too few
/// lines, in which case each is a quoted string. Text after the title is ignored.
fn parse_names(lines: &[&str], expected: usize) -> Result<(Vec<String>, String), ParseError> {
    let mut names: Vec<String> = if lines.len() >= expected {
        lines
            .iter()
            .map(|line| split_strings(line).join(", "))
            .collect()
    } else {
        lines
            .iter()
            .flat_map(|line| split_strings(line))
            .map(str::to_owned)
            .collect()
    };
    if names.len() <= expected {
        return Err(ParseError::WrongNameCount {
            expected,
            found: lines.len(),
        });
    }
    let title = names.swap_remove(expected);
    names.truncate(expected);
    Ok((names, title))
}

/// The quoted strings of a line, such as a name and a party, or the line itself if it is unquoted.
fn split_strings(line: &str) -> Vec<&str> {
    if line.starts_with('"') {
        line.split('"').skip(1).step_by(2).collect()
    } else {
        vec![line]
    }
}

fn remove_candidates(file: &mut BallotFile, mut candidates: Vec<usize>) {
    candidates.sort_unstable();
    candidates.dedup();
    for &removed in candidates.iter().rev() {
        file.candidate_names.remove(removed);
        for ballot in &mut file.ballots {
            ballot.choices.retain(|&choice| choice != removed);
            for choice in ballot
                .choices
                .iter_mut()
                .filter(|choice| **choice > removed)
            {
                *choice -= 1;
            }
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const CLEAN: &str = "3 1\n2 1 3 0\n1 2 0\n0\n\"Ana\"\n\"Zoë\"\n\"Chloe\"\n\"President\"\n";

    fn parse_text(text: &str) -> BallotFile {
        parse_ballot_file(text.as_bytes()).unwrap()
    }

    fn get_error(text: &str) -> String {
        parse_ballot_file(text.as_bytes()).unwrap_err().to_string()
    }

    #[test]
    fn reads_ballots_names_and_title() {
        let expected = BallotFile {
            title: "President".into(),
            candidate_names: vec!["Ana".into(), "Zoë".into(), "Chloe".into()],
            seats: 1,
            ballots: vec![
                BallotGroup {
                    choices: vec![0, 2],
                    count: 2,
                },
                BallotGroup {
                    choices: vec![1],
                    count: 1,
                },
            ],
        };

        assert_eq!(parse_text(CLEAN), expected);
    }

    #[test]
    fn reads_other_spellings_like_the_clean_file() {
        for text in [
            format!("\u{feff}{CLEAN}"),
            CLEAN.replace('\n', "\r\n"),
            CLEAN.replace('\n', "\r"),
            CLEAN.replace('\n', " \n\n"),
            CLEAN.replace(' ', "\t"),
            CLEAN.replace('"', ""),
            CLEAN.replace("\"\n\"", "\" \""),
            CLEAN.replace('\n', " # comment\n"),
            CLEAN.replace("2 1 3 0", "(id 7) 2 1 - 3 0\n5 0"),
            format!("# comment\n{}", CLEAN.trim_end()),
        ] {
            assert_eq!(parse_text(&text), parse_text(CLEAN), "{text:?}");
        }
    }

    #[test]
    fn joins_a_name_and_its_party() {
        let file = parse_text(&CLEAN.replace("\"Ana\"", "\"Ana\" \"Green\""));

        assert_eq!(file.candidate_names[0], "Ana, Green");
    }

    #[test]
    fn leaves_out_a_withdrawn_candidate() {
        let file = parse_text(&CLEAN.replacen('\n', "\n-2\n", 1));

        assert_eq!(file.candidate_names, ["Ana", "Chloe"]);
        assert_eq!(
            file.ballots,
            [BallotGroup {
                choices: vec![0, 1],
                count: 2
            }]
        );
    }

    #[test]
    fn names_the_line_and_the_fault_of_a_ballot() {
        for (ballot, expected) in [
            (
                "1 4 0",
                "line 3: \"4\" is not a candidate number from 1 to 3",
            ),
            ("1 2 2 0", "line 3: candidate 2 appears twice on one ballot"),
            (
                "1 1=2 0",
                "line 3: equal rankings such as \"1=2\" are not supported",
            ),
            (
                "0.5 2 0",
                "line 3: the ballot count \"0.5\" is not a whole number",
            ),
            (
                "18446744073709551615 2 0",
                "line 3: more than 100000000 ballots",
            ),
        ] {
            assert_eq!(get_error(&CLEAN.replace("1 2 0", ballot)), expected);
        }
    }

    #[test]
    fn refuses_more_seats_than_candidates() {
        assert_eq!(
            get_error("3 4\n0\n"),
            "line 1: expected 1 to 3 seats, found 4"
        );
    }

    #[test]
    fn refuses_a_file_that_ends_among_the_ballots() {
        assert_eq!(
            parse_ballot_file(b"3 1\n2 1 3 0\n"),
            Err(ParseError::MissingBallotTerminator)
        );
    }

    #[test]
    fn refuses_a_file_that_lacks_a_name() {
        assert_eq!(
            get_error(&CLEAN.replace("\"Ana\"\n", "")),
            "expected 3 candidate names and a title after the ballots, found 3 lines"
        );
    }
}
