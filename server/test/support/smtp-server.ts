import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface DevelopmentSmtpServer {
  url: string;
  /** While false, each connection is closed with the reply 421. */
  setAvailable(isAvailable: boolean): void;
  close(): Promise<void>;
}

/** Accepts mail on a free loopback port and passes it to `onMail`. It delivers nothing. */
export async function startSmtpServer(
  onMail: (mail: ParsedMail) => void,
): Promise<DevelopmentSmtpServer> {
  let acceptsConnections = true;
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onConnect(_session, callback) {
      if (acceptsConnections) callback();
      else callback(Object.assign(new Error('Service not available'), { responseCode: 421 }));
    },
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
    setAvailable(isAvailable) {
      acceptsConnections = isAvailable;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
