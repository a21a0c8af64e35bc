use futures_util::future::join_all;
use serde_json::json;
use tokio::net::TcpSocket;
use tokio::time::{Duration, sleep, timeout};

use crate::harness::{POLL_INTERVAL, Scenario};
use crate::support::{InboxMode, ServerProcess, TestDatabase};

/// Several times the test server's database pool, which sign-ins must not occupy while they wait.
const SIGN_IN_COUNT: usize = 20;
const SIGN_IN_TIMEOUT: Duration = Duration::from_secs(20);

async fn start_with_smtp_url(scenario: &Scenario, smtp_url: &str) -> ServerProcess {
    ServerProcess::start_with(scenario.get_database(), &[("SMTP_URL", smtp_url)]).await
}

async fn assert_sign_ins_fail(scenario: &Scenario, process: &ServerProcess) {
    let client = process.connect_as(&scenario.setup.anonymous);
    let requests = (0..SIGN_IN_COUNT).map(|index| {
        client.post(
            "/auth/code",
            json!({"email": format!("new{index}@example.edu")}),
        )
    });
    for response in timeout(SIGN_IN_TIMEOUT, join_all(requests)).await.unwrap() {
        assert_eq!(response.get_error(), (503, "mail_unavailable"));
    }
}

#[actix_web::test]
async fn refuses_sign_ins_and_accepts_ballots_while_smtp_is_down() {
    let scenario = Scenario::create_open(TestDatabase::create(), 20).await;
    // A bound socket that does not listen reserves the port and refuses connections.
    let smtp_socket = TcpSocket::new_v4().unwrap();
    smtp_socket.bind(([127, 0, 0, 1], 0).into()).unwrap();
    let smtp_url = format!("smtp://{}", smtp_socket.local_addr().unwrap());
    let process = start_with_smtp_url(&scenario, &smtp_url).await;

    assert_sign_ins_fail(&scenario, &process).await;
    scenario.cast_ballots(&process, 0..20).await;

    scenario.assert_integrity(&process).await;
}

#[actix_web::test]
async fn accepts_ballots_while_sign_ins_wait_for_a_hanging_smtp_server() {
    let scenario = Scenario::create_open(TestDatabase::create(), 20).await;
    let inbox = &scenario.setup.inbox;
    inbox.set_mode(InboxMode::Hang);
    let process = start_with_smtp_url(&scenario, &inbox.get_url()).await;

    let mut sign_ins = Box::pin(assert_sign_ins_fail(&scenario, &process));
    let voting = async {
        while inbox.get_connection_count() == 0 {
            sleep(POLL_INTERVAL).await;
        }
        scenario.cast_ballots(&process, 0..20).await;
    };
    tokio::select! {
        () = &mut sign_ins => panic!("voting waited for the sign-ins"),
        () = voting => {}
    }
    sign_ins.await;

    scenario.assert_integrity(&process).await;
}
