use anyhow::{Context, ensure};
use csv::StringRecord;
use time::Date;

use super::table::{Column, Table};

/// What spreadsheets and people write in a cell that has no value.
const BLANK_MARKERS: [&str; 11] = [
    "", "-", "–", "—", "n/a", "#n/a", "na", "nan", "null", "none", r"\N",
];

pub struct Row<'a> {
    pub table: &'a Table<'a>,
    pub record: &'a StringRecord,
    pub line: u64,
}

impl Row<'_> {
    /// Extra cells mean that an unquoted delimiter has moved values into other columns.
    pub fn validate_cell_count(&self) -> anyhow::Result<()> {
        let column_count = self.table.column_count();
        ensure!(
            self.record
                .iter()
                .skip(column_count)
                .all(|cell| cell.trim().is_empty()),
            "row has {} cells but the header has {column_count}: quote values that contain the delimiter",
            self.record.len()
        );
        Ok(())
    }

    pub fn has_column(&self, column: Column) -> bool {
        !self.table.find_column_indexes(column).is_empty()
    }

    /// Returns the trimmed cell, or `None` if it is blank or the file lacks `column`.
    pub fn find_cell(&self, column: Column) -> Option<&str> {
        self.list_cells(column).next()
    }

    pub fn parse_optional<T>(
        &self,
        column: Column,
        parse_cell: impl FnOnce(&str) -> anyhow::Result<T>,
    ) -> anyhow::Result<Option<T>> {
        let mut cells = self.list_cells(column);
        let Some(cell) = cells.next() else {
            return Ok(None);
        };
        ensure!(
            cells.all(|other| other == cell),
            "several columns are headed {}",
            column[0]
        );
        parse_cell(cell).map(Some).context(column[0])
    }

    pub fn parse_required<T>(
        &self,
        column: Column,
        parse_cell: impl FnOnce(&str) -> anyhow::Result<T>,
    ) -> anyhow::Result<T> {
        self.parse_optional(column, parse_cell)?
            .with_context(|| format!("{} is empty", column[0]))
    }

    pub fn parse_date(&self, column: Column) -> anyhow::Result<Option<Date>> {
        self.parse_optional(column, |cell| self.table.date_parser.parse_date(cell))
    }

    fn list_cells(&self, column: Column) -> impl Iterator<Item = &str> {
        self.table
            .find_column_indexes(column)
            .iter()
            .filter_map(|&index| self.record.get(index))
            .map(str::trim)
            .filter(|cell| {
                !BLANK_MARKERS
                    .iter()
                    .any(|marker| marker.eq_ignore_ascii_case(cell))
            })
    }
}
