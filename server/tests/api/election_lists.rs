use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};

use crate::support::{Client, TestElection, TestServer};

/// Follows `nextCursor` to the end. `path` ends with `?` or `&`.
async fn collect_field(client: &Client, path: &str, field: &str) -> Vec<Value> {
    let mut values = Vec::new();
    let mut cursor = Some(String::new());
    while let Some(text) = cursor {
        let page = client
            .get(&format!("{path}cursor={text}"))
            .await
            .expect_success();
        values.extend(
            page["items"]
                .as_array()
                .unwrap()
                .iter()
                .map(|item| item[field].clone()),
        );
        cursor = page["nextCursor"].as_str().map(str::to_owned);
    }
    values
}

#[actix_web::test]
async fn lists_each_election_in_its_segment() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    server
        .create_scheduled_election(json!({ "title": "upcoming" }))
        .await;
    server
        .create_open_election(json!({ "title": "open" }))
        .await;
    let closed_election = server
        .create_open_election(json!({ "title": "closed" }))
        .await;
    closed_election.perform("close").await.expect_success();

    for segment in ["upcoming", "open", "closed"] {
        let titles =
            collect_field(&student, &format!("/elections?segment={segment}&"), "title").await;

        assert_eq!(titles, [segment]);
    }
}

#[actix_web::test]
async fn counts_the_open_elections_that_await_the_callers_vote() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    server.create_open_election(json!({})).await;
    server
        .create_open_election(json!({ "eligibility": { "halls": ["Birch"] } }))
        .await;
    let voted_election = server.create_open_election(json!({})).await;
    voted_election.vote(&student, &["A"]).await.expect_success();

    let page = student
        .get("/elections?segment=open")
        .await
        .expect_success();

    assert_eq!(
        page["counts"],
        json!({ "open": 3, "upcoming": 0, "closed": 0, "awaitingVote": 1 })
    );
}

#[actix_web::test]
async fn shows_no_stale_status_in_the_list_while_the_scheduler_is_stopped() {
    let server = TestServer::start().await;
    let election = server.create_scheduled_election(json!({})).await;
    server.move_time(&election, "starts_at", "-1 second");

    let statuses = collect_field(&election.officer, "/elections?segment=open&", "status").await;

    assert_eq!(statuses, ["open"]);
}

#[actix_web::test]
async fn pages_upcoming_elections_by_nearest_start() {
    let server = TestServer::start().await;
    let now = Utc::now();
    for hours in (1..=25).rev() {
        let fields =
            json!({ "title": hours.to_string(), "startsAt": now + TimeDelta::hours(hours) });
        server.create_scheduled_election(fields).await;
    }

    let titles = collect_field(
        &server.create_student().await,
        "/elections?segment=upcoming&",
        "title",
    )
    .await;

    assert_eq!(
        titles,
        (1..=25).map(|hours| hours.to_string()).collect::<Vec<_>>()
    );
}

#[actix_web::test]
async fn pages_managed_elections_that_end_at_the_same_time() {
    let server = TestServer::start().await;
    let officer = server.create_officer().await;
    let mut expected_ids = Vec::new();
    for _ in 0..25 {
        let fields = json!({ "endsAt": "2040-03-01T09:00:00Z" });
        expected_ids.push(TestElection::create(officer.clone(), fields).await.id);
    }
    expected_ids.sort_by(|a, b| b.cmp(a));

    assert_eq!(
        collect_field(&officer, "/manage/elections?", "id").await,
        expected_ids
    );
}

#[actix_web::test]
async fn lists_only_own_elections_for_an_officer() {
    let server = TestServer::start().await;
    let own_election = server.create_draft(json!({ "title": "Own" })).await;
    server
        .create_open_election(json!({ "title": "Other" }))
        .await;

    assert_eq!(
        collect_field(&own_election.officer, "/manage/elections?", "title").await,
        ["Own"]
    );
}

#[actix_web::test]
async fn lists_all_elections_for_an_administrator_with_open_ones_first() {
    let server = TestServer::start().await;
    server.create_draft(json!({})).await;
    server.create_open_election(json!({})).await;
    server.create_scheduled_election(json!({})).await;

    let statuses =
        collect_field(&server.create_admin().await, "/manage/elections?", "status").await;

    assert_eq!(statuses, ["open", "scheduled", "draft"]);
}
