//! The result of an analysis. Both methods list an advert's criteria and share this scoring.

use std::{
    cmp::Reverse,
    collections::{BTreeMap, HashSet},
};

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};

const MAX_CRITERION_COUNT: usize = 60;
const MAX_SENTENCE_CHARACTERS: usize = 400;
pub const MAX_NAME_CHARACTERS: usize = 120;

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "cv_method", rename_all = "snake_case")]
pub enum CvMethod {
    KeywordMatcher,
    LanguageModel,
}

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Importance {
    Essential,
    Unspecified,
    Desirable,
}

/// Something that an advert asks for.
pub struct Criterion {
    pub name: String,
    pub sentence: String,
    pub importance: Importance,
    /// A phrase outside the skills table is less certain to be a skill, and has half the weight.
    pub is_key_phrase: bool,
    pub is_met: bool,
}

impl Criterion {
    fn get_weight(&self) -> u32 {
        calculate_weight(self.importance, self.is_key_phrase)
    }
}

pub fn calculate_weight(importance: Importance, is_key_phrase: bool) -> u32 {
    let weight = match importance {
        Importance::Essential => 6,
        Importance::Unspecified => 4,
        Importance::Desirable => 2,
    };
    if is_key_phrase { weight / 2 } else { weight }
}

/// Sorts by descending weight, and keeps one item for each name, up to `MAX_CRITERION_COUNT`.
pub fn select_most_important<T>(
    mut items: Vec<T>,
    get_weight: impl Fn(&T) -> u32,
    get_name: impl Fn(&T) -> String,
) -> Vec<T> {
    items.sort_by_key(|item| Reverse(get_weight(item)));
    let mut names = HashSet::new();
    items.retain(|item| names.insert(get_name(item).to_lowercase()));
    items.truncate(MAX_CRITERION_COUNT);
    items
}

#[derive(Deserialize, Serialize, ToSchema)]
pub struct GapDetail {
    /// The advert's sentence that asks for the skill.
    sentence: String,
    importance: Importance,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CvAnalysis {
    analysis_method: CvMethod,
    /// The weighted percentage of the advert's criteria that the CV meets.
    match_score: u32,
    matched_skills: Vec<String>,
    /// Most important first.
    gaps: Vec<String>,
    /// Keyed by the items of `gaps`.
    gap_details: BTreeMap<String, GapDetail>,
}

impl CvAnalysis {
    pub fn from_criteria(method: CvMethod, criteria: Vec<Criterion>) -> ApiResult<Self> {
        let criteria = select_most_important(criteria, Criterion::get_weight, |criterion| {
            criterion.name.clone()
        });
        if criteria.is_empty() {
            return Err(ApiError::Unprocessable {
                code: "advert_without_skills",
                message: "advertText names no skill".to_owned(),
            });
        }

        let total_weight: u32 = criteria.iter().map(Criterion::get_weight).sum();
        let (met, unmet): (Vec<_>, Vec<_>) =
            criteria.into_iter().partition(|criterion| criterion.is_met);
        let met_weight: u32 = met.iter().map(Criterion::get_weight).sum();
        Ok(Self {
            analysis_method: method,
            match_score: 100 * met_weight / total_weight,
            matched_skills: met.into_iter().map(|criterion| criterion.name).collect(),
            gaps: unmet
                .iter()
                .map(|criterion| criterion.name.clone())
                .collect(),
            gap_details: unmet.into_iter().map(describe_gap).collect(),
        })
    }
}

fn describe_gap(criterion: Criterion) -> (String, GapDetail) {
    let Criterion {
        name,
        mut sentence,
        importance,
        ..
    } = criterion;
    if let Some((offset, _)) = sentence.char_indices().nth(MAX_SENTENCE_CHARACTERS) {
        sentence.replace_range(offset.., "…");
    }
    (
        name,
        GapDetail {
            sentence,
            importance,
        },
    )
}
