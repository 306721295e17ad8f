import { Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A traffic cone. */
export function IncidentsDrawing() {
  return (
    <>
      <Path d="M21 7h6l9 31H12z" fill={PALETTE.orange} />
      <Path d="M18.1 17h11.8l2.6 9h-17z" fill={PALETTE.white} />
      <Rect x={6} y={37} width={36} height={5} rx={2} fill={PALETTE.slate} />
    </>
  );
}
