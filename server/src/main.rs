use std::path::PathBuf;
use std::process::ExitCode;

use clap::Parser;
use hustings_server::config::{Config, Variables};
use hustings_server::{admin, http, instance, recount, roster, tally};
use tracing_subscriber::EnvFilter;

/// The API server of Hustings. It reads its configuration from environment variables.
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Apply pending migrations, then serve the API
    Serve,
    /// Allow sign-in from addresses of a domain
    AddDomain { domain: String },
    /// Make an address an administrator, whether or not it has signed in
    GrantAdmin { email: String },
    /// Replace the roster with the registrar's CSV or XLSX file
    ImportRoster {
        file: PathBuf,
        /// Print what would change, and save nothing
        #[arg(long)]
        dry_run: bool,
    },
    /// Print the OpenAPI document
    ExportOpenapi,
    /// Repeat a count from an exported BLT file
    Recount {
        file: PathBuf,
        #[arg(long)]
        method: tally::Method,
        /// The seed for lots that Results shows
        #[arg(long)]
        seed: Option<String>,
    },
}

fn main() -> ExitCode {
    match run_command(Command::parse()) {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

fn run_command(command: Command) -> anyhow::Result<()> {
    let variables = Variables::from_environment();
    match command {
        Command::Serve => {
            let config = Config::read(&variables)?;
            initialize_logging();
            actix_web::rt::System::new().block_on(instance::serve(config))?;
        }
        Command::AddDomain { domain } => {
            let database_url: String = variables.require("DATABASE_URL")?;
            println!("{}", admin::commands::add_domain(&database_url, &domain)?);
        }
        Command::GrantAdmin { email } => {
            let database_url: String = variables.require("DATABASE_URL")?;
            println!("{}", admin::commands::grant_admin(&database_url, &email)?);
        }
        Command::ImportRoster { file, dry_run } => {
            println!(
                "{}",
                roster::command::import_roster_file(&variables, &file, dry_run)?
            );
        }
        Command::ExportOpenapi => println!("{}", http::export_openapi()?),
        Command::Recount { file, method, seed } => {
            print!("{}", recount::recount_file(&file, method, seed.as_deref())?);
        }
    }
    Ok(())
}

fn initialize_logging() {
    let filter = EnvFilter::try_from_default_env()
        .unwrap_or_else(|_| EnvFilter::new("warn,hustings_server=info"));
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_env_filter(filter)
        .init();
}
