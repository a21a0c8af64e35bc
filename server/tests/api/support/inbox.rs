use std::io::{self, BufRead, BufReader, Write};
use std::net::{SocketAddr, TcpListener, TcpStream};
use std::sync::{Arc, Mutex};
use std::thread;

use mail_parser::MessageParser;
use mailin::{Action, Handler, SessionBuilder, response};

#[derive(Clone, Copy, Default, PartialEq)]
pub enum InboxMode {
    #[default]
    Accept,
    /// Answers each recipient with a permanent error that quotes the address.
    Refuse,
    /// Accepts connections and never answers.
    Hang,
}

#[derive(Clone)]
pub struct Mail {
    pub recipient: String,
    pub subject: String,
    pub text: String,
    pub html: String,
    pub message_id: Option<String>,
}

#[derive(Default)]
struct InboxState {
    mode: InboxMode,
    mails: Vec<Mail>,
    connection_count: usize,
}

/// An SMTP server on a free loopback port. It keeps mail in memory and relays none.
pub struct Inbox {
    address: SocketAddr,
    state: Arc<Mutex<InboxState>>,
}

impl Inbox {
    pub fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let address = listener.local_addr().unwrap();
        let state = Arc::new(Mutex::new(InboxState::default()));
        let weak_state = Arc::downgrade(&state);
        thread::spawn(move || {
            for stream in listener.incoming() {
                let Some(state) = weak_state.upgrade() else {
                    break;
                };
                thread::spawn(move || serve_connection(stream?, state));
            }
        });
        Self { address, state }
    }

    pub fn get_url(&self) -> String {
        format!("smtp://{}", self.address)
    }

    pub fn set_mode(&self, mode: InboxMode) {
        self.state.lock().unwrap().mode = mode;
    }

    /// The server responds only after a mail is accepted, so a test need not wait for one.
    pub fn get_mails(&self) -> Vec<Mail> {
        self.state.lock().unwrap().mails.clone()
    }

    pub fn get_latest_code(&self, recipient: &str) -> String {
        let mails = &self.state.lock().unwrap().mails;
        let mail = mails.iter().rfind(|mail| mail.recipient == recipient);
        mail.expect("no mail to this recipient").subject[..6].to_owned()
    }

    /// The number of connections accepted so far.
    pub fn get_connection_count(&self) -> usize {
        self.state.lock().unwrap().connection_count
    }
}

fn serve_connection(mut stream: TcpStream, state: Arc<Mutex<InboxState>>) -> io::Result<()> {
    state.lock().unwrap().connection_count += 1;
    let mut reader = BufReader::new(stream.try_clone()?);
    if state.lock().unwrap().mode == InboxMode::Hang {
        return io::copy(&mut reader, &mut io::sink()).map(drop);
    }
    let handler = MailHandler {
        state,
        recipient: String::new(),
        data: Vec::new(),
    };
    let mut session = SessionBuilder::new("localhost").build(stream.peer_addr()?.ip(), handler);
    stream.write_all(&session.greeting().buffer()?)?;
    let mut line = Vec::new();
    while reader.read_until(b'\n', &mut line)? > 0 {
        let reply = session.process(&line);
        line.clear();
        if reply.action != Action::NoReply {
            stream.write_all(&reply.buffer()?)?;
        }
    }
    Ok(())
}

struct MailHandler {
    state: Arc<Mutex<InboxState>>,
    recipient: String,
    data: Vec<u8>,
}

impl Handler for MailHandler {
    fn rcpt(&mut self, recipient: &str) -> mailin::Response {
        self.recipient = recipient.to_owned();
        match self.state.lock().unwrap().mode {
            InboxMode::Refuse => mailin::Response::custom(550, format!("<{recipient}> is unknown")),
            _ => response::OK,
        }
    }

    fn data(&mut self, bytes: &[u8]) -> io::Result<()> {
        self.data.write_all(bytes)
    }

    fn data_end(&mut self) -> mailin::Response {
        let data = std::mem::take(&mut self.data);
        let message = MessageParser::default().parse(&data).unwrap();
        self.state.lock().unwrap().mails.push(Mail {
            recipient: self.recipient.clone(),
            subject: message.subject().unwrap().to_owned(),
            text: message.body_text(0).unwrap().into_owned(),
            html: message.body_html(0).unwrap().into_owned(),
            message_id: message.message_id().map(str::to_owned),
        });
        response::OK
    }
}
