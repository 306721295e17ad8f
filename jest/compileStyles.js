const fs = require('node:fs');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const postcss = require('postcss');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
const tailwindcss = require('tailwindcss');

/** Compiles global.css to native style data, as Metro does, so that `toHaveStyle` sees classes. */
module.exports = async function compileStyles() {
  process.env.NATIVEWIND_OS = 'ios';
  const { css } = await postcss([tailwindcss()]).process(fs.readFileSync('global.css'), {
    from: 'global.css',
  });
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  fs.mkdirSync('build', { recursive: true });
  fs.writeFileSync('build/jest-styles.json', JSON.stringify(styles));
};
