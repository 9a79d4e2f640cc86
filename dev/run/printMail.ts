import { startMailServer } from '@/dev/mailServer';
import { SMTP_PORT } from '@/dev/project';

void startMailServer({
  port: SMTP_PORT,
  onMail: ({ to, subject, text }) => console.log(`To: ${to}\nSubject: ${subject}\n\n${text}`),
});
