//! Compares every round with the published counts of real elections. The data is not ours to
//! distribute, so run this with a directory of it:
//!
//! `TALLY_VECTORS_DIR=... cargo test --test tally_vectors -- --ignored`

use std::collections::BTreeMap;
use std::path::Path;
use std::{env, fs};

use anyhow::{Context, Result};
use hustings_server::tally::{BallotGroup, Contest, Method, Round, Votes, count_ballots};
use serde::Deserialize;

#[derive(Deserialize)]
struct Vector {
    seats: usize,
    candidates: Vec<String>,
    ballots: Vec<VectorBallot>,
    expected: ExpectedTally,
}

#[derive(Deserialize)]
struct VectorBallot {
    count: u64,
    ranking: Vec<usize>,
}

#[derive(Deserialize)]
struct ExpectedTally {
    winners: Vec<usize>,
    quota: Option<u64>,
    rounds: Vec<VectorRound>,
}

#[derive(Debug, PartialEq, Deserialize)]
struct VectorRound {
    votes: BTreeMap<usize, String>,
    exhausted: String,
    elected: Vec<usize>,
    eliminated: Vec<usize>,
}

fn convert_round(round: Round, contest: Contest) -> VectorRound {
    let decimals = if contest.is_stv() { 5 } else { 0 };
    let format_votes = |votes: Votes| format!("{:.decimals$}", votes.to_f64());
    VectorRound {
        votes: round
            .votes
            .into_iter()
            .map(|(index, votes)| (index, format_votes(votes)))
            .collect(),
        exhausted: format_votes(round.exhausted),
        elected: round.elected,
        eliminated: round.eliminated,
    }
}

fn assert_vector_matches(path: &Path) -> Result<()> {
    let vector: Vector = serde_json::from_slice(&fs::read(path)?)?;
    let contest = Contest {
        method: Method::Ranked,
        candidate_count: vector.candidates.len(),
        seats: vector.seats,
    };
    let ballots: Vec<_> = vector
        .ballots
        .into_iter()
        .map(|ballot| BallotGroup {
            choices: ballot.ranking,
            count: ballot.count,
        })
        .collect();

    let tally = count_ballots(contest, &ballots, "");

    assert_eq!(tally.winners, vector.expected.winners, "{path:?}");
    assert_eq!(tally.quota, vector.expected.quota, "{path:?}");
    let rounds: Vec<_> = tally
        .rounds
        .into_iter()
        .map(|round| convert_round(round, contest))
        .collect();
    assert_eq!(rounds, vector.expected.rounds, "{path:?}");
    println!("{}: {} rounds match", path.display(), rounds.len());
    Ok(())
}

#[test]
#[ignore = "needs TALLY_VECTORS_DIR"]
fn every_round_of_every_vector_matches() -> Result<()> {
    let directory = env::var("TALLY_VECTORS_DIR").context("TALLY_VECTORS_DIR is not set")?;
    let mut vector_count = 0;

    for entry in fs::read_dir(&directory)? {
        let path = entry?.path();
        if path
            .extension()
            .is_some_and(|extension| extension == "json")
        {
            assert_vector_matches(&path)?;
            vector_count += 1;
        }
    }

    assert!(vector_count > 0, "no .json file in {directory}");
    Ok(())
}
