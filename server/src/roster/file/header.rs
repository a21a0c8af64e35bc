//! Finds the roster's columns by their headings.

use super::table::Cells;
use super::{OptionalColumns, RosterFileError};

// Spellings are lowercase letters and digits only. Where a file has several of one list, such as
// "Student ID" and "ID", the earlier in the list is used.
const EMAIL: &[&str] = &[
    "universityemail",
    "universityemailaddress",
    "campusemail",
    "campusemailaddress",
    "schoolemail",
    "collegeemail",
    "institutionalemail",
    "studentemail",
    "studentemailaddress",
    "email",
    "emailaddress",
    "emailaddr",
    "emailid",
    "primaryemail",
    "mail",
];
const STUDENT_ID: &[&str] = &[
    "studentid",
    "studentidnumber",
    "studentidno",
    "studentnumber",
    "studentno",
    "studentnum",
    "universityid",
    "campusid",
    "matriculationnumber",
    "bannerid",
    "emplid",
    "sid",
    "idnumber",
    "id",
];
const FULL_NAME: &[&str] = &["displayname", "fullname", "studentname", "name"];
const FIRST_NAME: &[&str] = &[
    "preferredfirstname",
    "firstname",
    "givenname",
    "givennames",
    "forename",
    "first",
];
const LAST_NAME: &[&str] = &["lastname", "familyname", "surname", "last"];
const CLASS_YEAR: &[&str] = &[
    "classyear",
    "graduationyear",
    "expectedgraduationyear",
    "gradyear",
    "classof",
    "year",
    "class",
];
const DEPARTMENT: &[&str] = &["department", "departmentname", "academicdepartment", "dept"];
const RESIDENCE_HALL: &[&str] = &[
    "residencehall",
    "hallofresidence",
    "reshall",
    "hall",
    "dormitory",
    "dorm",
    "residence",
];

/// The index of each column.
#[derive(Debug)]
pub(super) struct Header {
    pub email: usize,
    pub student_id: usize,
    /// The full name, or the first and the last name.
    pub name_parts: Vec<usize>,
    pub class_year: Option<usize>,
    pub department: Option<usize>,
    pub residence_hall: Option<usize>,
}

impl Header {
    pub fn parse(cells: &Cells) -> Result<Self, RosterFileError> {
        let (email, student_id) =
            match (find_column(cells, EMAIL)?, find_column(cells, STUDENT_ID)?) {
                (Some(email), Some(student_id)) => (email, student_id),
                (Some(_), None) => return Err(RosterFileError::MissingColumn("Student ID")),
                (None, Some(_)) => return Err(RosterFileError::MissingColumn("Email")),
                (None, None) => return Err(RosterFileError::MissingHeader),
            };
        let name_parts = match (
            find_column(cells, FULL_NAME)?,
            find_column(cells, FIRST_NAME)?,
            find_column(cells, LAST_NAME)?,
        ) {
            (_, Some(first), Some(last)) => vec![first, last],
            // Beside "Surname", "Name" is the first name.
            (Some(name), None, Some(last)) if normalize_heading(&cells[&name]) == "name" => {
                vec![name, last]
            }
            (Some(name), _, _) => vec![name],
            (None, _, _) => Vec::new(),
        };
        Ok(Self {
            email,
            student_id,
            name_parts,
            class_year: find_column(cells, CLASS_YEAR)?,
            department: find_column(cells, DEPARTMENT)?,
            residence_hall: find_column(cells, RESIDENCE_HALL)?,
        })
    }

    /// Whether `cells` repeats the header, as reports do on each page.
    pub fn is_repeated_by(&self, cells: &Cells) -> bool {
        cells
            .get(&self.email)
            .is_some_and(|text| EMAIL.contains(&normalize_heading(text).as_str()))
    }

    pub fn get_optional_columns(&self) -> OptionalColumns {
        OptionalColumns {
            name: !self.name_parts.is_empty(),
            class_year: self.class_year.is_some(),
            department: self.department.is_some(),
            residence_hall: self.residence_hall.is_some(),
        }
    }
}

fn find_column(cells: &Cells, spellings: &[&str]) -> Result<Option<usize>, RosterFileError> {
    let mut matches: Vec<(usize, usize)> = cells
        .iter()
        .filter_map(|(&column, text)| {
            let heading = normalize_heading(text);
            Some((
                spellings.iter().position(|&spelling| spelling == heading)?,
                column,
            ))
        })
        .collect();
    matches.sort_unstable();
    match matches[..] {
        [(rank, column), (next_rank, _), ..] if rank == next_rank => {
            Err(RosterFileError::RepeatedColumn(cells[&column].clone()))
        }
        _ => Ok(matches.first().map(|&(_, column)| column)),
    }
}

fn normalize_heading(text: &str) -> String {
    let without_number_sign = text.to_lowercase().replace('#', "number");
    without_number_sign
        .chars()
        .filter(|character| character.is_alphanumeric())
        .collect()
}
