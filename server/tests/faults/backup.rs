use crate::harness::{Scenario, create_postgres_command, run_command, wait_for_row};
use crate::support::{ServerProcess, TestDatabase};

#[actix_web::test]
async fn finishes_an_election_from_a_dump_taken_during_voting() {
    let scenario = Scenario::create_open(TestDatabase::create(), 200).await;
    let process = scenario.start_process().await;
    scenario.cast_ballots(&process, 0..50).await;
    wait_for_row(scenario.get_database(), "ballots").await;
    let dump_file = tempfile::NamedTempFile::new().unwrap();

    let receipts_before_dump = scenario.receipts.borrow().clone();
    let mut dump = create_postgres_command("pg_dump")
        .args(["--format=custom", &scenario.get_database().url, "--file"])
        .arg(dump_file.path())
        .spawn()
        .unwrap();
    scenario.cast_ballots(&process, 50..150).await;
    assert!(dump.wait().unwrap().success());
    process.kill();

    let restored = TestDatabase::create();
    run_command(
        create_postgres_command("pg_restore")
            .args(["--dbname", &restored.url])
            .arg(dump_file.path()),
    );
    let process = ServerProcess::start(&restored).await;
    // A ballot cast after the dump's snapshot is not in it, and that voter votes again.
    scenario.receipts.replace(receipts_before_dump);
    scenario.cast_ballots(&process, 0..200).await;

    assert_eq!(scenario.receipts.borrow().len(), 200);
    scenario.assert_integrity_in(&restored, &process).await;
}

#[actix_web::test]
async fn refuses_to_start_with_another_ballot_key() {
    let scenario = Scenario::create_open(TestDatabase::create(), 6).await;
    scenario
        .cast_ballots(&scenario.start_process().await, 0..6)
        .await;

    let overrides = [("BALLOT_KEY", &*"33".repeat(32))];
    let mut process = ServerProcess::spawn(scenario.get_database(), &overrides);

    assert!(!process.wait_for_exit().await.success());
    let error_output = process.read_log();
    assert!(
        error_output.starts_with("error: BALLOT_KEY differs"),
        "{error_output}"
    );
    scenario
        .assert_integrity(&scenario.start_process().await)
        .await;
}
