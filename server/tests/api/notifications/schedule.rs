use chrono::{TimeDelta, Utc};
use hustings_server::notifications::jobs::send_due_reminders;
use serde_json::{Value, json};

use crate::support::{Client, TestElection, TestServer};

/// Returns one field of each planned alert.
async fn list_planned(client: &Client, field: &str) -> Vec<Value> {
    let schedule = client.get("/me/alert-schedule").await.expect_success();
    let items = schedule["items"].as_array().unwrap();
    items.iter().map(|item| item[field].clone()).collect()
}

#[actix_web::test]
async fn plans_the_opening_and_both_reminders_of_a_scheduled_election() {
    let server = TestServer::start().await;
    let student = server.create_student().await;

    let times = json!({"startsAt": "2090-04-10T14:00:00Z", "endsAt": "2090-04-13T01:00:00Z"});
    server.create_scheduled_election(times).await;

    assert_eq!(
        list_planned(&student, "fireAt").await,
        [
            "2090-04-10T14:00:00Z",
            "2090-04-12T01:00:00Z",
            "2090-04-13T00:00:00Z"
        ]
    );
    assert_eq!(
        list_planned(&student, "body").await,
        [
            "Student Government is open until Wednesday at 8:00 PM.",
            "Student Government closes tomorrow at 8:00 PM.",
            "Student Government closes today at 8:00 PM.",
        ]
    );
}

#[actix_web::test]
async fn gives_planned_and_stored_alerts_the_same_keys() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_scheduled_election(json!({})).await;
    let planned_keys = list_planned(&student, "alertKey").await;

    election.perform("open").await.expect_success();
    server.move_time(&election, "opened_at", "-2 days");
    for time_left in ["24 hours", "1 hour"] {
        server.move_time(&election, "ends_at", time_left);
        send_due_reminders(&server.state).await.unwrap();
    }

    let page = student.get("/notifications").await.expect_success();
    let oldest_first = page["items"].as_array().unwrap().iter().rev();
    let stored_keys: Vec<_> = oldest_first.map(|item| item["alertKey"].clone()).collect();
    assert_eq!(stored_keys, planned_keys);
}

#[actix_web::test]
async fn plans_no_reminder_before_the_opening() {
    let server = TestServer::start().await;
    let student = server.create_student().await;

    let times = json!({"startsAt": "2090-04-10T08:00:00Z", "endsAt": "2090-04-10T20:00:00Z"});
    server.create_scheduled_election(times).await;

    let titles = list_planned(&student, "title").await;
    assert_eq!(titles, ["Voting is open", "1 hour left to vote"]);
}

#[actix_web::test]
async fn plans_only_future_alerts() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;

    server.move_time(&election, "opened_at", "-2 days");
    server.move_time(&election, "ends_at", "5 hours");

    assert_eq!(
        list_planned(&student, "title").await,
        ["1 hour left to vote"]
    );
}

#[actix_web::test]
async fn plans_nothing_after_voting() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;

    election.vote(&student, &["A"]).await.expect_success();

    assert!(list_planned(&student, "title").await.is_empty());
}

#[actix_web::test]
async fn plans_nothing_after_an_early_close() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;

    election.perform("close").await.expect_success();

    assert!(list_planned(&student, "title").await.is_empty());
}

#[actix_web::test]
async fn plans_nothing_for_an_ineligible_student() {
    let server = TestServer::start().await;
    let student = server.create_student().await;

    let fields = json!({"eligibility": {"halls": ["Alder"]}});
    server.create_scheduled_election(fields.clone()).await;
    server.create_open_election(fields).await;

    assert!(list_planned(&student, "title").await.is_empty());
}

#[actix_web::test]
async fn plans_no_muted_kind() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    server.create_scheduled_election(json!({})).await;

    let settings = json!({"mutedKinds": ["deadline"]});
    student
        .put("/me/notification-settings", settings)
        .await
        .expect_success();

    assert_eq!(list_planned(&student, "kind").await, ["newElection"]);
}

#[actix_web::test]
async fn plans_the_nearest_50_alerts() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let officer = server.create_officer().await;

    // Three alerts each, so the election of week 17 keeps only its first two.
    for week in (1..=17).rev() {
        let starts_at = Utc::now() + TimeDelta::weeks(week);
        let times = json!({"startsAt": starts_at, "endsAt": starts_at + TimeDelta::days(2)});
        let election = TestElection::create(officer.clone(), times).await;
        election.perform("publish").await.expect_success();
    }

    let titles = list_planned(&student, "title").await;
    assert_eq!(titles.len(), 50);
    assert_eq!(titles[49], "24 hours left to vote");
}
