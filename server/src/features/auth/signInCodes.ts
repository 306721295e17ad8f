import { createHmac, hkdfSync, randomInt, timingSafeEqual } from 'node:crypto';
import { addMinutes, formatDistanceStrict } from 'date-fns';
import type { Config } from '../../config.js';
import type { Database } from '../../db/query.js';
import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { lockSignInState, type SignInState, updateSignInState } from './queries.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILURE_COUNT = 5;
const LOCK_MINUTES = 15;

const INITIAL_STATE: SignInState = {
  codeHash: null,
  expiresAt: null,
  failureCount: 0,
  lockedUntil: null,
};

/** The hash is keyed, because a million codes are quick to try against a copy of the database. */
function hashCode(config: Config, email: string, code: string): Buffer {
  const key = hkdfSync('sha256', config.FILE_ENCRYPTION_KEY, '', 'sign-in code', 32);
  return createHmac('sha256', Buffer.from(key)).update(`${email}:${code}`).digest();
}

/** Throws while `email` is locked out. The end of a lockout resets the failure count. */
async function loadSignInState(db: Database, email: string, now: Date): Promise<SignInState> {
  const state = await lockSignInState(db, email);
  if (!state.lockedUntil) {
    return state;
  }
  if (state.lockedUntil <= now) {
    return INITIAL_STATE;
  }
  const duration = formatDistanceStrict(state.lockedUntil, now, {
    unit: 'minute',
    roundingMethod: 'ceil',
  });
  throw new ApiError('address_locked', `Too many wrong codes. Try again in ${duration}.`);
}

/** Returns a new code for `email`, replacing any earlier one and keeping the failure count. */
export async function issueCode({ pool, config }: Dependencies, email: string, now: Date) {
  const code = randomInt(1_000_000).toString().padStart(6, '0');
  await runInTransaction(pool, async db => {
    await updateSignInState(db, email, {
      ...(await loadSignInState(db, email, now)),
      codeHash: hashCode(config, email, code),
      expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES),
    });
  });
  return code;
}

function getRefusalMessage(state: SignInState, codeHash: Buffer, now: Date): string | undefined {
  if (!state.codeHash || !timingSafeEqual(state.codeHash, codeHash)) {
    return 'That code isn’t right. Check the latest e-mail and try again.';
  }
  if (!state.expiresAt || state.expiresAt <= now) {
    return 'That code has expired. Ask for a new one.';
  }
  return undefined;
}

function addFailure(state: SignInState, now: Date): SignInState {
  const failureCount = state.failureCount + 1;
  const lockedUntil = failureCount >= MAX_FAILURE_COUNT ? addMinutes(now, LOCK_MINUTES) : null;
  return { ...state, failureCount, lockedUntil };
}

/** Uses up `code`, or throws after committing the failure. */
export async function redeemCode(
  { pool, config }: Dependencies,
  { email, code }: { email: string; code: string },
  now: Date,
): Promise<void> {
  const refusalMessage = await runInTransaction(pool, async db => {
    const state = await loadSignInState(db, email, now);
    const message = getRefusalMessage(state, hashCode(config, email, code), now);
    await updateSignInState(db, email, message ? addFailure(state, now) : INITIAL_STATE);
    return message;
  });
  if (refusalMessage) {
    throw new ApiError('invalid_code', refusalMessage);
  }
}
