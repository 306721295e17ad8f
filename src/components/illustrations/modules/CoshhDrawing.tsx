import { Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A chemical bottle with a hazard diamond. */
export function CoshhDrawing() {
  return (
    <>
      <Rect x={18} y={5} width={12} height={6} rx={1.5} fill={PALETTE.slate} />
      <Path
        d="M19 11h10v2l6.5 4a5 5 0 0 1 2.5 4.3V39a4 4 0 0 1-4 4H14a4 4 0 0 1-4-4V21.3a5 5 0 0 1 2.5-4.3l6.5-4z"
        fill={PALETTE.yellow}
      />
      <Path d="M24 19l10 10-10 10-10-10z" fill={PALETTE.white} stroke={PALETTE.redDark} />
      <Path d="M24 24.5v5M24 33v.1" />
    </>
  );
}
