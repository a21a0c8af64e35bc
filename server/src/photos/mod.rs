//! Candidate photos.

mod conversion;
mod routes;

pub use routes::configure_routes;

use diesel::dsl::{IntervalDsl, exists, not, now};
use diesel::prelude::*;
use diesel::sql_types::Timestamptz;
use uuid::Uuid;

use crate::schema::{candidates, photos};

pub fn format_photo_url(photo_id: Uuid) -> String {
    format!("/photos/{photo_id}")
}

/// Deletes the photos that no candidate has. An officer has a week to save the draft.
pub fn delete_expired_photos(connection: &mut PgConnection) -> QueryResult<usize> {
    let candidates_with_photo =
        candidates::table.filter(candidates::photo_id.eq(photos::id.nullable()));
    diesel::delete(photos::table)
        .filter(photos::created_at.lt(now.into_sql::<Timestamptz>() - 7.days()))
        .filter(not(exists(candidates_with_photo)))
        .execute(connection)
}
