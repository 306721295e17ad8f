import { Circle, G, Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A box on a sack truck. */
export function LiftingDrawing() {
  return (
    <>
      <G transform="rotate(-12 18 37)">
        <Rect x={18} y={17} width={22} height={21} rx={2} fill={PALETTE.orangeLight} />
        <Path d="M26 17h6v8h-6z" fill={PALETTE.white} />
        <Path d="M11 5h3a4 4 0 0 1 4 4v29h26" strokeWidth={2.8} />
      </G>
      <Circle cx={16} cy={37.5} r={5.5} fill={PALETTE.slate} />
      <Circle cx={16} cy={37.5} r={1.8} fill={PALETTE.white} stroke="none" />
    </>
  );
}
