use chrono::{DateTime, Utc};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestServer, build_election_input, build_question, merge_json};

/// Returns the fields for which creating the draft is refused.
async fn get_refused_fields(fields: Value) -> Vec<String> {
    let server = TestServer::start().await;
    let response = server
        .create_officer()
        .await
        .post("/elections", build_election_input(fields))
        .await;
    assert_eq!(response.get_error(), (422, "invalid_input"));
    response.json["fields"]
        .as_object()
        .unwrap()
        .keys()
        .cloned()
        .collect()
}

fn build_question_of_size(candidate_count: usize) -> Value {
    build_question("ranked", &vec!["Name"; candidate_count])
}

#[actix_web::test]
async fn keeps_markup_emoji_and_other_scripts_as_text() {
    let server = TestServer::start().await;
    let name = "=<b>O'Brien</b> 田中 🗳️ $1";

    let election = server
        .create_draft(json!({ "title": name, "questions": [build_question("single", &[name])] }))
        .await;

    assert_eq!(election.draft["title"], name);
    assert_eq!(
        election.draft["questions"][0]["candidates"][0]["name"],
        name
    );
}

#[actix_web::test]
async fn refuses_a_nul_character_and_names_its_field() {
    let fields = json!({ "questions": [build_question("single", &["A", "B\0"])] });

    assert_eq!(
        get_refused_fields(fields).await,
        ["questions.0.candidates.1.name"]
    );
}

#[actix_web::test]
async fn refuses_a_title_past_its_limit() {
    assert_eq!(
        get_refused_fields(json!({ "title": "é".repeat(201) })).await,
        ["title"]
    );
}

#[actix_web::test]
async fn refuses_a_timestamp_without_an_offset() {
    assert_eq!(
        get_refused_fields(json!({ "startsAt": "2040-03-01T09:00:00" })).await,
        ["startsAt"]
    );
}

#[actix_web::test]
async fn keeps_the_instant_of_a_timestamp_with_an_offset() {
    let server = TestServer::start().await;

    let election = server
        .create_draft(json!({ "startsAt": "2040-03-01T09:00:00-06:00" }))
        .await;

    assert_eq!(election.draft["startsAt"], "2040-03-01T15:00:00Z");
}

#[actix_web::test]
async fn refuses_more_than_100_questions() {
    let fields = json!({ "questions": vec![build_question_of_size(2); 101] });

    assert_eq!(get_refused_fields(fields).await, ["questions"]);
}

#[actix_web::test]
async fn refuses_more_than_200_candidates() {
    let fields = json!({ "questions": [build_question_of_size(201)] });

    assert_eq!(get_refused_fields(fields).await, ["questions.0.candidates"]);
}

#[actix_web::test]
async fn counts_a_full_ballot_of_the_largest_allowed_election() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server
        .create_open_election(json!({ "questions": vec![build_question_of_size(200); 100] }))
        .await;
    let rank_everyone = |question: &Value| {
        let candidates = question["candidates"].as_array().unwrap();
        let choices: Vec<_> = candidates
            .iter()
            .rev()
            .map(|candidate| &candidate["id"])
            .collect();
        json!({ "questionId": question["id"], "choices": choices, "abstain": false })
    };
    let answers: Vec<_> = election.draft["questions"]
        .as_array()
        .unwrap()
        .iter()
        .map(rank_everyone)
        .collect();

    election
        .submit(&student, json!({ "answers": answers }))
        .await
        .expect_success();
    election.perform("close").await.expect_success();

    let last_candidate_id = &election.draft["questions"][99]["candidates"][199]["id"];
    assert_eq!(
        election.get_results().await["questions"][99]["winners"],
        json!([last_candidate_id])
    );
}

#[actix_web::test]
async fn refuses_a_member_list_entry_that_is_not_an_address() {
    let fields = json!({ "eligibility": { "memberEmails": ["Ana Silva"] } });

    assert_eq!(
        get_refused_fields(fields).await,
        ["eligibility.memberEmails"]
    );
}

