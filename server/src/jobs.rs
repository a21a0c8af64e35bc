//! Scheduled work. Every instance runs every job, so each job is idempotent.

use std::sync::Arc;

use tokio::sync::Mutex;
use tokio_cron_scheduler::{Job, JobScheduler, JobSchedulerError};

use crate::cleanup::delete_expired_rows;
use crate::elections::jobs::advance_elections;
use crate::error::ApiResult;
use crate::notifications::jobs::send_due_reminders;
use crate::state::SharedState;

const EVERY_SECOND: &str = "* * * * * *";
const EVERY_MINUTE: &str = "0 * * * * *";

pub async fn start_scheduler(state: &SharedState) -> Result<JobScheduler, JobSchedulerError> {
    let jobs = [
        create_job("elections", EVERY_SECOND, state, |state| async move {
            advance_elections(&state).await
        })?,
        create_job("reminders", EVERY_SECOND, state, |state| async move {
            send_due_reminders(&state).await
        })?,
        create_job("cleanup", EVERY_MINUTE, state, |state| async move {
            delete_expired_rows(&state).await
        })?,
    ];
    let scheduler = JobScheduler::new().await?;
    for job in jobs {
        scheduler.add(job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

/// The job skips a scheduled time while its previous run is in progress.
fn create_job<Run>(
    name: &'static str,
    schedule: &str,
    state: &SharedState,
    run: fn(SharedState) -> Run,
) -> Result<Job, JobSchedulerError>
where
    Run: Future<Output = ApiResult<()>> + Send + 'static,
{
    let state = state.clone();
    let run_lock = Arc::new(Mutex::new(()));
    Job::new_async(schedule, move |_, _| {
        let (state, run_lock) = (state.clone(), run_lock.clone());
        Box::pin(async move {
            let Ok(_guard) = run_lock.try_lock() else {
                return;
            };
            if let Err(error) = run(state).await {
                tracing::error!(job = name, %error, "job failed");
            }
        })
    })
}
