import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ProProduct } from '@/domain/entitlement';

import { useRuntime, useServices } from './runtime';

const PRODUCTS_QUERY_KEY = ['storeProducts'];

/** The products on sale. They load on each mount, and again when the connection returns. */
export function useStoreProducts() {
  const { entitlementController } = useRuntime();
  const { networkMonitor } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    const unsubscribe = networkMonitor.subscribe(() => {
      if (!networkMonitor.isOnline()) return;
      void queryClient.invalidateQueries({ queryKey: PRODUCTS_QUERY_KEY });
    });
    return () => {
      unsubscribe();
      // A mutation waits for every fetching query, so a slow store would delay the next write.
      void queryClient.cancelQueries({ queryKey: PRODUCTS_QUERY_KEY });
    };
  }, [networkMonitor, queryClient]);

  return useQuery({
    queryKey: PRODUCTS_QUERY_KEY,
    queryFn: () => entitlementController.getProducts(),
    gcTime: 0,
    throwOnError: false,
  });
}

/** Returns a function that resolves once the store grants `product`, as after a pending payment. */
export function useWaitUntilOwned() {
  const { subscribe, getEntitlement } = useRuntime().entitlementController;
  return (product: ProProduct) =>
    new Promise<void>((resolve) => {
      const unsubscribe = subscribe(() => {
        if (getEntitlement().product !== product) return;
        unsubscribe();
        resolve();
      });
    });
}
