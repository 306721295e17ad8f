import { useTranslation } from 'react-i18next';
import { useMembership } from '../../../hooks/useMembership';
import type { TaskCounts } from '../../../utils/tasks';
import { joinDetails } from '../../../utils/text';
import { formatParkTime } from '../../../utils/time';
import { TabHeader } from '../../common/TabHeader';
import { ParkSwitcher } from '../../parks/ParkSwitcher';
import { TaskProgress } from '../tasks/TaskProgress';
import { TaskProgressSkeleton } from '../tasks/TaskProgressSkeleton';

interface TodayHeaderProps {
  now: Date;
  /** The counts of the tasks due today. */
  counts: TaskCounts;
  isLoading: boolean;
}

export function TodayHeader({ now, counts, isLoading }: TodayHeaderProps) {
  const { t } = useTranslation();
  const { parks } = useMembership();
  const hasTasks = Object.values(counts).some(Boolean);
  return (
    <TabHeader
      title={t('common.tabs.today')}
      overline={joinDetails(
        formatParkTime(now, 'EEEE d MMMM'),
        parks.length === 1 && parks[0]?.name,
      )}
      accessory={<ParkSwitcher />}
    >
      {isLoading ? <TaskProgressSkeleton /> : hasTasks && <TaskProgress counts={counts} />}
    </TabHeader>
  );
}
