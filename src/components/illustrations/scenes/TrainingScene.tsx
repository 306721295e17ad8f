import { Circle, Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { Cloud } from '../parts/Cloud';
import { Grass } from '../parts/Grass';
import { Gull } from '../parts/Gull';
import { Tent } from '../parts/Tent';

/** A gull in a mortarboard, beside an easel. */
export function TrainingScene() {
  return (
    <>
      <Backdrop variant="sunny" />
      <Cloud x={122} y={34} />
      <Path d="M44 78l-7 25M76 78l7 25M60 20v6M60 78v18" />
      <Rect x={28} y={26} width={64} height={48} rx={4} fill={PALETTE.white} />
      <Rect x={26} y={73} width={68} height={5} rx={2.5} fill={PALETTE.orangeLight} />
      <Tent x={50} y={63} scale={0.6} />
      <Path d="M70 40h14M72 49h12M74 58h10" stroke={PALETTE.blueLight} />
      <Gull x={126} y={103} scale={1.4} isMirrored />
      <Path d="M111.5 60v6q7.5 3 15 0v-6z" fill={PALETTE.blue} />
      <Path d="M119 50l15 6-15 6-15-6z" fill={PALETTE.blue} />
      <Path d="M133.5 56v9" />
      <Circle cx={133.5} cy={67} r={2.2} fill={PALETTE.yellow} strokeWidth={1.5} />
      <Grass x={62} y={109} />
    </>
  );
}
