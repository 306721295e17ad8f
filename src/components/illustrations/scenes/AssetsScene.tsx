import { Circle, Path, Rect } from 'react-native-svg';
import { GasDrawing } from '../modules/GasDrawing';
import { PoolHottubDrawing } from '../modules/PoolHottubDrawing';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { Cloud } from '../parts/Cloud';
import { Grass } from '../parts/Grass';
import { Placement } from '../parts/Placement';
import { Sun } from '../parts/Sun';

/** A lodge with a hot tub and a gas cylinder. */
export function AssetsScene() {
  return (
    <>
      <Backdrop />
      <Sun x={122} y={32} />
      <Cloud x={34} y={38} scale={0.8} />
      <Path d="M82 42V28h8v20z" fill={PALETTE.slateLight} />
      <Path d="M42 98V56l27-22 27 22v42z" fill={PALETTE.orangeLight} />
      <Path d="M44 66h50M44 76h50M44 87h50" stroke={PALETTE.orange} strokeWidth={1.5} />
      <Path d="M35 57l34-29 34 29-4 5-30-25-30 25z" fill={PALETTE.red} />
      <Circle cx={69} cy={53} r={4.5} fill={PALETTE.white} />
      <Rect x={49} y={69} width={16} height={14} rx={2} fill={PALETTE.white} />
      <Path d="M57 69v14M49 76h16" strokeWidth={1.5} />
      <Path d="M73 98V72a3 3 0 0 1 3-3h10a3 3 0 0 1 3 3v26z" fill={PALETTE.blue} />
      <Path d="M84 85v.1" />
      <Placement x={97} y={61}>
        <PoolHottubDrawing />
      </Placement>
      <Placement x={12} y={70} scale={0.66}>
        <GasDrawing />
      </Placement>
      <Grass x={66} y={110} />
    </>
  );
}
