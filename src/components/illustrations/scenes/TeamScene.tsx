import { Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { Flower } from '../parts/Flower';
import { Grass } from '../parts/Grass';
import { Warden } from '../parts/Warden';

/** Three park workers under bunting. */
export function TeamScene() {
  return (
    <>
      <Backdrop />
      <Path d="M43 23.5l12 3-8 9z" fill={PALETTE.red} strokeWidth={1.5} />
      <Path d="M63 27.5l13 1-7 10z" fill={PALETTE.yellow} strokeWidth={1.5} />
      <Path d="M84 28.5l13-1-6 11z" fill={PALETTE.green} strokeWidth={1.5} />
      <Path d="M105 26.5l12-3-4 12z" fill={PALETTE.blue} strokeWidth={1.5} />
      <Path d="M32 20q48 17 96 0" strokeWidth={1.5} />
      <Warden
        x={46}
        y={100}
        hatColor={PALETTE.red}
        shirtColor={PALETTE.blue}
        skinColor={PALETTE.orangeLight}
      />
      <Warden
        x={114}
        y={100}
        hatColor={PALETTE.blue}
        shirtColor={PALETTE.green}
        skinColor={PALETTE.redPale}
      />
      <Warden
        x={80}
        y={106}
        scale={1.15}
        hatColor={PALETTE.yellow}
        shirtColor={PALETTE.orange}
        skinColor={PALETTE.brown}
      />
      <Grass x={21} y={95} />
      <Flower x={139} y={97} />
    </>
  );
}
