//! Premium plans, bought through an app store or granted by an operator.

mod grant;
mod routes;
mod verifier;

pub use grant::{calculate_premium_until, grant_premium};
pub use routes::build_router;
pub use verifier::{PurchaseVerifier, VerifiedPurchase};
