//! Keyset pagination. A cursor is the sort key of a page's last row, opaque to clients.

use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use chrono::{DateTime, Utc};
use serde::de::{self, DeserializeOwned};
use serde::{Deserialize, Deserializer, Serialize};
use utoipa::IntoParams;

use crate::error::{ApiError, ApiResult};

pub const PAGE_SIZE: usize = 20;
/// One row more than a page shows whether another page follows.
pub const PAGE_QUERY_LIMIT: i64 = PAGE_SIZE as i64 + 1;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    #[param(nullable = false)]
    cursor: Option<String>,
}

impl PageQuery {
    /// Returns `None` for the first page.
    pub fn decode_cursor<Key: DeserializeOwned>(&self) -> ApiResult<Option<Key>> {
        let Some(cursor) = self.cursor.as_deref().filter(|cursor| !cursor.is_empty()) else {
            return Ok(None);
        };
        BASE64_URL_SAFE_NO_PAD
            .decode(cursor)
            .ok()
            .and_then(|json| serde_json::from_slice(&json).ok())
            .map(Some)
            .ok_or_else(|| ApiError::invalid_field("cursor", "Refresh the list and try again."))
    }
}

/// For a time in a sort key. chrono parses earlier times than PostgreSQL accepts.
pub fn deserialize_cursor_time<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<DateTime<Utc>, D::Error> {
    let time = DateTime::deserialize(deserializer)?;
    if time < DateTime::UNIX_EPOCH {
        return Err(de::Error::custom("the cursor's time is before 1970"));
    }
    Ok(time)
}

/// Cuts `rows`, loaded with [`PAGE_QUERY_LIMIT`], to one page and returns the next page's cursor.
pub fn finish_page<Row, Key: Serialize>(
    rows: &mut Vec<Row>,
    get_sort_key: impl Fn(&Row) -> Key,
) -> Option<String> {
    if rows.len() <= PAGE_SIZE {
        return None;
    }
    rows.truncate(PAGE_SIZE);
    let json = serde_json::json!(get_sort_key(rows.last()?)).to_string();
    Some(BASE64_URL_SAFE_NO_PAD.encode(json))
}
