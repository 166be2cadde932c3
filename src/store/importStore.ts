import { create } from 'zustand';

const FILE_URI_PATTERN = /^(file|content):/;

/**
 * The file that another app handed over, until GPX import takes it. It is not a route parameter,
 * because the router would decode the URI's escapes and any link could name a file.
 */
export const useImportStore = create<{ incomingUri: string | null }>(() => ({ incomingUri: null }));

/** Returns the route for a URL from the system, and stores the URL when it is a file. */
export function routeIncomingUrl({ path }: { path: string }): string {
  if (!FILE_URI_PATTERN.test(path)) return path;
  useImportStore.setState({ incomingUri: path });
  return '/import/gpx';
}

/** Returns the stored URI and clears it. */
export function takeIncomingUri(): string | null {
  const { incomingUri } = useImportStore.getState();
  useImportStore.setState({ incomingUri: null });
  return incomingUri;
}
