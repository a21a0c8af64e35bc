import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { waitUntil } from "./processes";

export interface Mail {
  recipient: string;
  subject: string;
  text: string;
}

export interface Inbox {
  smtpUrl: string;
  /** Removes the oldest mail to `recipient`, waiting for one if needed, and returns its code. */
  takeCode(recipient: string): Promise<string>;
  /** Sets the function that is called with each later mail. */
  setListener(listener: (mail: Mail) => void): void;
  stop(): Promise<void>;
}

const CODE_LENGTH = 6;

/** Starts an SMTP server on a free loopback port. It keeps mail in memory and relays none. */
export async function startInbox(): Promise<Inbox> {
  const mails: Mail[] = [];
  let listener: ((mail: Mail) => void) | undefined;

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        for (const { address } of envelope.rcptTo) {
          const mail = { recipient: address, subject, text };
          mails.push(mail);
          listener?.(mail);
        }
        callback();
      }, callback);
    },
  });
  // A server process that stops resets its pooled connections, which is no fault of the inbox.
  smtpServer.on("error", (error: NodeJS.ErrnoException) => {
    if (error.code !== "ECONNRESET" && error.code !== "EPIPE") {
      throw error;
    }
  });
  const socketServer = smtpServer.listen(0, "127.0.0.1");
  await once(socketServer, "listening");

  return {
    smtpUrl: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    async takeCode(recipient) {
      const findIndex = (): number => mails.findIndex((mail) => mail.recipient === recipient);
      await waitUntil(`a mail to ${recipient} arrives`, () => findIndex() >= 0);
      return mails.splice(findIndex(), 1)[0]!.subject.slice(0, CODE_LENGTH);
    },
    setListener(nextListener) {
      listener = nextListener;
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
