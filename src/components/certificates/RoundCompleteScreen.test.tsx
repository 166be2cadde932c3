import { advanceTime, pressControl } from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';

import { buildAlmostCompleteList, MOUNT_MARCY_ID } from '@/testing/recordBuilders';

import { queryCertificate, renderCertificateApp } from './testing/certificateApp';

async function logFinalPeak(options: { isPro: boolean }) {
  const app = await renderCertificateApp({
    ...options,
    url: `/peaks/${MOUNT_MARCY_ID}`,
    records: buildAlmostCompleteList(),
  });
  await pressControl('Log a day here');
  await pressControl('Save day');
  return app;
}

test('acceptance 4: logging the missing peak completes the round, with a certificate in the holder name', async () => {
  const { readCertificates } = await logFinalPeak({ isPro: true });
  expect(screen.getByText('Round 1 complete')).toBeOnTheScreen();
  await pressControl('View certificate');
  expect(queryCertificate(/Adirondack 46, Awarded to, Holder Name/)).toBeOnTheScreen();
  expect(await readCertificates()).toMatchObject([{ holderName: 'Holder Name' }]);
});

test('returns from the certificate to the screen on which the day was started', async () => {
  await logFinalPeak({ isPro: true });
  await pressControl('View certificate');
  await pressControl('Back');
  expect(screen.getByRole('button', { name: 'Log a day here' })).toBeOnTheScreen();
});

test('leads a free user through the Paywall to the certificate', async () => {
  await logFinalPeak({ isPro: false });
  await pressControl('Unlock certificate');
  await pressControl(/^Subscribe/);
  await advanceTime();
  expect(queryCertificate(/Holder Name/)).toBeOnTheScreen();
});

test('lets a free user leave without a purchase', async () => {
  await logFinalPeak({ isPro: false });
  await pressControl('Done');
  expect(screen.getByRole('button', { name: 'Log a day here' })).toBeOnTheScreen();
});

describe('motion', () => {
  afterEach(() => jest.restoreAllMocks());

  async function listAnimations(isReduceMotionEnabled: boolean) {
    const withTiming = jest.spyOn(
      jest.requireMock<typeof import('react-native-reanimated')>('react-native-reanimated'),
      'withTiming',
    );
    await renderCertificateApp({
      url: '/round-complete?listId=adirondack-46&roundNumber=1',
      prepareServices: ({ accessibilityMonitor }) =>
        accessibilityMonitor.setSettings({ isReduceMotionEnabled }),
    });
    return withTiming.mock.calls;
  }

  test('animates by default', async () => {
    expect(await listAnimations(false)).not.toEqual([]);
  });

  test('is still under reduced motion', async () => {
    expect(await listAnimations(true)).toEqual([]);
  });
});

test('does not celebrate an unfinished round that a link names', async () => {
  await renderCertificateApp({ url: '/round-complete?listId=munros&roundNumber=1' });
  expect(screen.queryByText('Round 1 complete')).toBeNull();
  expect(screen.getByRole('button', { name: 'View list' })).toBeOnTheScreen();
});
