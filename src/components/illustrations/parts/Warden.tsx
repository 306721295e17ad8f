import { Circle, Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Placement, type PlacementProps } from './Placement';

interface WardenProps extends PlacementProps {
  hatColor: string;
  shirtColor: string;
  skinColor: string;
}

/** A smiling park worker, anchored at its bottom centre. */
export function Warden({ hatColor, shirtColor, skinColor, ...placement }: WardenProps) {
  return (
    <Placement {...placement}>
      <Path d="M-7-15V0h14v-15z" fill={PALETTE.slate} />
      <Path d="M0-10V0M-10 0h20" />
      <Path d="M-13-14v-8a10 10 0 0 1 10-10h6a10 10 0 0 1 10 10v8z" fill={shirtColor} />
      <Path d="M-7-22v8M7-22v8" />
      <Circle cy={-39} r={9.5} fill={skinColor} />
      <Path d="M-9-43a9 9 0 0 1 18 0z" fill={hatColor} />
      <Path d="M-12-43h24" />
      <Path d="M-3.5-38.5v.1M3.5-38.5v.1" />
      <Path d="M-2.5-35q2.5 2.4 5 0" strokeWidth={1.3} />
    </Placement>
  );
}
