use std::cell::RefCell;
use std::collections::HashMap;
use std::ops::Range;
use std::sync::Arc;

use diesel::prelude::*;
use futures_util::{StreamExt, stream};
use hustings_server::auth::session::create_session;
use hustings_server::notifications::gateway::WebSocketGateway;
use hustings_server::schema::{participations, users};
use serde_json::{Value, json};
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::{POLL_INTERVAL, TIMEOUT};
use crate::support::{Client, Response, ServerProcess, TestDatabase, TestElection, TestServer};

const CONCURRENT_VOTER_COUNT: usize = 8;
/// Voters take these in turn, so each voter's choice is known.
const CHOICES: [&str; 6] = ["A", "B", "A", "C", "A", "B"];

/// One `live` election with its voters, and the receipts that they were given.
pub struct Scenario {
    /// Arranges data. It runs no jobs, so every transition is left to the [`ServerProcess`].
    pub setup: TestServer,
    pub election: TestElection,
    pub voters: Vec<Client>,
    /// By voter index.
    pub receipts: RefCell<HashMap<usize, String>>,
}

impl Scenario {
    pub async fn create_scheduled(database: TestDatabase, voter_count: usize) -> Self {
        let setup = TestServer::start_on(database, Arc::new(WebSocketGateway)).await;
        let voters = create_voters(&setup, voter_count);
        let fields = json!({"resultsVisibility": "live"});
        Self {
            election: setup.create_scheduled_election(fields).await,
            setup,
            voters,
            receipts: RefCell::default(),
        }
    }

    pub async fn create_open(database: TestDatabase, voter_count: usize) -> Self {
        let scenario = Self::create_scheduled(database, voter_count).await;
        scenario.election.perform("open").await.expect_success();
        scenario
    }

    pub fn get_database(&self) -> &TestDatabase {
        &self.setup.database
    }

    pub async fn start_process(&self) -> ServerProcess {
        ServerProcess::start(self.get_database()).await
    }

    pub fn move_time(&self, column: &str, interval: &str) {
        self.setup.move_time(&self.election, column, interval);
    }

    /// Submits once. Records the receipt of a 201, or of a 409 for an earlier unanswered submission.
    pub async fn submit_ballot(&self, process: &ServerProcess, voter_index: usize) -> Response {
        let voter = process.connect_as(&self.voters[voter_index]);
        let response = self.election.vote(&voter, &[get_choice(voter_index)]).await;
        if let Some(code) = response.json["receiptCode"].as_str() {
            let earlier_code = self
                .receipts
                .borrow_mut()
                .insert(voter_index, code.to_owned());
            assert!(earlier_code.is_none_or(|earlier_code| earlier_code == code));
        }
        response
    }

    /// Each voter without a receipt submits until they have one or voting has closed. The only
    /// other response allowed is 503.
    pub async fn cast_ballots(&self, process: &ServerProcess, voter_indexes: Range<usize>) {
        let cast_ballot = async |voter_index| {
            while !self.receipts.borrow().contains_key(&voter_index) {
                match self.submit_ballot(process, voter_index).await.get_error() {
                    (201, _) | (409, "already_voted" | "election_closed") => return,
                    (503, "unavailable") => sleep(POLL_INTERVAL).await,
                    unexpected => panic!("unexpected response {unexpected:?}"),
                }
            }
        };
        let voting =
            stream::iter(voter_indexes).for_each_concurrent(CONCURRENT_VOTER_COUNT, cast_ballot);
        timeout(TIMEOUT, voting)
            .await
            .expect("timeout while voting");
    }

    pub async fn wait_for_receipts(&self, receipt_count: usize) {
        while self.receipts.borrow().len() < receipt_count {
            sleep(tokio::time::Duration::from_millis(1)).await;
        }
    }

    pub async fn assert_integrity(&self, process: &ServerProcess) {
        self.assert_integrity_in(self.get_database(), process).await;
    }

    /// Closes the election if it is open. Asserts that every acknowledged receipt is stored, and
    /// that the result counts the choice of each participant exactly once.
    pub async fn assert_integrity_in(&self, database: &TestDatabase, process: &ServerProcess) {
        let mut election = self.election.clone();
        election.officer = process.connect_as(&election.officer);
        if election.get_as(&election.officer).await["status"] == "open" {
            election.perform("close").await.expect_success();
        }
        let results = election.get_results().await;

        let stored_receipts = self.load_stored_receipts(database);
        for (voter_index, code) in self.receipts.borrow().iter() {
            assert_eq!(stored_receipts.get(voter_index), Some(code));
        }
        let participation_count = stored_receipts.len() as u64;
        assert_eq!(database.count_rows("ballots"), participation_count);
        assert_eq!(database.count_rows("pending_ballots"), 0);
        assert_eq!(results["turnout"]["ballotCount"], participation_count);
        for name in ["A", "B", "C"] {
            let supporters = stored_receipts
                .keys()
                .filter(|&&index| get_choice(index) == name);
            let vote_count = find_vote_count(&results, &election.get_candidate_id(name));
            assert_eq!(vote_count, supporters.count() as f64, "votes for {name}");
        }
    }

    /// Asserts that each voter has exactly these alerts, newest first.
    pub async fn assert_alerts(&self, expected_titles: &[&str]) {
        assert_eq!(self.voters[0].list_alert_titles().await, expected_titles);
        let expected_count = (expected_titles.len() * self.voters.len()) as u64;
        assert_eq!(
            self.get_database().count_rows("notifications"),
            expected_count
        );
    }

    pub fn count_audit_events(&self, action: &str) -> u64 {
        let source = format!("audit_events WHERE action = '{action}'");
        self.get_database().count_rows(&source)
    }

    fn load_stored_receipts(&self, database: &TestDatabase) -> HashMap<usize, String> {
        let find_index = |user_id| {
            self.voters
                .iter()
                .position(|voter| voter.user_id == user_id)
        };
        participations::table
            .select((participations::user_id, participations::receipt_code))
            .load::<(Uuid, String)>(&mut database.connect())
            .unwrap()
            .into_iter()
            .map(|(user_id, code)| (find_index(user_id).unwrap(), code))
            .collect()
    }
}

fn get_choice(voter_index: usize) -> &'static str {
    CHOICES[voter_index % CHOICES.len()]
}

fn find_vote_count(results: &Value, candidate_id: &Value) -> f64 {
    let votes = results["questions"][0]["rounds"][0]["votes"].as_array();
    let entry = votes
        .into_iter()
        .flatten()
        .find(|entry| entry["candidateId"] == *candidate_id);
    entry.map_or(0.0, |entry| entry["count"].as_f64().unwrap())
}

/// Uses one transaction, which is much quicker than the API for hundreds of students.
fn create_voters(server: &TestServer, count: usize) -> Vec<Client> {
    let create_voter = |connection: &mut PgConnection, index| {
        let email = format!("voter{index}@example.edu");
        let user_id = diesel::insert_into(users::table)
            .values((
                users::email.eq(&email),
                users::student_id.eq(format!("V{index:06}")),
                users::email_verified_at.eq(diesel::dsl::now),
                users::profile_completed_at.eq(diesel::dsl::now),
            ))
            .returning(users::id)
            .get_result(connection)?;
        let token = create_session(connection, &server.state.session_keys, user_id).unwrap();
        QueryResult::Ok(server.anonymous.with_session(token, user_id, &email))
    };
    let mut connection = server.database.connect();
    connection
        .transaction::<_, diesel::result::Error, _>(|connection| {
            (0..count)
                .map(|index| create_voter(connection, index))
                .collect()
        })
        .unwrap()
}
