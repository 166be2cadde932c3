import { createSystemLinks } from './systemLinks';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { privacyUrl: 'https://example.com/privacy' } },
}));

test('reads a URL from the app config', () => {
  expect(createSystemLinks().privacyUrl).toBe('https://example.com/privacy');
});

test('returns null for a URL that the build does not set', () => {
  expect(createSystemLinks().termsUrl).toBeNull();
});
