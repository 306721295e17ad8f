const appConfig = require('../tailwind.config');

// --text-scale stands in for the phone's text size setting.
const scalableFontSizes = Object.fromEntries(
  Object.entries(appConfig.theme.fontSize).map(([name, lengths]) => [
    name,
    lengths.map(length => `calc(${length} * var(--text-scale, 1))`),
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  ...appConfig,
  content: [...appConfig.content, './dev/**/*.tsx'],
  theme: { ...appConfig.theme, fontSize: scalableFontSizes },
};
