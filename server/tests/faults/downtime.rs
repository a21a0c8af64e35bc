use crate::harness::{Scenario, wait_for_row};
use crate::support::TestDatabase;

#[actix_web::test]
async fn opens_after_downtime_across_starts_at() {
    let scenario = Scenario::create_scheduled(TestDatabase::create(), 6).await;
    scenario.move_time("starts_at", "-2 days");
    scenario.move_time("ends_at", "58 minutes");

    let process = scenario.start_process().await;

    wait_for_row(scenario.get_database(), "elections WHERE status = 'open'").await;
    scenario.cast_ballots(&process, 0..6).await;
    scenario.assert_integrity(&process).await;
    scenario
        .assert_alerts(&["Results are in", "Voting is open"])
        .await;
}

#[actix_web::test]
async fn closes_after_downtime_across_both_reminders_and_ends_at() {
    let scenario = Scenario::create_open(TestDatabase::create(), 6).await;
    scenario
        .cast_ballots(&scenario.start_process().await, 0..3)
        .await;
    scenario.move_time("opened_at", "-2 days");
    scenario.move_time("ends_at", "-1 minute");

    let process = scenario.start_process().await;

    wait_for_row(scenario.get_database(), "final_results").await;
    let late_response = scenario.submit_ballot(&process, 5).await;
    assert_eq!(late_response.get_error(), (409, "election_closed"));
    scenario
        .assert_alerts(&["Results are in", "Voting is open"])
        .await;
    scenario.assert_integrity(&process).await;
}

#[actix_web::test]
async fn sends_no_opening_alert_after_downtime_across_the_whole_election() {
    let scenario = Scenario::create_scheduled(TestDatabase::create(), 6).await;
    scenario.move_time("starts_at", "-2 days");
    scenario.move_time("ends_at", "-1 minute");

    let process = scenario.start_process().await;

    wait_for_row(scenario.get_database(), "final_results").await;
    scenario.assert_alerts(&["Results are in"]).await;
    scenario.assert_integrity(&process).await;
}

#[actix_web::test]
async fn sends_only_the_current_reminder_after_downtime_across_both() {
    let scenario = Scenario::create_open(TestDatabase::create(), 6).await;
    scenario.move_time("opened_at", "-2 days");
    scenario.move_time("ends_at", "58 minutes");

    let _process = scenario.start_process().await;

    wait_for_row(scenario.get_database(), "alerts WHERE kind = 'deadline'").await;
    scenario
        .assert_alerts(&["1 hour left to vote", "Voting is open"])
        .await;
}
