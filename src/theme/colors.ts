import { useColorScheme } from 'nativewind';
import palette from './palette.json';

export type ColorToken = keyof typeof palette.light;
type Colors = Record<ColorToken, string>;

/** Returns the active theme's colours, for props that take no class name (SVG, navigation). */
export function useColors(): Colors {
  const { colorScheme } = useColorScheme();
  return colorScheme === 'dark' ? palette.dark : palette.light;
}
