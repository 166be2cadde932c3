import { create } from 'zustand';

/** The action that opened the Paywall. It runs after a purchase and is dropped on dismissal. */
export const usePaywallStore = create<{ interruptedAction: (() => void) | null }>(() => ({
  interruptedAction: null,
}));

/** Removes the interrupted action from the store and returns it, so that it runs at most once. */
export function takeInterruptedAction(): (() => void) | null {
  const { interruptedAction } = usePaywallStore.getState();
  usePaywallStore.setState({ interruptedAction: null });
  return interruptedAction;
}
