use diesel::connection::SimpleConnection;
use sha2::{Digest, Sha256};

use super::*;

const BALLOTS: Ballots = &[("AB", 2), ("B", 1)];

async fn create_counted_election(server: &TestServer) -> TestElection {
    create_closed_election(server, build_fields("ranked", 1), BALLOTS).await
}

/// Runs `sql` with the triggers disabled, as the owner of the database can.
fn alter_ballots(server: &TestServer, sql: &str) {
    server
        .database
        .execute(&format!("ALTER TABLE ballots DISABLE TRIGGER USER; {sql}"));
}

async fn assert_certification_refused(election: &TestElection) {
    assert_eq!(
        election.perform("certify").await.get_error(),
        (409, "reconciliation_failed")
    );
    assert_eq!(election.get_results().await["status"], "closed");
}

#[actix_web::test]
async fn records_who_certified_and_the_reconciliation() {
    let server = TestServer::start().await;
    let election = create_counted_election(&server).await;
    let profile = json!({ "displayName": "Priya Nair", "studentId": "P12345" });
    election.officer.put("/me", profile).await.expect_success();

    election.perform("certify").await.expect_success();

    let certification = &election.get_results().await["certification"];
    assert_eq!(certification["certifiedByName"], "Priya Nair");
    assert_eq!(
        [
            &certification["participationCount"],
            &certification["ballotCount"]
        ],
        [3, 3]
    );
}

#[actix_web::test]
async fn digest_is_the_sha256_of_the_exports_in_order() {
    let server = TestServer::start().await;
    let questions = [
        build_question("single", &["A", "B"]),
        build_question("ranked", &["C", "D"]),
    ];
    let election = create_closed_election(&server, json!({ "questions": questions }), &[]).await;

    election.perform("certify").await.expect_success();

    let mut hasher = Sha256::new();
    let csv_path = format!("{}/results.csv", election.path);
    for path in [
        format_blt_path(&election, 0),
        format_blt_path(&election, 1),
        csv_path,
    ] {
        hasher.update(download_text(&election, &path).await);
    }
    assert_eq!(
        election.get_results().await["certification"]["digest"],
        hex::encode(hasher.finalize())
    );
}

#[actix_web::test]
async fn certifies_an_stv_count_with_fractions_and_a_lot() {
    let server = TestServer::start().await;
    let ballots = [("AB", 3), ("AC", 3), ("A", 1)];
    let election = create_closed_election(&server, build_fields("ranked", 2), &ballots).await;

    let certified = election.perform("certify").await.expect_success();

    assert_eq!(certified["status"], "certified");
}

#[actix_web::test]
async fn refuses_when_a_ballot_is_missing() {
    let server = TestServer::start().await;
    let election = create_counted_election(&server).await;

    alter_ballots(
        &server,
        "DELETE FROM ballots WHERE cardinality(choices) = 1",
    );

    assert_certification_refused(&election).await;
}

#[actix_web::test]
async fn refuses_when_a_participation_is_missing() {
    let server = TestServer::start().await;
    let election = create_counted_election(&server).await;

    server.database.execute(
        "DELETE FROM participations WHERE receipt_code = (SELECT min(receipt_code) FROM participations)",
    );

    assert_certification_refused(&election).await;
}

#[actix_web::test]
async fn refuses_a_changed_ballot_that_leaves_the_totals_unchanged() {
    let server = TestServer::start().await;
    let election = create_counted_election(&server).await;

    alter_ballots(&server, "UPDATE ballots SET choices = choices[1:1]");

    assert_certification_refused(&election).await;
}

#[actix_web::test]
async fn refuses_a_changed_stored_result() {
    let server = TestServer::start().await;
    let election = create_counted_election(&server).await;

    server.database.execute(
        "ALTER TABLE final_results DISABLE TRIGGER USER;
         UPDATE final_results SET questions = jsonb_set(questions, '{0,winners}', '[]')",
    );

    assert_certification_refused(&election).await;
}

#[actix_web::test]
async fn shows_the_result_stored_at_close_and_never_recomputes_it() {
    let server = TestServer::start().await;
    let election = create_counted_election(&server).await;
    let results_at_close = election.get_results().await;

    alter_ballots(&server, "DELETE FROM ballots");

    assert_eq!(election.get_results().await, results_at_close);
}

#[actix_web::test]
async fn database_refuses_changes_to_the_evidence() {
    let server = TestServer::start().await;
    create_counted_election(&server)
        .await
        .perform("certify")
        .await
        .expect_success();
    let mut connection = server.database.connect();

    for sql in [
        "UPDATE ballots SET choices = '{}'",
        "DELETE FROM ballots",
        "TRUNCATE ballots",
        "INSERT INTO ballots SELECT gen_random_uuid(), election_id, choices FROM ballots",
        "UPDATE final_results SET questions = '[]'",
        "UPDATE ballot_exports SET blt = ''",
        "UPDATE certifications SET digest = repeat('0', 64)",
        "UPDATE certifications SET certified_at = now()",
        "DELETE FROM certifications",
        "UPDATE audit_events SET actor_id = NULL",
        "DELETE FROM audit_events",
    ] {
        let error = connection.batch_execute(sql).expect_err(sql);

        assert!(
            error.to_string().contains("is not allowed on table"),
            "{sql}: {error}"
        );
    }
}
