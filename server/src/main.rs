use std::process::ExitCode;

use clap::Parser;
use stayward_server::cli::{Command, init_logging, report_outcome};

#[tokio::main]
async fn main() -> ExitCode {
    init_logging();
    report_outcome(Command::parse().run().await)
}
