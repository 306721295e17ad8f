import { Circle, Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { CaravanBody } from '../parts/CaravanBody';
import { Snowflake } from '../parts/Snowflake';
import { Wheel } from '../parts/Wheel';

/** A snow-covered caravan and a snowman. */
export function ClosedSeasonScene() {
  return (
    <>
      <Backdrop variant="winter" />
      <CaravanBody x={46} y={94} />
      <Wheel x={46} y={94} />
      <Path
        d="M23 62c0-9 7-13 15-13h30c10 0 18 5 20 15-4 3-7-4-12-4s-6-2-11-1-7-1-12-1-7 3-12 1-12 7-18 3z"
        fill={PALETTE.white}
      />
      <Path d="M114 82l-8-7M134 82l8-7" />
      <Circle cx={124} cy={89} r={13} fill={PALETTE.white} />
      <Circle cx={124} cy={68} r={9.5} fill={PALETTE.white} />
      <Path d="M116 75q8 4 16 0v12h-4v-7q-7 1-12-1z" fill={PALETTE.red} strokeWidth={1.5} />
      <Path d="M118 60v-9h12v9z" fill={PALETTE.slate} />
      <Path d="M114 60h20M120 66v.1M127 66v.1M123 87v.1M123 93v.1" />
      <Path d="M124 68.5l-8 2 8 1.5z" fill={PALETTE.orange} stroke="none" />
      <Snowflake x={34} y={36} />
      <Snowflake x={58} y={20} />
      <Snowflake x={78} y={35} />
      <Snowflake x={98} y={18} />
      <Snowflake x={104} y={46} />
      <Snowflake x={126} y={32} />
    </>
  );
}
