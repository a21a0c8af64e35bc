use futures_util::future::{join, join_all};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestElection, TestServer, build_question};

async fn open_three_question_election(server: &TestServer) -> TestElection {
    let questions = [
        build_question("single", &["A", "B"]),
        build_question("multiple", &["C", "D", "E"]),
        build_question("ranked", &["F", "G", "H"]),
    ];
    server
        .create_open_election(json!({ "questions": questions }))
        .await
}

/// Submits a valid ballot changed by `change`, expects a refusal, and then submits the valid one.
async fn assert_refused_without_losing_vote(change: impl FnOnce(&TestElection, &mut Value)) {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = open_three_question_election(&server).await;
    let valid_ballot = election.build_ballot(&[&["A"], &["C", "D"], &["H", "F"]]);
    let mut invalid_ballot = valid_ballot.clone();
    change(&election, &mut invalid_ballot);

    let refusal = election.submit(&student, invalid_ballot).await;

    assert_eq!(refusal.get_error(), (422, "invalid_ballot"));
    assert_eq!(election.submit(&student, valid_ballot).await.status, 201);
}

#[actix_web::test]
async fn returns_a_receipt_code_without_look_alike_characters() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;

    let receipt = election.vote(&student, &["A"]).await.expect_success();

    let code = receipt["receiptCode"].as_str().unwrap();
    assert_eq!(code.len(), 8);
    assert!(!code.contains(['0', 'O', '1', 'I', 'L']), "{code}");
}

#[actix_web::test]
async fn shows_the_voter_that_they_have_voted() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;

    let receipt = election.vote(&student, &["A"]).await.expect_success();

    let detail = election.get_as(&student).await;
    assert_eq!(detail["hasVoted"], true);
    assert_eq!(detail["votingState"], "alreadyVoted");
    assert_eq!(detail["receiptCode"], receipt["receiptCode"]);
}

#[actix_web::test]
async fn answers_a_replay_with_the_first_receipt_code() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;
    let receipt = election.vote(&student, &["A"]).await.expect_success();

    let replay = election.vote(&student, &["B"]).await;

    assert_eq!(replay.get_error(), (409, "already_voted"));
    assert_eq!(replay.json["message"], "Already voted");
    assert_eq!(replay.json["receiptCode"], receipt["receiptCode"]);
}

#[actix_web::test]
async fn answers_a_replay_after_close_with_the_first_receipt_code() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;
    let receipt = election.vote(&student, &["A"]).await.expect_success();
    election.perform("close").await.expect_success();

    let replay = election.vote(&student, &["A"]).await;

    assert_eq!(replay.json["receiptCode"], receipt["receiptCode"]);
}

#[actix_web::test]
async fn stores_one_of_fifty_simultaneous_submissions() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;

    let responses = join_all((0..50).map(|_| election.vote(&student, &["A"]))).await;

    let count_status = |status| {
        responses
            .iter()
            .filter(|response| response.status == status)
            .count()
    };
    assert_eq!((count_status(201), count_status(409)), (1, 49));
    assert_eq!(server.database.count_rows("participations"), 1);
    assert_eq!(server.database.count_rows("pending_ballots"), 1);
}

#[actix_web::test]
async fn counts_exactly_the_acknowledged_ballots_when_closed_during_voting() {
    let server = TestServer::start().await;
    let students = server.create_students(120).await;
    let election = server.create_open_election(json!({})).await;
    let vote_in_sequence = async |students: &[_]| {
        let mut statuses = Vec::new();
        for student in students {
            statuses.push(election.vote(student, &["A"]).await.status);
        }
        statuses
    };
    let close_after_first_ballots = async {
        vote_in_sequence(&students[..2]).await;
        election.perform("close").await.expect_success();
    };

    let voting = join_all(students[2..].chunks(20).map(vote_in_sequence));
    let (statuses, ()) = join(voting, close_after_first_ballots).await;

    let statuses = statuses.concat();
    let acknowledged_count = 2 + statuses.iter().filter(|&&status| status == 201).count() as u64;
    assert!(statuses.iter().all(|status| [201, 409].contains(status)));
    let results = election.get_results().await;
    assert_eq!(results["questions"][0]["ballotCount"], acknowledged_count);
    assert_eq!(results["turnout"]["ballotCount"], acknowledged_count);
    assert_eq!(
        server.database.count_rows("participations"),
        acknowledged_count
    );
}

#[actix_web::test]
async fn rejects_ballot_after_ends_at_while_the_scheduler_is_stopped() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;
    server.move_time(&election, "ends_at", "-1 millisecond");

    let response = election.vote(&student, &["A"]).await;

    assert_eq!(response.get_error(), (409, "election_closed"));
    assert_eq!(server.database.count_rows("participations"), 0);
}

