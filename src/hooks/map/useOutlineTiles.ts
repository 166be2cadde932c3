import { useQuery } from '@tanstack/react-query';

import type { OutlineTile } from '@/domain/map/outlineTiles';
import { useServices } from '@/hooks/runtime';

/** Empty while the shapes load and when they cannot be read, so the pins always show. */
export function useOutlineTiles(): readonly OutlineTile[] {
  const { loadOutlineTiles } = useServices();
  const { data = [] } = useQuery({
    queryKey: ['outlineTiles'],
    queryFn: loadOutlineTiles,
    throwOnError: false,
  });
  return data;
}
