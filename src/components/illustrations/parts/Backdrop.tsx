import { G, Path } from 'react-native-svg';
import { PALETTE } from '../palette';

const HILLS_PATH = 'M3 80q24-22 56-10t56-2 42 12l-77 20z';
const SEA_PATH = 'M3 68h154v12l-77 20L3 80z';

const COLORS = {
  day: { sky: PALETTE.skyPale, horizon: PALETTE.bluePale, ground: PALETTE.greenPale },
  dusk: { sky: PALETTE.indigoPale, horizon: PALETTE.bluePale, ground: PALETTE.greenPale },
  sunny: { sky: PALETTE.yellowPale, horizon: PALETTE.mint, ground: PALETTE.greenPale },
  beach: { sky: PALETTE.skyPale, horizon: PALETTE.skyLight, ground: PALETTE.yellowPale },
  winter: { sky: PALETTE.indigoPale, horizon: PALETTE.white, ground: PALETTE.bluePale },
};

interface BackdropProps {
  variant?: keyof typeof COLORS;
}

/** The sky, horizon and ground of a 160 × 120 scene. It keeps navy outlines visible in the dark theme. */
export function Backdrop({ variant = 'day' }: BackdropProps) {
  return (
    <G stroke="none">
      <Path d="M3 81C0 32 26 3 78 3s82 29 79 78l-77 20z" fill={COLORS[variant].sky} />
      <Path d={variant === 'beach' ? SEA_PATH : HILLS_PATH} fill={COLORS[variant].horizon} />
      <Path d="M3 80q36 7 77 2t77-2c-1 27-26 37-77 37S4 107 3 80z" fill={COLORS[variant].ground} />
    </G>
  );
}
