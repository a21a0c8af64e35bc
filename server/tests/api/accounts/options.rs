use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{Client, Response, TestServer, build_election_input};

async fn find_option(client: &Client, value: &str) -> Option<Value> {
    let list = client.get("/profile-options").await.expect_success();
    let items = list["items"].as_array().unwrap();
    items
        .iter()
        .find(|option| option["value"] == value)
        .cloned()
}

async fn get_option_path(client: &Client, value: &str) -> String {
    let option = find_option(client, value).await.unwrap();
    format!("/profile-options/{}", option["id"].as_str().unwrap())
}

async fn add_option(officer: &Client, kind: &str, value: &str) -> Response {
    officer
        .post("/profile-options", json!({ "kind": kind, "value": value }))
        .await
}

async fn rename_option(officer: &Client, value: &str, new_value: &str) -> Response {
    let change = json!({ "value": new_value, "isArchived": false });
    officer
        .put(&get_option_path(officer, value).await, change)
        .await
}

async fn remove_option(officer: &Client, value: &str) -> Value {
    officer
        .delete(&get_option_path(officer, value).await)
        .await
        .expect_success()
}

fn build_alder_filter() -> Value {
    json!({ "eligibility": { "halls": ["Alder"] } })
}

#[actix_web::test]
async fn lets_a_profile_choose_an_added_option() {
    let server = TestServer::start().await;
    add_option(&server.create_officer().await, "classYear", " 02031 ")
        .await
        .expect_success();

    let student = server
        .create_student_with(json!({ "classYear": 2031 }))
        .await;

    assert_eq!(student.get("/me").await.json["classYear"], 2031);
}

#[actix_web::test]
async fn refuses_an_option_that_differs_only_in_case() {
    let server = TestServer::start().await;

    let response = add_option(&server.create_officer().await, "department", "BIOLOGY").await;

    assert_eq!(response.get_error(), (409, "option_exists"));
}

#[actix_web::test]
async fn refuses_a_class_year_that_is_no_year() {
    let server = TestServer::start().await;
    let officer = server.create_officer().await;

    for value in ["Senior", "0", "20300", "2030.5"] {
        let response = add_option(&officer, "classYear", value).await;

        assert_eq!(response.get_error(), (422, "invalid_input"), "{value}");
    }
}

#[actix_web::test]
async fn refuses_to_rename_an_option_to_another_one() {
    let server = TestServer::start().await;

    let response = rename_option(&server.create_officer().await, "Alder", "Birch").await;

    assert_eq!(response.get_error(), (409, "option_exists"));
}

#[actix_web::test]
async fn renames_each_kind_in_profiles_and_filters() {
    let server = TestServer::start().await;
    let profile = json!({ "classYear": 2028, "department": "Biology", "residenceHall": "Alder" });
    let student = server.create_student_with(profile).await;
    let eligibility =
        json!({ "classYears": [2028], "departments": ["Biology"], "halls": ["Alder"] });
    let election = server
        .create_scheduled_election(json!({ "eligibility": eligibility }))
        .await;

    for (value, new_value) in [
        ("2028", "2027"),
        ("Biology", "Life $1"),
        ("Alder", "O'Hare"),
    ] {
        rename_option(&election.officer, value, new_value)
            .await
            .expect_success();
    }

    let detail = election.get_as(&student).await;
    let expected = json!({
        "classYears": [2027],
        "departments": ["Life $1"],
        "halls": ["O'Hare"],
        "hasMemberList": false,
    });
    assert_eq!(detail["eligibility"], expected);
    assert_eq!(detail["isEligible"], true);
}

#[actix_web::test]
async fn refuses_to_save_a_draft_that_was_loaded_before_a_rename() {
    let server = TestServer::start().await;
    let election = server.create_draft(build_alder_filter()).await;
    rename_option(&election.officer, "Alder", "Aspen")
        .await
        .expect_success();

    let input = build_election_input(json!({ "version": election.draft["version"] }));
    let response = election.officer.put(&election.path, input).await;

    assert_eq!(response.get_error(), (409, "stale_version"));
}

#[actix_web::test]
async fn renames_an_option_on_the_roll_of_an_open_election() {
    let server = TestServer::start().await;
    server
        .create_student_with(json!({ "residenceHall": "Alder" }))
        .await;
    let election = server.create_open_election(build_alder_filter()).await;

    rename_option(&election.officer, "Alder", "Aspen")
        .await
        .expect_success();

    server
        .create_student_with(json!({ "residenceHall": "Aspen" }))
        .await;
    assert_eq!(
        server
            .database
            .count_rows("voter_roll WHERE residence_hall = 'Aspen'"),
        2
    );
}

