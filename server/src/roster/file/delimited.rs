//! CSV and its dialects.

use csv::{ReaderBuilder, StringRecord};
use csv_nose::Sniffer;

use super::RosterFileError;
use super::table::{Table, clean_cell};
use crate::text_file::decode_text;

const MAX_COLUMNS: usize = 1_000;
const HEADER_SEARCH_LINE_COUNT: usize = 100;

pub(super) fn read_delimited_text(bytes: &[u8]) -> Result<Table, RosterFileError> {
    let text = decode_text(bytes).replace("\r\n", "\n").replace('\r', "\n");
    if text.contains('\0') {
        return Err(RosterFileError::Unreadable);
    }
    let delimiter = detect_delimiter(&text);
    let mut reader = ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes());

    let mut table = Table::default();
    let mut record = StringRecord::new();
    let mut header_width = 0;
    let mut row_number = 0;
    while table.accepts_rows()
        && reader
            .read_record(&mut record)
            .map_err(|_| RosterFileError::Unreadable)?
    {
        // The reader skips empty lines, which a spreadsheet shows as rows.
        let offset = record
            .position()
            .map_or(0, |position| position.byte() as usize);
        row_number += 1 + text.as_bytes()[offset..]
            .iter()
            .take_while(|&&byte| byte == b'\n')
            .count();

        if !table.has_header() {
            header_width = record.len();
        } else if let Some(message) = find_quoting_fault(&record, header_width, delimiter) {
            table.add_parsed_row(row_number, Err(message.to_owned()))?;
            continue;
        }
        let cells = (0..MAX_COLUMNS)
            .zip(&record)
            .filter_map(|(column, field)| Some((column, clean_cell(field)?)))
            .collect();
        table.add_row(row_number, &cells)?;
    }
    Ok(table)
}

/// Samples the header's line alone, as the commas of titles and names mislead the sniffer.
fn detect_delimiter(text: &str) -> u8 {
    let header_line = text
        .lines()
        .take(HEADER_SEARCH_LINE_COUNT)
        .filter(|line| line.to_lowercase().contains("mail") && !line.contains('@'))
        .last()
        .unwrap_or_default();
    Sniffer::new()
        .sniff_bytes(header_line.replace([' ', '#', '/', '&'], "").as_bytes())
        .map_or(b',', |metadata| metadata.dialect.delimiter)
}

/// Wrong quoting would shift a student's values into other columns, or hide the students below.
fn find_quoting_fault(
    record: &StringRecord,
    header_width: usize,
    delimiter: u8,
) -> Option<&'static str> {
    let looks_like_row = |line: &str| line.contains('@') && line.contains(char::from(delimiter));
    if record
        .iter()
        .any(|field| field.lines().skip(1).any(looks_like_row))
    {
        Some("A quotation mark in this row is never closed.")
    } else if record
        .iter()
        .skip(header_width)
        .any(|field| !field.trim().is_empty())
    {
        Some(
            "This row has more cells than the header. Put quotation marks around text with a comma.",
        )
    } else {
        None
    }
}
