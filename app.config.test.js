import { expo as staticConfig } from './app.json';

const createConfig = require('./app.config');

function resolveApiBaseUrl(env) {
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: '', ...env });
  return createConfig({ config: staticConfig }).extra.apiBaseUrl;
}

afterEach(() => {
  process.env.NODE_ENV = 'test';
  delete process.env.EXPO_PUBLIC_API_URL;
});

test.each(['', 'http://api.example.com', 'api.example.com'])(
  'a release refuses EXPO_PUBLIC_API_URL = %p',
  (value) => {
    const env = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: value };

    expect(() => resolveApiBaseUrl(env)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
  },
);

test('normalizes whitespace, case and a trailing slash in the address', () => {
  const env = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: ' HTTPS://API.example.com/haul/ ' };

  expect(resolveApiBaseUrl(env)).toBe('https://api.example.com/haul');
});

test('a development client builds without an address', () => {
  expect(resolveApiBaseUrl({ NODE_ENV: 'development' })).toBeUndefined();
});
