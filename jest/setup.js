/* global jest */
jest.mock('react-native/Libraries/Modal/Modal', () => require('./mocks/Modal'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const ReactNative = require('react-native');

// The preset's AppState mock has a function here, where the platform has a string.
ReactNative.AppState.currentState = 'active';
// Animations finish at once, so no frame updates state outside act().
ReactNative.Platform.constants.isDisableAnimations = true;

// react-native-modal reads InteractionManager, which prints a deprecation warning on first access.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
Reflect.get(ReactNative, 'InteractionManager');
warnSpy.mockRestore();

require('nativewind').StyleSheet.registerCompiled(require('../build/jest-styles.json'));
// NativeWind skips core component registration when NODE_ENV is "test".
require('react-native-css-interop/dist/runtime/components');
