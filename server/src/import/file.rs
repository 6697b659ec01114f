use std::{fs::File, io::Read, path::Path};

use anyhow::{bail, ensure};
use flate2::read::MultiGzDecoder;
use time::Date;

use super::dates::parse_iso_date;

const MAX_FILE_BYTES: u64 = 512 * 1024 * 1024;

pub fn read_text(path: &Path) -> anyhow::Result<String> {
    let bytes = read_bytes(path)?;
    let (text, _, has_errors) = encoding_rs::UTF_8.decode(&bytes);
    if has_errors || text.contains('\0') {
        let line = 1 + text
            .lines()
            .take_while(|line| !line.contains(['\0', char::REPLACEMENT_CHARACTER]))
            .count();
        bail!("line {line} is not UTF-8 text: save the file as \"CSV UTF-8\"");
    }
    Ok(text.replace("\r\n", "\n").replace('\r', "\n"))
}

fn read_bytes(path: &Path) -> anyhow::Result<Vec<u8>> {
    let mut reader: Box<dyn Read> = Box::new(File::open(path)?);
    if path.extension().is_some_and(|extension| extension == "gz") {
        reader = Box::new(MultiGzDecoder::new(reader));
    }
    let mut bytes = Vec::new();
    let byte_count = reader.take(MAX_FILE_BYTES + 1).read_to_end(&mut bytes)?;
    ensure!(
        byte_count as u64 <= MAX_FILE_BYTES,
        "file exceeds MAX_FILE_BYTES {MAX_FILE_BYTES}"
    );
    Ok(bytes)
}

/// The Home Office names its register like `2026-12-24_-_Worker_and_Temporary_Worker.csv`.
pub fn find_date_in_name(path: &Path) -> Option<Date> {
    let name = path.file_name()?.to_str()?;
    (0..name.len())
        .find_map(|start| parse_iso_date(name.get(start..start + "YYYY-MM-DD".len())?).ok())
}
