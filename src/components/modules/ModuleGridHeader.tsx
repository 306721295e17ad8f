import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import type { Park } from '../../api/generatedApi';
import { useDashboard } from '../../hooks/useDashboard';
import { useMembership } from '../../hooks/useMembership';
import { type ModuleCounts, sumOpenTasks } from '../../utils/taskCounts';
import { joinDetails } from '../../utils/text';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';
import { ComplianceRing } from '../compliance/ComplianceRing';

export function ModuleGridHeader({ park, summaries }: { park: Park; summaries: ModuleCounts[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useMembership();
  const parkId = park.id;
  const score = useDashboard().data?.parks.find(({ id }) => id === parkId);
  const { overdueCount, dueTodayCount } = sumOpenTasks(summaries);
  const countsText = joinDetails(
    overdueCount > 0 && t('modules.status.overdue', { count: overdueCount }),
    dueTodayCount > 0 && t('modules.status.dueToday', { count: dueTodayCount }),
  );

  return (
    <ScreenHeader
      title={park.name}
      subtitle={countsText || park.postcode}
      accessory={
        score && (
          <Pressable
            role="button"
            accessibilityHint={t('dashboard.score.openHint')}
            onPress={() => navigation.navigate('Compliance', { parkId })}
            className="active:opacity-60"
          >
            <ComplianceRing percent={score.compliancePercent} size={48} />
          </Pressable>
        )
      }
      actions={
        isAdmin && (
          <IconButton
            icon="tune"
            label={t('modules.settings.title')}
            onPress={() => navigation.navigate('ModuleSettings', { parkId })}
          />
        )
      }
    />
  );
}
