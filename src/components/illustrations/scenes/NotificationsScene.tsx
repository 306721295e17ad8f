import { Circle, Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { Grass } from '../parts/Grass';
import { Gull } from '../parts/Gull';
import { Pine } from '../parts/Pine';

/** A gull asleep above a silent bell, under the moon. */
export function NotificationsScene() {
  return (
    <>
      <Backdrop variant="dusk" />
      <Path d="M38 27a10 10 0 1 0 9 14 9 9 0 0 1-9-14z" fill={PALETTE.yellow} />
      <Pine x={26} y={94} scale={0.7} />
      <Pine x={136} y={93} scale={0.8} />
      <Rect x={52} y={46} width={6} height={56} rx={1} fill={PALETTE.orangeLight} />
      <Rect x={104} y={46} width={6} height={56} rx={1} fill={PALETTE.orangeLight} />
      <Rect x={47} y={45} width={68} height={6} rx={3} fill={PALETTE.orangeLight} />
      <Path d="M81 51v6" />
      <Circle cx={81} cy={87} r={4.5} fill={PALETTE.orange} />
      <Path d="M65 86c3-4 4-8 4-16a12 13 0 0 1 24 0c0 8 1 12 4 16z" fill={PALETTE.yellow} />
      <Path d="M74.5 73c0-5 1-8 4-10" stroke={PALETTE.white} />
      <Gull x={78} y={44} isAsleep />
      <Path d="M100 25h5l-5 6h5M110 18h7l-7 8h7" stroke={PALETTE.royalBlue} strokeWidth={1.5} />
      <Grass x={81} y={108} />
    </>
  );
}
