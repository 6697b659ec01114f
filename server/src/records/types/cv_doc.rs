use std::collections::BTreeMap;

use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    cv::analysis::{CvMethod, GapDetail},
    error::ApiResult,
    records::{AccountScope, StoredRecord, encode_rows},
};

/// A CV's analysis and tailored draft for one job.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CvDoc {
    pub id: Uuid,
    pub source_text: String,
    /// Null for pasted text.
    pub file_name: Option<String>,
    pub page_count: Option<i32>,
    /// Id of a job on the board, or of a tracked job from elsewhere. Null for a pasted advert.
    pub job_id: Option<String>,
    #[serde(default)]
    pub job_title: String,
    #[serde(default)]
    pub employer: String,
    #[serde(default)]
    pub advert_text: String,
    pub analysis_method: Option<CvMethod>,
    pub match_score: i32,
    #[serde(default)]
    pub matched_skills: Vec<String>,
    pub gaps: Vec<String>,
    /// Keyed by the items of `gaps`.
    #[serde(default)]
    #[schema(value_type = BTreeMap<String, GapDetail>)]
    pub gap_details: Json<BTreeMap<String, GapDetail>>,
    pub generation_method: Option<CvMethod>,
    /// Empty until a draft is generated.
    pub generated_text: String,
}

impl StoredRecord for CvDoc {
    const REQUIRES_PREMIUM: bool = true;

    async fn upsert_rows(scope: &mut AccountScope, records: &[&Self]) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO cv_docs (
                 account_id, id, source_text, file_name, page_count, job_id, job_title, employer,
                 advert_text, analysis_method, match_score, matched_skills, gaps, gap_details,
                 generation_method, generated_text
             )
             SELECT $1, id, source_text, file_name, page_count, job_id, job_title, employer, advert_text,
                 analysis_method, match_score, matched_skills, gaps, gap_details, generation_method,
                 generated_text
             FROM jsonb_populate_recordset(NULL::cv_docs, $2)
             ON CONFLICT (account_id, id) DO UPDATE SET
                 source_text = excluded.source_text, file_name = excluded.file_name,
                 page_count = excluded.page_count, job_id = excluded.job_id, job_title = excluded.job_title,
                 employer = excluded.employer, advert_text = excluded.advert_text,
                 analysis_method = excluded.analysis_method, match_score = excluded.match_score,
                 matched_skills = excluded.matched_skills, gaps = excluded.gaps,
                 gap_details = excluded.gap_details, generation_method = excluded.generation_method,
                 generated_text = excluded.generated_text",
            scope.account_id,
            encode_rows(records)? as _,
        )
        .execute(&mut *scope.transaction)
        .await?;
        Ok(())
    }

    async fn fetch_rows(scope: &mut AccountScope, ids: &[Uuid]) -> ApiResult<Vec<Self>> {
        let rows = sqlx::query_as!(
            Self,
            r#"SELECT id, source_text, file_name, page_count, job_id, job_title, employer, advert_text,
                   analysis_method AS "analysis_method: _", match_score, matched_skills, gaps,
                   gap_details AS "gap_details: _", generation_method AS "generation_method: _",
                   generated_text
               FROM unnest($2::uuid[]) AS record_id,
                   LATERAL (SELECT * FROM cv_docs WHERE account_id = $1 AND id = record_id LIMIT 1) AS record"#,
            scope.account_id,
            ids,
        )
        .fetch_all(&mut *scope.transaction)
        .await?;
        Ok(rows)
    }
}
