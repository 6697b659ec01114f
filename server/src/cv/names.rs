//! Finds names of employers, places, job titles and qualifications by their capital letters.

use std::ops::Range;

use unicode_segmentation::UnicodeSegmentation;

use super::{
    draft::find_standard_heading,
    matcher::{Token, split_tokens},
};

/// These claim a rank or credential in lower case too.
const RANK_WORDS: &[&str] = &[
    "certified",
    "chartered",
    "chief",
    "consultant",
    "deputy",
    "director",
    "head",
    "licensed",
    "manager",
    "principal",
    "qualified",
    "registered",
    "senior",
    "supervisor",
];
const CAPITALIZED_NON_NAMES: &[&str] = &["i", "i'm", "i've", "present", "current", "date", "now"];

/// Returns the byte range of each name in `line`, except those that lie wholly in `excluded_ranges`.
pub fn find_names(line: &str, excluded_ranges: &[Range<usize>]) -> Vec<Range<usize>> {
    if find_standard_heading(line.trim()).is_some() {
        return Vec::new();
    }
    let mut excluded_bytes = vec![false; line.len()];
    for range in excluded_ranges {
        excluded_bytes[range.clone()].fill(true);
    }

    let mut names = Vec::new();
    for (offset, sentence) in line.split_sentence_bound_indices() {
        let tokens = split_tokens(sentence);
        let words: Vec<_> = (0..tokens.len())
            .filter(|&index| is_name_word(&tokens, index) || is_connector(&tokens, index))
            .map(|index| {
                offset + tokens[index].byte_range.start..offset + tokens[index].byte_range.end
            })
            .collect();
        names.extend(
            words
                .chunk_by(|left, right| right.start == left.end + 1)
                .filter(|run| run.iter().any(|word| !excluded_bytes[word.start]))
                .map(|run| run[0].start..run[run.len() - 1].end),
        );
    }
    names
}

fn is_name_word(sentence: &[Token], index: usize) -> bool {
    let token = &sentence[index];
    let follows_word = || sentence[..index].iter().rev().any(is_word);
    token.is_any_of(RANK_WORDS)
        || (token.is_capitalized()
            && !CAPITALIZED_NON_NAMES.contains(&token.key.as_str())
            && (follows_word() || (index == 0 && starts_with_name(sentence))))
}

/// Every first word has a capital, so it counts only in an entry such as "Matron, Acme" or "Ward Sister at Acme".
fn starts_with_name(sentence: &[Token]) -> bool {
    match sentence {
        [.., last] if last.text == "." => false,
        [_, preposition, next, ..] if preposition.is_any_of(&["at", "of"]) => next.is_capitalized(),
        [_, next, ..] => !next.text.starts_with(char::is_lowercase),
        _ => true,
    }
}

/// Detects the middle word of "University of Leeds".
fn is_connector(sentence: &[Token], index: usize) -> bool {
    sentence[index].text == "of"
        && (1..sentence.len() - 1).contains(&index)
        && is_name_word(sentence, index - 1)
        && is_name_word(sentence, index + 1)
}

fn is_word(token: &Token) -> bool {
    token.text.starts_with(char::is_alphanumeric)
}
