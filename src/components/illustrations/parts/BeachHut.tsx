import { Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Placement, type PlacementProps } from './Placement';

interface BeachHutProps extends PlacementProps {
  color: string;
  wallHeight: number;
}

/** A beach hut with walls `wallHeight` high, anchored at its bottom centre. */
export function BeachHut({ color, wallHeight, ...placement }: BeachHutProps) {
  return (
    <Placement {...placement}>
      <Rect x={-11} y={-wallHeight} width={22} height={wallHeight} fill={color} />
      <Path d={`M-13 ${-wallHeight}l13-10 13 10z`} fill={PALETTE.white} />
      <Path d="M-4 0v-10a4 4 0 0 1 8 0V0z" fill={PALETTE.white} />
    </Placement>
  );
}
