//! Parsers can panic, loop or exhaust memory on a bad file, so each file gets its own process.

use std::{
    env, fs, io,
    panic::catch_unwind,
    path::{Path, PathBuf},
    process::{Output, Stdio},
    sync::Arc,
    time::Duration,
};

use anyhow::Context;
use rlimit::Resource;
use tokio::{io::AsyncWriteExt, process::Command, sync::Semaphore, time::timeout};

use super::{ExtractedText, ExtractionError, parse_document};
use crate::error::ApiResult;

const TIMEOUT: Duration = Duration::from_secs(10);
const MAX_MEMORY_BYTES: u64 = 512 * 1024 * 1024;
const MAX_PROCESS_COUNT: usize = 4;

#[derive(Clone)]
pub struct TextExtractor {
    /// A binary that has the `extract-text` subcommand.
    pub executable: PathBuf,
    pub timeout: Duration,
    permits: Arc<Semaphore>,
}

impl TextExtractor {
    pub fn from_current_executable() -> io::Result<Self> {
        Ok(Self {
            executable: env::current_exe()?,
            timeout: TIMEOUT,
            permits: Arc::new(Semaphore::new(MAX_PROCESS_COUNT)),
        })
    }

    pub async fn extract_text(&self, bytes: &[u8]) -> ApiResult<ExtractedText> {
        let _permit = self
            .permits
            .acquire()
            .await
            .context("extraction semaphore is closed")?;
        let output = timeout(self.timeout, self.run_child_process(bytes))
            .await
            .map_err(|_| ExtractionError::ResourceLimit)?
            .context("cannot run extract-text")?;
        let was_killed_by_signal = output.status.code().is_none();
        if was_killed_by_signal {
            return Err(ExtractionError::ResourceLimit.into());
        }
        let result: Result<ExtractedText, ExtractionError> = serde_json::from_slice(&output.stdout)
            .with_context(|| format!("extract-text printed no result ({})", output.status))?;
        Ok(result?)
    }

    async fn run_child_process(&self, bytes: &[u8]) -> anyhow::Result<Output> {
        let mut child = Command::new(&self.executable)
            .args(["extract-text", "/dev/stdin"])
            .env_clear()
            .env("TOKIO_WORKER_THREADS", "1")
            .stdin(Stdio::piped())
            .stdout(Stdio::piped())
            // Parser warnings can quote the document.
            .stderr(Stdio::null())
            .kill_on_drop(true)
            .spawn()?;
        child
            .stdin
            .take()
            .context("stdin is not piped")?
            .write_all(bytes)
            .await?;
        Ok(child.wait_with_output().await?)
    }
}

/// The `extract-text` subcommand: limits this process, then prints the result for `path` as JSON.
pub fn print_extracted_text(path: &Path) -> anyhow::Result<()> {
    Resource::CORE.set(0, 0)?;
    Resource::CPU.set(TIMEOUT.as_secs(), TIMEOUT.as_secs())?;
    // Only Linux applies RLIMIT_DATA to memory from mmap.
    if cfg!(target_os = "linux") {
        Resource::DATA.set(MAX_MEMORY_BYTES, MAX_MEMORY_BYTES)?;
    }
    let bytes = fs::read(path).with_context(|| format!("cannot read {}", path.display()))?;
    let result = catch_unwind(|| parse_document(&bytes)).unwrap_or(Err(ExtractionError::Corrupt));
    println!("{}", serde_json::to_string(&result)?);
    Ok(())
}
