import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from './mailer.ts';

it('reports a refused recipient without the address', async () => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`no mailbox ${address}`)),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  onTestFinished(() => smtpServer.close());
  await once(listener, 'listening');
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${listener.address().port}`, 'a@example.com');

  const sending = mailer.sendMail({ to: { name: 'Zoë', address: 'zoe@example.com' }, text: 'Hi' });

  await expect(sending).rejects.toEqual(
    new Error('SMTP failed: {"code":"EENVELOPE","command":"RCPT TO","responseCode":550}'),
  );
});
