import { Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Placement, type PlacementProps } from './Placement';

/** A sparkle, anchored at its centre. */
export function Sparkle(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Path d="M0-3.5v7M-3.5 0h7" stroke={PALETTE.skyDark} />
    </Placement>
  );
}
