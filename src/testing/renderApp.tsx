import './mockNativeLibraries';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { type Href, router } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import type { SqlConnection } from '@/db/database';
import { createLogStore } from '@/db/logStore';
import { openDatabase } from '@/db/openDatabase';
import type { RecordChange } from '@/domain/records/logRecord';
import { AppRoot } from '@/runtime/AppRoot';
import type { OpenedRuntime } from '@/runtime/openRuntime';
import { type Settings, SETTINGS_STORAGE_KEY } from '@/store/settingsStore';
import { hideSnackbar } from '@/store/snackbarStore';

import { createFakeClock, type FakeClock } from '../../dev/clock.fake';
import { createFakeServices, type FakeServices } from '../../dev/createFakeServices';
import { FAKE_DATE_INPUT_LABEL } from '../../dev/datePicker.fake';
import { openNodeSqliteConnection } from '../../dev/node/nodeSqliteConnection';
import { readOutlineTiles } from '../../dev/node/readOutlineTiles';
import type { FakeCloudOptions } from '../../dev/syncstore.fake';
import { TEST_NOW } from './builders';

export type TestServices = FakeServices<FakeClock>;

/** Long enough for a debounced search, and shorter than a snackbar or the delay before a sync. */
const SETTLE_DURATION_MS = 100;

let mountedApp: ReturnType<typeof render> | null = null;

function unmountApp(): void {
  mountedApp?.unmount();
  mountedApp = null;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'performance'] }));
afterEach(() => {
  unmountApp();
  hideSnackbar();
  jest.clearAllTimers();
});

/** Advances the fake timers by `durationMs` and applies every update that follows. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Effects run when the first act ends, and can start queries and timers of their own.
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

/** Runs `change`, such as a switch on a fake, and applies every update that follows. */
export async function applyChange(change: () => unknown): Promise<void> {
  await act(async () => void change());
  await advanceTime();
}

export const navigateTo = (href: Href) => applyChange(() => router.navigate(href));

/** Presses the one visible control whose accessible name matches `name`. */
export async function pressControl(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(/^(button|link|tab|radio|checkbox)$/, { name }));
  await advanceTime();
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Opens the date field whose name matches `fieldName`, and chooses `date`. */
export async function chooseDate(fieldName: string | RegExp, date: string): Promise<void> {
  await pressControl(fieldName);
  await enterText(FAKE_DATE_INPUT_LABEL, date);
  await pressControl('Done');
}

/** Starts the app on `services`. A second call with the same `services` is a restart. */
export async function launchApp(services: TestServices, url = '/') {
  unmountApp();
  const opened: { runtime?: OpenedRuntime } = {};
  mountedApp = render(
    <AppRoot
      services={services}
      routeContext={getMockContext('./app')}
      initialUrl={url}
      onRuntimeOpened={(runtime) => Object.assign(opened, { runtime })}
    />,
  );
  await advanceTime();
  await advanceTime();
  return {
    services,
    get runtime(): OpenedRuntime {
      if (!opened.runtime) throw new Error('runtime is undefined because startup failed');
      return opened.runtime;
    },
  };
}

export interface RenderAppOptions {
  url?: string;
  /** Stored before launch. */
  records?: readonly RecordChange[];
  /** Onboarding is complete unless this says otherwise. */
  settings?: Partial<Settings>;
  isPro?: boolean;
  cloudOptions?: FakeCloudOptions;
  /** Sets switches on the fakes, or replaces some, before launch. */
  prepareServices?(services: TestServices): unknown;
}

/** Renders the real routes on real SQLite, with fake services, in British English on TEST_TODAY. */
export async function renderApp({
  url,
  records = [],
  settings,
  isPro = false,
  cloudOptions,
  prepareServices,
}: RenderAppOptions = {}) {
  // An in-memory database ends with its connection, so every launch shares one that never closes.
  const connection: SqlConnection = { ...openNodeSqliteConnection(), close: async () => {} };
  const clock = createFakeClock(TEST_NOW);
  const services = createFakeServices({
    clock,
    cloudOptions,
    openSqlConnection: async () => connection,
  });

  services.loadOutlineTiles = async () => readOutlineTiles();

  await createLogStore(await openDatabase(connection), clock).commitLocalChanges(records);
  await services.storage.setItem(
    SETTINGS_STORAGE_KEY,
    JSON.stringify({ hasCompletedOnboarding: true, ...settings }),
  );
  if (isPro) services.billing.grantProduct('annual');
  await prepareServices?.(services);
  return launchApp(services, url);
}
