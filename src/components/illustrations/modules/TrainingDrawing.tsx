import { Path } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A mortarboard. */
export function TrainingDrawing() {
  return (
    <>
      <Path d="M12 23v11c0 3.5 5.5 6 12 6s12-2.5 12-6V23z" fill={PALETTE.white} />
      <Path d="M24 8l20 10.5L24 29 4 18.5z" fill={PALETTE.blue} />
      <Path d="M24 18.5l17 2V31" />
      <Path d="M41 30l2.8 8h-5.6z" fill={PALETTE.yellow} />
    </>
  );
}
