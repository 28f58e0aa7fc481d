import { createTransport } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Replaces the display name of the configured sender. */
  fromName?: string;
  replyTo?: string;
  /** The local part of the Message-ID. Pass the same value on every retry. */
  messageKey?: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export interface Mailer {
  /** Rejects with nodemailer's error, which has `responseCode` if the SMTP server answered. */
  send(mail: Mail): Promise<void>;
  close(): void;
}

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 60_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const [sender] = parseAddresses(from, { flatten: true });
  const senderAddress = sender?.address ?? from;
  const senderDomain = senderAddress.slice(senderAddress.lastIndexOf('@') + 1);
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
  return {
    async send({ to, fromName, messageKey, ...content }) {
      await transport.sendMail({
        ...content,
        from: { name: fromName ?? (sender?.name || 'Treuva'), address: senderAddress },
        to: { name: '', address: to },
        messageId: messageKey && `<${messageKey}@${senderDomain}>`,
      });
    },
    close: () => transport.close(),
  };
}
