import { Path, Rect } from 'react-native-svg';
import { RiskDrawing } from '../modules/RiskDrawing';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { Cloud } from '../parts/Cloud';
import { Flower } from '../parts/Flower';
import { Grass } from '../parts/Grass';
import { Placement } from '../parts/Placement';

/** A risk matrix beside a warning sign. */
export function RiskScene() {
  return (
    <>
      <Backdrop />
      <Cloud x={104} y={26} scale={0.85} />
      <Placement x={18} y={22} scale={1.85}>
        <RiskDrawing />
      </Placement>
      <Rect x={118} y={66} width={5} height={34} rx={1} fill={PALETTE.slateLight} />
      <Path
        d="M117 38a4 4 0 0 1 7 0l15 26a4 4 0 0 1-3.5 6h-30a4 4 0 0 1-3.5-6z"
        fill={PALETTE.yellow}
      />
      <Path d="M120.5 48v9M120.5 63v.1" strokeWidth={3} />
      <Grass x={106} y={106} />
      <Flower x={136} y={98} />
      <Grass x={21} y={96} />
    </>
  );
}
