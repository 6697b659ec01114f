//! A client of the OpenAI-compatible `POST /chat/completions`, with structured output.

use std::time::Duration;

use anyhow::{Context, ensure};
use clap::Args;
use serde::{Deserialize, de::DeserializeOwned};
use serde_json::{Value, json};
use url::Url;

use super::error::ProviderError;

const TIMEOUT: Duration = Duration::from_secs(30);
const MAX_RESPONSE_BYTES: usize = 1024 * 1024;

#[derive(Args)]
pub struct AiConfig {
    /// OpenAI-compatible API, such as http://localhost:8000/v1. Without it, CV Studio uses its keyword matcher
    #[arg(long, env, hide_env_values = true)]
    pub ai_base_url: Option<String>,

    /// Model name, required with AI_BASE_URL
    #[arg(long, env)]
    pub ai_model: Option<String>,

    /// Bearer token, if the provider needs one
    #[arg(long, env, hide_env_values = true)]
    pub ai_api_key: Option<String>,
}

#[derive(Deserialize)]
struct Completion {
    choices: Vec<Choice>,
}

#[derive(Deserialize)]
struct Choice {
    finish_reason: Option<String>,
    message: Message,
}

#[derive(Deserialize)]
struct Message {
    content: Option<String>,
    refusal: Option<String>,
}

#[derive(Clone)]
pub struct AiProvider {
    client: reqwest::Client,
    endpoint: Url,
    model: String,
    api_key: Option<String>,
    pub timeout: Duration,
}

impl AiProvider {
    pub fn from_config(config: &AiConfig) -> anyhow::Result<Option<Self>> {
        let get_setting = |value: &Option<String>| value.clone().filter(|value| !value.is_empty());
        let Some(base_url) = get_setting(&config.ai_base_url) else {
            return Ok(None);
        };
        let mut endpoint = Url::parse(&base_url).context("AI_BASE_URL is not a URL")?;
        ensure!(
            matches!(endpoint.scheme(), "http" | "https"),
            "AI_BASE_URL must start with http:// or https://"
        );
        endpoint.set_path(&format!(
            "{}/chat/completions",
            endpoint.path().trim_end_matches('/')
        ));
        Ok(Some(Self {
            client: reqwest::Client::builder().build()?,
            endpoint,
            model: get_setting(&config.ai_model)
                .context("AI_MODEL is required with AI_BASE_URL")?,
            api_key: get_setting(&config.ai_api_key),
            timeout: TIMEOUT,
        }))
    }

    /// Sends `data` as JSON in its own message, so that no user text is part of `instructions`.
    pub(super) async fn request_completion<T: DeserializeOwned>(
        &self,
        instructions: &str,
        data: Value,
        output_schema: Value,
    ) -> Result<T, ProviderError> {
        let body = json!({
            "model": self.model,
            "messages": [
                { "role": "system", "content": instructions },
                { "role": "user", "content": data.to_string() },
            ],
            "response_format": {
                "type": "json_schema",
                "json_schema": { "name": "result", "strict": true, "schema": output_schema },
            },
        });
        let completion: Completion = serde_json::from_slice(&self.send_request(&body).await?)?;
        Ok(serde_json::from_str(&extract_content(completion)?)?)
    }

    async fn send_request(&self, body: &Value) -> Result<Vec<u8>, ProviderError> {
        let mut request = self
            .client
            .post(self.endpoint.clone())
            .timeout(self.timeout)
            .json(body);
        if let Some(api_key) = &self.api_key {
            request = request.bearer_auth(api_key);
        }
        let mut response = request.send().await?.error_for_status()?;
        let mut bytes = Vec::new();
        while let Some(chunk) = response.chunk().await? {
            bytes.extend_from_slice(&chunk);
            if bytes.len() > MAX_RESPONSE_BYTES {
                return Err(ProviderError::Malformed("body exceeds MAX_RESPONSE_BYTES"));
            }
        }
        Ok(bytes)
    }
}

fn extract_content(completion: Completion) -> Result<String, ProviderError> {
    let Some(Choice {
        finish_reason,
        message,
    }) = completion.choices.into_iter().next()
    else {
        return Err(ProviderError::Malformed("choices is empty"));
    };
    match (finish_reason.as_deref(), message.content) {
        (Some("length"), _) => Err(ProviderError::Truncated),
        (Some("content_filter"), _) => Err(ProviderError::Refused),
        (_, Some(content)) => Ok(content),
        (_, None) if message.refusal.is_some() => Err(ProviderError::Refused),
        (_, None) => Err(ProviderError::Malformed("message.content is null")),
    }
}
