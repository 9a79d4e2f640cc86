import { startMailServer } from '@/dev/mailServer';

// The functions find it through functions/.env.demo-wristward.
const SMTP_PORT = 1025;

void startMailServer({
  port: SMTP_PORT,
  onMail: ({ to, subject, text }) => console.log(`To: ${to}\nSubject: ${subject}\n\n${text}`),
});
