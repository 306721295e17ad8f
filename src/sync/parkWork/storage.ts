import { nanoid } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { readCacheEntries, writeCacheEntry } from '../../store/cacheEntries';
import {
  type ParkWork,
  type ParkWorkCollections,
  parkWorkReceived,
  parkWorkRemoved,
} from '../../store/slices/parkWorkSlice';
import type { AppThunk } from '../../store/store';

const MANIFEST_NAMESPACE = 'parkWork';
const CHUNK_NAMESPACE = 'parkWorkChunks';

type CollectionName = keyof ParkWorkCollections;

/** Each keeps a chunk under the cache's size limit with every field at its longest. */
const ITEMS_PER_CHUNK: Record<CollectionName, number> = {
  tasks: 200,
  versions: 4,
  templates: 10,
  assets: 300,
  members: 500,
  closedPeriods: 500,
};

const COLLECTION_NAMES = Object.keys(ITEMS_PER_CHUNK) as CollectionName[];

type Manifest = Omit<ParkWork, CollectionName>;

interface Chunk {
  parkId: string;
  collectionName: CollectionName;
  startIndex: number;
  items: object[];
}

type StoredChunk = Chunk & { revision: string };

function getChunkKey({ parkId, collectionName, startIndex }: Chunk): string {
  return `${parkId}:${collectionName}:${startIndex}`;
}

/** Returns the chunks of `work` by storage key. */
function splitIntoChunks(work: ParkWork | undefined): Map<string, Chunk> {
  const chunks = new Map<string, Chunk>();
  if (!work) {
    return chunks;
  }
  const { parkId } = work;
  for (const collectionName of COLLECTION_NAMES) {
    const chunkSize = ITEMS_PER_CHUNK[collectionName];
    for (let startIndex = 0; startIndex < work[collectionName].length; startIndex += chunkSize) {
      const items = work[collectionName].slice(startIndex, startIndex + chunkSize);
      const chunk = { parkId, collectionName, startIndex, items };
      chunks.set(getChunkKey(chunk), chunk);
    }
  }
  return chunks;
}

function joinChunks(manifest: Manifest, storedChunks: StoredChunk[]): ParkWork {
  const chunks = storedChunks.filter(chunk => chunk.parkId === manifest.parkId);
  const entries = COLLECTION_NAMES.map(collectionName => [
    collectionName,
    chunks
      .filter(chunk => chunk.collectionName === collectionName)
      .sort((first, second) => first.startIndex - second.startIndex)
      .flatMap(chunk => chunk.items),
  ]);
  const collections: ParkWorkCollections = Object.fromEntries(entries);
  // An interrupted write can leave a task in both an old chunk and a new one.
  const tasks = [...new Map(collections.tasks.map(task => [task.id, task])).values()];
  const chunkRevisions = Object.fromEntries(
    chunks.map(chunk => [getChunkKey(chunk), chunk.revision]),
  );
  const isComplete = shallowEqual(chunkRevisions, manifest.chunkRevisions);
  const syncToken = isComplete ? manifest.syncToken : undefined;
  return { ...manifest, ...collections, tasks, syncToken, chunkRevisions };
}

export function restoreParkWork(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const [manifests, chunks] = await Promise.all([
      readCacheEntries<Manifest>(context, MANIFEST_NAMESPACE),
      readCacheEntries<StoredChunk>(context, CHUNK_NAMESPACE),
    ]);
    manifests.forEach(manifest => dispatch(parkWorkReceived(joinChunks(manifest, chunks))));
  };
}

/** Holds `work` for `parkId`, or forgets the park if it is undefined. Writes only what changed. */
export function replaceParkWork(parkId: string, work?: ParkWork): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const previous = getState().parkWork[parkId];
    const previousChunks = splitIntoChunks(previous);
    const chunks = splitIntoChunks(work);
    const storedKeys = Object.keys(previous?.chunkRevisions ?? {});
    const changedKeys = [...new Set([...storedKeys, ...chunks.keys()])].filter(
      key =>
        !chunks.has(key) || !shallowEqual(previousChunks.get(key)?.items, chunks.get(key)?.items),
    );
    const revision = nanoid();
    const chunkRevisions = Object.fromEntries(
      [...chunks.keys()].map(key => [
        key,
        changedKeys.includes(key) ? revision : previous?.chunkRevisions?.[key],
      ]),
    );
    dispatch(work ? parkWorkReceived({ ...work, chunkRevisions }) : parkWorkRemoved(parkId));

    await Promise.all(
      changedKeys.map(key => {
        const chunk = chunks.get(key);
        return writeCacheEntry(
          context,
          CHUNK_NAMESPACE,
          key,
          chunk ? { ...chunk, revision } : null,
        );
      }),
    );
    // Written last, so that `fetchedAt` is never newer than the stored tasks.
    const manifest: Manifest | undefined = work && {
      parkId,
      fetchedAt: work.fetchedAt,
      syncedAt: work.syncedAt,
      olderOverdueCount: work.olderOverdueCount,
      syncToken: work.syncToken,
      chunkRevisions,
    };
    await writeCacheEntry(context, MANIFEST_NAMESPACE, parkId, manifest ?? null);
  };
}
