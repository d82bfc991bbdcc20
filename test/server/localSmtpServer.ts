import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { MemoryMailer } from './MemoryMailer';

/** Starts an SMTP server on loopback that delivers every message to `mailbox`. */
export async function startLocalSmtpServer() {
  const mailbox = new MemoryMailer();
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      const { subject = '', text = '', html } = await simpleParser(stream);
      await mailbox.sendMail({
        to: envelope.rcptTo[0].address,
        subject,
        text,
        html: html || '',
      });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mailbox,
    stop: () => new Promise<void>(resolve => smtpServer.close(() => resolve())),
  };
}
