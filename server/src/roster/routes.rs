use actix_web::web::{self, Json, Query};
use actix_web::{HttpResponse, get, post, put};
use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::entry::RosterStudent;
use super::file::parse_roster_file;
use super::import::{add_student, import_roster, preview_roster};
use super::preview::RosterImport;
use crate::admin::domains::load_domains;
use crate::auth::current_user::Admin;
use crate::elections::current::run_due_transitions;
use crate::error::{ApiError, ApiResult};
use crate::http::{FileUpload, Routes};
use crate::limits::{CLASS_YEARS, LIMITS};
use crate::schema::{roster, users};
use crate::state::SharedState;
use crate::users::email::EmailAddress;
use crate::users::model::ProfileField;
use crate::users::student_id::StudentId;
use crate::validation::FieldErrors;

pub fn configure_routes(routes: &mut Routes) {
    routes
        .service(get_roster)
        .service(put_roster)
        .service(post_roster_student);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RosterStatus {
    student_count: i64,
    /// Null until a roster has been imported.
    #[schema(required)]
    imported_at: Option<DateTime<Utc>>,
    fields: Vec<ProfileField>,
}

fn load_status(connection: &mut PgConnection) -> ApiResult<RosterStatus> {
    let (imported_at, fields) = roster::table
        .select((roster::imported_at.nullable(), roster::fields))
        .get_result(connection)
        .optional()?
        .unwrap_or_default();
    Ok(RosterStatus {
        student_count: users::table
            .filter(users::is_listed)
            .count()
            .get_result(connection)?,
        imported_at,
        fields,
    })
}

#[utoipa::path(responses((status = 200, body = RosterStatus)))]
#[get("/admin/roster")]
async fn get_roster(state: SharedState, _: Admin) -> ApiResult<Json<RosterStatus>> {
    state
        .run_query(|connection, _| load_status(connection).map(Json))
        .await
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct ImportQuery {
    /// Previews the import and saves nothing.
    #[serde(default)]
    dry_run: bool,
}

/// Replaces the roster with a CSV or XLSX file, wholly or not at all.
#[utoipa::path(
    params(ImportQuery),
    request_body(content = FileUpload, content_type = "multipart/form-data"),
    responses((status = 200, body = RosterImport))
)]
#[put("/admin/roster")]
async fn put_roster(
    state: SharedState,
    Admin(admin): Admin,
    query: Query<ImportQuery>,
    upload: FileUpload,
) -> ApiResult<Json<RosterImport>> {
    let bytes = upload.read_file(LIMITS.roster_bytes).await?;
    let file = web::block(move || parse_roster_file(&bytes))
        .await
        .map_err(ApiError::internal)??;
    if query.dry_run {
        return state
            .run_query(|connection, _| preview_roster(connection, file).map(Json))
            .await;
    }
    run_due_transitions(&state).await?;
    state
        .run_roll_transaction(move |connection, state| {
            import_roster(connection, &state.ballot_keys, file, Some(admin.id)).map(Json)
        })
        .await
}

/// Adds one student, until the next import replaces the roster.
#[utoipa::path(responses((status = 201, body = RosterStatus)))]
#[post("/admin/roster/students")]
async fn post_roster_student(
    state: SharedState,
    Admin(admin): Admin,
    input: Json<RosterStudent>,
) -> ApiResult<HttpResponse> {
    run_due_transitions(&state).await?;
    let status = state
        .run_roll_transaction(move |connection, state| {
            let student = validate_student(input.into_inner(), &load_domains(connection)?)?;
            add_student(connection, &state.ballot_keys, student, admin.id)?;
            load_status(connection)
        })
        .await?;
    Ok(HttpResponse::Created().json(status))
}

fn validate_student(
    mut student: RosterStudent,
    allowed_domains: &[String],
) -> ApiResult<RosterStudent> {
    let mut errors = FieldErrors::default();
    match EmailAddress::parse(&student.email) {
        Ok(email)
            if allowed_domains
                .iter()
                .any(|domain| domain == email.get_domain()) =>
        {
            student.email = email.to_string();
        }
        Ok(_) => errors.add("email", "Use the student's university e-mail address."),
        Err(error) => errors.add("email", error),
    }
    match StudentId::parse(&student.student_id) {
        Ok(student_id) => student.student_id = student_id.as_str().to_owned(),
        Err(error) => errors.add("studentId", error),
    }
    if student
        .class_year
        .is_some_and(|year| !CLASS_YEARS.contains(&year))
    {
        errors.add("classYear", "Enter a year, such as 2030.");
    }
    for (field, value, max_length) in [
        ("name", &mut student.name, LIMITS.display_name),
        ("department", &mut student.department, LIMITS.option_value),
        (
            "residenceHall",
            &mut student.residence_hall,
            LIMITS.option_value,
        ),
    ] {
        let text = errors.check_text(field, value.as_deref().unwrap_or_default(), max_length);
        *value = (!text.is_empty()).then_some(text);
    }
    errors.into_result().map(|()| student)
}
