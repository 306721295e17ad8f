import { Ellipse, Path } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A steaming hot tub. */
export function PoolHottubDrawing() {
  return (
    <>
      <Path
        d="M17 13c-2.5-3 2.5-4 0-7M24 12c-2.5-3 2.5-4 0-7M31 13c-2.5-3 2.5-4 0-7"
        stroke={PALETTE.skyDark}
      />
      <Path d="M6 23v12c0 4 8 7 18 7s18-3 18-7V23" fill={PALETTE.orangeLight} />
      <Path d="M14 29v11M24 30v12M34 29v11" />
      <Ellipse cx={24} cy={23} rx={18} ry={6.5} fill={PALETTE.white} />
      <Ellipse cx={24} cy={23} rx={13} ry={3.2} fill={PALETTE.sky} stroke="none" />
    </>
  );
}
