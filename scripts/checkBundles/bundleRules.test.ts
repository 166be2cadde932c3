import { findBundleViolations, MAX_BUNDLE_BYTES } from './bundleRules';

const SOURCES = [
  '/index.ts',
  '/src/services/device/photoStore.ts',
  '/node_modules/expo/dev/log.js',
];

test('accepts production sources at the size limit', () => {
  expect(findBundleViolations({ sizeBytes: MAX_BUNDLE_BYTES, sources: SOURCES })).toEqual([]);
});

test('reports a bundle over the limit', () => {
  const violations = findBundleViolations({
    sizeBytes: MAX_BUNDLE_BYTES + 1,
    sources: SOURCES,
  });
  expect(violations).toEqual([expect.stringContaining('exceeds')]);
});

test.each(['/dev/billing.fake.ts', '/src/testing/builders.ts', '/src/sync/testing/phones.ts'])(
  'reports %s',
  (source) => {
    const violations = findBundleViolations({ sizeBytes: 1, sources: [...SOURCES, source] });
    expect(violations).toEqual([expect.stringContaining(source)]);
  },
);

test('reports a source map whose paths it does not recognize', () => {
  const violations = findBundleViolations({ sizeBytes: 1, sources: ['/home/app/index.ts'] });
  expect(violations).toEqual([expect.stringContaining('does not list')]);
});
