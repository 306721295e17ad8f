import { Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Lifebuoy } from '../parts/Lifebuoy';

/** A lifebuoy on water. */
export function WaterSafetyDrawing() {
  return (
    <>
      <Lifebuoy x={24} y={21} holeColor={PALETTE.skyPale} />
      <Path
        d="M5 35q3.2-3.4 6.3 0t6.3 0 6.4 0 6.3 0 6.4 0 6.3 0v5a3 3 0 0 1-3 3H8a3 3 0 0 1-3-3z"
        fill={PALETTE.skyLight}
      />
    </>
  );
}
