use hustings_server::config::Config;
use hustings_server::elections::jobs::advance_elections;

use hustings_server::state::{AppState, SharedState};

use super::*;
use crate::support::create_variables;

async fn create_live_election(server: &TestServer, method: &str, seats: usize) -> TestElection {
    let fields = merge_json(
        build_fields(method, seats),
        json!({ "resultsVisibility": "live" }),
    );
    server.create_open_election(fields).await
}

async fn cast_and_shuffle(server: &TestServer, election: &TestElection, ballots: Ballots<'_>) {
    cast_ballots(server, election, ballots).await;
    advance_elections(&server.state).await.unwrap();
}

#[actix_web::test]
async fn after_close_shows_every_role_turnout_only_while_open() {
    let server = TestServer::start().await;
    let election = server.create_open_election(json!({})).await;
    cast_and_shuffle(&server, &election, &[("A", 30)]).await;

    for client in [
        server.create_student().await,
        election.officer.clone(),
        server.create_admin().await,
    ] {
        let results = client
            .get(&format!("{}/results", election.path))
            .await
            .expect_success();

        assert_eq!(results["turnout"]["ballotCount"], 30);
        assert_eq!(results["questions"], Value::Null);
        assert_eq!(results["hiddenReason"], "untilClose");
    }
}

#[actix_web::test]
async fn shows_tallies_once_ends_at_passes_without_the_scheduler() {
    let server = TestServer::start().await;
    let election = server.create_open_election(json!({})).await;
    cast_ballots(&server, &election, &[("B", 2)]).await;

    server.move_time(&election, "ends_at", "0 seconds");

    assert_eq!(election.get_results().await["isFinal"], true);
    assert_eq!(
        format_rounds(&get_named_result(&election).await),
        ["A 0, B 2, C 0"]
    );
}

#[actix_web::test]
async fn scheduled_election_has_no_tallies() {
    let server = TestServer::start().await;
    let election = server
        .create_scheduled_election(json!({ "resultsVisibility": "live" }))
        .await;

    assert_eq!(election.get_results().await["hiddenReason"], "notOpenYet");
}

#[actix_web::test]
async fn draft_has_no_results_for_a_student() {
    let server = TestServer::start().await;
    let election = server.create_draft(json!({})).await;
    let student = server.create_student().await;

    let response = student.get(&format!("{}/results", election.path)).await;

    assert_eq!(response.status, 404);
}

#[actix_web::test]
async fn live_results_wait_for_the_first_batch() {
    let server = TestServer::start().await;
    let election = create_live_election(&server, "single", 1).await;

    cast_and_shuffle(&server, &election, &[("A", 29)]).await;

    let results = election.get_results().await;
    assert_eq!(results["hiddenReason"], "awaitingFirstBatch");
    assert_eq!(results["questions"], Value::Null);
}

#[actix_web::test]
async fn live_results_grow_with_each_batch_and_at_close() {
    let server = TestServer::start().await;
    let election = create_live_election(&server, "single", 1).await;
    let get_totals = async || format_rounds(&get_named_result(&election).await);

    cast_and_shuffle(&server, &election, &[("A", 30)]).await;
    assert_eq!(get_totals().await, ["A 20, B 0, C 0"]);

    cast_and_shuffle(&server, &election, &[("A", 20)]).await;
    assert_eq!(get_totals().await, ["A 40, B 0, C 0"]);

    election.perform("close").await.expect_success();
    assert_eq!(get_totals().await, ["A 50, B 0, C 0"]);
}

#[actix_web::test]
async fn live_results_include_a_batch_that_another_instance_shuffled() {
    let server = TestServer::start().await;
    let election = create_live_election(&server, "single", 1).await;
    cast_and_shuffle(&server, &election, &[("A", 30)]).await;
    let variables = create_variables(&server.database.url).into_iter().collect();
    let other_state = SharedState::new(
        AppState::new(
            Config::read(&variables).unwrap(),
            server.state.push_gateway.clone(),
        )
        .unwrap(),
    );
    cast_ballots(&server, &election, &[("A", 20)]).await;
    advance_elections(&other_state).await.unwrap();

    cast_and_shuffle(&server, &election, &[("A", 20)]).await;

    assert_eq!(election.get_results().await["countedBallotCount"], 60);
}

#[actix_web::test]
async fn live_stv_shows_first_preferences_only() {
    let server = TestServer::start().await;
    let election = create_live_election(&server, "ranked", 2).await;

    cast_and_shuffle(&server, &election, &[("AB", 30)]).await;

    let result = get_named_result(&election).await;
    assert_eq!(format_rounds(&result), ["A 20, B 0, C 0"]);
    assert_eq!(result["isFirstPreferencesOnly"], true);
}
