use serde_json::{Value, json};

use super::{ANA, BEN, Campus, import_rows};
use crate::support::{Client, TestServer};

impl Campus {
    async fn register(&self, email: &str) -> Client {
        self.server
            .create_student_with(json!({ "email": email }))
            .await
    }

    async fn register_and_vote(&self, email: &str) -> u16 {
        self.election
            .vote(&self.register(email).await, &["A"])
            .await
            .status
    }

    /// Returns `eligibleCount` and `lateRegistrationCount`.
    async fn get_roll_counts(&self) -> [Value; 2] {
        let results = self.election.get_results().await;
        ["eligibleCount", "lateRegistrationCount"].map(|name| results["turnout"][name].clone())
    }
}

#[actix_web::test]
async fn counts_listed_students_whether_or_not_they_have_an_account() {
    let campus = Campus::start(&[ANA, BEN], json!({})).await;

    assert_eq!(campus.register_and_vote("ana@example.edu").await, 201);

    assert_eq!(campus.get_roll_counts().await, [2, 0]);
}

#[actix_web::test]
async fn keeps_an_unlisted_administrator_off_the_roll() {
    let campus = Campus::start(&[ANA], json!({})).await;

    let profile = json!({ "displayName": "Admin", "studentId": "Z99999" });
    campus.admin.put("/me", profile).await.expect_success();

    assert_eq!(
        campus.election.vote(&campus.admin, &["A"]).await.status,
        403
    );
}

#[actix_web::test]
async fn counts_a_student_added_during_the_election_as_a_late_registration() {
    let campus = Campus::start(&[ANA], json!({})).await;

    import_rows(&campus.admin, &[ANA, BEN]).await;

    assert_eq!(campus.register_and_vote("ben@example.edu").await, 201);
    assert_eq!(campus.get_roll_counts().await, [1, 1]);
}

#[actix_web::test]
async fn keeps_a_removed_student_on_the_roll() {
    let campus = Campus::start(&[ANA, BEN], json!({})).await;
    let ben = campus.register("ben@example.edu").await;

    import_rows(&campus.admin, &[ANA]).await;

    assert_eq!(campus.election.vote(&ben, &["A"]).await.status, 201);
}

#[actix_web::test]
async fn gives_a_student_who_moves_hall_no_second_halls_vote() {
    let campus = Campus::start(&[ANA], json!({ "halls": ["Birch"] })).await;

    import_rows(&campus.admin, &["ana@example.edu,A11111,Ana Silva,Birch"]).await;

    assert_eq!(campus.register_and_vote("ana@example.edu").await, 403);
}

#[actix_web::test]
async fn gives_a_student_who_is_removed_and_listed_again_no_second_halls_vote() {
    let campus = Campus::start(&[ANA, BEN], json!({ "halls": ["Birch"] })).await;
    import_rows(&campus.admin, &[BEN]).await;

    import_rows(
        &campus.admin,
        &[BEN, "ana@example.edu,A11111,Ana Silva,Birch"],
    )
    .await;

    assert_eq!(campus.register_and_vote("ana@example.edu").await, 403);
}

#[actix_web::test]
async fn gives_a_self_registered_student_no_second_halls_vote_at_the_first_import() {
    let server = TestServer::start().await;
    let ben = server
        .create_student_with(json!({ "email": "ben@example.edu", "residenceHall": "Alder" }))
        .await;
    let election = server
        .create_open_election(json!({ "eligibility": { "halls": ["Birch"] } }))
        .await;

    import_rows(&server.create_admin().await, &[BEN]).await;

    assert_eq!(election.vote(&ben, &["A"]).await.status, 403);
}

#[actix_web::test]
async fn recognizes_a_voter_to_whom_the_roster_gives_a_new_address() {
    let campus = Campus::start(&[ANA], json!({})).await;
    assert_eq!(campus.register_and_vote("ana@example.edu").await, 201);

    import_rows(&campus.admin, &["silva@example.edu,A11111,Ana Silva,Alder"]).await;

    assert_eq!(campus.register_and_vote("silva@example.edu").await, 409);
    assert_eq!(campus.get_roll_counts().await, [1, 0]);
}

#[actix_web::test]
async fn moves_the_vote_of_a_student_with_a_new_address_to_that_address() {
    let campus = Campus::start(&[ANA], json!({})).await;
    let old_account = campus.register("ana@example.edu").await;

    import_rows(
        &campus.admin,
        &["ana@student.example.edu,A11111,Ana Silva,Alder"],
    )
    .await;

    assert_eq!(campus.election.vote(&old_account, &["A"]).await.status, 401);
    assert_eq!(
        campus.register_and_vote("ana@student.example.edu").await,
        201
    );
}

#[actix_web::test]
async fn treats_one_local_part_that_a_roster_lists_twice_as_two_students() {
    let campus = Campus::start(&[ANA], json!({})).await;
    assert_eq!(campus.register_and_vote("ana@example.edu").await, 201);

    import_rows(
        &campus.admin,
        &[ANA, "ana@student.example.edu,C33333,Ana Costa,Birch"],
    )
    .await;

    assert_eq!(
        campus.register_and_vote("ana@student.example.edu").await,
        201
    );
}

#[actix_web::test]
async fn keeps_two_students_with_one_local_part_apart_when_the_voter_is_removed() {
    let other_ana = "ana@student.example.edu,C33333,Ana Costa,Birch";
    let campus = Campus::start(&[ANA, other_ana], json!({})).await;
    assert_eq!(campus.register_and_vote("ana@example.edu").await, 201);

    import_rows(&campus.admin, &[other_ana]).await;

    assert_eq!(
        campus.register_and_vote("ana@student.example.edu").await,
        201
    );
}

#[actix_web::test]
async fn lets_only_the_holder_of_the_student_id_inherit_when_two_rows_match_one_voter() {
    let campus = Campus::start(&[ANA], json!({})).await;
    assert_eq!(campus.register_and_vote("ana@example.edu").await, 201);

    let rows = [
        "ana@student.example.edu,C33333,Ana Costa,",
        "silva@example.edu,A11111,Ana Silva,",
    ];
    import_rows(&campus.admin, &rows).await;

    assert_eq!(campus.register_and_vote("silva@example.edu").await, 409);
    assert_eq!(
        campus.register_and_vote("ana@student.example.edu").await,
        201
    );
}

#[actix_web::test]
async fn recognizes_a_listed_voter_who_deletes_the_account_and_registers_again() {
    let campus = Campus::start(&[ANA], json!({})).await;
    let ana = campus.register("ana@example.edu").await;
    campus.election.vote(&ana, &["A"]).await.expect_success();

    ana.delete("/me").await.expect_success();

    assert_eq!(campus.register_and_vote("ana@example.edu").await, 409);
    assert_eq!(campus.get_roll_counts().await, [1, 0]);
}

#[actix_web::test]
async fn registers_a_listed_student_late_by_a_field_that_the_roster_lacks() {
    let campus = Campus::start(&[ANA], json!({ "departments": ["Biology"] })).await;

    let fields = json!({ "email": "ana@example.edu", "department": "Biology" });
    let ana = campus.server.create_student_with(fields).await;

    assert_eq!(campus.election.vote(&ana, &["A"]).await.status, 201);
}
