module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // Required by zod.
    '@babel/plugin-transform-export-namespace-from',
    './scripts/inlineApiUrl.js',
  ],
};
