//! Enumerations that content and users' records share.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "UPPERCASE")]
#[sqlx(type_name = "country", rename_all = "UPPERCASE")]
pub enum Country {
    Uk,
    Ca,
    Us,
}

/// `other_work`, `dependant` and `other` describe earlier visas and dependants, and have no route template.
#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "visa_type", rename_all = "snake_case")]
pub enum VisaType {
    SkilledWorker,
    SpousePartner,
    Student,
    Graduate,
    Family,
    Ilr,
    Citizenship,
    OtherWork,
    Dependant,
    Other,
}

#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "goal", rename_all = "snake_case")]
pub enum Goal {
    Settlement,
    PermanentResidence,
    Citizenship,
}

#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "requirement_category", rename_all = "snake_case")]
pub enum RequirementCategory {
    Document,
    Biometrics,
    Fee,
    LanguageTest,
    Financial,
    Other,
}

#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "relationship", rename_all = "snake_case")]
pub enum Relationship {
    Partner,
    Child,
    Other,
}
