//! Limits on input. `GET /config` serves them to the app's forms.

use serde::Serialize;
use utoipa::ToSchema;

/// Text lengths are in Unicode scalar values.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Limits {
    pub title: usize,
    pub description: usize,
    pub rules: usize,
    pub prompt: usize,
    pub candidate_name: usize,
    pub statement: usize,
    pub update_body: usize,
    pub display_name: usize,
    pub option_value: usize,
    /// Per election.
    pub question_count: usize,
    /// Per question.
    pub candidate_count: usize,
    /// Addresses in an election's member list.
    pub member_count: usize,
    pub photo_bytes: usize,
    pub roster_bytes: usize,
}

pub const LIMITS: Limits = Limits {
    title: 200,
    description: 5_000,
    rules: 50_000,
    prompt: 1_000,
    candidate_name: 200,
    statement: 10_000,
    update_body: 5_000,
    display_name: 200,
    option_value: 200,
    question_count: 100,
    candidate_count: 200,
    member_count: 20_000,
    photo_bytes: 10 * 1024 * 1024,
    roster_bytes: 20 * 1024 * 1024,
};

pub const CLASS_YEARS: std::ops::RangeInclusive<i32> = 1..=9999;
