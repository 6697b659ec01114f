use std::{fs, sync::Arc, time::Duration};

use anyhow::{Context, anyhow, bail};
use clap::Args;
use object_store::{
    ClientOptions, ObjectStore, RetryConfig, aws::AmazonS3Builder, local::LocalFileSystem,
    path::Path, prefix::PrefixStore,
};
use url::Url;

/// Limits one request, and the period in which retries start. Their sum is shorter than the app's
/// stall timeout, so that the app learns the cause of a failure.
const S3_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Args)]
pub struct StorageConfig {
    /// Location of the encrypted files: file:///directory or s3://bucket/prefix
    #[arg(long, env, default_value = "file:///var/lib/stayward/files")]
    pub storage_url: String,

    /// Address of the S3-compatible store, such as https://s3.eu-west-2.amazonaws.com
    #[arg(long, env)]
    pub s3_endpoint: Option<Url>,

    /// Region that S3 requests are signed for
    #[arg(long, env, default_value = "us-east-1")]
    pub s3_region: String,

    /// Access key of the S3-compatible store
    #[arg(long, env, hide_env_values = true)]
    pub s3_access_key_id: Option<String>,

    /// Secret of that access key
    #[arg(long, env, hide_env_values = true)]
    pub s3_secret_access_key: Option<String>,
}

impl StorageConfig {
    pub(super) fn open_store(&self) -> anyhow::Result<Arc<dyn ObjectStore>> {
        let url = Url::parse(&self.storage_url).context("STORAGE_URL is not a URL")?;
        match url.scheme() {
            "file" => open_directory(&url),
            "s3" => self.open_bucket(&url),
            scheme => bail!("STORAGE_URL has the scheme {scheme}, expected file or s3"),
        }
        .with_context(|| format!("cannot use STORAGE_URL {url}"))
    }

    /// Requires the endpoint and both keys. Without keys, the client would query instance metadata.
    fn open_bucket(&self, url: &Url) -> anyhow::Result<Arc<dyn ObjectStore>> {
        let (Some(endpoint), Some(access_key_id), Some(secret_access_key)) = (
            &self.s3_endpoint,
            &self.s3_access_key_id,
            &self.s3_secret_access_key,
        ) else {
            bail!("S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must all be set");
        };
        let bucket = AmazonS3Builder::new()
            .with_client_options(ClientOptions::new().with_timeout(S3_TIMEOUT))
            .with_bucket_name(url.host_str().context("the bucket name is missing")?)
            .with_endpoint(endpoint.as_str().trim_end_matches('/'))
            .with_allow_http(endpoint.scheme() == "http")
            .with_region(&self.s3_region)
            .with_access_key_id(access_key_id)
            .with_secret_access_key(secret_access_key)
            .with_retry(RetryConfig {
                retry_timeout: S3_TIMEOUT,
                ..RetryConfig::default()
            })
            .build()?;
        let prefix = Path::from_url_path(url.path())?;
        Ok(Arc::new(PrefixStore::new(bucket, prefix)))
    }
}

fn open_directory(url: &Url) -> anyhow::Result<Arc<dyn ObjectStore>> {
    let directory = url
        .to_file_path()
        .map_err(|()| anyhow!("the path must be absolute, as in file:///directory"))?;
    fs::create_dir_all(&directory)?;
    let store = LocalFileSystem::new_with_prefix(directory)?
        .with_fsync(true)
        .with_automatic_cleanup(true);
    Ok(Arc::new(store))
}
