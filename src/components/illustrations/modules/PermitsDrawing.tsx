import { Circle, Path } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A signed permit with an approval seal. */
export function PermitsDrawing() {
  return (
    <>
      <Path
        d="M12 5h16l9 9v25a4 4 0 0 1-4 4H12a4 4 0 0 1-4-4V9a4 4 0 0 1 4-4z"
        fill={PALETTE.white}
      />
      <Path d="M28 5v9h9z" fill={PALETTE.bluePale} />
      <Path d="M14 14h8M14 20h16M14 26h9" stroke={PALETTE.blueLight} />
      <Path d="M13.5 36q2-6 3.5-2t4.5 1" strokeWidth={1.5} />
      <Circle cx={34.5} cy={34.5} r={8.5} fill={PALETTE.yellow} />
      <Path d="M31 34.7l2.5 2.5 4.7-5.2" />
    </>
  );
}
