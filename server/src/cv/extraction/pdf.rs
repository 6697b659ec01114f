use std::sync::LazyLock;

use pdf_extract::{Document, MediaBox, OutputDev, OutputError, Transform, output_doc};
use regex::Regex;

use super::{ExtractedText, ExtractionError, font_widths::normalize_font_widths};
use crate::cv::lines::unwrap_lines;

/// Wider than the letter spacing of a heading, which pdf-extract's own text output splits into words.
const MIN_WORD_GAP_EM: f64 = 0.16;
const MIN_LINE_GAP_EM: f64 = 0.75;

static PAGE_NUMBER: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"(?m)^ *Page [0-9]+( of [0-9]+)? *$").expect("valid regex"));

/// Reads text in content order, which keeps the columns of a page apart.
pub(super) fn read_pdf(bytes: &[u8]) -> Result<ExtractedText, ExtractionError> {
    // Loading decrypts a file that restricts editing but opens without a password.
    let mut document = Document::load_mem(bytes).map_err(|_| ExtractionError::Corrupt)?;
    if document.is_encrypted() {
        return Err(ExtractionError::Encrypted);
    }
    let page_count = document.get_pages().len();
    if page_count == 0 {
        return Err(ExtractionError::Corrupt);
    }

    normalize_font_widths(&mut document);
    let mut collector = TextCollector::default();
    output_doc(&document, &mut collector).map_err(|_| ExtractionError::Corrupt)?;
    Ok(ExtractedText {
        text: unwrap_lines(&PAGE_NUMBER.replace_all(&collector.text, "")).join("\n"),
        page_count: Some(page_count),
    })
}

/// Infers spaces and line breaks from each glyph's distance to the previous one.
#[derive(Default)]
struct TextCollector {
    text: String,
    previous_end_x: f64,
    previous_y: f64,
    previous_em: f64,
}

type OutputResult = Result<(), OutputError>;

impl OutputDev for TextCollector {
    fn output_character(
        &mut self,
        matrix: &Transform,
        width: f64,
        spacing: f64,
        font_size: f64,
        character: &str,
    ) -> OutputResult {
        let (x, y) = (matrix.m31, matrix.m32);
        let scale = matrix.m11.hypot(matrix.m12);
        let em = font_size * scale;
        let larger_em = em.max(self.previous_em);
        if (y - self.previous_y).abs() > MIN_LINE_GAP_EM * em.min(self.previous_em) {
            self.text.push('\n');
        } else if !(-larger_em..MIN_WORD_GAP_EM * larger_em).contains(&(x - self.previous_end_x)) {
            self.text.push(' ');
        }
        self.text.push_str(character);
        self.previous_end_x = x + width * em + spacing * scale;
        self.previous_y = y;
        self.previous_em = em;
        Ok(())
    }

    fn end_page(&mut self) -> OutputResult {
        self.text.push('\n');
        Ok(())
    }

    fn begin_page(
        &mut self,
        _: u32,
        _: &MediaBox,
        _: Option<(f64, f64, f64, f64)>,
    ) -> OutputResult {
        Ok(())
    }

    fn begin_word(&mut self) -> OutputResult {
        Ok(())
    }

    fn end_word(&mut self) -> OutputResult {
        Ok(())
    }

    fn end_line(&mut self) -> OutputResult {
        Ok(())
    }
}
