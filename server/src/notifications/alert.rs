//! The key, text and time of each alert. Stored alerts and the phone's schedule both come from here.

use chrono::{DateTime, TimeDelta, Utc};
use chrono_tz::Tz;
use diesel::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::elections::model::{ElectionRecord, ElectionType, ElectionUpdate};
use crate::schema::alerts;
use crate::users::model::NotificationKind;

/// Hours before `ends_at`, and the title of that reminder.
pub const REMINDERS: [(i64, &str); 2] = [(24, "24 hours left to vote"), (1, "1 hour left to vote")];
const MAX_EXCERPT_LENGTH: usize = 200;

#[derive(Clone, Debug, Serialize, ToSchema, Insertable, Queryable, Selectable)]
#[serde(rename_all = "camelCase")]
pub struct Alert {
    /// The same on every path that brings the alert to a phone, so that it is shown once.
    pub alert_key: String,
    pub kind: NotificationKind,
    pub election_id: Uuid,
    pub title: String,
    pub body: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlannedAlert {
    #[serde(flatten)]
    #[schema(inline)]
    pub alert: Alert,
    pub fire_at: DateTime<Utc>,
}

pub fn plan_opening_alert(election: &ElectionRecord, time_zone: Tz) -> PlannedAlert {
    let fire_at = get_opening_time(election);
    let deadline = describe_time(election.ends_at, fire_at, time_zone);
    let alert = Alert {
        alert_key: format!("{}:open", election.id),
        kind: NotificationKind::NewElection,
        election_id: election.id,
        title: "Voting is open".to_owned(),
        body: format!("{} is open until {deadline}.", election.title),
    };
    PlannedAlert { alert, fire_at }
}

/// Omits a reminder whose time is not after the opening.
pub fn plan_reminders(election: &ElectionRecord, time_zone: Tz) -> Vec<PlannedAlert> {
    let plan_reminder = |(hours, title): (i64, &str)| {
        let fire_at = election.ends_at - TimeDelta::hours(hours);
        let deadline = describe_time(election.ends_at, fire_at, time_zone);
        let alert = Alert {
            alert_key: format!("{}:deadline-{hours}h", election.id),
            kind: NotificationKind::Deadline,
            election_id: election.id,
            title: title.to_owned(),
            body: format!("{} closes {deadline}.", election.title),
        };
        PlannedAlert { alert, fire_at }
    };
    REMINDERS
        .into_iter()
        .map(plan_reminder)
        .filter(|reminder| reminder.fire_at > get_opening_time(election))
        .collect()
}

pub fn create_update_alert(election: &ElectionRecord, update: &ElectionUpdate) -> Alert {
    Alert {
        alert_key: format!("{}:update-{}", election.id, update.id),
        kind: NotificationKind::Update,
        election_id: election.id,
        title: "Election update".to_owned(),
        body: format!("{}: {}", election.title, create_excerpt(&update.body)),
    }
}

pub fn create_results_alert(election: &ElectionRecord) -> Alert {
    let body = match election.election_type {
        ElectionType::Initiative => format!("See the outcome of {}.", election.title),
        _ => format!("See who won {}.", election.title),
    };
    Alert {
        alert_key: format!("{}:results", election.id),
        kind: NotificationKind::Results,
        election_id: election.id,
        title: "Results are in".to_owned(),
        body,
    }
}

fn get_opening_time(election: &ElectionRecord) -> DateTime<Utc> {
    election.opened_at.unwrap_or(election.starts_at)
}

/// Describes `time` for someone who reads it at `read_at`, such as "tomorrow at 8:00 PM".
fn describe_time(time: DateTime<Utc>, read_at: DateTime<Utc>, time_zone: Tz) -> String {
    let time = time.with_timezone(&time_zone);
    let read_date = read_at.with_timezone(&time_zone).date_naive();
    let format = match (time.date_naive() - read_date).num_days() {
        0 => "today at %-I:%M %p",
        1 => "tomorrow at %-I:%M %p",
        2..=6 => "%A at %-I:%M %p",
        _ => "%b %-d at %-I:%M %p",
    };
    time.format(format).to_string()
}

/// Returns the start of `text` on one line.
fn create_excerpt(text: &str) -> String {
    let line = text.split_whitespace().collect::<Vec<_>>().join(" ");
    match line.char_indices().nth(MAX_EXCERPT_LENGTH) {
        Some((index, _)) => format!("{}…", line[..index].trim_end()),
        None => line,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn describe_in_chicago(time: &str, read_at: &str) -> String {
        let time_zone = chrono_tz::America::Chicago;
        describe_time(time.parse().unwrap(), read_at.parse().unwrap(), time_zone)
    }

    #[test]
    fn names_the_day_by_the_campus_calendar() {
        for (time, expected) in [
            ("2027-04-13T01:00:00Z", "today at 8:00 PM"),
            ("2027-04-13T05:00:00Z", "tomorrow at 12:00 AM"),
            ("2027-04-19T02:00:00Z", "Sunday at 9:00 PM"),
            ("2027-04-19T14:30:00Z", "Apr 19 at 9:30 AM"),
        ] {
            assert_eq!(describe_in_chicago(time, "2027-04-12T15:00:00Z"), expected);
        }
    }

    #[test]
    fn uses_the_offset_of_the_described_time_across_a_clock_change() {
        let text = describe_in_chicago("2027-03-15T01:00:00Z", "2027-03-14T01:00:00Z");

        assert_eq!(text, "tomorrow at 8:00 PM");
    }

    #[test]
    fn puts_an_excerpt_on_one_line() {
        assert_eq!(
            create_excerpt("Moved to\r\n\r\nMain Hall"),
            "Moved to Main Hall"
        );
    }

    #[test]
    fn cuts_a_long_excerpt_between_characters() {
        let excerpt = create_excerpt(&"é".repeat(MAX_EXCERPT_LENGTH + 1));

        assert_eq!(excerpt, "é".repeat(MAX_EXCERPT_LENGTH) + "…");
    }
}
