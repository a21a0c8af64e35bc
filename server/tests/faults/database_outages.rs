use crate::harness::{PostgresCluster, Scenario};
use crate::support::{Socket, TestDatabase};

const VOTER_COUNT: usize = 300;

#[actix_web::test]
async fn recovers_from_dropped_connections_during_voting() {
    let scenario = Scenario::create_open(TestDatabase::create(), VOTER_COUNT).await;
    let process = scenario.start_process().await;
    let observer = process.connect_as(&scenario.election.officer);
    let mut socket = Socket::subscribe(&observer, &scenario.election.id).await;

    let drop_connections = async {
        for receipt_count in [40, 100, 160] {
            scenario.wait_for_receipts(receipt_count).await;
            scenario.get_database().execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                 WHERE datname = current_database() AND pid <> pg_backend_pid()",
            );
        }
    };
    tokio::join!(
        scenario.cast_ballots(&process, 0..VOTER_COUNT),
        drop_connections
    );

    socket.wait_for_ballot_count(VOTER_COUNT).await;
    scenario.assert_integrity(&process).await;
}

#[actix_web::test]
async fn answers_503_during_a_database_crash_and_then_recovers() {
    let cluster = PostgresCluster::create();
    let scenario = Scenario::create_open(cluster.create_database(), VOTER_COUNT).await;
    let process = scenario.start_process().await;
    let observer = process.connect_as(&scenario.voters[0]);
    let mut socket = Socket::subscribe(&observer, &scenario.election.id).await;

    let crash_and_restart = async {
        scenario.wait_for_receipts(100).await;
        cluster.crash();
        let response = scenario.submit_ballot(&process, VOTER_COUNT - 1).await;
        cluster.start();
        response
    };
    let ((), response_while_down) = tokio::join!(
        scenario.cast_ballots(&process, 0..VOTER_COUNT),
        crash_and_restart
    );

    assert_eq!(response_while_down.get_error(), (503, "unavailable"));
    assert!(response_while_down.headers.contains_key("retry-after"));
    socket.wait_for_ballot_count(VOTER_COUNT).await;
    scenario.assert_integrity(&process).await;
    socket
        .receive_until(|event| event["notification"]["kind"] == "results")
        .await;
}

#[actix_web::test]
async fn delivers_the_events_that_it_missed_while_disconnected() {
    let scenario = Scenario::create_open(TestDatabase::create(), 1).await;
    let process = scenario.start_process().await;
    let observer = process.connect_as(&scenario.voters[0]);
    let mut socket = Socket::subscribe(&observer, &scenario.election.id).await;

    // The update commits after the listening connections are gone, so no instance gets its NOTIFY.
    let election_id = &scenario.election.id;
    scenario.get_database().execute(&format!(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND pid <> pg_backend_pid();
         INSERT INTO election_updates (election_id, body) VALUES ('{election_id}', 'Missed')"
    ));

    assert_eq!(
        socket.receive_event("update").await["update"]["body"],
        "Missed"
    );
}
