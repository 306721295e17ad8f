import { Circle, Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A wheelie bin. */
export function WasteDrawing() {
  return (
    <>
      <Path d="M12 14h25l-3 28H16z" fill={PALETTE.green} />
      <Rect x={9} y={9} width={31} height={5} rx={2} fill={PALETTE.greenPale} />
      <Path d="M20 9V6h9v3" />
      <Path d="M22 21v12M28 21v12" stroke={PALETTE.white} />
      <Circle cx={15} cy={39} r={4.5} fill={PALETTE.slate} />
    </>
  );
}
