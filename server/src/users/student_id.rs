#[derive(Debug, PartialEq, Eq, thiserror::Error)]
#[error("A student ID is 5 to 12 letters or digits.")]
pub struct InvalidStudentId;

/// Keeps the case as typed. Two IDs that differ only in case name the same student.
#[derive(Clone, Debug, PartialEq, Eq)]
pub struct StudentId(String);

impl StudentId {
    pub fn parse(text: &str) -> Result<Self, InvalidStudentId> {
        let text = text.trim();
        if !(5..=12).contains(&text.len()) || !text.chars().all(|c| c.is_ascii_alphanumeric()) {
            return Err(InvalidStudentId);
        }
        Ok(Self(text.to_owned()))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn keeps_leading_zeros() {
        assert_eq!(StudentId::parse(" 00123 ").unwrap().as_str(), "00123");
    }

    #[test]
    fn refuses_wrong_length_and_symbols() {
        for text in ["1234", "1234567890123", "12-345", "１２３４５"] {
            assert_eq!(StudentId::parse(text), Err(InvalidStudentId), "{text}");
        }
    }
}
