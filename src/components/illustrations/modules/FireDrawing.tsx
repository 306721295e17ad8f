import { Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A fire extinguisher. */
export function FireDrawing() {
  return (
    <>
      <Path d="M23 11h-3c-6 0-8 5-8 14" />
      <Path d="M10 25h4l2 9H8z" fill={PALETTE.slate} />
      <Rect x={24} y={8} width={6} height={8} rx={1} fill={PALETTE.yellow} />
      <Path d="M30 9l8-3M30 12h8" />
      <Path d="M19 23a8 8 0 0 1 16 0v17a3 3 0 0 1-3 3H22a3 3 0 0 1-3-3z" fill={PALETTE.red} />
      <Path d="M35 26H25v9h10z" fill={PALETTE.white} />
    </>
  );
}
