import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail extends ParsedMail {
  /** The envelope's addresses. */
  recipients: string[];
}

export interface MailCatcher {
  url: string;
  /** Oldest first. */
  mails: CaughtMail[];
  /** Also counts when `keepsMail` is false. */
  getMailCount(): number;
  /** Rejects every recipient with this SMTP code. Null accepts mail again. */
  setRejectionCode(code: number | null): void;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback that keeps mail in memory instead of delivering it. */
export async function startMailCatcher(port = 0, { keepsMail = true } = {}): Promise<MailCatcher> {
  const mails: CaughtMail[] = [];
  let mailCount = 0;
  let responseCode: number | null = null;

  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onRcptTo(_address, _session, callback) {
      callback(
        responseCode ? Object.assign(new Error('Recipient rejected'), { responseCode }) : null,
      );
    },
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      stream.once('end', () => mailCount++);
      if (!keepsMail) return void stream.once('end', callback).resume();
      simpleParser(stream).then(mail => {
        mails.push({ ...mail, recipients });
        callback();
      }, callback);
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  // A killed client resets its connection, which smtp-server emits as an error.
  smtp.on('error', () => undefined);

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    getMailCount: () => mailCount,
    setRejectionCode(code) {
      responseCode = code;
    },
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
