//! The job that deletes rows which are no longer of use.

use diesel::Connection;

use crate::auth::code::delete_expired_codes;
use crate::auth::passkeys::challenge::delete_expired_challenges;
use crate::auth::session::delete_expired_sessions;
use crate::error::ApiResult;
use crate::notifications::jobs::delete_old_notifications;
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
            connection.transaction(delete_old_notifications)?;
            Ok(())
        })
        .await
}
