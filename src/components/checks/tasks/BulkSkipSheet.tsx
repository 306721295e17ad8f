import { useTranslation } from 'react-i18next';
import { useSkipTasksMutation } from '../../../api/generatedApi';
import type { SheetController } from '../../../hooks/useSheet';
import { SkipSheet } from './SkipSheet';

/** The server's limit for one request. */
const MAX_BATCH_SIZE = 500;

interface BulkSkipSheetProps {
  sheet: SheetController;
  taskIds: string[];
  onSkipped?(): void;
}

export function BulkSkipSheet({ taskIds, ...sheetProps }: BulkSkipSheetProps) {
  const { t } = useTranslation();
  const [skipTasks] = useSkipTasksMutation();

  async function skipInBatches(reason: string) {
    let skippedCount = 0;
    for (let startIndex = 0; startIndex < taskIds.length; startIndex += MAX_BATCH_SIZE) {
      const body = { taskIds: taskIds.slice(startIndex, startIndex + MAX_BATCH_SIZE), reason };
      skippedCount += (await skipTasks({ body }).unwrap()).skippedCount;
    }
    return skippedCount;
  }

  return (
    <SkipSheet
      needsConnection
      title={t('tasks.skip.bulkTitle', { count: taskIds.length })}
      onSkip={skipInBatches}
      {...sheetProps}
    />
  );
}
