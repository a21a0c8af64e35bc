//! Turns rows of text, from either file format, into students.

use std::collections::{BTreeMap, HashMap};

use unicode_normalization::UnicodeNormalization;

use super::header::Header;
use super::{MAX_PROBLEM_COUNT, MAX_ROWS, RosterFile, RosterFileError, RosterRow, RowProblem};
use crate::limits::{CLASS_YEARS, LIMITS};
use crate::users::email::EmailAddress;
use crate::users::student_id::StudentId;

/// Rows of titles and notes that may come before the header.
const MAX_TITLE_ROWS: usize = 50;
/// What database exports write for a missing value, in lowercase.
const MISSING_VALUES: &[&str] = &[
    "-", "–", "—", "n/a", "#n/a", "na", "nan", "none", "null", "\\n",
];

/// The cells of a row that are not blank, by column index.
pub(super) type Cells = BTreeMap<usize, String>;

/// Trims a cell, collapses its whitespace and composes its accents. A blank cell gives `None`.
pub(super) fn clean_cell(text: &str) -> Option<String> {
    let visible_text = text.replace(['\u{200b}', '\u{feff}'], "");
    let words: Vec<&str> = visible_text.split_whitespace().collect();
    (!words.is_empty()).then(|| words.join(" ").nfc().collect())
}

#[derive(Default)]
pub(super) struct Table {
    header: Option<Header>,
    /// Why the first row that looked like a header was not one.
    header_error: Option<RosterFileError>,
    title_row_count: usize,
    data_row_count: usize,
    rows: Vec<RosterRow>,
    row_numbers_by_email: HashMap<String, usize>,
    row_numbers_by_student_id: HashMap<String, usize>,
    problems: Vec<RowProblem>,
}

impl Table {
    pub fn has_header(&self) -> bool {
        self.header.is_some()
    }

    pub fn has_data(&self) -> bool {
        self.data_row_count > 0
    }

    /// False once so many rows have passed without a header that the rest need not be read.
    pub fn accepts_rows(&self) -> bool {
        self.title_row_count <= MAX_TITLE_ROWS
    }

    pub fn add_row(&mut self, row_number: usize, cells: &Cells) -> Result<(), RosterFileError> {
        if cells.is_empty() {
            return Ok(());
        }
        let Some(header) = &self.header else {
            self.look_for_header(cells);
            return Ok(());
        };
        if header.is_repeated_by(cells) {
            return Ok(());
        }
        let row = parse_row(header, row_number, cells);
        self.add_parsed_row(row_number, row)
    }

    /// Records a data row, or the reason that it is invalid.
    pub fn add_parsed_row(
        &mut self,
        row_number: usize,
        row: Result<RosterRow, String>,
    ) -> Result<(), RosterFileError> {
        self.data_row_count += 1;
        if self.data_row_count > MAX_ROWS {
            return Err(RosterFileError::TooManyRows);
        }
        match row {
            Ok(row) => self.add_student(row),
            Err(message) => self.add_problem(vec![row_number], message),
        }
        Ok(())
    }

    pub fn into_roster_file(self) -> Result<RosterFile, RosterFileError> {
        let Some(header) = self.header else {
            return Err(self.header_error.unwrap_or(RosterFileError::MissingHeader));
        };
        if !self.problems.is_empty() {
            return Err(RosterFileError::InvalidRows(self.problems));
        }
        if self.rows.is_empty() {
            return Err(RosterFileError::NoStudents);
        }
        Ok(RosterFile {
            columns: header.get_optional_columns(),
            rows: self.rows,
        })
    }

    fn look_for_header(&mut self, cells: &Cells) {
        match Header::parse(cells) {
            Ok(header) => self.header = Some(header),
            Err(error) => {
                self.title_row_count += 1;
                if error != RosterFileError::MissingHeader {
                    self.header_error.get_or_insert(error);
                }
            }
        }
    }

