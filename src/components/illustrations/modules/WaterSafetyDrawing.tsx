import { Circle, Path } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A lifebuoy on water. */
export function WaterSafetyDrawing() {
  return (
    <>
      <Circle cx={24} cy={21} r={15} fill={PALETTE.white} />
      <Circle
        cx={24}
        cy={21}
        r={11}
        stroke={PALETTE.orange}
        strokeWidth={8}
        strokeDasharray="8.64 8.64"
        strokeDashoffset={4.32}
        strokeLinecap="butt"
      />
      <Circle cx={24} cy={21} r={15} />
      <Circle cx={24} cy={21} r={7} fill={PALETTE.skyPale} />
      <Path
        d="M5 35q3.2-3.4 6.3 0t6.3 0 6.4 0 6.3 0 6.4 0 6.3 0v5a3 3 0 0 1-3 3H8a3 3 0 0 1-3-3z"
        fill={PALETTE.skyLight}
      />
    </>
  );
}
