import { Circle, Path, Rect } from 'react-native-svg';
import { PALETTE } from '../illustrations/palette';

/** A caravan. */
export function HireUnitDrawing() {
  return (
    <>
      <Path d="M4 35V19a8 8 0 0 1 8-8h17a10 10 0 0 1 10 10v14z" fill={PALETTE.white} />
      <Rect x={9} y={17} width={12} height={7} rx={2} fill={PALETTE.skyLight} />
      <Path d="M26 35V18h8v17z" fill={PALETTE.yellow} />
      <Path d="M39 35h5v5" />
      <Circle cx={15} cy={35.5} r={4.5} fill={PALETTE.slateLight} />
    </>
  );
}
