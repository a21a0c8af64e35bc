use std::io::{Cursor, Write};

use zip::ZipWriter;
use zip::write::SimpleFileOptions;

use super::*;

const CLEAN: &str = "\
Email,Student ID,Name,Class Year,Department,Residence Hall
jose@example.edu,0012345,José Muñoz,2028,Physics,North Hall
zoe@example.edu,AB54321,Zoë O'Neil,2029,Art History,
";

/// The students without their row numbers, which titles and blank rows shift.
fn parse_students(bytes: &[u8]) -> Vec<RosterRow> {
    let rows = parse_roster_file(bytes).unwrap().rows;
    rows.into_iter()
        .map(|row| RosterRow {
            row_number: 0,
            ..row
        })
        .collect()
}

fn assert_same_as_clean(bytes: impl AsRef<[u8]>) {
    assert_eq!(
        parse_students(bytes.as_ref()),
        parse_students(CLEAN.as_bytes())
    );
}

fn get_error(bytes: impl AsRef<[u8]>) -> RosterFileError {
    parse_roster_file(bytes.as_ref()).unwrap_err()
}

fn assert_only_problem(text: &str, row_numbers: &[usize], message: &str) {
    let problem = RowProblem {
        row_numbers: row_numbers.to_vec(),
        message: message.into(),
    };
    assert_eq!(get_error(text), RosterFileError::InvalidRows(vec![problem]));
}

fn build_archive(entries: &[(String, String)]) -> Vec<u8> {
    let mut archive = ZipWriter::new(Cursor::new(Vec::new()));
    for (path, content) in entries {
        archive
            .start_file(path, SimpleFileOptions::default())
            .unwrap();
        archive.write_all(content.as_bytes()).unwrap();
    }
    archive.finish().unwrap().into_inner()
}

