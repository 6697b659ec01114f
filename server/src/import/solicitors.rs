use anyhow::{Context, ensure};
use serde::Serialize;
use sqlx::PgConnection;

use super::{
    dataset::{ImportedRow, RowBatch, build_key},
    row::Row,
    table::Column,
    values::{limit_length, normalize_line, parse_boolean, parse_city, parse_name},
};

const FIRM_NAME: Column = &["firm_name", "provider_name", "firm"];
const CITY: Column = &["city", "town", "town_city"];
const POSTCODE: Column = &["postcode", "post_code"];
const PHONE: Column = &["phone", "telephone_number", "telephone", "phone_number"];
const EMAIL: Column = &["email", "e_mail", "email_address", "e_mail_address"];
const SPECIALTIES: Column = &["specialties", "specialities"];

/// The legal aid directory lists every kind of firm, with a Yes column for each category of law.
const LEGAL_AID_IMMIGRATION: Column = &["immigration_asylum", "immigration_and_asylum"];
const LEGAL_AID_SPECIALTIES: [&str; 3] = ["Immigration", "Asylum", "Legal aid"];

#[derive(PartialEq, Serialize)]
pub struct SolicitorRow {
    firm_name: String,
    city: String,
    postcode: String,
    specialties: Vec<String>,
    phone: Option<String>,
    email: Option<String>,
}

impl ImportedRow for SolicitorRow {
    const DATASET: &str = "solicitors";
    const REQUIRED_COLUMNS: &[Column] = &[FIRM_NAME, CITY];

    fn read_key(row: &Row) -> String {
        build_key(row, &[FIRM_NAME, CITY, POSTCODE])
    }

    fn parse_row(row: &Row) -> anyhow::Result<Option<Self>> {
        let mut specialties = row
            .parse_optional(SPECIALTIES, parse_specialties)?
            .unwrap_or_default();
        if row.has_column(LEGAL_AID_IMMIGRATION) {
            if row.parse_optional(LEGAL_AID_IMMIGRATION, parse_boolean)? != Some(true) {
                return Ok(None);
            }
            specialties = LEGAL_AID_SPECIALTIES.map(str::to_owned).into();
        }
        Ok(Some(Self {
            firm_name: row.parse_required(FIRM_NAME, parse_name)?,
            city: row.parse_required(CITY, parse_city)?,
            postcode: row
                .parse_optional(POSTCODE, parse_postcode)?
                .unwrap_or_default(),
            specialties,
            phone: row.parse_optional(PHONE, parse_phone)?.flatten(),
            email: row.parse_optional(EMAIL, parse_email)?,
        }))
    }

    /// A blank contact or specialty in the file keeps what the editor entered.
    async fn upsert_rows(
        connection: &mut PgConnection,
        rows: RowBatch<'_, Self>,
        source: &str,
    ) -> sqlx::Result<Vec<bool>> {
        sqlx::query_scalar!(
            r#"INSERT INTO solicitors AS stored (source, import_key, firm_name, city, postcode, specialties, phone, email)
               SELECT $2, key, imported.firm_name, imported.city, imported.postcode,
                   COALESCE(NULLIF(imported.specialties, '{}'), previous.specialties, '{}'),
                   COALESCE(imported.phone, previous.phone), COALESCE(imported.email, previous.email)
               FROM jsonb_each($1)
               CROSS JOIN jsonb_populate_record(NULL::solicitors, value) AS imported
               LEFT JOIN solicitors AS previous ON (previous.source, previous.import_key) = ($2, key)
               ON CONFLICT (source, import_key) DO UPDATE
               SET firm_name = excluded.firm_name, city = excluded.city, specialties = excluded.specialties,
                   phone = excluded.phone, email = excluded.email, withdrawn = false
               WHERE (stored.firm_name, stored.city, stored.specialties, stored.phone, stored.email, stored.withdrawn)
                   IS DISTINCT FROM
                   (excluded.firm_name, excluded.city, excluded.specialties, excluded.phone, excluded.email, false)
               RETURNING xmax = 0 AS "is_new!""#,
            rows as _,
            source,
        )
        .fetch_all(connection)
        .await
    }

    async fn remove_other_rows(
        connection: &mut PgConnection,
        retained_keys: &[String],
        source: &str,
    ) -> sqlx::Result<u64> {
        let query = sqlx::query!(
            "UPDATE solicitors SET withdrawn = true WHERE source = $2 AND NOT withdrawn AND import_key <> ALL($1)",
            retained_keys,
            source,
        );
        Ok(query.execute(connection).await?.rows_affected())
    }
}

fn parse_specialties(cell: &str) -> anyhow::Result<Vec<String>> {
    let names = limit_length(cell, 1000)?;
    Ok(names
        .split([',', ';', '|'])
        .map(normalize_line)
        .filter(|name| !name.is_empty())
        .collect())
}

fn parse_postcode(cell: &str) -> anyhow::Result<String> {
    limit_length(&normalize_line(cell).to_uppercase(), 20)
}

/// The directory writes `0` for no number. A spreadsheet drops the leading zero of a number without spaces.
fn parse_phone(cell: &str) -> anyhow::Result<Option<String>> {
    if cell == "0" {
        return Ok(None);
    }
    let phone = limit_length(&normalize_line(&cell.replace("(0)", "")), 29)?;
    let digits = phone
        .strip_prefix('+')
        .unwrap_or(&phone)
        .replace([' ', '(', ')', '-'], "");
    ensure!(
        (10..=15).contains(&digits.len()) && digits.bytes().all(|byte| byte.is_ascii_digit()),
        "{cell:?} is not a telephone number"
    );
    let missing_prefix = match digits.len() {
        _ if phone.starts_with(['0', '+', '(']) => "",
        10 => "0",
        _ => "+",
    };
    Ok(Some(format!("{missing_prefix}{phone}")))
}

fn parse_email(cell: &str) -> anyhow::Result<String> {
    let address: lettre::Address = cell
        .parse()
        .ok()
        .with_context(|| format!("{cell:?} is not an e-mail address"))?;
    limit_length(address.as_ref(), 254)
}
