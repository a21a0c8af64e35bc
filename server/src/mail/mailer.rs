use std::time::{Duration, Instant};

use actix_web::http::StatusCode;
use anyhow::{Context, anyhow, ensure};
use futures_util::{StreamExt, stream};
use lettre::transport::smtp::PoolConfig;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use tokio::sync::{mpsc, oneshot};

use crate::config::SmtpUrl;
use crate::error::{ApiError, ApiResult};

/// lettre's pool size limits only idle connections, so the queue limits the active ones.
const MAX_CONNECTION_COUNT: u32 = 16;
const MAX_QUEUE_LENGTH: usize = 1024;
const QUEUE_TIMEOUT: Duration = Duration::from_secs(4);
const SEND_TIMEOUT: Duration = Duration::from_secs(5);
const RETRY_AFTER_SECONDS: u32 = 5;

type Transport = AsyncSmtpTransport<Tokio1Executor>;

struct Delivery {
    message: Message,
    queued_at: Instant,
    result_sender: oneshot::Sender<anyhow::Result<()>>,
}

/// A bounded queue in front of a pool of SMTP connections.
pub struct Mailer {
    queue: mpsc::Sender<Delivery>,
}

impl Mailer {
    /// Spawns the task that owns the connections. It ends when the mailer is dropped.
    pub fn start(smtp_url: &SmtpUrl) -> anyhow::Result<Self> {
        let transport = Transport::from_url(smtp_url.0.as_str())
            .map_err(|error| anyhow!("SMTP_URL is invalid: {error}"))?
            .pool_config(PoolConfig::new().max_size(MAX_CONNECTION_COUNT))
            .build();
        let (queue, receiver) = mpsc::channel(MAX_QUEUE_LENGTH);
        tokio::spawn(process_queue(transport, receiver));
        Ok(Self { queue })
    }

    /// Returns once the SMTP server has accepted `message`.
    pub async fn send_message(&self, message: Message) -> ApiResult<()> {
        let (result_sender, result_receiver) = oneshot::channel();
        let delivery = Delivery {
            message,
            queued_at: Instant::now(),
            result_sender,
        };
        self.queue
            .try_send(delivery)
            .map_err(|_| create_unavailable_error(anyhow!("the mail queue is full")))?;
        let result = result_receiver.await.map_err(ApiError::internal)?;
        result.map_err(create_unavailable_error)
    }
}

async fn process_queue(transport: Transport, mut receiver: mpsc::Receiver<Delivery>) {
    let transport = &transport;
    stream::poll_fn(|context| receiver.poll_recv(context))
        .for_each_concurrent(MAX_CONNECTION_COUNT as usize, |delivery| async move {
            let result = deliver_message(transport, delivery.message, delivery.queued_at).await;
            // Fails only if the request was dropped, and then nobody needs the result.
            let _ = delivery.result_sender.send(result);
            // lettre returns the connection to its pool in a spawned task. If the next delivery
            // started first, it would open a further connection.
            tokio::task::yield_now().await;
        })
        .await;
}

async fn deliver_message(
    transport: &Transport,
    message: Message,
    queued_at: Instant,
) -> anyhow::Result<()> {
    ensure!(
        queued_at.elapsed() < QUEUE_TIMEOUT,
        "timeout in the mail queue"
    );
    // lettre's own timeout does not bound a whole send. A connection that times out here returns to
    // the pool in the middle of a command, and its next use fails and discards it.
    tokio::time::timeout(SEND_TIMEOUT, transport.send(message))
        .await
        .context("timeout while sending to SMTP_URL")?
        .map(drop)
        .map_err(|error| match error.status() {
            // The reply's text can quote the recipient's address, which must not reach the log.
            Some(status) => anyhow!("the server at SMTP_URL replied with status {status}"),
            None => anyhow!("cannot send to SMTP_URL: {error}"),
        })
}

fn create_unavailable_error(cause: anyhow::Error) -> ApiError {
    let message = "We couldn't send the e-mail. Check the address, or try again in a moment.";
    ApiError::new(StatusCode::SERVICE_UNAVAILABLE, "mail_unavailable", message)
        .with_retry_after(RETRY_AFTER_SECONDS)
        .with_cause(cause)
}
