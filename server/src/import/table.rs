//! Finds the delimiter and header of a CSV file, and reads the rows below it.

use std::collections::HashMap;

use anyhow::{Context, ensure};
use csv::{Reader, ReaderBuilder, StringRecord};
use heck::ToSnakeCase;

use super::{dates::DateParser, row::Row};

const DELIMITERS: [u8; 4] = [b',', b';', b'\t', b'|'];
const MAX_ROWS_ABOVE_HEADER: usize = 50;

/// The headings that a column can have, in snake_case. Messages use the first.
pub type Column = &'static [&'static str];

pub struct Table<'a> {
    text: &'a str,
    header: Header,
    pub date_parser: DateParser<'a>,
}

struct Header {
    delimiter: u8,
    record_index: usize,
    record: StringRecord,
    indexes_by_heading: HashMap<String, Vec<usize>>,
}

impl<'a> Table<'a> {
    /// The header is the first row that has all of `required_columns`.
    pub fn new(text: &'a str, required_columns: &[Column]) -> anyhow::Result<Self> {
        let header = DELIMITERS
            .into_iter()
            .flat_map(|delimiter| list_header_candidates(text, delimiter))
            .min_by_key(|header| header.list_missing_columns(required_columns).len())
            .context("file is empty")?;
        let missing_columns = header.list_missing_columns(required_columns);
        ensure!(
            missing_columns.is_empty(),
            "header lacks the columns {missing_columns:?}"
        );
        Ok(Self {
            text,
            header,
            date_parser: DateParser::new(text),
        })
    }

    pub fn column_count(&self) -> usize {
        self.header.record.len()
    }

    pub fn find_column_indexes(&self, column: Column) -> &[usize] {
        self.header.find_column_indexes(column)
    }

    /// Skips blank rows and repeats of the header.
    pub fn visit_rows(&self, mut visit_row: impl FnMut(Row)) -> anyhow::Result<()> {
        let mut reader = create_reader(self.text, self.header.delimiter);
        reader.records().nth(self.header.record_index).transpose()?;
        let mut record = StringRecord::new();
        while reader.read_record(&mut record)? {
            let start = record.position().context("record has no position")?;
            let padded_text = &self.text[start.byte() as usize..reader.position().byte() as usize];
            // A record's position is that of the empty lines above it.
            let empty_line_count = padded_text
                .bytes()
                .take_while(|&byte| byte == b'\n')
                .count();
            let line = start.line() + empty_line_count as u64;
            ensure!(
                !has_unclosed_quote(padded_text.trim()),
                "line {line} opens a quotation mark that is never closed"
            );

            let is_blank = record.iter().all(|cell| cell.trim().is_empty());
            if !is_blank && record != self.header.record {
                visit_row(Row {
                    table: self,
                    record: &record,
                    line,
                });
            }
        }
        Ok(())
    }
}

impl Header {
    fn new(delimiter: u8, record_index: usize, record: StringRecord) -> Self {
        let mut indexes_by_heading: HashMap<_, Vec<_>> = HashMap::new();
        for (index, heading) in record.iter().enumerate() {
            indexes_by_heading
                .entry(heading.to_snake_case())
                .or_default()
                .push(index);
        }
        Self {
            delimiter,
            record_index,
            record,
            indexes_by_heading,
        }
    }

    fn find_column_indexes(&self, column: Column) -> &[usize] {
        column
            .iter()
            .find_map(|&heading| self.indexes_by_heading.get(heading))
            .map_or(&[], Vec::as_slice)
    }

    fn list_missing_columns(&self, columns: &[Column]) -> Vec<&'static str> {
        columns
            .iter()
            .filter(|column| self.find_column_indexes(column).is_empty())
            .map(|column| column[0])
            .collect()
    }
}

fn create_reader(text: &str, delimiter: u8) -> Reader<&[u8]> {
    ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes())
}

fn list_header_candidates(text: &str, delimiter: u8) -> impl Iterator<Item = Header> {
    create_reader(text, delimiter)
        .into_records()
        .take(MAX_ROWS_ABOVE_HEADER + 1)
        .map_while(Result::ok)
        .enumerate()
        .map(move |(index, record)| Header::new(delimiter, index, record))
}

/// An unclosed quotation mark makes the parser read the following rows as part of one cell.
fn has_unclosed_quote(record_text: &str) -> bool {
    record_text.contains('\n') && record_text.matches('"').count() % 2 == 1
}
