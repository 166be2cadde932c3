import { create } from 'zustand';

export interface SnackbarContent {
  message: string;
  action?: { label: string; onPress(): void };
}

export const useSnackbarStore = create<{ content: SnackbarContent | null }>(() => ({
  content: null,
}));

/** Replaces the current snackbar. */
export function showSnackbar(content: SnackbarContent): void {
  useSnackbarStore.setState({ content });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ content: null });
}
