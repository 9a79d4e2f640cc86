import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

export interface MailServer {
  close(): Promise<void>;
}

interface MailServerOptions {
  port: number;
  onMail(mail: ReceivedMail): void;
  /** Picks recipients to turn away, as a failing server would. */
  refuses?(address: string): boolean;
}

/** An SMTP server on loopback that hands each mail to `onMail` and delivers nothing. */
export function startMailServer({ port, onMail, refuses }: MailServerOptions): Promise<MailServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, done) {
      done(refuses?.(address) ? new Error('Mailbox unavailable') : undefined);
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) onMail({ to: address, subject, text });
        done();
      }, done);
    },
  });
  const close = (): Promise<void> => new Promise((resolve) => server.close(() => resolve()));

  return new Promise((resolve, reject) => {
    server.on('error', reject);
    server.listen(port, '127.0.0.1', () => resolve({ close }));
  });
}
