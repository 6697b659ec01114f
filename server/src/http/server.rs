use std::{net::SocketAddr, time::Duration};

use anyhow::Context;
use axum::{Router, serve::ListenerExt};
use tokio::{
    net::TcpListener,
    signal::unix::{SignalKind, signal},
    time::timeout,
};
use tokio_util::sync::CancellationToken;

use crate::{live::start_relay, scheduler::Scheduler, state::AppState};

/// Keeps a stalled client or task from blocking a deployment.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(30);

/// Serves `router`, live updates and tasks until SIGINT or SIGTERM, then finishes the work in progress.
pub async fn serve_router(
    bind_address: SocketAddr,
    router: Router,
    state: &AppState,
) -> anyhow::Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let listener = TcpListener::bind(bind_address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS {bind_address}"))?;
    start_relay(state).await?;
    let scheduler = Scheduler::start(state).await?;
    tracing::info!("listening on http://{}", listener.local_addr()?);

    let shutdown = CancellationToken::new();
    let server = tokio::spawn(serve_requests(listener, router, shutdown.clone()));
    tokio::select! {
        _ = interrupt.recv() => {}
        _ = terminate.recv() => {}
    }

    tracing::info!("shutting down");
    shutdown.cancel();
    let work_in_progress =
        async { tokio::join!(server, scheduler.shut_down(), state.live.shut_down()) };
    let (server_outcome, scheduler_outcome, ()) = timeout(SHUTDOWN_TIMEOUT, work_in_progress)
        .await
        .with_context(|| format!("work was still in progress after {SHUTDOWN_TIMEOUT:?}"))?;
    server_outcome??;
    scheduler_outcome
}

async fn serve_requests(
    listener: TcpListener,
    router: Router,
    shutdown: CancellationToken,
) -> std::io::Result<()> {
    // Nagle's algorithm would delay a small event that follows another.
    let listener = listener.tap_io(|stream| {
        stream.set_nodelay(true).ok();
    });
    axum::serve(
        listener,
        router.into_make_service_with_connect_info::<SocketAddr>(),
    )
    .with_graceful_shutdown(shutdown.cancelled_owned())
    .await
}
