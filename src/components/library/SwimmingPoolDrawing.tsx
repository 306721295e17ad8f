import { Path } from 'react-native-svg';
import { PALETTE } from '../illustrations/palette';

/** A ladder into a pool. */
export function SwimmingPoolDrawing() {
  return (
    <>
      <Path d="M16 29V11a4 4 0 0 1 8 0M28 29V11a4 4 0 0 1 8 0M16 17h12M16 23h12" />
      <Path d="M4 29q4-4 8 0t8 0 8 0 8 0 8 0v9a4 4 0 0 1-4 4H8a4 4 0 0 1-4-4z" fill={PALETTE.sky} />
      <Path d="M12 36q3 2 6 0M29 36q3 2 6 0" stroke={PALETTE.white} />
    </>
  );
}
