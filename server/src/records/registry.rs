use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{AccountScope, StoredRecord, types, version::parse_fields};
use crate::error::ApiResult;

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

            pub async fn upsert_rows(scope: &mut AccountScope, records: &[&Self]) -> ApiResult<()> {
                $(let mut $module = Vec::new();)+
                for record in records {
                    match record {
                        $(Self::$name(record) => $module.push(record),)+
                    }
                }
                $(if !$module.is_empty() {
                    types::$module::$name::upsert_rows(scope, &$module).await?;
                })+
                Ok(())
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
