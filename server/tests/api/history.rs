use serde_json::{Value, json};

use crate::support::{Client, TestServer};

async fn get_history(client: &Client) -> Value {
    client.get("/me/history").await.expect_success()
}

async fn hold_election(server: &TestServer, voters: &[&Client]) {
    let election = server.create_open_election(json!({})).await;
    for voter in voters {
        election.vote(voter, &["A"]).await.expect_success();
    }
    election.perform("close").await.expect_success();
}

#[actix_web::test]
async fn starts_with_an_empty_history() {
    let server = TestServer::start().await;
    let student = server.create_student().await;

    let history = get_history(&student).await;

    assert_eq!(
        history,
        json!({
            "votedCount": 0,
            "missedCount": 0,
            "participationRate": 0.0,
            "currentStreak": 0,
            "longestStreak": 0,
            "averageTurnoutPercent": null,
            "items": [],
        })
    );
}

#[actix_web::test]
async fn lists_receipts_by_the_time_of_the_vote_newest_first() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let first = server.create_open_election(json!({"title": "First"})).await;
    let second = server
        .create_open_election(json!({"title": "Second"}))
        .await;
    second.vote(&student, &["A"]).await.expect_success();
    let receipt = first.vote(&student, &["A"]).await.expect_success();

    let items = &get_history(&student).await["items"];

    assert_eq!(items[0]["electionId"], first.id);
    assert_eq!(items[0]["receiptCode"], receipt["receiptCode"]);
    assert_eq!(items[1]["title"], "Second");
}

#[actix_web::test]
async fn counts_a_miss_only_in_a_closed_election_whose_roll_held_the_student() {
    let server = TestServer::start().await;
    hold_election(&server, &[]).await;
    let student = server.create_student().await;
    hold_election(&server, &[]).await;
    server.create_open_election(json!({})).await;
    let hall_election = server
        .create_open_election(json!({"eligibility": {"halls": ["Alder"]}}))
        .await;
    hall_election.perform("close").await.expect_success();

    assert_eq!(get_history(&student).await["missedCount"], 1);
}

#[actix_web::test]
async fn counts_a_miss_at_ends_at_while_the_scheduler_is_stopped() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;

    server.move_time(&election, "ends_at", "-1 second");

    assert_eq!(get_history(&student).await["missedCount"], 1);
}

#[actix_web::test]
async fn computes_the_participation_rate_to_one_decimal() {
    let server = TestServer::start().await;
    let student = server.create_student().await;

    hold_election(&server, &[&student]).await;
    hold_election(&server, &[&student]).await;
    hold_election(&server, &[]).await;

    assert_eq!(get_history(&student).await["participationRate"], 66.7);
}

#[actix_web::test]
async fn ends_a_streak_at_a_missed_election() {
    let server = TestServer::start().await;
    let student = server.create_student().await;

    hold_election(&server, &[&student]).await;
    hold_election(&server, &[&student]).await;
    hold_election(&server, &[]).await;
    hold_election(&server, &[&student]).await;

    let history = get_history(&student).await;
    assert_eq!(history["currentStreak"], 1);
    assert_eq!(history["longestStreak"], 2);
}

#[actix_web::test]
async fn averages_the_turnout_of_closed_elections() {
    let server = TestServer::start().await;
    let (student, classmate) = (server.create_student().await, server.create_student().await);

    hold_election(&server, &[&student, &classmate]).await;
    hold_election(&server, &[&classmate]).await;
    let open_election = server.create_open_election(json!({})).await;
    open_election.vote(&student, &["A"]).await.expect_success();

    assert_eq!(get_history(&student).await["averageTurnoutPercent"], 75.0);
}
