import { Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { BeachHut } from '../parts/BeachHut';
import { Cloud } from '../parts/Cloud';

/** Beach huts that rise like a bar chart. */
export function ReportsScene() {
  return (
    <>
      <Backdrop variant="beach" />
      <BeachHut x={38} y={100} wallHeight={20} color={PALETTE.red} />
      <BeachHut x={66} y={100} wallHeight={30} color={PALETTE.yellow} />
      <BeachHut x={94} y={100} wallHeight={40} color={PALETTE.blue} />
      <BeachHut x={122} y={100} wallHeight={52} color={PALETTE.green} />
      <Path
        d="M30 56l24-18 16 4 34-22M95 19l9 1-3 9"
        stroke={PALETTE.royalBlue}
        strokeWidth={2.8}
      />
      <Cloud x={56} y={26} scale={0.8} />
    </>
  );
}
