//! Reads the text of a PDF or DOCX file.

mod docx;
mod font_widths;
mod pdf;
mod process;
mod routes;

use serde::{Deserialize, Serialize};
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

pub use process::{TextExtractor, print_extracted_text};
pub(super) use routes::build_router;

use super::MAX_TEXT_CHARACTERS;
use crate::error::ApiError;

/// A scanner app's watermark or a page number is not a text layer.
const MIN_LETTER_COUNT_PER_PAGE: usize = 40;
/// The container of `.doc` files and of password-protected `.docx` files.
const COMPOUND_FILE_SIGNATURE: &[u8] = b"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1";

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExtractedText {
    text: String,
    /// Null for a DOCX file, which has no fixed pages.
    page_count: Option<usize>,
}

#[derive(Debug, Deserialize, Serialize, thiserror::Error)]
enum ExtractionError {
    #[error("file is neither PDF nor DOCX")]
    UnsupportedType,
    #[error("file has no text layer")]
    NoText,
    #[error("file is encrypted with a password")]
    Encrypted,
    #[error("file cannot be parsed")]
    Corrupt,
    #[error("file exceeds the time, memory or decompression limit of extraction")]
    ResourceLimit,
    #[error("extracted text exceeds the limit of {MAX_TEXT_CHARACTERS} characters")]
    TextTooLong,
}

impl From<ExtractionError> for ApiError {
    fn from(error: ExtractionError) -> Self {
        let code = match error {
            ExtractionError::UnsupportedType => "cv_unsupported_type",
            ExtractionError::NoText => "cv_no_text",
            ExtractionError::Encrypted => "cv_encrypted",
            ExtractionError::Corrupt => "cv_corrupt",
            ExtractionError::ResourceLimit => "cv_too_complex",
            ExtractionError::TextTooLong => "cv_file_too_long",
        };
        Self::Unprocessable {
            code,
            message: error.to_string(),
        }
    }
}

fn parse_document(bytes: &[u8]) -> Result<ExtractedText, ExtractionError> {
    let ExtractedText { text, page_count } = if infer::archive::is_zip(bytes) {
        docx::read_docx(bytes)?
    } else if infer::archive::is_pdf(bytes.trim_ascii_start()) {
        pdf::read_pdf(bytes)?
    } else if is_encrypted_docx(bytes) {
        return Err(ExtractionError::Encrypted);
    } else {
        return Err(ExtractionError::UnsupportedType);
    };

    // NFKC expands ligatures, such as U+FB01 to "fi".
    let text: String = text
        .trim()
        .nfkc()
        .filter(|&character| character == '\n' || !character.is_control())
        .collect();
    let letter_count = text
        .chars()
        .filter(|character| character.is_alphabetic())
        .count();
    if letter_count < MIN_LETTER_COUNT_PER_PAGE * page_count.unwrap_or(1) {
        return Err(ExtractionError::NoText);
    }
    if text.chars().count() > MAX_TEXT_CHARACTERS {
        return Err(ExtractionError::TextTooLong);
    }
    Ok(ExtractedText { text, page_count })
}

fn is_encrypted_docx(bytes: &[u8]) -> bool {
    let stream_name: Vec<u8> = "EncryptedPackage"
        .encode_utf16()
        .flat_map(u16::to_le_bytes)
        .collect();
    bytes.starts_with(COMPOUND_FILE_SIGNATURE)
        && bytes
            .windows(stream_name.len())
            .any(|window| window == stream_name)
}
