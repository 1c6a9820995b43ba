import { milliseconds } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { requestResetToken } from '../../../test/support/reset-links.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();
const EMAIL = 'zoe@example.com';

const submitPage = (path, form) => server.visitorClient.post(path).type('form').send(form);

beforeEach(async () => {
  await createTestStudent(server, { email: EMAIL, fullName: `<b>Zoë</b> "O'Neil"` });
});

describe('/auth/forgot-password', () => {
  const submitEmail = (email) => submitPage('/auth/forgot-password', { email });

  it('shows the same page for a known and an unknown address', async () => {
    const knownResponse = await submitEmail(EMAIL);
    const unknownResponse = await submitEmail('nobody@example.com');

    expect(knownResponse.text).toContain('If an account exists, a reset link was sent.');
    expect(unknownResponse.text).toBe(knownResponse.text);
  });

  it('escapes a refused address in its field', async () => {
    const response = await submitEmail('"><b>zoe');

    expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;zoe"');
  });

  it('explains a refused address', async () => {
    const response = await submitEmail('zoe');

    expect(response.text).toContain('Enter an email address like name@example.com.');
  });
});

describe('/auth/reset-password', () => {
  let token, path;
  beforeEach(async () => {
    token = await requestResetToken(server, EMAIL);
    path = `/auth/reset-password?token=${token}`;
  });

  it('keeps the link usable after it is opened', async () => {
    await server.visitorClient.get(path).expect(200);

    expect((await submitPage(path, { password: 'calico2027' })).status).toBe(200);
  });

  it('links to the app', async () => {
    const response = await server.visitorClient.get(path);

    expect(response.text).toContain(`href="croquis://reset-password?token&#x3D;${token}"`);
  });

  it('lets the address wrap at its punctuation', async () => {
    const response = await server.visitorClient.get(path);

    expect(response.text).toContain('For zoe<wbr>@example<wbr>.com. ');
  });

  it('keeps the token out of caches and Referer headers', async () => {
    const { headers } = await server.visitorClient.get(path);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  it('escapes the name on the confirmation page', async () => {
    const response = await submitPage(path, { password: 'calico2027' });

    expect(response.text).toContain('All set, &lt;b&gt;Zoë&lt;/b&gt; &quot;O&#x27;Neil&quot;.');
  });

  it('confirms a repeat of the form whose response was lost', async () => {
    await submitPage(path, { email: EMAIL, password: 'calico2027' });

    const response = await submitPage(path, { email: EMAIL, password: 'calico2027' });

    expect(response.text).toContain('<h1>Password changed</h1>');
  });

  it('refuses a used link with another password', async () => {
    await submitPage(path, { email: EMAIL, password: 'calico2027' });

    const response = await submitPage(path, { email: EMAIL, password: 'muslin2027' });

    expect(response.text).toContain('This link doesn’t work');
  });

  it('explains a refused password', async () => {
    const response = await submitPage(path, { password: 'no-digits-here' });

    expect(response.text).toContain('This password needs a digit.');
  });

  it('explains an expired link', async () => {
    server.clock.advanceTime(milliseconds({ minutes: 30 }));

    expect((await server.visitorClient.get(path)).text).toContain('This link has expired');
  });

  it.each(['', '?token=', '?token=unknown', '?token=a&token=b'])(
    'explains the query %j',
    async (query) => {
      const response = await server.visitorClient.get(`/auth/reset-password${query}`);

      expect(response.status).toBe(400);
      expect(response.text).toContain('This link doesn’t work');
    },
  );
});
