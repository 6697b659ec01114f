//! Analysis and drafts from a language model. Nothing in a reply is used before it is validated.

mod client;
mod error;

use serde::Deserialize;
use serde_json::{Value, json};

pub use client::{AiConfig, AiProvider};

use self::error::ProviderError;
use super::{
    analysis::{Criterion, CvAnalysis, CvMethod, Importance, MAX_NAME_CHARACTERS},
    draft::Draft,
    quotes::QuotableText,
};
use crate::error::ApiResult;

#[derive(Deserialize)]
struct AnalysisReply {
    criteria: Vec<QuotedCriterion>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct QuotedCriterion {
    name: String,
    importance: Importance,
    advert_quote: String,
    cv_quote: Option<String>,
}

impl AiProvider {
    /// The model only quotes. A quote that is not in its document is discarded, and the server calculates the score.
    pub(super) async fn analyse_cv(
        &self,
        cv_text: &str,
        advert_text: &str,
    ) -> ApiResult<CvAnalysis> {
        let criterion_schema = build_object_schema(json!({
            "name": { "type": "string" },
            "importance": { "type": "string", "enum": ["essential", "unspecified", "desirable"] },
            "advertQuote": { "type": "string" },
            "cvQuote": { "type": ["string", "null"] },
        }));
        let schema = build_object_schema(
            json!({ "criteria": { "type": "array", "items": criterion_schema } }),
        );
        let data = json!({ "cv": cv_text, "advert": advert_text });
        let reply: AnalysisReply = self
            .request_completion(include_str!("analyse_prompt.txt"), data, schema)
            .await?;
        let criteria = validate_criteria(reply.criteria, cv_text, advert_text)?;
        CvAnalysis::from_criteria(CvMethod::LanguageModel, criteria)
    }

    pub(super) async fn tailor_cv(&self, cv_text: &str, advert_text: &str) -> ApiResult<Draft> {
        let lines_schema = json!({ "type": "array", "items": { "type": "string" } });
        let section_schema =
            build_object_schema(json!({ "heading": { "type": "string" }, "lines": lines_schema }));
        let schema = build_object_schema(json!({
            "headerLines": lines_schema,
            "sections": { "type": "array", "items": section_schema },
        }));
        let data = json!({ "cv": cv_text, "advert": advert_text });
        let draft: Draft = self
            .request_completion(include_str!("generate_prompt.txt"), data, schema)
            .await?;
        if draft
            .sections
            .iter()
            .all(|section| section.lines.is_empty())
        {
            return Err(ProviderError::Malformed("sections has no lines").into());
        }
        Ok(draft)
    }
}

/// Strict mode needs every property to be required, and no others to be allowed.
fn build_object_schema(properties: Value) -> Value {
    let names: Vec<_> = properties
        .as_object()
        .into_iter()
        .flat_map(|object| object.keys())
        .collect();
    json!({ "type": "object", "properties": properties, "required": names, "additionalProperties": false })
}

fn validate_criteria(
    quoted_criteria: Vec<QuotedCriterion>,
    cv_text: &str,
    advert_text: &str,
) -> Result<Vec<Criterion>, ProviderError> {
    let (cv, advert) = (QuotableText::new(cv_text), QuotableText::new(advert_text));
    let quoted_count = quoted_criteria.len();
    let criteria: Vec<_> = quoted_criteria
        .into_iter()
        .filter(|quoted| (1..=MAX_NAME_CHARACTERS).contains(&quoted.name.trim().chars().count()))
        .filter(|quoted| advert.contains_quote(&quoted.advert_quote))
        .map(|quoted| Criterion {
            name: quoted.name.trim().to_owned(),
            sentence: quoted.advert_quote,
            importance: quoted.importance,
            is_key_phrase: false,
            is_met: quoted
                .cv_quote
                .is_some_and(|quote| cv.contains_quote(&quote)),
        })
        .collect();
    if criteria.is_empty() && quoted_count > 0 {
        return Err(ProviderError::Malformed("no advertQuote is in the advert"));
    }
    Ok(criteria)
}
