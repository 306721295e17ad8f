import { Path } from 'react-native-svg';
import { MaintenanceDrawing } from '../modules/MaintenanceDrawing';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { Cloud } from '../parts/Cloud';
import { Grass } from '../parts/Grass';
import { Gull } from '../parts/Gull';
import { Pine } from '../parts/Pine';
import { Placement } from '../parts/Placement';

/** A closed toolbox and a mug of tea. */
export function JobsScene() {
  return (
    <>
      <Backdrop variant="sunny" />
      <Cloud x={118} y={36} />
      <Pine x={23} y={90} scale={0.7} />
      <Placement x={32} y={33} scale={1.7}>
        <MaintenanceDrawing />
      </Placement>
      <Gull x={72} y={47} scale={1} isAsleep />
      <Path d="M131 87h3a4.5 4.5 0 0 1 0 9h-3" />
      <Path d="M114 83h17v15a4 4 0 0 1-4 4h-9a4 4 0 0 1-4-4z" fill={PALETTE.blue} />
      <Path d="M119 77c-3-4 3-5 0-9M126 77c-3-4 3-5 0-9" stroke={PALETTE.skyDark} />
      <Grass x={28} y={101} />
      <Cloud x={38} y={36} scale={0.7} />
    </>
  );
}
