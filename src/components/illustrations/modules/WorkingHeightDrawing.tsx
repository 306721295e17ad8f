import { Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A ladder against a building. */
export function WorkingHeightDrawing() {
  return (
    <>
      <Path d="M24 20h17v23H24z" fill={PALETTE.white} />
      <Path d="M22 9h15l7 11H22z" fill={PALETTE.red} />
      <Rect x={30} y={26} width={6} height={7} rx={1} fill={PALETTE.skyLight} strokeWidth={1.5} />
      <Path d="M14.2 10h11l-5.4 27h-11z" fill={PALETTE.yellow} />
      <Path d="M15.2 5L7.6 43M26.2 5l-7.6 38M12.9 16.7h11M11.5 23.5h11M10.2 30.2h11M4 43h40" />
    </>
  );
}
