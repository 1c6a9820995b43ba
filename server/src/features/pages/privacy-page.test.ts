import { expect, it } from 'vitest';
import { startTestServer } from '../../../test/support/test-server.ts';

const POLICY_URL = 'https://institute.example.edu/privacy';

const server = await startTestServer({ PUBLIC_URL: 'https://example.edu/learn' });
const serverWithOwnPolicy = await startTestServer({ PRIVACY_POLICY_URL: POLICY_URL });

it('serves the built-in policy by default', async () => {
  const { text } = await server.visitorClient.get('/pages/privacy').expect(200);

  expect(text).toContain('<h1>Privacy policy</h1>');
});

it('links to the deletion page under the path of PUBLIC_URL', async () => {
  const { text } = await server.visitorClient.get('/pages/privacy');

  expect(text).toContain('href="/learn/pages/delete-account"');
});

it('redirects to PRIVACY_POLICY_URL', async () => {
  const response = await serverWithOwnPolicy.visitorClient.get('/pages/privacy').redirects(0);

  expect(response).toMatchObject({ status: 302, headers: { location: POLICY_URL } });
});
