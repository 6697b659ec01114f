//! Encrypted files in an object store.
//!
//! A file is a series of separately encrypted chunks at `account_id/storage_key/index`, so a
//! transfer holds one chunk in memory and needs no multipart upload that a crash could abandon.

mod config;

use std::sync::Arc;

pub use config::StorageConfig;
use futures_util::{Stream, StreamExt, TryStreamExt, stream};
use object_store::{ObjectStore, ObjectStoreExt, path::Path};
use tokio::task::spawn_blocking;
use uuid::Uuid;

use crate::{crypto::Cipher, error::ApiError};

/// Size of every chunk but a file's last. Stored files depend on this value.
pub const CHUNK_BYTES: usize = 2 * 1024 * 1024;

#[derive(Clone)]
pub struct Storage(Arc<dyn ObjectStore>);

impl Storage {
    pub fn open(config: &StorageConfig) -> anyhow::Result<Self> {
        config.open_store().map(Self)
    }

    pub fn open_file(&self, account_id: Uuid, storage_key: Uuid, cipher: Cipher) -> StoredFile {
        StoredFile {
            store: self.0.clone(),
            cipher: Arc::new(cipher),
            account_id,
            storage_key,
        }
    }

    /// Deletes every object of the account. It needs no row, and repeating it is harmless.
    pub async fn delete_account_files(&self, account_id: Uuid) -> anyhow::Result<()> {
        self.delete_prefix(account_id.to_string().into()).await
    }

    pub async fn delete_file(&self, account_id: Uuid, storage_key: Uuid) -> anyhow::Result<()> {
        self.delete_prefix(format!("{account_id}/{storage_key}").into())
            .await
    }

    async fn delete_prefix(&self, prefix: Path) -> anyhow::Result<()> {
        let objects: Vec<_> = self.0.list(Some(&prefix)).try_collect().await?;
        let paths = stream::iter(objects).map(|object| Ok(object.location));
        self.0
            .delete_stream(paths.boxed())
            .try_collect::<Vec<_>>()
            .await?;
        Ok(())
    }
}

#[derive(Clone)]
pub struct StoredFile {
    store: Arc<dyn ObjectStore>,
    cipher: Arc<Cipher>,
    pub account_id: Uuid,
    pub storage_key: Uuid,
}

impl StoredFile {
    pub async fn write_chunk(&self, index: u64, plaintext: Vec<u8>) -> anyhow::Result<()> {
        let (cipher, chunk_id) = (self.cipher.clone(), self.derive_chunk_id(index));
        let encrypted = spawn_blocking(move || cipher.encrypt(&plaintext, chunk_id)).await??;
        self.store
            .put(&self.build_chunk_path(index), encrypted.into())
            .await?;
        Ok(())
    }

    /// Yields the plaintext, and an error at a chunk that is missing, altered or out of position.
    pub fn read_chunks(self, size_bytes: u64) -> impl Stream<Item = anyhow::Result<Vec<u8>>> {
        stream::iter(0..count_chunks(size_bytes)).then(move |index| self.clone().read_chunk(index))
    }

    /// Rewrites each unreadable chunk of the file at `storage_key`, which has this file's content.
    pub async fn repair_duplicate(&self, storage_key: Uuid, size_bytes: u64) -> anyhow::Result<()> {
        let duplicate = Self {
            storage_key,
            ..self.clone()
        };
        for index in 0..count_chunks(size_bytes) {
            if let Err(error) = duplicate.clone().read_chunk(index).await {
                tracing::warn!(%storage_key, index, "rewriting unreadable chunk: {error:#}");
                let plaintext = self.clone().read_chunk(index).await?;
                duplicate.write_chunk(index, plaintext).await?;
            }
        }
        Ok(())
    }

    async fn read_chunk(self, index: u64) -> anyhow::Result<Vec<u8>> {
        let encrypted = self
            .store
            .get(&self.build_chunk_path(index))
            .await?
            .bytes()
            .await?;
        spawn_blocking(move || self.cipher.decrypt(&encrypted, self.derive_chunk_id(index))).await?
    }

    fn build_chunk_path(&self, index: u64) -> Path {
        format!("{}/{}/{index}", self.account_id, self.storage_key).into()
    }

    /// Binds a ciphertext to its file and its index.
    fn derive_chunk_id(&self, index: u64) -> Uuid {
        Uuid::from_u128(self.storage_key.as_u128() ^ u128::from(index))
    }
}

fn count_chunks(size_bytes: u64) -> u64 {
    size_bytes.div_ceil(CHUNK_BYTES as u64)
}

pub fn map_storage_error(cause: anyhow::Error) -> ApiError {
    ApiError::Unavailable {
        code: "storage_unavailable",
        cause,
    }
}
