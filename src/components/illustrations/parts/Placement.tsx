import type { PropsWithChildren } from 'react';
import { G } from 'react-native-svg';
import { PALETTE } from '../palette';

const OUTLINE_WIDTH = 2;

export interface PlacementProps {
  x: number;
  y: number;
  scale?: number;
  /** Clockwise rotation about (`x`, `y`), in degrees. */
  angle?: number;
}

/** Moves the origin of `children` to (`x`, `y`) and applies the navy outline, unaffected by `scale`. */
export function Placement({
  x,
  y,
  scale = 1,
  angle = 0,
  children,
}: PropsWithChildren<PlacementProps>) {
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}
      fill="none"
      stroke={PALETTE.navy}
      strokeWidth={OUTLINE_WIDTH / scale}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {children}
    </G>
  );
}
