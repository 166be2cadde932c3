import { type Context, createContext, use } from 'react';

import type { LogStore } from '@/db/logStore';
import type { Formatter } from '@/i18n/createFormatter';
import type { EntitlementController } from '@/services/billing/entitlementController';
import type { Services } from '@/services/services';
import type { SettingsStore } from '@/store/settingsStore';
import type { SyncController } from '@/sync/syncController';

/** The objects that exist once the database is open, for as long as the app runs. */
export interface Runtime {
  logStore: LogStore;
  entitlementController: EntitlementController;
  syncController: SyncController;
}

export const ServicesContext = createContext<Services | null>(null);
export const SettingsStoreContext = createContext<SettingsStore | null>(null);
export const FormatterContext = createContext<Formatter | null>(null);
export const RuntimeContext = createContext<Runtime | null>(null);

function useProvidedValue<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}

export const useServices = () => useProvidedValue(ServicesContext, 'ServicesContext');
export const useSettingsStore = () =>
  useProvidedValue(SettingsStoreContext, 'SettingsStoreContext');
export const useFormatter = () => useProvidedValue(FormatterContext, 'FormatterContext');
export const useRuntime = () => useProvidedValue(RuntimeContext, 'RuntimeContext');
