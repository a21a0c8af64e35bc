use std::collections::HashSet;
use std::process::Command;

use hustings_server::elections::jobs::advance_elections;
use serde_json::{Value, json};

use crate::support::{Client, TestElection, TestServer, build_question};

const VOTER_COUNT: usize = 40;

fn create_names(count: usize) -> Vec<String> {
    (0..count)
        .map(|index| format!("Candidate {index}"))
        .collect()
}

fn build_large_question(method: &str, count: usize) -> Value {
    let names = create_names(count);
    build_question(
        method,
        &names.iter().map(String::as_str).collect::<Vec<_>>(),
    )
}

/// The nth voter chooses the nth candidate, so a ballot's choice shows who cast it.
async fn cast_distinct_ballots(
    server: &TestServer,
    visibility: &str,
    voter_count: usize,
) -> TestElection {
    let students = server.create_students(voter_count).await;
    let fields = json!({
        "resultsVisibility": visibility,
        "questions": [build_large_question("single", voter_count)],
    });
    let election = server.create_open_election(fields).await;
    for (student, name) in students.iter().zip(create_names(voter_count)) {
        election.vote(student, &[&name]).await.expect_success();
    }
    election
}

async fn get_candidate_names(election: &TestElection, client: &Client) -> Vec<Value> {
    let detail = election.get_as(client).await;
    let candidates = detail["questions"][0]["candidates"].as_array().unwrap();
    candidates
        .iter()
        .map(|candidate| candidate["name"].clone())
        .collect()
}

#[actix_web::test]
async fn shares_no_column_value_but_the_election_between_participations_and_ballots() {
    let server = TestServer::start().await;
    let election = cast_distinct_ballots(&server, "afterClose", 5).await;

    election.perform("close").await.expect_success();

    let shared_values = server.database.query(
        "SELECT DISTINCT a.value
         FROM participations p, json_each_text(to_json(p)) a, ballots b, json_each_text(to_json(b)) c
         WHERE strpos(c.value, a.value) > 0",
    );
    assert_eq!(shared_values, [json!({ "value": election.id })]);
}

#[actix_web::test]
async fn stores_neither_a_time_nor_a_receipt_code_with_a_ballot() {
    let server = TestServer::start().await;

    let columns = server.database.query(
        "SELECT array_agg(column_name::text ORDER BY column_name) AS names
         FROM information_schema.columns WHERE table_name = 'ballots'",
    );

    assert_eq!(columns[0]["names"], json!(["choices", "election_id", "id"]));
}

#[actix_web::test]
async fn writes_no_ballot_in_the_transaction_of_a_participation() {
    let server = TestServer::start().await;
    let election = cast_distinct_ballots(&server, "afterClose", 5).await;

    election.perform("close").await.expect_success();

    assert_eq!(server.database.count_rows("ballots"), 5);
    assert_eq!(
        server
            .database
            .count_rows("participations p JOIN ballots b ON p.xmin = b.xmin"),
        0
    );
}

#[actix_web::test]
async fn stores_ballots_in_an_order_unrelated_to_the_order_of_voting() {
    let server = TestServer::start().await;
    let election = cast_distinct_ballots(&server, "afterClose", VOTER_COUNT).await;

    election.perform("close").await.expect_success();

    for order in ["ctid", "ctid DESC", "id"] {
        let match_count = server.database.count_rows(&format!(
            "(SELECT choices[1], row_number() OVER (ORDER BY {order}) - 1 AS index FROM ballots) b
             JOIN candidates c ON c.id = b.choices AND c.position = b.index"
        ));
        // A random order matches 1 on average, and 12 or more about once in a billion runs.
        assert!(
            match_count < 12,
            "{match_count} ballots match in {order} order"
        );
    }
}

#[actix_web::test]
async fn dumps_no_readable_choice_before_an_after_close_election_closes() {
    let server = TestServer::start().await;
    let election = cast_distinct_ballots(&server, "afterClose", VOTER_COUNT).await;
    advance_elections(&server.state).await.unwrap();

    let output = Command::new("pg_dump")
        .arg(&server.database.url)
        .output()
        .unwrap();

    // Each id appears in its row of `candidates`, and nowhere else, as text or as bytes.
    let dump = String::from_utf8(output.stdout).unwrap().replace('-', "");
    for name in create_names(VOTER_COUNT) {
        let id = election
            .get_candidate_id(&name)
            .as_str()
            .unwrap()
            .replace('-', "");
        assert_eq!(dump.matches(&id).count(), 1, "{name}");
    }
}

#[actix_web::test]
async fn pads_all_pending_ballots_of_an_election_to_one_length() {
    let server = TestServer::start().await;
    let students = server.create_students(3).await;
    let questions = [build_question("ranked", &["A", "B", "C"])];
    let election = server
        .create_open_election(json!({ "questions": questions }))
        .await;

    for (student, names) in students.iter().zip([&[][..], &["A"], &["C", "B", "A"]]) {
        election.vote(student, names).await.expect_success();
    }

    assert_eq!(
        server
            .database
            .query("SELECT DISTINCT length(ciphertext) FROM pending_ballots")
            .len(),
        1
    );
}

