import { Path } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A worker in a hard hat and a high-visibility vest. */
export function ContractorsDrawing() {
  return (
    <>
      <Path d="M8 43v-2a10 10 0 0 1 10-10h12a10 10 0 0 1 10 10v2z" fill={PALETTE.orange} />
      <Path d="M16.5 35v5M31.5 35v5" stroke={PALETTE.white} />
      <Path d="M20 31l4 6 4-6M24 37v6" />
      <Path d="M16 20v3a8 8 0 0 0 16 0v-3z" fill={PALETTE.white} />
      <Path d="M13 19a11 11 0 0 1 22 0z" fill={PALETTE.yellow} />
      <Path d="M21.5 13V5.5h5V13" fill={PALETTE.yellow} />
      <Path d="M10 19.5h28" strokeWidth={2.8} />
    </>
  );
}
