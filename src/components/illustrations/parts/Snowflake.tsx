import { Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Placement, type PlacementProps } from './Placement';

/** A snowflake, anchored at its centre. */
export function Snowflake(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Path d="M0-4v8M-3.5-2l7 4M-3.5 2l7-4" stroke={PALETTE.blue} strokeWidth={1.5} />
    </Placement>
  );
}
