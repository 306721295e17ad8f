import { Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Placement, type PlacementProps } from './Placement';

/** A background cloud, anchored at its bottom centre. */
export function Cloud(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Path
        d="M-10 0a4.5 4.5 0 0 1 0-9 8 8 0 0 1 15.5-1.5A5.4 5.4 0 1 1 8 0z"
        fill={PALETTE.white}
        stroke="none"
      />
    </Placement>
  );
}
