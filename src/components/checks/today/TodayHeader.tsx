import { useTranslation } from 'react-i18next';
import { useMembership } from '../../../hooks/useMembership';
import type { TaskCounts } from '../../../utils/tasks';
import { joinDetails } from '../../../utils/text';
import { formatParkTime } from '../../../utils/time';
import { TabHeader } from '../../common/TabHeader';
import { ParkSwitcher } from '../../parks/ParkSwitcher';
import { TaskProgress } from '../tasks/TaskProgress';

interface TodayHeaderProps {
  now: Date;
  /** The counts of the tasks due today. */
  counts: TaskCounts;
}

export function TodayHeader({ now, counts }: TodayHeaderProps) {
  const { t } = useTranslation();
  const { parks } = useMembership();
  return (
    <TabHeader
      title={t('common.tabs.today')}
      overline={joinDetails(
        formatParkTime(now, 'EEEE d MMMM'),
        parks.length === 1 && parks[0]?.name,
      )}
      accessory={<ParkSwitcher />}
    >
      {Object.values(counts).some(Boolean) && <TaskProgress counts={counts} />}
    </TabHeader>
  );
}
