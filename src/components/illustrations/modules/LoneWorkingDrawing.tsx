import { Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A two-way radio. */
export function LoneWorkingDrawing() {
  return (
    <>
      <Path d="M16 15V5" strokeWidth={2.8} />
      <Rect x={23} y={10.5} width={5} height={5} rx={1} fill={PALETTE.slate} />
      <Rect x={11} y={15} width={21} height={28} rx={5} fill={PALETTE.yellow} />
      <Rect x={16} y={20} width={11} height={8} rx={1.5} fill={PALETTE.white} />
      <Path d="M17 33h9M17 37.5h9" />
      <Path d="M33.5 9.5a7 7 0 0 1 4 6M35.5 5a12 12 0 0 1 7 10.5" stroke={PALETTE.skyDark} />
    </>
  );
}
