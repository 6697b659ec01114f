//! The built-in keyword matcher, used when no provider is configured.

mod keywords;
mod phrases;
mod sentences;
mod skills;
mod tokens;

use std::collections::HashSet;

pub use keywords::{Keyword, KeywordKind, extract_keywords};
pub use skills::SkillIndex;

use self::{skills::split_claimed_tokens, tokens::Token};
use super::{
    analysis::{Criterion, CvAnalysis, CvMethod, select_most_important},
    lines::unwrap_lines,
};
use crate::error::ApiResult;

/// What one line of a CV shows.
pub struct Evidence<'a> {
    skill_names: HashSet<&'a str>,
    stems: HashSet<String>,
}

impl<'a> Evidence<'a> {
    pub fn from_line(skills: &'a SkillIndex, line: &str) -> Self {
        let tokens = split_claimed_tokens(line);
        let mentions = skills.find_mentions(&tokens);
        Self {
            skill_names: mentions
                .iter()
                .map(|mention| mention.skill.name.as_str())
                .collect(),
            stems: tokens.iter().map(Token::to_stem).collect(),
        }
    }

    pub fn from_cv_text(skills: &'a SkillIndex, cv_text: &str) -> Vec<Self> {
        unwrap_lines(cv_text)
            .iter()
            .map(|line| Self::from_line(skills, line))
            .collect()
    }

    /// A key phrase needs more than half of its words, in any order and inflection.
    pub fn supports_keyword(&self, keyword: &Keyword) -> bool {
        match &keyword.kind {
            KeywordKind::Skill(skill) => self.skill_names.contains(skill.name.as_str()),
            KeywordKind::KeyPhrase { stems } => {
                2 * stems
                    .iter()
                    .filter(|stem| self.stems.contains(*stem))
                    .count()
                    > stems.len()
            }
        }
    }
}

/// Returns the advert's distinct keywords, most important first.
pub fn rank_keywords<'a>(skills: &'a SkillIndex, advert_text: &str) -> Vec<Keyword<'a>> {
    select_most_important(
        extract_keywords(skills, advert_text),
        Keyword::get_weight,
        Keyword::get_name,
    )
}

pub fn analyse_cv(skills: &SkillIndex, cv_text: &str, advert_text: &str) -> ApiResult<CvAnalysis> {
    let evidence = Evidence::from_cv_text(skills, cv_text);
    let is_met = |keyword| evidence.iter().any(|line| line.supports_keyword(keyword));
    let keywords = rank_keywords(skills, advert_text);
    let has_met_alternative = |keyword: &Keyword| {
        keywords
            .iter()
            .any(|other| keyword.is_alternative_to(other) && is_met(other))
    };
    let criteria = keywords
        .iter()
        .filter(|&keyword| is_met(keyword) || !has_met_alternative(keyword))
        .map(|keyword| Criterion {
            name: keyword.get_name(),
            sentence: keyword.sentence.to_string(),
            importance: keyword.importance,
            is_key_phrase: keyword.is_key_phrase(),
            is_met: is_met(keyword),
        })
        .collect();
    CvAnalysis::from_criteria(CvMethod::KeywordMatcher, criteria)
}
