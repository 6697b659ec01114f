//! Parsers for the kinds of cell that several files share.

use std::sync::LazyLock;

use anyhow::{Context, bail, ensure};
use regex::Regex;
use unicode_normalization::UnicodeNormalization;

const ZERO_WIDTH_CHARACTERS: [char; 3] = ['\u{ad}', '\u{200b}', '\u{feff}'];
const MAX_NAME_LENGTH: usize = 200;

/// Makes texts that look the same equal: one space between words, composed accents, no invisible characters.
pub fn normalize_line(text: &str) -> String {
    let line = text.split_whitespace().collect::<Vec<_>>().join(" ");
    if line.is_ascii() {
        return line;
    }
    line.nfc()
        .filter(|character| !ZERO_WIDTH_CHARACTERS.contains(character))
        .collect()
}

pub fn limit_length(text: &str, max_length: usize) -> anyhow::Result<String> {
    let length = text.chars().count();
    ensure!(
        length <= max_length,
        "length {length} exceeds the limit of {max_length} characters"
    );
    Ok(text.to_owned())
}

pub fn parse_name(cell: &str) -> anyhow::Result<String> {
    limit_length(&normalize_line(cell), MAX_NAME_LENGTH)
}

/// Makes `LONDON,` and `london` both `London`.
pub fn parse_city(cell: &str) -> anyhow::Result<String> {
    let city = parse_name(cell.trim_matches([',', '.', ':', ';', ' ']))?;
    let is_mixed_case = city.starts_with(char::is_uppercase) && city.contains(char::is_lowercase);
    if is_mixed_case {
        return Ok(city);
    }
    Ok(city
        .to_lowercase()
        .split_inclusive([' ', '-'])
        .map(capitalize_word)
        .collect())
}

fn capitalize_word(word: &str) -> String {
    let mut characters = word.chars();
    characters
        .next()
        .into_iter()
        .flat_map(char::to_uppercase)
        .chain(characters)
        .collect()
}

pub fn parse_boolean(cell: &str) -> anyhow::Result<bool> {
    match cell.to_lowercase().as_str() {
        "yes" | "y" | "true" | "1" | "x" => Ok(true),
        "no" | "n" | "false" | "0" => Ok(false),
        _ => bail!("{cell:?} is not Yes or No"),
    }
}

pub fn parse_occupation_code(cell: &str) -> anyhow::Result<String> {
    parse_integer(cell)
        .filter(|code| (1000..=9999).contains(code))
        .map(|code| code.to_string())
        .with_context(|| format!("{cell:?} is not a four-digit occupation code"))
}

pub fn parse_annual_pounds(cell: &str) -> anyhow::Result<i32> {
    parse_integer(cell.trim_start_matches('£').trim_start())
        .filter(|amount| is_annual_amount(*amount))
        .with_context(|| format!("{cell:?} is not an annual amount in pounds, such as 41700"))
}

/// Hourly and daily rates fall below this range.
pub fn is_annual_amount(pounds: i32) -> bool {
    (1_000..10_000_000).contains(&pounds)
}

/// Reads `41700`, `41,700.00` or `41 700,00`, and drops the pence. `41.700` is ambiguous and gives `None`.
pub fn parse_integer(text: &str) -> Option<i32> {
    static NUMBER: LazyLock<Regex> = LazyLock::new(|| {
        Regex::new(r"^([0-9]+|[0-9]{1,3}(?:[,\s][0-9]{3})+)(?:[.,][0-9]{1,2})?$").unwrap()
    });
    let digits: String = NUMBER.captures(text)?[1]
        .chars()
        .filter(char::is_ascii_digit)
        .collect();
    digits.parse().ok()
}
