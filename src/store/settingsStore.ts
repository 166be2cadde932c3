import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { LANGUAGE_TAGS } from '@/i18n/languages';
import type { KeyValueStorage } from '@/services/keyValueStorage';

export const SETTINGS_STORAGE_KEY = 'settings';

/** Settings that stay on this device. A null language or unit follows the device. */
const settingsSchema = z.object({
  language: z.enum(LANGUAGE_TAGS).nullable().catch(null),
  units: z.enum(['m', 'ft']).nullable().catch(null),
  widgetListId: z.string().nullable().catch(null),
  hasCompletedOnboarding: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsStore extends StoreApi<Settings> {
  /** Stores `changes` before applying them, because a change of direction reloads the app. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  try {
    return settingsSchema.parse(JSON.parse((await storage.getItem(SETTINGS_STORAGE_KEY)) ?? '{}'));
  } catch {
    return settingsSchema.parse({});
  }
}

/** Resolves with the stored settings, or with the defaults when they cannot be read. */
export async function loadSettingsStore(storage: KeyValueStorage): Promise<SettingsStore> {
  let latestSettings = await readSettings(storage);
  const store = createStore(() => latestSettings);
  return {
    ...store,
    async updateSettings(changes) {
      latestSettings = { ...latestSettings, ...changes };
      // A full disk must not block the app: the change then lasts until the next launch.
      await storage
        .setItem(SETTINGS_STORAGE_KEY, JSON.stringify(latestSettings))
        .catch(() => undefined);
      store.setState(changes);
    },
  };
}
