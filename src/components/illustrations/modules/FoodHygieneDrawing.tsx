import { Circle, Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A serving cloche. */
export function FoodHygieneDrawing() {
  return (
    <>
      <Path d="M8 35a16 16 0 0 1 32 0z" fill={PALETTE.white} />
      <Circle cx={24} cy={16} r={2.6} fill={PALETTE.yellow} />
      <Rect x={4} y={35} width={40} height={5} rx={2.5} fill={PALETTE.yellow} />
      <Path d="M14 30a11 11 0 0 1 6-6" stroke={PALETTE.blueLight} />
      <Path d="M38 7v8M34 11h8" stroke={PALETTE.skyDark} />
    </>
  );
}
