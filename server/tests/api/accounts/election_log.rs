use serde_json::{Value, json};

use crate::support::{TestElection, TestServer};

async fn list_events(election: &TestElection) -> Vec<Value> {
    let path = format!("{}/audit-events", election.path);
    let page = election.officer.get(&path).await.expect_success();
    let events = page["items"].as_array().unwrap();
    events
        .iter()
        .map(|event| json!([event["action"], event["actorName"]]))
        .collect()
}

#[actix_web::test]
async fn lists_only_the_events_of_one_election_newest_first() {
    let server = TestServer::start().await;
    let election = server.create_open_election(json!({})).await;
    server.create_draft(json!({})).await;

    let events = list_events(&election).await;

    let expected = ["electionOpened", "electionPublished", "electionCreated"]
        .map(|action| json!([action, election.officer.email]));
    assert_eq!(events, expected);
}

#[actix_web::test]
async fn names_no_actor_for_a_close_at_the_end_time() {
    let server = TestServer::start().await;
    let election = server.create_open_election(json!({})).await;
    server.move_time(&election, "ends_at", "0 seconds");

    let events = list_events(&election).await;

    assert_eq!(events[0], json!(["electionClosed", null]));
}
