import { Circle, Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';

/** The caravan, in the coordinate system of `ParkLandscape`. */
export function LandscapeCaravan() {
  return (
    <>
      <Path
        d="M92 72a16 16 0 0 1 16-16h50a28 28 0 0 1 28 28v18H98a6 6 0 0 1-6-6z"
        fill={PALETTE.white}
      />
      <Path d="M92 87h94v6H92z" fill={PALETTE.blueLight} />
      <Rect x={104} y={67} width={30} height={15} rx={4} fill={PALETTE.yellow} />
      <Rect x={147} y={66} width={17} height={35} rx={4} fill={PALETTE.navy} />
      <Rect x={151} y={71} width={9} height={10} rx={2} fill={PALETTE.yellow} />
      <Path
        d="M185 100.5h15V110"
        fill="none"
        stroke={PALETTE.white}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={123} cy={103} r={9} fill={PALETTE.slateDark} />
      <Circle cx={123} cy={103} r={3.5} fill={PALETTE.slateLight} />
    </>
  );
}
