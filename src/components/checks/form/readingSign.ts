import type { CheckItem } from '../../../api/generatedApi';

const UNSIGNED_QUANTITIES = [
  'pH',
  'chlorine',
  'bromine',
  'alkalinity',
  'calcium hardness',
  'colony count',
  'evacuation time',
];

/** Anchored, because "Chlorine store temperature" and "pH drift" name other quantities. */
const UNSIGNED_LABEL_PATTERN = new RegExp(
  `^((free|combined|total) )?(${UNSIGNED_QUANTITIES.join('|')})` +
    '( level| reading| (before|after) \\w+)?$',
  'i',
);

const UNSIGNED_UNIT_PATTERN = /^(ph|mg\/l|ppm|cfu\/.+|mins?|minutes)$/i;

/**
 * Returns false only for a quantity that is known to be unsigned. A unit alone is no evidence,
 * because a difference has the same unit. Nor are limits: a fridge limited to 0 to 5 can read -2.
 */
export function canBeNegative({ label, unit, min = 0, max = 0 }: CheckItem): boolean {
  const hasUnsignedUnit = !unit || UNSIGNED_UNIT_PATTERN.test(unit);
  const isUnsigned = UNSIGNED_LABEL_PATTERN.test(label) && hasUnsignedUnit;
  return !isUnsigned || min < 0 || max < 0;
}
