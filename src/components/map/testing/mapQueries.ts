import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

export const PIN_NAME_PATTERN = /, (climbed, |not climbed$)/;

export const getPin = (name: string | RegExp) => screen.getByRole('button', { name });
export const queryPin = (name: string | RegExp) => screen.queryByRole('button', { name });
export const countPins = () => screen.queryAllByLabelText(PIN_NAME_PATTERN).length;

/** Returns the centre of a pin of the outline map, as React last laid it out. */
export function getPinCenter(name: string | RegExp): { x: number; y: number } {
  const { left, top, width } = StyleSheet.flatten(getPin(name).props.style);
  return { x: left + width / 2, y: top + width / 2 };
}