#[actix_web::test]
async fn deletes_an_unused_option() {
    let server = TestServer::start().await;
    let officer = server.create_officer().await;

    remove_option(&officer, "Alder").await;

    assert_eq!(find_option(&officer, "Alder").await, None);
}

#[actix_web::test]
async fn archives_an_option_that_a_profile_has() {
    let server = TestServer::start().await;
    let officer = server.create_officer().await;
    server
        .create_student_with(json!({ "classYear": 2028 }))
        .await;

    remove_option(&officer, "2028").await;

    assert_eq!(
        find_option(&officer, "2028").await.unwrap()["isArchived"],
        true
    );
}

#[actix_web::test]
async fn archives_an_option_that_a_filter_has() {
    let server = TestServer::start().await;
    let election = server.create_draft(build_alder_filter()).await;

    let removal = remove_option(&election.officer, "Alder").await;

    assert_eq!(removal["isArchived"], true);
}

#[actix_web::test]
async fn logs_each_change_to_an_option() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;
    add_option(&admin, "residenceHall", "Cedar")
        .await
        .expect_success();
    rename_option(&admin, "Cedar", "Cypress")
        .await
        .expect_success();
    remove_option(&admin, "Cypress").await;

    let page = admin.get("/admin/audit-events").await.expect_success();

    let details: Vec<_> = page["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(|event| &event["detail"])
        .collect();
    assert_eq!(details, ["Cypress", "Cedar → Cypress", "Cedar"]);
}

/// Imports a roster of one student in the class of 2028 and in Alder, and returns her profile.
async fn import_alder_roster(server: &TestServer, admin: &Client) -> Value {
    let csv = "Email,Student ID,Class year,Hall\nana@example.edu,A11111,2028,alder\n";
    admin
        .upload(Method::PUT, "/admin/roster", csv.into())
        .await
        .expect_success();
    let ana = server.create_account("ana@example.edu").await;
    ana.get("/me").await.expect_success()
}

#[actix_web::test]
async fn resolves_former_values_when_the_unchanged_roster_is_imported_again() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;
    import_alder_roster(&server, &admin).await;
    for (value, new_value) in [("Alder", "Aspen"), ("Aspen", "Ash"), ("2028", "2027")] {
        rename_option(&admin, value, new_value)
            .await
            .expect_success();
    }

    let ana = import_alder_roster(&server, &admin).await;

    assert_eq!(
        json!([ana["residenceHall"], ana["classYear"]]),
        json!(["Ash", 2027])
    );
    assert_eq!(find_option(&admin, "alder").await, None);
}

#[actix_web::test]
async fn prefers_a_current_value_to_an_equal_former_one() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;
    rename_option(&admin, "Alder", "Aspen")
        .await
        .expect_success();
    add_option(&admin, "residenceHall", "Alder")
        .await
        .expect_success();

    let ana = import_alder_roster(&server, &admin).await;

    assert_eq!(ana["residenceHall"], "Alder");
}

#[actix_web::test]
async fn resolves_the_known_filter_values_of_a_saved_draft() {
    let server = TestServer::start().await;
    let election = server.create_draft(json!({})).await;
    rename_option(&election.officer, "Alder", "Aspen")
        .await
        .expect_success();

    let eligibility = json!({ "halls": ["alder", "ASPEN", "birch", "willow"] });
    let input = build_election_input(json!({ "eligibility": eligibility }));
    let draft = election
        .officer
        .put(&election.path, input)
        .await
        .expect_success();

    assert_eq!(
        draft["eligibility"]["halls"],
        json!(["Aspen", "Birch", "willow"])
    );
}

#[actix_web::test]
async fn resolves_a_former_value_in_the_eligibility_count() {
    let server = TestServer::start().await;
    let officer = server.create_officer().await;
    server
        .create_student_with(json!({ "residenceHall": "Alder" }))
        .await;
    rename_option(&officer, "Alder", "Aspen")
        .await
        .expect_success();

    let count = officer
        .post("/manage/eligibility-count", json!({ "halls": ["alder"] }))
        .await
        .expect_success();

    assert_eq!(count["studentCount"], 1);
}
