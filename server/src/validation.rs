//! Collects the field errors of a form, so that one response reports all of them.

use std::collections::BTreeMap;
use std::fmt::Display;

use crate::error::{ApiError, ApiResult};

#[derive(Default)]
pub struct FieldErrors(BTreeMap<String, String>);

impl FieldErrors {
    /// Keeps the first message for each field.
    pub fn add(&mut self, field: &str, message: impl Display) {
        self.0
            .entry(field.to_owned())
            .or_insert_with(|| message.to_string());
    }

    /// Returns the trimmed text, which may be empty and may have several lines.
    pub fn check_text(&mut self, field: &str, text: &str, max_length: usize) -> String {
        let text = text.trim();
        if text.chars().count() > max_length {
            self.add(field, format!("Use {max_length} characters or fewer."));
        }
        if text.contains(|c: char| c.is_control() && !matches!(c, '\n' | '\r' | '\t')) {
            self.add(field, "Remove the invisible control characters.");
        }
        text.to_owned()
    }

    /// Returns the trimmed text, which must not be empty.
    pub fn require_text(&mut self, field: &str, text: &str, max_length: usize) -> String {
        let text = self.check_text(field, text, max_length);
        if text.is_empty() {
            self.add(field, "This can't be empty.");
        }
        text
    }

    pub fn into_result(self) -> ApiResult<()> {
        let mut messages = self.0.values();
        let message = match (messages.next(), messages.next()) {
            (None, _) => return Ok(()),
            (Some(message), None) => message.clone(),
            (Some(_), Some(_)) => "Some fields need your attention.".to_owned(),
        };
        let mut error = ApiError::invalid("invalid_input", message);
        error.body.fields = self.0;
        Err(error)
    }
}
