import { create } from 'zustand';

/** The action that opened the Paywall. It runs after a purchase and is dropped on dismissal. */
export const usePaywallStore = create<{ interruptedAction: (() => void) | null }>(() => ({
  interruptedAction: null,
}));
