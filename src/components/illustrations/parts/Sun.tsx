import { Circle, Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Placement, type PlacementProps } from './Placement';

/** The sun, anchored at its centre. */
export function Sun(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Circle r={7} fill={PALETTE.yellow} />
      <Path
        d="M0-11v-2.5M0 11v2.5M-11 0h-2.5M11 0h2.5M-8-8l-1.5-1.5M8 8l1.5 1.5M8-8l1.5-1.5M-8 8l-1.5 1.5"
        stroke={PALETTE.orange}
      />
    </Placement>
  );
}
