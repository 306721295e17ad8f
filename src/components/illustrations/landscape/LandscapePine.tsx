import { Path } from 'react-native-svg';
import { PALETTE } from '../palette';

interface LandscapePineProps {
  x: number;
  y: number;
  scale: number;
}

/** A pine silhouette whose trunk ends at (`x`, `y`). */
export function LandscapePine({ x, y, scale }: LandscapePineProps) {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0-56l13 22H7l12 22H3V0h-6v-12h-16l12-22h-6z"
      fill={PALETTE.navyDark}
    />
  );
}
