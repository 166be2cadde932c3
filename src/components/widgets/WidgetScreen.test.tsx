import {
  advanceTime,
  applyChange,
  launchApp,
  pressControl,
  renderApp,
  type RenderAppOptions,
  type TestServices,
} from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createTombstone, createUpsert } from '@/domain/records/logRecord';
import { WIDGET_PUBLISH_DELAY_MS } from '@/hooks/widgets';
import { BEN_NEVIS_ID } from '@/testing/builders';
import { buildActivationRecords, buildDayRecord } from '@/testing/recordBuilders';

const BEN_NEVIS_DAY = buildDayRecord({ peakIds: [BEN_NEVIS_ID] });

const waitForPublication = () => advanceTime(WIDGET_PUBLISH_DELAY_MS);

const getPublishedContent = ({ widgetPublisher }: TestServices) =>
  widgetPublisher.publishedSnapshots.at(-1)?.content;

async function renderWidgetScreen(options: RenderAppOptions = {}) {
  const app = await renderApp({
    url: '/settings/widget',
    isPro: true,
    records: buildActivationRecords('munros'),
    ...options,
  });
  await waitForPublication();
  return app;
}

/** Calls the listeners of `AppState.addEventListener` that have not been removed. */
function spyOnAppState() {
  const listeners = new Set<Parameters<typeof AppState.addEventListener>[1]>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => applyChange(() => listeners.forEach((listener) => listener('background')));
}

describe('the widget screen', () => {
  test('previews the chosen list', async () => {
    await renderWidgetScreen();
    await pressControl('Munros');
    expect(screen.getByRole('img', { name: /Munros, Round 1, 0 of 282/ })).toBeOnTheScreen();
  });

  test('keeps the choice after a restart', async () => {
    const { services } = await renderWidgetScreen();
    await pressControl('Munros');
    await launchApp(services, '/settings/widget');
    expect(screen.getByRole('radio', { name: 'Munros' })).toBeChecked();
  });

  test('offers Pro instead of the choice to a free user', async () => {
    await renderWidgetScreen({ isPro: false });
    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.getByRole('button', { name: 'See Cairnbook Pro' })).toBeOnTheScreen();
  });
});

describe('widget publishing', () => {
  test('follows the choice', async () => {
    const { services } = await renderWidgetScreen();
    await pressControl('Munros');
    await waitForPublication();
    expect(getPublishedContent(services)?.title).toBe('Munros');
  });

  test('follows the log only after the delay', async () => {
    const { services, runtime } = await renderWidgetScreen();
    await applyChange(() => runtime.logStore.commitLocalChanges([BEN_NEVIS_DAY]));
    expect(getPublishedContent(services)?.count).toBe('0');
    await waitForPublication();
    expect(getPublishedContent(services)?.count).toBe('1');
  });

  test('shows the total peak count after the chosen list is deleted', async () => {
    const records = [
      createUpsert('customList', { id: 'own-list', title: 'Favourites', peakIds: [BEN_NEVIS_ID] }),
      ...buildActivationRecords('own-list'),
    ];
    const { services, runtime } = await renderWidgetScreen({ records });
    await pressControl('Favourites');
    const tombstone = createTombstone('customList', 'own-list');
    await applyChange(() => runtime.logStore.commitLocalChanges([tombstone]));
    await waitForPublication();
    expect(getPublishedContent(services)?.title).toBe('Peaks climbed');
  });

  test('follows the language', async () => {
    const { services } = await renderWidgetScreen({ url: '/settings' });
    await pressControl(/^Language/);
    await pressControl(/^Français/);
    await waitForPublication();
    expect(getPublishedContent(services)?.title).toBe('Sommets gravis');
  });

  test('shows "Pro needed" after a lapse', async () => {
    const { services, runtime } = await renderWidgetScreen();
    services.billing.expireEntitlement();
    await applyChange(() => runtime.entitlementController.refreshEntitlement());
    await waitForPublication();
    expect(getPublishedContent(services)?.title).toBe('Pro needed');
  });

  test('skips a change that leaves the snapshot equal', async () => {
    const { services, runtime } = await renderWidgetScreen();
    await applyChange(() => runtime.logStore.commitLocalChanges(buildActivationRecords('donalds')));
    await waitForPublication();
    expect(services.widgetPublisher.publishedSnapshots).toHaveLength(1);
  });

  test('does not wait for the delay when the app enters the background', async () => {
    const enterBackground = spyOnAppState();
    const { services, runtime } = await renderWidgetScreen();
    await applyChange(() => runtime.logStore.commitLocalChanges([BEN_NEVIS_DAY]));
    await enterBackground();
    expect(getPublishedContent(services)?.count).toBe('1');
  });

  test('retries a failure when the app enters the background', async () => {
    const enterBackground = spyOnAppState();
    const { services } = await renderWidgetScreen({
      prepareServices: ({ widgetPublisher }) => (widgetPublisher.shouldFail = true),
    });
    services.widgetPublisher.shouldFail = false;
    await enterBackground();
    expect(services.widgetPublisher.publishedSnapshots).toHaveLength(1);
  });
});
