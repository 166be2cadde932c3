const { join } = require('node:path');

const palettes = require('./src/theme/colors.json');
const typography = require('./src/theme/typography.json');

const colors = Object.keys(palettes.light).map((token) => [token, `var(--color-${token})`]);
const fontSizes = Object.entries(typography).map(([variant, { size, lineHeight }]) => [
  variant,
  [`${size}px`, `${lineHeight}px`],
]);

module.exports = {
  // Absolute, because dev/ uses this configuration from another working directory.
  content: [join(__dirname, 'src/**/*.tsx')],
  // AppText builds these class names from its variant.
  safelist: Object.keys(typography).map((variant) => `text-${variant}`),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...Object.fromEntries(colors), transparent: 'transparent' },
    fontSize: Object.fromEntries(fontSizes),
    extend: {
      borderRadius: { card: '14px', control: '12px' },
      spacing: { target: '44px', button: '50px', chip: '38px' },
      maxWidth: { content: '640px' },
    },
  },
};
