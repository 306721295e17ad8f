import { millisecondsInHour } from 'date-fns/constants';

const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** Returns 01:00 UTC on the last Sunday of the month, in epoch milliseconds. */
function getClockChangeMs(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0));
  return Date.UTC(year, monthIndex, lastDay.getUTCDate() - lastDay.getUTCDay(), 1);
}

/**
 * Returns London's offset from UTC at `epochMs`, by the Summer Time Order 2002. A time zone
 * library would need a DateTimeFormat polyfill on Hermes, which slows every launch and list row.
 */
export function getLondonOffsetMs(epochMs: number): number {
  const year = new Date(epochMs).getUTCFullYear();
  const isSummerTime =
    epochMs >= getClockChangeMs(year, MARCH_INDEX) &&
    epochMs < getClockChangeMs(year, OCTOBER_INDEX);
  return isSummerTime ? millisecondsInHour : 0;
}
