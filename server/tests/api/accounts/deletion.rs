use serde_json::{Value, json};

use crate::support::{Authenticator, Client, TestServer};

fn dump_tables(server: &TestServer) -> String {
    let tables = server
        .database
        .query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
    let rows = tables.iter().flat_map(|table| {
        let name = table["tablename"].as_str().unwrap();
        server.database.query(&format!("TABLE {name}"))
    });
    Value::from_iter(rows).to_string()
}

async fn create_voter(server: &TestServer) -> Client {
    let profile = json!({
        "email": "quentin@example.edu",
        "displayName": "Xavier Zapata",
        "studentId": "ZQ98765",
        "residenceHall": "Alder",
    });
    server.create_student_with(profile).await
}

#[actix_web::test]
async fn leaves_no_address_name_or_student_id_in_any_table() {
    let server = TestServer::start().await;
    let student = create_voter(&server).await;
    let election = server.create_open_election(json!({})).await;
    election.vote(&student, &["A"]).await.expect_success();
    server.receive_code(&student.email).await;
    student
        .post("/confirmation/code", json!({}))
        .await
        .expect_success();
    Authenticator::new("https://vote.example.edu")
        .register(&student)
        .await
        .expect_success();
    let role_path = format!("/admin/users/{}/role", student.user_id);
    server
        .create_admin()
        .await
        .put(&role_path, json!({ "role": "officer" }))
        .await
        .expect_success();

    student.delete("/me").await.expect_success();

    let dump = dump_tables(&server);
    assert!(dump.contains(&student.user_id.to_string()));
    for value in ["quentin", "Zapata", "ZQ98765"] {
        assert!(!dump.contains(value), "{value}");
    }
}

#[actix_web::test]
async fn ends_every_session() {
    let server = TestServer::start().await;
    let phone = server.sign_in("ana@example.edu").await;
    let tablet = server.sign_in("ana@example.edu").await;

    phone.delete("/me").await.expect_success();

    assert_eq!(tablet.get("/me").await.status, 401);
}

#[actix_web::test]
async fn removes_passkeys_device_tokens_and_notifications() {
    let server = TestServer::start().await;
    let student = create_voter(&server).await;
    server.create_open_election(json!({})).await;
    student
        .put("/devices", json!({ "token": "phone-1", "platform": "ios" }))
        .await
        .expect_success();
    Authenticator::new("https://vote.example.edu")
        .register(&student)
        .await
        .expect_success();
    let count_rows = || {
        ["passkeys", "device_tokens", "notifications"]
            .map(|table| server.database.count_rows(table))
    };
    assert_eq!(count_rows(), [1, 1, 1]);

    student.delete("/me").await.expect_success();

    assert_eq!(count_rows(), [0, 0, 0]);
}

#[actix_web::test]
async fn leaves_turnout_and_tallies_unchanged() {
    let server = TestServer::start().await;
    let student = create_voter(&server).await;
    let election = server.create_open_election(json!({})).await;
    election.vote(&student, &["B"]).await.expect_success();

    student.delete("/me").await.expect_success();

    election.perform("close").await.expect_success();
    let results = election.get_results().await;
    assert_eq!(results["turnout"]["percent"], 100.0);
    assert_eq!(
        results["questions"][0]["winners"],
        json!([election.get_candidate_id("B")])
    );
}

#[actix_web::test]
async fn gives_a_returning_student_a_new_account_without_the_role() {
    let server = TestServer::start().await;
    let officer = server.create_officer().await;
    officer.delete("/me").await.expect_success();

    let returned = server.sign_in(&officer.email).await;

    assert_ne!(returned.user_id, officer.user_id);
    assert_eq!(returned.get("/me").await.json["role"], "student");
}

#[actix_web::test]
async fn removes_a_co_officer_from_an_election() {
    let server = TestServer::start().await;
    let election = server.create_draft(json!({})).await;
    let co_officer = server.create_officer().await;
    let path = format!("{}/officers", election.path);
    election
        .officer
        .post(&path, json!({ "email": co_officer.email }))
        .await
        .expect_success();

    co_officer.delete("/me").await.expect_success();

    let management = election
        .officer
        .get(&format!("{}/management", election.path))
        .await;
    assert_eq!(management.json["officers"].as_array().unwrap().len(), 1);
}

#[actix_web::test]
async fn leaves_the_elections_of_a_deleted_officer_to_administrators() {
    let server = TestServer::start().await;
    let election = server.create_draft(json!({})).await;
    let admin = server.create_admin().await;

    election.officer.delete("/me").await.expect_success();

    assert_eq!(election.get_as(&admin).await["canManage"], true);
}

#[actix_web::test]
async fn leaves_club_lists_unchanged() {
    let server = TestServer::start().await;
    let student = create_voter(&server).await;
    let eligibility = json!({ "memberEmails": [student.email] });
    let election = server
        .create_draft(json!({ "eligibility": eligibility }))
        .await;

    student.delete("/me").await.expect_success();

    let management = election
        .officer
        .get(&format!("{}/management", election.path))
        .await;
    assert_eq!(management.json["memberEmails"], json!([student.email]));
}
