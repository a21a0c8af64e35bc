use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use tokio::time::{Duration, sleep};

use crate::harness::{Scenario, TableLock, wait_for_row};
use crate::support::{ServerProcess, Socket, TestDatabase};

/// Starts the server once per table, and kills it when a job is about to write that table. Unlike a
/// random delay, this always lands inside the transaction.
async fn kill_at_each_write(scenario: &Scenario, tables: &[&str]) {
    for table in tables {
        let lock = TableLock::acquire(scenario.get_database(), table);
        let process = scenario.start_process().await;
        lock.wait_for_blocked_write().await;
        process.kill();
    }
}

/// Kills the server a random time after `receipt_count` receipts exist, with requests in flight.
async fn kill_while_voting(
    scenario: &Scenario,
    process: ServerProcess,
    receipt_count: usize,
    random: &mut StdRng,
) {
    let delay = async {
        scenario.wait_for_receipts(receipt_count).await;
        sleep(Duration::from_millis(random.random_range(0..10))).await;
    };
    tokio::select! {
        () = scenario.cast_ballots(&process, 0..scenario.voters.len()) => {}
        () = delay => {}
    }
    process.kill();
}

/// The lock keeps the server from shuffling.
async fn cast_pending_ballots(scenario: &Scenario) {
    let lock = TableLock::acquire(scenario.get_database(), "ballots");
    let process = scenario.start_process().await;
    scenario
        .cast_ballots(&process, 0..scenario.voters.len())
        .await;
    process.kill();
    drop(lock);
}

#[actix_web::test]
async fn keeps_every_receipt_through_kills_during_voting() {
    let scenario = Scenario::create_open(TestDatabase::create(), 600).await;
    let mut random = StdRng::seed_from_u64(1);

    for _ in 0..10 {
        let receipt_count = scenario.receipts.borrow().len() + random.random_range(1..40);
        let process = scenario.start_process().await;
        kill_while_voting(&scenario, process, receipt_count, &mut random).await;
    }

    let process = scenario.start_process().await;
    scenario.cast_ballots(&process, 0..600).await;
    assert_eq!(scenario.receipts.borrow().len(), 600);
    scenario.assert_integrity(&process).await;
}

#[actix_web::test]
async fn opens_once_through_kills_during_opening() {
    let scenario = Scenario::create_scheduled(TestDatabase::create(), 40).await;
    scenario.move_time("starts_at", "-1 second");

    kill_at_each_write(&scenario, &["voter_roll", "audit_events", "notifications"]).await;

    let process = scenario.start_process().await;
    scenario.cast_ballots(&process, 0..40).await;
    assert_eq!(scenario.count_audit_events("electionOpened"), 1);
    scenario.assert_alerts(&["Voting is open"]).await;
    scenario.assert_integrity(&process).await;
}

#[actix_web::test]
async fn counts_each_ballot_once_through_kills_during_a_live_shuffle() {
    let scenario = Scenario::create_open(TestDatabase::create(), 60).await;
    cast_pending_ballots(&scenario).await;

    kill_at_each_write(&scenario, &["pending_ballots", "ballots", "live_results"]).await;

    let process = scenario.start_process().await;
    wait_for_row(
        scenario.get_database(),
        "live_results WHERE ballot_count = 50",
    )
    .await;
    scenario.assert_integrity(&process).await;
}

#[actix_web::test]
async fn closes_and_counts_once_through_kills_during_closing() {
    let scenario = Scenario::create_open(TestDatabase::create(), 20).await;
    cast_pending_ballots(&scenario).await;
    scenario.move_time("ends_at", "-1 second");

    let tables = [
        "turnout_shards",
        "audit_events",
        "ballots",
        "final_results",
        "notifications",
    ];
    kill_at_each_write(&scenario, &tables).await;

    let process = scenario.start_process().await;
    wait_for_row(scenario.get_database(), "final_results").await;
    assert_eq!(scenario.count_audit_events("electionClosed"), 1);
    scenario
        .assert_alerts(&["Results are in", "Voting is open"])
        .await;
    scenario.assert_integrity(&process).await;
}

#[actix_web::test]
async fn closes_sockets_and_exits_on_sigterm() {
    let scenario = Scenario::create_open(TestDatabase::create(), 1).await;
    let mut process = scenario.start_process().await;
    let mut socket = Socket::authenticate(&process.connect_as(&scenario.voters[0])).await;

    process.send_sigterm();

    assert_eq!(socket.wait_for_close().await, Some(1001));
    drop(socket);
    assert!(process.wait_for_exit().await.success());
}
