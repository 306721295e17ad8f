import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { LandscapeCaravan } from './landscape/LandscapeCaravan';
import { LandscapePine } from './landscape/LandscapePine';
import { PALETTE } from './palette';

const HEIGHT = 130;

/** In a narrower window the drawing is scaled down instead of cropped. */
const MIN_FULL_SCALE_WIDTH = 390;

/** 1,400 units wide and centred on x = 0 to 390, the range that a 390-point phone shows. */
const VIEW_BOX = `-505 0 1400 ${HEIGHT}`;

const PINES = [
  { x: -420, y: 84, scale: 1 },
  { x: -290, y: 86, scale: 0.8 },
  { x: -185, y: 92, scale: 1.1 },
  { x: -150, y: 94, scale: 0.75 },
  { x: -70, y: 92, scale: 0.85 },
  { x: 26, y: 86, scale: 1 },
  { x: 56, y: 88, scale: 0.72 },
  { x: 338, y: 90, scale: 0.55 },
  { x: 364, y: 89, scale: 0.85 },
  { x: 455, y: 82, scale: 0.8 },
  { x: 530, y: 84, scale: 1.1 },
  { x: 564, y: 86, scale: 0.7 },
  { x: 680, y: 90, scale: 0.9 },
  { x: 810, y: 88, scale: 1 },
];

/** The sign-in landscape on a transparent sky. It fills its parent's width without stretching. */
export function ParkLandscape() {
  const scale = Math.min(1, useWindowDimensions().width / MIN_FULL_SCALE_WIDTH);
  return (
    <Svg
      width="100%"
      height={Math.round(HEIGHT * scale)}
      viewBox={VIEW_BOX}
      preserveAspectRatio="xMidYMax slice"
      aria-hidden
    >
      <Circle cx={306} cy={46} r={30} fill={PALETTE.yellow} />
      <Path
        d="M-505 60q90-36 190-8t170 6q40-10 75-2t70-4q55-20 125 0t145 12q60-6 120 2t150-10 170-2 185-4v80H-505z"
        fill={PALETTE.cobalt}
      />
      {PINES.map(pine => (
        <LandscapePine key={pine.x} {...pine} />
      ))}
      <Path
        d="M-505 92q120-14 250 0T0 95q70-12 170-2t220-6q90-8 230 5t275-3v41H-505z"
        fill={PALETTE.royalBlue}
      />
      <LandscapeCaravan />
      <Path d="M262 70l36 42h-72z" fill={PALETTE.orange} />
      <Path d="M262 70l-13 42h-23z" fill={PALETTE.orangeLight} />
      <Path d="M262 84l12 28h-25z" fill={PALETTE.navy} />
    </Svg>
  );
}
