import { FirstAidDrawing } from '../modules/FirstAidDrawing';
import { IncidentsDrawing } from '../modules/IncidentsDrawing';
import { Backdrop } from '../parts/Backdrop';
import { Cloud } from '../parts/Cloud';
import { Flower } from '../parts/Flower';
import { Grass } from '../parts/Grass';
import { Gull } from '../parts/Gull';
import { Placement } from '../parts/Placement';
import { Sun } from '../parts/Sun';

/** A gull on a traffic cone, beside a closed first aid kit. */
export function IncidentsScene() {
  return (
    <>
      <Backdrop />
      <Sun x={120} y={32} />
      <Cloud x={29} y={54} scale={0.9} />
      <Placement x={26} y={33} scale={1.65}>
        <IncidentsDrawing />
      </Placement>
      <Gull x={64} y={44} scale={1.1} />
      <Placement x={96} y={64} scale={0.92}>
        <FirstAidDrawing />
      </Placement>
      <Flower x={24} y={98} />
      <Grass x={92} y={111} />
    </>
  );
}
