import { Circle, G, Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Placement, type PlacementProps } from './Placement';

interface GullProps extends PlacementProps {
  isAsleep?: boolean;
  isMirrored?: boolean;
}

/** A gull facing right, anchored at its feet. */
export function Gull({ isAsleep = false, isMirrored = false, ...placement }: GullProps) {
  return (
    <Placement {...placement}>
      <G transform={isMirrored ? 'scale(-1 1)' : undefined}>
        <Path d="M-2-6v6h2M3-6v6h2" />
        <Path d="M10-23.5q7 0 9 5h-9z" fill={PALETTE.yellow} strokeWidth={1.2} />
        <Path
          d="M-15-16H-1v-5a6 6 0 0 1 12 0v6c0 6-5 9-11 9-7 0-12-4-15-10z"
          fill={PALETTE.white}
        />
        <Path
          d="M-15-16H0a3 3 0 0 1 1 5c-5 2-12 0-16-5z"
          fill={PALETTE.slateLight}
          strokeWidth={1.5}
        />
        {isAsleep ? (
          <Path d="M3.5-21.5q2 2 4 0" strokeWidth={1.2} />
        ) : (
          <Circle cx={6} cy={-21.5} r={1.3} fill={PALETTE.navy} stroke="none" />
        )}
      </G>
    </Placement>
  );
}
