import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../../api/generatedApi';
import { useMembership } from '../../../hooks/useMembership';
import type { SheetController } from '../../../hooks/useSheet';
import { useAppDispatch } from '../../../store/hooks';
import { submitItem } from '../../../sync/outboxActions';
import { buildBulkSkips } from './bulkSkips';
import { SkipSheet } from './SkipSheet';

interface BulkSkipSheetProps {
  sheet: SheetController;
  tasks: Task[];
  onSkipped?(): void;
}

export function BulkSkipSheet({ tasks, ...sheetProps }: BulkSkipSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { parks } = useMembership();
  // `tasks` empties as soon as the skip is saved, while the sheet is still closing.
  const [titleCount, setTitleCount] = useState(tasks.length);
  if (tasks.length > 0 && tasks.length !== titleCount) {
    setTitleCount(tasks.length);
  }

  async function skipTasks(reason: string) {
    for (const submission of buildBulkSkips(tasks, reason, parks)) {
      await dispatch(submitItem(submission));
    }
    return tasks.length;
  }

  return (
    <SkipSheet
      title={t('tasks.skip.bulkTitle', { count: titleCount })}
      onSkip={skipTasks}
      {...sheetProps}
    />
  );
}
