import { Circle, Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Placement, type PlacementProps } from './Placement';

/** A daisy, anchored at its bottom centre. */
export function Flower(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Path d="M0 0v-8M0-1l3.5-3" stroke={PALETTE.greenDark} strokeWidth={1.5} />
      <Path
        d="M-2-13a2.4 2.4 0 1 1 4 0 2.4 2.4 0 1 1 0 4 2.4 2.4 0 1 1-4 0 2.4 2.4 0 1 1 0-4z"
        fill={PALETTE.white}
        strokeWidth={1.5}
      />
      <Circle cy={-11} r={1.8} fill={PALETTE.orange} stroke="none" />
    </Placement>
  );
}
