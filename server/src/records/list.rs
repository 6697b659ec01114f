use std::fmt;

use serde::{
    Deserialize, Deserializer,
    de::{SeqAccess, Visitor},
};
use serde_json::value::RawValue;

use super::{
    VersionedRecord,
    writer::{MAX_RECORDS_PER_ACCOUNT, validate_record_count},
};
use crate::error::ApiResult;

/// A request's array of records, kept as text. As `Value`s, small items take 100 times their size.
#[derive(Default)]
pub struct RecordList {
    items: Vec<Box<RawValue>>,
    /// Includes the items past `MAX_RECORDS_PER_ACCOUNT`, which are not kept.
    pub item_count: u64,
}

impl RecordList {
    pub fn parse_records(self) -> ApiResult<Vec<VersionedRecord>> {
        validate_record_count(self.item_count)?;
        self.items
            .into_iter()
            .map(|item| VersionedRecord::from_json(item.get()))
            .collect()
    }
}

impl<'de> Deserialize<'de> for RecordList {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        deserializer.deserialize_seq(ListVisitor)
    }
}

struct ListVisitor;

impl<'de> Visitor<'de> for ListVisitor {
    type Value = RecordList;

    fn expecting(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        formatter.write_str("an array of records")
    }

    fn visit_seq<A: SeqAccess<'de>>(self, mut sequence: A) -> Result<RecordList, A::Error> {
        let mut list = RecordList::default();
        while let Some(item) = sequence.next_element::<&RawValue>()? {
            list.item_count += 1;
            if list.item_count <= MAX_RECORDS_PER_ACCOUNT {
                list.items.push(item.to_owned());
            }
        }
        Ok(list)
    }
}
