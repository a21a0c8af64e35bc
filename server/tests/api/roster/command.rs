use std::process::{Command, Output};

use serde_json::json;

use super::{ANA, BEN, build_csv};
use crate::support::{TestServer, create_variables};

fn run_import(server: &TestServer, rows: &[&str], ballot_key: Option<&str>) -> Output {
    let file = tempfile::NamedTempFile::new().unwrap();
    std::fs::write(&file, build_csv(rows)).unwrap();
    Command::new(env!("CARGO_BIN_EXE_hustings-server"))
        .arg("import-roster")
        .arg(file.path())
        .envs(create_variables(&server.database.url))
        .envs(ballot_key.map(|key| ("BALLOT_KEY", key)))
        .output()
        .unwrap()
}

#[actix_web::test]
async fn imports_a_file_and_prints_the_counts() {
    let server = TestServer::start().await;

    let output = run_import(&server, &[ANA, BEN], None);

    assert_eq!(
        output.stdout,
        b"Roster imported: 2 listed, 2 added, 0 changed, 0 removed.\n"
    );
    assert_eq!(server.database.count_rows("users WHERE is_listed"), 2);
}

#[actix_web::test]
async fn prints_the_rows_at_fault() {
    let server = TestServer::start().await;

    let output = run_import(&server, &[ANA, "ana@example.edu,C33333,Ana,"], None);

    assert!(!output.status.success());
    assert!(
        String::from_utf8(output.stderr)
            .unwrap()
            .contains("row 2 and row 3")
    );
}

#[actix_web::test]
async fn refuses_another_ballot_key_during_an_election() {
    let server = TestServer::start().await;
    server.create_open_election(json!({})).await;

    let output = run_import(&server, &[ANA], Some(&"33".repeat(32)));

    assert!(
        String::from_utf8(output.stderr)
            .unwrap()
            .contains("BALLOT_KEY differs")
    );
}

#[actix_web::test]
async fn refuses_another_ballot_key_while_a_closed_election_has_pending_ballots() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;
    election.vote(&student, &["A"]).await.expect_success();
    server
        .database
        .execute("UPDATE elections SET status = 'closed'");

    let output = run_import(&server, &[ANA], Some(&"33".repeat(32)));

    let error = String::from_utf8(output.stderr).unwrap();
    assert!(error.contains("BALLOT_KEY differs"), "{error}");
}

#[actix_web::test]
async fn refuses_an_import_while_an_election_is_due_to_open() {
    let server = TestServer::start().await;
    let election = server.create_scheduled_election(json!({})).await;
    server.move_time(&election, "starts_at", "-1 second");

    let output = run_import(&server, &[ANA], None);

    let error = String::from_utf8(output.stderr).unwrap();
    assert!(error.contains("an election is due to open"), "{error}");
    assert_eq!(server.database.count_rows("roster"), 0);
}
