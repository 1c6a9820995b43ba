import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface DevelopmentSmtpServer {
  url: string;
  close(): Promise<void>;
}

/** Accepts mail on a free loopback port and passes it to `onMail`. It delivers nothing. */
export async function startSmtpServer(
  onMail: (mail: ParsedMail) => void,
): Promise<DevelopmentSmtpServer> {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      simpleParser(stream)
        .then(onMail)
        .then(() => callback(), callback);
    },
  });
  server.on('error', console.warn);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
