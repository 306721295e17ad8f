import { Circle, Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A park buggy. */
export function VehiclesDrawing() {
  return (
    <>
      <Path d="M9 12v16M31 12l4 15M30 27l-3-6M24.5 22l4.5-2" />
      <Rect x={5} y={7} width={30} height={5} rx={2.5} fill={PALETTE.white} />
      <Path d="M9 19h3a2 2 0 0 1 2 2v3h5a2 2 0 0 1 2 2v2H9z" fill={PALETTE.yellow} />
      <Path d="M5 28h16l2 4h5l3-6h6a6 6 0 0 1 6 6v5H5z" fill={PALETTE.blue} />
      <Circle cx={13} cy={38} r={4.5} fill={PALETTE.slate} />
      <Circle cx={35} cy={38} r={4.5} fill={PALETTE.slate} />
    </>
  );
}
