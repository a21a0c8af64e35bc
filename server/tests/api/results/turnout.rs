use super::*;
use crate::support::Client;

async fn get_breakdown(client: &Client, election: &TestElection) -> Value {
    client
        .get(&format!("{}/turnout", election.path))
        .await
        .expect_success()
}

/// Each group is a hall, its number of students and how many of them vote.
async fn get_hall_turnout(groups: &[(Option<&str>, usize, usize)]) -> Value {
    let server = TestServer::start().await;
    server
        .database
        .execute("INSERT INTO profile_options (kind, value) VALUES ('residenceHall', 'Cedar')");
    let election = server.create_open_election(json!({})).await;
    for &(hall, student_count, ballot_count) in groups {
        for index in 0..student_count {
            let student = server
                .create_student_with(json!({ "residenceHall": hall }))
                .await;
            if index < ballot_count {
                election.vote(&student, &["A"]).await.expect_success();
            }
        }
    }
    get_breakdown(&election.officer, &election).await["byHall"].clone()
}

#[actix_web::test]
async fn combines_groups_under_ten() {
    let groups =
        get_hall_turnout(&[(Some("Alder"), 10, 4), (Some("Birch"), 9, 1), (None, 1, 1)]).await;

    assert_eq!(
        groups,
        json!([
            { "label": "Alder", "isCombined": false, "eligibleCount": 10, "ballotCount": 4, "percent": 40.0 },
            { "label": null, "isCombined": true, "eligibleCount": 10, "ballotCount": 2, "percent": 20.0 },
        ])
    );
}

#[actix_web::test]
async fn combines_a_lone_small_group_with_the_next_smallest() {
    let groups = get_hall_turnout(&[
        (Some("Alder"), 11, 0),
        (Some("Birch"), 10, 0),
        (Some("Cedar"), 1, 1),
    ])
    .await;

    assert_eq!(
        groups,
        json!([
            { "label": "Alder", "isCombined": false, "eligibleCount": 11, "ballotCount": 0, "percent": 0.0 },
            { "label": null, "isCombined": true, "eligibleCount": 11, "ballotCount": 1, "percent": 9.1 },
        ])
    );
}

#[actix_web::test]
async fn counts_ballots_by_hour() {
    let server = TestServer::start().await;
    let election = server.create_open_election(json!({})).await;
    cast_ballots(&server, &election, &[("A", 2)]).await;
    server
        .database
        .execute("UPDATE participations SET voted_at = '2026-03-01 14:59+00'");
    cast_ballots(&server, &election, &[("A", 1)]).await;

    let hours = &get_breakdown(&election.officer, &election).await["byHour"];

    assert_eq!(
        hours[0],
        json!({ "hour": "2026-03-01T14:00:00Z", "ballotCount": 2 })
    );
    assert_eq!(hours[1]["ballotCount"], 1);
}

#[actix_web::test]
async fn shows_a_new_ballot_on_the_next_request() {
    let server = TestServer::start().await;
    let election = server.create_open_election(json!({})).await;
    cast_ballots(&server, &election, &[("A", 1)]).await;
    get_breakdown(&election.officer, &election).await;

    cast_ballots(&server, &election, &[("A", 1)]).await;

    assert_eq!(
        get_breakdown(&election.officer, &election).await["byHall"][0]["ballotCount"],
        2
    );
}

#[actix_web::test]
async fn refuses_students_and_other_officers_while_open() {
    let server = TestServer::start().await;
    let election = server.create_open_election(json!({})).await;

    for client in [server.create_student().await, server.create_officer().await] {
        assert_eq!(
            client
                .get(&format!("{}/turnout", election.path))
                .await
                .status,
            403
        );
    }
}

#[actix_web::test]
async fn shows_students_the_breakdown_after_close() {
    let server = TestServer::start().await;
    let election = create_closed_election(&server, json!({}), &[("A", 3)]).await;

    let breakdown = get_breakdown(&server.create_student().await, &election).await;

    assert_eq!(breakdown["byDepartment"][0]["ballotCount"], 3);
}
