//! The `import-roster` command.

use std::fs::File;
use std::io::Read;
use std::path::Path;

use anyhow::{Context, anyhow, ensure};
use diesel::prelude::*;

use super::file::parse_roster_file;
use super::import::{import_roster, preview_roster};
use crate::ballots::key_fingerprint::require_current_ballot_key;
use crate::config::Variables;
use crate::db::connect_and_migrate;
use crate::elections::current::load_due_election_ids;
use crate::error::ApiError;
use crate::keys::BallotKeys;
use crate::limits::LIMITS;

/// Returns the text to print.
pub fn import_roster_file(
    variables: &Variables,
    path: &Path,
    is_dry_run: bool,
) -> anyhow::Result<String> {
    let database_url: String = variables.require("DATABASE_URL")?;
    // Open elections recognize students by voter keys, which derive from it.
    let keys = BallotKeys::derive(&variables.require("BALLOT_KEY")?);

    let mut bytes = Vec::new();
    File::open(path)
        .and_then(|file| {
            file.take(LIMITS.roster_bytes as u64 + 1)
                .read_to_end(&mut bytes)
        })
        .with_context(|| format!("cannot read FILE {}", path.display()))?;
    let file = parse_roster_file(&bytes).map_err(|error| describe_error(error.into()))?;

    let mut connection = connect_and_migrate(&database_url)?;
    if is_dry_run {
        let preview = preview_roster(&mut connection, file).map_err(describe_error)?;
        return Ok(format!(
            "Nothing saved. The import would give: {}.",
            preview.describe_counts()
        ));
    }
    connection.transaction(|connection| {
        require_current_ballot_key(connection, &keys)?;
        // Its roll must come from the roster at its start time, and only a server opens elections.
        ensure!(
            load_due_election_ids(connection)?.is_empty(),
            "an election is due to open or close; run `serve`, which does that, and import again"
        );
        let summary = import_roster(connection, &keys, file, None).map_err(describe_error)?;
        Ok(format!("Roster imported: {}.", summary.describe_counts()))
    })
}

fn describe_error(error: ApiError) -> anyhow::Error {
    let mut text = error.to_string();
    for problem in &error.body.problems {
        let row_numbers: Vec<_> = problem
            .row_numbers
            .iter()
            .map(ToString::to_string)
            .collect();
        text += &format!(
            "\n  row {}: {}",
            row_numbers.join(" and row "),
            problem.message
        );
    }
    anyhow!(text)
}
