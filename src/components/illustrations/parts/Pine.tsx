import { Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Placement, type PlacementProps } from './Placement';

/** A pine tree, anchored at its bottom centre. */
export function Pine(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Path d="M0-8v8" />
      <Path d="M0-48l9 15H5l8 13H8l8 12h-32l8-12h-5l8-13h-4z" fill={PALETTE.green} />
    </Placement>
  );
}
