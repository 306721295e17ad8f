import Svg, { Path } from 'react-native-svg';
import { PALETTE } from './palette';

interface BrandMarkProps {
  size: number;
}

/** The white shield with a tent, `size` points square, for a navy background. */
export function BrandMark({ size }: BrandMarkProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path d="M24 2l18 6.5V23c0 11.5-7.5 19-18 23C13.5 42 6 34.5 6 23V8.5z" fill={PALETTE.white} />
      <Path d="M24 11.5L36.5 32h-25z" fill={PALETTE.royalBlue} />
      <Path d="M24 22l5.5 10h-11z" fill={PALETTE.yellow} />
    </Svg>
  );
}
