import { addMinutes } from 'date-fns';
import type { Actor } from '../../src/features/auth/actor.js';
import type { ParentReference } from '../../src/features/comments/schemas.js';
import { createComment } from '../../src/features/comments/service.js';
import { addCalendarDays, getParkDate, getStartOfParkDate } from '../../src/utils/time.js';
import type { SeedContext } from './context.js';

const COMMENT_INTERVAL_MINUTES = 23;

export type ActorKey = keyof SeedContext['actors'];
export type SampleComment = [author: ActorKey, body: string];

/** `dayCount` must be at least 1, so that the time is in the past at any hour. */
export type PastTime = [dayCount: number, hour: number, minute: number];

export function resolvePastTime(now: Date, [dayCount, hour, minute]: PastTime): Date {
  const startOfDay = getStartOfParkDate(addCalendarDays(getParkDate(now), -dayCount));
  return addMinutes(startOfDay, hour * 60 + minute);
}

/** Posts `comments` at intervals after `startTime`. Each "@Full Name" becomes a mention. */
export async function seedComments(
  { db, actors }: SeedContext,
  parent: ParentReference,
  startTime: Date,
  comments: SampleComment[] = [],
): Promise<void> {
  for (const [index, [author, body]] of comments.entries()) {
    const now = addMinutes(startTime, (index + 1) * COMMENT_INTERVAL_MINUTES);
    const mentionIds = Object.values<Actor>(actors)
      .filter(actor => body.includes(`@${actor.displayName}`))
      .map(actor => actor.memberId);
    await createComment({ db, actor: actors[author], now }, { ...parent, body, mentionIds });
  }
}
