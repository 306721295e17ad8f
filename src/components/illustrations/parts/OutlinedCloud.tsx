import { Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Placement, type PlacementProps } from './Placement';

/** A foreground cloud, anchored at its centre. */
export function OutlinedCloud(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Path
        d="M-22 19a13 13 0 0 1-2-25.8 21 21 0 0 1 40.5-3A14.6 14.6 0 1 1 21 19z"
        fill={PALETTE.white}
      />
    </Placement>
  );
}