/// Digits become a number, in the format `0000000` if they start with a zero.
fn build_cell(text: &str) -> String {
    match text.parse::<u64>() {
        Ok(number) => format!(
            r#"<c s="{}"><v>{number}</v></c>"#,
            u8::from(text.starts_with('0'))
        ),
        Err(_) => format!(r#"<c t="inlineStr"><is><t>{text}</t></is></c>"#),
    }
}

/// A workbook with one sheet for each comma-separated text.
fn build_workbook(sheets: &[&str]) -> Vec<u8> {
    const RELATIONSHIPS: &str =
        "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
    let mut entries = Vec::new();
    let (mut sheet_list, mut sheet_links) = (String::new(), String::new());
    for (number, text) in (1..).zip(sheets) {
        let rows: String = text
            .lines()
            .map(|line| {
                format!(
                    "<row>{}</row>",
                    line.split(',').map(build_cell).collect::<String>()
                )
            })
            .collect();
        entries.push((
            format!("xl/sheet{number}.xml"),
            format!("<worksheet><sheetData>{rows}</sheetData></worksheet>"),
        ));
        sheet_list +=
            &format!(r#"<sheet name="Sheet{number}" sheetId="{number}" r:id="r{number}"/>"#);
        sheet_links += &format!(
            r#"<Relationship Id="r{number}" Type="{RELATIONSHIPS}/worksheet" Target="sheet{number}.xml"/>"#
        );
    }
    entries.extend([
        (
            "_rels/.rels".into(),
            format!(
                r#"<Relationships><Relationship Id="r1" Type="{RELATIONSHIPS}/officeDocument" Target="xl/workbook.xml"/></Relationships>"#
            ),
        ),
        (
            "xl/workbook.xml".into(),
            format!(r#"<workbook xmlns:r="{RELATIONSHIPS}"><sheets>{sheet_list}</sheets></workbook>"#),
        ),
        ("xl/_rels/workbook.xml.rels".into(), format!("<Relationships>{sheet_links}</Relationships>")),
        (
            "xl/styles.xml".into(),
            r#"<styleSheet><numFmts><numFmt numFmtId="164" formatCode="0000000"/></numFmts>
            <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs></styleSheet>"#
                .into(),
        ),
    ]);
    build_archive(&entries)
}

#[test]
fn reads_every_column() {
    let file = parse_roster_file(CLEAN.as_bytes()).unwrap();

    let expected = RosterRow {
        row_number: 2,
        email: EmailAddress::parse("jose@example.edu").unwrap(),
        student_id: StudentId::parse("0012345").unwrap(),
        name: Some("José Muñoz".into()),
        class_year: Some(2028),
        department: Some("Physics".into()),
        residence_hall: Some("North Hall".into()),
    };
    assert_eq!(file.rows[0], expected);
    assert_eq!(file.rows[1].residence_hall, None);
}

#[test]
fn reports_which_optional_columns_exist() {
    let file = parse_roster_file(b"id,dorm,email\n12345,,ana@example.edu").unwrap();

    assert_eq!(
        file.columns,
        OptionalColumns {
            residence_hall: true,
            ..Default::default()
        }
    );
}

#[test]
fn finds_columns_in_any_order_and_spelling() {
    assert_same_as_clean(
        "ID,DORM,Last Name,first_name,Phone,Dept.,Grad Year,Student #,E-mail Address\n\
         1,North Hall,Muñoz,José,555,Physics,2028,0012345,jose@example.edu\n\
         2,,O'Neil,Zoë,556,Art History,2029,AB54321,zoe@example.edu",
    );
}

#[test]
fn reads_each_encoding() {
    let marked_text = format!("\u{feff}{CLEAN}");

    assert_same_as_clean(&marked_text);
    assert_same_as_clean(
        marked_text
            .encode_utf16()
            .flat_map(u16::to_le_bytes)
            .collect::<Vec<_>>(),
    );
    assert_same_as_clean(
        marked_text
            .encode_utf16()
            .flat_map(u16::to_be_bytes)
            .collect::<Vec<_>>(),
    );
    assert_same_as_clean(encoding_rs::WINDOWS_1252.encode(CLEAN).0);
}

#[test]
fn reads_each_delimiter() {
    for delimiter in [";", "\t", "|", ", "] {
        assert_same_as_clean(CLEAN.replace(',', delimiter));
    }
}

#[test]
fn reads_each_line_ending() {
    for line_ending in ["\r\n", "\r", ",\n", "\n\n,,,,,\n"] {
        assert_same_as_clean(CLEAN.replace('\n', line_ending));
    }
}

#[test]
fn reads_semicolons_when_names_hold_commas() {
    let text =
        "Name;Email;ID\nRuiz, Ana, Jr.;ana@example.edu;12345\nLi, Bo, Sr.;bo@example.edu;12346";

    assert_eq!(
        parse_students(text.as_bytes())[0].name.as_deref(),
        Some("Ruiz, Ana, Jr.")
    );
}

#[test]
fn skips_a_title_above_the_header() {
    let title = "Enrolled students, Fall 2026\nFrom registrar@example.edu\n\n";

    assert_same_as_clean(format!("{title}{}", CLEAN.replace(',', ";")));
}

#[test]
fn skips_a_repeated_header() {
    let header = CLEAN.lines().next().unwrap();

    assert_same_as_clean(CLEAN.replace("zoe@", &format!("{header}\nzoe@")));
}

#[test]
fn normalizes_values_as_exports_write_them() {
    for (clean_value, exported_value) in [
        ("jose@example.edu", " Jose@Example.EDU\u{a0}"),
        ("0012345", "=\"0012345\""),
        ("2028", "Class of 2028"),
        ("2028", "2028.0"),
        ("José", "Jose\u{301}"),
        ("History,", "History,N/A"),
    ] {
        assert_same_as_clean(CLEAN.replace(clean_value, exported_value));
    }
}

#[test]
fn refuses_a_repeated_address_with_both_row_numbers() {
    let text = format!("{CLEAN}JOSE+2@example.edu,99999");

    assert_only_problem(
        &text,
        &[2, 4],
        "The address jose@example.edu is listed twice.",
    );
}

#[test]
fn refuses_a_repeated_student_id_with_both_row_numbers() {
    let text = format!(
        "{}ana@example.edu,AB54321",
        CLEAN.replace("AB54321", "ab54321")
    );

    assert_only_problem(&text, &[3, 4], "The student ID AB54321 is listed twice.");
}

#[test]
fn numbers_rows_as_a_spreadsheet_does() {
    let text = "Title\r\n\r\nEmail,ID,Note\r\nana@example.edu,12345,\"two\r\nlines\"\r\n\r\nben@example.edu,,";

    assert_only_problem(text, &[6], "The student ID is missing.");
}

#[test]
fn names_the_invalid_value_of_a_row() {
    for (valid, invalid, message) in [
        (
            "jose@example.edu",
            "jose",
            "\"jose\" isn't an e-mail address.",
        ),
        (
            "0012345",
            "1.2E+11",
            "\"1.2E+11\" isn't a student ID of 5 to 12 letters and digits.",
        ),
        (
            "2028",
            "Junior",
            "\"Junior\" isn't a class year, such as 2028.",
        ),
    ] {
        assert_only_problem(&CLEAN.replace(valid, invalid), &[2], message);
    }
}

#[test]
fn limits_a_name_as_a_profile_does() {
    let build_csv = |length| {
        format!(
            "Email,ID,Name\nana@example.edu,12345,{}\n",
            "a".repeat(length)
        )
    };

    assert!(parse_roster_file(build_csv(LIMITS.display_name).as_bytes()).is_ok());
    let message = "The name is longer than 200 characters.";
    assert_only_problem(&build_csv(LIMITS.display_name + 1), &[2], message);
}

#[test]
fn refuses_an_unclosed_quote_that_would_hide_students() {
    let text = "Email,ID,Note\nana@example.edu,12345,\"transfer\nben@example.edu,12346,\n";

    assert_only_problem(text, &[2], "A quotation mark in this row is never closed.");
}

#[test]
fn refuses_an_unquoted_comma_that_would_shift_columns() {
    let text = CLEAN.replace("Physics", "Physics, Applied");

    let RosterFileError::InvalidRows(problems) = get_error(text) else {
        panic!("expected InvalidRows")
    };

    assert!(problems[0].message.contains("more cells than the header"));
}

#[test]
fn names_the_fault_of_a_header() {
    assert_eq!(
        get_error(CLEAN.replace("Student ID", "Code")),
        RosterFileError::MissingColumn("Student ID")
    );
    assert_eq!(
        get_error(CLEAN.replace("Name", "Email")),
        RosterFileError::RepeatedColumn("Email".into())
    );
    assert_eq!(
        get_error("ana@example.edu,12345"),
        RosterFileError::MissingHeader
    );
}

#[test]
fn refuses_a_file_without_students() {
    assert_eq!(get_error("Email,Student ID\n"), RosterFileError::NoStudents);
    assert_eq!(get_error("Email;Student ID\n"), RosterFileError::NoStudents);
}

#[test]
fn refuses_other_file_formats() {
    assert_eq!(
        get_error(b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\0\0"),
        RosterFileError::Unreadable
    );
    assert_eq!(
        get_error(build_archive(&[("a.txt".into(), "a".into())])),
        RosterFileError::Unreadable
    );
}

#[test]
fn refuses_too_many_bytes() {
    assert_eq!(
        get_error(vec![b'a'; LIMITS.roster_bytes + 1]),
        RosterFileError::TooLarge
    );
}

#[test]
fn refuses_too_many_rows() {
    let text = format!("Email,ID\n{}", "@,1\n".repeat(MAX_ROWS + 1));

    assert_eq!(get_error(text), RosterFileError::TooManyRows);
}

#[test]
fn reads_a_workbook_with_numeric_cells_and_leading_zeros() {
    assert_same_as_clean(build_workbook(&[&format!("Enrolled students\n\n{CLEAN}")]));
}

#[test]
fn finds_the_sheet_that_lists_students() {
    assert_same_as_clean(build_workbook(&["Notes", CLEAN]));
}

#[test]
fn refuses_students_on_two_sheets() {
    let error = get_error(build_workbook(&[CLEAN, CLEAN]));

    assert_eq!(
        error,
        RosterFileError::SeveralSheets("Sheet1".into(), "Sheet2".into())
    );
}

#[test]
fn refuses_a_small_workbook_that_expands_past_the_limit() {
    let workbook = build_workbook(&[&format!("{CLEAN}{}", "a".repeat(LIMITS.roster_bytes))]);

    assert!(workbook.len() < LIMITS.roster_bytes / 100);
    assert_eq!(get_error(workbook), RosterFileError::TooLarge);
}
