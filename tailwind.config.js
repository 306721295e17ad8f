const palette = require('./src/theme/palette.json');

function toCssVariables(colors) {
  return Object.fromEntries(
    Object.entries(colors).map(([token, color]) => [`--color-${token}`, color]),
  );
}

const tokenColors = Object.fromEntries(
  Object.keys(palette.light).map(token => [token, `var(--color-${token})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...tokenColors, transparent: 'transparent', black: '#000000' },
    // Android selects an asset font by family name only, so each weight is its own family.
    fontWeight: {},
    fontFamily: {
      regular: ['Figtree-Regular'],
      medium: ['Figtree-Medium'],
      semibold: ['Figtree-SemiBold'],
      bold: ['Figtree-Bold'],
    },
    fontSize: {
      title: ['28px', '34px'],
      figure: ['22px', '28px'],
      heading: ['18px', '24px'],
      row: ['16px', '22px'],
      body: ['15px', '21px'],
      label: ['14px', '20px'],
      caption: ['13px', '18px'],
      badge: ['12px', '16px'],
    },
    extend: {
      borderRadius: { control: '12px', card: '16px', sheet: '24px' },
      spacing: { touch: '48px', control: '52px' },
      maxWidth: { content: '720px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': toCssVariables(palette.light),
        '.dark:root': toCssVariables(palette.dark),
      }),
  ],
};
