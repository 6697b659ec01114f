use std::sync::{LazyLock, OnceLock};

use anyhow::{Context, bail};
use regex::Regex;
use time::{Date, Month, macros::format_description};

const YEAR_LAST_PATTERN: &str = r"([0-9]{1,2})[-/.]([0-9]{1,2})[-/.]([0-9]{4}|[0-9]{2})\b";

#[derive(Clone, Copy, PartialEq)]
enum DateOrder {
    DayFirst,
    MonthFirst,
}

/// Reads the dates of one file. Its unambiguous dates decide how one like 01/02/2027 is read.
pub struct DateParser<'a> {
    file_text: &'a str,
    file_order: OnceLock<Option<DateOrder>>,
}

pub fn parse_iso_date(text: &str) -> Result<Date, time::error::Parse> {
    Date::parse(text, format_description!("[year]-[month]-[day]"))
}

impl<'a> DateParser<'a> {
    pub fn new(file_text: &'a str) -> Self {
        Self {
            file_text,
            file_order: OnceLock::new(),
        }
    }

    /// Ignores a weekday before the date and a time after it.
    pub fn parse_date(&self, cell: &str) -> anyhow::Result<Date> {
        static PART: LazyLock<Regex> = LazyLock::new(|| {
            Regex::new(r"(?i)[0-9]+|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec").unwrap()
        });
        let parts: Vec<_> = PART.find_iter(cell).map(|part| part.as_str()).collect();
        let date = match parts[..] {
            [year, month, day, ..] if year.len() == 4 => build_date(year, month, day),
            [day, month, year, ..] if find_month_by_name(month).is_some() => {
                build_date(year, month, day)
            }
            [month, day, year, ..] if find_month_by_name(month).is_some() => {
                build_date(year, month, day)
            }
            [first, second, year, ..] if first == second => build_date(year, first, second),
            [first, second, year, ..] => match infer_order(first, second)
                .or_else(|| self.get_file_order())
            {
                Some(DateOrder::DayFirst) => build_date(year, second, first),
                Some(DateOrder::MonthFirst) => build_date(year, first, second),
                None => bail!("{cell:?} could be day-first or month-first: write it as YYYY-MM-DD"),
            },
            _ => None,
        };
        date.with_context(|| format!("{cell:?} is not a date: write it as YYYY-MM-DD"))
    }

    /// Returns `None` if the file's dates show neither order, or both.
    fn get_file_order(&self) -> Option<DateOrder> {
        *self.file_order.get_or_init(|| {
            let date_cell =
                Regex::new(&format!(r#"(?m)(?:^|[,;|\t]) ?"?{YEAR_LAST_PATTERN}"#)).unwrap();
            let mut orders = date_cell
                .captures_iter(self.file_text)
                .filter_map(|parts| infer_order(&parts[1], &parts[2]));
            orders
                .next()
                .filter(|&order| orders.all(|other| other == order))
        })
    }
}

fn infer_order(first: &str, second: &str) -> Option<DateOrder> {
    match (first.parse::<u8>().ok()?, second.parse::<u8>().ok()?) {
        (13.., _) => Some(DateOrder::DayFirst),
        (_, 13..) => Some(DateOrder::MonthFirst),
        _ => None,
    }
}

fn find_month_by_name(abbreviation: &str) -> Option<Month> {
    (0..12)
        .map(|offset| Month::January.nth_next(offset))
        .find(|month| month.to_string()[..3].eq_ignore_ascii_case(abbreviation))
}

fn build_date(year: &str, month: &str, day: &str) -> Option<Date> {
    let full_year = match year.parse().ok()? {
        short_year @ 0..100 => 2000 + short_year,
        full_year @ 2000..2100 => full_year,
        _ => return None,
    };
    let month = find_month_by_name(month).or_else(|| month.parse::<u8>().ok()?.try_into().ok())?;
    Date::from_calendar_date(full_year, month, day.parse().ok()?).ok()
}

#[cfg(test)]
mod tests {
    use time::macros::date;

    use super::DateParser;

    #[test]
    fn reads_dates_as_spreadsheets_write_them() {
        for cell in [
            "2026-11-27",
            "2026-11-27T09:30:00Z",
            "27/11/2026",
            "11/27/26 09:30",
            "27-Nov-26",
            "Friday, November 27th, 2026",
        ] {
            assert_eq!(
                DateParser::new("").parse_date(cell).unwrap(),
                date!(2026 - 11 - 27),
                "{cell}"
            );
        }
    }

    #[test]
    fn other_dates_in_the_file_resolve_an_ambiguous_date() {
        let parse_in_file =
            |file_text| DateParser::new(file_text).parse_date("01/02/2027").unwrap();

        assert_eq!(parse_in_file("a,27/11/2026"), date!(2027 - 02 - 01));
        assert_eq!(parse_in_file("a,11/27/2026"), date!(2027 - 01 - 02));
    }

    #[test]
    fn ambiguous_date_is_refused_without_consistent_evidence() {
        for file_text in ["a,03/04/2027", "a,27/11/2026\nb,11/27/2026"] {
            let error = DateParser::new(file_text)
                .parse_date("01/02/2027")
                .unwrap_err();

            assert!(error.to_string().contains("day-first or month-first"));
        }
    }
}
