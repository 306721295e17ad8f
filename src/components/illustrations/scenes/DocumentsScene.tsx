import { Circle, Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { Cloud } from '../parts/Cloud';
import { Flower } from '../parts/Flower';
import { Pine } from '../parts/Pine';
import { Placement } from '../parts/Placement';
import { Sparkle } from '../parts/Sparkle';

/** A folder of certificates. */
export function DocumentsScene() {
  return (
    <>
      <Backdrop variant="dusk" />
      <Pine x={136} y={93} scale={0.75} />
      <Cloud x={28} y={52} scale={0.8} />
      <Path d="M38 96V49a4 4 0 0 1 4-4h18l6 6h44a4 4 0 0 1 4 4v41z" fill={PALETTE.orange} />
      <Placement x={46} y={31} angle={-8}>
        <Rect width={38} height={52} rx={3} fill={PALETTE.skyPale} />
        <Path d="M7 10h14M7 17h14M7 24h14" stroke={PALETTE.blueLight} />
      </Placement>
      <Placement x={70} y={19} angle={7}>
        <Rect width={42} height={60} rx={3} fill={PALETTE.white} />
        <Path d="M9 9h24M13 15h16" stroke={PALETTE.blueLight} />
        <Path d="M17 32l-2 10 6-3 6 3-2-10z" fill={PALETTE.red} strokeWidth={1.5} />
        <Circle cx={21} cy={28} r={6} fill={PALETTE.yellow} />
      </Placement>
      <Path
        d="M37 66h78a4 4 0 0 1 4 4.5L115.5 98a5 5 0 0 1-5 4h-69a5 5 0 0 1-5-4L33 70.5a4 4 0 0 1 4-4.5z"
        fill={PALETTE.yellow}
      />
      <Rect x={63} y={78} width={26} height={12} rx={3} fill={PALETTE.white} />
      <Path d="M70 84h12" stroke={PALETTE.blueLight} />
      <Sparkle x={126} y={38} />
      <Flower x={23} y={98} />
    </>
  );
}
