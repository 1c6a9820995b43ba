import { milliseconds } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer({
  AUTH_REDIRECT_URIS: 'croquis://auth,exp://127.0.0.1:8081/--/auth,http://localhost:8082/auth',
});
const credentials = { email: 'asha@example.com', password: 'design2024' };
// The example of RFC 7636, appendix B.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';
const authorizationRequest = {
  response_type: 'code',
  client_id: 'croquis',
  redirect_uri: 'croquis://auth',
  code_challenge: CODE_CHALLENGE,
  code_challenge_method: 'S256',
};

beforeEach(async () => {
  await createTestStudent(server, credentials);
});

function getPage(query = {}) {
  return server.visitorClient.get('/auth/authorize').query({ ...authorizationRequest, ...query });
}

function submitPage({ query, form } = {}) {
  return server.visitorClient
    .post('/auth/authorize')
    .query({ ...authorizationRequest, ...query })
    .type('form')
    .send({ ...credentials, ...form });
}

async function requestCode() {
  const { headers } = await submitPage();
  return new URL(headers.location).searchParams.get('code');
}

function exchangeCode(code, values = {}) {
  return server.visitorClient
    .post('/auth/token')
    .type('form')
    .send({
      grant_type: 'authorization_code',
      client_id: 'croquis',
      redirect_uri: 'croquis://auth',
      code_verifier: CODE_VERIFIER,
      code,
      ...values,
    });
}

describe('GET /auth/authorize', () => {
  it('fills the email field with login_hint', async () => {
    const response = await getPage({ login_hint: 'asha@example.com' });

    expect(response.text).toContain('value="asha@example.com"');
  });

  it('escapes login_hint', async () => {
    const response = await getPage({ login_hint: '"><b>' });

    expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;"');
  });

  it.each([
    ['redirect_uri', 'croquis://auth/other'],
    ['client_id', 'other'],
    ['response_type', 'token'],
    ['code_challenge', undefined],
    ['code_challenge_method', 'plain'],
  ])('shows the invalid request page for %s=%s', async (name, value) => {
    const response = await getPage({ [name]: value });

    expect(response.status).toBe(400);
    expect(response.text).toContain(`<code>Invalid ${name}</code>`);
  });

  it('allows the form to redirect to each client', async () => {
    const { headers } = await getPage();

    expect(headers['content-security-policy']).toContain(
      "form-action 'self' croquis: exp: http://localhost:8082;",
    );
  });

  it('does not upgrade plain HTTP requests', async () => {
    const { headers } = await getPage();

    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });

  it('keeps window.opener in a popup', async () => {
    const { headers } = await getPage();

    expect(headers['cross-origin-opener-policy']).toBe('unsafe-none');
  });

  it.each([
    ['page.css', 'text/css'],
    ['fonts/BeVietnamPro_800ExtraBold.ttf', 'font/ttf'],
  ])('serves the asset %s', async (path, expectedType) => {
    const response = await server.visitorClient.get(`/assets/${path}`);

    expect(response.type).toBe(expectedType);
  });
});

describe('POST /auth/authorize', () => {
  it.each(server.config.AUTH_REDIRECT_URIS)('redirects to %s with a code', async (redirectUri) => {
    const response = await submitPage({ query: { redirect_uri: redirectUri } });

    expect(response.status).toBe(303);
    expect(response.headers.location).toContain(`${redirectUri}?code=`);
  });

  it('returns state unchanged', async () => {
    const { headers } = await submitPage({ query: { state: 'a b&c=#é' } });

    expect(new URL(headers.location).searchParams.get('state')).toBe('a b&c=#é');
  });

  it('does not redirect to a URI outside the allow list', async () => {
    const response = await submitPage({ query: { redirect_uri: 'other://auth' } });

    expect(response.status).toBe(400);
    expect(response.headers.location).toBeUndefined();
  });

  it.each([
    [{ email: '' }, 'Enter your email address.'],
    [{ email: 'asha' }, 'Enter an email address like name@example.com.'],
    [{ password: '' }, 'Enter your password.'],
    [{ password: 'incorrect' }, 'That email and password don’t match.'],
  ])('explains the error in %j', async (form, expectedMessage) => {
    const response = await submitPage({ form });

    expect(response.text).toContain(expectedMessage);
  });

  it('keeps the typed email after an error', async () => {
    const response = await submitPage({ form: { email: 'Asha@example.com', password: 'secret1' } });

    expect(response.text).toContain('value="Asha@example.com"');
  });

  it('omits the typed password after an error', async () => {
    const response = await submitPage({ form: { password: 'secret1' } }).expect(401);

    expect(response.text).not.toContain('secret1');
  });

  it('returns a page for an oversized form', async () => {
    const response = await submitPage({ form: { password: 'a'.repeat(20_000) } });

    expect(response.status).toBe(413);
    expect(response.type).toBe('text/html');
  });

  it('shares the rate limit of /auth/login', async () => {
    const sendFailedLogin = () =>
      server.visitorClient.post('/auth/login').send({ ...credentials, password: 'incorrect' });
    await Promise.all(Array.from({ length: 10 }, sendFailedLogin));

    const response = await submitPage();

    expect(response.status).toBe(429);
    expect(response.text).toContain('Too many attempts. Try again in 15 minutes.');
  });
});

describe('POST /auth/token', () => {
  it('returns the fields of RFC 6749', async () => {
    const response = await exchangeCode(await requestCode());

    expect(response.body).toEqual({
      token_type: 'Bearer',
      access_token: expect.any(String),
      refresh_token: expect.any(String),
      expires_in: 900,
    });
  });

  it('creates a session for the user who signed in', async () => {
    const { body } = await exchangeCode(await requestCode());

    const response = await server.createClient(body.access_token).get('/me');

    expect(response.body.email).toBe('asha@example.com');
  });

  it('accepts a code once', async () => {
    const code = await requestCode();

    const responses = await Promise.all([exchangeCode(code), exchangeCode(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('rejects a code after 5 minutes', async () => {
    const code = await requestCode();
    server.clock.advanceTime(milliseconds({ minutes: 5 }));

    expect((await exchangeCode(code)).body.error).toBe('invalid_grant');
  });

  it('keeps a code valid after an exchange with another verifier', async () => {
    const code = await requestCode();
    await exchangeCode(code, { code_verifier: 'a'.repeat(43) });

    expect((await exchangeCode(code)).status).toBe(200);
  });

  it.each([
    [{ code_verifier: 'a'.repeat(43) }, 'invalid_grant'],
    [{ code_verifier: CODE_CHALLENGE }, 'invalid_grant'],
    [{ redirect_uri: 'http://localhost:8082/auth' }, 'invalid_grant'],
    [{ code_verifier: '' }, 'invalid_request'],
    [{ client_id: 'other' }, 'invalid_client'],
    [{ grant_type: 'password' }, 'unsupported_grant_type'],
  ])('refuses %j with %s', async (values, expectedError) => {
    const response = await exchangeCode(await requestCode(), values);

    expect(response.status).toBe(400);
    expect(response.body.error).toBe(expectedError);
  });
});
