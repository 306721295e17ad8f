import { Circle, Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Placement, type PlacementProps } from './Placement';

const SHELL_PATH = 'M-24-25a14 14 0 0 1 14-14h34a22 22 0 0 1 22 22V0h-65a5 5 0 0 1-5-5z';

/** A touring caravan without its wheel, anchored at its axle. */
export function CaravanBody(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Path d={SHELL_PATH} fill={PALETTE.white} stroke="none" />
      <Path d="M-24-13h70v6h-70z" fill={PALETTE.blue} stroke="none" />
      <Path d={SHELL_PATH} />
      <Rect x={-15} y={-31} width={24} height={12} rx={3.5} fill={PALETTE.yellow} />
      <Path d="M-3-31v12M46-2h9v8" />
      <Path d="M19 0v-27a4 4 0 0 1 4-4h6a4 4 0 0 1 4 4V0z" fill={PALETTE.red} />
      <Circle cx={26} cy={-22} r={3} fill={PALETTE.white} stroke="none" />
    </Placement>
  );
}
