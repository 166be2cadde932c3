import { useStore } from 'zustand';

import type { Settings } from '@/store/settingsStore';

import { useSettingsStore } from './runtime';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useSettingsStore(), (settings) => settings[key]);
}
