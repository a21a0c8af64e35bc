use std::sync::Arc;

use hustings_server::elections::jobs::advance_elections;
use hustings_server::notifications::jobs::send_due_reminders;
use serde_json::json;

use crate::support::{RecordingGateway, TestDatabase, TestElection, TestServer};

const OPENING: &str = "Voting is open";
const DAY_REMINDER: &str = "24 hours left to vote";
const HOUR_REMINDER: &str = "1 hour left to vote";

/// Makes the election one that opened two days ago and closes in `time_left`, and runs the job.
async fn run_reminders_at(server: &TestServer, election: &TestElection, time_left: &str) {
    server.move_time(election, "opened_at", "-2 days");
    server.move_time(election, "ends_at", time_left);
    send_due_reminders(&server.state).await.unwrap();
}

#[actix_web::test]
async fn alerts_only_the_roll_at_opening() {
    let server = TestServer::start().await;
    let resident = server
        .create_student_with(json!({"residenceHall": "Alder"}))
        .await;
    let neighbor = server
        .create_student_with(json!({"residenceHall": "Birch"}))
        .await;

    server
        .create_open_election(json!({"eligibility": {"halls": ["Alder"]}}))
        .await;

    assert_eq!(resident.list_alert_titles().await, [OPENING]);
    assert!(neighbor.list_alert_titles().await.is_empty());
}

#[actix_web::test]
async fn states_the_deadline_in_the_campus_time_zone() {
    let server = TestServer::start().await;
    let student = server.create_student().await;

    let election = server
        .create_open_election(json!({"endsAt": "2090-04-13T01:00:00Z"}))
        .await;

    let notification = &student.get("/notifications").await.json["items"][0];
    assert_eq!(notification["kind"], "newElection");
    assert_eq!(notification["electionId"], election.id);
    assert_eq!(
        notification["body"],
        "Student Government is open until Apr 12 at 8:00 PM."
    );
}

#[actix_web::test]
async fn skips_a_student_who_never_signed_in() {
    let server = TestServer::start().await;
    server.database.execute(
        "INSERT INTO users (email, student_id, roster_fields)
         VALUES ('ana@example.edu', 'A12345', '{studentId}')",
    );

    server.create_open_election(json!({})).await;

    assert_eq!(server.database.count_rows("voter_roll"), 1);
    assert_eq!(server.database.count_rows("notifications"), 0);
}

#[actix_web::test]
async fn skips_a_deleted_account() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;
    student.delete("/me").await.expect_success();

    election.post_update("The debate moves.").await;

    assert_eq!(server.database.count_rows("notifications"), 0);
}

#[actix_web::test]
async fn stores_nothing_for_a_muted_kind() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let settings = json!({"mutedKinds": ["newElection"]});
    student
        .put("/me/notification-settings", settings)
        .await
        .expect_success();

    let election = server.create_open_election(json!({})).await;
    election.post_update("The debate moves.").await;

    assert_eq!(student.list_alert_titles().await, ["Election update"]);
}

#[actix_web::test]
async fn reminds_only_students_who_have_not_voted() {
    let server = TestServer::start().await;
    let (voter, non_voter) = (server.create_student().await, server.create_student().await);
    let election = server.create_open_election(json!({})).await;
    election.vote(&voter, &["A"]).await.expect_success();

    run_reminders_at(&server, &election, "1 hour").await;

    assert_eq!(
        non_voter.list_alert_titles().await,
        [HOUR_REMINDER, OPENING]
    );
    assert_eq!(voter.list_alert_titles().await, [OPENING]);
}

#[actix_web::test]
async fn does_not_remind_the_new_account_of_a_student_who_voted() {
    let server = TestServer::start().await;
    let profile = json!({"email": "ana@example.edu"});
    let first_account = server.create_student_with(profile.clone()).await;
    let election = server.create_open_election(json!({})).await;
    election.vote(&first_account, &["A"]).await.expect_success();
    first_account.delete("/me").await.expect_success();
    let second_account = server.create_student_with(profile).await;

    run_reminders_at(&server, &election, "1 hour").await;

    assert!(second_account.list_alert_titles().await.is_empty());
}

