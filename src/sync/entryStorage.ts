import { z } from 'zod';
import { t } from '../i18n';
import type { StoreContext } from '../store/context';
import { entriesChanged, storageRead } from '../store/slices/outboxSlice';
import type { AppThunk, RootState } from '../store/store';
import { DeviceError } from './DeviceError';
import { enqueueOperation } from './storageQueue';
import type { Draft, OutboxEntry, OutboxItem } from './types';

/**
 * Increase when a stored Draft or OutboxItem changes incompatibly, and convert the earlier versions
 * in `readEntry`. An entry of an unknown version is reported as unreadable and never modified.
 */
const FORMAT_VERSION = 1;

const storedEntrySchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  draft: z.custom<Draft>().optional(),
  item: z.custom<OutboxItem>().optional(),
});

function getKeyPrefix({ session }: StoreContext): string {
  return `outbox:${session?.userId}:`;
}

function getEntry({ outbox }: RootState, clientId: string): OutboxEntry {
  return { draft: outbox.drafts[clientId], item: outbox.items[clientId] };
}

function isEmptyEntry({ draft, item }: OutboxEntry): boolean {
  return !draft && !item;
}

async function readEntry(context: StoreContext, clientId: string): Promise<OutboxEntry> {
  const value = await context.services.outboxStorage.getItem(getKeyPrefix(context) + clientId);
  return storedEntrySchema.parse(JSON.parse(value ?? ''));
}

export async function listStoredIds(context: StoreContext): Promise<string[]> {
  const prefix = getKeyPrefix(context);
  const keys = await context.services.outboxStorage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
}

/** A draft and its item share one key, so submitting is a single atomic write. */
export function writeEntry(context: StoreContext, clientId: string, entry: OutboxEntry) {
  const { outboxStorage } = context.services;
  const key = getKeyPrefix(context) + clientId;
  return isEmptyEntry(entry)
    ? outboxStorage.removeItem(key)
    : outboxStorage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, ...entry }));
}

/** Runs `operation` with exclusive access to storage. Rejects if the session has ended. */
export function runExclusively(context: StoreContext, operation: () => Promise<void>) {
  return context.signal.aborted
    ? Promise.reject(new Error('The outbox cannot change after its session has ended.'))
    : enqueueOperation(context.services.outboxStorage, operation);
}

/**
 * Stores the entry that `update` returns, then puts it in the store. Returning the argument changes
 * nothing. A failed write rejects and changes nothing, unless `isWriteOptional` is set.
 */
export function updateEntry(
  clientId: string,
  update: (entry: OutboxEntry) => OutboxEntry,
  { isWriteOptional = false } = {},
): AppThunk<Promise<void>> {
  return (dispatch, getState, context) =>
    runExclusively(context, async () => {
      const entry = getEntry(getState(), clientId);
      const nextEntry = update(entry);
      if (nextEntry === entry) {
        return;
      }
      await writeEntry(context, clientId, nextEntry).catch(() => {
        if (!isWriteOptional) {
          throw new DeviceError(t('sync.errors.storageFailed'));
        }
      });
      dispatch(entriesChanged({ [clientId]: nextEntry }));
    });
}

/** Reads the user's entries that are not in the store yet. Never writes, so it can be repeated. */
export function restoreEntries(): AppThunk<Promise<void>> {
  return (dispatch, getState, context) =>
    enqueueOperation(context.services.outboxStorage, async () => {
      const clientIds = await listStoredIds(context).catch(() => undefined);
      const entries: Record<string, OutboxEntry> = {};
      const results = await Promise.allSettled(
        (clientIds ?? [])
          .filter(clientId => isEmptyEntry(getEntry(getState(), clientId)))
          .map(async clientId => {
            entries[clientId] = await readEntry(context, clientId);
          }),
      );
      const hasUnreadableEntries =
        !clientIds || results.some(result => result.status === 'rejected');
      dispatch(entriesChanged(entries));
      dispatch(storageRead({ hasUnreadableEntries }));
    });
}
