mod certification;
mod exports;
mod initiatives;
mod tallies;
mod turnout;
mod visibility;

use serde_json::{Value, json};

use crate::support::{TestElection, TestServer, build_question, merge_json};

/// `("BA", 2)` is two ballots that choose B, then A. `("", 1)` is an abstention.
type Ballots<'a> = &'a [(&'a str, usize)];

/// Election fields for one question between A, B and C.
fn build_fields(method: &str, seats: usize) -> Value {
    let question = merge_json(
        build_question(method, &["A", "B", "C"]),
        json!({ "seats": seats }),
    );
    json!({ "questions": [question] })
}

/// Registers a new student for each ballot.
async fn cast_ballots(server: &TestServer, election: &TestElection, ballots: Ballots<'_>) {
    for &(letters, count) in ballots {
        let names: Vec<&str> = letters.split("").filter(|name| !name.is_empty()).collect();
        for student in server.create_students(count).await {
            election.vote(&student, &names).await.expect_success();
        }
    }
}

async fn create_closed_election(
    server: &TestServer,
    fields: Value,
    ballots: Ballots<'_>,
) -> TestElection {
    let election = server.create_open_election(fields).await;
    cast_ballots(server, &election, ballots).await;
    election.perform("close").await.expect_success();
    election
}

/// The first question's result, with each candidate id replaced by the candidate's name.
async fn get_named_result(election: &TestElection) -> Value {
    let mut text = election.get_results().await["questions"][0].to_string();
    for candidate in election.draft["questions"][0]["candidates"]
        .as_array()
        .unwrap()
    {
        text = text.replace(&candidate["id"].to_string(), &candidate["name"].to_string());
    }
    serde_json::from_str(&text).unwrap()
}

/// Each round of a named result as `A 2, B 1`.
fn format_rounds(result: &Value) -> Vec<String> {
    let format_votes = |votes: &Value| {
        format!(
            "{} {}",
            votes["candidateId"].as_str().unwrap(),
            votes["count"]
        )
    };
    let format_round = |round: &Value| {
        let totals: Vec<_> = round["votes"]
            .as_array()
            .unwrap()
            .iter()
            .map(format_votes)
            .collect();
        totals.join(", ")
    };
    result["rounds"]
        .as_array()
        .unwrap()
        .iter()
        .map(format_round)
        .collect()
}

fn format_blt_path(election: &TestElection, question_index: usize) -> String {
    let question_id = election.draft["questions"][question_index]["id"]
        .as_str()
        .unwrap();
    format!("{}/questions/{question_id}/ballots.blt", election.path)
}

async fn download_text(election: &TestElection, path: &str) -> String {
    let response = election.officer.get(path).await;
    assert_eq!(response.status, 200, "{}", response.json);
    String::from_utf8(response.bytes).unwrap()
}
