import { Circle, Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { Placement } from '../parts/Placement';
import { Sparkle } from '../parts/Sparkle';
import { TickBadge } from '../parts/TickBadge';

/** A deckchair under a parasol, with a tick. */
export function AllDoneScene() {
  return (
    <>
      <Backdrop variant="beach" />
      <Placement x={44} y={102} angle={10}>
        <Path d="M0 0v-58M0-80v-3" />
        <Path d="M-32-57c3-15 16-23 32-23s29 8 32 23z" fill={PALETTE.red} />
        <Path d="M-12-57c0-12 5-21 12-23 7 2 12 11 12 23z" fill={PALETTE.white} />
      </Placement>
      <Path d="M70 103l9-17M110 103l-4-15M121 100l-7-29" />
      <Path d="M92 55h28c-5 19-7 30-18 34H72c12-4 15-15 20-34z" fill={PALETTE.blue} />
      <Path
        d="M101.5 55h9c-5 19-7 30-18.5 34H82c12-4 14.5-15 19.5-34z"
        fill={PALETTE.white}
        strokeWidth={1.5}
      />
      <Rect x={88} y={52} width={36} height={5} rx={2.5} fill={PALETTE.orangeLight} />
      <Rect x={68} y={87} width={39} height={5} rx={2.5} fill={PALETTE.orangeLight} />
      <TickBadge x={113} y={30} />
      <Sparkle x={136} y={47} />
      <Circle cx={135} cy={90} r={8} fill={PALETTE.yellow} />
      <Path d="M139 83q-11 2-8 14 10-3 8-14z" fill={PALETTE.white} strokeWidth={1.5} />
    </>
  );
}
