import { Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';

/** An electric hook-up post. */
export function ElectricalDrawing() {
  return (
    <>
      <Rect x={19} y={30} width={8} height={13} fill={PALETTE.slateLight} />
      <Path d="M11 43h24M36 21c8 0 3 16 8 20" />
      <Rect x={10} y={5} width={26} height={27} rx={5} fill={PALETTE.blue} />
      <Path d="M25 9.5l-8 10.5h5.5l-1.5 7.5 8-10.5h-5.5z" fill={PALETTE.lemon} strokeWidth={1.5} />
    </>
  );
}
