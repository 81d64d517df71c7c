import {createTransport} from 'nodemailer';
import type {Mailer} from './mailer';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
// Shorter than the phone's 15 s request timeout, so the rider sees the server's message.
const SMTP_TIMEOUT_MS = 6000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  if (!LOOPBACK_HOSTS.includes(url.hostname)) {
    url.searchParams.set('requireTLS', 'true');
  }
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  return {
    async sendMail(message) {
      await transport.sendMail({...message, from});
    },
  };
}
