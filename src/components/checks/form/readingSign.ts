import type { CheckItem } from '../../../api/generatedApi';

/** Concentrations, colony counts, durations and speeds. */
const UNSIGNED_UNIT_PATTERN =
  /^(ph|mg\/l|ppm|ntu|cfu\/.+|per 100 ?ml|ms|seconds|mins?|minutes|hours|mph)$/i;

/** Anchored, because a label such as "Chlorine store temperature" names another quantity. */
const UNSIGNED_LABEL_PATTERN =
  /^((free|combined|total) )?(ph|chlorine|bromine|alkalinity)( level| reading| (before|after) .+)?$/i;

/**
 * Returns false only for a quantity that is known to be unsigned. Limits of zero or more are no
 * evidence: a fridge limited to 0 to 5 can read -2, and its unit is optional.
 */
export function canBeNegative({ label, unit, min = 0, max = 0 }: CheckItem): boolean {
  const isUnsigned = unit ? UNSIGNED_UNIT_PATTERN.test(unit) : UNSIGNED_LABEL_PATTERN.test(label);
  return !isUnsigned || min < 0 || max < 0;
}
