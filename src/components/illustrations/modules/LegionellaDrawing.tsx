import { Circle, Path } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A tap and a thermometer. */
export function LegionellaDrawing() {
  return (
    <>
      <Path d="M15 14V8M10 8h10" />
      <Path d="M5 14h15a8 8 0 0 1 8 8v3h-7v-2a2 2 0 0 0-2-2H5z" fill={PALETTE.white} />
      <Path
        d="M24.5 30c3 3.6 4.5 5.8 4.5 8a4.5 4.5 0 0 1-9 0c0-2.2 1.5-4.4 4.5-8z"
        fill={PALETTE.skyLight}
      />
      <Path d="M36 11a3 3 0 0 1 6 0v19a5.2 5.2 0 1 1-6 0z" fill={PALETTE.white} />
      <Path d="M39 18v16" stroke={PALETTE.redDark} />
      <Circle cx={39} cy={34.3} r={2.6} fill={PALETTE.redDark} stroke="none" />
    </>
  );
}
