import { Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A flashing alarm beacon. */
export function EmergencyPlansDrawing() {
  return (
    <>
      <Path d="M24 5v4M10 10l3 3M38 10l-3 3M4.5 23h3.5M40 23h3.5" stroke={PALETTE.redDark} />
      <Path d="M13 36V25a11 11 0 0 1 22 0v11z" fill={PALETTE.red} />
      <Path d="M18.5 30v-5a5.5 5.5 0 0 1 4.5-5.4" stroke={PALETTE.white} />
      <Rect x={8} y={35} width={32} height={7} rx={2.5} fill={PALETTE.slate} />
    </>
  );
}
