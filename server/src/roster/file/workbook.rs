//! XLSX workbooks.

use std::io::{self, Cursor, Read};

use calamine::{Data, DataRef, Reader, SheetType, SheetVisible, Style, Xlsx};
use zip::ZipArchive;

use super::RosterFileError;
use super::table::{Cells, Table, clean_cell};
use crate::limits::LIMITS;

/// A workbook's XML is several times the size of its text, which `LIMITS.roster_bytes` limits.
const MAX_EXPANDED_BYTES: u64 = 128 * 1024 * 1024;

const MAX_PADDED_DIGITS: usize = 255;

type Workbook<'a> = Xlsx<Cursor<&'a [u8]>>;

/// Reads the one visible sheet that lists students.
pub(super) fn read_workbook(bytes: &[u8]) -> Result<Table, RosterFileError> {
    if exceeds_expanded_limit(bytes).map_err(|_| RosterFileError::Unreadable)? {
        return Err(RosterFileError::TooLarge);
    }
    let mut workbook = Xlsx::new(Cursor::new(bytes)).map_err(|_| RosterFileError::Unreadable)?;

    let mut roster: Option<(String, Table)> = None;
    let mut first_other_table = None;
    for sheet in workbook.sheets_metadata().to_vec() {
        if sheet.typ != SheetType::WorkSheet || sheet.visible != SheetVisible::Visible {
            continue;
        }
        let table = read_sheet(&mut workbook, &sheet.name)?;
        if !table.has_data() {
            first_other_table.get_or_insert(table);
        } else if let Some((earlier_name, _)) = roster.replace((sheet.name.clone(), table)) {
            return Err(RosterFileError::SeveralSheets(earlier_name, sheet.name));
        }
    }
    Ok(roster
        .map(|(_, table)| table)
        .or(first_other_table)
        .unwrap_or_default())
}

/// Measures by decompressing, since the sizes that an archive declares can be false.
fn exceeds_expanded_limit(bytes: &[u8]) -> io::Result<bool> {
    let mut archive = ZipArchive::new(Cursor::new(bytes))?;
    let mut expanded_bytes = 0;
    for index in 0..archive.len() {
        let entry = archive.by_index(index)?;
        let remaining_bytes = MAX_EXPANDED_BYTES - expanded_bytes;
        if entry.size() > remaining_bytes {
            return Ok(true);
        }
        expanded_bytes += io::copy(&mut entry.take(remaining_bytes + 1), &mut io::sink())?;
        if expanded_bytes > MAX_EXPANDED_BYTES {
            return Ok(true);
        }
    }
    Ok(false)
}

fn read_sheet(workbook: &mut Workbook, name: &str) -> Result<Table, RosterFileError> {
    let mut reader = workbook
        .worksheet_cells_reader(name)
        .map_err(|_| RosterFileError::Unreadable)?;
    let mut table = Table::default();
    let mut cells = Cells::new();
    let mut row_number = 0;
    let mut text_bytes = 0;

    while table.accepts_rows()
        && let Some((cell, style_id)) = reader
            .next_cell_with_style_id()
            .map_err(|_| RosterFileError::Unreadable)?
    {
        let (row_index, column) = cell.get_position();
        if row_index as usize + 1 != row_number {
            table.add_row(row_number, &std::mem::take(&mut cells))?;
            row_number = row_index as usize + 1;
        }
        let text = format_cell(cell.get_value(), reader.styles().get(style_id));
        text_bytes += text.len();
        if text_bytes > LIMITS.roster_bytes {
            return Err(RosterFileError::TooLarge);
        }
        cells.extend(clean_cell(&text).map(|text| (column as usize, text)));
    }
    table.add_row(row_number, &cells)?;
    Ok(table)
}

/// A number keeps the leading zeros that a format such as `00000000` shows, as a student ID needs.
fn format_cell(value: &DataRef, style: Option<&Style>) -> String {
    let text = Data::from(value.clone()).to_string();
    let format_code = style
        .and_then(|style| style.number_format.as_ref())
        .map(|format| &format.format_code);
    match (value, format_code) {
        (DataRef::Int(_) | DataRef::Float(_), Some(code))
            if code.bytes().all(|byte| byte == b'0') =>
        {
            format!("{text:0>width$}", width = code.len().min(MAX_PADDED_DIGITS))
        }
        _ => text,
    }
}
