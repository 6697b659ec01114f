use std::process::ExitCode;

use clap::Parser;
use stayward_server::cli::{Command, init_logging, report_outcome};

/// Returns freed memory to the system. With glibc's allocator, the process stays at its peak size.
#[cfg(target_os = "linux")]
#[global_allocator]
static ALLOCATOR: tikv_jemallocator::Jemalloc = tikv_jemallocator::Jemalloc;

#[tokio::main]
async fn main() -> ExitCode {
    init_logging();
    report_outcome(Command::parse().run().await)
}
