import { Circle, Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { Gull } from '../parts/Gull';
import { Placement } from '../parts/Placement';

/** A lighthouse and a lifebuoy. */
export function SupportScene() {
  return (
    <>
      <Backdrop variant="beach" />
      <Path d="M70 33L26 27l-9 17zM70 33l60-10 13 21z" fill={PALETTE.white} stroke="none" />
      <Path d="M60 44h20l7 57H53z" fill={PALETTE.white} />
      <Path d="M58.5 56h23l1.5 12H57zM55.6 80h28.8l1.3 11H54.3z" fill={PALETTE.red} />
      <Path d="M65 101v-9a5 5 0 0 1 10 0v9z" fill={PALETTE.blue} />
      <Path d="M62 26h16v14H62z" fill={PALETTE.yellow} />
      <Path d="M58 26l12-12 12 12z" fill={PALETTE.red} />
      <Rect x={55} y={40} width={30} height={5} rx={2} fill={PALETTE.slate} />
      <Placement x={111} y={87}>
        <Circle r={12} stroke={PALETTE.white} strokeWidth={9} />
        <Circle
          r={12}
          stroke={PALETTE.orange}
          strokeWidth={9}
          strokeDasharray="9.42 9.42"
          strokeDashoffset={4.71}
          strokeLinecap="butt"
        />
        <Circle r={16.5} />
        <Circle r={7.5} />
      </Placement>
      <Gull x={32} y={100} scale={0.9} />
    </>
  );
}
