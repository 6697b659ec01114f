use std::time::Duration;

use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;
use stayward_server::cv::provider::{AiConfig, AiProvider};
use wiremock::{Mock, MockServer, ResponseTemplate, matchers};

use super::{NURSE_CV, NURSING_ADVERT, post_cv};
use crate::support::{TestApp, assert_error};

struct ProviderFixture {
    app: TestApp,
    mock_server: MockServer,
}

impl ProviderFixture {
    async fn new(pool: PgPool) -> Self {
        Self::with_timeout(pool, Duration::from_secs(30)).await
    }

    async fn with_timeout(pool: PgPool, timeout: Duration) -> Self {
        let mock_server = MockServer::start().await;
        let config = AiConfig {
            ai_base_url: Some(format!("{}/v1/", mock_server.uri())),
            ai_model: Some("test-model".to_owned()),
            ai_api_key: Some("test-key".to_owned()),
        };
        let mut provider = AiProvider::from_config(&config).unwrap().unwrap();
        provider.timeout = timeout;
        let app = TestApp::with_state(pool, |state| state.ai_provider = Some(provider));
        Self { app, mock_server }
    }

    async fn post_with_reply(&self, path: &str, reply: ResponseTemplate) -> TestResponse {
        self.mock_server.reset().await;
        Mock::given(matchers::path("/v1/chat/completions"))
            .and(matchers::bearer_token("test-key"))
            .respond_with(reply)
            .mount(&self.mock_server)
            .await;
        post_cv(
            &self.app.create_premium_user().await,
            path,
            NURSE_CV,
            NURSING_ADVERT,
        )
        .await
    }
}

fn build_completion(
    finish_reason: &str,
    content: Option<&str>,
    refusal: Option<&str>,
) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(json!({
        "id": "chatcmpl-1",
        "object": "chat.completion",
        "created": 1_700_000_000,
        "model": "test-model",
        "choices": [{
            "index": 0,
            "finish_reason": finish_reason,
            "message": { "role": "assistant", "content": content, "refusal": refusal },
        }],
    }))
}

fn build_reply(output: Value) -> ResponseTemplate {
    build_completion("stop", Some(&output.to_string()), None)
}

fn build_criterion(name: &str, advert_quote: &str, cv_quote: Option<&str>) -> Value {
    json!({ "name": name, "importance": "essential", "advertQuote": advert_quote, "cvQuote": cv_quote })
}

#[sqlx::test]
async fn analysis_trusts_only_quotes_that_are_in_the_documents(pool: PgPool) {
    let reply = build_reply(json!({ "criteria": [
        build_criterion("Registration", "Current NMC registration.", Some("NMC registered")),
        build_criterion("Safeguarding", "Knowledge of safeguarding", Some("Safeguarding lead")),
        build_criterion("Surgery", "You must be a surgeon", None),
    ] }));

    let response = ProviderFixture::new(pool)
        .await
        .post_with_reply("/ai/analyse", reply)
        .await;

    response.assert_json(&json!({
        "analysisMethod": "language_model",
        "matchScore": 50,
        "matchedSkills": ["Registration"],
        "gaps": ["Safeguarding"],
        "gapDetails": { "Safeguarding": { "sentence": "Knowledge of safeguarding", "importance": "essential" } },
    }));
}

#[sqlx::test]
async fn draft_is_rendered_from_the_structured_reply(pool: PgPool) {
    let reply = build_reply(json!({
        "headerLines": ["Amara Okafor"],
        "sections": [{ "heading": "Profile", "lines": ["Acute nurse."] }],
    }));

    let response = ProviderFixture::new(pool)
        .await
        .post_with_reply("/ai/generate", reply)
        .await;

    response.assert_json(&json!({
        "generationMethod": "language_model",
        "generatedText": "Amara Okafor\n\nPROFILE\nAcute nurse.",
    }));
}

#[sqlx::test]
async fn documents_are_sent_as_data_with_a_strict_schema(pool: PgPool) {
    let fixture = ProviderFixture::new(pool).await;

    fixture
        .post_with_reply("/ai/analyse", ResponseTemplate::new(500))
        .await;

    let body: Value = fixture.mock_server.received_requests().await.unwrap()[0]
        .body_json()
        .unwrap();
    let data: Value =
        serde_json::from_str(body["messages"][1]["content"].as_str().unwrap()).unwrap();
    assert_eq!(data, json!({ "cv": NURSE_CV, "advert": NURSING_ADVERT }));
    assert!(!body["messages"][0].to_string().contains("Amara"));
    assert_eq!(body["response_format"]["json_schema"]["strict"], true);
}

#[sqlx::test]
async fn each_provider_failure_has_its_own_code(pool: PgPool) {
    let fixture = ProviderFixture::new(pool).await;
    let unusable_output = json!({
        "criteria": [build_criterion("Surgery", "", None)],
        "headerLines": [],
        "sections": [],
    });

    for (reply, expected_code) in [
        (ResponseTemplate::new(429), "ai_busy"),
        (ResponseTemplate::new(401), "ai_unavailable"),
        (ResponseTemplate::new(502), "ai_unavailable"),
        (
            build_completion("length", Some("{\"crit"), None),
            "ai_truncated",
        ),
        (
            build_completion("stop", None, Some("I cannot help")),
            "ai_refused",
        ),
        (build_completion("content_filter", None, None), "ai_refused"),
        (
            build_completion("stop", Some("Here is the CV"), None),
            "ai_malformed",
        ),
        (build_reply(json!({ "score": 100 })), "ai_malformed"),
        (build_reply(unusable_output), "ai_malformed"),
        (
            ResponseTemplate::new(200).set_body_string("<html>"),
            "ai_malformed",
        ),
    ] {
        for path in ["/ai/analyse", "/ai/generate"] {
            let response = fixture.post_with_reply(path, reply.clone()).await;

            assert_error(&response, StatusCode::SERVICE_UNAVAILABLE, expected_code);
        }
    }
}

#[sqlx::test]
async fn slow_provider_times_out(pool: PgPool) {
    let fixture = ProviderFixture::with_timeout(pool, Duration::from_millis(50)).await;
    let reply = ResponseTemplate::new(200).set_delay(Duration::from_secs(60));

    let response = fixture.post_with_reply("/ai/analyse", reply).await;

    assert_error(&response, StatusCode::SERVICE_UNAVAILABLE, "ai_timeout");
}

#[test]
fn base_url_without_a_model_is_refused() {
    let config = AiConfig {
        ai_base_url: Some("http://provider.invalid".to_owned()),
        ai_model: None,
        ai_api_key: None,
    };

    let error = AiProvider::from_config(&config).err().unwrap();

    assert!(error.to_string().contains("AI_MODEL"));
}
