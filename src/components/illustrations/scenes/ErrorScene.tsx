import { Circle, Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { CaravanBody } from '../parts/CaravanBody';
import { Cloud } from '../parts/Cloud';
import { Grass } from '../parts/Grass';
import { Gull } from '../parts/Gull';
import { Wheel } from '../parts/Wheel';

/** A caravan that has lost its wheel. */
export function ErrorScene() {
  return (
    <>
      <Backdrop variant="sunny" />
      <Cloud x={40} y={36} />
      <CaravanBody x={48} y={96} angle={-9} />
      <Path d="M103.5 91v8M99.5 99h8" />
      <Circle cx={48} cy={96} r={2.5} fill={PALETTE.slateLight} />
      <Wheel x={132} y={93} scale={1.25} />
      <Path d="M113 89h5M111 95h7" stroke={PALETTE.slate} strokeWidth={1.5} />
      <Gull x={62} y={54} scale={0.9} angle={-9} />
      <Path d="M98 44a14 14 0 1 1 7 4l-10 3z" fill={PALETTE.red} />
      <Path d="M108 27v8M108 41v.1" stroke={PALETTE.white} strokeWidth={3} />
      <Grass x={74} y={109} />
    </>
  );
}
