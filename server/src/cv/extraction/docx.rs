use std::io::{Cursor, ErrorKind, Read, read_to_string};

use quick_xml::{Reader, escape::unescape, events::Event};
use zip::ZipArchive;

use super::{ExtractedText, ExtractionError};
use crate::cv::lines::BULLET;

const MAX_PART_BYTES: u64 = 20 * 1024 * 1024;
const BODY_PREFIX: &str = "word/document";
/// In reading order. Templates often put the name and a sidebar in the page header.
const PART_PREFIXES: [&str; 3] = ["word/header", BODY_PREFIX, "word/footer"];

pub(super) fn read_docx(bytes: &[u8]) -> Result<ExtractedText, ExtractionError> {
    let mut archive = ZipArchive::new(Cursor::new(bytes)).map_err(|_| ExtractionError::Corrupt)?;
    let mut part_texts = Vec::new();
    for prefix in PART_PREFIXES {
        let parts = read_parts(&mut archive, prefix)?;
        if prefix == BODY_PREFIX && parts.is_empty() {
            return Err(ExtractionError::UnsupportedType);
        }
        for xml in parts {
            let text = parse_part(&xml).map_err(|_| ExtractionError::Corrupt)?;
            // First, odd and even pages can each have a copy of one header.
            if !part_texts.contains(&text) {
                part_texts.push(text);
            }
        }
    }
    Ok(ExtractedText {
        text: part_texts.join("\n"),
        page_count: None,
    })
}

fn read_parts(
    archive: &mut ZipArchive<Cursor<&[u8]>>,
    prefix: &str,
) -> Result<Vec<String>, ExtractionError> {
    let mut parts = Vec::new();
    for index in 0..archive.len() {
        let entry = archive
            .by_index(index)
            .map_err(|_| ExtractionError::Corrupt)?;
        if !entry.name_raw().starts_with(prefix.as_bytes()) {
            continue;
        }
        if entry.size() > MAX_PART_BYTES {
            return Err(ExtractionError::ResourceLimit);
        }
        let xml =
            read_to_string(entry.take(MAX_PART_BYTES)).map_err(|error| match error.kind() {
                ErrorKind::OutOfMemory => ExtractionError::ResourceLimit,
                _ => ExtractionError::Corrupt,
            })?;
        parts.push(xml);
    }
    Ok(parts)
}

/// Returns a line for each paragraph, including those in tables and text boxes.
fn parse_part(xml: &str) -> quick_xml::Result<String> {
    let mut reader = Reader::from_str(xml);
    reader.config_mut().expand_empty_elements = true;
    let mut text = String::new();
    loop {
        match reader.read_event()? {
            Event::Start(element) => match element.local_name().into_inner() {
                "t" => text.push_str(&unescape(&reader.read_text(element.name())?)?),
                "p" | "br" | "cr" => text.push('\n'),
                "tab" | "ptab" => text.push(' '),
                "noBreakHyphen" => text.push('-'),
                "numPr" => text.push_str(BULLET),
                // The second copy of a text box, tracked changes, and definitions of tab stops.
                "Fallback" | "moveFrom" | "pPrChange" | "tabs" => {
                    reader.read_to_end(element.name())?;
                }
                _ => {}
            },
            Event::End(element) if element.local_name().into_inner() == "p" => text.push('\n'),
            Event::Eof => break,
            _ => {}
        }
    }
    let lines = text
        .lines()
        .map(str::trim)
        .filter(|line| !line.is_empty() && *line != BULLET.trim());
    Ok(lines.collect::<Vec<_>>().join("\n"))
}
