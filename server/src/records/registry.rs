use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{AccountScope, types, version::parse_fields};
use crate::error::ApiResult;

/// The SQL of one record type. Table constraints validate the fields.
pub trait StoredRecord: Sized {
    /// Applies to creating and editing. Reading and deleting never need premium.
    const REQUIRES_PREMIUM: bool = false;

    fn upsert_row(&self, scope: &mut AccountScope) -> impl Future<Output = ApiResult<()>>;

    /// Checks rules that span the account's rows, after a transaction has written all of its rows.
    fn validate_rows(_scope: &mut AccountScope) -> impl Future<Output = ApiResult<()>> {
        async { Ok(()) }
    }

    /// Must look up each id by key, which a `LATERAL` subquery with `LIMIT 1` forces. The planner
    /// assumes an account of average size, so it answers `id = ANY(ids)` by reading all its rows.
    fn fetch_rows(
        scope: &mut AccountScope,
        ids: &[Uuid],
    ) -> impl Future<Output = ApiResult<Vec<Self>>>;
}

/// Declares `RecordType` and `Record`, and forwards their methods to each type's `StoredRecord`.
macro_rules! declare_record_types {
    ($($module:ident::$name:ident => $table:literal,)+) => {
        #[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
        #[derive(Deserialize, Serialize, ToSchema, sqlx::Type)]
        #[serde(rename_all = "snake_case")]
        #[sqlx(type_name = "text", rename_all = "snake_case")]
        pub enum RecordType {
            $($name,)+
        }

        #[derive(Serialize, ToSchema)]
        #[serde(tag = "type", rename_all = "snake_case")]
        pub enum Record {
            $($name(types::$module::$name),)+
        }

        impl RecordType {
            pub fn requires_premium(self) -> bool {
                match self {
                    $(Self::$name => types::$module::$name::REQUIRES_PREMIUM,)+
                }
            }

            pub fn parse_record(self, json: &str) -> ApiResult<Record> {
                match self {
                    $(Self::$name => parse_fields(json).map(Record::$name),)+
                }
            }

            pub async fn validate_rows(self, scope: &mut AccountScope) -> ApiResult<()> {
                match self {
                    $(Self::$name => types::$module::$name::validate_rows(scope).await,)+
                }
            }

            pub async fn fetch_rows(self, scope: &mut AccountScope, ids: &[Uuid]) -> ApiResult<Vec<Record>> {
                match self {
                    $(Self::$name => {
                        let rows = types::$module::$name::fetch_rows(scope, ids).await?;
                        Ok(rows.into_iter().map(Record::$name).collect())
                    })+
                }
            }

            pub async fn delete_row(self, scope: &mut AccountScope, id: Uuid) -> ApiResult<()> {
                let sql = match self {
                    $(Self::$name => concat!("DELETE FROM ", $table, " WHERE account_id = $1 AND id = $2"),)+
                };
                sqlx::query(sql).bind(scope.account_id).bind(id).execute(&mut *scope.transaction).await?;
                Ok(())
            }

            pub async fn delete_all_rows(self, scope: &mut AccountScope) -> ApiResult<()> {
                let sql = match self {
                    $(Self::$name => concat!("DELETE FROM ", $table, " WHERE account_id = $1"),)+
                };
                sqlx::query(sql).bind(scope.account_id).execute(&mut *scope.transaction).await?;
                Ok(())
            }
        }

        impl Record {
            pub fn id(&self) -> Uuid {
                match self {
                    $(Self::$name(record) => record.id,)+
                }
            }

            pub fn record_type(&self) -> RecordType {
                match self {
                    $(Self::$name(_) => RecordType::$name,)+
                }
            }

            pub async fn upsert_row(&self, scope: &mut AccountScope) -> ApiResult<()> {
                match self {
                    $(Self::$name(record) => record.upsert_row(scope).await,)+
                }
            }
        }
    };
}

// Parents precede their children: a batch is written in this order.
declare_record_types! {
    application::Application => "applications",
    visa::Visa => "visas",
    saved_item::SavedItem => "saved_items",
    job_application::JobApplication => "job_applications",
    cv_doc::CvDoc => "cv_docs",
    dependant::Dependant => "dependants",
    absence::Absence => "absences",
    reminder_settings::ReminderSettings => "reminder_settings",
    reminder::Reminder => "reminders",
    route_step::RouteStep => "route_steps",
    requirement::Requirement => "requirements",
    attachment::Attachment => "attachments",
    badge::Badge => "badges",
}
