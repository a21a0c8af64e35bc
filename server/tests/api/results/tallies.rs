use super::*;

#[actix_web::test]
async fn instant_runoff_eliminates_the_lowest_and_transfers() {
    let server = TestServer::start().await;
    let ballots = [("AB", 2), ("BA", 1), ("CB", 2)];
    let election = create_closed_election(&server, build_fields("ranked", 1), &ballots).await;

    let result = get_named_result(&election).await;

    assert_eq!(format_rounds(&result), ["A 2, B 1, C 2", "A 3, C 2"]);
    assert_eq!(result["rounds"][0]["eliminated"], json!(["B"]));
    assert_eq!(result["winners"], json!(["A"]));
}

#[actix_web::test]
async fn instant_runoff_shows_the_rounds_of_a_tie() {
    let server = TestServer::start().await;
    let ballots = [("A", 2), ("B", 1), ("C", 2)];
    let election = create_closed_election(&server, build_fields("ranked", 1), &ballots).await;

    let result = get_named_result(&election).await;

    assert_eq!(format_rounds(&result), ["A 2, B 1, C 2", "A 2, C 2"]);
    assert_eq!(result["rounds"][1]["exhausted"], 1);
    assert_eq!(
        [&result["winners"], &result["tied"]],
        [&json!([]), &json!(["A", "C"])]
    );
}

#[actix_web::test]
async fn multiple_choice_reports_a_tie_across_the_last_seat() {
    let server = TestServer::start().await;
    let ballots = [("AB", 3), ("CA", 4), ("B", 1)];
    let election = create_closed_election(&server, build_fields("multiple", 2), &ballots).await;

    let result = get_named_result(&election).await;

    assert_eq!(format_rounds(&result), ["A 7, B 4, C 4"]);
    assert_eq!(
        [&result["winners"], &result["tied"]],
        [&json!(["A"]), &json!(["B", "C"])]
    );
}

#[actix_web::test]
async fn stv_reports_the_quota_and_each_transfer() {
    let server = TestServer::start().await;
    let ballots = [("AB", 4), ("AC", 2), ("A", 1), ("B", 2), ("C", 3)];
    let election = create_closed_election(&server, build_fields("ranked", 2), &ballots).await;

    let result = get_named_result(&election).await;

    assert_eq!(result["quota"], 5);
    assert_eq!(
        format_rounds(&result),
        [
            "A 7, B 2, C 3",
            "A 5, B 3.14284, C 3.57142",
            "A 5, C 3.57142"
        ]
    );
    assert_eq!(result["rounds"][0]["surplusFrom"], "A");
    assert_eq!(result["winners"], json!(["A", "C"]));
}

#[actix_web::test]
async fn abstentions_count_toward_turnout_but_not_the_quota() {
    let server = TestServer::start().await;
    let ballots = [("A", 2), ("", 4)];
    let election = create_closed_election(&server, build_fields("ranked", 2), &ballots).await;

    let results = election.get_results().await;

    assert_eq!(results["turnout"]["ballotCount"], 6);
    let result = &results["questions"][0];
    assert_eq!(
        [
            &result["ballotCount"],
            &result["abstainCount"],
            &result["quota"]
        ],
        [2, 4, 1]
    );
}

#[actix_web::test]
async fn election_without_ballots_has_no_winner() {
    let server = TestServer::start().await;
    let election = create_closed_election(&server, build_fields("ranked", 2), &[]).await;

    let result = get_named_result(&election).await;

    assert_eq!([&result["winners"], &result["tied"]], [&json!([]); 2]);
}

#[actix_web::test]
async fn counts_each_question_separately() {
    let server = TestServer::start().await;
    let questions = [
        build_question("single", &["A", "B"]),
        build_question("ranked", &["C", "D"]),
    ];
    let election = server
        .create_open_election(json!({ "questions": questions }))
        .await;
    for answers in [&[&["B"][..], &["D", "C"]], &[&[], &["D"]]] {
        let student = server.create_student().await;
        election
            .submit(&student, election.build_ballot(answers))
            .await
            .expect_success();
    }

    election.perform("close").await.expect_success();

    let results = &election.get_results().await["questions"];
    assert_eq!(
        results[0]["winners"],
        json!([election.get_candidate_id("B")])
    );
    assert_eq!(
        results[1]["winners"],
        json!([election.get_candidate_id("D")])
    );
    assert_eq!(
        [&results[0]["abstainCount"], &results[1]["abstainCount"]],
        [1, 0]
    );
}

#[actix_web::test]
async fn seat_that_reopen_nominations_wins_is_vacant() {
    let server = TestServer::start().await;
    let candidates =
        json!([{ "name": "A" }, { "name": "Re-open nominations", "kind": "reopenNominations" }]);
    let question = json!({ "prompt": "Chair", "method": "single", "candidates": candidates });
    let election = server
        .create_open_election(json!({ "questions": [question] }))
        .await;
    let student = server.create_student().await;
    election
        .vote(&student, &["Re-open nominations"])
        .await
        .expect_success();

    election.perform("close").await.expect_success();

    assert_eq!(get_named_result(&election).await["vacantSeatCount"], 1);
}
