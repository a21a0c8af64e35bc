use serde_json::json;

use crate::harness::{Scenario, wait_for_row};
use crate::support::{Socket, TestDatabase};

#[actix_web::test]
async fn opens_reminds_and_closes_once_with_two_instances() {
    let scenario = Scenario::create_scheduled(TestDatabase::create(), 80).await;
    let database = scenario.get_database();
    let (first, second) = tokio::join!(scenario.start_process(), scenario.start_process());
    let mut sockets = [
        Socket::authenticate(&first.connect_as(&scenario.voters[0])).await,
        Socket::authenticate(&second.connect_as(&scenario.voters[1])).await,
    ];

    scenario.move_time("starts_at", "0 seconds");
    wait_for_row(database, "elections WHERE status = 'open'").await;
    scenario.move_time("opened_at", "-2 days");
    scenario.move_time("ends_at", "1 hour");
    wait_for_row(database, "alerts WHERE kind = 'deadline'").await;
    // Voters 30 to 49 submit to both instances.
    tokio::join!(
        scenario.cast_ballots(&first, 0..50),
        scenario.cast_ballots(&second, 30..80)
    );
    scenario.move_time("ends_at", "0 seconds");
    wait_for_row(database, "final_results").await;

    assert_eq!(scenario.count_audit_events("electionOpened"), 1);
    assert_eq!(scenario.count_audit_events("electionClosed"), 1);
    scenario
        .assert_alerts(&["Results are in", "1 hour left to vote", "Voting is open"])
        .await;
    for socket in &mut sockets {
        socket
            .receive_until(|event| event["notification"]["kind"] == "results")
            .await;
        assert_eq!(socket.count_events("notification"), 3);
    }
    scenario.assert_integrity(&first).await;
}

#[actix_web::test]
async fn sends_turnout_from_a_ballot_on_another_instance() {
    let scenario = Scenario::create_open(TestDatabase::create(), 2).await;
    let (first, second) = tokio::join!(scenario.start_process(), scenario.start_process());
    let observer = second.connect_as(&scenario.election.officer);
    let mut socket = Socket::subscribe(&observer, &scenario.election.id).await;

    for ballot_count in 1..=2 {
        scenario.cast_ballots(&first, 0..ballot_count).await;

        let event = socket.receive_event("turnout").await;
        assert_eq!(event["turnout"]["ballotCount"], ballot_count);
    }
}

#[actix_web::test]
async fn closes_a_socket_after_a_sign_out_on_another_instance() {
    let scenario = Scenario::create_open(TestDatabase::create(), 1).await;
    let (first, second) = tokio::join!(scenario.start_process(), scenario.start_process());
    let mut socket = Socket::authenticate(&second.connect_as(&scenario.voters[0])).await;

    let voter = first.connect_as(&scenario.voters[0]);
    voter
        .post("/auth/sign-out", json!({}))
        .await
        .expect_success();

    assert_eq!(socket.wait_for_close().await, Some(4401));
}
