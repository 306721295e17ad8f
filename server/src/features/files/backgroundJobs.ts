import { subDays } from 'date-fns';
import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import type { BackgroundJob } from '../../worker/backgroundJob.js';
import { deleteUnattachedFiles } from './queries.js';
import { removeFileContent } from './service.js';

const UNATTACHED_RETENTION_DAYS = 90;
const BATCH_SIZE = 200;

/** Commits after the content is removed, so that an interrupted batch is found again. */
function purgeBatch({ pool, fileStorage, clock }: Dependencies): Promise<number> {
  const createdBefore = subDays(clock.getNow(), UNATTACHED_RETENTION_DAYS);
  return runInTransaction(pool, async db => {
    const files = await deleteUnattachedFiles(db, createdBefore, BATCH_SIZE);
    await Promise.all(files.map(file => removeFileContent(fileStorage, file.id)));
    return files.length;
  });
}

export const purgeUnattachedFilesJob: BackgroundJob = {
  name: 'purge_unattached_files',
  schedule: '20 3 * * *',
  async run(dependencies) {
    let purgedCount;
    do {
      purgedCount = await purgeBatch(dependencies);
    } while (purgedCount === BATCH_SIZE);
  },
};

export const fileBackgroundJobs = [purgeUnattachedFilesJob];
