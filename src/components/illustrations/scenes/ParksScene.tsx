import { Circle, Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { CaravanBody } from '../parts/CaravanBody';
import { Cloud } from '../parts/Cloud';
import { Grass } from '../parts/Grass';
import { Pine } from '../parts/Pine';
import { Sun } from '../parts/Sun';
import { Wheel } from '../parts/Wheel';

/** A caravan among pines, under a map pin. */
export function ParksScene() {
  return (
    <>
      <Backdrop />
      <Cloud x={42} y={30} />
      <Sun x={124} y={34} />
      <Pine x={26} y={92} scale={0.9} />
      <Pine x={137} y={92} scale={0.7} />
      <CaravanBody x={70} y={95} />
      <Wheel x={70} y={95} />
      <Path d="M80 49c-8-9-13-15-13-23a13 13 0 0 1 26 0c0 8-5 14-13 23z" fill={PALETTE.red} />
      <Circle cx={80} cy={26} r={5} fill={PALETTE.white} />
      <Grass x={44} y={107} />
      <Grass x={104} y={109} />
    </>
  );
}
