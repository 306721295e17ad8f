import { Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A stepladder with a height marker. */
export function WorkingHeightDrawing() {
  return (
    <>
      <Path d="M26 10l8 33M22.5 29h8" />
      <Path d="M12 10h14l-5 28H7z" fill={PALETTE.yellow} />
      <Path d="M7 38l-.9 5M21 38l-.9 5M10.8 17h14M9.5 24h14M8.3 31h14" />
      <Rect x={9.5} y={5} width={19} height={5} rx={2} fill={PALETTE.red} />
      <Path d="M40 27V8M36.5 11.5L40 8l3.5 3.5" stroke={PALETTE.skyDark} />
    </>
  );
}
