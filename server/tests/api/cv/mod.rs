mod documents;
mod drafts;
mod extraction;
mod facts;
mod limits;
mod matching;
mod provider;

use axum_test::TestResponse;
use serde_json::json;

use crate::support::TestUser;

const NURSE_CV: &str = include_str!("../../fixtures/cv/nurse-cv.txt");
const DEVELOPER_CV: &str = include_str!("../../fixtures/cv/developer-cv.txt");
const NURSING_ADVERT: &str = include_str!("../../fixtures/cv/nursing-advert.txt");
const SOFTWARE_ADVERT: &str = include_str!("../../fixtures/cv/software-advert.txt");

async fn post_cv(
    user: &TestUser<'_>,
    path: &str,
    cv_text: &str,
    advert_text: &str,
) -> TestResponse {
    user.post(path)
        .json(&json!({ "sourceText": cv_text, "advertText": advert_text }))
        .await
}
