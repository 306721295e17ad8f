import { Circle, Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Placement, type PlacementProps } from './Placement';

/** A green badge with a tick, anchored at its centre. */
export function TickBadge(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Circle r={11} fill={PALETTE.greenDark} />
      <Path d="M-5 .5l3.5 3.5L5-3.5" stroke={PALETTE.white} strokeWidth={2.8} />
    </Placement>
  );
}
