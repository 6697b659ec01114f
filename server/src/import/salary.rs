//! Reads an annual salary from an advert's free text. Text that allows two readings gives none.

use std::sync::LazyLock;

use regex::Regex;

use super::values::{is_annual_amount, parse_integer};

const NUMBER_PATTERN: &str = r"[0-9]{1,3}(?:,?\s[0-9]{3}\b)?(?:[,.]?[0-9])*k?";

/// A figure or a range. Without a pound sign, a figure counts only at the start of the text.
static AMOUNT: LazyLock<Regex> = LazyLock::new(|| {
    let pattern = format!(
        r"(?:£\s*|^)({NUMBER_PATTERN})(?:\s*(?:[-–—]|and|(?:up |with progression )?to)\s*£?\s*({NUMBER_PATTERN}))?"
    );
    Regex::new(&pattern).unwrap()
});
static SUPPLEMENT_PREFIX: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"\+|\b(?:plus|tlr|allowance|bonus|weighting)").unwrap());
static SALARY_PREFIX: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"actual|salary|pro.?rat").unwrap());
static NON_SALARY_SUFFIX: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^\s*(?:(?:per|a|/)\s*(?:month|week|term|day)\b|monthly|weekly|daily|pcm|p/?[mw]\b|tlr|(?:\w+ )?(?:allowance|bonus)|[$€]|usd|eur)").unwrap()
});

#[derive(Debug, Default, PartialEq)]
pub struct SalaryRange {
    pub min: Option<i32>,
    pub max: Option<i32>,
}

pub fn parse_salary_text(text: &str) -> SalaryRange {
    let text = text.to_lowercase();
    let mut ranges = Vec::new();
    let mut previous_end = 0;
    for captures in AMOUNT.captures_iter(&text) {
        let span = captures.get_match().range();
        let (prefix, suffix) = (&text[previous_end..span.start], &text[span.end..]);
        previous_end = span.end;
        let is_supplement = SUPPLEMENT_PREFIX.is_match(prefix)
            && (ranges.is_empty() || !SALARY_PREFIX.is_match(prefix));
        // A bare four-digit figure is more often a year than a salary.
        let is_bare_year =
            !captures[0].starts_with('£') && captures[1].len() == 4 && !captures[1].ends_with('k');
        if !is_supplement && !is_bare_year && !NON_SALARY_SUFFIX.is_match(suffix) {
            ranges.extend(build_range(
                prefix,
                &captures[1],
                captures.get(2).map(|upper| upper.as_str()),
            ));
        }
    }
    if ranges.len() == 1 {
        ranges.remove(0)
    } else {
        SalaryRange::default()
    }
}

fn build_range(
    prefix: &str,
    first_figure: &str,
    second_figure: Option<&str>,
) -> Option<SalaryRange> {
    let amount = parse_figure(first_figure)?;
    if second_figure.is_none() && prefix.trim_end().ends_with("up to") {
        return Some(SalaryRange {
            min: None,
            max: Some(amount),
        });
    }
    let max = second_figure
        .and_then(parse_figure)
        .filter(|&max| max > amount);
    Some(SalaryRange {
        min: Some(amount),
        max,
    })
}

fn parse_figure(figure: &str) -> Option<i32> {
    let pounds = match figure.strip_suffix('k') {
        Some(thousands) => (thousands.parse::<f64>().ok()? * 1000.0).round() as i32,
        None => parse_integer(&figure.replace(", ", ","))?,
    };
    is_annual_amount(pounds).then_some(pounds)
}

#[cfg(test)]
mod tests {
    use super::{SalaryRange, parse_salary_text};

    #[test]
    fn reads_one_annual_figure_or_range() {
        for (text, min, max) in [
            ("45000", Some(45_000), None),
            ("£39,500.00 Annually (FTE)", Some(39_500), None),
            (
                "Grade 5, points 12 to 17, £31,000 to £33,600",
                Some(31_000),
                Some(33_600),
            ),
            ("Between £45k and £52.5k", Some(45_000), Some(52_500)),
            ("£33,000 - £51,000 + £8,000", Some(33_000), Some(51_000)),
            ("£26,400 (£13.70 per hour)", Some(26_400), None),
            ("£9,000 195 days a year", Some(9_000), None),
            ("Up to £60,000", None, Some(60_000)),
        ] {
            assert_eq!(parse_salary_text(text), SalaryRange { min, max }, "{text}");
        }
    }

    #[test]
    fn other_text_gives_an_unknown_salary() {
        for text in [
            "MPS / UPS",
            "£16.50 Hourly",
            "£1,100 per day",
            "£4,000 per month",
            "Salary: MPS plus TLR of £6,000",
            "2026 pay scale",
            "60000 USD",
            "£45,000 FTE, actual salary £27,000",
            "£45,000 plus benefits. Actual: £27,000",
        ] {
            assert_eq!(parse_salary_text(text), SalaryRange::default(), "{text}");
        }
    }
}
