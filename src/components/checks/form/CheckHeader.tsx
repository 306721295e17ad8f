import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../utils/text';
import { ScreenHeader, type ScreenHeaderProps } from '../../common/ScreenHeader';
import { formatDueTime } from '../tasks/taskText';
import type { Check } from './check';

interface CheckHeaderProps extends Omit<ScreenHeaderProps, 'title'> {
  check: Check;
  now: Date;
}

export function CheckHeader({ check, now, ...headerProps }: CheckHeaderProps) {
  const { t } = useTranslation();
  const { title, assetName, task } = check;
  const timing = task ? formatDueTime(task.dueAt, now) : t('checks.onDemand');
  return (
    <ScreenHeader
      exit="close"
      title={title}
      subtitle={joinDetails(assetName, timing)}
      {...headerProps}
    />
  );
}
