use hustings_server::elections::jobs::advance_elections;
use serde_json::json;

use crate::support::{Client, Socket, TestElection, TestServer};

/// Enough for the first batch of a live tally.
const BATCH_VOTER_COUNT: usize = 30;

async fn cast_ballots(election: &TestElection, students: &[Client]) {
    for student in students {
        election.vote(student, &["A"]).await.expect_success();
    }
}

/// Returns once the socket has read every room event that precedes this call.
async fn flush_room(election: &TestElection, socket: &mut Socket) {
    election.post_update("Marker").await;
    socket.receive_event("update").await;
}

#[actix_web::test]
async fn sends_the_current_turnout_on_joining() {
    let server = TestServer::start().await;
    let students = server.create_students(2).await;
    let election = server.create_open_election(json!({})).await;
    cast_ballots(&election, &students[..1]).await;
    let mut socket = Socket::authenticate(&students[1]).await;

    socket.send_room_message("join", &election.id).await;

    let event = socket.receive_event("turnout").await;
    assert_eq!(event["room"], format!("election:{}", election.id));
    assert_eq!(event["turnout"]["percent"], 50.0);
}

#[actix_web::test]
async fn coalesces_turnout_events() {
    let server = TestServer::start().await;
    let students = server.create_students(20).await;
    let election = server.create_open_election(json!({})).await;
    let mut socket = Socket::subscribe(&election.officer, &election.id).await;
    let started_at = std::time::Instant::now();

    cast_ballots(&election, &students).await;
    socket.wait_for_ballot_count(20).await;

    // One on joining, one at once, and then one for each full second.
    let max_count = 2 + started_at.elapsed().as_secs() as usize;
    assert!(
        socket.count_events("turnout") <= max_count,
        "{:?}",
        socket.events
    );
}

#[actix_web::test]
async fn sends_turnout_after_a_late_registration() {
    let server = TestServer::start().await;
    let election = server.create_open_election(json!({})).await;
    let mut socket = Socket::subscribe(&election.officer, &election.id).await;
    flush_room(&election, &mut socket).await;

    server.create_student().await;

    let event = socket.receive_event("turnout").await;
    assert_eq!(event["turnout"]["lateRegistrationCount"], 1);
}

#[actix_web::test]
async fn sends_the_http_results_after_a_live_batch() {
    let server = TestServer::start().await;
    let students = server.create_students(BATCH_VOTER_COUNT).await;
    let election = server
        .create_open_election(json!({"resultsVisibility": "live"}))
        .await;
    let mut socket = Socket::subscribe(&students[0], &election.id).await;
    cast_ballots(&election, &students).await;
    socket.wait_for_ballot_count(BATCH_VOTER_COUNT).await;

    advance_elections(&server.state).await.unwrap();

    let event = socket.receive_event("results").await;
    assert_eq!(event["results"]["countedBallotCount"], 20);
    assert_eq!(event["results"], election.get_results().await);
}

#[actix_web::test]
async fn sends_an_officer_no_tally_of_an_open_after_close_election() {
    let server = TestServer::start().await;
    let students = server.create_students(BATCH_VOTER_COUNT).await;
    let election = server.create_open_election(json!({})).await;
    let mut socket = Socket::subscribe(&election.officer, &election.id).await;

    cast_ballots(&election, &students).await;
    advance_elections(&server.state).await.unwrap();
    flush_room(&election, &mut socket).await;

    assert_eq!(socket.count_events("results"), 0);
}

#[actix_web::test]
async fn sends_the_final_results_after_closing() {
    let server = TestServer::start().await;
    let students = server.create_students(1).await;
    let election = server.create_open_election(json!({})).await;
    cast_ballots(&election, &students).await;
    let mut socket = Socket::subscribe(&students[0], &election.id).await;

    election.perform("close").await.expect_success();

    let results = &socket.receive_event("results").await["results"];
    assert_eq!(results["isFinal"], true);
    assert_eq!(
        results["questions"][0]["winners"][0],
        election.get_candidate_id("A")
    );
}

#[actix_web::test]
async fn sends_a_status_change_to_the_room() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_scheduled_election(json!({})).await;
    let mut socket = Socket::subscribe(&student, &election.id).await;

    election.perform("open").await.expect_success();

    assert_eq!(socket.receive_event("status").await["status"], "open");
}

#[actix_web::test]
async fn tells_a_socket_without_rooms_that_elections_changed() {
    let server = TestServer::start().await;
    let election = server.create_draft(json!({})).await;
    let mut socket = Socket::authenticate(&server.create_student().await).await;

    election.perform("publish").await.expect_success();

    let event = socket.receive_until(|_| true).await;
    assert_eq!(event, json!({"type": "electionsChanged"}));
}

#[actix_web::test]
async fn sends_each_new_update_once_and_in_order() {
    let server = TestServer::start().await;
    let election = server.create_open_election(json!({})).await;
    election.post_update("Before joining").await;
    let mut socket = Socket::subscribe(&election.officer, &election.id).await;

    for body in ["First", "Second", "Third"] {
        election.post_update(body).await;
    }

    for body in ["First", "Second", "Third"] {
        assert_eq!(socket.receive_event("update").await["update"]["body"], body);
    }
}

#[actix_web::test]
async fn sends_nothing_from_a_room_after_leaving() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let left = server.create_open_election(json!({})).await;
    let joined = server.create_open_election(json!({})).await;
    let mut socket = Socket::subscribe(&student, &left.id).await;
    socket.send_room_message("leave", &left.id).await;
    socket.send_room_message("join", &joined.id).await;
    socket.receive_event("turnout").await;

    left.post_update("From the left room").await;
    joined.post_update("From the joined room").await;

    let event = socket.receive_event("update").await;
    assert_eq!(event["update"]["body"], "From the joined room");
}

#[actix_web::test]
async fn pushes_a_notification_as_the_list_returns_it() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let mut socket = Socket::authenticate(&student).await;

    server.create_open_election(json!({})).await;

    let event = socket.receive_event("notification").await;
    let page = student.get("/notifications").await.expect_success();
    assert_eq!(event["notification"], page["items"][0]);
}

#[actix_web::test]
async fn pushes_a_notification_only_to_its_recipients() {
    let server = TestServer::start().await;
    server
        .create_student_with(json!({"residenceHall": "Alder"}))
        .await;
    let mut socket = Socket::authenticate(&server.create_student().await).await;

    server
        .create_open_election(json!({"eligibility": {"halls": ["Alder"]}}))
        .await;
    let campus_election = server.create_open_election(json!({})).await;

    let event = socket.receive_event("notification").await;
    assert_eq!(event["notification"]["electionId"], campus_election.id);
}