    fn add_student(&mut self, row: RosterRow) {
        let email = row.email.as_str();
        let student_id = row.student_id.as_str();
        let email_row = *self
            .row_numbers_by_email
            .entry(email.to_owned())
            .or_insert(row.row_number);
        let student_id_row = *self
            .row_numbers_by_student_id
            .entry(student_id.to_uppercase())
            .or_insert(row.row_number);

        if email_row != row.row_number {
            let message = format!("The address {email} is listed twice.");
            self.add_problem(vec![email_row, row.row_number], message);
        } else if student_id_row != row.row_number {
            let message = format!("The student ID {student_id} is listed twice.");
            self.add_problem(vec![student_id_row, row.row_number], message);
        } else {
            self.rows.push(row);
        }
    }

    fn add_problem(&mut self, row_numbers: Vec<usize>, message: String) {
        if self.problems.len() < MAX_PROBLEM_COUNT {
            self.problems.push(RowProblem {
                row_numbers,
                message,
            });
        }
    }
}

fn parse_row(header: &Header, row_number: usize, cells: &Cells) -> Result<RosterRow, String> {
    let get_cell = |column: usize| cells.get(&column).map(String::as_str);
    let get_optional_cell = |column: Option<usize>| {
        get_cell(column?).filter(|text| !MISSING_VALUES.contains(&text.to_lowercase().as_str()))
    };
    let name_parts: Vec<&str> = header
        .name_parts
        .iter()
        .copied()
        .filter_map(get_cell)
        .collect();
    let name = (!name_parts.is_empty()).then(|| name_parts.join(" "));

    Ok(RosterRow {
        row_number,
        email: parse_email(get_cell(header.email))?,
        student_id: parse_student_id(get_cell(header.student_id))?,
        name: parse_text("name", name.as_deref(), LIMITS.display_name)?,
        class_year: get_optional_cell(header.class_year)
            .map(parse_class_year)
            .transpose()?,
        department: parse_text(
            "department",
            get_optional_cell(header.department),
            LIMITS.option_value,
        )?,
        residence_hall: parse_text(
            "residence hall",
            get_optional_cell(header.residence_hall),
            LIMITS.option_value,
        )?,
    })
}

fn parse_email(cell: Option<&str>) -> Result<EmailAddress, String> {
    let text = cell.ok_or("The e-mail address is missing.")?;
    EmailAddress::parse(text).map_err(|_| format!("{} isn't an e-mail address.", quote_cell(text)))
}

fn parse_student_id(cell: Option<&str>) -> Result<StudentId, String> {
    let text = cell.ok_or("The student ID is missing.")?;
    // Exports write ="00123" or '00123 so that a spreadsheet keeps the leading zeros.
    StudentId::parse(text.trim_matches(['=', '"', '\''])).map_err(|_| {
        format!(
            "{} isn't a student ID of 5 to 12 letters and digits.",
            quote_cell(text)
        )
    })
}

fn parse_class_year(text: &str) -> Result<i32, String> {
    let lowercase_text = text.to_lowercase();
    let digits = lowercase_text
        .trim_start_matches("class of ")
        .trim_end_matches(".0");
    match digits.parse() {
        Ok(year) if CLASS_YEARS.contains(&year) => Ok(year),
        _ => Err(format!(
            "{} isn't a class year, such as 2028.",
            quote_cell(text)
        )),
    }
}

fn parse_text(
    label: &str,
    cell: Option<&str>,
    max_length: usize,
) -> Result<Option<String>, String> {
    let Some(text) = cell else { return Ok(None) };
    if text.chars().count() > max_length {
        return Err(format!(
            "The {label} is longer than {max_length} characters."
        ));
    }
    if text.contains(|character: char| {
        character.is_control() || character == char::REPLACEMENT_CHARACTER
    }) {
        return Err(format!("The {label} has an unreadable character."));
    }
    Ok(Some(text.to_owned()))
}

fn quote_cell(text: &str) -> String {
    format!("\"{text:.60}\"")
}