#[actix_web::test]
async fn encrypts_equal_ballots_differently() {
    let server = TestServer::start().await;
    let students = server.create_students(2).await;
    let election = server.create_open_election(json!({})).await;

    for student in &students {
        election.vote(student, &["A"]).await.expect_success();
    }

    assert_eq!(
        server
            .database
            .query("SELECT DISTINCT ciphertext FROM pending_ballots")
            .len(),
        2
    );
}

#[actix_web::test]
async fn does_not_count_a_pending_ballot_copied_from_another_election() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let source = server.create_open_election(json!({})).await;
    let target = server.create_open_election(json!({})).await;
    source.vote(&student, &["A"]).await.expect_success();
    server.database.execute(&format!(
        "UPDATE pending_ballots SET election_id = '{}'",
        target.id
    ));

    target.perform("close").await;

    assert_eq!(server.database.count_rows("ballots"), 0);
}

#[actix_web::test]
async fn stores_multiple_choices_sorted_by_candidate_id() {
    let server = TestServer::start().await;
    let students = server.create_students(2).await;
    let questions = [build_question("multiple", &["A", "B", "C"])];
    let election = server
        .create_open_election(json!({ "questions": questions }))
        .await;
    election
        .vote(&students[0], &["A", "B"])
        .await
        .expect_success();
    election
        .vote(&students[1], &["B", "A"])
        .await
        .expect_success();

    election.perform("close").await.expect_success();

    assert_eq!(
        server
            .database
            .count_rows("ballots WHERE choices[1] < choices[2]"),
        2
    );
}

#[actix_web::test]
async fn shuffles_no_live_batch_below_thirty_pending_ballots() {
    let server = TestServer::start().await;
    cast_distinct_ballots(&server, "live", 29).await;

    advance_elections(&server.state).await.unwrap();

    assert_eq!(server.database.count_rows("ballots"), 0);
}

#[actix_web::test]
async fn shuffles_all_but_ten_of_thirty_pending_live_ballots() {
    let server = TestServer::start().await;
    cast_distinct_ballots(&server, "live", 30).await;

    advance_elections(&server.state).await.unwrap();

    assert_eq!(server.database.count_rows("ballots"), 20);
    assert_eq!(server.database.count_rows("pending_ballots"), 10);
}

#[actix_web::test]
async fn keeps_back_a_random_ten_rather_than_the_first_or_last() {
    let server = TestServer::start().await;
    cast_distinct_ballots(&server, "live", VOTER_COUNT).await;

    advance_elections(&server.state).await.unwrap();

    let span = server
        .database
        .query("SELECT max(id) - min(id) + 1 AS length FROM pending_ballots");
    assert!(span[0]["length"].as_u64().unwrap() > 10);
}

#[actix_web::test]
async fn shuffles_the_rest_of_a_live_election_at_close() {
    let server = TestServer::start().await;
    let election = cast_distinct_ballots(&server, "live", 30).await;
    advance_elections(&server.state).await.unwrap();

    election.perform("close").await.expect_success();

    assert_eq!(
        server
            .database
            .query("SELECT DISTINCT choices FROM ballots")
            .len(),
        30
    );
    assert_eq!(server.database.count_rows("pending_ballots"), 0);
}

#[actix_web::test]
async fn shows_each_voter_their_own_candidate_order() {
    let server = TestServer::start().await;
    let students = server.create_students(3).await;
    let questions = [build_large_question("ranked", 20)];
    let election = server
        .create_open_election(json!({ "questions": questions }))
        .await;

    let mut orders = HashSet::new();
    for student in &students {
        orders.insert(get_candidate_names(&election, student).await);
    }

    assert_eq!(orders.len(), 3);
}

#[actix_web::test]
async fn keeps_a_voters_candidate_order_from_scheduled_to_open() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let questions = [build_large_question("ranked", 20)];
    let election = server
        .create_scheduled_election(json!({ "questions": questions }))
        .await;
    let scheduled_order = get_candidate_names(&election, &student).await;

    election.perform("open").await.expect_success();

    assert_eq!(
        get_candidate_names(&election, &student).await,
        scheduled_order
    );
}

#[actix_web::test]
async fn keeps_yes_and_no_in_order_for_every_voter() {
    let server = TestServer::start().await;
    let students = server.create_students(12).await;
    let fields =
        json!({ "type": "initiative", "questions": [build_question("single", &["Yes", "No"])] });
    let election = server.create_open_election(fields).await;

    for student in &students {
        assert_eq!(get_candidate_names(&election, student).await, ["Yes", "No"]);
    }
}

#[actix_web::test]
async fn shows_reopen_nominations_last_to_every_voter() {
    let server = TestServer::start().await;
    let students = server.create_students(8).await;
    let questions = [build_question(
        "single",
        &["Re-open nominations", "A", "B", "C"],
    )];
    let election = server
        .create_open_election(json!({ "questions": questions }))
        .await;

    for student in &students {
        assert_eq!(
            get_candidate_names(&election, student).await[3],
            "Re-open nominations"
        );
    }
}

#[actix_web::test]
async fn erases_the_salt_of_the_candidate_order_at_close() {
    let server = TestServer::start().await;
    let election = server.create_open_election(json!({})).await;

    election.perform("close").await.expect_success();

    assert_eq!(
        server
            .database
            .count_rows("elections WHERE order_salt IS NOT NULL"),
        0
    );
}
