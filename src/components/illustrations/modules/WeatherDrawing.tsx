import { Circle, Path } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A rain cloud in front of the sun. */
export function WeatherDrawing() {
  return (
    <>
      <Circle cx={34} cy={14} r={8} fill={PALETTE.yellow} />
      <Path
        d="M12.5 32a7 7 0 0 1-.8-13.95 10 10 0 0 1 19.5 1.2A6.5 6.5 0 1 1 33 32z"
        fill={PALETTE.white}
      />
      <Path d="M15 37l-2 5M24 37l-2 5M33 37l-2 5" stroke={PALETTE.skyDark} />
    </>
  );
}
