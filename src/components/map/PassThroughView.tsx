import { StyleSheet, View, type ViewProps } from 'react-native';

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

/** A container over the map. Touches that miss its children reach the map. */
export function PassThroughView({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.passThrough, style]} {...viewProps} />;
}
