const appConfig = require('../tailwind.config');

/** @type {import('tailwindcss').Config} */
module.exports = { ...appConfig, content: [...appConfig.content, './dev/**/*.tsx'] };
