import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import type {MailMessage} from '../../server/mail/mailer';

export interface Inbox {
  port: number;
  /** Newest first. */
  messages: MailMessage[];
  findSignInCode(email: string): string | undefined;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it receives. */
export async function startInbox(port = 0): Promise<Inbox> {
  const messages: MailMessage[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({subject = '', text = '', html}) => {
        messages.unshift({
          to: session.envelope.rcptTo[0]?.address ?? '',
          subject,
          text,
          html: html || '',
        });
        callback();
      }, callback);
    },
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    port: (server.server.address() as AddressInfo).port,
    messages,
    findSignInCode: email =>
      messages.find(message => message.to === email)?.text.match(/\d{6}/)?.[0],
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
