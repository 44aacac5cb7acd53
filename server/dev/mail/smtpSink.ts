import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type ReceivedEmail = { to: string; subject: string; text: string; html: string };

export type SmtpSink = {
  url: string;
  /** Oldest first. */
  emails: ReceivedEmail[];
  stop(): Promise<void>;
};

/** Starts an SMTP server on a free port that keeps what it receives in memory. */
export async function startSmtpSink(): Promise<SmtpSink> {
  const emails: ReceivedEmail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        emails.push({ to, subject, text, html: html || '' });
        callback();
      }, callback);
    },
  });
  server.on('error', (error) => console.error(`Mail sink: ${error.message}`));
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  // A TCP listener's address is never a string or null.
  const { port } = listener.address() as AddressInfo;

  return {
    url: `smtp://127.0.0.1:${port}`,
    emails,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
