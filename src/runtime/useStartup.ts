import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { NewerDatabaseError } from '@/db/openDatabase';
import type { Services } from '@/services/services';
import { loadSettingsStore, type SettingsStore } from '@/store/settingsStore';
import { FONT_ASSETS } from '@/theme/fonts';

import { type OpenedRuntime, openRuntime } from './openRuntime';

type RuntimeOutcome = { runtime: OpenedRuntime } | { failure: 'newerDatabase' | 'openFailed' };

export type Startup = RuntimeOutcome & { settingsStore: SettingsStore };

async function tryOpenRuntime(services: Services): Promise<RuntimeOutcome> {
  try {
    return { runtime: await openRuntime(services) };
  } catch (error) {
    return { failure: error instanceof NewerDatabaseError ? 'newerDatabase' : 'openFailed' };
  }
}

async function runStartup(services: Services): Promise<Startup> {
  const [outcome, settingsStore] = await Promise.all([
    tryOpenRuntime(services),
    loadSettingsStore(services.storage),
    // Text falls back to the system font when loading fails.
    loadAsync(FONT_ASSETS).catch(() => undefined),
  ]);
  return { ...outcome, settingsStore };
}

/** `startup` is null until the first attempt ends. */
export function useStartup(services: Services) {
  const [startup, setStartup] = useState<Startup | null>(null);
  useEffect(() => {
    void runStartup(services).then(setStartup);
  }, [services]);
  return { startup, retryStartup: () => void runStartup(services).then(setStartup) };
}
