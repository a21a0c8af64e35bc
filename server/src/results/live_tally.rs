use diesel::prelude::*;
use quick_cache::sync::Cache;
use uuid::Uuid;

use super::ballot_box::BallotBox;
use super::question_result::{QuestionResult, get_contest};
use crate::elections::content::ElectionContent;
use crate::elections::model::ElectionRecord;
use crate::error::ApiResult;
use crate::schema::live_results;
use crate::state::AppState;
use crate::tally::{count_live_ballots, sum_ballots};

const CACHED_ELECTION_COUNT: usize = 64;

/// Spares each live tally from reloading every ballot. An entry holds an election's ballots as of
/// a `live_results.revision`, so it goes unused after a rollback or another instance's batch.
pub struct LiveBallotCache(Cache<Uuid, (Uuid, BallotBox)>);

impl Default for LiveBallotCache {
    fn default() -> Self {
        Self(Cache::new(CACHED_ELECTION_COUNT))
    }
}

impl LiveBallotCache {
    pub(super) fn remove_election(&self, election_id: Uuid) -> Option<(Uuid, BallotBox)> {
        self.0.remove(&election_id).map(|(_, entry)| entry)
    }
}

/// Stores the tally of all shuffled ballots. Call it under `Lock::Shuffle`, in the transaction that
/// has just inserted `batch` into `ballots`.
pub fn record_live_tally(
    connection: &mut PgConnection,
    state: &AppState,
    election: &ElectionRecord,
    batch: &[Vec<Uuid>],
) -> ApiResult<()> {
    let content = state
        .content_cache
        .load(connection, election.id, election.version)?;
    let stored_revision = live_results::table
        .find(election.id)
        .select(live_results::revision)
        .get_result::<Uuid>(connection)
        .optional()?;
    let ballot_box = match state.live_ballot_cache.remove_election(election.id) {
        Some((revision, mut ballot_box)) if Some(revision) == stored_revision => {
            ballot_box.add_ballots(&content, batch);
            ballot_box
        }
        _ => BallotBox::load(connection, election.id, &content)?,
    };

    let revision = Uuid::new_v4();
    let questions = serde_json::to_value(count_questions(&content, &ballot_box))?;
    let values = (
        live_results::revision.eq(revision),
        live_results::ballot_count.eq(ballot_box.ballot_count),
        live_results::questions.eq(&questions),
    );
    diesel::insert_into(live_results::table)
        .values((live_results::election_id.eq(election.id), values))
        .on_conflict(live_results::election_id)
        .do_update()
        .set(values)
        .execute(connection)?;
    state
        .live_ballot_cache
        .0
        .insert(election.id, (revision, ballot_box));
    Ok(())
}

fn count_questions(content: &ElectionContent, ballot_box: &BallotBox) -> Vec<QuestionResult> {
    let questions = content.questions.iter().enumerate();
    questions
        .map(|(index, question)| {
            let contest = get_contest(question);
            let answers = ballot_box.list_answers(index);
            let tally = count_live_ballots(contest, &answers);
            QuestionResult {
                is_first_preferences_only: contest.is_stv(),
                ..QuestionResult::new(
                    question,
                    tally,
                    sum_ballots(&answers),
                    ballot_box.ballot_count,
                )
            }
        })
        .collect()
}
