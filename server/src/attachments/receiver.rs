//! Streams a multipart file into storage.

use std::{mem, time::Duration};

use axum::{
    extract::multipart::{Field, Multipart, MultipartError},
    http::StatusCode,
};
use sha2::{Digest, Sha256};
use tokio::time::timeout;

use super::quota::enforce_limit;
use crate::{
    error::{ApiError, ApiResult},
    storage::{CHUNK_BYTES, StoredFile, map_storage_error},
};

pub const MAX_ATTACHMENT_BYTES: u64 = 20 * 1024 * 1024;
const STALL_TIMEOUT: Duration = Duration::from_secs(60);

pub struct ReceivedFile {
    pub mime_type: &'static str,
    pub size_bytes: u64,
    pub digest: Vec<u8>,
}

/// Writes the field `file` to `target`. After an error, `target` may hold some chunks.
pub async fn receive_file(mut form: Multipart, target: &StoredFile) -> ApiResult<ReceivedFile> {
    while let Some(field) = read_with_timeout(form.next_field()).await? {
        if field.name() == Some("file") {
            return store_field(field, target).await;
        }
    }
    Err(ApiError::invalid_field("file", "is missing"))
}

async fn store_field(field: Field<'_>, target: &StoredFile) -> ApiResult<ReceivedFile> {
    let mut reader = ChunkReader {
        field,
        buffer: Vec::new(),
    };
    let mut hasher = Sha256::new_with_prefix(target.account_id);
    let mut chunk = reader.read_chunk().await?;
    let mime_type = detect_mime_type(&chunk)?;
    let (mut index, mut size_bytes) = (0, 0);

    while !chunk.is_empty() {
        size_bytes += chunk.len() as u64;
        enforce_limit("attachment_too_large", size_bytes, MAX_ATTACHMENT_BYTES)?;
        hasher.update(&chunk);
        target
            .write_chunk(index, chunk)
            .await
            .map_err(map_storage_error)?;
        index += 1;
        chunk = reader.read_chunk().await?;
    }

    Ok(ReceivedFile {
        mime_type,
        size_bytes,
        digest: hasher.finalize().to_vec(),
    })
}

fn detect_mime_type(content: &[u8]) -> ApiResult<&'static str> {
    match infer::get(content).map_or("unknown", |file_type| file_type.mime_type()) {
        mime_type @ ("application/pdf" | "image/jpeg" | "image/png") => Ok(mime_type),
        "image/heif" => Ok("image/heic"),
        mime_type => Err(ApiError::Rejected {
            status: StatusCode::UNSUPPORTED_MEDIA_TYPE,
            message: format!("content type is {mime_type}, expected PDF, JPEG, PNG or HEIC"),
        }),
    }
}

struct ChunkReader<'a> {
    field: Field<'a>,
    buffer: Vec<u8>,
}

impl ChunkReader<'_> {
    /// Returns `CHUNK_BYTES` bytes, or fewer at the end of the field.
    async fn read_chunk(&mut self) -> ApiResult<Vec<u8>> {
        while self.buffer.len() < CHUNK_BYTES
            && let Some(bytes) = read_with_timeout(self.field.chunk()).await?
        {
            self.buffer.extend_from_slice(&bytes);
        }
        let remainder = self.buffer.split_off(self.buffer.len().min(CHUNK_BYTES));
        Ok(mem::replace(&mut self.buffer, remainder))
    }
}

async fn read_with_timeout<T>(
    read: impl Future<Output = Result<T, MultipartError>>,
) -> ApiResult<T> {
    let (status, message) = match timeout(STALL_TIMEOUT, read).await {
        Ok(Ok(value)) => return Ok(value),
        Ok(Err(error)) => (error.status(), error.body_text()),
        Err(_) => (
            StatusCode::REQUEST_TIMEOUT,
            format!("request body stalled for {STALL_TIMEOUT:?}"),
        ),
    };
    Err(ApiError::Rejected { status, message })
}
