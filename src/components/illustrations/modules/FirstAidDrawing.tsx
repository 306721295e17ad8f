import { Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A first aid kit. */
export function FirstAidDrawing() {
  return (
    <>
      <Path d="M17 15v-4a3 3 0 0 1 3-3h8a3 3 0 0 1 3 3v4" />
      <Rect x={5} y={15} width={38} height={26} rx={5} fill={PALETTE.green} />
      <Path d="M21 20h6v5h5v6h-5v5h-6v-5h-5v-6h5z" fill={PALETTE.white} stroke="none" />
    </>
  );
}
