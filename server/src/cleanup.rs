//! The job that deletes rows which are no longer of use.

use crate::auth::code::delete_expired_codes;
use crate::auth::passkeys::challenge::delete_expired_challenges;
use crate::auth::session::delete_expired_sessions;
use crate::error::ApiResult;
use crate::photos::delete_expired_photos;
use crate::state::SharedState;

/// Each statement is idempotent, so instances may run it at the same time.
pub async fn delete_expired_rows(state: &SharedState) -> ApiResult<()> {
    state
        .run_query(|connection, _| {
            delete_expired_sessions(connection)?;
            delete_expired_codes(connection)?;
            delete_expired_challenges(connection)?;
            delete_expired_photos(connection)?;
            Ok(())
        })
        .await
}
