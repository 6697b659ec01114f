//! Splits an advert into the sentences that can ask something of a candidate.

use std::sync::LazyLock;

use regex::Regex;
use unicode_segmentation::UnicodeSegmentation;

use crate::cv::{
    analysis::Importance,
    lines::{BULLET, unwrap_lines},
};

const MAX_HEADING_WORD_COUNT: usize = 6;

fn compile_alternatives(alternatives: &str) -> Regex {
    Regex::new(&format!(r"(?i)(?-u:\b)(?:{alternatives})(?-u:\b)")).expect("valid regex")
}

static DESIRABLE: LazyLock<Regex> = LazyLock::new(|| {
    compile_alternatives(
        "desirable|desired|preferred|preferabl[ey]|ideally|nice.to.haves?|advantage(?:ous)?|beneficial|a plus|a bonus|bonus points|not essential|but not required",
    )
});
static ESSENTIAL: LazyLock<Regex> = LazyLock::new(|| {
    compile_alternatives(
        "essential|must|required|requirements|mandatory|vital|you(?: will|.ll)? need",
    )
});
static NEUTRAL_HEADING: LazyLock<Regex> = LazyLock::new(|| {
    compile_alternatives(
        "responsibilities|duties|(?:the|this|your) (?:role|job)|about you|looking for|person specification|job description|what you(?: will|.ll)? (?:do|be doing|bring)|^(?:key )?(?:skills|experience|qualifications)(?: and [a-z]+)?$",
    )
});
static EMPLOYER_HEADING: LazyLock<Regex> = LazyLock::new(|| {
    compile_alternatives(
        "benefits$|perks|you(?: will|.ll)? (?:get|receive)|in it for you|we offer|in return|about us|who we are|why join|how to apply|equal opportunities",
    )
});
static NON_REQUIREMENT: LazyLock<Regex> = LazyLock::new(|| {
    compile_alternatives(
        "per annum|competitive salary|annual leave|days.? holiday|pension scheme|we offer|closing date|equal opportunit(?:y|ies) employer|apply (?:now|today|online)|your cv|visa sponsorship|no (?:[a-z]+ ){0,2}(?:experience|knowledge)|(?:is|are) not (?:required|needed|necessary)",
    )
});
static CONTRAST: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?i);|,? (?:but|while|although) |[ (](?:ideally|preferably) ")
        .expect("valid regex")
});

pub struct Sentence {
    pub text: String,
    section_importance: Importance,
}

impl Sentence {
    /// Returns the byte offset and importance of each clause, as in "Java is essential, ideally with Kafka".
    pub fn classify_clauses(&self) -> Vec<(usize, Importance)> {
        let mut offsets = vec![0];
        offsets.extend(CONTRAST.find_iter(&self.text).map(|found| found.start()));
        offsets.push(self.text.len());
        offsets
            .windows(2)
            .map(|bounds| {
                let importance = detect_importance(&self.text[bounds[0]..bounds[1]]);
                (bounds[0], importance.unwrap_or(self.section_importance))
            })
            .collect()
    }
}

enum Section {
    Criteria(Importance),
    AboutEmployer,
}

pub fn split_sentences(advert_text: &str) -> Vec<Sentence> {
    let mut section = Section::Criteria(Importance::Unspecified);
    let mut sentences = Vec::new();
    for line in unwrap_lines(advert_text) {
        section = parse_heading(&line).unwrap_or(section);
        for text in line.trim_start_matches(BULLET).unicode_sentences() {
            let section_importance = match section {
                Section::Criteria(importance) => Some(importance),
                Section::AboutEmployer => detect_importance(text),
            };
            if let Some(section_importance) = section_importance
                && !NON_REQUIREMENT.is_match(text)
            {
                sentences.push(Sentence {
                    text: text.trim().to_owned(),
                    section_importance,
                });
            }
        }
    }
    sentences
}

fn parse_heading(line: &str) -> Option<Section> {
    let label = line.split(':').next()?;
    let is_statement = label.ends_with('.') || label.contains(" is ");
    if line.starts_with(BULLET) || is_statement || label.split(' ').count() > MAX_HEADING_WORD_COUNT
    {
        None
    } else if EMPLOYER_HEADING.is_match(label) {
        Some(Section::AboutEmployer)
    } else {
        detect_importance(label)
            .or_else(|| {
                NEUTRAL_HEADING
                    .is_match(label)
                    .then_some(Importance::Unspecified)
            })
            .map(Section::Criteria)
    }
}

fn detect_importance(text: &str) -> Option<Importance> {
    if DESIRABLE.is_match(text) {
        Some(Importance::Desirable)
    } else {
        ESSENTIAL.is_match(text).then_some(Importance::Essential)
    }
}
