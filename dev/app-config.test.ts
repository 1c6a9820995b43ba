import createAppConfig from '../app.config';
import packageJson from '../package.json';

function loadAppConfig(environment: Record<string, string | undefined>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'development', ...environment });
  return createAppConfig();
}

afterEach(() => jest.restoreAllMocks());

describe.each([{ NODE_ENV: 'production' }, { EAS_BUILD: 'true' }])('with %j', (environment) => {
  it.each([undefined, 'http://learn.example.edu', 'learn.example.edu'])(
    'refuses API_URL %s',
    (apiUrl) => {
      expect(() => loadAppConfig({ ...environment, API_URL: apiUrl })).toThrow(
        `A release build needs API_URL to be an https:// URL; received "${apiUrl ?? ''}".`,
      );
    },
  );

  it('embeds an HTTPS API_URL without its trailing slash', () => {
    const config = loadAppConfig({ ...environment, API_URL: 'https://learn.example.edu/' });

    expect(config.extra.apiUrl).toBe('https://learn.example.edu');
  });
});

it('accepts an HTTP API_URL in development', () => {
  const config = loadAppConfig({ API_URL: 'http://127.0.0.1:3000' });

  expect(config.extra.apiUrl).toBe('http://127.0.0.1:3000');
});

// In the SDK's 4.5.1, a finished animation can revert after JavaScript has paused.
it('keeps `expo install --fix` from downgrading Reanimated', () => {
  expect(packageJson.dependencies['react-native-reanimated']).toBe('4.5.5');
  expect(packageJson.expo.install.exclude).toContain('react-native-reanimated');
});
