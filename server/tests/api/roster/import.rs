use reqwest::Method;
use serde_json::{Value, json};

use super::{ANA, BEN, build_csv, import_rows};
use crate::support::{Client, TestServer};

async fn preview_rows(admin: &Client, rows: &[&str]) -> Value {
    admin
        .upload(Method::PUT, "/admin/roster?dryRun=true", build_csv(rows))
        .await
        .expect_success()
}

#[actix_web::test]
async fn previews_additions_changes_and_removals() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;
    import_rows(&admin, &[ANA, BEN]).await;

    let preview = preview_rows(
        &admin,
        &[
            "ana@example.edu,A11111,Ana Silva,Birch",
            "cy@example.edu,C33333,Cy,",
        ],
    )
    .await;

    assert_eq!(preview["additions"][0]["email"], "cy@example.edu");
    assert_eq!(preview["removals"][0]["email"], "ben@example.edu");
    let changes = json!([{ "field": "residenceHall", "from": "Alder", "to": "Birch" }]);
    assert_eq!(
        preview["changes"],
        json!([{ "email": "ana@example.edu", "changes": changes }])
    );
}

#[actix_web::test]
async fn previews_a_new_address_as_a_change() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;
    import_rows(&admin, &[ANA]).await;

    let preview = preview_rows(&admin, &["silva@example.edu,A11111,Ana Silva,Alder"]).await;

    let expected =
        json!([{ "field": "email", "from": "ana@example.edu", "to": "silva@example.edu" }]);
    assert_eq!(preview["changes"][0]["changes"], expected);
    assert_eq!(
        [&preview["additionCount"], &preview["removalCount"]],
        [0, 0]
    );
}

#[actix_web::test]
async fn previews_an_account_that_the_first_roster_omits_as_a_removal() {
    let server = TestServer::start().await;
    let student = server.create_student().await;

    let preview = preview_rows(&server.create_admin().await, &[ANA]).await;

    assert_eq!(preview["removals"][0]["email"], student.email);
}

#[actix_web::test]
async fn saves_nothing_in_a_preview() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;

    preview_rows(&admin, &[ANA]).await;

    let expected = json!({ "studentCount": 0, "importedAt": null, "fields": [] });
    assert_eq!(admin.get("/admin/roster").await.json, expected);
}

#[actix_web::test]
async fn changes_nothing_when_an_import_is_repeated() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;
    import_rows(&admin, &[ANA, BEN]).await;
    let users_before = server.database.query("SELECT * FROM users ORDER BY id");

    let summary = import_rows(&admin, &[BEN, ANA]).await;

    assert_eq!(
        [
            &summary["additionCount"],
            &summary["changeCount"],
            &summary["removalCount"]
        ],
        [0, 0, 0]
    );
    assert_eq!(
        server.database.query("SELECT * FROM users ORDER BY id"),
        users_before
    );
}

#[actix_web::test]
async fn refuses_two_rows_with_one_student_id_and_names_both() {
    let server = TestServer::start().await;
    let csv = build_csv(&[ANA, BEN, "cy@example.edu,a11111,Cy,"]);

    let response = server
        .create_admin()
        .await
        .upload(Method::PUT, "/admin/roster", csv)
        .await;

    assert_eq!(response.get_error(), (422, "invalid_roster"));
    assert_eq!(response.json["problems"][0]["rowNumbers"], json!([2, 4]));
}

#[actix_web::test]
async fn saves_no_row_when_one_is_outside_the_allowed_domains() {
    let server = TestServer::start().await;
    let csv = build_csv(&[ANA, "ben@example.com,B22222,Ben,"]);

    let response = server
        .create_admin()
        .await
        .upload(Method::PUT, "/admin/roster", csv)
        .await;

    assert_eq!(response.json["problems"][0]["rowNumbers"], json!([3]));
    assert_eq!(server.database.count_rows("users WHERE is_listed"), 0);
}

#[actix_web::test]
async fn overwrites_supplied_fields_and_keeps_the_others() {
    let server = TestServer::start().await;
    let fields =
        json!({ "email": "ana@example.edu", "residenceHall": "Birch", "department": "History" });
    let ana = server.create_student_with(fields).await;

    import_rows(&server.create_admin().await, &[ANA]).await;

    let user = ana.get("/me").await.expect_success();
    assert_eq!(
        [
            &user["studentId"],
            &user["residenceHall"],
            &user["department"]
        ],
        ["A11111", "Alder", "History"]
    );
    assert_eq!(
        user["rosterFields"],
        json!(["displayName", "studentId", "residenceHall"])
    );
}

#[actix_web::test]
async fn does_not_let_a_student_with_an_empty_hall_cell_pick_a_hall() {
    let server = TestServer::start().await;
    import_rows(
        &server.create_admin().await,
        &["ana@example.edu,A11111,Ana,"],
    )
    .await;

    let ana = server
        .create_student_with(json!({ "email": "ana@example.edu", "residenceHall": "Alder" }))
        .await;

    assert_eq!(ana.get("/me").await.json["residenceHall"], Value::Null);
}

#[actix_web::test]
async fn adds_missing_options_and_reuses_those_that_differ_in_case() {
    let server = TestServer::start().await;
    let rows = [
        "ana@example.edu,A11111,Ana,ALDER",
        "ben@example.edu,B22222,Ben,Cedar",
    ];

    import_rows(&server.create_admin().await, &rows).await;

    assert_eq!(
        server
            .database
            .count_rows("users WHERE residence_hall = 'Alder'"),
        1
    );
    assert_eq!(
        server
            .database
            .count_rows("profile_options WHERE kind = 'residenceHall'"),
        3
    );
}

#[actix_web::test]
async fn lets_two_students_exchange_their_ids() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;
    import_rows(&admin, &[ANA, BEN]).await;

    let rows = [
        "ana@example.edu,B22222,Ana Silva,Alder",
        "ben@example.edu,A11111,Ben Cole,Birch",
    ];

    assert_eq!(import_rows(&admin, &rows).await["changeCount"], 2);
}

#[actix_web::test]
async fn forgets_a_removed_student_who_never_signed_in() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;
    import_rows(&admin, &[ANA, BEN]).await;

    import_rows(&admin, &[ANA]).await;

    assert_eq!(
        server
            .database
            .count_rows("users u WHERE u::text ~* 'ben|B22222'"),
        0
    );
}

#[actix_web::test]
async fn adds_one_student_and_keeps_the_others() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;
    import_rows(&admin, &[ANA]).await;

    let response = admin
        .post(
            "/admin/roster/students",
            json!({ "email": " Ben@example.edu", "studentId": "B22222" }),
        )
        .await;

    assert_eq!(response.expect_success()["studentCount"], 2);
}

#[actix_web::test]
async fn refuses_to_add_a_student_id_that_is_listed() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;
    import_rows(&admin, &[ANA]).await;

    let response = admin
        .post(
            "/admin/roster/students",
            json!({ "email": "ben@example.edu", "studentId": "a11111" }),
        )
        .await;

    assert_eq!(response.get_error(), (409, "already_listed"));
}

#[actix_web::test]
async fn refuses_to_add_a_student_before_the_first_import() {
    let server = TestServer::start().await;
    let student = json!({ "email": "ben@example.edu", "studentId": "B22222" });

    let response = server
        .create_admin()
        .await
        .post("/admin/roster/students", student)
        .await;

    assert_eq!(response.get_error(), (409, "no_roster"));
}
