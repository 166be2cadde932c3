import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useFooterHeightStore = create<{ footers: { id: string; height: number }[] }>(() => ({
  footers: [],
}));

/** Publishes the `height` of a screen's footer while the caller is mounted. */
export function useRegisterFooterHeight(height: number): void {
  const id = useId();
  useEffect(() => {
    useFooterHeightStore.setState(({ footers }) => ({ footers: [...footers, { id, height }] }));
    return () =>
      useFooterHeightStore.setState(({ footers }) => ({
        footers: footers.filter((footer) => footer.id !== id),
      }));
  }, [id, height]);
}

/** The height of the tallest footer in the stack, which the snackbar must clear. */
export function useMaxFooterHeight(): number {
  return useFooterHeightStore(({ footers }) => Math.max(0, ...footers.map(({ height }) => height)));
}
