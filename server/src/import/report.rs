use std::fmt::{self, Display, Formatter};

#[derive(Debug, Default)]
pub struct ImportReport {
    pub added_count: usize,
    pub changed_count: usize,
    pub removed_count: usize,
    pub unchanged_count: usize,
    /// Rows that describe the same item as an earlier row.
    pub merged_count: usize,
    /// Valid rows that the app has no use for.
    pub skipped_count: usize,
    pub refusals: Vec<Refusal>,
}

#[derive(Debug)]
pub struct Refusal {
    pub line: u64,
    pub cause: String,
}

impl Display for Refusal {
    fn fmt(&self, formatter: &mut Formatter) -> fmt::Result {
        write!(formatter, "line {}: {}", self.line, self.cause)
    }
}

impl Display for ImportReport {
    fn fmt(&self, formatter: &mut Formatter) -> fmt::Result {
        for refusal in &self.refusals {
            writeln!(formatter, "refused {refusal}")?;
        }
        write!(
            formatter,
            "{} added, {} changed, {} removed, {} refused ({} unchanged, {} merged, {} skipped)",
            self.added_count,
            self.changed_count,
            self.removed_count,
            self.refusals.len(),
            self.unchanged_count,
            self.merged_count,
            self.skipped_count,
        )
    }
}
