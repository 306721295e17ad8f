import { Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { Gull } from '../parts/Gull';
import { Lifebuoy } from '../parts/Lifebuoy';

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
      <Lifebuoy x={111} y={88} scale={1.1} holeColor={PALETTE.yellowPale} />
      <Gull x={32} y={100} scale={0.9} />
    </>
  );
}
