use std::{ops::Range, sync::LazyLock};

use regex::Regex;
use rust_stemmers::{Algorithm, Stemmer};
use unicode_normalization::{UnicodeNormalization, char::is_combining_mark};

/// `.NET`, a word with an optional `++` or `#`, or a punctuation mark. A hyphen separates like a space.
static TOKEN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"\.(?:NET|Net)(?-u:\b)|\w+(?:['’]\w+)?(?:\+\+|#)?|[^\s\-‐‑]").expect("valid regex")
});

pub struct Token<'a> {
    pub text: &'a str,
    /// `text` without the differences of case, accent, plural and -ize spelling.
    pub key: String,
    pub byte_range: Range<usize>,
}

impl Token<'_> {
    pub fn is_any_of(&self, words: &[&str]) -> bool {
        words
            .iter()
            .any(|word| self.text.eq_ignore_ascii_case(word))
    }

    pub fn is_capitalized(&self) -> bool {
        self.text.starts_with(char::is_uppercase)
    }

    pub fn to_stem(&self) -> String {
        Stemmer::create(Algorithm::English)
            .stem(&self.key)
            .into_owned()
    }
}

pub fn split_tokens(text: &str) -> Vec<Token<'_>> {
    TOKEN
        .find_iter(text)
        .map(|found| Token {
            text: found.as_str(),
            key: normalize_word(found.as_str()),
            byte_range: found.range(),
        })
        .collect()
}

/// Weaker than stemming, which would equate "hospitality" with "hospital".
pub fn normalize_word(word: &str) -> String {
    if word == "&" {
        return "and".to_owned();
    }
    let unaccented: String = word
        .nfkd()
        .filter(|&character| !is_combining_mark(character))
        .collect();
    let key = unaccented
        .to_lowercase()
        .replace('’', "'")
        .replace("iz", "is")
        .replace("yz", "ys");
    if key.len() <= 3 || key.ends_with("ss") {
        key
    } else if let Some(stem) = key.strip_suffix("ies") {
        format!("{stem}y")
    } else {
        key.trim_end_matches('s').trim_end_matches('\'').to_owned()
    }
}
