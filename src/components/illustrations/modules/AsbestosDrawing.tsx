import { Circle, Path } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A respirator mask. */
export function AsbestosDrawing() {
  return (
    <>
      <Path d="M12 20C2 14 1 32 12 30M36 20c10-6 11 12 0 10" />
      <Path
        d="M24 10c4 0 6 6 13 9v10c0 6-7 11-13 11s-13-5-13-11V19c7-3 9-9 13-9z"
        fill={PALETTE.white}
      />
      <Circle cx={24} cy={28} r={5.5} fill={PALETTE.yellow} />
      <Path d="M22 26.5h4M22 29.5h4" strokeWidth={1.5} />
      <Path d="M20 18q4-4 8 0" stroke={PALETTE.blueLight} />
    </>
  );
}
