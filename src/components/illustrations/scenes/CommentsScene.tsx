import { Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { Gull } from '../parts/Gull';

/** Two gulls with speech bubbles. */
export function CommentsScene() {
  return (
    <>
      <Backdrop variant="beach" />
      <Path
        d="M40 22h36a8 8 0 0 1 8 8v12a8 8 0 0 1-8 8H60l-9 9v-9H40a8 8 0 0 1-8-8V30a8 8 0 0 1 8-8z"
        fill={PALETTE.white}
      />
      <Path d="M42 32h32M42 40h20" stroke={PALETTE.blueLight} strokeWidth={3} />
      <Path
        d="M98 35h24a8 8 0 0 1 8 8v6a8 8 0 0 1-8 8h-8v8l-8-8h-8a8 8 0 0 1-8-8v-6a8 8 0 0 1 8-8z"
        fill={PALETTE.yellow}
      />
      <Path d="M101 46v.1M110 46v.1M119 46v.1" strokeWidth={4} />
      <Gull x={48} y={103} scale={1.4} />
      <Gull x={112} y={103} scale={1.2} isMirrored />
    </>
  );
}
