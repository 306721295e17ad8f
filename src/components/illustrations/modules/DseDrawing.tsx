import { Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A monitor and a keyboard. */
export function DseDrawing() {
  return (
    <>
      <Path d="M21 28h6v4h-6z" fill={PALETTE.slate} />
      <Path d="M17 32h14" />
      <Rect x={7} y={5} width={34} height={23} rx={4} fill={PALETTE.blue} />
      <Path d="M13 12h12M13 16.5h21M13 21h16" stroke={PALETTE.white} />
      <Path d="M9 36h30l4 7H5z" fill={PALETTE.white} />
      <Path d="M13 39.5h2M19 39.5h10M33 39.5h2" strokeWidth={1.5} />
    </>
  );
}
