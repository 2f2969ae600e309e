import { parseConfig } from './config';

const ENVIRONMENT = {
  EMAIL_FROM: 'Fernday <hello@example.test>',
  HASH_SECRET: 'x'.repeat(32),
  MEDIA_STORE_ACCESS_KEY_ID: 'access-key',
  MEDIA_STORE_BUCKET: 'media',
  MEDIA_STORE_ENDPOINT: 'https://storage.example.test',
  MEDIA_STORE_REGION: 'auto',
  MEDIA_STORE_SECRET_ACCESS_KEY: 'secret-key',
  SMTP_URL: 'smtps://user:password@mail.example.test',
};

it('accepts a complete configuration', () => {
  expect(parseConfig(ENVIRONMENT)).toEqual(ENVIRONMENT);
});

it('removes the line break of a secret that was set from a file', () => {
  const environment = { ...ENVIRONMENT, MEDIA_STORE_SECRET_ACCESS_KEY: 'secret-key\n' };

  expect(parseConfig(environment)).toEqual(ENVIRONMENT);
});

it.each(Object.keys(ENVIRONMENT))('names %s when it is missing', name => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(`${name} is not set`);
});

it('ignores an optional variable that is empty', () => {
  expect(parseConfig({ ...ENVIRONMENT, APP_STORE_URL: '' })).toEqual(ENVIRONMENT);
});

it('parses a list of certificate fingerprints in either case', () => {
  const fingerprints = ['ab', '0C'].map(byte => Array(32).fill(byte).join(':'));

  const config = parseConfig({
    ...ENVIRONMENT,
    ANDROID_CERTIFICATE_SHA256: fingerprints.join(', '),
  });

  expect(config.ANDROID_CERTIFICATE_SHA256).toEqual(fingerprints.map(text => text.toUpperCase()));
});

it.each([
  ['APP_STORE_URL', 'apps.example.test/fernday', 'must be an https:// URL'],
  ['APPLE_TEAM_ID', 'Fernday', 'must be 10 capitals or digits'],
  ['EMAIL_FROM', 'Fernday', 'must contain an e-mail address'],
  ['HASH_SECRET', 'short', 'must have at least 32 characters'],
  ['MEDIA_STORE_ENDPOINT', 'http://storage.example.test', 'must be an https:// URL without a path'],
  ['MEDIA_STORE_ENDPOINT', 'https://example.test/media', 'must be an https:// URL without a path'],
  ['SMTP_URL', 'mail.example.test', 'must be an smtp:// or smtps:// URL'],
])('reports %s = "%s" without revealing the value', (name, value, expectedMessage) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(
    new Error(`Invalid configuration: ${name} ${expectedMessage}. See docs/deployment.md.`),
  );
});
