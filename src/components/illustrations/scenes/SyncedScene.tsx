import { Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { CaravanBody } from '../parts/CaravanBody';
import { Grass } from '../parts/Grass';
import { OutlinedCloud } from '../parts/OutlinedCloud';
import { Pine } from '../parts/Pine';
import { Sparkle } from '../parts/Sparkle';
import { TickBadge } from '../parts/TickBadge';
import { Wheel } from '../parts/Wheel';

/** A caravan uploading to a cloud with a tick. */
export function SyncedScene() {
  return (
    <>
      <Backdrop />
      <OutlinedCloud x={82} y={38} />
      <TickBadge x={80} y={40} />
      <CaravanBody x={44} y={98} scale={0.72} />
      <Wheel x={44} y={98} scale={0.75} />
      <Path d="M88 90q13-3 13-20" stroke={PALETTE.royalBlue} strokeDasharray="1 5" />
      <Path d="M96 70l5-6 5 6" stroke={PALETTE.royalBlue} />
      <Pine x={130} y={97} scale={0.85} />
      <Sparkle x={32} y={42} />
      <Sparkle x={128} y={32} />
      <Grass x={102} y={108} />
    </>
  );
}
