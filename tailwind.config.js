const { COLORS, RADII, SPACING, TYPE } = require('./src/theme/tokens.ts');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { spacing: SPACING, fontSize: TYPE, extend: { colors: COLORS, borderRadius: RADII } },
};
