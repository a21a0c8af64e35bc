//! Reads a registrar's roster from a CSV or XLSX file. Error messages are shown to the
//! administrator who uploads it.

mod delimited;
mod header;
mod table;
#[cfg(test)]
mod tests;
mod workbook;

use crate::limits::LIMITS;
use crate::users::email::EmailAddress;
use crate::users::student_id::StudentId;

pub const MAX_PROBLEM_COUNT: usize = 100;
pub const MAX_ROWS: usize = 200_000;

const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct RosterFile {
    pub columns: OptionalColumns,
    /// In file order. No two rows share an address or a student ID.
    pub rows: Vec<RosterRow>,
}

/// Which optional columns the file has.
#[derive(Debug, Clone, Copy, Default, PartialEq, Eq)]
pub struct OptionalColumns {
    pub name: bool,
    pub class_year: bool,
    pub department: bool,
    pub residence_hall: bool,
}

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct RosterRow {
    /// From 1, as a spreadsheet shows it.
    pub row_number: usize,
    pub email: EmailAddress,
    pub student_id: StudentId,
    pub name: Option<String>,
    pub class_year: Option<i32>,
    pub department: Option<String>,
    pub residence_hall: Option<String>,
}

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct RowProblem {
    pub row_numbers: Vec<usize>,
    pub message: String,
}

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
pub enum RosterFileError {
    #[error("This roster holds more than 20 MB of data. Remove the columns you don't need.")]
    TooLarge,
    #[error("This roster has more than 200,000 rows.")]
    TooManyRows,
    #[error(
        "This file can't be read. Save it as CSV UTF-8 or as an .xlsx workbook, without a password."
    )]
    Unreadable,
    #[error("No header row was found. The roster needs the columns \"Email\" and \"Student ID\".")]
    MissingHeader,
    #[error("The header row has no \"{0}\" column.")]
    MissingColumn(&'static str),
    #[error("Two columns are named \"{0}\". Rename or remove one.")]
    RepeatedColumn(String),
    #[error("The sheets \"{0}\" and \"{1}\" both list students. Put everyone on one sheet.")]
    SeveralSheets(String, String),
    #[error("This roster lists no students.")]
    NoStudents,
    /// The first `MAX_PROBLEM_COUNT` problems, in file order.
    #[error("Some rows need fixing.")]
    InvalidRows(Vec<RowProblem>),
}

/// Parses a whole file, whose format is told from its content. This takes up to a few seconds of CPU.
pub fn parse_roster_file(bytes: &[u8]) -> Result<RosterFile, RosterFileError> {
    if bytes.len() > LIMITS.roster_bytes {
        return Err(RosterFileError::TooLarge);
    }
    let table = if bytes.starts_with(ZIP_SIGNATURE) {
        workbook::read_workbook(bytes)?
    } else {
        delimited::read_delimited_text(bytes)?
    };
    table.into_roster_file()
}
