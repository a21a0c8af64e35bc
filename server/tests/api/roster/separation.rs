//! Accounts that shared one vote until a roster listed them as separate students.

use serde_json::{Value, json};

use super::{ANA, Campus, import_rows};

const SILVA_EMAIL: &str = "ana@example.edu";
const COSTA_EMAIL: &str = "ana@student.example.edu";
const COSTA: &str = "ana@student.example.edu,C33333,Ana Costa,Birch";

impl Campus {
    async fn vote(&self, email: &str) -> u16 {
        let student = self.server.create_account(email).await;
        self.election.vote(&student, &["A"]).await.status
    }

    async fn delete_account(&self, email: &str) {
        let student = self.server.create_account(email).await;
        student.delete("/me").await.expect_success();
    }

    /// Lists both students, and returns the status of a ballot from Silva and of one from Costa.
    async fn list_both_and_vote(&self) -> [u16; 2] {
        import_rows(&self.admin, &[ANA, COSTA]).await;
        [self.vote(SILVA_EMAIL).await, self.vote(COSTA_EMAIL).await]
    }

    /// Returns `ballotCount` and `percent`.
    async fn get_turnout(&self) -> Value {
        let turnout = &self.election.get_results().await["turnout"];
        json!([turnout["ballotCount"], turnout["percent"]])
    }
}

#[actix_web::test]
async fn gives_each_student_one_vote_when_neither_has_voted() {
    let campus = Campus::start(&[ANA], json!({})).await;
    campus.server.create_account(SILVA_EMAIL).await;
    import_rows(&campus.admin, &[COSTA]).await;

    assert_eq!(campus.list_both_and_vote().await, [201, 201]);
    assert_eq!(campus.list_both_and_vote().await, [409, 409]);
    assert_eq!(campus.get_turnout().await, json!([2, 100.0]));
}

#[actix_web::test]
async fn leaves_the_ballot_with_the_earlier_student_who_cast_it() {
    let campus = Campus::start(&[ANA], json!({})).await;
    campus.vote(SILVA_EMAIL).await;
    import_rows(&campus.admin, &[COSTA]).await;

    assert_eq!(campus.list_both_and_vote().await, [409, 201]);
    assert_eq!(campus.get_turnout().await, json!([2, 100.0]));
}

#[actix_web::test]
async fn leaves_the_ballot_with_the_successor_who_cast_it() {
    let campus = Campus::start(&[ANA], json!({})).await;
    campus.server.create_account(SILVA_EMAIL).await;
    import_rows(&campus.admin, &[COSTA]).await;
    campus.vote(COSTA_EMAIL).await;

    assert_eq!(campus.list_both_and_vote().await, [201, 409]);
    assert_eq!(campus.get_turnout().await, json!([2, 100.0]));
}

#[actix_web::test]
async fn leaves_the_ballot_with_an_earlier_student_who_deleted_the_account() {
    let campus = Campus::start(&[ANA], json!({})).await;
    campus.vote(SILVA_EMAIL).await;
    campus.delete_account(SILVA_EMAIL).await;
    import_rows(&campus.admin, &[COSTA]).await;

    assert_eq!(campus.list_both_and_vote().await, [409, 201]);
    assert_eq!(campus.get_turnout().await, json!([2, 100.0]));
}

#[actix_web::test]
async fn leaves_the_ballot_with_a_successor_who_deleted_the_account() {
    let campus = Campus::start(&[ANA], json!({})).await;
    import_rows(&campus.admin, &[COSTA]).await;
    campus.vote(COSTA_EMAIL).await;
    campus.delete_account(COSTA_EMAIL).await;

    assert_eq!(campus.list_both_and_vote().await, [201, 409]);
    assert_eq!(campus.get_turnout().await, json!([2, 100.0]));
}

#[actix_web::test]
async fn gives_no_further_vote_to_separated_students_who_register_again() {
    let campus = Campus::start(&[ANA], json!({})).await;
    import_rows(&campus.admin, &[COSTA]).await;
    campus.delete_account(COSTA_EMAIL).await;
    campus.list_both_and_vote().await;

    campus.delete_account(SILVA_EMAIL).await;
    campus.delete_account(COSTA_EMAIL).await;

    assert_eq!(campus.list_both_and_vote().await, [409, 409]);
    assert_eq!(campus.get_turnout().await, json!([2, 100.0]));
}

#[actix_web::test]
async fn applies_the_filters_to_a_separated_student() {
    let campus = Campus::start(&[ANA], json!({ "halls": ["Alder"] })).await;
    import_rows(&campus.admin, &[COSTA]).await;

    assert_eq!(campus.list_both_and_vote().await, [201, 403]);
    assert_eq!(campus.get_turnout().await, json!([1, 100.0]));
}

#[actix_web::test]
async fn counts_a_separated_student_outside_the_filters_who_has_voted() {
    let campus = Campus::start(&[ANA], json!({ "halls": ["Alder"] })).await;
    import_rows(&campus.admin, &[COSTA]).await;
    campus.vote(COSTA_EMAIL).await;

    assert_eq!(campus.list_both_and_vote().await, [201, 409]);
    assert_eq!(campus.get_turnout().await, json!([2, 100.0]));
}

#[actix_web::test]
async fn counts_once_a_separated_student_who_was_on_the_roll_before_inheriting() {
    let campus = Campus::start(&[ANA, COSTA], json!({})).await;
    campus.vote(SILVA_EMAIL).await;
    import_rows(
        &campus.admin,
        &["ana@student.example.edu,A11111,Ana Costa,Birch"],
    )
    .await;

    assert_eq!(campus.list_both_and_vote().await, [409, 201]);
    assert_eq!(campus.get_turnout().await, json!([2, 100.0]));
}

#[actix_web::test]
async fn gives_a_vote_at_the_first_import_to_a_student_whose_id_a_voter_had_entered() {
    let campus = Campus::start(&[], json!({})).await;
    for student_id in ["C33333", "A11111"] {
        let fields = json!({ "email": SILVA_EMAIL, "studentId": student_id });
        campus.server.create_student_with(fields).await;
    }
    campus.vote(SILVA_EMAIL).await;
    let fields = json!({ "email": COSTA_EMAIL, "studentId": "C33333" });
    campus.server.create_student_with(fields).await;
    assert_eq!(campus.vote(COSTA_EMAIL).await, 409);

    assert_eq!(campus.list_both_and_vote().await, [409, 201]);
    assert_eq!(campus.get_turnout().await, json!([2, 100.0]));
}
