//! The built-in keyword matcher, used when no provider is configured.

mod alternatives;
mod keywords;
mod phrases;
mod sentences;
mod skills;
mod tokens;

use std::collections::HashSet;

pub use keywords::{Keyword, KeywordKind, extract_keywords};
pub(super) use phrases::is_job_title;
pub use skills::SkillIndex;
pub(super) use tokens::{Token, split_tokens};

use self::{
    alternatives::{Alternatives, group_alternatives},
    skills::split_claimed_tokens,
};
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
    let keywords = extract_keywords(skills, advert_text);
    let groups = select_most_important(
        group_alternatives(&keywords),
        |group| group.get_most_important().get_weight(),
        Alternatives::get_name,
    );
    let criteria = groups
        .iter()
        .map(|group| build_criterion(group, &evidence))
        .collect();
    CvAnalysis::from_criteria(CvMethod::KeywordMatcher, criteria)
}

/// A met criterion is named after the alternative that the CV has.
fn build_criterion(group: &Alternatives, evidence: &[Evidence]) -> Criterion {
    let met_keyword = group
        .keywords
        .iter()
        .find(|keyword| evidence.iter().any(|line| line.supports_keyword(keyword)));
    let most_important = group.get_most_important();
    Criterion {
        name: met_keyword.map_or_else(|| group.get_name(), Keyword::get_name),
        sentence: most_important.sentence.to_string(),
        importance: most_important.importance,
        is_key_phrase: most_important.is_key_phrase(),
        is_met: met_keyword.is_some(),
    }
}
