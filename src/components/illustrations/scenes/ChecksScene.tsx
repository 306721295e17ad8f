import { Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { Cloud } from '../parts/Cloud';
import { Grass } from '../parts/Grass';
import { Pine } from '../parts/Pine';
import { Placement } from '../parts/Placement';
import { Sparkle } from '../parts/Sparkle';

/** A checklist and a pencil. */
export function ChecksScene() {
  return (
    <>
      <Backdrop />
      <Cloud x={130} y={42} />
      <Pine x={27} y={94} scale={0.85} />
      <Rect x={50} y={21} width={58} height={80} rx={7} fill={PALETTE.orangeLight} />
      <Rect x={56} y={28} width={46} height={66} rx={3} fill={PALETTE.white} />
      <Path
        d="M68 31v-9a3 3 0 0 1 3-3h3a5 5 0 0 1 10 0h3a3 3 0 0 1 3 3v9z"
        fill={PALETTE.slateLight}
      />
      <Rect x={62} y={40} width={10} height={10} rx={3} fill={PALETTE.green} />
      <Rect x={62} y={57} width={10} height={10} rx={3} fill={PALETTE.skyPale} />
      <Rect x={62} y={74} width={10} height={10} rx={3} fill={PALETTE.skyPale} />
      <Path d="M64.8 45l1.7 1.8 3-3.6" stroke={PALETTE.white} strokeWidth={1.5} />
      <Path d="M79 45h16M79 62h12M79 79h16" stroke={PALETTE.blueLight} strokeWidth={3} />
      <Placement x={116} y={102} angle={14}>
        <Path d="M-4.5-42v-4a4.5 4.5 0 0 1 9 0v4z" fill={PALETTE.red} />
        <Path d="M-4.5-42h9v32h-9z" fill={PALETTE.yellow} />
        <Path d="M-4.5-10h9L0 0z" fill={PALETTE.white} />
      </Placement>
      <Sparkle x={36} y={32} />
      <Grass x={42} y={107} />
    </>
  );
}
