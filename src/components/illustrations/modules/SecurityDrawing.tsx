import { Circle, Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A padlock. */
export function SecurityDrawing() {
  return (
    <>
      <Path
        d="M13.5 22v-6.5a10.5 10.5 0 0 1 21 0V22h-5v-6.5a5.5 5.5 0 0 0-11 0V22z"
        fill={PALETTE.white}
      />
      <Rect x={9} y={21} width={30} height={22} rx={5} fill={PALETTE.yellow} />
      <Path d="M24 32v5" strokeWidth={2.8} />
      <Circle cx={24} cy={30} r={3} fill={PALETTE.slate} />
    </>
  );
}
