import { Circle, Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { Cloud } from '../parts/Cloud';
import { Gull } from '../parts/Gull';
import { Placement } from '../parts/Placement';

/** A magnifying glass over footprints, with the gull that left them. */
export function NoResultsScene() {
  return (
    <>
      <Backdrop variant="beach" />
      <Cloud x={122} y={36} />
      <Placement x={72} y={52} angle={40}>
        <Path d="M-3 28h6v10h-6z" fill={PALETTE.slateLight} />
        <Rect x={-5.5} y={36} width={11} height={28} rx={5} fill={PALETTE.orange} />
      </Placement>
      <Circle cx={72} cy={52} r={30} fill={PALETTE.blue} />
      <Circle cx={72} cy={52} r={23.5} fill={PALETTE.white} />
      <Path d="M55 49a17 17 0 0 1 12-13" stroke={PALETTE.bluePale} strokeWidth={3} />
      <Path
        d="M63 67l5-12M64.5 63l-4-8M64.5 63l9-3M78 55l5-12M79.5 51l-4-8M79.5 51l9-3"
        stroke={PALETTE.orange}
      />
      <Path
        d="M68 103h6M73 100l-3 3 3 3M84 98h6M89 95l-3 3 3 3M99 103h6M104 100l-3 3 3 3"
        stroke={PALETTE.orange}
        strokeWidth={1.2}
      />
      <Gull x={125} y={101} scale={1.1} />
    </>
  );
}
