import type { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

type TestElement = typeof screen.root;

function findRowTop(element: TestElement | null): number {
  if (!element) return 0;
  const top: unknown = StyleSheet.flatten(element.props.style)?.top;
  return typeof top === 'number' ? top : findRowTop(element.parent);
}

/** Returns `elements` in visual order. A virtualised list recycles rows, so tree order differs. */
export function sortByRowPosition(elements: readonly TestElement[]): TestElement[] {
  return [...elements].sort((a, b) => findRowTop(a) - findRowTop(b));
}