#[actix_web::test]
async fn reminds_24_hours_and_1_hour_before_the_deadline() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;

    run_reminders_at(&server, &election, "24 hours").await;
    run_reminders_at(&server, &election, "1 hour").await;

    assert_eq!(
        student.list_alert_titles().await,
        [HOUR_REMINDER, DAY_REMINDER, OPENING]
    );
}

#[actix_web::test]
async fn sends_no_reminder_before_its_time() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;

    run_reminders_at(&server, &election, "62 minutes").await;

    assert_eq!(student.list_alert_titles().await, [OPENING]);
}

#[actix_web::test]
async fn sends_a_reminder_once_when_jobs_overlap() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;
    server.move_time(&election, "opened_at", "-2 days");
    server.move_time(&election, "ends_at", "1 hour");

    let runs = (0..8).map(|_| send_due_reminders(&server.state));
    futures_util::future::try_join_all(runs).await.unwrap();

    assert_eq!(student.list_alert_titles().await, [HOUR_REMINDER, OPENING]);
}

#[actix_web::test]
async fn skips_a_reminder_whose_time_passed_before_opening() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;
    server.move_time(&election, "ends_at", "59 minutes");

    send_due_reminders(&server.state).await.unwrap();

    assert_eq!(student.list_alert_titles().await, [OPENING]);
}

#[actix_web::test]
async fn drops_a_reminder_that_is_over_10_minutes_late() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;

    run_reminders_at(&server, &election, "49 minutes").await;

    assert_eq!(student.list_alert_titles().await, [OPENING]);
}

#[actix_web::test]
async fn sends_no_reminder_after_an_early_close() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;
    election.perform("close").await.expect_success();

    run_reminders_at(&server, &election, "1 hour").await;

    assert_eq!(
        student.list_alert_titles().await,
        ["Results are in", OPENING]
    );
}

#[actix_web::test]
async fn sends_an_update_before_opening_to_the_students_who_match() {
    let server = TestServer::start().await;
    let resident = server
        .create_student_with(json!({"residenceHall": "Alder"}))
        .await;
    let neighbor = server
        .create_student_with(json!({"residenceHall": "Birch"}))
        .await;
    let election = server
        .create_scheduled_election(json!({"eligibility": {"halls": ["Alder"]}}))
        .await;

    election.post_update("The debate moves.").await;

    let notification = &resident.get("/notifications").await.json["items"][0];
    assert_eq!(
        notification["body"],
        "Student Government: The debate moves."
    );
    assert!(neighbor.list_alert_titles().await.is_empty());
}

#[actix_web::test]
async fn announces_results_once_through_close_and_certification() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;
    server.move_time(&election, "ends_at", "-1 second");

    advance_elections(&server.state).await.unwrap();
    advance_elections(&server.state).await.unwrap();
    election.perform("certify").await.expect_success();

    assert_eq!(
        student.list_alert_titles().await,
        ["Results are in", OPENING]
    );
}

#[actix_web::test]
async fn hands_each_recipient_to_the_push_gateway() {
    let gateway = Arc::new(RecordingGateway::default());
    let server = TestServer::start_on(TestDatabase::create(), gateway.clone()).await;
    let student = server.create_student().await;

    let election = server.create_open_election(json!({})).await;

    let sends = gateway.sends.lock().unwrap();
    let [(user_id, alert)] = sends.as_slice() else {
        panic!("expected one send: {sends:?}");
    };
    assert_eq!(*user_id, student.user_id);
    assert_eq!(alert.election_id.to_string(), election.id);
    assert_eq!(alert.title, OPENING);
}

#[actix_web::test]
async fn registers_a_device_with_the_push_gateway() {
    let gateway = Arc::new(RecordingGateway::default());
    let server = TestServer::start_on(TestDatabase::create(), gateway.clone()).await;
    let student = server.create_student().await;

    let device = json!({"token": "installation-1", "platform": "ios"});
    student.put("/devices", device).await.expect_success();

    assert_eq!(gateway.devices.lock().unwrap()[0].token, "installation-1");
}