#[actix_web::test]
async fn accepts_ballot_after_starts_at_while_the_scheduler_is_stopped() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_scheduled_election(json!({})).await;
    server.move_time(&election, "starts_at", "-1 second");

    assert_eq!(election.vote(&student, &["A"]).await.status, 201);
}

#[actix_web::test]
async fn rejects_ballot_with_the_token_of_an_ended_session() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;
    student
        .post("/auth/sign-out", json!({}))
        .await
        .expect_success();

    let response = election.vote(&student, &["A"]).await;

    assert_eq!(response.get_error(), (401, "unauthorized"));
}

#[actix_web::test]
async fn rejects_ballot_before_starts_at() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_scheduled_election(json!({})).await;

    let response = election.vote(&student, &["A"]).await;

    assert_eq!(response.get_error(), (409, "election_not_open"));
}

#[actix_web::test]
async fn rejects_ballot_of_a_student_outside_the_filters() {
    let server = TestServer::start().await;
    let student = server
        .create_student_with(json!({ "classYear": 2029 }))
        .await;
    let election = server
        .create_open_election(json!({ "eligibility": { "classYears": [2028] } }))
        .await;

    let response = election.vote(&student, &["A"]).await;

    assert_eq!(response.get_error(), (403, "not_eligible"));
}

#[actix_web::test]
async fn rejects_ballot_on_an_instance_whose_ballot_key_was_replaced() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    server
        .database
        .execute("UPDATE ballot_key SET fingerprint = 'another key'");
    let election = server.create_open_election(json!({})).await;

    let response = election.vote(&student, &["A"]).await;

    assert_eq!(response.get_error(), (503, "unavailable"));
}

#[actix_web::test]
async fn counts_an_abstention_toward_turnout() {
    let server = TestServer::start().await;
    let students = server.create_students(3).await;
    let election = server.create_open_election(json!({})).await;

    election.vote(&students[0], &[]).await.expect_success();

    assert_eq!(
        election.get_as(&students[1]).await["turnout"]["percent"],
        33.3
    );
}

#[actix_web::test]
async fn stores_the_choices_of_all_three_methods_in_question_order() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = open_three_question_election(&server).await;
    let mut ballot = election.build_ballot(&[&["B"], &["D"], &["H", "F"]]);
    ballot["answers"].as_array_mut().unwrap().reverse();

    election.submit(&student, ballot).await.expect_success();
    election.perform("close").await.expect_success();

    let expected = ["B", "D", "H", "F"].map(|name| election.get_candidate_id(name));
    assert_eq!(
        server.database.query("SELECT choices FROM ballots"),
        [json!({ "choices": expected })]
    );
}

#[actix_web::test]
async fn refuses_three_choices_where_the_maximum_is_two() {
    assert_refused_without_losing_vote(|election, ballot| {
        *ballot = election.build_ballot(&[&["A"], &["C", "D", "E"], &["F"]]);
    })
    .await;
}

#[actix_web::test]
async fn refuses_two_choices_in_single_choice() {
    assert_refused_without_losing_vote(|election, ballot| {
        *ballot = election.build_ballot(&[&["A", "B"], &["C"], &["F"]]);
    })
    .await;
}

#[actix_web::test]
async fn refuses_a_repeated_candidate() {
    assert_refused_without_losing_vote(|election, ballot| {
        *ballot = election.build_ballot(&[&["A"], &["C"], &["F", "F"]]);
    })
    .await;
}

#[actix_web::test]
async fn refuses_a_candidate_of_another_question() {
    assert_refused_without_losing_vote(|election, ballot| {
        *ballot = election.build_ballot(&[&["C"], &["D"], &["F"]]);
    })
    .await;
}

#[actix_web::test]
async fn refuses_a_missing_question() {
    assert_refused_without_losing_vote(|election, ballot| {
        *ballot = election.build_ballot(&[&["A"], &["C"]])
    })
    .await;
}

#[actix_web::test]
async fn refuses_a_repeated_question() {
    assert_refused_without_losing_vote(|_, ballot| {
        ballot["answers"][1] = ballot["answers"][0].clone()
    })
    .await;
}

#[actix_web::test]
async fn refuses_an_unknown_question() {
    assert_refused_without_losing_vote(|_, ballot| {
        ballot["answers"][0]["questionId"] = json!(Uuid::new_v4())
    })
    .await;
}

#[actix_web::test]
async fn refuses_abstain_together_with_choices() {
    assert_refused_without_losing_vote(|_, ballot| ballot["answers"][0]["abstain"] = json!(true))
        .await;
}

#[actix_web::test]
async fn refuses_an_answer_with_neither_choice_nor_abstain() {
    assert_refused_without_losing_vote(|_, ballot| ballot["answers"][2]["choices"] = json!([]))
        .await;
}
