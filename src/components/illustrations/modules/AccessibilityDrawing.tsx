import { Circle, Path } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A wheelchair user. */
export function AccessibilityDrawing() {
  return (
    <>
      <Circle cx={20} cy={31} r={11} fill={PALETTE.white} />
      <Circle cx={20} cy={31} r={6.5} fill={PALETTE.bluePale} stroke="none" />
      <Circle cx={21} cy={8.5} r={4} fill={PALETTE.yellow} />
      <Path d="M21 15v12h12l5 12 4-1.5M21 19h9" strokeWidth={2.8} />
    </>
  );
}
