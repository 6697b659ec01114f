use std::collections::{BTreeMap, HashMap};

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use time::OffsetDateTime;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{AccountScope, RecordType, RecordVersion, VersionedRecord};
use crate::{
    accounts::Profile,
    auth::Session,
    database::begin_snapshot,
    error::{ApiError, ApiResult},
    http::extract::{Json, Query},
    state::AppState,
};

/// A page holds whole revisions, so it can exceed this size by the rest of its last transaction.
const PAGE_SIZE: i64 = 1_000;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_changes))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
struct SyncQuery {
    /// The previous page's `cursor`, or 0 for everything.
    #[serde(default)]
    since: i64,
    /// The previous page's `revisionId`.
    revision_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SyncPage {
    records: Vec<VersionedRecord>,
    tombstones: Vec<RecordVersion>,
    cursor: i64,
    /// Identifies the account's latest revision. Null before its first write.
    revision_id: Option<Uuid>,
    has_more: bool,
    profile: Profile,
    /// Lets the client correct its clock.
    #[serde(with = "time::serde::rfc3339")]
    server_time: OffsetDateTime,
}

#[derive(Default)]
struct Changes {
    records: Vec<VersionedRecord>,
    tombstones: Vec<RecordVersion>,
    last_revision: i64,
    is_full_page: bool,
}

/// Get the records that changed after a revision
#[utoipa::path(get, path = "/sync", params(SyncQuery), responses((status = OK, body = SyncPage)))]
async fn get_changes(
    State(state): State<AppState>,
    session: Session,
    Query(query): Query<SyncQuery>,
) -> ApiResult<Json<SyncPage>> {
    let changes = if query.since == session.revision {
        Changes::default()
    } else {
        let scope = AccountScope::new(begin_snapshot(&state.pool).await?, &state, &session)?;
        read_changes(scope, query.since).await?
    };
    let revision_id = fetch_latest_revision_id(&state.pool, &session, &query).await?;
    // A write that lost to a later edit advances the account's revision without stamping a row.
    let cursor = if changes.is_full_page {
        changes.last_revision
    } else {
        changes.last_revision.max(session.revision)
    };
    Ok(Json(SyncPage {
        records: changes.records,
        tombstones: changes.tombstones,
        cursor,
        revision_id,
        has_more: changes.is_full_page,
        profile: session.profile,
        server_time: OffsetDateTime::now_utc(),
    }))
}

/// Fails if the client has seen a revision that this database lacks, as after a restore from a backup.
/// The number alone cannot show that, because later writes reuse it.
async fn fetch_latest_revision_id(
    pool: &PgPool,
    session: &Session,
    query: &SyncQuery,
) -> ApiResult<Option<Uuid>> {
    if query.since == session.revision && query.revision_id == session.revision_id {
        return Ok(session.revision_id);
    }
    let history = sqlx::query!(
        r#"SELECT
               (SELECT revision_id FROM accounts WHERE id = $1) AS latest_id,
               $3::uuid IS NULL OR EXISTS (
                   SELECT FROM account_revisions WHERE account_id = $1 AND revision >= $2 AND id = $3
               ) AS "is_known!""#,
        session.profile.id,
        query.since,
        query.revision_id,
    )
    .fetch_one(pool)
    .await?;

    if !history.is_known || query.since > session.revision {
        return Err(ApiError::Conflict {
            code: "cursor_ahead",
            message: format!(
                "since {} or its revisionId is not in the account's history",
                query.since
            ),
        });
    }
    Ok(history.latest_id)
}

async fn read_changes(mut scope: AccountScope, since: i64) -> ApiResult<Changes> {
    let versions = sqlx::query!(
        r#"SELECT record_type AS "record_type: RecordType", id, revision, updated_at, deleted
           FROM record_versions WHERE account_id = $1 AND revision > $2
           ORDER BY revision FETCH FIRST ($3::bigint) ROWS WITH TIES"#,
        scope.account_id,
        since,
        PAGE_SIZE,
    )
    .fetch_all(&mut *scope.transaction)
    .await?;

    let mut changes = Changes {
        is_full_page: versions.len() as i64 >= PAGE_SIZE,
        ..Changes::default()
    };
    let mut edit_times_by_type: BTreeMap<RecordType, HashMap<Uuid, OffsetDateTime>> =
        BTreeMap::new();
    for version in versions {
        changes.last_revision = version.revision;
        if version.deleted {
            changes.tombstones.push(RecordVersion {
                record_type: version.record_type,
                id: version.id,
                updated_at: version.updated_at,
            });
        } else {
            edit_times_by_type
                .entry(version.record_type)
                .or_default()
                .insert(version.id, version.updated_at);
        }
    }

    for (record_type, edit_times) in edit_times_by_type {
        let ids: Vec<Uuid> = edit_times.keys().copied().collect();
        for record in record_type.fetch_rows(&mut scope, &ids).await? {
            changes.records.push(VersionedRecord {
                updated_at: edit_times[&record.id()],
                record,
            });
        }
    }
    scope.transaction.commit().await?;
    Ok(changes)
}
