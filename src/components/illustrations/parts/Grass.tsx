import { Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Placement, type PlacementProps } from './Placement';

/** A tuft of grass, anchored at its bottom centre. */
export function Grass(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Path d="M0 0v-5M-3.5 0l-2-3.5M3.5 0l2-3.5" stroke={PALETTE.greenDark} strokeWidth={1.5} />
    </Placement>
  );
}
