//! What an import changes, as an administrator reads it.

use std::collections::HashMap;

use serde::Serialize;
use utoipa::ToSchema;

use super::entry::{PROFILE_FIELDS, RosterStudent};
use super::plan::RosterPlan;
use crate::users::model::ProfileField;

const SAMPLE_SIZE: usize = 100;

#[derive(Serialize, ToSchema)]
pub struct RosterFieldChange {
    /// `email` or a profile field.
    field: String,
    #[schema(required)]
    from: Option<String>,
    #[schema(required)]
    to: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct RosterChange {
    email: String,
    changes: Vec<RosterFieldChange>,
}

/// Each list holds its first 100 entries.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RosterImport {
    pub student_count: usize,
    pub addition_count: usize,
    pub change_count: usize,
    pub removal_count: usize,
    additions: Vec<RosterStudent>,
    changes: Vec<RosterChange>,
    /// Students who can no longer sign in, including accounts made before the first roster.
    removals: Vec<RosterStudent>,
    /// The profile fields that the file supplies.
    fields: Vec<ProfileField>,
    pub is_saved: bool,
}

impl RosterImport {
    pub fn describe_counts(&self) -> String {
        format!(
            "{} listed, {} added, {} changed, {} removed",
            self.student_count, self.addition_count, self.change_count, self.removal_count
        )
    }
}

pub fn create_preview(plan: &RosterPlan, fields: &[ProfileField]) -> RosterImport {
    let former_students = || {
        plan.unlisted_users
            .iter()
            .filter(|user| plan.was_student(user))
    };
    let mut removals_by_student_id: HashMap<_, _> = former_students()
        .map(|user| (user.values.get_student_id_key(), &user.values))
        .collect();

    let mut additions = Vec::new();
    let mut changes = Vec::new();
    for listing in &plan.listings {
        let values = &listing.values;
        // A new address with the student ID of a removed one is a change of address.
        let earlier_values = match &listing.stored {
            Some(user) if user.is_listed => Some(&user.values),
            _ => removals_by_student_id.remove(&values.get_student_id_key()),
        };
        match earlier_values {
            None => additions.push(values),
            Some(earlier) if earlier != values => changes.push((earlier, values)),
            Some(_) => {}
        }
    }
    let removals: Vec<_> = former_students()
        .map(|user| &user.values)
        .filter(|values| removals_by_student_id.contains_key(&values.get_student_id_key()))
        .collect();

    RosterImport {
        student_count: plan.student_id_keys.len(),
        addition_count: additions.len(),
        change_count: changes.len(),
        removal_count: removals.len(),
        additions: additions.into_iter().take(SAMPLE_SIZE).cloned().collect(),
        changes: changes
            .into_iter()
            .take(SAMPLE_SIZE)
            .map(describe_change)
            .collect(),
        removals: removals.into_iter().take(SAMPLE_SIZE).cloned().collect(),
        fields: fields.to_vec(),
        is_saved: false,
    }
}

fn describe_change((earlier, values): (&RosterStudent, &RosterStudent)) -> RosterChange {
    let email_change = RosterFieldChange {
        field: "email".to_owned(),
        from: Some(earlier.email.clone()),
        to: Some(values.email.clone()),
    };
    let profile_changes = PROFILE_FIELDS.map(|field| RosterFieldChange {
        field: field.to_string(),
        from: earlier.get_value(field),
        to: values.get_value(field),
    });
    RosterChange {
        email: values.email.clone(),
        changes: std::iter::once(email_change)
            .chain(profile_changes)
            .filter(|change| change.from != change.to)
            .collect(),
    }
}
