import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { TestServer } from './server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

export interface MailSink {
  /** Settings for `startTestServer({ env })`. */
  env: Record<string, string>;
  /** While set, connections are turned away and counted in `turnedAway`. */
  down: boolean;
  turnedAway: number;
  /** Waits until the outbox is empty, and returns what the address has received. */
  mailTo(server: TestServer, address: string): Promise<ReceivedMail[]>;
  close(): Promise<void>;
}

export const linkIn = (mail: ReceivedMail): string => /https?:\/\/\S+/.exec(mail.text)?.[0] ?? '';

const outboxOf = ({ services }: TestServer) => services.database.reader.selectFrom('outbox').select('id').execute();

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailSink(): Promise<MailSink> {
  const received: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect(_session, done) {
      if (!sink.down) return done();
      sink.turnedAway++;
      done(Object.assign(new Error('Try again later'), { responseCode: 421 }));
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        received.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        done();
      }, done);
    },
  });
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));

  const sink: MailSink = {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
      MAIL_FROM: 'laeretid@example.no',
      PUBLIC_URL: 'https://laeretid.example.no',
    },
    down: false,
    turnedAway: 0,
    async mailTo(server, address) {
      while ((await outboxOf(server)).length > 0) await sleep(25);
      return received.filter(({ to }) => to === address);
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return sink;
}
