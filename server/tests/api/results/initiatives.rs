use super::*;

/// Closes an initiative in which each of `answers` is cast by one of `voter_count` students.
async fn get_outcome(rules: Value, voter_count: usize, answers: &[&[&str]]) -> Value {
    let server = TestServer::start().await;
    let students = server.create_students(voter_count).await;
    let candidates = json!([{ "name": "Yes", "kind": "yes" }, { "name": "No", "kind": "no" }]);
    let question =
        json!({ "prompt": "Raise the fee?", "method": "single", "candidates": candidates });
    let fields = merge_json(
        json!({ "type": "initiative", "questions": [question] }),
        rules,
    );
    let election = server.create_open_election(fields).await;
    for (student, names) in students.iter().zip(answers) {
        election.vote(student, names).await.expect_success();
    }
    election.perform("close").await.expect_success();
    get_named_result(&election).await["outcome"].clone()
}

const YES: &[&str] = &["Yes"];
const NO: &[&str] = &["No"];
const ABSTAIN: &[&str] = &[];

fn build_threshold(numerator: u32, denominator: u32) -> Value {
    json!({ "passThreshold": { "numerator": numerator, "denominator": denominator } })
}

#[actix_web::test]
async fn passes_at_exactly_two_thirds_of_yes_and_no() {
    assert_eq!(
        get_outcome(build_threshold(2, 3), 4, &[YES, YES, NO, ABSTAIN]).await,
        "passed"
    );
}

#[actix_web::test]
async fn fails_with_a_majority_under_two_thirds() {
    assert_eq!(
        get_outcome(build_threshold(2, 3), 5, &[YES, YES, YES, NO, NO]).await,
        "failed"
    );
}

#[actix_web::test]
async fn fails_a_majority_threshold_at_exactly_half() {
    assert_eq!(
        get_outcome(build_threshold(1, 2), 2, &[YES, NO]).await,
        "failed"
    );
}

#[actix_web::test]
async fn misses_the_quorum_at_a_turnout_that_rounds_up_to_it() {
    let rules = json!({ "minimumTurnoutPercent": 67 });

    assert_eq!(get_outcome(rules, 3, &[YES, YES]).await, "quorumNotMet");
}

#[actix_web::test]
async fn abstention_counts_toward_the_quorum() {
    let rules = json!({ "minimumTurnoutPercent": 50 });

    assert_eq!(get_outcome(rules, 4, &[YES, ABSTAIN]).await, "passed");
}

#[actix_web::test]
async fn has_no_outcome_without_a_threshold_or_minimum_turnout() {
    assert_eq!(get_outcome(json!({}), 1, &[YES]).await, Value::Null);
}
