import { Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A gas cylinder. */
export function GasDrawing() {
  return (
    <>
      <Path d="M16 14V6h16v8M24 14v-4M21 10h6" />
      <Rect x={15} y={38} width={18} height={5} rx={1} fill={PALETTE.slate} />
      <Rect x={10} y={14} width={28} height={25} rx={8} fill={PALETTE.orange} />
      <Path
        d="M24 19.5c3 3.5 5 6 5 9a5 5 0 0 1-10 0c0-3 2-5.5 5-9z"
        fill={PALETTE.white}
        stroke="none"
      />
    </>
  );
}
