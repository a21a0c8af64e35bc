use chrono::{DateTime, TimeDelta, Utc};
use hustings_server::elections::jobs::advance_elections;
use serde_json::{Value, json};

use crate::support::{TestElection, TestServer, build_election_input, build_question, merge_json};

fn parse_time(value: &Value) -> DateTime<Utc> {
    value.as_str().unwrap().parse().unwrap()
}

async fn get_publish_problems(fields: Value) -> Value {
    let server = TestServer::start().await;
    let response = server.create_draft(fields).await.perform("publish").await;
    assert_eq!(response.get_error(), (422, "not_publishable"));
    response.json["problems"].clone()
}

async fn create_election_with_status(server: &TestServer, status: &str) -> TestElection {
    let election = server.create_draft(json!({})).await;
    for action in ["publish", "open", "close", "certify"] {
        if election.get_as(&election.officer).await["status"] == status {
            break;
        }
        election.perform(action).await.expect_success();
    }
    election
}

#[actix_web::test]
async fn allows_each_action_in_exactly_its_statuses() {
    const STATUSES: [&str; 5] = ["draft", "scheduled", "open", "closed", "certified"];
    let allowed_statuses: [(&str, &[&str]); 10] = [
        ("edit", &["draft"]),
        ("delete", &["draft"]),
        ("publish", &["draft"]),
        ("unpublish", &["scheduled"]),
        ("open", &["scheduled"]),
        ("close", &["open"]),
        ("certify", &["closed"]),
        ("postUpdate", &STATUSES[1..]),
        ("duplicate", &STATUSES),
        ("manageOfficers", &STATUSES),
    ];
    let server = TestServer::start().await;
    let co_officer = server.create_officer().await;

    for (action, statuses) in allowed_statuses {
        for status in STATUSES {
            let election = create_election_with_status(&server, status).await;
            let (officer, path) = (&election.officer, &election.path);
            let management = officer
                .get(&format!("{path}/management"))
                .await
                .expect_success();

            let response = match action {
                "edit" => officer.put(path, build_election_input(json!({}))).await,
                "delete" => officer.delete(path).await,
                "postUpdate" => {
                    officer
                        .post(&format!("{path}/updates"), json!({ "body": "News" }))
                        .await
                }
                "manageOfficers" => {
                    officer
                        .post(
                            &format!("{path}/officers"),
                            json!({ "email": co_officer.email }),
                        )
                        .await
                }
                _ => election.perform(action).await,
            };

            let is_allowed = statuses.contains(&status);
            let is_offered = management["actions"]
                .as_array()
                .unwrap()
                .contains(&json!(action));
            assert_eq!(is_offered, is_allowed, "{action} in {status}");
            if is_allowed {
                assert!(
                    response.status < 300,
                    "{action} in {status}: {}",
                    response.json
                );
            } else {
                assert_eq!(
                    response.get_error(),
                    (409, "wrong_status"),
                    "{action} in {status}"
                );
            }
        }
    }
}

#[actix_web::test]
async fn refuses_to_publish_a_question_with_one_candidate() {
    let server = TestServer::start().await;
    let election = server
        .create_draft(json!({ "questions": [build_question("single", &["A"])] }))
        .await;

    let response = election.perform("publish").await;

    assert_eq!(
        response.json["message"],
        "Each question needs 2 candidates."
    );
}

#[actix_web::test]
async fn refuses_to_publish_reopen_nominations_with_a_seat_for_every_option() {
    let question = build_question("multiple", &["A", "B", "Re-open nominations"]);
    let question = merge_json(question, json!({ "seats": 3 }));

    let problems = get_publish_problems(json!({ "questions": [question] })).await;

    let message = "With Re-open nominations, there can't be more seats than people standing.";
    assert_eq!(
        problems,
        json!([{ "message": message, "questionIndex": 0, "field": "seats" }])
    );
}

#[actix_web::test]
async fn publishes_an_unopposed_candidate_with_reopen_nominations() {
    let server = TestServer::start().await;
    let questions = [build_question("single", &["A", "Re-open nominations"])];
    let election = server.create_draft(json!({ "questions": questions })).await;

    assert_eq!(
        election.perform("publish").await.json["status"],
        "scheduled"
    );
}

#[actix_web::test]
async fn refuses_to_publish_without_a_question() {
    let problems = get_publish_problems(json!({ "questions": [] })).await;

    assert_eq!(
        problems,
        json!([{ "message": "Add at least one question.", "field": "questions" }])
    );
}

#[actix_web::test]
async fn refuses_to_publish_with_an_end_in_the_past() {
    let now = Utc::now();
    let fields =
        json!({ "startsAt": now - TimeDelta::days(2), "endsAt": now - TimeDelta::days(1) });

    let problems = get_publish_problems(fields).await;

    assert_eq!(
        problems,
        json!([{ "message": "The end time has already passed.", "field": "endsAt" }])
    );
}

