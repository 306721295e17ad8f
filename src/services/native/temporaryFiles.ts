import { CachesDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';
import { removeIfExists } from './fileSystem';

const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary`;

let pendingCleanup = Promise.resolve();

/** Deletes the previous launch's temporary files. After a failure they stay until the next launch. */
export function clearTemporaryFiles(): void {
  pendingCleanup = removeIfExists(TEMPORARY_DIRECTORY).catch(() => {});
}

/** Returns an unused absolute path in the cache directory, valid until the next launch. */
export async function createTemporaryPath(): Promise<string> {
  await pendingCleanup;
  await mkdir(TEMPORARY_DIRECTORY);
  return `${TEMPORARY_DIRECTORY}/${createUuid()}`;
}
