import { Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A toolbox. */
export function MaintenanceDrawing() {
  return (
    <>
      <Path d="M17 16v-4a3 3 0 0 1 3-3h8a3 3 0 0 1 3 3v4" />
      <Path d="M5 26h38v12a3 3 0 0 1-3 3H8a3 3 0 0 1-3-3z" fill={PALETTE.red} />
      <Path d="M5 26v-4l5-6h28l5 6v4z" fill={PALETTE.redPale} />
      <Rect x={12} y={23} width={5} height={8} rx={1} fill={PALETTE.white} />
      <Rect x={31} y={23} width={5} height={8} rx={1} fill={PALETTE.white} />
    </>
  );
}
