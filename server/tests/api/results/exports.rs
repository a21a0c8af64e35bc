use std::process::Command;

use super::*;

/// Runs the binary as `recountCommand` says, with no configuration, and returns its report.
async fn run_recount(election: &TestElection, recount_command: &Value) -> String {
    let directory = tempfile::tempdir().unwrap();
    let blt = download_text(election, &format_blt_path(election, 0)).await;
    std::fs::write(directory.path().join("question-1.blt"), blt).unwrap();
    let output = Command::new(env!("CARGO_BIN_EXE_hustings-server"))
        .args(recount_command.as_str().unwrap().split(' ').skip(1))
        .current_dir(&directory)
        .env_clear()
        .output()
        .unwrap();
    assert!(output.status.success(), "{output:?}");
    String::from_utf8(output.stdout).unwrap()
}

fn format_winners_line(result: &Value) -> String {
    let names: Vec<String> = serde_json::from_value(result["winners"].clone()).unwrap();
    format!("Winners: {}\n", names.join("; "))
}

#[actix_web::test]
async fn blt_is_sorted_and_merged_without_abstentions() {
    let server = TestServer::start().await;
    let ballots = [("CA", 1), ("AB", 1), ("", 1), ("B", 1), ("AB", 1)];
    let election = create_closed_election(&server, build_fields("ranked", 1), &ballots).await;

    let response = server
        .create_student()
        .await
        .get(&format_blt_path(&election, 0))
        .await;

    assert_eq!(
        String::from_utf8(response.bytes).unwrap(),
        "3 1\n2 1 2 0\n1 2 0\n1 3 1 0\n0\n\"A\"\n\"B\"\n\"C\"\n\"Student Government: President\"\n"
    );
}

#[actix_web::test]
async fn refuses_exports_before_close() {
    let server = TestServer::start().await;
    let election = server
        .create_open_election(json!({ "resultsVisibility": "live" }))
        .await;

    for path in [
        format_blt_path(&election, 0),
        format!("{}/results.csv", election.path),
    ] {
        assert_eq!(
            election.officer.get(&path).await.get_error(),
            (409, "not_closed")
        );
    }
}

#[actix_web::test]
async fn refuses_a_question_of_another_election() {
    let server = TestServer::start().await;
    let election = create_closed_election(&server, json!({}), &[]).await;
    let other_election = create_closed_election(&server, json!({}), &[]).await;
    let path = format_blt_path(&other_election, 0).replace(&other_election.id, &election.id);

    assert_eq!(election.officer.get(&path).await.status, 404);
}

#[actix_web::test]
async fn recount_of_an_export_has_the_published_winners() {
    let server = TestServer::start().await;
    for (method, seats, ballots) in [
        ("single", 1, &[("A", 1), ("C", 2)][..]),
        ("multiple", 2, &[("AC", 1), ("BC", 2)]),
        ("ranked", 1, &[("A", 2), ("BC", 1), ("C", 2)]),
        ("ranked", 2, &[("AC", 4), ("B", 1)]),
    ] {
        let election = create_closed_election(&server, build_fields(method, seats), ballots).await;
        let result = get_named_result(&election).await;

        let report = run_recount(&election, &result["recountCommand"]).await;

        assert!(report.ends_with(&format_winners_line(&result)), "{report}");
    }
}

#[actix_web::test]
async fn recount_with_the_published_seed_repeats_the_lots() {
    let server = TestServer::start().await;
    let question = build_question("ranked", &["A", "B", "C", "D", "E", "F"]);
    let fields = json!({ "questions": [merge_json(question, json!({ "seats": 3 }))] });
    let ballots = ["A", "B", "C", "D", "E", "F"].map(|name| (name, 1));
    let election = create_closed_election(&server, fields, &ballots).await;
    let result = get_named_result(&election).await;
    let lot_seed = election.get_results().await["lotSeed"]
        .as_str()
        .unwrap()
        .to_owned();
    let command = json!(format!(
        "hustings-server recount question-1.blt --method ranked --seed {lot_seed}"
    ));

    let report = run_recount(&election, &command).await;

    assert_eq!(result["rounds"][0]["tieBreak"], "lot");
    assert_eq!(result["recountCommand"], command);
    assert!(report.ends_with(&format_winners_line(&result)), "{report}");
}

#[actix_web::test]
async fn csv_lists_every_round() {
    let server = TestServer::start().await;
    let fields = merge_json(build_fields("ranked", 1), json!({ "title": "SG" }));
    let election =
        create_closed_election(&server, fields, &[("A", 3), ("B", 2), ("C", 1), ("", 1)]).await;

    let csv = download_text(&election, &format!("{}/results.csv", election.path)).await;

    assert_eq!(
        csv.replace('"', "").lines().collect::<Vec<_>>(),
        [
            "\u{feff}Election,Question,Round,Candidate,Votes,Result",
            "SG,,,(eligible voters),7,",
            "SG,,,(ballots cast),7,",
            "SG,President,1,A,3,",
            "SG,President,1,B,2,",
            "SG,President,1,C,1,Eliminated",
            "SG,President,2,A,3,Elected",
            "SG,President,2,B,2,",
            "SG,President,2,(exhausted),1,",
            "SG,President,,(abstentions),1,",
        ]
    );
}

#[actix_web::test]
async fn csv_keeps_a_name_that_looks_like_a_formula_as_text() {
    let server = TestServer::start().await;
    let fields = json!({ "questions": [build_question("single", &["=SUM(1,\"2\")", "B"])] });
    let election = create_closed_election(&server, fields, &[]).await;

    let csv = download_text(&election, &format!("{}/results.csv", election.path)).await;

    assert!(csv.contains(r#","'=SUM(1,""2"")","#), "{csv}");
}
