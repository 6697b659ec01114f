//! Finds the entries of the `skills` table in text.

use std::{cmp::Reverse, collections::HashMap, ops::Range, sync::LazyLock};

use regex::Regex;
use sqlx::PgExecutor;

use super::tokens::{Token, split_tokens};

/// From words such as "working towards" to the end of their clause.
static DISCLAIMED_CLAUSE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"(?i)(?-u:\b)(?:no (?:[a-z]+ )?(?:experience|knowledge)|not yet|never used|working towards?|studying (?:for|towards?)|awaiting|applying for|(?:keen|want|plan|hope|hoping|like) to learn)[^.;\n]*|[^.,;\n]*[(:–-] ?(?:pending|in progress)",
    )
    .expect("valid regex")
});
const LABEL_WORDS: &[&str] = &[
    "grade",
    "grades",
    "band",
    "category",
    "cat",
    "class",
    "hepatitis",
    "vitamin",
    "ward",
    "*",
    "°",
];
const VERB_COMPLEMENTS: &[&str] = &[
    "the", "to", "above", "at", "in", "beyond", "live", "quickly",
];

pub struct Skill {
    pub name: String,
    category: String,
    aliases: Vec<String>,
    exact_terms: Vec<String>,
}

impl Skill {
    pub fn is_qualification(&self) -> bool {
        self.category == "qualification"
    }
}

struct Term {
    words: Vec<String>,
    is_exact: bool,
    skill_index: usize,
}

impl Term {
    fn matches_at(&self, tokens: &[Token], start: usize) -> bool {
        let Some(candidates) = tokens.get(start..start + self.words.len()) else {
            return false;
        };
        if self.is_exact {
            candidates.iter().map(|token| token.text).eq(&self.words)
                && (self.words.len() > 1 || !is_ordinary_use(tokens, start))
        } else {
            candidates.iter().map(|token| &token.key).eq(&self.words)
        }
    }
}

/// Detects "grade C", "R&D", "C-suite", the initial in "R. Patel" and "Go the extra mile".
fn is_ordinary_use(tokens: &[Token], index: usize) -> bool {
    let token = &tokens[index];
    let previous = tokens[..index].last();
    let next = tokens.get(index + 1);
    if token.text.len() > 1 {
        return previous.is_none() && next.is_some_and(|next| next.is_any_of(VERB_COMPLEMENTS));
    }
    let is_followed_by = |text| {
        next.is_some_and(|next| next.text == text && next.byte_range.start == token.byte_range.end)
    };
    previous.is_some_and(|previous| previous.is_any_of(LABEL_WORDS))
        || next.is_some_and(|next| next.is_any_of(&["suite", "level", "section", "sharp"]))
        || previous.is_some_and(|previous| previous.key == "objective")
        || is_followed_by("&")
        || (is_followed_by(".") && index <= 1 && tokens.len() > index + 2)
}

pub struct SkillMention<'a> {
    pub skill: &'a Skill,
    pub byte_range: Range<usize>,
}

pub struct SkillIndex {
    skills: Vec<Skill>,
    /// Longest term first.
    terms_by_first_key: HashMap<String, Vec<Term>>,
}

impl SkillIndex {
    pub async fn fetch_all(executor: impl PgExecutor<'_>) -> sqlx::Result<Self> {
        let skills = sqlx::query_as!(
            Skill,
            "SELECT name, category, aliases, exact_terms FROM skills"
        )
        .fetch_all(executor)
        .await?;
        Ok(Self::new(skills))
    }

    fn new(skills: Vec<Skill>) -> Self {
        let mut terms_by_first_key: HashMap<String, Vec<Term>> = HashMap::new();
        for (skill_index, skill) in skills.iter().enumerate() {
            for text in [&skill.name]
                .into_iter()
                .chain(&skill.aliases)
                .chain(&skill.exact_terms)
            {
                let is_exact = skill.exact_terms.contains(text);
                let tokens = split_tokens(text);
                let Some(first_token) = tokens.first() else {
                    continue;
                };
                let terms = terms_by_first_key
                    .entry(first_token.key.clone())
                    .or_default();
                let words = tokens
                    .into_iter()
                    .map(|token| {
                        if is_exact {
                            token.text.to_owned()
                        } else {
                            token.key
                        }
                    })
                    .collect();
                terms.push(Term {
                    words,
                    is_exact,
                    skill_index,
                });
                terms.sort_by_key(|term| Reverse(term.words.len()));
            }
        }
        Self {
            skills,
            terms_by_first_key,
        }
    }

    /// Returns mentions by position, longest first. They can overlap: "SQL Server" also mentions SQL.
    pub fn find_mentions(&self, tokens: &[Token]) -> Vec<SkillMention<'_>> {
        let mut mentions = Vec::new();
        for (start, token) in tokens.iter().enumerate() {
            let terms = self
                .terms_by_first_key
                .get(&token.key)
                .into_iter()
                .flatten();
            mentions.extend(
                terms
                    .filter(|term| term.matches_at(tokens, start))
                    .map(|term| {
                        let last_token = &tokens[start + term.words.len() - 1];
                        SkillMention {
                            skill: &self.skills[term.skill_index],
                            byte_range: token.byte_range.start..last_token.byte_range.end,
                        }
                    }),
            );
        }
        mentions
    }

    /// Returns the skills that a CV's `line` says its author has now.
    pub fn find_claims(&self, line: &str) -> Vec<SkillMention<'_>> {
        self.find_mentions(&split_claimed_tokens(line))
    }
}

pub fn split_claimed_tokens(line: &str) -> Vec<Token<'_>> {
    let clauses: Vec<_> = DISCLAIMED_CLAUSE
        .find_iter(line)
        .map(|clause| clause.range())
        .collect();
    let mut tokens = split_tokens(line);
    tokens.retain(|token| {
        let offset = token.byte_range.start;
        let clause_index = clauses.partition_point(|clause| clause.end <= offset);
        clauses
            .get(clause_index)
            .is_none_or(|clause| offset < clause.start)
    });
    tokens
}
