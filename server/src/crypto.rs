use aes_gcm::{
    Aes256Gcm,
    aead::{Aead, KeyInit, Payload},
};
use anyhow::Context;
use base64::prelude::{BASE64_STANDARD, Engine};
use uuid::Uuid;

const KEY_BYTES: usize = 32;
const NONCE_BYTES: usize = 12;

/// AES-256-GCM. A ciphertext starts with its nonce and is bound to the id of the row that owns it.
pub struct Cipher(Aes256Gcm);

impl Cipher {
    /// The error names `setting_name`, and never quotes `encoded_key`.
    pub fn from_setting(setting_name: &str, encoded_key: &str) -> anyhow::Result<Self> {
        BASE64_STANDARD
            .decode(encoded_key)
            .ok()
            .and_then(|key| Aes256Gcm::new_from_slice(&key).ok())
            .map(Self)
            .with_context(|| format!("{setting_name} must be {KEY_BYTES} bytes in base64"))
    }

    pub fn encrypt(&self, plaintext: &[u8], owner_id: Uuid) -> anyhow::Result<Vec<u8>> {
        let nonce: [u8; NONCE_BYTES] = rand::random();
        let payload = Payload {
            msg: plaintext,
            aad: owner_id.as_bytes(),
        };
        let ciphertext = self.0.encrypt(&nonce.into(), payload)?;
        Ok([nonce.as_slice(), &ciphertext].concat())
    }

    pub fn decrypt(&self, encrypted: &[u8], owner_id: Uuid) -> anyhow::Result<Vec<u8>> {
        let (nonce, ciphertext) = encrypted
            .split_first_chunk::<NONCE_BYTES>()
            .with_context(|| format!("ciphertext of {owner_id} is shorter than its nonce"))?;
        let payload = Payload {
            msg: ciphertext,
            aad: owner_id.as_bytes(),
        };
        self.0
            .decrypt(nonce.into(), payload)
            .with_context(|| format!("ciphertext of {owner_id} failed authentication"))
    }

    /// Generates an account's data key and returns it encrypted.
    pub fn generate_wrapped_key(&self, account_id: Uuid) -> anyhow::Result<Vec<u8>> {
        self.encrypt(&rand::random::<[u8; KEY_BYTES]>(), account_id)
    }

    pub fn unwrap_key(&self, wrapped_key: &[u8], account_id: Uuid) -> anyhow::Result<Self> {
        let key = self.decrypt(wrapped_key, account_id)?;
        Ok(Self(Aes256Gcm::new_from_slice(&key)?))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_cipher() -> Cipher {
        Cipher::from_setting("KEY", &BASE64_STANDARD.encode([7; KEY_BYTES])).unwrap()
    }

    #[test]
    fn ciphertext_decrypts_for_its_owner() {
        let owner_id = Uuid::new_v4();
        let encrypted = create_cipher().encrypt(b"secret", owner_id).unwrap();

        assert_eq!(
            create_cipher().decrypt(&encrypted, owner_id).unwrap(),
            b"secret"
        );
    }

    #[test]
    fn ciphertext_does_not_decrypt_for_another_owner() {
        let encrypted = create_cipher().encrypt(b"secret", Uuid::new_v4()).unwrap();

        assert!(create_cipher().decrypt(&encrypted, Uuid::new_v4()).is_err());
    }

    #[test]
    fn short_key_is_rejected() {
        assert!(Cipher::from_setting("KEY", &BASE64_STANDARD.encode([7; 16])).is_err());
    }
}
