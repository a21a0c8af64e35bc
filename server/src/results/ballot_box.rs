use std::collections::HashMap;

use diesel::prelude::*;
use uuid::Uuid;

use crate::elections::content::ElectionContent;
use crate::schema::ballots;
use crate::tally::BallotGroup;

/// An election's shuffled ballots, split by question and with identical answers merged.
#[derive(Clone)]
pub(super) struct BallotBox {
    /// Abstentions included.
    pub ballot_count: i32,
    counts_by_question: Vec<HashMap<Vec<usize>, u64>>,
}

impl BallotBox {
    pub fn load(
        connection: &mut PgConnection,
        election_id: Uuid,
        content: &ElectionContent,
    ) -> QueryResult<Self> {
        let stored_ballots = ballots::table
            .filter(ballots::election_id.eq(election_id))
            .select(ballots::choices)
            .load::<Vec<Uuid>>(connection)?;
        let mut ballot_box = Self {
            ballot_count: 0,
            counts_by_question: vec![HashMap::new(); content.questions.len()],
        };
        ballot_box.add_ballots(content, &stored_ballots);
        Ok(ballot_box)
    }

    /// Each ballot is a value of `ballots.choices`.
    pub fn add_ballots(&mut self, content: &ElectionContent, ballots: &[Vec<Uuid>]) {
        for ballot in ballots {
            let choices: Vec<_> = ballot
                .iter()
                .filter_map(|&id| content.find_candidate(id))
                .collect();
            for answer in choices.chunk_by(|left, right| left.0 == right.0) {
                let (question_index, _) = answer[0];
                let candidates = answer.iter().map(|&(_, candidate)| candidate).collect();
                *self.counts_by_question[question_index]
                    .entry(candidates)
                    .or_default() += 1;
            }
            self.ballot_count += 1;
        }
    }

    /// The answers to one question, without abstentions and in no particular order.
    pub fn list_answers(&self, question_index: usize) -> Vec<BallotGroup> {
        self.counts_by_question[question_index]
            .iter()
            .map(|(choices, &count)| BallotGroup {
                choices: choices.clone(),
                count,
            })
            .collect()
    }
}
