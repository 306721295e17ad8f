import { Path } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A play tower with a slide. */
export function PlaygroundDrawing() {
  return (
    <>
      <Path d="M8 17v25M20 17v25M8 31h12M8 37h12" />
      <Path d="M5 17l9-11 9 11z" fill={PALETTE.red} />
      <Path d="M20 24c12 0 10 13 23 13v5c-17 0-14-13-23-13z" fill={PALETTE.yellow} />
      <Path d="M8 25h12" />
    </>
  );
}
