import { once } from "node:events";
import type { AddressInfo } from "node:net";

import type { Email } from "@meumocho/server/adapters/mailer";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export interface FakeSmtpServer {
  url: string;
  /** Oldest first. */
  emails: Email[];
  /** While unavailable, the server refuses every message. */
  setAvailable(isAvailable: boolean): void;
  stop(): Promise<void>;
}

/** An SMTP server on loopback that keeps the messages it receives. */
export async function startFakeSmtpServer(): Promise<FakeSmtpServer> {
  const emails: Email[] = [];
  let isAvailable = true;
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onMailFrom: (_address, _session, callback) =>
      callback(isAvailable ? null : new Error("isAvailable is false")),
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        emails.push(
          ...session.envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })),
        );
        callback();
      }, callback);
    },
  });
  // A client that is killed while it sends emits "error", which would end the process.
  smtpServer.on("error", () => {});
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    emails,
    setAvailable(value) {
      isAvailable = value;
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
