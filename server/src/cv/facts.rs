//! Finds the numbers, dates, known skills and names of a draft that its source CV does not state.

use std::{collections::HashSet, ops::Range, sync::LazyLock};

use regex::{Captures, Regex};
use serde::Serialize;
use utoipa::ToSchema;

use super::{lines::unwrap_lines, matcher::SkillIndex, names::find_names, quotes::QuotableText};

const MONTHS: [&str; 12] = [
    "jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec",
];
const NUMBER_WORDS: [&str; 20] = [
    "one",
    "two",
    "three",
    "four",
    "five",
    "six",
    "seven",
    "eight",
    "nine",
    "ten",
    "eleven",
    "twelve",
    "thirteen",
    "fourteen",
    "fifteen",
    "sixteen",
    "seventeen",
    "eighteen",
    "nineteen",
    "twenty",
];

static DATE_OR_NUMBER: LazyLock<Regex> = LazyLock::new(|| {
    let number_words = NUMBER_WORDS.join("|");
    Regex::new(&format!(
        r"(?ix)
        \b (?: (?<month_name> jan(?:uary)? | feb(?:ruary)? | mar(?:ch)? | apr(?:il)? | may | june? | july? | aug(?:ust)?
                | sep(?:t|tember)? | oct(?:ober)? | nov(?:ember)? | dec(?:ember)? ) [.,]? \s+
             | (?<month_number> 0?[1-9] | 1[0-2] ) [/.] )?
           (?<year> (?:19|20)[0-9]{{2}} ) \b
        | (?<currency> [£$€] )?
          (?<amount> [0-9]+ (?:,[0-9]{{3}}\b)* (?:[.:][0-9]+)?
            | \b (?: {number_words} | (?:thir|for|fif|six|seven|eigh|nine)ty | (?:dozen|hundred|thousand|million)s? ) \b )
          (?: \+? [\s-]? (?<unit> % | (?: per\s?cent | k | m | bn | million | billion | years? | months? ) \b ) )?"
    ))
    .expect("valid regex")
});

#[derive(Clone, Copy, PartialEq, Eq, Hash, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FactKind {
    Number,
    Date,
    Skill,
    Name,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnsupportedFact {
    kind: FactKind,
    /// The fact as the draft writes it.
    text: String,
    /// Zero-based index of its line in the draft.
    line_index: usize,
}

struct Fact {
    kind: FactKind,
    /// Equal for all spellings of one fact.
    key: String,
    byte_range: Range<usize>,
}

pub fn find_unsupported_facts(
    skills: &SkillIndex,
    source_text: &str,
    draft_text: &str,
) -> Vec<UnsupportedFact> {
    let source_keys = collect_source_keys(skills, source_text);
    let source = QuotableText::new(source_text);
    let mut unsupported_facts = Vec::new();
    for (line_index, line) in draft_text.lines().enumerate() {
        let mut facts = extract_facts(skills, line);
        facts.extend(extract_new_names(line, &facts, &source));
        let mut reported_keys = HashSet::new();
        for Fact {
            kind,
            key,
            byte_range,
        } in facts
        {
            if !source_keys.contains(&key) && reported_keys.insert(key) {
                unsupported_facts.push(UnsupportedFact {
                    kind,
                    text: line[byte_range].to_owned(),
                    line_index,
                });
            }
        }
    }
    unsupported_facts
}

pub fn contains_date(line: &str) -> bool {
    DATE_OR_NUMBER
        .captures_iter(line)
        .any(|captures| captures.name("year").is_some())
}

fn collect_source_keys(skills: &SkillIndex, source_text: &str) -> HashSet<String> {
    let unwrapped_lines = unwrap_lines(source_text);
    let lines = source_text
        .lines()
        .chain(unwrapped_lines.iter().map(String::as_str));
    let mut keys = HashSet::new();
    for fact in lines.flat_map(|line| extract_facts(skills, line)) {
        // "March 2021" also supports "2021".
        if let (FactKind::Date, Some((year, _))) = (fact.kind, fact.key.split_once('-')) {
            keys.insert(year.to_owned());
        }
        // An alias supports the skill's name, and with it any skill that the name mentions.
        if fact.kind == FactKind::Skill {
            keys.extend(
                extract_facts(skills, &fact.key)
                    .into_iter()
                    .map(|implied| implied.key),
            );
        }
        keys.insert(fact.key);
    }
    keys
}

fn extract_facts(skills: &SkillIndex, line: &str) -> Vec<Fact> {
    let claims = skills.find_claims(line).into_iter().map(|mention| Fact {
        kind: FactKind::Skill,
        key: mention.skill.name.clone(),
        byte_range: mention.byte_range,
    });
    let quantities = DATE_OR_NUMBER.captures_iter(line).map(|captures| {
        let (kind, key) = match captures.name("year") {
            Some(_) => (FactKind::Date, build_date_key(&captures)),
            None => (FactKind::Number, build_number_key(&captures)),
        };
        Fact {
            kind,
            key,
            byte_range: captures.get_match().range(),
        }
    });
    claims.chain(quantities).collect()
}

/// Omits names that `other_facts` cover, because a skill or month has several valid spellings.
fn extract_new_names(line: &str, other_facts: &[Fact], source: &QuotableText) -> Vec<Fact> {
    let mut undated_line = line.to_owned();
    let mut covered_ranges = Vec::new();
    for Fact {
        kind, byte_range, ..
    } in other_facts
    {
        // Keeps the month of "Acme Jan 2021" out of the name.
        if *kind == FactKind::Date {
            undated_line.replace_range(byte_range.clone(), &"0".repeat(byte_range.len()));
        }
        covered_ranges.push(byte_range.clone());
    }
    find_names(&undated_line, &covered_ranges)
        .into_iter()
        .filter(|byte_range| !source.contains_quote(&line[byte_range.clone()]))
        .map(|byte_range| Fact {
            kind: FactKind::Name,
            key: line[byte_range.clone()].to_owned(),
            byte_range,
        })
        .collect()
}

fn get_lowercase_group(captures: &Captures, name: &str) -> String {
    captures
        .name(name)
        .map(|group| group.as_str().to_lowercase())
        .unwrap_or_default()
}

fn build_date_key(captures: &Captures) -> String {
    let month_name = get_lowercase_group(captures, "month_name");
    let month = MONTHS
        .iter()
        .position(|prefix| month_name.starts_with(prefix))
        .map(|index| index + 1)
        .or_else(|| get_lowercase_group(captures, "month_number").parse().ok());
    match month {
        Some(month) => format!("{}-{month}", &captures["year"]),
        None => captures["year"].to_owned(),
    }
}

/// Includes the unit, so that "Band 5" does not support "5 years".
fn build_number_key(captures: &Captures) -> String {
    let mut amount = get_lowercase_group(captures, "amount").replace(',', "");
    if let Some(index) = NUMBER_WORDS.iter().position(|word| *word == amount) {
        amount = (index + 1).to_string();
    }
    let unit = get_lowercase_group(captures, "unit");
    let unit = match unit.as_str() {
        "percent" | "per cent" => "%",
        "million" => "m",
        "billion" => "bn",
        other => other.trim_end_matches('s'),
    };
    format!(
        "{}{amount}{unit}",
        get_lowercase_group(captures, "currency")
    )
}