#[actix_web::test]
async fn refuses_a_pass_threshold_below_one_half() {
    let fields =
        json!({ "type": "initiative", "passThreshold": { "numerator": 1, "denominator": 3 } });

    assert_eq!(get_refused_fields(fields).await, ["passThreshold"]);
}

#[actix_web::test]
async fn refuses_an_unknown_photo() {
    let candidates = json!({ "candidates": [{ "name": "A", "photoId": Uuid::new_v4() }] });
    let fields = json!({ "questions": [merge_json(build_question("single", &[]), candidates)] });

    assert_eq!(get_refused_fields(fields).await, ["questions.0.candidates"]);
}

#[actix_web::test]
async fn replaces_the_questions_on_save() {
    let server = TestServer::start().await;
    let election = server.create_draft(json!({})).await;
    let input = build_election_input(json!({ "questions": [build_question("ranked", &["X"])] }));

    let saved = election
        .officer
        .put(&election.path, input)
        .await
        .expect_success();

    assert_eq!(saved["questions"][0]["candidates"][0]["name"], "X");
    assert_eq!(server.database.count_rows("candidates"), 1);
}

#[actix_web::test]
async fn refuses_a_save_over_a_newer_save() {
    let server = TestServer::start().await;
    let election = server.create_draft(json!({})).await;
    let build_input = |title| {
        build_election_input(json!({ "title": title, "version": election.draft["version"] }))
    };
    election
        .officer
        .put(&election.path, build_input("First"))
        .await
        .expect_success();

    let response = election
        .officer
        .put(&election.path, build_input("Second"))
        .await;

    assert_eq!(response.get_error(), (409, "stale_version"));
    assert_eq!(election.get_as(&election.officer).await["title"], "First");
}

#[actix_web::test]
async fn hides_a_draft_from_students() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_draft(json!({})).await;

    assert_eq!(student.get(&election.path).await.status, 404);
    assert_eq!(student.get("/elections").await.json["items"], json!([]));
}

#[actix_web::test]
async fn duplicates_a_closed_election_as_a_draft_that_starts_in_the_future() {
    let server = TestServer::start().await;
    let election = server.create_open_election(json!({})).await;
    election.perform("close").await.expect_success();

    let copy = election.perform("duplicate").await.expect_success();

    assert_eq!(copy["status"], "draft");
    assert_eq!(copy["title"], "Copy of Student Government");
    assert_eq!(copy["questions"][0]["candidates"][2]["name"], "C");
    assert!(
        copy["startsAt"]
            .as_str()
            .unwrap()
            .parse::<DateTime<Utc>>()
            .unwrap()
            > Utc::now()
    );
}

#[actix_web::test]
async fn duplicates_the_member_list() {
    let server = TestServer::start().await;
    let election = server
        .create_draft(json!({ "eligibility": { "memberEmails": ["ana@example.edu"] } }))
        .await;

    let copy = election.perform("duplicate").await.expect_success();

    let path = format!("/elections/{}/management", copy["id"].as_str().unwrap());
    assert_eq!(
        election.officer.get(&path).await.json["memberEmails"],
        json!(["ana@example.edu"])
    );
}

#[actix_web::test]
async fn counts_the_students_that_unsaved_filters_match() {
    let server = TestServer::start().await;
    let resident = server
        .create_student_with(json!({ "residenceHall": "Alder" }))
        .await;
    let commuter = server.create_student().await;
    server
        .create_student_with(json!({ "residenceHall": "Alder" }))
        .await;
    let filters = json!({ "halls": ["Alder"], "memberEmails": [resident.email, commuter.email, "new@example.edu"] });

    let count = server
        .create_officer()
        .await
        .post("/manage/eligibility-count", filters)
        .await;

    let expected = json!({ "studentCount": 1, "unknownMemberCount": 1, "hasRoster": false, "rosterFields": [] });
    assert_eq!(count.json, expected);
}
