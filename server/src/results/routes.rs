use actix_web::http::header::ContentDisposition;
use actix_web::web::{Json, Path};
use actix_web::{HttpResponse, get};
use diesel::prelude::*;
use uuid::Uuid;

use super::final_result::format_blt_file_name;
use super::turnout_breakdown::{TurnoutBreakdown, load_open_turnout_breakdown};
use super::view::{Results, load_results};
use crate::auth::current_user::CurrentUser;
use crate::elections::access::{require_manager, require_visible};
use crate::elections::current::run_with_counted_election;
use crate::elections::model::ElectionRecord;
use crate::error::{ApiError, ApiResult};
use crate::http::Routes;
use crate::schema::{ballot_exports, final_results, questions};
use crate::state::SharedState;

pub fn configure_routes(routes: &mut Routes) {
    routes
        .service(get_results)
        .service(get_turnout_breakdown)
        .service(export_ballots)
        .service(export_results);
}

/// Turnout, and the tallies once the election's visibility setting allows.
#[utoipa::path(responses((status = 200, body = Results)))]
#[get("/elections/{id}/results")]
async fn get_results(
    state: SharedState,
    user: CurrentUser,
    id: Path<Uuid>,
) -> ApiResult<Json<Results>> {
    run_with_counted_election(&state, *id, move |connection, _, election| {
        require_visible(connection, &user, &election)?;
        load_results(connection, &election).map(Json)
    })
    .await
}

/// Turnout by hour and by group: for the election's officers until close, then for everyone.
#[utoipa::path(responses((status = 200, body = TurnoutBreakdown)))]
#[get("/elections/{id}/turnout")]
async fn get_turnout_breakdown(
    state: SharedState,
    user: CurrentUser,
    id: Path<Uuid>,
) -> ApiResult<Json<TurnoutBreakdown>> {
    run_with_counted_election(&state, *id, move |connection, state, election| {
        if election.counted_at.is_none() {
            require_manager(connection, &user, &election)?;
            return Ok(Json(load_open_turnout_breakdown(
                connection, state, &election,
            )?));
        }
        let stored_breakdown = final_results::table
            .find(election.id)
            .select(final_results::turnout_breakdown)
            .get_result(connection)?;
        Ok(Json(serde_json::from_value(stored_breakdown)?))
    })
    .await
}

/// A closed question's anonymous ballots as BLT: sorted, without abstentions, and with candidates
/// numbered in the officer's order.
#[utoipa::path(responses((status = 200, body = String, content_type = "text/plain")))]
#[get("/elections/{id}/questions/{questionId}/ballots.blt")]
async fn export_ballots(
    state: SharedState,
    user: CurrentUser,
    path: Path<(Uuid, Uuid)>,
) -> ApiResult<HttpResponse> {
    let (id, question_id) = path.into_inner();
    let (position, blt): (i32, String) =
        run_with_counted_election(&state, id, move |connection, _, election| {
            require_exportable(connection, &user, &election)?;
            Ok(ballot_exports::table
                .find(question_id)
                .inner_join(questions::table)
                .filter(questions::election_id.eq(election.id))
                .select((questions::position, ballot_exports::blt))
                .get_result(connection)?)
        })
        .await?;
    let file_name = format_blt_file_name(position as usize);
    Ok(create_attachment(
        &file_name,
        "text/plain; charset=utf-8",
        blt,
    ))
}

/// A closed election's results as CSV, one row for each candidate in each round.
#[utoipa::path(responses((status = 200, body = String, content_type = "text/csv")))]
#[get("/elections/{id}/results.csv")]
async fn export_results(
    state: SharedState,
    user: CurrentUser,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let csv = run_with_counted_election(&state, *id, move |connection, _, election| {
        require_exportable(connection, &user, &election)?;
        Ok(final_results::table
            .find(election.id)
            .select(final_results::csv)
            .get_result(connection)?)
    })
    .await?;
    Ok(create_attachment(
        "results.csv",
        "text/csv; charset=utf-8",
        csv,
    ))
}

fn require_exportable(
    connection: &mut PgConnection,
    user: &CurrentUser,
    election: &ElectionRecord,
) -> ApiResult<()> {
    require_visible(connection, user, election)?;
    if election.counted_at.is_none() {
        let message = "You can export this once the election has closed.";
        return Err(ApiError::conflict("not_closed", message));
    }
    Ok(())
}

fn create_attachment(file_name: &str, content_type: &'static str, body: String) -> HttpResponse {
    HttpResponse::Ok()
        .content_type(content_type)
        .insert_header(ContentDisposition::attachment(file_name))
        .body(body)
}
