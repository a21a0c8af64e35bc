use diesel::connection::SimpleConnection;
use futures_util::future::{join, join_all};
use hustings_server::db::locks::{Lock, lock_exclusive};
use serde_json::{Value, json};

use crate::support::{Client, TestElection, TestServer, merge_json};

async fn create_ana(server: &TestServer, fields: Value) -> Client {
    let profile =
        json!({ "email": "ana@example.edu", "studentId": "A12345", "residenceHall": "Alder" });
    server
        .create_student_with(merge_json(profile, fields))
        .await
}

async fn open_hall_election(server: &TestServer, hall: &str) -> TestElection {
    server
        .create_open_election(json!({ "eligibility": { "halls": [hall] } }))
        .await
}

async fn save_profile(student: &Client, student_id: &str, hall: &str) {
    let profile = json!({ "displayName": "Ana", "studentId": student_id, "residenceHall": hall });
    student.put("/me", profile).await.expect_success();
}

/// Ana votes, deletes her account and registers again with `fields`. Returns her second ballot's status.
async fn vote_again_with_new_account(fields: Value) -> (u16, String) {
    let server = TestServer::start().await;
    let first_account = create_ana(&server, json!({})).await;
    let election = server.create_open_election(json!({})).await;
    election.vote(&first_account, &["A"]).await.expect_success();
    first_account.delete("/me").await.expect_success();

    let response = election
        .vote(&create_ana(&server, fields).await, &["A"])
        .await;
    let (status, code) = response.get_error();
    (status, code.to_owned())
}

#[actix_web::test]
async fn requires_a_match_on_every_non_empty_filter() {
    let server = TestServer::start().await;
    for (class_year, department) in [(2028, "Biology"), (2028, "History"), (2029, "Biology")] {
        server
            .create_student_with(json!({ "classYear": class_year, "department": department }))
            .await;
    }
    server.create_student().await;

    let eligibility = json!({ "classYears": [2028], "departments": ["Biology"] });
    let election = server
        .create_open_election(json!({ "eligibility": eligibility }))
        .await;

    assert_eq!(election.get_as(&election.officer).await["eligibleCount"], 1);
}

#[actix_web::test]
async fn admits_only_the_addresses_of_a_member_list() {
    let server = TestServer::start().await;
    let member = create_ana(&server, json!({})).await;
    let other_student = server.create_student().await;

    let eligibility = json!({ "memberEmails": [" Ana+club@Example.EDU "] });
    let election = server
        .create_open_election(json!({ "eligibility": eligibility }))
        .await;

    assert_eq!(election.get_as(&member).await["isEligible"], true);
    assert_eq!(election.get_as(&other_student).await["isEligible"], false);
}

#[actix_web::test]
async fn follows_the_profile_until_the_election_opens() {
    let server = TestServer::start().await;
    let ana = create_ana(&server, json!({})).await;
    let election = server
        .create_scheduled_election(json!({ "eligibility": { "halls": ["Birch"] } }))
        .await;
    assert_eq!(election.get_as(&ana).await["votingState"], "notEligible");

    save_profile(&ana, "A12345", "Birch").await;

    assert_eq!(election.get_as(&ana).await["votingState"], "notOpenYet");
}

#[actix_web::test]
async fn changes_no_eligibility_when_a_student_changes_hall_after_opening() {
    let server = TestServer::start().await;
    let ana = create_ana(&server, json!({})).await;
    let alder_election = open_hall_election(&server, "Alder").await;
    let birch_election = open_hall_election(&server, "Birch").await;

    save_profile(&ana, "A12345", "Birch").await;

    assert_eq!(alder_election.vote(&ana, &["A"]).await.status, 201);
    assert_eq!(birch_election.vote(&ana, &["A"]).await.status, 403);
}

#[actix_web::test]
async fn writes_the_roll_from_the_profile_at_starts_at_when_the_opening_is_late() {
    let server = TestServer::start().await;
    let ana = create_ana(&server, json!({})).await;
    let election = server
        .create_scheduled_election(json!({ "eligibility": { "halls": ["Birch"] } }))
        .await;
    server.move_time(&election, "starts_at", "-1 second");

    save_profile(&ana, "A12345", "Birch").await;

    assert_eq!(election.get_as(&ana).await["isEligible"], false);
}

