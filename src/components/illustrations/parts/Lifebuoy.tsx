import { Circle } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Placement, type PlacementProps } from './Placement';

interface LifebuoyProps extends PlacementProps {
  holeColor: string;
}

/** A lifebuoy, anchored at its centre. */
export function Lifebuoy({ holeColor, ...placement }: LifebuoyProps) {
  return (
    <Placement {...placement}>
      <Circle r={15} fill={PALETTE.white} />
      <Circle
        r={11}
        stroke={PALETTE.orange}
        strokeWidth={8}
        strokeDasharray="8.64 8.64"
        strokeDashoffset={4.32}
        strokeLinecap="butt"
      />
      <Circle r={15} />
      <Circle r={7} fill={holeColor} />
    </Placement>
  );
}
