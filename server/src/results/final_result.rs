use diesel::prelude::*;

use super::ballot_box::BallotBox;
use super::question_result::{Outcome, QuestionResult, get_contest};
use super::results_csv::format_results_csv;
use super::turnout_breakdown::compute_turnout_breakdown;
use crate::blt::BallotFile;
use crate::elections::content::{CandidateKind, ElectionContent, Question};
use crate::elections::model::ElectionRecord;
use crate::elections::turnout::{Turnout, load_turnout};
use crate::error::{ApiError, ApiResult};
use crate::schema::{ballot_exports, final_results};
use crate::state::AppState;
use crate::tally::{
    BallotGroup, Contest, Fraction, InitiativeRules, InitiativeTotals, count_ballots, sum_ballots,
};

/// A count of every stored ballot. Both lists are in question order.
pub(super) struct FinalCount {
    pub ballot_count: i32,
    pub questions: Vec<QuestionResult>,
    pub blt_files: Vec<String>,
}

/// Counts a closed election and stores its result and exports. Call it once, in the transaction
/// that shuffles the last ballots.
pub fn record_final_result(
    connection: &mut PgConnection,
    state: &AppState,
    election: &ElectionRecord,
) -> ApiResult<()> {
    state.live_ballot_cache.remove_election(election.id);
    let content = state
        .content_cache
        .load(connection, election.id, election.version)?;
    let has_stv = content
        .questions
        .iter()
        .any(|question| get_contest(question).is_stv());
    let lot_seed = has_stv.then(|| hex::encode(rand::random::<[u8; 16]>()));

    let turnout = load_turnout(connection, election)?;
    let count = count_election(
        connection,
        election,
        &content,
        &turnout,
        lot_seed.as_deref(),
    )?;
    let csv = format_results_csv(&election.title, &content, &turnout, &count.questions)
        .map_err(ApiError::internal)?;
    let breakdown = compute_turnout_breakdown(connection, state, election.id)?;

    diesel::insert_into(final_results::table)
        .values((
            final_results::election_id.eq(election.id),
            final_results::ballot_count.eq(count.ballot_count),
            final_results::questions.eq(serde_json::to_value(&count.questions)?),
            final_results::lot_seed.eq(lot_seed),
            final_results::turnout_breakdown.eq(serde_json::to_value(breakdown)?),
            final_results::csv.eq(csv),
        ))
        .execute(connection)?;
    let exports: Vec<_> = std::iter::zip(&content.questions, count.blt_files)
        .map(|(question, blt)| {
            (
                ballot_exports::question_id.eq(question.id),
                ballot_exports::blt.eq(blt),
            )
        })
        .collect();
    diesel::insert_into(ballot_exports::table)
        .values(exports)
        .execute(connection)?;
    Ok(())
}

pub(super) fn count_election(
    connection: &mut PgConnection,
    election: &ElectionRecord,
    content: &ElectionContent,
    turnout: &Turnout,
    lot_seed: Option<&str>,
) -> QueryResult<FinalCount> {
    let ballot_box = BallotBox::load(connection, election.id, content)?;
    let ballot_count = ballot_box.ballot_count;
    let lot_seed = lot_seed.unwrap_or_default();
    let mut count = FinalCount {
        ballot_count,
        questions: Vec::new(),
        blt_files: Vec::new(),
    };

    for (index, question) in content.questions.iter().enumerate() {
        let contest = get_contest(question);
        let answers = ballot_box.list_answers(index);
        let tally = count_ballots(contest, &answers, lot_seed);
        count.questions.push(QuestionResult {
            outcome: decide_outcome(election, turnout, question, &answers),
            recount_command: Some(format_recount_command(index, contest, lot_seed)),
            ..QuestionResult::new(question, tally, sum_ballots(&answers), ballot_count)
        });
        let file = BallotFile {
            title: format!("{}: {}", election.title, question.prompt),
            candidate_names: question
                .candidates
                .iter()
                .map(|candidate| candidate.name.clone())
                .collect(),
            seats: contest.seats,
            ballots: answers,
        };
        count.blt_files.push(file.to_string());
    }
    Ok(count)
}

pub(super) fn format_blt_file_name(question_index: usize) -> String {
    format!("question-{}.blt", question_index + 1)
}

fn format_recount_command(question_index: usize, contest: Contest, lot_seed: &str) -> String {
    let file_name = format_blt_file_name(question_index);
    let command = format!(
        "hustings-server recount {file_name} --method {}",
        contest.method
    );
    if contest.is_stv() {
        format!("{command} --seed {lot_seed}")
    } else {
        command
    }
}

fn decide_outcome(
    election: &ElectionRecord,
    turnout: &Turnout,
    question: &Question,
    answers: &[BallotGroup],
) -> Option<Outcome> {
    let create_fraction = |numerator: i32, denominator: i32| Fraction {
        numerator: numerator as u64,
        denominator: denominator as u64,
    };
    let rules = InitiativeRules {
        pass_share: election
            .pass_threshold
            .map(|threshold| create_fraction(threshold.numerator, threshold.denominator)),
        minimum_turnout: election
            .minimum_turnout_percent
            .map(|percent| create_fraction(percent, 100)),
    };
    rules.pass_share.or(rules.minimum_turnout)?;

    let count_votes = |kind: CandidateKind| {
        let index = question
            .candidates
            .iter()
            .position(|candidate| candidate.kind == kind)?;
        let matching_answers = answers.iter().filter(|answer| answer.choices[0] == index);
        Some(matching_answers.map(|answer| answer.count).sum())
    };
    let totals = InitiativeTotals {
        yes_count: count_votes(CandidateKind::Yes)?,
        no_count: count_votes(CandidateKind::No)?,
        ballot_count: turnout.ballot_count as u64,
        voter_count: (turnout.eligible_count + turnout.late_registration_count) as u64,
    };
    Some(rules.decide_outcome(totals).into())
}
