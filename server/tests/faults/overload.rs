use futures_util::StreamExt;
use futures_util::stream::FuturesUnordered;

use crate::harness::{Scenario, TableLock};
use crate::support::{Socket, TestDatabase};

#[actix_web::test]
async fn answers_overload_with_503_and_retry_after() {
    const VOTER_COUNT: usize = 100;
    /// More than the server's queue of 1,024 holds.
    const REQUEST_COUNT: usize = 1500;
    const POOL_SIZE: usize = 4;
    rlimit::increase_nofile_limit(4096).unwrap();
    let scenario = Scenario::create_open(TestDatabase::create(), VOTER_COUNT).await;
    let process = scenario.start_process().await;
    let lock = TableLock::acquire(scenario.get_database(), "participations");

    let mut requests: FuturesUnordered<_> = (0..REQUEST_COUNT)
        .map(|index| scenario.submit_ballot(&process, index % VOTER_COUNT))
        .collect();

    // Only the requests that hold a connection wait for the lock.
    for _ in POOL_SIZE..REQUEST_COUNT {
        let response = requests.next().await.unwrap();
        assert_eq!(response.get_error(), (503, "unavailable"));
        assert!(response.headers.contains_key("retry-after"));
    }
    #[cfg(target_os = "linux")]
    assert!(process.read_peak_memory_mib() < 150.0);
    drop(lock);
    requests.count().await;
    scenario.cast_ballots(&process, 0..VOTER_COUNT).await;
    scenario.assert_integrity(&process).await;
}

#[actix_web::test]
async fn drops_a_client_that_never_reads_and_serves_the_others() {
    /// Updates of 20 kB each. The 16 MB in all exceed the socket buffers and the server's queue.
    const BATCH_SIZE: usize = 200;
    const BATCH_COUNT: usize = 4;
    let scenario = Scenario::create_open(TestDatabase::create(), 10).await;
    let process = scenario.start_process().await;
    let election_id = &scenario.election.id;
    let client = process.connect_as(&scenario.voters[0]);
    let mut stalled_socket = Socket::subscribe(&client, election_id).await;
    let mut reading_socket = Socket::subscribe(&client, election_id).await;

    for _ in 0..BATCH_COUNT {
        scenario.get_database().execute(&format!(
            "INSERT INTO election_updates (election_id, body)
             SELECT '{election_id}', repeat('🗳', 5000) FROM generate_series(1, {BATCH_SIZE})"
        ));
        for _ in 0..BATCH_SIZE {
            reading_socket.receive_event("update").await;
        }
    }
    scenario.cast_ballots(&process, 0..10).await;

    reading_socket.wait_for_ballot_count(10).await;
    stalled_socket.wait_for_close().await;
    assert!(stalled_socket.count_events("update") < BATCH_SIZE * BATCH_COUNT);
    scenario.assert_integrity(&process).await;
}