#[actix_web::test]
async fn counts_a_late_registrant_apart_from_the_frozen_eligible_count() {
    let server = TestServer::start().await;
    let early_student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;
    let late_student = server.create_student().await;

    election.vote(&early_student, &["A"]).await.expect_success();
    election.vote(&late_student, &["A"]).await.expect_success();

    let expected = json!({ "ballotCount": 2, "eligibleCount": 1, "lateRegistrationCount": 1, "percent": 100.0 });
    assert_eq!(election.get_results().await["turnout"], expected);
}

#[actix_web::test]
async fn does_not_register_a_late_student_outside_the_filters() {
    let server = TestServer::start().await;
    let election = open_hall_election(&server, "Birch").await;

    let ana = create_ana(&server, json!({})).await;

    let detail = election.get_as(&ana).await;
    assert_eq!(detail["isEligible"], false);
    assert_eq!(detail["turnout"]["lateRegistrationCount"], 0);
}

#[actix_web::test]
async fn reports_zero_percent_for_an_empty_roll() {
    let server = TestServer::start().await;

    let election = server.create_open_election(json!({})).await;

    assert_eq!(election.get_results().await["turnout"]["percent"], 0.0);
}

#[actix_web::test]
async fn puts_each_profile_saved_during_the_opening_on_the_roll_or_among_the_late() {
    let server = TestServer::start().await;
    let election = server.create_scheduled_election(json!({})).await;

    let registrations = join_all((0..6).map(|_| server.create_students(5)));
    join(registrations, election.perform("open"))
        .await
        .1
        .expect_success();

    let turnout = &election.get_results().await["turnout"];
    let get_count = |name: &str| turnout[name].as_u64().unwrap();
    assert_eq!(
        get_count("eligibleCount") + get_count("lateRegistrationCount"),
        30
    );
}

#[actix_web::test]
async fn recognizes_a_voter_who_deletes_the_account_and_registers_again() {
    assert_eq!(
        vote_again_with_new_account(json!({})).await,
        (409, "already_voted".into())
    );
}

#[actix_web::test]
async fn recognizes_a_returning_voter_by_the_local_part_on_the_other_domain() {
    let fields = json!({ "email": "ana@student.example.edu", "studentId": "Z99999" });

    assert_eq!(
        vote_again_with_new_account(fields).await,
        (409, "already_voted".into())
    );
}

#[actix_web::test]
async fn recognizes_a_returning_voter_by_the_student_id_in_another_case() {
    let fields = json!({ "email": "ana.silva@example.edu", "studentId": "a12345" });

    assert_eq!(
        vote_again_with_new_account(fields).await,
        (409, "already_voted".into())
    );
}

#[actix_web::test]
async fn recognizes_a_voter_after_a_chain_of_accounts_with_changing_keys() {
    let server = TestServer::start().await;
    let first_account = create_ana(&server, json!({})).await;
    let election = server.create_open_election(json!({})).await;
    election.vote(&first_account, &["A"]).await.expect_success();
    first_account.delete("/me").await.expect_success();
    let second_account = create_ana(&server, json!({ "studentId": "B22222" })).await;
    second_account.delete("/me").await.expect_success();

    let third_account = create_ana(
        &server,
        json!({ "email": "alias@example.edu", "studentId": "B22222" }),
    )
    .await;

    assert_eq!(election.vote(&third_account, &["A"]).await.status, 409);
}

#[actix_web::test]
async fn recognizes_a_student_id_that_a_voter_gave_up_by_editing_the_profile() {
    let server = TestServer::start().await;
    let ana = create_ana(&server, json!({})).await;
    let election = server.create_open_election(json!({})).await;
    election.vote(&ana, &["A"]).await.expect_success();
    save_profile(&ana, "B22222", "Alder").await;

    let second_account = create_ana(&server, json!({ "email": "alias@example.edu" })).await;

    assert_eq!(election.vote(&second_account, &["A"]).await.status, 409);
}

#[actix_web::test]
async fn lets_a_returning_student_who_has_not_voted_vote_without_a_late_registration() {
    let server = TestServer::start().await;
    let first_account = create_ana(&server, json!({})).await;
    let election = server.create_open_election(json!({})).await;
    first_account.delete("/me").await.expect_success();
    let second_account = create_ana(&server, json!({})).await;

    election
        .vote(&second_account, &["A"])
        .await
        .expect_success();

    let expected = json!({ "ballotCount": 1, "eligibleCount": 1, "lateRegistrationCount": 0, "percent": 100.0 });
    assert_eq!(election.get_results().await["turnout"], expected);
}

