import { Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { Cloud } from '../parts/Cloud';
import { Grass } from '../parts/Grass';
import { Placement } from '../parts/Placement';
import { Sun } from '../parts/Sun';

/** An open logbook beside a rubber duck. */
export function RecordsScene() {
  return (
    <>
      <Backdrop />
      <Cloud x={46} y={28} />
      <Sun x={104} y={22} scale={0.8} />
      <Rect x={26} y={46} width={92} height={53} rx={5} fill={PALETTE.blue} />
      <Path
        d="M72 44c-10-7-26-7-40-4v51c14-3 30-3 40 3 10-6 26-6 40-3V40c-14-3-30-3-40 4z"
        fill={PALETTE.white}
      />
      <Path d="M72 44v50" />
      <Path d="M39 53l2.5 2.5 4-5M39 65l2.5 2.5 4-5M39 77l2.5 2.5 4-5" stroke={PALETTE.greenDark} />
      <Path d="M51 53h14M51 65h11M51 77h14M80 78h18" stroke={PALETTE.blueLight} />
      <Path d="M80 68l7-7 7 4 10-10" stroke={PALETTE.orange} />
      <Path d="M80 40.5V53l4-3 4 3V39z" fill={PALETTE.red} strokeWidth={1.5} />
      <Placement x={122} y={105}>
        <Path d="M-11-21l-7 2 7 3z" fill={PALETTE.orange} strokeWidth={1.5} />
        <Path
          d="M-8-13a7 7 0 1 1 8-1c5 2 9 1 13-3C15-6 10 0 0 0c-11 0-14-8-8-13z"
          fill={PALETTE.yellow}
        />
        <Path d="M-6-21v.1" />
        <Path d="M-2-8q4 5 8-1" strokeWidth={1.5} />
      </Placement>
      <Grass x={52} y={110} />
    </>
  );
}
