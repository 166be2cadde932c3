import './global.css';

import { vars } from 'nativewind';
import type { PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';

import { ColorSchemeContext, type Palette, PALETTES } from './colors';

function createColorVariables(palette: Palette) {
  const entries = Object.entries(palette).map(([token, color]) => [`--color-${token}`, color]);
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = {
  light: createColorVariables(PALETTES.light),
  dark: createColorVariables(PALETTES.dark),
};

/** Defines the CSS variables behind every Tailwind colour class, for the system's colour scheme. */
export function ThemeScope({ children }: PropsWithChildren) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={scheme}>
      <View style={COLOR_VARIABLES[scheme]} className="flex-1">
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ColorSchemeContext>
  );
}
