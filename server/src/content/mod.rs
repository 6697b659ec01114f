//! Rules and templates that the content editor maintains. The tables' column comments document each field.

mod absence_rules;
mod dependant_requirements;
mod fees;
mod pathways;
mod requirements;
mod resources;
mod routes;
mod salary_thresholds;
mod templates;
mod vocabulary;

pub use routes::{build_router, fetch_content};
pub use vocabulary::{Country, Goal, Relationship, RequirementCategory, VisaType};
