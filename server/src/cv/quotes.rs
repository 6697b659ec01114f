//! Tests whether a document contains a sequence of words, whatever their case, punctuation and line breaks.

pub struct QuotableText {
    words: String,
}

impl QuotableText {
    pub fn new(text: &str) -> Self {
        Self {
            words: normalize_words(text),
        }
    }

    pub fn contains_quote(&self, quote: &str) -> bool {
        self.words.contains(&normalize_words(quote))
    }
}

/// Returns lower-case words between single spaces, so that a quote matches only whole words and an empty one matches none.
fn normalize_words(text: &str) -> String {
    let words: Vec<_> = text
        .split(|character: char| !character.is_alphanumeric() && !"+#".contains(character))
        .filter(|word| !word.is_empty())
        .collect();
    format!(" {} ", words.join(" ").to_lowercase())
}
