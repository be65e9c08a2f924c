import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
  code: string | undefined;
}

export interface MailSink {
  url: string;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that delivers nothing. It replies when `onMail` settles, and refuses if it fails. */
export async function startMailSink(onMail: (mail: ReceivedMail) => unknown): Promise<MailSink> {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream)
        .then(({ subject = '', text = '' }) =>
          onMail({ recipients, subject, text, code: /\d{6}/.exec(text)?.[0] }),
        )
        .then(() => callback(), callback);
    },
  });
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
