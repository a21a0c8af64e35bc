use serde_json::{Value, json};

use crate::support::{Response, TestServer, merge_json};

async fn save_first_profile(server: &TestServer, fields: Value) -> Response {
    let profile = json!({ "displayName": "Ana Díaz", "studentId": "A00123" });
    let student = server.create_account("ana@example.edu").await;
    student.put("/me", merge_json(profile, fields)).await
}

fn get_field_names(response: &Response) -> Vec<&String> {
    response.json["fields"]
        .as_object()
        .unwrap()
        .keys()
        .collect()
}

#[actix_web::test]
async fn saves_a_profile_with_its_text_trimmed() {
    let server = TestServer::start().await;
    let fields = json!({ "studentId": " a00123 ", "classYear": 2028, "department": " Biology", "residenceHall": "" });

    let user = save_first_profile(&server, fields).await.expect_success();

    let expected = json!({
        "isProfileComplete": true,
        "studentId": "a00123",
        "classYear": 2028,
        "department": "Biology",
        "residenceHall": null,
    });
    assert_eq!(user, merge_json(user.clone(), expected));
}

#[actix_web::test]
async fn clears_a_value_that_is_omitted() {
    let server = TestServer::start().await;
    save_first_profile(&server, json!({ "department": "Biology" }))
        .await
        .expect_success();

    let user = save_first_profile(&server, json!({}))
        .await
        .expect_success();

    assert_eq!(user["department"], Value::Null);
}

#[actix_web::test]
async fn keeps_a_name_in_any_script_as_text() {
    let server = TestServer::start().await;
    let name = "=李 <b>O'Neil</b> 👩‍🎓 محمد";

    let user = save_first_profile(&server, json!({ "displayName": name }))
        .await
        .expect_success();

    assert_eq!(user["displayName"], name);
}

#[actix_web::test]
async fn reports_every_invalid_field() {
    let server = TestServer::start().await;
    let fields = json!({
        "displayName": "Ana\0",
        "studentId": "12-3",
        "classYear": 1999,
        "department": "Alder",
        "residenceHall": "Unknown",
    });

    let response = save_first_profile(&server, fields).await;

    assert_eq!(response.get_error(), (422, "invalid_input"));
    assert_eq!(
        get_field_names(&response),
        [
            "classYear",
            "department",
            "displayName",
            "residenceHall",
            "studentId"
        ]
    );
}

#[actix_web::test]
async fn refuses_a_student_id_that_differs_only_in_case() {
    let server = TestServer::start().await;
    server
        .create_student_with(json!({ "studentId": "a00123" }))
        .await;

    let response = save_first_profile(&server, json!({ "studentId": "A00123" })).await;

    assert_eq!(response.get_error(), (409, "student_id_taken"));
    assert_eq!(get_field_names(&response), ["studentId"]);
}

#[actix_web::test]
async fn ignores_a_role_in_the_profile() {
    let server = TestServer::start().await;

    let user = save_first_profile(&server, json!({ "role": "admin" }))
        .await
        .expect_success();

    assert_eq!(user["role"], "student");
}

#[actix_web::test]
async fn refuses_an_archived_option_as_a_new_value() {
    let server = TestServer::start().await;
    server
        .database
        .execute("UPDATE profile_options SET is_archived = true");

    let response = save_first_profile(&server, json!({ "residenceHall": "Alder" })).await;

    assert_eq!(get_field_names(&response), ["residenceHall"]);
}

#[actix_web::test]
async fn keeps_an_archived_option_that_the_profile_already_has() {
    let server = TestServer::start().await;
    save_first_profile(&server, json!({ "residenceHall": "Alder" }))
        .await
        .expect_success();
    server
        .database
        .execute("UPDATE profile_options SET is_archived = true");

    let response = save_first_profile(&server, json!({ "residenceHall": "Alder" })).await;

    assert_eq!(response.json["residenceHall"], "Alder");
}