#[actix_web::test]
async fn refuses_to_publish_with_an_end_before_the_start() {
    let problems =
        get_publish_problems(json!({ "endsAt": Utc::now() + TimeDelta::hours(1) })).await;

    assert_eq!(
        problems[0]["message"],
        "The end time must be after the start time."
    );
}

#[actix_web::test]
async fn lists_every_publish_problem_with_its_question_and_field() {
    let questions = [
        merge_json(build_question("ranked", &["A", "B"]), json!({ "seats": 3 })),
        build_question("single", &["C", "D"]),
        merge_json(
            build_question("multiple", &["E", ""]),
            json!({ "maxSelections": 3, "prompt": " " }),
        ),
    ];

    let problems = get_publish_problems(json!({ "questions": questions })).await;

    let get_location = |problem: &Value| json!([problem["questionIndex"], problem["field"]]);
    let locations: Value = problems
        .as_array()
        .unwrap()
        .iter()
        .map(get_location)
        .collect();
    assert_eq!(
        locations,
        json!([
            [0, "seats"],
            [2, "prompt"],
            [2, "candidates"],
            [2, "maxSelections"]
        ])
    );
}

#[actix_web::test]
async fn refuses_to_publish_a_pass_threshold_without_a_yes_no_question() {
    let fields =
        json!({ "type": "initiative", "passThreshold": { "numerator": 2, "denominator": 3 } });

    assert_eq!(
        get_publish_problems(fields).await[0]["field"],
        "passThreshold"
    );
}

#[actix_web::test]
async fn opens_on_publishing_when_the_start_has_passed() {
    let server = TestServer::start().await;
    let election = server
        .create_draft(json!({ "startsAt": Utc::now() - TimeDelta::hours(1) }))
        .await;

    assert_eq!(election.perform("publish").await.json["status"], "open");
}

#[actix_web::test]
async fn sets_the_start_to_now_on_open() {
    let server = TestServer::start().await;
    let election = server.create_scheduled_election(json!({})).await;

    let opened = election.perform("open").await.expect_success();

    assert!((Utc::now() - parse_time(&opened["startsAt"])).abs() < TimeDelta::minutes(1));
}

#[actix_web::test]
async fn sets_the_end_to_now_on_close_early() {
    let server = TestServer::start().await;
    let election = server.create_open_election(json!({})).await;

    let closed = election.perform("close").await.expect_success();

    assert!((Utc::now() - parse_time(&closed["endsAt"])).abs() < TimeDelta::minutes(1));
}

#[actix_web::test]
async fn opens_at_starts_at_by_the_job() {
    let server = TestServer::start().await;
    let election = server.create_scheduled_election(json!({})).await;
    server.move_time(&election, "starts_at", "-1 second");

    advance_elections(&server.state).await.unwrap();

    assert_eq!(
        server
            .database
            .count_rows("elections WHERE status = 'open'"),
        1
    );
}

#[actix_web::test]
async fn closes_and_counts_at_ends_at_by_the_job() {
    let server = TestServer::start().await;
    let election = server.create_open_election(json!({})).await;
    server.move_time(&election, "ends_at", "-1 second");

    advance_elections(&server.state).await.unwrap();

    assert_eq!(
        server
            .database
            .count_rows("elections WHERE status = 'closed' AND counted_at IS NOT NULL"),
        1
    );
}

#[actix_web::test]
async fn shows_no_stale_status_in_the_detail_while_the_scheduler_is_stopped() {
    let server = TestServer::start().await;
    let election = server.create_scheduled_election(json!({})).await;
    server.move_time(&election, "starts_at", "-2 hours");
    server.move_time(&election, "ends_at", "-1 hour");

    assert_eq!(election.get_as(&election.officer).await["status"], "closed");
}

#[actix_web::test]
async fn audits_each_action_with_its_officer() {
    let server = TestServer::start().await;
    let election = server.create_scheduled_election(json!({})).await;

    for action in [
        "unpublish",
        "publish",
        "open",
        "duplicate",
        "close",
        "certify",
    ] {
        election.perform(action).await.expect_success();
    }

    let events = server.database.query(&format!(
        "SELECT string_agg(action, ' ' ORDER BY created_at) AS actions FROM audit_events
         WHERE election_id = '{}' AND actor_id = '{}'",
        election.id, election.officer.user_id
    ));
    assert_eq!(
        events[0]["actions"],
        "electionCreated electionPublished electionUnpublished electionPublished electionOpened \
         electionDuplicated electionClosed electionCertified"
    );
}

#[actix_web::test]
async fn lists_updates_newest_first() {
    let server = TestServer::start().await;
    let election = server.create_open_election(json!({})).await;

    for body in ["First", "Second"] {
        let path = format!("{}/updates", election.path);
        election
            .officer
            .post(&path, json!({ "body": body }))
            .await
            .expect_success();
    }

    assert_eq!(
        election.get_as(&election.officer).await["updates"][0]["body"],
        "Second"
    );
}
