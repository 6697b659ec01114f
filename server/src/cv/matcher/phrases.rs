//! Finds an advert's own key phrases: runs of content words in a clause that asks for an ability or names a duty.

use std::{collections::HashSet, sync::LazyLock};

use super::tokens::{Token, normalize_word, split_tokens};

const MAX_PHRASE_WORD_COUNT: usize = 5;
const REQUEST_WORDS: &[&str] = &[
    "candidate",
    "looking",
    "need",
    "require",
    "seek",
    "seeking",
    "someone",
];

type WordSet = LazyLock<HashSet<String>>;

static STOP_WORDS: WordSet = LazyLock::new(|| parse_words(include_str!("words/stop_words.txt")));
static CUE_WORDS: WordSet = LazyLock::new(|| parse_words(include_str!("words/cue_words.txt")));
static OCCUPATIONS: WordSet = LazyLock::new(|| parse_words(include_str!("words/occupations.txt")));
/// Stop words that complete a verb's object, as in "build batch jobs".
static GENERIC_NOUNS: WordSet =
    LazyLock::new(|| parse_words(include_str!("words/generic_nouns.txt")));
static DUTY_VERBS: WordSet = LazyLock::new(|| parse_words(include_str!("words/duty_verbs.txt")));
static DUTY_STEMS: WordSet = LazyLock::new(|| {
    DUTY_VERBS
        .iter()
        .flat_map(|verb| split_tokens(verb))
        .map(|token| token.to_stem())
        .collect()
});

fn parse_words(text: &str) -> HashSet<String> {
    text.split_whitespace().map(normalize_word).collect()
}

fn is_cue(token: &Token) -> bool {
    CUE_WORDS.contains(&token.key)
}

fn is_content_word(token: &Token) -> bool {
    token.text.len() > 1
        && token.text.starts_with(char::is_alphabetic)
        && !STOP_WORDS.contains(&token.key)
        && !is_cue(token)
}

/// Accepts "manage" and "managing" where a verb can stand, which excludes "a leading firm".
fn is_duty_verb(token: &Token, previous: Option<&Token>) -> bool {
    let is_verb_form = DUTY_VERBS.contains(&token.key)
        || (token.key.ends_with("ing") && DUTY_STEMS.contains(&token.to_stem()));
    is_verb_form && !previous.is_some_and(|previous| previous.is_any_of(&["a", "an", "the", "our"]))
}

pub fn find_key_phrases<'a>(sentence: &'a [Token<'a>]) -> Vec<&'a [Token<'a>]> {
    if describes_employer(sentence) {
        return Vec::new();
    }
    let mut phrases = Vec::new();
    let mut follows_cue = false;
    let mut follows_duty_verb = false;
    let mut start = 0;
    for run in sentence.chunk_by(|left, right| is_content_word(left) && is_content_word(right)) {
        let (preceding, following) = (&sentence[..start], &sentence[start + run.len()..]);
        let next = following.first();
        let starts_with_verb = is_duty_verb(&run[0], preceding.last());
        follows_cue |= is_cue(&run[0]);
        follows_duty_verb |= starts_with_verb;
        let is_requested = match run {
            // One word is too vague, unless it is a name or the very subject of the cue.
            [word] => {
                let is_subject = ends_with_cue(preceding) && !starts_with_shared_noun(following);
                (follows_cue && !starts_with_verb && (word.is_capitalized() || is_subject))
                    || next.is_some_and(|next| next.key == "skill")
            }
            [_, _] if starts_with_verb && starts_with_shared_noun(following) => false,
            _ => follows_cue || follows_duty_verb || next.is_some_and(is_cue),
        };
        if is_requested && is_skill_like(run) {
            let precedes_generic_noun = next.is_some_and(|next| GENERIC_NOUNS.contains(&next.key));
            phrases.push(match run.len() {
                2 if starts_with_verb && precedes_generic_noun => &sentence[start + 1..start + 3],
                3.. if starts_with_verb => &run[1..],
                _ => run,
            });
        }
        start += run.len();
    }
    phrases
}

/// Detects "We are passionate about data" and "Acme is a leading firm".
fn describes_employer(sentence: &[Token]) -> bool {
    let has_employer_subject = sentence
        .first()
        .is_some_and(|word| ["we", "we're", "our"].contains(&word.key.as_str()))
        || sentence
            .windows(3)
            .take_while(|words| words[0].is_capitalized() && !is_cue(&words[0]))
            .any(|words| words[1].text == "is" && words[2].is_any_of(&["a", "an", "the", "one"]));
    has_employer_subject
        && !sentence
            .iter()
            .any(|word| word.key.starts_with("you") || word.is_any_of(REQUEST_WORDS))
}

/// Detects the rest of "batch and streaming pipelines", whose first word only modifies the last.
fn starts_with_shared_noun(following: &[Token]) -> bool {
    matches!(following, [conjunction, modifier, noun, ..]
        if conjunction.is_any_of(&["and", "&", "/"])
            && is_content_word(modifier)
            && is_content_word(noun)
            && !is_duty_verb(modifier, None))
}

fn ends_with_cue(tokens: &[Token]) -> bool {
    matches!(tokens, [.., cue, preposition] if is_cue(cue) && preposition.is_any_of(&["of", "in", "with"]))
}

fn is_skill_like(run: &[Token]) -> bool {
    // "Help clinicians answer questions" describes what other people do.
    let is_outcome = run[0].is_any_of(&["help", "helping"]);
    let is_possessive = ["'s", "’s"]
        .iter()
        .any(|suffix| run[run.len() - 1].text.ends_with(suffix));
    is_content_word(&run[0])
        && run.len() <= MAX_PHRASE_WORD_COUNT
        && !(is_outcome || is_possessive || is_job_title(run))
}

pub fn is_job_title(words: &[Token]) -> bool {
    words
        .last()
        .is_some_and(|word| OCCUPATIONS.contains(&word.key))
}
