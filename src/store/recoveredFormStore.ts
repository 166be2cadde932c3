import { createStore } from 'zustand/vanilla';

import type { DayFormValues } from '@/domain/days/dayForm';

/** Hands the values of a recovered draft to the next Log day form that mounts. */
export const recoveredFormStore = createStore<{ values: DayFormValues | null }>(() => ({
  values: null,
}));

export function takeRecoveredValues(): DayFormValues | null {
  const { values } = recoveredFormStore.getState();
  recoveredFormStore.setState({ values: null });
  return values;
}
