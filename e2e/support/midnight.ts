import { expect } from '@playwright/test';
import { getParkDate } from '../../server/src/utils/time';

/** The latest due time is 23:59, so a template has no task in the last minute of a day. */
const LAST_MINUTE_MS = 60_000;

/** Resolves at once, unless a test that lasts `durationMs` could run past 23:59 in park time. */
export async function waitPastImminentMidnight(durationMs: number): Promise<void> {
  const marginMs = durationMs + LAST_MINUTE_MS;
  const isMidnightImminent = () =>
    getParkDate(new Date(Date.now() + marginMs)) !== getParkDate(new Date());
  await expect.poll(isMidnightImminent, { timeout: 0 }).toBe(false);
}
