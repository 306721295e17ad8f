import { Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { Cloud } from '../parts/Cloud';
import { Flower } from '../parts/Flower';
import { Grass } from '../parts/Grass';
import { Gull } from '../parts/Gull';
import { Pine } from '../parts/Pine';

/** A signpost with a puzzled gull. */
export function NotFoundScene() {
  return (
    <>
      <Backdrop />
      <Cloud x={38} y={38} scale={0.9} />
      <Pine x={27} y={94} scale={0.8} />
      <Pine x={135} y={93} scale={0.7} />
      <Rect x={76} y={42} width={7} height={61} rx={2} fill={PALETTE.orangeLight} />
      <Path d="M60 49h45l9 8-9 8H60z" fill={PALETTE.yellow} />
      <Path d="M99 68l-44 4-8 9 10 7 43-4z" fill={PALETTE.white} />
      <Path d="M69 57h8M83 57h3M92 57h8" />
      <Path d="M62 79.5l28-2.5" stroke={PALETTE.blueLight} />
      <Gull x={78} y={42} />
      <Path
        d="M103 23a5 5 0 1 1 8 4c-2 1.3-3 2-3 4.5M108 37v.1"
        stroke={PALETTE.royalBlue}
        strokeWidth={2.8}
      />
      <Grass x={64} y={106} />
      <Flower x={98} y={107} />
    </>
  );
}
