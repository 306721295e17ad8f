import { Circle } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Placement, type PlacementProps } from './Placement';

/** A caravan wheel, anchored at its centre. */
export function Wheel(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Circle r={7} fill={PALETTE.slate} />
      <Circle r={2.5} fill={PALETTE.white} stroke="none" />
    </Placement>
  );
}
