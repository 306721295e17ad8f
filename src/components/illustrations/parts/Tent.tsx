import { Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Placement, type PlacementProps } from './Placement';

/** A ridge tent, anchored at its bottom centre. */
export function Tent(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Path d="M0-34L25 0h-50z" fill={PALETTE.orange} />
      <Path d="M0-34L-9 0h-16z" fill={PALETTE.orangeLight} />
      <Path d="M0-19L9 0H-9z" fill={PALETTE.navy} />
      <Path d="M-3-38l3 4 3-4" />
    </Placement>
  );
}
