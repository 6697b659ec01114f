//! A client that is still sending when its connection closes sees a network error, not the response.

use std::{
    sync::{Arc, Mutex, PoisonError},
    time::Duration,
};

use axum::{
    body::{Body, Bytes, HttpBody},
    extract::Request,
    middleware::Next,
    response::Response,
};
use futures_util::{Stream, StreamExt, stream};
use tokio::time::timeout;

const MAX_DISCARDED_BYTES: usize = 128 * 1024 * 1024;
const STALL_TIMEOUT: Duration = Duration::from_secs(5);

/// Holds the response until the part of the body that the handler did not read has arrived.
pub async fn drain_request_body(request: Request, next: Next) -> Response {
    if request.body().is_end_stream() {
        return next.run(request).await;
    }
    let (parts, body) = request.into_parts();
    let chunks = Arc::new(Mutex::new(body.into_data_stream().fuse()));
    let handler_body = Body::from_stream(share_stream(chunks.clone()));
    let response = next.run(Request::from_parts(parts, handler_body)).await;
    discard_chunks(share_stream(chunks)).await;
    response
}

fn share_stream<S: Stream + Unpin>(source: Arc<Mutex<S>>) -> impl Stream<Item = S::Item> {
    stream::poll_fn(move |context| {
        let mut source = source.lock().unwrap_or_else(PoisonError::into_inner);
        source.poll_next_unpin(context)
    })
}

async fn discard_chunks(mut chunks: impl Stream<Item = Result<Bytes, axum::Error>> + Unpin) {
    let mut discarded_bytes = 0;
    while discarded_bytes < MAX_DISCARDED_BYTES
        && let Ok(Some(Ok(chunk))) = timeout(STALL_TIMEOUT, chunks.next()).await
    {
        discarded_bytes += chunk.len();
    }
}
