//! Groups keywords of which any one is enough, as in "AWS, Azure or GCP".

use std::{cmp::Reverse, rc::Rc, sync::LazyLock};

use regex::Regex;

use super::keywords::Keyword;
use crate::cv::analysis::MAX_NAME_CHARACTERS;

/// Short list items that are not keywords.
const OTHER_ITEMS: &str = r"(?:, [^, ]+(?: [^, ]+)?){0,4}";

/// Allows a noun and an article, as in "a CSCS card or an SMSTS".
static OR_SEPARATOR: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(&format!(
        r"^(?: [a-z]+)?{OTHER_ITEMS},? \(?(?:and ?/ ?)?(?:or|OR) (?:(?:an?|the|in|of|with) )?$"
    ))
    .expect("valid regex")
});
static COMMA_SEPARATOR: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(&format!("^{OTHER_ITEMS}, $")).expect("valid regex"));

/// One or more keywords that form one criterion.
pub struct Alternatives<'a> {
    pub keywords: &'a [Keyword<'a>],
}

impl Alternatives<'_> {
    pub fn get_name(&self) -> String {
        let names: Vec<_> = self.keywords.iter().map(Keyword::get_name).collect();
        let name = match names.split_last() {
            Some((last, others @ [_, ..])) => format!("{} or {last}", others.join(", ")),
            _ => names.concat(),
        };
        name.chars().take(MAX_NAME_CHARACTERS).collect()
    }

    pub fn get_most_important(&self) -> &Keyword<'_> {
        self.keywords
            .iter()
            .min_by_key(|keyword| Reverse(keyword.get_weight()))
            .expect("keywords is not empty")
    }
}

/// `keywords` must be in the order of their advert.
pub fn group_alternatives<'a>(mut keywords: &'a [Keyword<'a>]) -> Vec<Alternatives<'a>> {
    let mut groups = Vec::new();
    while !keywords.is_empty() {
        let (preceding, last_group) = keywords.split_at(find_last_group_start(keywords));
        groups.push(Alternatives {
            keywords: last_group,
        });
        keywords = preceding;
    }
    groups.reverse();
    groups
}

/// Reads backwards, because a comma means "or" only in a list that ends with "or".
fn find_last_group_start(keywords: &[Keyword]) -> usize {
    let separator_count = keywords
        .windows(2)
        .rev()
        .map_while(|pair| find_separator(&pair[0], &pair[1]))
        .enumerate()
        .take_while(|&(index, separator)| {
            OR_SEPARATOR.is_match(separator) || (index > 0 && COMMA_SEPARATOR.is_match(separator))
        })
        .count();
    keywords.len() - 1 - separator_count
}

fn find_separator<'a>(left: &'a Keyword, right: &Keyword) -> Option<&'a str> {
    Rc::ptr_eq(&left.sentence, &right.sentence)
        .then(|| &left.sentence[left.byte_range.end..right.byte_range.start])
}
