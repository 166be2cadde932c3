import { useLocalSearchParams } from 'expo-router';

/** The query parameter `name` of the current route, or its first value when a link repeats it. */
export function useRouteParameter(name: string): string | undefined {
  const value = useLocalSearchParams()[name];
  return Array.isArray(value) ? value[0] : value;
}
