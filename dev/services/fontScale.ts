import { Dimensions } from 'react-native';
import { deviceSettings } from '../deviceSettings';

function applyFontScale(): void {
  const { fontScale } = deviceSettings.getState();
  Dimensions.get('window').fontScale = fontScale;
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
}

/**
 * Reports the text size setting as `fontScale`, which react-native-web resets to 1 on each resize.
 * Call it before the first render, so that its listener precedes those of the components.
 */
export function trackFontScale(): void {
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
  deviceSettings.subscribe(() => window.visualViewport?.dispatchEvent(new Event('resize')));
}
