use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, types::Json};
use time::Date;
use utoipa::ToSchema;

use super::{Country, Goal, VisaType};

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum StepKind {
    Preparation,
    PathConfirmation,
    Switch,
    Extension,
    Settlement,
    Citizenship,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum StepAnchor {
    VisaStart,
    VisaExpiry,
    SwitchDate,
    SettlementDate,
    CitizenshipDate,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TemplateStep {
    key: String,
    kind: StepKind,
    title: String,
    anchor: StepAnchor,
    offset_months: i32,
    source_url: String,
    source_date: Date,
    requirement_keys: Vec<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteTemplate {
    id: String,
    country: Country,
    visa_type: VisaType,
    goal: Goal,
    absence_rule_id: String,
    next_visa_months: Option<i32>,
    pathway_keys: Vec<String>,
    #[schema(value_type = Vec<TemplateStep>)]
    steps: Json<Vec<TemplateStep>>,
}

pub async fn fetch_route_templates(
    connection: &mut PgConnection,
) -> sqlx::Result<Vec<RouteTemplate>> {
    sqlx::query_as!(
        RouteTemplate,
        r#"SELECT id, country AS "country: _", visa_type AS "visa_type: _", goal AS "goal: _",
               absence_rule_id, next_visa_months,
               ARRAY(
                   SELECT pathway_key::text FROM route_template_pathways
                   WHERE template_id = id ORDER BY pathway_key
               ) AS "pathway_keys!",
               to_json(ARRAY(
                   SELECT json_build_object(
                       'key', key, 'kind', kind, 'title', title, 'anchor', anchor,
                       'offsetMonths', offset_months, 'sourceUrl', source_url, 'sourceDate', source_date,
                       'requirementKeys', ARRAY(
                           SELECT requirement_key FROM step_template_requirements AS items
                           WHERE items.step_key = key ORDER BY items.position, requirement_key
                       )
                   )
                   FROM route_template_steps JOIN step_templates ON key = step_key
                   WHERE template_id = id ORDER BY position, key
               )) AS "steps!: _"
           FROM route_templates ORDER BY country, visa_type, goal"#
    )
    .fetch_all(connection)
    .await
}
