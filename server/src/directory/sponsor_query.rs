//! Turns a typed company name into `tsquery` text for `sponsors.terms`.

use sqlx::PgConnection;
use strsim::osa_distance;

use super::search::SearchText;

/// A shorter prefix matches too much of the register to be useful.
const MIN_PREFIX_LENGTH: usize = 3;

/// Words that people add to a name which the register spells without them.
const OPTIONAL_WORDS: [&str; 8] = ["and", "the", "uk", "co", "ltd", "plc", "llp", "limited"];

/// Holds at least one word. Words are alphanumeric, so they need no quoting in a `tsquery`.
pub struct SponsorQuery {
    words: Vec<String>,
}

impl SponsorQuery {
    /// The database normalizes `text`, with the functions that normalize the register.
    pub async fn parse_text(
        connection: &mut PgConnection,
        text: &SearchText,
    ) -> sqlx::Result<Option<Self>> {
        let name = sqlx::query_scalar!(
            "SELECT NULLIF(normalize_company_name((split_trading_name($1))[1]), '')",
            text.as_filter()
        )
        .fetch_one(connection)
        .await?;
        Ok(name.map(|name| Self {
            words: name.split(' ').map(str::to_owned).collect(),
        }))
    }

    pub fn words(&self) -> &[String] {
        &self.words
    }

    pub fn has_several_words(&self) -> bool {
        self.words.len() > 1
    }

    pub fn to_company_key(&self) -> String {
        self.words.concat()
    }

    /// Matches names that hold every word, or that start with the same letters however they are spaced.
    pub fn to_literal_tsquery(&self) -> String {
        let terms: Vec<_> = (0..self.words.len())
            .map(|index| self.format_term(index))
            .collect();
        format!(
            "{} | {}",
            terms.join(" & "),
            format_prefix(&self.to_company_key())
        )
    }

    /// Also matches the nearest other spellings of each word, and does not require `OPTIONAL_WORDS`.
    pub async fn build_tolerant_tsquery(
        &self,
        connection: &mut PgConnection,
    ) -> sqlx::Result<String> {
        let mut groups = Vec::new();
        for (index, word) in self.words.iter().enumerate() {
            if index == 0 || !is_optional_word(word) {
                let mut spellings = find_nearest_spellings(connection, word).await?;
                spellings.push(self.format_term(index));
                groups.push(format!("({})", spellings.join(" | ")));
            }
        }
        Ok(groups.join(" & "))
    }

    /// The last word is a prefix, because the user may still be typing it.
    fn format_term(&self, index: usize) -> String {
        let word = &self.words[index];
        if index == self.words.len() - 1 {
            format_prefix(word)
        } else {
            word.clone()
        }
    }
}

fn format_prefix(word: &str) -> String {
    if word.chars().count() < MIN_PREFIX_LENGTH {
        word.to_owned()
    } else {
        format!("{word}:*")
    }
}

fn get_max_edit_distance(word: &str) -> usize {
    match word.chars().count() {
        0..=3 => 0,
        4..=7 => 1,
        _ => 2,
    }
}

fn is_optional_word(word: &str) -> bool {
    let is_unfinished_suffix = word.len() > 1 && "limited".starts_with(word);
    is_unfinished_suffix || OPTIONAL_WORDS.contains(&word) || osa_distance(word, "limited") == 1
}

async fn find_nearest_spellings(
    connection: &mut PgConnection,
    word: &str,
) -> sqlx::Result<Vec<String>> {
    let max_distance = get_max_edit_distance(word);
    if max_distance == 0 {
        return Ok(Vec::new());
    }
    let mut candidates = fetch_spelling_candidates(connection, word, max_distance).await?;
    candidates.retain(|candidate| (1..=max_distance).contains(&osa_distance(word, candidate)));
    let min_distance = candidates
        .iter()
        .map(|candidate| osa_distance(word, candidate))
        .min();
    candidates.retain(|candidate| Some(osa_distance(word, candidate)) == min_distance);
    Ok(candidates)
}

/// One edit leaves either the start or the end of a word intact, and both are indexed.
async fn fetch_spelling_candidates(
    connection: &mut PgConnection,
    word: &str,
    max_distance: usize,
) -> sqlx::Result<Vec<String>> {
    let length = word.chars().count();
    let affix_length = ((length - 1) / 2).min(3);
    let prefix: String = word.chars().take(affix_length).collect();
    let reversed_suffix: String = word.chars().rev().take(affix_length).collect();
    let lengths: Vec<_> = (length - max_distance..=length + max_distance)
        .map(|length| length as i32)
        .collect();
    sqlx::query_scalar!(
        r#"SELECT ARRAY(
               SELECT word FROM sponsor_words WHERE length = ANY($1) AND word LIKE $2 || '%'
               UNION
               SELECT word FROM sponsor_words WHERE length = ANY($1) AND reversed_word LIKE $3 || '%'
           ) AS "words!""#,
        &lengths,
        prefix,
        reversed_suffix,
    )
    .fetch_one(connection)
    .await
}
