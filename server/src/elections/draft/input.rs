//! The election editor's form. A draft may be incomplete: publishing checks the rest.

use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::elections::content::{CandidateKind, Method};
use crate::elections::eligibility::EligibilityInput;
use crate::elections::model::{ElectionType, PassThreshold, ResultsVisibility};
use crate::error::ApiResult;
use crate::limits::LIMITS;
use crate::validation::FieldErrors;

const YEARS: RangeInclusive<i32> = 2000..=2999;
const MAX_THRESHOLD_DENOMINATOR: i32 = 1000;
const REOPEN_NOMINATIONS_NAME: &str = "Re-open nominations";

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ElectionInput {
    pub title: String,
    #[serde(rename = "type")]
    pub election_type: ElectionType,
    #[serde(default)]
    pub description: String,
    #[serde(default)]
    pub rules: String,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
    pub results_visibility: ResultsVisibility,
    #[serde(default)]
    pub eligibility: EligibilityInput,
    pub pass_threshold: Option<PassThreshold>,
    pub minimum_turnout_percent: Option<i32>,
    #[serde(default)]
    pub questions: Vec<QuestionInput>,
    /// The version that was edited. If the draft has a newer one, the save is refused.
    pub version: Option<i32>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuestionInput {
    pub prompt: String,
    pub method: Method,
    /// Read for multiple choice only. The default is 1.
    pub max_selections: Option<i32>,
    /// The default is 1.
    pub seats: Option<i32>,
    pub candidates: Vec<CandidateInput>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CandidateInput {
    pub name: String,
    #[serde(default)]
    pub statement: String,
    /// Options named Yes and No, or Re-open nominations, get their kind from the name.
    pub kind: Option<CandidateKind>,
    pub photo_id: Option<Uuid>,
}

/// An [`ElectionInput`] that has been checked and normalized.
pub struct ValidElectionInput(pub(super) ElectionInput);

impl ElectionInput {
    pub fn validate(mut self) -> ApiResult<ValidElectionInput> {
        let mut errors = FieldErrors::default();
        self.title = errors.require_text("title", &self.title, LIMITS.title);
        self.description = errors.check_text("description", &self.description, LIMITS.description);
        self.rules = errors.check_text("rules", &self.rules, LIMITS.rules);
        for (field, time) in [("startsAt", self.starts_at), ("endsAt", self.ends_at)] {
            if !YEARS.contains(&time.year()) {
                errors.add(field, "Check the year.");
            }
        }
        self.eligibility.normalize(&mut errors);
        self.normalize_pass_rules(&mut errors);

        if self.questions.len() > LIMITS.question_count {
            let message = format!(
                "An election can have up to {} questions.",
                LIMITS.question_count
            );
            errors.add("questions", message);
        } else {
            for (index, question) in self.questions.iter_mut().enumerate() {
                question.normalize(&format!("questions.{index}"), &mut errors);
            }
        }
        errors.into_result()?;
        Ok(ValidElectionInput(self))
    }

    fn normalize_pass_rules(&mut self, errors: &mut FieldErrors) {
        let has_pass_rule = self.pass_threshold.is_some() || self.minimum_turnout_percent.is_some();
        if has_pass_rule && self.election_type != ElectionType::Initiative {
            let message = "Only an initiative can have a pass threshold or minimum turnout.";
            errors.add("passThreshold", message);
        }
        if let Some(PassThreshold {
            numerator,
            denominator,
        }) = &mut self.pass_threshold
        {
            let is_share = (1..=MAX_THRESHOLD_DENOMINATOR).contains(denominator)
                && (1..=*denominator).contains(numerator);
            if !is_share || *numerator * 2 < *denominator {
                errors.add(
                    "passThreshold",
                    "Choose a share from one half to all of the votes.",
                );
            } else if *numerator * 2 == *denominator {
                (*numerator, *denominator) = (1, 2);
            }
        }
        if self
            .minimum_turnout_percent
            .is_some_and(|percent| !(1..=100).contains(&percent))
        {
            errors.add("minimumTurnoutPercent", "Enter a number from 1 to 100.");
        }
    }
}

impl QuestionInput {
    pub fn get_seats(&self) -> i32 {
        self.seats.unwrap_or(1)
    }

    pub fn get_max_selections(&self) -> i32 {
        match self.method {
            Method::Single => 1,
            Method::Multiple => self.max_selections.unwrap_or(1),
            Method::Ranked => self.candidates.len().max(1) as i32,
        }
    }

    fn normalize(&mut self, path: &str, errors: &mut FieldErrors) {
        let max_count = LIMITS.candidate_count;
        if self.candidates.len() > max_count {
            let message = format!("A question can have up to {max_count} candidates.");
            return errors.add(&format!("{path}.candidates"), message);
        }
        self.prompt = errors.check_text(&format!("{path}.prompt"), &self.prompt, LIMITS.prompt);
        for (field, count) in [
            ("seats", self.get_seats()),
            ("maxSelections", self.get_max_selections()),
        ] {
            if !(1..=max_count as i32).contains(&count) {
                errors.add(
                    &format!("{path}.{field}"),
                    format!("Enter a number from 1 to {max_count}."),
                );
            }
        }
        for (index, candidate) in self.candidates.iter_mut().enumerate() {
            let path = format!("{path}.candidates.{index}");
            candidate.name = errors.check_text(
                &format!("{path}.name"),
                &candidate.name,
                LIMITS.candidate_name,
            );
            candidate.statement = errors.check_text(
                &format!("{path}.statement"),
                &candidate.statement,
                LIMITS.statement,
            );
        }

        self.infer_candidate_kinds();
        for kind in [
            CandidateKind::Yes,
            CandidateKind::No,
            CandidateKind::ReopenNominations,
        ] {
            if self
                .candidates
                .iter()
                .filter(|candidate| candidate.get_kind() == kind)
                .count()
                > 1
            {
                let message = "Yes, No and Re-open nominations can each appear once.";
                errors.add(&format!("{path}.candidates"), message);
            }
        }
        self.candidates
            .sort_by_key(|candidate| candidate.get_kind() == CandidateKind::ReopenNominations);
    }

    fn infer_candidate_kinds(&mut self) {
        // "No" alone can be a person's name.
        let has_yes_and_no = ["Yes", "No"].iter().all(|name| {
            self.candidates
                .iter()
                .any(|candidate| candidate.has_name(name))
        });
        for candidate in &mut self.candidates {
            candidate.kind = Some(match candidate.get_kind() {
                CandidateKind::Person if has_yes_and_no && candidate.has_name("Yes") => {
                    CandidateKind::Yes
                }
                CandidateKind::Person if has_yes_and_no && candidate.has_name("No") => {
                    CandidateKind::No
                }
                CandidateKind::Person if candidate.has_name(REOPEN_NOMINATIONS_NAME) => {
                    CandidateKind::ReopenNominations
                }
                kind => kind,
            });
        }
    }
}

impl CandidateInput {
    pub fn get_kind(&self) -> CandidateKind {
        self.kind.unwrap_or(CandidateKind::Person)
    }

    fn has_name(&self, name: &str) -> bool {
        self.name.eq_ignore_ascii_case(name)
    }
}
