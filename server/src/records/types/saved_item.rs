use serde::{Deserialize, Serialize};
use time::Date;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    records::{AccountScope, StoredRecord, encode_rows},
};

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "saved_item_kind", rename_all = "snake_case")]
pub enum SavedItemKind {
    Solicitor,
    Resource,
    Job,
}

/// A bookmark. The fields after `itemId` copy the item, so that it can be read without the original.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SavedItem {
    pub id: Uuid,
    pub kind: SavedItemKind,
    pub item_id: String,
    #[serde(default)]
    pub title: String,
    #[serde(default)]
    pub summary: String,
    pub url: Option<String>,
    pub phone: Option<String>,
    pub email: Option<String>,
    #[serde(default)]
    pub tags: Vec<String>,
    pub body: Option<String>,
    pub source_date: Option<Date>,
}

impl StoredRecord for SavedItem {
    async fn upsert_rows(scope: &mut AccountScope, records: &[&Self]) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO saved_items (
                 account_id, id, kind, item_id, title, summary, url, phone, email, tags, body, source_date
             )
             SELECT $1, id, kind, item_id, title, summary, url, phone, email, tags, body, source_date
             FROM jsonb_populate_recordset(NULL::saved_items, $2)
             ON CONFLICT (account_id, id) DO UPDATE SET
                 kind = excluded.kind, item_id = excluded.item_id, title = excluded.title,
                 summary = excluded.summary, url = excluded.url, phone = excluded.phone,
                 email = excluded.email, tags = excluded.tags, body = excluded.body,
                 source_date = excluded.source_date",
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
            r#"SELECT id, kind AS "kind: _", item_id, title, summary, url, phone, email, tags, body, source_date
               FROM unnest($2::uuid[]) AS record_id,
                   LATERAL (SELECT * FROM saved_items WHERE account_id = $1 AND id = record_id LIMIT 1) AS record"#,
            scope.account_id,
            ids,
        )
        .fetch_all(&mut *scope.transaction)
        .await?;
        Ok(rows)
    }
}
