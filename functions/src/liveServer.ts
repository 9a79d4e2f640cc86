import { setTimeout } from 'node:timers/promises';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

import { createSmtpMailer, type SmtpSettings } from '@/functions/src/mail/mailer';
import type { Server } from '@/functions/src/server';

const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', { default: 587 });
const smtpUser = defineString('SMTP_USER', { description: 'Blank if the server needs no login.' });
const mailSender = defineString('MAIL_SENDER', { description: 'Wristward <name@example.com>' });
export const smtpPassword = defineSecret('SMTP_PASSWORD');

function readSmtpSettings(): SmtpSettings {
  const user = smtpUser.value();
  return {
    host: smtpHost.value(),
    port: smtpPort.value(),
    sender: mailSender.value(),
    login: user ? { user, pass: smtpPassword.value() } : undefined,
  };
}

export function createLiveServer(): Server {
  const app = initializeApp();
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    // Read at each send, because only the functions that send mail are given the secret.
    mailer: { send: (mail) => createSmtpMailer(readSmtpSettings()).send(mail) },
    now: Date.now,
    wait: setTimeout,
  };
}
