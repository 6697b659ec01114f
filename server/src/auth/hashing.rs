use argon2::{
    Argon2, Params,
    password_hash::{PasswordHasher, PasswordVerifier, phc::PasswordHash},
};
use tokio::{sync::Semaphore, task::spawn_blocking};

const CODE_HASH_KIBIBYTES: u32 = 46 * 1024;
const CODE_HASH_PASS_COUNT: u32 = 1;

/// Bounds the memory of simultaneous sign-ins.
static CODE_HASH_PERMITS: Semaphore = Semaphore::const_new(2);

pub async fn hash_code(code: String) -> anyhow::Result<String> {
    let params = Params::new(
        CODE_HASH_KIBIBYTES,
        CODE_HASH_PASS_COUNT,
        Params::DEFAULT_P_COST,
        None,
    )?;
    let hash = run_blocking(move || Argon2::from(params).hash_password(code.as_bytes())).await??;
    Ok(hash.to_string())
}

pub async fn verify_code_hash(code: String, hash: String) -> anyhow::Result<bool> {
    run_blocking(move || verify_hash(&code, &hash)).await
}

/// Uses the minimum cost: the hash is checked on every request, and 256 random bits cannot be guessed.
pub fn hash_session_secret(secret: &str) -> anyhow::Result<String> {
    let params = Params::new(
        Params::MIN_M_COST,
        Params::MIN_T_COST,
        Params::MIN_P_COST,
        None,
    )?;
    Ok(Argon2::from(params)
        .hash_password(secret.as_bytes())?
        .to_string())
}

/// Compares at the cost that `hash` records.
pub fn verify_hash(secret: &str, hash: &str) -> bool {
    PasswordHash::new(hash).is_ok_and(|hash| {
        Argon2::default()
            .verify_password(secret.as_bytes(), &hash)
            .is_ok()
    })
}

async fn run_blocking<T: Send + 'static>(
    operation: impl FnOnce() -> T + Send + 'static,
) -> anyhow::Result<T> {
    let permit = CODE_HASH_PERMITS.acquire().await?;
    let task = spawn_blocking(move || {
        let _permit = permit;
        operation()
    });
    Ok(task.await?)
}
