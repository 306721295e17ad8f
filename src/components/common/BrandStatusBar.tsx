import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Light status bar content for a screen with a navy header, while that screen is focused. */
export function BrandStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
