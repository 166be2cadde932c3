import { parseBuildEnvironment } from './buildEnvironment';

const POLICY_URLS = {
  PRIVACY_URL: 'https://example.com/privacy',
  TERMS_URL: 'https://example.com/terms',
};

test('needs no variable outside production', () => {
  expect(parseBuildEnvironment({ EAS_BUILD_PROFILE: 'preview' }).PRIVACY_URL).toBeUndefined();
});

test('accepts a production build with both URLs', () => {
  expect(parseBuildEnvironment({ EAS_BUILD_PROFILE: 'production', ...POLICY_URLS })).toMatchObject(
    POLICY_URLS,
  );
});

test.each(Object.keys(POLICY_URLS))('refuses a production build without %s', (name) => {
  const variables = { EAS_BUILD_PROFILE: 'production', ...POLICY_URLS, [name]: '' };
  expect(() => parseBuildEnvironment(variables)).toThrow(`requires ${name}`);
});

test('refuses a URL that is not HTTPS', () => {
  expect(() => parseBuildEnvironment({ TERMS_URL: 'http://example.com' })).toThrow('TERMS_URL');
});

test('treats a blank Maps key as unset', () => {
  expect(parseBuildEnvironment({ GOOGLE_MAPS_API_KEY: ' ' }).GOOGLE_MAPS_API_KEY).toBeUndefined();
});
