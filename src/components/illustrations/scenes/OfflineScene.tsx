import { Circle, Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { Grass } from '../parts/Grass';
import { OutlinedCloud } from '../parts/OutlinedCloud';
import { Pine } from '../parts/Pine';
import { Tent } from '../parts/Tent';

/** A tent under a cloud with no signal. */
export function OfflineScene() {
  return (
    <>
      <Backdrop variant="dusk" />
      <Pine x={30} y={95} scale={0.9} />
      <Pine x={132} y={94} scale={0.8} />
      <Tent x={80} y={105} />
      <OutlinedCloud x={80} y={38} />
      <Path
        d="M65 36a20 20 0 0 1 28 0M71 42.5a11.5 11.5 0 0 1 16 0"
        stroke={PALETTE.slate}
        strokeWidth={3}
      />
      <Circle cx={79} cy={49} r={2.4} fill={PALETTE.slate} stroke="none" />
      <Path d="M68 26l23 25" stroke={PALETTE.white} strokeWidth={7} />
      <Path d="M68 26l23 25" stroke={PALETTE.redDark} strokeWidth={2.8} />
      <Grass x={42} y={106} />
      <Grass x={118} y={106} />
    </>
  );
}