#[actix_web::test]
async fn keeps_a_student_who_registers_again_with_another_hall_out_of_its_election() {
    let server = TestServer::start().await;
    let first_account = create_ana(&server, json!({})).await;
    let election = open_hall_election(&server, "Birch").await;
    first_account.delete("/me").await.expect_success();

    let second_account = create_ana(&server, json!({ "residenceHall": "Birch" })).await;

    assert_eq!(
        election.vote(&second_account, &["A"]).await.get_error(),
        (403, "not_eligible")
    );
}

#[actix_web::test]
async fn erases_the_tombstones_at_close() {
    let server = TestServer::start().await;
    let ana = create_ana(&server, json!({})).await;
    let election = open_hall_election(&server, "Birch").await;
    ana.delete("/me").await.expect_success();
    assert_eq!(server.database.count_rows("voter_keys"), 2);

    election.perform("close").await.expect_success();

    assert_eq!(server.database.count_rows("voter_keys"), 0);
    assert_eq!(server.database.count_rows("voter_roll"), 0);
}

#[actix_web::test]
async fn keeps_turnout_and_tallies_when_a_voter_deletes_the_account() {
    let server = TestServer::start().await;
    let ana = create_ana(&server, json!({})).await;
    let election = server.create_open_election(json!({})).await;
    election.vote(&ana, &["B"]).await.expect_success();

    ana.delete("/me").await.expect_success();

    election.perform("close").await.expect_success();
    let results = election.get_results().await;
    assert_eq!(results["turnout"]["percent"], 100.0);
    assert_eq!(
        results["questions"][0]["winners"],
        json!([election.get_candidate_id("B")])
    );
}

/// Returns the status of a ballot from a new student with each of the IDs `V00000` to `V00005`.
async fn vote_with_each_student_id(server: &TestServer, election: &TestElection) -> Vec<u16> {
    let mut statuses = Vec::new();
    for number in 0..6 {
        let fields = json!({ "studentId": format!("V0000{number}") });
        let owner = server.create_student_with(fields).await;
        statuses.push(election.vote(&owner, &["A"]).await.status);
    }
    statuses
}

#[actix_web::test]
async fn keeps_three_student_ids_of_a_voter_who_edits_the_profile_repeatedly() {
    let server = TestServer::start().await;
    let ana = create_ana(&server, json!({})).await;
    let election = server.create_open_election(json!({})).await;
    election.vote(&ana, &["A"]).await.expect_success();

    for number in 0..=6 {
        save_profile(&ana, &format!("V0000{number}"), "Alder").await;
    }

    let statuses = vote_with_each_student_id(&server, &election).await;
    assert_eq!(statuses, [409, 409, 201, 201, 201, 201]);
}

#[actix_web::test]
async fn keeps_three_student_ids_of_a_voter_who_registers_repeatedly() {
    let server = TestServer::start().await;
    let mut ana = create_ana(&server, json!({})).await;
    let election = server.create_open_election(json!({})).await;
    election.vote(&ana, &["A"]).await.expect_success();

    for number in 0..=6 {
        ana.delete("/me").await.expect_success();
        ana = create_ana(&server, json!({ "studentId": format!("V0000{number}") })).await;
    }

    let statuses = vote_with_each_student_id(&server, &election).await;
    assert_eq!(statuses, [409, 409, 201, 201, 201, 201]);
    assert_eq!(election.vote(&ana, &["A"]).await.status, 409);
}

#[actix_web::test]
async fn accepts_a_ballot_while_profile_saves_wait_for_the_voter_rolls() {
    let server = TestServer::start().await;
    let voter = server.create_student().await;
    let waiting_students = server.create_students(8).await;
    let election = server.create_open_election(json!({})).await;
    let mut connection = server.database.connect();
    connection.batch_execute("BEGIN").unwrap();
    lock_exclusive(&mut connection, Lock::VoterRolls).unwrap();

    let saves = join_all(
        waiting_students
            .iter()
            .enumerate()
            .map(|(index, student)| async move {
                save_profile(student, &format!("W0000{index}"), "Alder").await;
            }),
    );
    let ballot = async {
        let waiters =
            "pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'";
        while server.database.count_rows(waiters) == 0 {
            voter.get("/me").await.expect_success();
        }
        let status = election.vote(&voter, &["A"]).await.status;
        let waiter_count = server.database.count_rows(waiters);
        drop(connection);
        (status, waiter_count)
    };

    let (_, status_and_waiter_count) = join(saves, ballot).await;
    assert_eq!(status_and_waiter_count, (201, 1));
}
