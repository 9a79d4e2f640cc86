import { createTransport } from 'nodemailer';
import { z } from 'zod';

import { Failure } from '@/domain/failure';
import { SECOND_MS } from '@/domain/time/durations';

const IMPLICIT_TLS_PORT = 465;

// The rest of an SMTP error can quote the mail or its recipient, so it stays out of the log.
const smtpErrorSchema = z.object({ code: z.string(), responseCode: z.number().optional() });

export interface Letter {
  subject: string;
  text: string;
}

export interface Mail extends Letter {
  to: string;
}

export interface Mailer {
  /** Fails with `mailDown` unless the mail server took the mail. */
  send(mail: Mail): Promise<void>;
}

export interface SmtpSettings {
  host: string;
  port: number;
  sender: string;
  login?: { user: string; pass: string };
}

export function createSmtpMailer({ host, port, sender, login }: SmtpSettings): Mailer {
  const transport = createTransport({
    host,
    port,
    auth: login,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: login !== undefined,
    // The app waits 15 s for an answer.
    connectionTimeout: 5 * SECOND_MS,
    greetingTimeout: 5 * SECOND_MS,
    socketTimeout: 10 * SECOND_MS,
  });

  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ from: sender, to, subject, text });
      } catch (error) {
        throw new Failure('mailDown', smtpErrorSchema.safeParse(error).data);
      }
    },
  };
}
